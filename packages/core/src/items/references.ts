import { findItem, itemsOfType, type SectionContent } from './content'
import type { Item } from './item'
import { sortedItems } from './lists'
import { idsOf } from './restored'

export function prescribedBy(medical: SectionContent, contact: Item<'contact'>): Item<'medication'>[] {
  return sortedItems(medical, 'medication').filter(({ data }) => idsOf(contact).has(data.prescriberContactId))
}

/** The title of each appointment that names a contact, if only for one visit of a series. */
export function appointmentTitlesWith(calendar: SectionContent, contact: Item<'contact'>): string[] {
  const titles = new Set<string>()
  for (const { data } of itemsOfType(calendar, 'appointment'))
    for (const { details } of data.parts) if (idsOf(contact).has(details.contactId)) titles.add(details.title)
  for (const { data, parentId } of itemsOfType(calendar, 'scheduleChange')) {
    if (!idsOf(contact).has(data.details?.contactId)) continue
    const title = data.details?.title ?? findItem(calendar, 'appointment', parentId ?? '')?.data.parts[0].details.title
    if (title) titles.add(title)
  }
  return [...titles]
}
