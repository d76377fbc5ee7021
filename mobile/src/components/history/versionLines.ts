import type { Occurrence } from '@tendfold/core/calendar'
import { isKindItem, sameValue } from '@tendfold/core/items'
import {
  appointmentDifferences,
  notesDifferences,
  questionDifferences,
  rideDifferences,
  scheduleDifferences,
  type Difference,
  type Reader,
} from '../calendar/detail/differences'
import type { ItemLine, Surroundings } from '../items/describe'
import { changedFields } from './compare'
import type { EarlierVersion } from './useEarlierVersions'

function visitDifferences({ earlier, present }: EarlierVersion, visit: Occurrence, reader: Reader): Difference[] {
  if (earlier.type === 'appointment') return appointmentDifferences(visit.appointment, earlier, reader)
  if (earlier.type === 'scheduleChange') return scheduleDifferences(visit, earlier, reader)
  if (earlier.type === 'visitNotes' && present.type === 'visitNotes') return notesDifferences(present, earlier)
  if (earlier.type === 'question' && present.type === 'question') return questionDifferences(present, earlier)
  return earlier.type === 'ride' && !sameValue(earlier.data, present.data) ? rideDifferences(earlier) : []
}

/** What an earlier version says where the present one says something else. Secrets come as they are: mask them. */
export function versionLines(
  version: EarlierVersion,
  visit: Occurrence | undefined,
  reader: Reader & Surroundings
): ItemLine[] {
  const { earlier, present } = version
  if (isKindItem(earlier) && isKindItem(present))
    return changedFields(present, earlier, { ...reader, timeZone: reader.viewpoint.phoneZone })
  const differences = visit ? visitDifferences(version, visit, reader) : []
  return differences.map(({ label, words }) => ({ label, value: words, secret: false }))
}
