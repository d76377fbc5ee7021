import type { ItemData } from '../items'
import { change, type Edit } from '../vault/vault'
import { occurrenceId, recordOf, type Occurrence } from './occurrence'
import type { Driver } from './records'

type SchedulePatch = Partial<Pick<ItemData<'scheduleChange'>, 'status' | 'timing' | 'details'>>

function firstRecord<Type extends string>(
  occurrence: Occurrence,
  type: Type
): { op: 'put'; id: string; parentId: string; type: Type } {
  return { op: 'put', id: occurrenceId(type, occurrence), parentId: occurrence.appointment.id, type }
}

/** Cancels, skips, restores or moves one occurrence. It is how an editor, who cannot delete, calls one off. */
export function scheduleEdit(occurrence: Occurrence, patch: SchedulePatch): Edit {
  const seen = recordOf(occurrence, 'scheduleChange')
  if (seen) return change(seen, patch)
  const data = { ...patch, originalDate: occurrence.originalDate, status: patch.status ?? 'scheduled' }
  return { ...firstRecord(occurrence, 'scheduleChange'), data }
}

/** Says who is driving; null takes them off. */
export function rideEdit(occurrence: Occurrence, driver: Driver | null): Edit {
  const seen = recordOf(occurrence, 'ride')
  if (seen) return change(seen, { driver })
  return { ...firstRecord(occurrence, 'ride'), data: { originalDate: occurrence.originalDate, driver } }
}

export function visitNotesEdit(occurrence: Occurrence, text: string): Edit {
  const seen = recordOf(occurrence, 'visitNotes')
  if (seen) return change(seen, { text })
  return { ...firstRecord(occurrence, 'visitNotes'), data: { originalDate: occurrence.originalDate, text } }
}
