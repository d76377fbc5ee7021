import { MONTH_WEEKS, monthWeeksOf, patternOn, writeRule, type MonthWeek, type Pattern } from '@tendfold/core/repeats'
import { weekdayOf, type Day } from '@tendfold/core/time'
import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { useFirstWeekday } from '../../hooks/usePhoneSettings'
import { t } from '../../i18n'
import { Labelled, TextField, useFormField } from '../form'
import { Callout, Chip, ChipChoice, Text, Wrap } from '../ui'
import { describeMonthDay, weekdayName } from './ruleWords'
import { repeatFieldName, useRepeatDraft } from './useRepeatDraft'

interface PatternProps<Shape> {
  name: string | undefined
  pattern: Shape
  day: Day
}

function Weekdays({ name, pattern }: PatternProps<Extract<Pattern, { unit: 'week' }>>): ReactElement {
  const { update } = useRepeatDraft(name)
  const { error, anchor } = useFormField<string>(repeatFieldName(name, 'rule'))
  const firstWeekday = useFirstWeekday()
  const week = Array.from({ length: 7 }, (_, index) => (firstWeekday + index) % 7)
  const isChosen = (weekday: number): boolean => pattern.weekdays.includes(weekday)
  function toggle(tapped: number): void {
    const weekdays = week.filter((weekday) => isChosen(weekday) !== (weekday === tapped))
    update({ rule: writeRule({ ...pattern, weekdays }), hasTickedDays: true })
  }
  return (
    <Labelled ref={anchor} label={t('repeats.form.on')} error={error}>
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

/** Which of a month's Thursdays (or Mondays…). The last tick cannot be taken off, since a rule needs one. */
function MonthWeeks({ name, pattern }: PatternProps<Extract<Pattern, { weeks: unknown }>>): ReactElement {
  const { update } = useRepeatDraft(name)
  const weekday = weekdayName(pattern.weekday)
  function toggle(tapped: MonthWeek): void {
    const weeks = MONTH_WEEKS.filter((week) => pattern.weeks.includes(week) !== (week === tapped))
    if (weeks.length > 0) update({ rule: writeRule({ ...pattern, weeks }), hasTickedDays: true })
  }
  return (
    <Labelled label={t('repeats.form.whichWeeks', { weekday })}>
      <Wrap>
        {MONTH_WEEKS.map((week) => (
          <Chip
            key={week}
            role="checkbox"
            label={t(`repeats.form.weeks.${week}`)}
            spokenLabel={t('repeats.form.weekSpoken', { week: t(`repeats.form.weeks.${week}`), weekday })}
            selected={pattern.weeks.includes(week)}
            onPress={() => toggle(week)}
          />
        ))}
      </Wrap>
    </Labelled>
  )
}

function MonthDay({ name, pattern, day }: PatternProps<Pattern>): ReactElement {
  const { update } = useRepeatDraft(name)
  const { error, anchor } = useFormField<string>(repeatFieldName(name, 'rule'))
  const byWeekday = monthWeeksOf(day).map((week): Pattern => ({
    unit: 'month',
    interval: 1,
    weeks: [week],
    weekday: weekdayOf(day),
  }))
  const offered = new Map([patternOn(day, 'month'), ...byWeekday, pattern].map((each) => [writeRule(each), each]))
  const options = [...offered].flatMap(([value, each]) =>
    each.unit === 'month' ? { value, label: describeMonthDay(each) } : []
  )
  const label = t('repeats.form.on')
  const hint = 'date' in pattern && pattern.date > 28 ? t('repeats.form.shortMonths') : undefined
  return (
    <Labelled ref={anchor} label={label} hint={hint} error={error}>
      <ChipChoice
        label={label}
        options={options}
        value={writeRule(pattern)}
        onChange={(rule) => update({ rule, hasTickedDays: undefined })}
      />
    </Labelled>
  )
}

/** How often, and on which days. A custom rule has no pattern, and nothing to choose. */
export function PatternFields({ pattern, ...place }: PatternProps<Pattern | null>): ReactElement {
  const { every } = useRepeatDraft(place.name).draft
  const { error } = useFormField<string>(repeatFieldName(place.name, 'rule'))
  if (!pattern) return <Callout tone={error ? 'danger' : 'neutral'} message={error ?? t('repeats.form.customHint')} />
  const unit = (
    <Text ink="muted" style={styles.unit}>
      {t(`repeats.form.unitNames.${pattern.unit}`, { count: Number(every) || 0 })}
    </Text>
  )
  return (
    <>
      {pattern.unit === 'week' && <Weekdays {...place} pattern={pattern} />}
      {pattern.unit === 'month' && <MonthDay {...place} pattern={pattern} />}
      {'weeks' in pattern && <MonthWeeks {...place} pattern={pattern} />}
      <View style={styles.every}>
        <TextField
          name={repeatFieldName(place.name, 'every')}
          label={t('repeats.form.every')}
          inputMode="numeric"
          selectTextOnFocus
          after={unit}
        />
      </View>
    </>
  )
}

const styles = StyleSheet.create({ every: { maxWidth: 256 }, unit: { flex: 3 } })
