import type { Day } from '@tendfold/core/time'
import { memo, type ReactElement } from 'react'
import { View } from 'react-native'
import { fonts, radius, size, themedStyles, useColors } from '../../../constants/theme'
import { t } from '../../../i18n'
import { formatDay } from '../../../i18n/format'
import { Text, Touchable } from '../../ui'
import { wordCounts, type DayCounts } from './dayCounts'

const MOST_DOTS = 3

interface DayCellProps extends DayCounts {
  day: Day
  isToday: boolean
  isChosen: boolean
  onChoose(day: Day): void
}

/**
 * A full dot for each thing that goes ahead or is due, and a hollow one for each that was called off or is settled. A
 * routine visit has no dot, or an aide's daily shift would make every day look busy.
 */
export const DayCell = memo(function DayCell({
  day,
  isToday,
  isChosen,
  onChoose,
  ...counts
}: DayCellProps): ReactElement {
  const styles = useStyles()
  const color = useColors()[isChosen ? 'onPrimary' : 'primary']
  const fullDots = counts.visits + counts.due
  const dots = Math.min(MOST_DOTS, fullDots + counts.calledOff + counts.settled)
  const spoken = [isToday && t('when.today'), formatDay(day, 'weekdayMonthDay'), wordCounts(counts)]
  return (
    <Touchable
      role="radio"
      aria-checked={isChosen}
      aria-label={spoken.filter(Boolean).join(', ')}
      onPress={() => onChoose(day)}
      style={styles.cell}
    >
      <View style={[styles.disc, isToday && styles.today, isChosen && styles.chosen]}>
        <Text
          ink={isChosen ? 'onPrimary' : isToday ? 'primary' : 'title'}
          maxFontSizeMultiplier={1.4}
          style={(isToday || isChosen) && styles.bold}
        >
          {Number(day.slice(8))}
        </Text>
        <View style={styles.dots}>
          {Array.from({ length: dots }, (_, index) => (
            <View
              key={index}
              style={[styles.dot, { borderColor: color }, index < fullDots && { backgroundColor: color }]}
            />
          ))}
        </View>
      </View>
    </Touchable>
  )
})

const useStyles = themedStyles((colors) => ({
  cell: { alignItems: 'center' },
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    width: size.target,
    height: size.target,
    paddingBottom: 4,
    borderRadius: radius.pill,
    backgroundColor: colors.surface,
  },
  today: { backgroundColor: colors.tones.primary.tint },
  chosen: { backgroundColor: colors.primary },
  bold: { fontFamily: fonts.black },
  dots: { position: 'absolute', bottom: 6, flexDirection: 'row', gap: 2 },
  dot: { width: 5, height: 5, borderWidth: 1, borderRadius: radius.pill },
}))
