import { change, type Driver, type Edit, type ItemData } from '../../items'
import { occurrenceId, recordOf, type Occurrence } from '../occurrence'

type SchedulePatch = Partial<Pick<ItemData<'scheduleChange'>, 'status' | 'timing' | 'details'>>

/** The patch that clears a skip, a move and any details of its own, so that an occurrence follows its series again. */
export const AS_PLANNED: SchedulePatch = { status: 'scheduled', timing: undefined, details: undefined }

function firstRecord<Type extends string>(
  occurrence: Occurrence,
  type: Type
): { op: 'put'; id: string; parentId: string; type: Type } {
  return { op: 'put', id: occurrenceId(type, occurrence), parentId: occurrence.appointment.id, type }
}

/** Cancels, skips, restores or moves one occurrence. It is how an editor, who cannot delete, calls one off. */
export function scheduleEdit(occurrence: Occurrence, patch: SchedulePatch): Edit {
  const seen = recordOf(occurrence, 'scheduleChange')
  if (seen) {
    const timedFor = seen.data.originalDate === occurrence.originalDate ? undefined : occurrence.originalDate
    return change(seen, 'timing' in patch ? { ...patch, timedFor } : patch)
  }
  const data = { ...patch, originalDate: occurrence.originalDate, status: patch.status ?? 'scheduled' }
  return { ...firstRecord(occurrence, 'scheduleChange'), data }
}

function rideRecordEdit(occurrence: Occurrence, patch: Pick<ItemData<'ride'>, 'driver' | 'needed'>): Edit {
  const seen = recordOf(occurrence, 'ride')
  if (seen) return change(seen, patch)
  return { ...firstRecord(occurrence, 'ride'), data: { originalDate: occurrence.originalDate, ...patch } }
}

/** Says who is driving; null takes them off. */
export function rideEdit(occurrence: Occurrence, driver: Driver | null): Edit {
  return rideRecordEdit(occurrence, { driver })
}

/** Says that nobody is driving, and whether somebody has to. */
export function needsRideEdit(occurrence: Occurrence, needed: boolean): Edit {
  return rideRecordEdit(occurrence, { driver: null, needed })
}

export function visitNotesEdit(occurrence: Occurrence, text: string): Edit {
  const seen = recordOf(occurrence, 'visitNotes')
  if (seen) return change(seen, { text })
  return { ...firstRecord(occurrence, 'visitNotes'), data: { originalDate: occurrence.originalDate, text } }
}
