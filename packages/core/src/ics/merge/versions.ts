import { groupBy, itemsOfType, memoize, type Item, type SectionContent } from '../../items'
import type { Marks } from '../marks'
import { sequenceOf, stampOf, type EventGroup } from '../read/grouping'
import { marksOfParts } from './parts'

const byImportUid = memoize((content: SectionContent) =>
  groupBy(itemsOfType(content, 'appointment'), ({ data }) => data.importUid)
)

export const importUidOf = ({ uid, fullName, hasOwnUid }: EventGroup): string => (hasOwnUid ? uid : fullName)

/** The appointment that an earlier import made of the same event. */
export function findImported(content: SectionContent, group: EventGroup): Item<'appointment'> | undefined {
  const known = byImportUid(content)
  const sameUid = known.get(group.uid)?.find(({ data }) => group.hasOwnUid || data.imported?.name === group.fullName)
  return known.get(group.fullName)?.[0] ?? sameUid
}

/** Which version of an event a file holds. */
export function versionMarks({ main, exceptions, fullName }: EventGroup): Marks {
  const events = main ? [main, ...exceptions] : exceptions
  return {
    ...(main && { name: fullName, sequence: String(sequenceOf(main)) }),
    stamp: String(Math.max(...events.map(stampOf))),
    topSequence: String(Math.max(...events.map(sequenceOf))),
  }
}

export function isOlder(file: Marks, stored: Marks = {}): boolean {
  const gaps = ['sequence', 'stamp', 'topSequence'].map((name) => Number(file[name]) - Number(stored[name]))
  return (gaps.find(Boolean) ?? 0) < 0
}

/** When two phones import one file before they sync, the version that loses holds nobody's work. */
export function isRepeatedImport({ data }: Item<'appointment'>, kept: Item<'appointment'>): boolean {
  const isUntouched = Object.entries(marksOfParts(data.parts)).every(([field, mark]) => data.imported?.[field] === mark)
  return isUntouched && !isOlder(kept.data.imported ?? {}, data.imported)
}
