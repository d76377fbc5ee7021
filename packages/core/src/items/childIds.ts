import { deriveId } from '@tendfold/api'
import type { Item, ItemType } from './item'

type Parent = Pick<Item, 'id' | 'data'>

/** The id of a record that a visit has only one of. The appointment's salt keeps the server from guessing the date. */
export function visitRecordId(purpose: string, appointment: Parent, originalDate: string): string {
  return deriveId(purpose, String(appointment.data.salt), `${appointment.id}/${originalDate}`)
}

export const turnIdOf = (parent: Parent, originalDate: string): string => visitRecordId('turn', parent, originalDate)

function onePerVisit({ type, data }: Item, appointment: Parent): string {
  return visitRecordId(type, appointment, String(data.originalDate))
}

const DERIVED_IDS: Partial<Record<ItemType, typeof onePerVisit>> = {
  scheduleChange: onePerVisit,
  ride: onePerVisit,
  visitNotes: onePerVisit,
  turn: ({ data }, parent) => turnIdOf(parent, String(data.originalDate)),
}

/** The id that a child must have under this parent. Undefined for a type whose ids are free, such as a file. */
export function idUnder(parent: Parent, child: Item): string | undefined {
  return DERIVED_IDS[child.type]?.(child, parent)
}
