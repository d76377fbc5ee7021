import { groupBy, itemsOfType, memoize, type Item, type Marks, type SectionContent } from '../../items'
import { sequenceOf, stampOf, type EventGroup } from '../read/grouping'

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
