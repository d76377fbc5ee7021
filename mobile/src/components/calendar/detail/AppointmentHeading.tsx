import type { Occurrence } from '@tendfold/core/calendar'
import type { ReactElement } from 'react'
import { View } from 'react-native'
import { Card, PendingBadge, Text } from '../../ui'
import { describeWhen, type Viewpoint } from '../when'

interface AppointmentHeadingProps {
  occurrence: Occurrence
  viewpoint: Viewpoint
}

export function AppointmentHeading({ occurrence, viewpoint }: AppointmentHeadingProps): ReactElement {
  const { day, time, yours } = describeWhen(occurrence, viewpoint)
  return (
    <Card>
      <Text role="heading" variant="heading" selectable>
        {occurrence.details.title}
      </Text>
      <View>
        <Text variant="title">{day}</Text>
        <Text>{time}</Text>
        {yours !== undefined && <Text variant="caption">{yours}</Text>}
      </View>
      {occurrence.pending && <PendingBadge />}
    </Card>
  )
}
