import { MAX_REMINDERS } from '@tendfold/core/calendar'
import type { ReactElement } from 'react'
import { t } from '../../i18n'
import { formatTime } from '../../i18n/format'
import { Group, IconButton, Row } from '../ui'
import { chooseOffset } from './chooseOffset'
import { describeOffsets, earliestFirst } from './offsetWords'

interface OffsetListProps {
  /** In minutes. */
  offsets: readonly number[]
  allDay: boolean
  onChange(offsets: number[]): void
}

export function OffsetList({ offsets, allDay, onChange }: OffsetListProps): ReactElement {
  const isFull = offsets.length >= MAX_REMINDERS
  const remarks = [allDay && t('reminders.allDay', { time: formatTime('09:00') }), isFull && t('reminders.limit')]

  async function add(): Promise<void> {
    const minutes = await chooseOffset({ title: t('reminders.add'), taken: offsets })
    if (minutes !== undefined) onChange(earliestFirst([...offsets, minutes]))
  }

  return (
    <Group footnote={remarks.filter(Boolean).join(' ') || undefined}>
      {offsets.map((minutes) => {
        const offset = describeOffsets([minutes])
        const remove = (): void => onChange(offsets.filter((each) => each !== minutes))
        const button = <IconButton icon="x" label={t('reminders.remove', { offset })} onPress={remove} />
        return <Row key={minutes} icon="bell" title={offset} after={button} />
      })}
      {!isFull && <Row icon="plus" title={t('reminders.add')} titleInk="primary" chevron={false} onPress={add} />}
    </Group>
  )
}
