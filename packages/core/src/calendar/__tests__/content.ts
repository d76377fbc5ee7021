import { randomUUID } from 'node:crypto'
import { findOccurrence, type Details, type Part, type Timing } from '@tendfold/core/calendar'
import type { Repeat } from '../../repeats'
import { dataSchemas, type Item, type ItemData, type ItemType, type SectionContent } from '@tendfold/core/items'

export const NEW_YORK = 'America/New_York'

export const words = {
  privateTitle: 'Upcoming appointment',
  namedTitle: (title: string, relativeName: string) => `${title} – ${relativeName}`,
  openForMore: 'Open Tendfold to keep reminders coming',
}

export type PartFields = Partial<
  Pick<Timing, 'extraDays' | 'endTime' | 'timeZone'> & Pick<Repeat, 'rule' | 'ending'> & Details
>

/** `start` is "2027-03-01 09:00", or a day alone for an all-day one. */
export function part(start: string, fields: PartFields = {}): Part {
  const [day = '', time] = start.split(' ')
  const { extraDays = 0, endTime, timeZone = NEW_YORK, rule, ending, ...details } = fields
  return {
    timing: { day, time, extraDays, endTime, timeZone },
    ...(rule !== undefined && { repeat: { rule, ending } }),
    details: {
      title: 'Cardiology',
      location: '',
      contactId: null,
      notes: '',
      reminderMinutes: [60],
      needsRide: false,
      ...details,
    },
  }
}

export function item<Type extends ItemType>(type: Type, data: ItemData<Type>, parent?: Item) {
  return {
    id: randomUUID(),
    sectionId: 'section',
    parentId: parent?.id ?? null,
    writeId: randomUUID(),
    pending: false,
    isConflictCopy: false,
    editedBy: { accountId: 'account', name: '' },
    editedAt: 0,
    type,
    data: dataSchemas[type].parse(JSON.parse(JSON.stringify(data))),
  } as Item<Type>
}

export function appointment(first: Part, ...rest: Part[]) {
  return item('appointment', { salt: randomUUID(), parts: [first, ...rest] })
}

export const firstOf = (series: Item<'appointment'>) => findOccurrence(contentOf(series), series.id)!

export function contentOf(...items: Item[]): SectionContent {
  return { loaded: true, entries: new Map(items.map((each) => [each.id, each])) }
}
