import { isGoingAhead, recordOf } from '@tendfold/core/calendar'
import { memo, type ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { fonts } from '../../../constants/theme'
import { t } from '../../../i18n'
import { joinParts } from '../../../i18n/format'
import { useMovedFrom } from '../../history/useMovedFrom'
import { useHasUnseen } from '../../history/useUnseen'
import { Badge, ConflictBadge, PendingBadge, Row, Text } from '../../ui'
import { useOpenOccurrence } from '../occurrenceRoute'
import { describeRepeat } from '../repeatWords'
import { splitPlace } from '../splitPlace'
import type { Viewpoint } from '../when'
import type { AgendaRow } from './dayGroups'
import { describeRow } from './rowWords'

interface OccurrenceRowProps extends AgendaRow {
  hasConflict: boolean
  viewpoint: Viewpoint
}

export const OccurrenceRow = memo(function OccurrenceRow({
  occurrence,
  day,
  hasConflict,
  viewpoint,
}: OccurrenceRowProps): ReactElement {
  const { part, details, status, moved, pending } = occurrence
  const { lead, yours, until, driver, needsRide } = describeRow(occurrence, day, viewpoint)
  const isOn = isGoingAhead(occurrence)
  const repeat = part.repeat && status !== 'dropped' && describeRepeat(part, 'short')
  const placeName = splitPlace(details.location).name
  const movedFrom = useMovedFrom(occurrence, viewpoint)
  const hasNotes = !!recordOf(occurrence, 'visitNotes')?.data.text.trim()
  return (
    <Row
      leading={
        <View style={styles.lead}>
          <Text variant="title" ink={isOn ? 'title' : 'muted'} style={[styles.digits, !isOn && styles.struck]}>
            {lead[0]}
          </Text>
          {lead[1] !== '' && (
            <Text variant="caption" ink={isOn ? 'primary' : 'muted'}>
              {lead[1]}
            </Text>
          )}
        </View>
      }
      title={details.title}
      titleInk={isOn ? 'title' : 'muted'}
      subtitle={[joinParts(yours, until, repeat, driver), isOn && placeName].filter(Boolean).join('\n')}
      chevron={false}
      unseen={useHasUnseen(occurrence.appointment.id, occurrence)}
      onPress={useOpenOccurrence(occurrence)}
    >
      {status !== 'scheduled' && (
        <Badge label={t(`visit.status.${status}`)} tone={status === 'cancelled' ? 'danger' : 'neutral'} />
      )}
      {needsRide && <Badge label={t('ride.needed')} tone="attention" />}
      {movedFrom !== undefined && <Badge label={movedFrom} tone="attention" />}
      {moved && isOn && !movedFrom && <Badge label={t('visit.state.moved')} tone="neutral" icon="corner-up-right" />}
      {hasNotes && <Badge label={t('visitNotes.heading')} icon="file-text" />}
      {hasConflict && <ConflictBadge />}
      {pending && <PendingBadge />}
    </Row>
  )
})

const styles = StyleSheet.create({
  lead: { alignItems: 'center', minWidth: 48 },
  digits: { fontFamily: fonts.black },
  struck: { textDecorationLine: 'line-through' },
})
