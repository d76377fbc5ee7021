import { monthStart, monthWeeks } from '@tendfold/core/calendar'
import type { Day } from '@tendfold/core/time'
import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { fonts, size, space } from '../../../constants/theme'
import { useFirstWeekday } from '../../../hooks/usePhoneSettings'
import { useWidth } from '../../../hooks/useWidth'
import { t } from '../../../i18n'
import { formatDay } from '../../../i18n/format'
import { Card, IconButton, Text, Touchable, useAnnounceChange } from '../../ui'
import { DayCell } from './DayCell'
import type { DayCounts } from './dayCounts'

export interface MonthGridProps {
  countsOn(day: Day): DayCounts
  today: Day
  chosen: Day
  onChoose(day: Day): void
}

export function MonthGrid({ countsOn, today, chosen, onChoose }: MonthGridProps): ReactElement {
  const weeks = monthWeeks(chosen, useFirstWeekday())
  // On a narrow phone the card reaches into the page's margins, so that each day stays large enough for a thumb.
  const marginHorizontal = Math.max(-space.lg, Math.min(0, (useWidth() - 7 * size.target) / 2 - space.lg))
  const month = formatDay(chosen, 'monthYear')
  useAnnounceChange(month)
  const isInMonth = (day: Day): boolean => day.slice(0, 7) === chosen.slice(0, 7)

  function turn(months: number): void {
    const first = monthStart(chosen, months)
    onChoose(first === monthStart(today) ? today : first)
  }

  return (
    <Card flush style={[styles.card, { marginHorizontal }]}>
      <View style={styles.bar}>
        <Text role="heading" aria-live="polite" variant="title" maxFontSizeMultiplier={1.4} style={styles.month}>
          {month}
        </Text>
        <IconButton icon="chevron-left" label={t('agenda.month.previous')} onPress={() => turn(-1)} />
        <Touchable onPress={() => onChoose(today)}>
          <Text variant="label" ink="primary" center maxFontSizeMultiplier={1.4}>
            {t('when.today')}
          </Text>
        </Touchable>
        <IconButton icon="chevron-right" label={t('agenda.month.next')} onPress={() => turn(1)} />
      </View>
      <View aria-hidden style={styles.week}>
        {weeks[0]?.map((day, column) => (
          <Text key={column} variant="caption" center maxFontSizeMultiplier={1.4} style={styles.column}>
            {formatDay(day, 'weekdayNarrow')}
          </Text>
        ))}
      </View>
      {/* Keyed by position and not by date, so that another month reuses the cells. */}
      {weeks.map((week, line) => (
        <View key={line} style={styles.week}>
          {week.map((day, column) => (
            <View key={column} style={styles.column}>
              {isInMonth(day) && (
                <DayCell
                  {...countsOn(day)}
                  day={day}
                  isToday={day === today}
                  isChosen={day === chosen}
                  onChoose={onChoose}
                />
              )}
            </View>
          ))}
        </View>
      ))}
    </Card>
  )
}

const styles = StyleSheet.create({
  card: { paddingTop: space.xs, paddingBottom: space.sm },
  bar: { flexDirection: 'row', alignItems: 'center', paddingStart: space.lg, paddingEnd: space.xs },
  month: { flex: 1, fontFamily: fonts.black },
  week: { flexDirection: 'row' },
  column: { flex: 1 },
})
