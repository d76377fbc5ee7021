import type { Occurrence } from '@tendfold/core/calendar'
import { conflictCopiesOf } from '@tendfold/core/items'
import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { fonts } from '../../../constants/theme'
import { useContent } from '../../../hooks/useVault'
import { t } from '../../../i18n'
import { joinParts } from '../../../i18n/format'
import { useAppNavigation } from '../../../navigation/routes'
import { Badge, PendingBadge, Row, Text } from '../../ui'
import { describeWhen, type Viewpoint } from '../when'

/** Stacks "10:00" over "AM", and "All" over "day". */
function StartTime({ words }: { words: string }): ReactElement {
  const [first, ...rest] = words.split(/\s+/)
  return (
    <View style={styles.start}>
      <Text variant="title" style={styles.digits}>
        {first}
      </Text>
      {rest.length > 0 && (
        <Text variant="caption" ink="primary">
          {rest.join(' ')}
        </Text>
      )}
    </View>
  )
}

export function OccurrenceRow({
  occurrence,
  viewpoint,
}: {
  occurrence: Occurrence
  viewpoint: Viewpoint
}): ReactElement {
  const navigation = useAppNavigation()
  const { appointment, originalDate, details, pending } = occurrence
  const { start, yours } = describeWhen(occurrence, viewpoint)
  const conflicts = conflictCopiesOf<'appointment'>(useContent(appointment.sectionId), appointment)
  const target = { sectionId: appointment.sectionId, appointmentId: appointment.id, originalDate }
  return (
    <Row
      leading={<StartTime words={start} />}
      title={details.title}
      subtitle={joinParts(yours, details.location)}
      onPress={() => navigation.navigate('Appointment', target)}
    >
      {conflicts.length > 0 && <Badge label={t('items.conflict.title')} tone="attention" icon="copy" />}
      {pending && <PendingBadge />}
    </Row>
  )
}

const styles = StyleSheet.create({
  start: { alignItems: 'center', minWidth: 48 },
  digits: { fontFamily: fonts.black },
})
