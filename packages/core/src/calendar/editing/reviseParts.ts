import { addDays, daysBetween, isTimeZone, type Day } from '../../time'
import type { Occurrence } from '../occurrence'
import {
  datesOf,
  endingOf,
  firstDates,
  hasDate,
  ruleOf,
  singlePart,
  sizeOf,
  splitAt,
  withEnding,
} from '../../items/series'
import { readPattern, ruleMovedTo, type Ending } from '../../repeats'
import type { Part } from '../../items'
import { retimed, type DraftChanges } from './draftChanges'
import { formerDaysOf, replacementsFor } from '../replacementDates'

function revised(part: Part, changes: DraftChanges): Part {
  return { ...part, timing: retimed(part.timing, changes), details: { ...part.details, ...changes.details } }
}

/** The occurrence with the changes made, as a part of its own. */
export function asOwnPart({ part, timing, details, originalDate }: Occurrence, changes: DraftChanges): Part {
  // If this device does not know the stored time zone, the occurrence shows another. Keep the stored one.
  const timeZone = isTimeZone(part.timing.timeZone) ? timing.timeZone : part.timing.timeZone
  const placed = { ...part, details, timing: { ...timing, timeZone, day: changes.day ?? timing.day } }
  return singlePart(revised(placed, changes), originalDate)
}

/**
 * Puts the parts from this occurrence on under a new rule. Each keeps its own time and details, and starts at about the
 * same point: if Tuesdays were to be at 14:00 from June, the new Wednesdays are at 14:00 from June too.
 */
function onNewDays(after: Part[], occurrence: Occurrence, rule: string, changes: DraftChanges): Part[] {
  const { originalDate } = occurrence
  const from = ({ originalDate: former, ...part }: Part, day: Day): Part => ({
    ...part,
    timing: { ...part.timing, day },
    repeat: { ...part.repeat, rule, ending: undefined },
    ...(occurrence.part.repeat && { replaces: formerDaysOf(occurrence, changes.day) }),
  })
  const own = occurrence.part.repeat ? revised(occurrence.part, changes) : asOwnPart(occurrence, changes)
  const staysInStep = occurrence.part.repeat && hasDate([from(own, originalDate)], originalDate)
  const start = changes.day ?? (staysInStep ? originalDate : occurrence.timing.day)
  const later = after.filter((part) => !hasDate([part], originalDate))
  let parts = [from(own, start)]
  const isSamePace = ruleMovedTo(own.repeat?.rule ?? '', firstDates(parts, 1)[0] ?? start) === rule
  for (const part of later.filter((each) => ruleOf(each))) {
    // If visits come as often as before, a later part starts after the same number of them. If not (weekly becomes
    // daily), it starts near the date on which it used to.
    const earlier = [...datesOf(splitAt(after, part.timing.day).before)].length
    const day = isSamePace
      ? firstDates(parts, earlier + 1).pop()
      : firstDates(parts, 1, addDays(part.timing.day, daysBetween(originalDate, start)))[0]
    if (day) parts = [...splitAt(parts, day).before, from(part, day)]
  }
  return [...parts, ...later.filter((part) => !ruleOf(part))]
}

function paceOf(part: Part | undefined): string | undefined {
  const pattern = part?.repeat && readPattern(part.repeat.rule, part.timing.day)
  return pattern ? `${pattern.interval} ${pattern.unit}` : undefined
}

/**
 * The ending that a series has after its days move, extended if it would lose its last visit. When Tuesdays until March
 * 30 become Wednesdays, they run until March 31. `moved` is the parts on their new days, with no ending yet.
 */
function endingAfterMove(occurrence: Occurrence, after: Part[], moved: Part[], newDay?: Day): Ending | undefined {
  const ending = endingOf(occurrence.appointment.data.parts)
  if (ending?.type !== 'until' || paceOf(occurrence.part) !== paceOf(moved[0])) return ending
  const former = [...datesOf(after)]
  const last = former.at(-1)
  const newLast = firstDates(moved, former.length).pop()
  if (!last || !newLast || newLast <= ending.day || hasDate(moved, last)) return ending
  const formerDays = withEnding(after, undefined)
  const day = replacementsFor(formerDaysOf(occurrence, newDay))(last).find(
    (each) => hasDate(moved, each) && !hasDate(formerDays, each)
  )
  return day && day > ending.day ? { ...ending, day } : ending
}

export type SeriesScope = 'following' | 'all'

/** Applies the changes of time and details to the visits in scope, and leaves every date as it is. */
export function reviseInPlace(parts: readonly Part[], from: Day, changes: DraftChanges, scope: SeriesScope): Part[] {
  const { before, after } = scope === 'all' ? { before: [], after: parts } : splitAt(parts, from)
  return [...before, ...after.map((each) => revised(each, changes))]
}

/** The form counts from the edited visit, whereas a series' own count covers its `earlier` visits too. */
function endingOfWhole(entered: Ending | null, earlier: readonly Part[]): Ending | undefined {
  return entered?.type === 'count' ? { ...entered, count: sizeOf(earlier) + entered.count } : (entered ?? undefined)
}

export interface RevisedParts {
  parts: Part[]
  /** The original date that the edited occurrence now has, or that of the first one to follow it. */
  date: Day
}

/**
 * The appointment's parts after a change to "this and following" or to "all". Under either scope a change of days
 * starts at this occurrence, because earlier visits took place on the days that they did.
 */
export function reviseParts(occurrence: Occurrence, changes: DraftChanges, scope: SeriesScope): RevisedParts {
  const { appointment, originalDate, part } = occurrence
  const stored = appointment.data.parts
  const revise = (parts: Part[]): Part[] => parts.map((each) => revised(each, changes))
  const halves = splitAt(stored, originalDate)
  const ending = changes.ending === undefined ? endingOf(stored) : endingOfWhole(changes.ending, halves.before)
  const before = scope === 'all' ? revise(halves.before) : halves.before
  const after = revise(halves.after)

  const rule = changes.rule ?? (changes.day && ruleMovedTo(part.repeat?.rule ?? '', changes.day))
  if (rule === undefined) {
    const parts = reviseInPlace(stored, originalDate, changes, scope)
    return { parts: changes.ending === undefined ? parts : withEnding(parts, ending), date: originalDate }
  }
  if (rule) {
    const parts = onNewDays(after, occurrence, rule, changes)
    const end = changes.ending === undefined ? endingAfterMove(occurrence, after, parts, changes.day) : ending
    return {
      parts: withEnding([...before, ...parts], end),
      date: firstDates(parts.slice(0, 1), 1)[0] ?? originalDate,
    }
  }
  const alone = asOwnPart(occurrence, changes)
  if (changes.rule === '') return { parts: scope === 'all' ? [alone] : [...before, alone], date: originalDate }
  const others = after.filter((each) => each.repeat || !hasDate([each], originalDate))
  return { parts: [...before, ...others, alone], date: originalDate }
}
