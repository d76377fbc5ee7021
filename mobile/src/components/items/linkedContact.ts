import { findLinked, type Item, type SectionContent } from '@tendfold/core/items'

/** Undefined if there is no link, the contact was deleted, or the user does not hold the Directory. */
export function linkedContact(
  directory: SectionContent | undefined,
  contactId: string | null | undefined
): Item<'contact'> | undefined {
  return directory && findLinked(directory, 'contact', contactId ?? '')
}
