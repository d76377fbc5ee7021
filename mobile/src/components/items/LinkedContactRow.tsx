import { findItem, type Item } from '@tendfold/core/items'
import type { ReactElement } from 'react'
import { useAppNavigation } from '../../navigation/routes'
import { Avatar, Row } from '../ui'
import { summaryOf } from './describe'
import { useDirectory } from './useDirectory'

/** Undefined if there is no link, the contact was deleted, or the user does not hold the Directory. */
export function useLinkedContact(profileId: string, contactId: string | null | undefined): Item<'contact'> | undefined {
  const directory = useDirectory(profileId)
  return directory && findItem(directory, 'contact', contactId ?? '')
}

interface LinkedContactRowProps {
  profileId: string
  contactId: string | null | undefined
  label?: string
}

/** Opens the contact. It draws nothing without one, so in a `Group` ask `useLinkedContact` first. */
export function LinkedContactRow({ profileId, contactId, label }: LinkedContactRowProps): ReactElement | null {
  const navigation = useAppNavigation()
  const contact = useLinkedContact(profileId, contactId)
  if (!contact) return null
  return (
    <Row
      leading={<Avatar name={contact.data.name} />}
      overline={label}
      title={contact.data.name}
      subtitle={summaryOf(contact)}
      onPress={() => navigation.push('ItemDetail', { sectionId: contact.sectionId, itemId: contact.id })}
    />
  )
}
