import { hasUnsettledCopy, type ComingAppointment, type ComingTask, type ComingUp } from '@tendfold/core/calendar'
import { daysBetween } from '@tendfold/core/time'
import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { SECTION_ICONS } from '../../constants/sections'
import { fonts } from '../../constants/theme'
import { useVaultStateInView } from '../../hooks/useVault'
import { t } from '../../i18n'
import { formatDay, formatTime, joinParts } from '../../i18n/format'
import { useAppNavigation } from '../../navigation/routes'
import { listedDay } from '../calendar/agenda/dayGroups'
import { describeRow } from '../calendar/agenda/rowWords'
import { useOpenOccurrence } from '../calendar/occurrenceRoute'
import { useViewpoint } from '../calendar/useViewpoint'
import { describeBriefly, todayOf } from '../calendar/when'
import { useMovedFrom } from '../history/useMovedFrom'
import { useHasUnseen } from '../history/useUnseen'
import { useOpenItem } from '../items/useOpenItem'
import { Badge, ConflictBadge, Group, Row, Text } from '../ui'

function AppointmentRow({ entry: { relative, occurrence } }: { entry: ComingAppointment }): ReactElement {
  const viewpoint = useViewpoint(relative)
  const day = listedDay(occurrence, viewpoint)
  const { start, yours, until, driver, needsRide } = describeRow(occurrence, day, viewpoint)
  const isThisWeek = daysBetween(todayOf(viewpoint), day) < 7
  const year = day.slice(0, 4)
  const movedFrom = useMovedFrom(occurrence, viewpoint)
  const hasConflict = useVaultStateInView(({ contents }) => {
    const content = contents[occurrence.appointment.sectionId]
    return !!content && hasUnsettledCopy(content, occurrence)
  })
  return (
    <Row
      leading={
        <View style={styles.date}>
          <Text variant="caption" ink="primary" style={styles.overDate}>
            {formatDay(day, isThisWeek ? 'weekdayShort' : 'monthShort')}
          </Text>
          <Text variant="heading" style={styles.dayNumber}>
            {Number(day.slice(8))}
          </Text>
          {!todayOf(viewpoint).startsWith(year) && !isThisWeek && <Text variant="caption">{year}</Text>}
        </View>
      }
      title={occurrence.details.title}
      subtitle={joinParts(relative.displayName, start, yours, until, driver)}
      unseen={useHasUnseen(occurrence.appointment.id, occurrence)}
      onPress={useOpenOccurrence(occurrence)}
    >
      {movedFrom !== undefined && <Badge label={movedFrom} tone="attention" />}
      {needsRide && <Badge label={t('ride.needed')} tone="attention" />}
      {hasConflict && <ConflictBadge />}
    </Row>
  )
}

function TaskRow({ entry: { relative, task, due, overdue } }: { entry: ComingTask }): ReactElement {
  const viewpoint = useViewpoint(relative)
  const when =
    due.time && overdue && due.day === todayOf(viewpoint) ? formatTime(due.time) : describeBriefly(due, viewpoint)
  return (
    <Row
      icon={SECTION_ICONS.tasks}
      tone="tasks"
      title={task.data.title}
      subtitle={
        <>
          {`${relative.displayName} · `}
          <Text variant="caption" ink={overdue ? 'danger' : 'muted'} style={overdue && styles.overdue}>
            {t(overdue ? 'home.overdue' : 'home.due', { when })}
          </Text>
        </>
      }
      unseen={useHasUnseen(task.id)}
      onPress={useOpenItem(task)}
    />
  )
}

export function ComingUpGroup({ entries, moreTasks }: ComingUp): ReactElement {
  const navigation = useAppNavigation()
  return (
    <Group heading={t('home.comingUp')}>
      {entries.map((entry) =>
        entry.type === 'task' ? (
          <TaskRow key={entry.key} entry={entry} />
        ) : (
          <AppointmentRow key={entry.key} entry={entry} />
        )
      )}
      {moreTasks.map(({ relative, count }) => (
        <Row
          key={relative.id}
          icon="more-horizontal"
          tone="tasks"
          title={t('home.moreTasks', { count, name: relative.displayName })}
          onPress={() => navigation.navigate('Sections', { profileId: relative.id, screen: 'tasks' })}
        />
      ))}
    </Group>
  )
}

const styles = StyleSheet.create({
  date: { alignItems: 'center', minWidth: 40 },
  overDate: { fontFamily: fonts.bold, textTransform: 'uppercase' },
  dayNumber: { lineHeight: 26 },
  overdue: { fontFamily: fonts.bold },
})
