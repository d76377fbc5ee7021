import { DAY_MINUTES, type EntrySort } from '@tendfold/core/items'
import { longestOffset } from '@tendfold/core/reminders'
import { useState, type ReactElement } from 'react'
import { t } from '../../i18n'
import { Labelled } from '../form'
import { choose, showSheet } from '../overlays'
import { Button, ChipChoice, Input } from '../ui'
import { describeOffsets, readOffset, type OffsetUnit } from './offsetWords'

const PRESETS = [0, 5, 15, 30, 60, 120, 1440, 2880, 10_080]
/** For what can be announced a month or more ahead, where minutes mean nothing. */
const DAY_PRESETS = [0, 1, 3, 7, 14, 30, 60].map((days) => days * DAY_MINUTES)
const UNITS = ['minutes', 'hours', 'days'] as const

function CustomOffset({ sort, onChosen }: { sort: EntrySort; onChosen(minutes: number): void }): ReactElement {
  const [amount, setAmount] = useState('')
  const [unit, setUnit] = useState<OffsetUnit>('minutes')
  const [tried, setTried] = useState(false)
  const offset = readOffset(amount, unit, sort)
  const problems = {
    notANumber: t('reminders.problems.notANumber'),
    offsetOutOfRange: t('reminders.problems.tooEarly', { days: longestOffset(sort) / DAY_MINUTES }),
  }
  const error = tried && typeof offset === 'string' ? problems[offset] : undefined
  const submit = (): void => (typeof offset === 'number' ? onChosen(offset) : setTried(true))
  const units = UNITS.map((value) => ({ value, label: t(`reminders.custom.${value}`) }))
  return (
    <>
      <Labelled label={t('reminders.custom.amount')} error={error}>
        <Input
          aria-label={t('reminders.custom.amount')}
          inputMode="decimal"
          autoFocus
          value={amount}
          onChangeText={setAmount}
          onSubmitEditing={submit}
          invalid={!!error}
        />
      </Labelled>
      <ChipChoice<OffsetUnit> label={t('reminders.custom.unit')} options={units} value={unit} onChange={setUnit} />
      <Button label={t('common.done')} onPress={submit} />
    </>
  )
}

interface OffsetQuestion {
  title: string
  sort?: EntrySort
  /** Ticked in the list. */
  current?: number
  /** Left out of the list. */
  taken?: readonly number[]
}

/** Asks how many minutes before, from presets or typed in. Undefined if the user backs out. */
export async function chooseOffset({
  title,
  sort = 'visit',
  current,
  taken = [],
}: OffsetQuestion): Promise<number | undefined> {
  const offered = DAY_PRESETS.every((minutes) => minutes <= longestOffset(sort)) ? DAY_PRESETS : PRESETS
  const presets = offered
    .filter((minutes) => !taken.includes(minutes))
    .map((minutes) => ({
      value: minutes,
      title: describeOffsets([minutes], sort),
      selected: current === undefined ? undefined : minutes === current,
    }))
  const chosen = await choose<number | 'custom'>(title, [
    ...presets,
    { value: 'custom', title: t('reminders.custom.choice') },
  ])
  return chosen === 'custom'
    ? showSheet<number>(title, (close) => <CustomOffset sort={sort} onChosen={close} />)
    : chosen
}
