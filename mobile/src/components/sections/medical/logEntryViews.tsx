import { change, tableKeyOf, type LogEntry } from '@tendfold/core/items'
import type { ReactElement } from 'react'
import { useSaveEdits } from '../../../hooks/useSaveEdits'
import { t } from '../../../i18n'
import { useAppNavigation } from '../../../navigation/routes'
import { ItemRow } from '../../items'
import { Badge, Button, Group, Row } from '../../ui'
import type { ItemViewProps, KindView } from '../kindView'

function Removed({ item, open }: ItemViewProps<LogEntry['type']>): ReactElement | null {
  const save = useSaveEdits(item.sectionId)
  if (!item.data.removed) return null
  const putBack = (): unknown => save([change(item, { removed: undefined })], t('notes.wasPutBack'))
  return (
    <>
      <Badge tone="neutral" label={t('notes.removed')} />
      {open.canEdit && <Button look="outlined" label={t('notes.putBack')} onPress={putBack} savesAtOnce />}
    </>
  )
}

/** An editor's way to take back an entry. The owner has Delete in its place. */
function RemoveButton({ item, open }: ItemViewProps<LogEntry['type']>): ReactElement | null {
  const save = useSaveEdits(item.sectionId)
  if (item.data.removed || open.section.role !== 'editor') return null
  const remove = (): unknown => save([change(item, { removed: true })], t('notes.wasRemoved'))
  return <Button look="danger" label={t(`notes.remove.${item.type}`)} onPress={remove} savesAtOnce />
}

function TableLink({ item }: ItemViewProps<'reading'>): ReactElement {
  const navigation = useAppNavigation()
  const table = { sectionId: item.sectionId, tableKey: tableKeyOf(item) }
  return (
    <Group>
      <Row
        icon="list"
        tone="medical"
        title={t('notes.openTable', { name: item.data.name })}
        onPress={() => navigation.navigate('ReadingTable', table, { pop: true })}
      />
    </Group>
  )
}

const logEntryView = {
  Row: ItemRow,
  Header: Removed,
  Footer: RemoveButton,
  openForm: (navigation, { sectionId, type, id }) =>
    navigation.navigate('LogEntryEdit', { sectionId, type, itemId: id }),
} satisfies KindView<LogEntry['type']>

export const noteView: KindView<'note'> = { ...logEntryView, toldFields: ['writtenAt'] }
export const readingView: KindView<'reading'> = {
  ...logEntryView,
  Related: TableLink,
  toldFields: ['unit', 'writtenAt'],
}
