import { doseDayOf } from '@tendfold/core/items'
import { addDays, isCalendarDay, wallClockAt, type Day } from '@tendfold/core/time'
import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { space } from '../../constants/theme'
import { t } from '../../i18n'
import { formatDay } from '../../i18n/format'
import { wordYourTime, type Viewpoint } from '../calendar/when'
import { Button, IconButton, Text, Touchable } from '../ui'
import { askTimes } from './askTimes'

interface DayStepperProps {
  day: Day
  viewpoint: Viewpoint
  onChange(day: Day): void
}

/** Names the day whose doses are showing, and opens any other. */
export function DayStepper({ day, viewpoint, onChange }: DayStepperProps): ReactElement {
  const clock = wallClockAt(viewpoint.now, viewpoint.relativeZone)
  const today = doseDayOf(clock)
  const remarks = [
    day === today && today !== clock.day && t('pillBox.afterMidnight'),
    wordYourTime(viewpoint.now, viewpoint) && t('pillBox.theirClock', { name: viewpoint.relativeName }),
  ].filter(Boolean)

  async function pick(): Promise<void> {
    const answer = await askTimes({
      title: t('pillBox.otherDay'),
      fields: [{ name: 'day', mode: 'date', label: t('pillBox.when.day') }],
      initial: { day },
      validate: (typed) => (isCalendarDay(typed.day) ? {} : { day: t('form.choose.date') }),
    })
    if (answer) onChange(answer.day)
  }

  return (
    <View style={styles.stepper}>
      <View style={styles.line}>
        <IconButton icon="chevron-left" label={t('pillBox.previousDay')} onPress={() => onChange(addDays(day, -1))} />
        <Touchable accessibilityHint={t('pillBox.otherDay')} onPress={pick} style={styles.day}>
          <Text variant="title" center>
            {formatDay(day, day.slice(0, 4) === today.slice(0, 4) ? 'weekdayMonthDay' : 'full')}
          </Text>
        </Touchable>
        <IconButton icon="chevron-right" label={t('pillBox.nextDay')} onPress={() => onChange(addDays(day, 1))} />
      </View>
      {remarks.length > 0 && (
        <Text variant="caption" center>
          {remarks.join(' ')}
        </Text>
      )}
      {day !== today && <Button look="plain" label={t('pillBox.backToToday')} onPress={() => onChange(today)} />}
    </View>
  )
}

const styles = StyleSheet.create({
  stepper: { marginVertical: -space.xs },
  line: { flexDirection: 'row', alignItems: 'center' },
  day: { flex: 1 },
})
