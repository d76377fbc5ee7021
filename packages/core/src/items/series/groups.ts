import type { Day } from '../../time'
import type { AppointmentData, Part } from '../kinds/appointment'
import { GROUP_OF_FINGERPRINT, type Fingerprints } from '../kinds/importFingerprints'
import { SIDES, type Groups, type Sides, type Split } from '../merge/rules'
import { sameValue } from '../sameValue'
import { outlineOf, type Outline } from './outline'
import { hasDate, isOneOff } from './parts'
import { partsOf, timelinesOf, type Timeline, type Timelines } from './timelines'

/**
 * The group `repeat`. When Tuesdays become Wednesdays, "14:00 from April 6" becomes "from April 7" although nobody
 * changed the time. `shifts` holds such moves, by field and former day, so that they win or lose along with the days.
 */
interface Dates {
  outline: Outline
  shifts: Record<string, Record<Day, Day>>
}

interface PartGroups {
  dates: Dates
  timelines: Timelines
}

const shifted = (timeline: Timeline, shifts: Record<Day, Day> = {}): Timeline => ({
  ...timeline,
  from: timeline.from.map(([day, value]) => [shifts[day] ?? day, value]),
})

function joinParts({ dates: { outline, shifts }, timelines }: PartGroups): Part[] {
  const placed = Object.entries(timelines).map(([name, each]) => [name, each && shifted(each, shifts[name])])
  return partsOf(outline, Object.fromEntries(placed))
}

/** Pairs each step of `former` whose date has left the series with the step that `timeline` has in its place. */
function shiftsBetween(former: Timeline, timeline: Timeline, parts: readonly Part[]): Record<Day, Day> {
  const pairs = former.from.flatMap(([day], index) => {
    const [newDay = day] = timeline.from[index] ?? []
    return newDay === day || hasDate(parts, day) ? [] : [[day, newDay]]
  })
  return Object.fromEntries(pairs)
}

/**
 * A field that differs from `base` only because the dates do gets the base's timeline, and so counts as untouched.
 * Stopping a series in May removes "at the Annex from June", but is no change to its place.
 */
function splitParts(parts: readonly Part[], base?: PartGroups): PartGroups {
  const dates: Dates = { outline: outlineOf(parts), shifts: {} }
  const timelines = timelinesOf(parts)
  if (!base || sameValue(dates, base.dates)) return { dates, timelines }
  const untouched: Timelines = {}
  for (const [name, former] of Object.entries(base.timelines)) {
    const timeline = timelines[name]
    if (!former || !timeline || sameValue(former, timeline)) continue
    const shifts = shiftsBetween(former, timeline, parts)
    const carried = partsOf(dates.outline, { ...timelines, [name]: shifted(former, shifts) })
    if (!sameValue(timelinesOf(carried)[name], timeline)) continue
    untouched[name] = former
    if (Object.keys(shifts).length > 0) dates.shifts[name] = shifts
  }
  return { dates, timelines: { ...timelines, ...untouched } }
}

/**
 * Splits an appointment into `repeat`, `timing` and a group for each detail. Each group spans the whole series, however
 * that is cut into parts, so a new title reaches the parts that someone else has split off meanwhile.
 */
export function splitAppointment(versions: Sides<AppointmentData>): Split<AppointmentData> {
  const { base, ours, theirs } = versions
  const reference = splitParts((base ?? theirs).parts)
  // A moved one-off must not lend its time to a series that someone else made of it, so then the two go together.
  const isOneGroup = [base ?? theirs, theirs].some(({ parts }) => isOneOff(parts) !== isOneOff(ours.parts))
  const timelineNames = new Set<string>()

  function groupsOf({ parts, ...others }: AppointmentData): Groups {
    const { dates, timelines } = splitParts(parts, reference)
    for (const name of Object.keys(timelines)) timelineNames.add(name)
    return { ...others, ...timelines, ...(isOneGroup ? { timing: { ...timelines.timing, dates } } : { repeat: dates }) }
  }
  const sides = { base: base && groupsOf(base), ours: groupsOf(ours), theirs: groupsOf(theirs) }

  /** Each fingerprint comes from the side whose field won, so an imported time that lost can be imported again. */
  function fingerprintsFor(groups: Groups): Fingerprints {
    const ofWinners = Object.entries(GROUP_OF_FINGERPRINT).flatMap(([field, key]) => {
      const [winner, another] = SIDES.filter((side) => sameValue(groups[key], sides[side][key]))
      const fingerprint = winner && !another && versions[winner].imported?.[field]
      return fingerprint ? [[field, fingerprint]] : []
    })
    return { ...(groups.imported as Fingerprints), ...Object.fromEntries(ofWinners) }
  }

  function join(groups: Groups): AppointmentData {
    // Keeping a side's very parts lets a later import see that the family has not changed them.
    const whole = SIDES.find((side) => sameValue(groups, sides[side]))
    if (whole) return versions[whole]
    const { repeat, ...fields } = groups
    if (fields.imported) fields.imported = fingerprintsFor(groups)
    const pick = (isTimeline: boolean): Groups =>
      Object.fromEntries(Object.entries(fields).filter(([name]) => timelineNames.has(name) === isTimeline))
    const dates = (isOneGroup ? (fields.timing as Groups).dates : repeat) as Dates
    return { ...pick(false), parts: joinParts({ dates, timelines: pick(true) as Timelines }) } as AppointmentData
  }
  return { ...sides, join }
}
