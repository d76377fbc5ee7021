import { MAX_REMINDERS } from '@tendfold/core/calendar'
import type { ReactElement } from 'react'
import { t } from '../../i18n'
import { Labelled, useFormField, type FieldProps } from '../form'
import { Group, IconButton, Row } from '../ui'
import { chooseOffset } from './chooseOffset'
import { describeOffsets, earliestFirst } from './offsetWords'

/** Edits a list of offsets, in minutes. */
export function RemindersField({ name, label }: FieldProps): ReactElement {
  const { value: offsets, setValue, error, anchor } = useFormField<number[]>(name)
  const isFull = offsets.length >= MAX_REMINDERS
  const hint = isFull ? t('reminders.limit') : offsets.length === 0 ? t('reminders.noneHint') : undefined

  async function add(): Promise<void> {
    const minutes = await chooseOffset({ title: t('reminders.add'), taken: offsets })
    if (minutes !== undefined) setValue(earliestFirst([...offsets, minutes]))
  }

  return (
    <Labelled ref={anchor} label={label} hint={hint} error={error}>
      <Group>
        {offsets.map((minutes) => {
          const offset = describeOffsets([minutes])
          const remove = (): void => setValue(offsets.filter((each) => each !== minutes))
          const button = <IconButton icon="x" label={t('reminders.remove', { offset })} onPress={remove} />
          return <Row key={minutes} icon="bell" title={offset} after={button} />
        })}
        {!isFull && <Row icon="plus" title={t('reminders.add')} titleInk="primary" chevron={false} onPress={add} />}
      </Group>
    </Labelled>
  )
}
