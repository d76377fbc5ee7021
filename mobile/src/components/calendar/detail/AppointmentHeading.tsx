import { isGoingAhead } from '@tendfold/core/calendar'
import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { space } from '../../../constants/theme'
import { useVaultState } from '../../../hooks/useVault'
import { t } from '../../../i18n'
import { RelativeAvatar } from '../../profile/RelativeAvatar'
import { Badge, Card, PendingBadge, Text } from '../../ui'
import { describeSeries } from '../repeatWords'
import { describeWhen } from '../when'
import { RideBand } from './RideBand'
import type { Visit } from './visit'
import { VisitState } from './VisitState'

export function AppointmentHeading(visit: Visit): ReactElement {
  const { occurrence, viewpoint } = visit
  const { relative } = visit.open
  const { day, time, yours } = describeWhen(occurrence, viewpoint)
  const repeats = occurrence.part.repeat !== undefined && occurrence.problem !== 'rule'
  // "Waiting to sync" shows only when syncing has a problem. Otherwise the badge would flash each time a question is
  // ticked, and shift the list under the user's thumb.
  const isStalled = useVaultState((state) => state.syncProblem !== null)
  const struck = !isGoingAhead(occurrence) && styles.struck
  return (
    <Card>
      <View style={styles.whose}>
        <RelativeAvatar profileId={relative.id} name={relative.displayName} photo={relative.photo} size={28} />
        <Text variant="label" ink="muted" numberOfLines={2}>
          {relative.displayName}
        </Text>
      </View>
      <Text role="heading" variant="heading" selectable>
        {occurrence.details.title}
      </Text>
      <View style={styles.when}>
        <Text variant="title" style={struck}>
          {day}
        </Text>
        <Text style={struck}>{time}</Text>
        {yours !== undefined && (
          <Text variant="caption" style={struck}>
            {yours}
          </Text>
        )}
        {repeats && <Text variant="caption">{describeSeries(occurrence)}</Text>}
      </View>
      {occurrence.details.routine && <Badge tone="neutral" icon="repeat" label={t('visit.routine.label')} />}
      <VisitState {...visit} />
      {isGoingAhead(occurrence) && <RideBand {...visit} />}
      {occurrence.pending && isStalled && <PendingBadge />}
    </Card>
  )
}

const styles = StyleSheet.create({
  whose: { flexDirection: 'row', alignItems: 'center', gap: space.sm, marginBottom: -space.xs },
  when: { gap: 2 },
  struck: { textDecorationLine: 'line-through' },
})
