import {
  findItem,
  followId,
  itemDraftOf,
  revisedData,
  tableKeyOf,
  type ItemDraft,
  type LogEntry,
} from '@tendfold/core/items'
import { wallClockAt, type WallClock } from '@tendfold/core/time'
import { change, type Put } from '@tendfold/core/vault'
import { useState, type ReactElement } from 'react'
import {
  attachmentEdits,
  AttachmentsField,
  NO_ATTACHMENT_CHANGES,
  type AttachmentChanges,
} from '../../components/attachments'
import { DayTimeField, FormScreen, TextField } from '../../components/form'
import { itemProblems } from '../../components/items/itemProblems'
import { measuresOnOffer, ReadingFields } from '../../components/notes/ReadingFields'
import { Callout } from '../../components/ui'
import { useOfferUndo } from '../../hooks/useSaveEdits'
import { usePhoneZone } from '../../hooks/usePhoneSettings'
import { useServices } from '../../hooks/useServices'
import { useSection, useVault, type OpenSection } from '../../hooks/useVault'
import { t } from '../../i18n'
import { useAppNavigation, type Routes, type ScreenProps } from '../../navigation/routes'
import { MissingItemScreen } from '../items/MissingItemScreen'

type Values = Record<string, unknown> & WallClock & { attachments: AttachmentChanges }

function draftIn({ attachments, day, time, ...fields }: Values): ItemDraft {
  // A pulse that was typed before choosing another measure is no longer on screen, so it is not saved.
  return { ...fields, ...(fields.measure !== 'bloodPressure' && { pulse: '' }), at: { day, time } }
}

type LogEntryFormProps = Pick<Routes['LogEntryEdit'], 'type' | 'tableKey'> & {
  open: OpenSection
  seen?: LogEntry
  /** The entry that was just saved with "Save and add another". The next starts with its measure, day and time. */
  previous?: LogEntry
  onAddAnother(saved: LogEntry | undefined): void
}

function LogEntryForm({
  open,
  type,
  tableKey = 'bloodPressure',
  seen,
  previous,
  onAddAnother,
}: LogEntryFormProps): ReactElement {
  const { section, relative, content } = open
  const { clock } = useServices()
  const phoneZone = usePhoneZone()
  const navigation = useAppNavigation()
  const vault = useVault()
  const offerUndo = useOfferUndo(section.id)
  const wallClock = (): WallClock => wallClockAt(clock.now(), relative.timeZone)
  const [newId] = useState(() => vault.newId())
  const [initialValues] = useState<Values>(() => ({
    ...itemDraftOf(
      type,
      seen?.data ?? measuresOnOffer(content).get(previous?.type === 'reading' ? tableKeyOf(previous) : tableKey)
    ),
    ...((seen ?? previous)?.data.at ?? wallClock()),
    attachments: NO_ATTACHMENT_CHANGES,
  }))
  const current = seen && followId(content, seen.id)
  const findAdded = (): LogEntry | undefined =>
    findItem(vault.store.getState().contents[section.id] ?? content, type, newId)

  function validate(values: Values): Record<string, string | undefined> {
    const { 'at.day': badDate, ...problems } = itemProblems(type, draftIn(values))
    return { ...problems, day: badDate ?? (values.day > wallClock().day ? t('notes.future') : undefined) }
  }

  async function save(values: Values): Promise<() => void> {
    const data = revisedData(type, seen?.data, draftIn(values), wallClock().day)
    const files = attachmentEdits(values.attachments, current?.id ?? newId)
    const { ownName } = vault.store.getState().settings
    const byline = { authorName: ownName || undefined, authorId: vault.accountId, writtenAt: clock.now() }
    const put = { op: 'put', id: newId, type, data: { ...data, ...(!seen && byline) } } as Put
    const edits =
      seen && current
        ? [change(seen, data as LogEntry['data']), ...files]
        : [put, ...files.filter(({ op }) => op === 'attach')]
    const saved = await vault.save(section.id, edits)
    const added = findAdded()
    offerUndo(added ? { undo: [change(added, { removed: true })] } : saved, t(`notes.saved.${type}`))
    const detail = { sectionId: section.id, itemId: current?.id ?? newId }
    return seen ? () => navigation.popTo('ItemDetail', detail) : navigation.goBack
  }

  const isAway = phoneZone !== relative.timeZone
  return (
    <FormScreen
      title={t(`kinds.${type}.${seen ? 'edit' : 'new'}`)}
      initialValues={initialValues}
      validate={validate}
      onSave={save}
      onAddAnother={seen ? undefined : () => onAddAnother(findAdded())}
    >
      {seen && !current && <Callout title={t('items.goneTitle')} message={t('items.goneWhileEditing')} />}
      {type === 'reading' ? (
        <ReadingFields content={content} />
      ) : (
        <TextField
          name="text"
          label={t('kinds.note.fields.text.label')}
          hint={t('kinds.note.fields.text.hint')}
          multiline
          autoFocus={!seen}
        />
      )}
      <DayTimeField name="day" mode="date" label={t('notes.date')} required />
      <DayTimeField
        name="time"
        mode="time"
        label={t('notes.time')}
        hint={isAway ? t('notes.timeHint', { name: relative.displayName }) : undefined}
        required
      />
      <AttachmentsField name="attachments" sectionId={section.id} parentId={current?.id ?? newId} />
    </FormScreen>
  )
}

export function LogEntryEditScreen({ route }: ScreenProps<'LogEntryEdit'>): ReactElement | null {
  const { sectionId, type, itemId, tableKey } = route.params
  const open = useSection(sectionId)
  // It opens from the entry's own page, so the entry is already decrypted.
  const [seen] = useState(open && findItem(open.content, type, itemId ?? ''))
  const [previous, setPrevious] = useState<LogEntry>()
  if (!open) return null
  if (itemId && !seen) return <MissingItemScreen content={open.content} itemId={itemId} />
  return (
    <LogEntryForm
      key={previous?.id}
      open={open}
      type={type}
      tableKey={tableKey}
      seen={seen}
      previous={previous}
      onAddAnother={setPrevious}
    />
  )
}
