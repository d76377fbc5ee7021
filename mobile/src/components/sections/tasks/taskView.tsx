import { passesFilter } from '@tendfold/core/items'
import type { ReactElement } from 'react'
import { useIsMe } from '../../../hooks/useIsMe'
import { t } from '../../../i18n'
import { joinParts } from '../../../i18n/format'
import { ItemRow, summaryOf } from '../../items'
import { StatusBadge } from '../../items/StatusBadge'
import { Badge, Button, Checkbox } from '../../ui'
import { CurrentDate } from '../dates/CurrentDate'
import { ItemDates } from '../dates/ItemDates'
import type { ItemViewProps, KindView, ListedProps } from '../kindView'
import { AssigneeChips } from './AssigneeChips'
import { ChoreRow } from './ChoreRow'
import { useTask } from './useTask'

function TaskRow(props: ListedProps<'task'>): ReactElement {
  const { item, canEdit, keepRow } = props
  const { title, assigneeName } = item.data
  const { done, setDone, take } = useTask(item)
  if (item.data.dueAt?.repeat) return <ChoreRow {...props} />
  const words = done
    ? { subtitle: joinParts(done.by, done.when), titleInk: 'muted' as const }
    : { subtitle: summaryOf(item) }
  if (!canEdit) return <ItemRow {...props} row={words} />

  function tick(checked: boolean): void {
    keepRow(item, props.standing)
    void setDone(checked)
  }
  const before = <Checkbox label={t('tasks.tick', { title })} checked={!!done} onChange={tick} />
  const after = !done && !assigneeName && (
    <Button
      look="plain"
      label={t('tasks.take')}
      spokenLabel={t('tasks.takeNamed', { title })}
      savesAtOnce
      onPress={take}
    />
  )
  return <ItemRow {...props} row={{ ...words, leading: undefined, before, after }} />
}

function TaskHeader({ item, open, now }: ItemViewProps<'task'>): ReactElement {
  const { done, setDone, take } = useTask(item)
  const isMine = useIsMe()(item.data.assigneeName, item.data.assigneeId)
  return (
    <>
      {done ? (
        <Badge label={done.by} icon="check" />
      ) : (
        <StatusBadge status={passesFilter(item, 'overdue', now) ? 'overdue' : 'open'} />
      )}
      {open.canEdit && (
        <Button
          label={t(done ? 'items.reopen' : 'items.markDone')}
          icon={done ? 'rotate-ccw' : 'check'}
          look={done ? 'outlined' : 'filled'}
          savesAtOnce
          onPress={() => setDone(!done)}
        />
      )}
      {open.canEdit && !done && !isMine && (
        <Button look="outlined" icon="user-check" label={t('tasks.take')} savesAtOnce onPress={take} />
      )}
    </>
  )
}

export const taskView: KindView<'task'> = {
  Row: TaskRow,
  Header: (props) => (props.item.data.dueAt?.repeat ? <CurrentDate {...props} /> : <TaskHeader {...props} />),
  Related: ItemDates,
  // Who and when are the whole of a task, so they get rows.
  subtitleFields: [],
  toldFields: ['doneByName'],
  quickAnswers: { field: 'assigneeName', Chips: AssigneeChips },
}
