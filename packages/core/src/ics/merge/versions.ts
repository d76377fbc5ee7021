import { occurrencesFrom } from '../../calendar/agenda'
import { seriesOf } from '../../calendar/series'
import {
  fingerprintOf,
  foldText,
  groupBy,
  itemsOfType,
  memoize,
  type Item,
  type Fingerprints,
  type SectionContent,
} from '../../items'
import { hasDate } from '../../items/series'
import { compareDays, type Day } from '../../time'
import { titleOf } from '../read/details'
import type { FileEvent } from '../read/event'
import { sequenceOf, stampOf, type EventGroup } from '../read/grouping'

/** One appointment of a file, read and ready to be applied to a calendar. */
export interface Incoming {
  group: EventGroup
  event: FileEvent
  today: Day
  now: number
}

const byImportUid = memoize((content: SectionContent) =>
  groupBy(itemsOfType(content, 'appointment'), ({ data }) => data.importUid)
)

export const importUidOf = ({ uid, identity, hasOwnUid }: EventGroup): string => (hasOwnUid ? uid : identity)

/** The name from which a new appointment's id derives. It differs from that of an earlier visit with the same UID. */
export function importKeyOf(content: SectionContent, group: EventGroup): string {
  const earlier = group.hasOwnUid && byImportUid(content).get(group.uid)
  return earlier ? `${group.identity} ${earlier.length}` : importUidOf(group)
}

function hasSameTitle({ data }: Item<'appointment'>, { group, event }: Incoming): boolean {
  const title = group.main && titleOf(group.main)
  if (!title || data.imported?.title === fingerprintOf([title])) return true
  // Outlook puts "Canceled: " in front of the title.
  const fits = (ours: string): boolean => (event.cancels ? foldText(title).endsWith(ours) : foldText(title) === ours)
  return data.parts.some(({ details }) => fits(foldText(details.title)))
}

function sharesDate({ data: { parts } }: Item<'appointment'>, { event }: Incoming): boolean {
  return (
    parts.some(({ timing }) => hasDate(event.parts, timing.day)) ||
    event.parts.some(({ timing }) => hasDate(parts, timing.day))
  )
}

/**
 * The appointment that an earlier import made of the same event. Some booking systems use a UID again, so one that is
 * over does not count if the file gives both another title and another date.
 */
export function findImported(content: SectionContent, incoming: Incoming): Item<'appointment'> | undefined {
  const isAhead = (stored: Item<'appointment'>): boolean =>
    !occurrencesFrom(content, incoming.now, 1, undefined, [seriesOf(content, stored)]).next().done
  return importedUnder(content, incoming.group).find(
    (stored) => hasSameTitle(stored, incoming) || sharesDate(stored, incoming) || isAhead(stored)
  )
}

/** The appointment that was imported with this very UID, start and title, or else all with the UID, latest first. */
export function importedUnder(
  content: SectionContent,
  { uid, identity, hasOwnUid }: EventGroup
): Item<'appointment'>[] {
  const known = byImportUid(content)
  const sameUid = known.get(uid) ?? []
  const exact = known.get(identity)?.[0] ?? sameUid.find(({ data }) => data.imported?.name === identity)
  if (exact) return [exact]
  const dayOf = ({ data }: Item<'appointment'>): Day => data.parts[0].timing.day
  return hasOwnUid ? [...sameUid].sort((first, second) => compareDays(dayOf(second), dayOf(first))) : []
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
