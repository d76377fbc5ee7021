import { findLinked, itemDraftOf, sortedItems, type Item, type ItemDraft } from '@tendfold/core/items'
import { useRef, useState, type ReactElement } from 'react'
import { useRelative, useVault } from '../../hooks/useVault'
import { t } from '../../i18n'
import { SheetField, useFormField, type FieldProps } from '../form'
import { showSheet } from '../overlays'
import { Avatar, Group, Row, SearchBox, Text } from '../ui'
import { summaryOf } from './describe'
import { searchFor } from './fieldWords'
import { NewContact } from './NewContact'
import { useDirectory } from './useDirectory'

type Contact = Item<'contact'>
/** Someone, no one, or a wish to add someone. */
type Answer = Contact | null | { newName: string }

const SEARCH_FROM = 7
/** A sheet draws all of its rows at once. */
const MOST_SHOWN = 30

interface ContactChoicesProps {
  contacts: readonly Contact[]
  chosenId: string
  canAdd: boolean
  onChoose(answer: Answer): void
}

function ContactChoices({ contacts, chosenId, canAdd, onChoose }: ContactChoicesProps): ReactElement {
  const [query, setQuery] = useState('')
  const found = contacts.filter(searchFor(query))
  return (
    <>
      {contacts.length >= SEARCH_FROM && (
        <SearchBox label={t('itemLists.directory.search')} value={query} onChange={setQuery} />
      )}
      {found.length === 0 && <Text>{t(query ? 'itemLists.directory.noMatch' : 'items.link.empty')}</Text>}
      <Group footnote={found.length > MOST_SHOWN ? t('items.link.more') : undefined}>
        {canAdd && (
          <Row icon="user-plus" title={t('items.link.add')} onPress={() => onChoose({ newName: query.trim() })} />
        )}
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
  /** The category of someone who is added from here. */
  newCategory?: string
  onChosen?: (contact: Contact['data']) => void
}

/** Links to a contact by id, with '' for none. Someone without the Directory sees no field, and keeps the id. */
export function ContactField({
  name,
  label,
  hint,
  profileId,
  newCategory,
  onChosen,
}: ContactFieldProps): ReactElement | null {
  const { value, setValue, error, anchor } = useFormField<string>(name)
  const vault = useVault()
  const directory = useDirectory(profileId)
  const section = useRelative(profileId)?.sections.directory
  const unsaved = useRef<ItemDraft>(undefined)
  if (!directory || !section) return null

  const link = (id: string, contact: Contact['data']): void => {
    setValue(id)
    onChosen?.(contact)
  }
  const add = async (typedName: string): Promise<void> => {
    const id = vault.newId()
    const initialValues = {
      ...(unsaved.current ?? itemDraftOf('contact', { category: newCategory })),
      ...(typedName && { name: typedName }),
    }
    await showSheet(t('kinds.contact.new'), (close) => (
      <NewContact
        initialValues={initialValues}
        onChange={(draft) => void (unsaved.current = draft)}
        onAdd={async (data) => {
          await vault.save(section.id, [{ op: 'put', id, type: 'contact', data }])
          unsaved.current = undefined
          link(id, data)
          close()
        }}
      />
    ))
  }
  const pick = async (): Promise<void> => {
    const answer = await showSheet<Answer>(label, (close) => (
      <ContactChoices
        contacts={sortedItems(directory, 'contact')}
        chosenId={value}
        canAdd={section.role !== 'viewer'}
        onChoose={close}
      />
    ))
    if (answer === null) setValue('')
    else if (answer && 'newName' in answer) await add(answer.newName)
    else if (answer) link(answer.id, answer.data)
  }
  const chosen = findLinked(directory, 'contact', value)?.data.name
  const unchosen = value === '' ? 'items.link.choose' : 'items.link.deleted'
  const words = chosen ?? t(directory.loaded ? unchosen : 'common.opening')
  return (
    <SheetField
      ref={anchor}
      label={label}
      hint={hint}
      error={error}
      words={words}
      empty={!chosen}
      disabled={!directory.loaded}
      onPress={pick}
    />
  )
}
