import { findItem, type Item } from '@tendfold/core/items'
import type { ReactElement } from 'react'
import { useAppNavigation } from '../../navigation/routes'
import { Avatar, Row } from '../ui'
import { summaryOf } from './describe'
import { callButtonFor } from './Reach'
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

/** Opens or calls the contact. It draws nothing without one, so in a `Group` ask `useLinkedContact` first. */
export function LinkedContactRow({ profileId, contactId, label }: LinkedContactRowProps): ReactElement | null {
  const navigation = useAppNavigation()
  const contact = useLinkedContact(profileId, contactId)
  if (!contact) return null
  const { name, phone } = contact.data
  return (
    <Row
      leading={<Avatar name={name} />}
      overline={label}
      title={name}
      after={callButtonFor(name, phone)}
      subtitle={summaryOf(contact)}
      onPress={() => navigation.push('ItemDetail', { sectionId: contact.sectionId, itemId: contact.id })}
    />
  )
}
