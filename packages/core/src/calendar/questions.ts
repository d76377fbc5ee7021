import type { Edit, Item } from '../items'
import type { Occurrence } from './occurrence'

/** In the order that they were added, the same on every device. Ticking one off leaves it in its place. */
export function questionsOf({ records }: Occurrence): Item<'question'>[] {
  return records
    .filter((record) => record.type === 'question')
    .filter(({ data }) => !data.removed)
    .sort((first, second) => first.data.addedAt - second.data.addedAt || (first.id < second.id ? -1 : 1))
}

/** Each question is a record of its own, so that two people adding at once both keep theirs. */
export function questionEdit(
  occurrence: Occurrence,
  { id, text, now }: { id: string; text: string; now: number }
): Edit {
  const { appointment, originalDate } = occurrence
  // It goes last even if this phone's clock is behind another's.
  const addedAt = Math.max(now, (questionsOf(occurrence).pop()?.data.addedAt ?? 0) + 1)
  return {
    op: 'put',
    id,
    parentId: appointment.id,
    type: 'question',
    data: { originalDate, text, asked: false, addedAt },
  }
}
