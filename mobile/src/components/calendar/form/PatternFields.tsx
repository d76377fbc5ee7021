import { monthWeeksOf, patternOn, writeRule, type Pattern } from '@tendfold/core/repeats'
import { weekdayOf, type Day } from '@tendfold/core/time'
import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { useServices } from '../../../hooks/useServices'
import { t } from '../../../i18n'
import { Labelled, TextField, useFormField } from '../../form'
import { Callout, Chip, ChipChoice, Text, Wrap } from '../../ui'
import { describeMonthDay, weekdayName } from '../repeatWords'

function Weekdays({ pattern }: { pattern: Extract<Pattern, { unit: 'week' }> }): ReactElement {
  const { setValue, error, anchor } = useFormField<string>('rule')
  const { firstWeekday } = useServices().region()
  const week = Array.from({ length: 7 }, (_, index) => (firstWeekday + index) % 7)
  const isChosen = (weekday: number): boolean => pattern.weekdays.includes(weekday)
  const toggle = (tapped: number): void =>
    setValue(writeRule({ ...pattern, weekdays: week.filter((weekday) => isChosen(weekday) !== (weekday === tapped)) }))
  return (
    <Labelled ref={anchor} label={t('appointmentForm.repeat.on')} error={error}>
      <Wrap>
        {week.map((weekday) => (
          <Chip
            key={weekday}
            role="checkbox"
            label={weekdayName(weekday, 'weekdayShort')}
            spokenLabel={weekdayName(weekday)}
            selected={isChosen(weekday)}
            onPress={() => toggle(weekday)}
          />
        ))}
      </Wrap>
    </Labelled>
  )
}

function MonthDay({ pattern, day }: { pattern: Pattern; day: Day }): ReactElement {
  const { setValue, error, anchor } = useFormField<string>('rule')
  const byWeekday = monthWeeksOf(day).map((week): Pattern => ({
    unit: 'month',
    interval: 1,
    week,
    weekday: weekdayOf(day),
  }))
  const offered = new Map([patternOn(day, 'month'), ...byWeekday, pattern].map((each) => [writeRule(each), each]))
  const options = [...offered].flatMap(([value, each]) =>
    each.unit === 'month' ? { value, label: describeMonthDay(each) } : []
  )
  const label = t('appointmentForm.repeat.on')
  const hint = 'date' in pattern && pattern.date > 28 ? t('appointmentForm.repeat.shortMonths') : undefined
  return (
    <Labelled ref={anchor} label={label} hint={hint} error={error}>
      <ChipChoice label={label} options={options} value={writeRule(pattern)} onChange={setValue} />
    </Labelled>
  )
}

/** How often, and on which days. A custom rule has no pattern, and nothing to choose. */
export function PatternFields({ pattern, day }: { pattern: Pattern | null; day: Day }): ReactElement {
  const every = useFormField<string>('every').value
  const { error } = useFormField<string>('rule')
  if (!pattern)
    return <Callout tone={error ? 'danger' : 'neutral'} message={error ?? t('appointmentForm.repeat.customHint')} />
  const unit = (
    <Text ink="muted" style={styles.unit}>
      {t(`appointmentForm.repeat.unitNames.${pattern.unit}`, { count: Number(every) || 0 })}
    </Text>
  )
  return (
    <>
      {pattern.unit === 'week' && <Weekdays pattern={pattern} />}
      {pattern.unit === 'month' && <MonthDay pattern={pattern} day={day} />}
      <View style={styles.every}>
        <TextField
          name="every"
          label={t('appointmentForm.repeat.every')}
          inputMode="numeric"
          selectTextOnFocus
          after={unit}
        />
      </View>
    </>
  )
}

const styles = StyleSheet.create({ every: { maxWidth: 256 }, unit: { flex: 3 } })
