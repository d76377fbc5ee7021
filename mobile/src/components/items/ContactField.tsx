import { findItem, sortedItems, type Item } from '@tendfold/core/items'
import { useState, type ReactElement } from 'react'
import { StyleSheet } from 'react-native'
import { space } from '../../constants/theme'
import { t } from '../../i18n'
import { Labelled, useFormField, type FieldProps } from '../form'
import { showSheet } from '../overlays'
import { Avatar, Group, Icon, InputFrame, Row, SearchBox, Text, Touchable } from '../ui'
import { summaryOf } from './describe'
import { searchFor } from './fieldWords'
import { useDirectory } from './useDirectory'

type Contact = Item<'contact'>

const SEARCH_FROM = 7
/** A sheet draws all of its rows at once. */
const MOST_SHOWN = 30

interface ContactChoicesProps {
  contacts: readonly Contact[]
  chosenId: string
  onChoose(contact: Contact | null): void
}

function ContactChoices({ contacts, chosenId, onChoose }: ContactChoicesProps): ReactElement {
  const [query, setQuery] = useState('')
  const found = contacts.filter(searchFor(query))
  return (
    <>
      {contacts.length >= SEARCH_FROM && (
        <SearchBox label={t('itemLists.directory.search')} value={query} onChange={setQuery} />
      )}
      {found.length === 0 && <Text>{t(query ? 'itemLists.directory.noMatch' : 'items.link.empty')}</Text>}
      <Group footnote={found.length > MOST_SHOWN ? t('items.link.more') : undefined}>
        {query === '' && (
          <Row
            icon="user-x"
            tone="neutral"
            title={t('items.link.none')}
            selected={chosenId === ''}
            onPress={() => onChoose(null)}
          />
        )}
        {found.slice(0, MOST_SHOWN).map((contact) => (
          <Row
            key={contact.id}
            leading={<Avatar name={contact.data.name} />}
            title={contact.data.name}
            subtitle={summaryOf(contact)}
            selected={contact.id === chosenId}
            onPress={() => onChoose(contact)}
          />
        ))}
      </Group>
    </>
  )
}

interface ContactFieldProps extends FieldProps {
  profileId: string
  onChosen?: (contact: Contact) => void
}

/** Links to a contact by id, with '' for none. Someone without the Directory sees no field, and keeps the id. */
export function ContactField({ name, label, hint, profileId, onChosen }: ContactFieldProps): ReactElement | null {
  const { value, setValue, error, anchor } = useFormField<string>(name)
  const directory = useDirectory(profileId)
  if (!directory) return null

  const pick = async (): Promise<void> => {
    const contact = await showSheet<Contact | null>(label, (close) => (
      <ContactChoices contacts={sortedItems(directory, 'contact')} chosenId={value} onChoose={close} />
    ))
    if (contact === undefined) return
    setValue(contact?.id ?? '')
    if (contact) onChosen?.(contact)
  }
  const chosen = findItem(directory, 'contact', value)?.data.name
  const unchosen = value === '' ? 'items.link.choose' : 'items.link.deleted'
  const words = chosen ?? t(directory.loaded ? unchosen : 'common.opening')
  return (
    <Labelled ref={anchor} label={label} hint={hint} error={error}>
      <InputFrame invalid={!!error}>
        <Touchable aria-label={`${label}: ${words}`} disabled={!directory.loaded} onPress={pick} style={styles.line}>
          <Text ink={chosen ? 'title' : 'muted'}>{words}</Text>
          <Icon name="chevron-down" ink="muted" />
        </Touchable>
      </InputFrame>
    </Labelled>
  )
}

const styles = StyleSheet.create({
  line: { flex: 1, flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', padding: space.md },
})
