import type { Occurrence } from '@tendfold/core/calendar'
import type { ImportCandidate } from '@tendfold/core/ics'
import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { space, useColors } from '../../../constants/theme'
import { t } from '../../../i18n'
import { Badge, CheckboxIcon, Icon, Text, Touchable, Wrap } from '../../ui'
import { describeSeries } from '../repeatWords'
import { describeWhen, whenOnOneLine, type Viewpoint } from '../when'

interface CandidateRowProps {
  candidate: ImportCandidate
  viewpoint: Viewpoint
  chosen: boolean
  onToggle(): void
}

function whenLines({ occurrence, before, isOver }: ImportCandidate, viewpoint: Viewpoint): string[] {
  const inWords = (each: Occurrence): string => whenOnOneLine(each, viewpoint)
  const { part, appointment } = occurrence
  const { day, time } = describeWhen(occurrence, viewpoint)
  const severalDates = appointment.data.parts.length > 1 && t('calendarImport.severalDates')
  const repeat = part.repeat ? describeSeries(occurrence) : severalDates
  const was = before && inWords(before) !== inWords(occurrence) && t('calendarImport.was', { when: inWords(before) })
  const date = repeat && !isOver ? t('calendarImport.next', { when: day }) : day
  return [date, time, repeat, was, occurrence.details.location].flatMap((line) => line || [])
}

export function CandidateRow({ candidate, viewpoint, chosen, onToggle }: CandidateRowProps): ReactElement {
  const { occurrence, state, changes, caveats } = candidate
  const color = useColors().tones.attention.ink
  const words = (
    <View style={styles.words}>
      <View>
        <Text variant="title" numberOfLines={4}>
          {occurrence.details.title}
        </Text>
        {whenLines(candidate, viewpoint).map((line, index) => (
          <Text key={index} variant="caption" numberOfLines={4}>
            {line}
          </Text>
        ))}
      </View>
      {changes.length > 0 && (
        <Wrap>
          {changes.map((name) => (
            <Badge
              key={name}
              label={t(`calendarImport.changes.${name}`)}
              tone={name === 'cancelled' ? 'danger' : 'primary'}
            />
          ))}
        </Wrap>
      )}
      {state !== 'same' &&
        caveats.map((caveat) => (
          <Text key={caveat} variant="caption" style={{ color }}>
            {t(`calendarImport.caveats.${caveat}`)}
          </Text>
        ))}
    </View>
  )
  return state === 'same' ? (
    <View style={styles.row}>
      <Icon name="check" size={24} ink="muted" />
      {words}
    </View>
  ) : (
    <Touchable role="checkbox" aria-checked={chosen} onPress={onToggle} style={styles.row}>
      <CheckboxIcon checked={chosen} />
      {words}
    </Touchable>
  )
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
  },
  words: { flex: 1, gap: space.xs },
})
