import {
  formFieldsOf,
  findKindItem,
  followId,
  itemDraftOf,
  KINDS,
  revisedData,
  type ItemDraft,
  type KindItem,
  type KindName,
} from '@tendfold/core/items'
import { wallClockAt } from '@tendfold/core/time'
import { change, type Put } from '@tendfold/core/vault'
import { useState, type ReactElement } from 'react'
import {
  attachmentEdits,
  AttachmentsField,
  NO_ATTACHMENT_CHANGES,
  type AttachmentChanges,
} from '../../components/attachments'
import { FormScreen } from '../../components/form'
import { useAddAnother } from '../../components/form/useAddAnother'
import { ChooseFromContacts } from '../../components/items/ChooseFromContacts'
import { ItemField } from '../../components/items/ItemField'
import { itemProblems } from '../../components/items/itemProblems'
import { useAllowReminders } from '../../components/reminders/useAllowReminders'
import { viewOf } from '../../components/sections'
import { Callout, Text } from '../../components/ui'
import { useOfferUndo } from '../../hooks/useSaveEdits'
import { useServices } from '../../hooks/useServices'
import { useSection, useVault, type OpenSection } from '../../hooks/useVault'
import { t } from '../../i18n'
import { useAppNavigation, type ScreenProps } from '../../navigation/routes'
import { MissingItemScreen } from './MissingItemScreen'

/** The draft's fields, and the attachments beside them. */
type Values = Record<string, unknown> & { attachments: AttachmentChanges }

function draftIn({ attachments, ...draft }: Values): ItemDraft {
  return draft as ItemDraft
}

interface ItemFormProps {
  open: OpenSection
  kind: KindName
  /** The version that the form opened on. Absent for a new item. */
  seen: KindItem | undefined
  prefill?: ItemDraft
  onAddAnother(): void
}

function ItemForm({ open, kind, seen, prefill, onAddAnother }: ItemFormProps): ReactElement {
  const { section, relative, content } = open
  const { quickAnswers, FormIntro, isSingle } = viewOf(kind)
  const { clock } = useServices()
  const navigation = useAppNavigation()
  const vault = useVault()
  const offerUndo = useOfferUndo(section.id)
  const allowReminders = useAllowReminders()
  const [newId] = useState(() => vault.newId())
  const [initialValues] = useState<Values>({
    ...itemDraftOf(kind, seen?.data),
    ...prefill,
    attachments: NO_ATTACHMENT_CHANGES,
  })
  // An item that is deleted and restored while the form is open has a new id, and must not be added a second time.
  const current = seen && (content.entries.get(seen.id) ?? followId(content, seen.id))
  const edited = current && seen
  const id = current?.id ?? newId
  const editHint = seen && t(`kinds.${kind}.editHint`, { defaultValue: '' })
  const firstToFill = formFieldsOf(kind, !seen).find(({ name, required }) => required && initialValues[name] === '')

  async function save(values: Values): Promise<() => void> {
    const data = revisedData(kind, seen?.data, draftIn(values), wallClockAt(clock.now(), relative.timeZone).day)
    const files = attachmentEdits(values.attachments, id)
    const dates = KINDS[kind].dates?.(data)
    const canRing = !!dates?.due && dates.reminderMinutes.length > 0
    const detail = { sectionId: section.id, itemId: id }
    if (edited) {
      const saved = await vault.save(section.id, [change(edited, data), ...files])
      if (saved.undo.length > 0) offerUndo(saved, t('form.saved'))
      if (canRing) allowReminders()
      return id === edited.id ? navigation.goBack : () => navigation.popTo('ItemDetail', detail)
    }
    const put = { op: 'put', id, type: kind, data: { ...seen?.data, ...data } } as Put
    await vault.save(section.id, [put, ...files.filter(({ op }) => op === 'attach')])
    if (canRing) allowReminders()
    return () => (seen ? navigation.popTo('ItemDetail', detail) : navigation.replace('ItemDetail', detail))
  }

  return (
    <FormScreen
      title={t(`kinds.${kind}.${seen ? 'edit' : 'new'}`)}
      initialValues={initialValues}
      validate={(values) => itemProblems(kind, draftIn(values), !seen)}
      onSave={save}
      onAddAnother={seen || isSingle ? undefined : onAddAnother}
    >
      {seen && !edited && <Callout title={t('items.goneTitle')} message={t('items.goneWhileEditing')} />}
      {FormIntro && <FormIntro open={open} />}
      {kind === 'contact' && !seen && <ChooseFromContacts />}
      {!!editHint && <Text variant="caption">{editHint}</Text>}
      {formFieldsOf(kind, !seen).map((field) => (
        <ItemField key={field.name} field={field} open={open} autoFocus={field === firstToFill}>
          {quickAnswers?.field === field.name && <quickAnswers.Chips name={field.name} open={open} />}
        </ItemField>
      ))}
      <AttachmentsField name="attachments" sectionId={section.id} parentId={id} />
    </FormScreen>
  )
}

export function ItemEditScreen({ route }: ScreenProps<'ItemEdit'>): ReactElement | null {
  const { sectionId, type, itemId, prefill } = route.params
  const open = useSection(sectionId)
  const current = open && findKindItem(open.content, itemId)
  const [seen, setSeen] = useState(current)
  const { savedCount, addAnother } = useAddAnother()
  if (current && !seen) setSeen(current)
  if (!open) return null
  if (itemId && !seen) return <MissingItemScreen content={open.content} itemId={itemId} />
  return (
    <ItemForm
      key={savedCount}
      open={open}
      kind={type}
      seen={seen}
      prefill={savedCount === 0 ? prefill : undefined}
      onAddAnother={addAnother}
    />
  )
}
