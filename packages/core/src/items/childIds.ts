import { deriveId } from '@tendfold/api'
import type { Item, ItemType } from './item'

type Parent = Pick<Item, 'id' | 'data'>

/** The id of a record that a visit has only one of. The appointment's salt keeps the server from guessing the date. */
export function visitRecordId(purpose: string, appointment: Parent, originalDate: string): string {
  return deriveId(purpose, String(appointment.data.salt), `${appointment.id}/${originalDate}`)
}

export const turnIdOf = (parent: Parent, originalDate: string): string => visitRecordId('turn', parent, originalDate)

const ONE_PER_DATE: ItemType[] = ['scheduleChange', 'ride', 'visitNotes', 'turn']

/** The id that a child must have under this parent. Undefined for a type whose ids are free, such as a file. */
export function idUnder(parent: Parent, { type, data }: Item): string | undefined {
  return ONE_PER_DATE.includes(type) ? visitRecordId(type, parent, String(data.originalDate)) : undefined
}
