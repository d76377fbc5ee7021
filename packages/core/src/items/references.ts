import { findItem, itemsOfType, type SectionContent } from './content'
import type { Item } from './item'
import { sortedItems } from './lists'

export function prescribedBy(medical: SectionContent, contactId: string): Item<'medication'>[] {
  return sortedItems(medical, 'medication').filter(({ data }) => data.prescriberContactId === contactId)
}

/** The title of each appointment that names a contact, if only for one visit of a series. */
export function appointmentTitlesWith(calendar: SectionContent, contactId: string): string[] {
  const titles = new Set<string>()
  for (const { data } of itemsOfType(calendar, 'appointment'))
    for (const { details } of data.parts) if (details.contactId === contactId) titles.add(details.title)
  for (const { data, parentId } of itemsOfType(calendar, 'scheduleChange')) {
    if (data.details?.contactId !== contactId) continue
    const title = data.details.title ?? findItem(calendar, 'appointment', parentId ?? '')?.data.parts[0].details.title
    if (title) titles.add(title)
  }
  return [...titles]
}
