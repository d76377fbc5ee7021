import { fingerprintsOfParts, type Fingerprints, type Part } from '../../items'
import { endedBy, firstDates, givesDate, sizeOf, splitAt } from '../../items/series'
import { addDays, type Day } from '../../time'
import { nextDateOf, partGiving } from '../parts'
import { instantAt } from '../read/moments'

/*
 * Portals export only what is still to come, so in each newer file a series starts at a later date. That says nothing
 * about the visits before it, which must stay.
 */

/** The first day whose visit has not begun. */
export function firstDayAhead(parts: readonly Part[], today: Day, now: number): Day {
  const todays = partGiving(parts, today)
  return todays && instantAt({ ...todays.timing, day: today }) <= now ? addDays(today, 1) : today
}

function startedOn(day: Day, part: Part, ahead: Day): Part {
  const ending = part.repeat?.ending
  const whole = endedBy({ ...part, timing: { ...part.timing, day } }, undefined)
  const dropsComingDate = (nextDateOf(whole, ahead) ?? ahead) < part.timing.day
  if (day >= part.timing.day || dropsComingDate || !givesDate(whole, part.timing.day)) return part
  if (ending?.type !== 'count') return endedBy(whole, ending)
  return endedBy(whole, { ...ending, count: ending.count + sizeOf(splitAt([whole], part.timing.day).before) })
}

/**
 * Gives the file's series its former start back, if it only leaves out dates that are over. It then counts as unchanged,
 * and so replaces nothing that the family edited.
 */
export function withFormerStart(theirs: Part[], ours: readonly Part[], imported: Fingerprints, ahead: Day): Part[] {
  const start = ours.find(({ repeat }) => repeat)?.timing.day
  if (!start || !theirs.some(({ repeat, timing }) => repeat && timing.day > start)) return theirs
  const whole = theirs.map((part) => (part.repeat ? startedOn(start, part, ahead) : part))
  const { rule, timing } = fingerprintsOfParts(whole)
  return rule === imported.rule && timing === imported.timing ? whole : theirs
}

/** Leaves out the past visits that were kept from before the last file's start, since that file did not hold them. */
export function withoutKeptPast(parts: readonly Part[], { keptBefore }: Fingerprints): readonly Part[] {
  const later = keptBefore ? splitAt(parts, keptBefore).after : []
  return later.length > 0 ? later : parts
}

/** Puts our visits that were over before `merged` starts in front of it. `keptBefore` is the day that divides them. */
export function withKeptPast(merged: Part[], ours: readonly Part[], ahead: Day): { parts: Part[]; keptBefore?: Day } {
  const [start = ahead] = firstDates(merged, 1)
  const keptBefore = start < ahead ? start : ahead
  const past = splitAt(ours, keptBefore).before.filter(({ timing }) => timing.day < keptBefore)
  return past.length > 0 ? { parts: [...past, ...merged], keptBefore } : { parts: merged }
}
