import type { Item } from '@tendfold/core/items'
import type { ReactElement } from 'react'
import { useAppNavigation } from '../../navigation/routes'
import { Avatar, Row } from '../ui'
import { summaryOf } from './describe'
import { callButtonFor } from './Reach'

/** Opens or calls the contact. */
export function LinkedContactRow({ contact, label }: { contact: Item<'contact'>; label?: string }): ReactElement {
  const navigation = useAppNavigation()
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
