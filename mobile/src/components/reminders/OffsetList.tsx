import { ALL_DAY_TIME, MAX_REMINDERS } from '@tendfold/core/calendar'
import type { EntrySort } from '@tendfold/core/items'
import type { ReactElement } from 'react'
import { t } from '../../i18n'
import { formatTime } from '../../i18n/format'
import { Group, IconButton, Row } from '../ui'
import { chooseOffset } from './chooseOffset'
import { describeOffsets, earliestFirst } from './offsetWords'

interface OffsetListProps {
  /** In minutes. */
  offsets: readonly number[]
  sort: EntrySort
  allDay: boolean
  onChange(offsets: number[]): void
}

export function OffsetList({ offsets, sort, allDay, onChange }: OffsetListProps): ReactElement {
  const isFull = offsets.length >= MAX_REMINDERS
  const countedFrom = t(sort === 'visit' ? 'reminders.allDay' : 'reminders.noTime', { time: formatTime(ALL_DAY_TIME) })
  const remarks = [allDay && countedFrom, isFull && t('reminders.limit')]

  async function add(): Promise<void> {
    const minutes = await chooseOffset({ title: t('reminders.add'), sort, taken: offsets })
    if (minutes !== undefined) onChange(earliestFirst([...offsets, minutes]))
  }

  return (
    <Group footnote={remarks.filter(Boolean).join(' ') || undefined}>
      {offsets.map((minutes) => {
        const offset = describeOffsets([minutes], sort)
        const remove = (): void => onChange(offsets.filter((each) => each !== minutes))
        const button = <IconButton icon="x" label={t('reminders.remove', { offset })} onPress={remove} />
        return <Row key={minutes} icon="bell" title={offset} after={button} />
      })}
      {!isFull && <Row icon="plus" title={t('reminders.add')} titleInk="primary" chevron={false} onPress={add} />}
    </Group>
  )
}
