import { monthOccurrences, monthStart } from '@tendfold/core/calendar'
import { UNLOADED_CONTENT } from '@tendfold/core/items'
import type { Day } from '@tendfold/core/time'
import { useMemo, type ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { space } from '../../../constants/theme'
import { useIsWide } from '../../../hooks/useWidth'
import { t } from '../../../i18n'
import { Page, Panes } from '../../layout'
import { Card, GroupHeading, Text } from '../../ui'
import { dayGroup } from '../agenda/dayGroups'
import { OccurrenceList, type CalendarViewProps } from '../agenda/OccurrenceList'
import { describeDay, todayOf } from '../when'
import { MonthGrid } from './MonthGrid'

interface MonthViewProps extends CalendarViewProps {
  chosen: Day
  onChoose(day: Day): void
}

/** The chosen day's month, over or beside that day's appointments. */
export function MonthView({ open, viewpoint, header, chosen, onChoose }: MonthViewProps): ReactElement {
  const content = open.content.loaded ? open.content : UNLOADED_CONTENT
  const month = monthStart(chosen)
  const zone = viewpoint.relativeZone
  const byDay = useMemo(() => monthOccurrences(content, month, zone), [content, month, zone])
  const groups = useMemo(() => [dayGroup(chosen, byDay.get(chosen) ?? [], viewpoint)], [byDay, chosen, viewpoint])
  const wide = useIsWide()
  const grid = (
    <>
      {header}
      <MonthGrid byDay={byDay} today={todayOf(viewpoint)} chosen={chosen} onChoose={onChoose} />
    </>
  )
  const day = (
    <OccurrenceList
      open={open}
      viewpoint={viewpoint}
      groups={groups}
      header={!wide && grid}
      empty={
        <View style={styles.emptyDay}>
          <GroupHeading>{describeDay(chosen, viewpoint)}</GroupHeading>
          <Card>
            <Text ink="muted">{t('agenda.month.emptyDay')}</Text>
          </Card>
        </View>
      }
    />
  )
  if (!wide) return day
  return (
    <Panes>
      <Page>{grid}</Page>
      {day}
    </Panes>
  )
}

const styles = StyleSheet.create({ emptyDay: { gap: space.sm, paddingTop: space.md } })
