import { ruleOf, soleDateOf, splitAt, withEnding } from '../../items/series'
import { TEXT_FIELDS, type Details, type Part } from '../../items'
import { mergeNotes } from './notes'

const SCHEDULE_FIELDS = ['timing', 'rule', 'ending'] as const
export const PART_FIELDS = [...SCHEDULE_FIELDS, ...TEXT_FIELDS] as const
export type PartField = (typeof PART_FIELDS)[number]

interface FileChanges {
  changed: readonly PartField[]
  /** The fingerprint of the last file's notes. Present if the family has changed them too, so that their lines stay. */
  contestedNotes?: string
}

/**
 * The part among `others` that corresponds to this one: the one-off with the same date, or else the repeating part that
 * is in force on the day this one starts.
 */
export function counterpartOf(part: Part, others: readonly Part[]): Part {
  const repeating = others.filter(({ repeat }) => repeat)
  const sameDate = others.find((other) => !part.repeat && !other.repeat && soleDateOf(other) === soleDateOf(part))
  const begun = repeating.filter(({ timing }) => timing.day <= part.timing.day).pop()
  return sameDate ?? begun ?? repeating[0] ?? others[0] ?? part
}

function mergeDetails(ours: Details, theirs: Details, { changed, contestedNotes }: FileChanges): Details {
  const details = { ...ours }
  for (const field of TEXT_FIELDS) if (changed.includes(field)) details[field] = theirs[field]
  if (contestedNotes !== undefined) details.notes = mergeNotes(ours.notes, theirs.notes, contestedNotes)
  return details
}

function mergeSchedule(ours: Part, theirs: Part, changed: readonly PartField[]): Part {
  const from = (field: PartField): Part => (changed.includes(field) ? theirs : ours)
  const { repeat } = from('rule')
  const { day } = from(changed.includes('rule') || (repeat && theirs.repeat) ? 'rule' : 'timing').timing
  const merged = {
    ...ours,
    timing: { ...from('timing').timing, day },
    repeat: repeat && { ...repeat, ending: from('ending').repeat?.ending },
  }
  return merged.repeat && !ruleOf(merged) ? theirs : merged
}

/**
 * Cuts the file's series at each date where the family edited "this and following", so that each piece can be merged
 * with the family's part for the same dates.
 */
function cutLike(theirs: readonly Part[], ours: readonly Part[]): readonly Part[] {
  const [, ...later] = ours.filter(({ repeat }) => repeat)
  return later.reduce((parts, { timing }) => {
    const { before, after } = splitAt(parts, timing.day)
    return [...before, ...after]
  }, theirs)
}

/** Applies the file's new time or ending to the family's repeating parts. Each part keeps the days that it picks. */
function reviseRepeatingParts(ourRepeating: readonly Part[], series: Part, changes: FileChanges): Part[] {
  const taken = changes.changed.filter((field) => field !== 'ending')
  const revised = ourRepeating.map((own) => ({
    ...mergeSchedule(own, series, taken),
    details: mergeDetails(own.details, series.details, changes),
  }))
  return changes.changed.includes('ending') ? withEnding(revised, series.repeat?.ending) : revised
}

/** Merges the file's parts (`theirs`) into the family's (`ours`). Only the `changed` fields come from the file. */
export function mergeParts(ours: readonly Part[], theirs: readonly Part[], changes: FileChanges): Part[] {
  const { changed } = changes
  if (!SCHEDULE_FIELDS.some((field) => changed.includes(field))) {
    return ours.map((own) => ({
      ...own,
      details: mergeDetails(own.details, counterpartOf(own, theirs).details, changes),
    }))
  }
  const areSingle = ours.length === 1 && theirs.length === 1
  const ourRepeating = ours.filter(({ repeat }) => repeat)

  function merge(part: Part): Part {
    const own = counterpartOf(part, ours)
    const isSamePart = areSingle || (own.repeat && part.repeat)
    // In a series that the family cut, a part's ending may only say where the next part starts, or count its own 4 of
    // 10 visits. Neither holds once the dates change, so the file's ending is taken.
    const hasPartialEnding = !areSingle && (own !== ourRepeating.at(-1) || own.repeat?.ending?.type === 'count')
    const taken = hasPartialEnding ? changed.concat('ending') : changed
    const { originalDate, ...merged } = isSamePart ? mergeSchedule(own, part, taken) : part
    const keepsDate = areSingle && !own.repeat && !merged.repeat && soleDateOf(own) !== merged.timing.day
    const details = mergeDetails(own.details, part.details, changes)
    return { ...merged, ...(keepsDate && { originalDate: soleDateOf(own) }), details }
  }

  const [series, another] = theirs.filter(({ repeat }) => repeat)
  const keepsDays = series && !another && ourRepeating.length > 1 && !changed.includes('rule')
  const revised = keepsDays ? reviseRepeatingParts(ourRepeating, series, changes) : []
  if (revised.length === 0) return cutLike(theirs, ours).map(merge)
  return [...theirs.filter(({ repeat }) => !repeat).map(merge), ...revised]
}
