import { groupBy, itemsOfType, memoize, type Item, type Fingerprints, type SectionContent } from '../../items'
import { sequenceOf, stampOf, type EventGroup } from '../read/grouping'

const byImportUid = memoize((content: SectionContent) =>
  groupBy(itemsOfType(content, 'appointment'), ({ data }) => data.importUid)
)

export const importUidOf = ({ uid, identity, hasOwnUid }: EventGroup): string => (hasOwnUid ? uid : identity)

/** The appointment that an earlier import made of the same event. */
export function findImported(content: SectionContent, group: EventGroup): Item<'appointment'> | undefined {
  const known = byImportUid(content)
  const sameUid = known.get(group.uid)?.find(({ data }) => group.hasOwnUid || data.imported?.name === group.identity)
  return known.get(group.identity)?.[0] ?? sameUid
}

/** Which version of an event a file holds. */
export function versionOf({ main, exceptions, identity }: EventGroup): Fingerprints {
  const events = main ? [main, ...exceptions] : exceptions
  return {
    ...(main && { name: identity, sequence: String(sequenceOf(main)) }),
    stamp: String(Math.max(...events.map(stampOf))),
    topSequence: String(Math.max(...events.map(sequenceOf))),
  }
}
