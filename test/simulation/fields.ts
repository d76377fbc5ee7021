import type { Entry, Item } from '@tendfold/core/items'
import { change } from '@tendfold/core/vault'

/** The fields that people edit in a story, one at a time. */
export const FIELDS = {
  contact: ['name', 'organization', 'notes'],
  appointment: ['title', 'location', 'notes', 'time'],
} as const

export type EditedType = keyof typeof FIELDS
export type Field = (typeof FIELDS)[EditedType][number]
export const EDITED_TYPES = Object.keys(FIELDS) as EditedType[]

/** A new item, with this text in the first of its type's fields. */
export function dataWith(type: EditedType, text: string) {
  if (type === 'contact') return { name: text, category: 'doctor' }
  const timing = { day: '2024-06-03', extraDays: 0, timeZone: 'America/New_York' }
  const details = { title: text, location: '', notes: '', contactId: null, reminderMinutes: [], needsRide: false }
  return { salt: text, parts: [{ timing, details }] }
}

export function textIn(entry: Entry | undefined, field: Field): string | undefined {
  if (entry?.type === 'contact') return entry.data[field]
  if (entry?.type !== 'appointment') return undefined
  const [{ timing, details }] = entry.data.parts
  return (field === 'time' ? timing.time : details[field]) || undefined
}

export function changeOf(seen: Item<EditedType>, field: Field, text: string) {
  if (seen.type === 'contact') return change(seen, { [field]: text })
  const [part] = seen.data.parts
  const group = field === 'time' ? 'timing' : 'details'
  return change(seen, { parts: [{ ...part, [group]: { ...part[group], [field]: text } }] })
}

export function textsOf(entry: Entry): string[] {
  if (entry.type === 'attachment') return [entry.data.fileName]
  if (entry.type === 'document') return [entry.data.title]
  return FIELDS[entry.type]?.flatMap((field) => textIn(entry, field) ?? []) ?? []
}
