import { monthOccurrences, monthStart } from '@tendfold/core/calendar'
import { UNLOADED_CONTENT } from '@tendfold/core/items'
import type { Day } from '@tendfold/core/time'
import { useMemo, type ReactElement } from 'react'
import { t } from '../../../i18n'
import { dayGroup } from '../agenda/dayGroups'
import { OccurrenceList, type CalendarViewProps } from '../agenda/OccurrenceList'
import { describeDay, todayOf } from '../when'
import { countVisits } from './dayCounts'
import { EmptyDay, MonthAndDay } from './MonthAndDay'

interface MonthViewProps extends CalendarViewProps {
  chosen: Day
  onChoose(day: Day): void
}

/** One relative's month, with the chosen day's appointments. */
export function MonthView({ open, viewpoint, chosen, ...month }: MonthViewProps): ReactElement {
  const content = open.content.loaded ? open.content : UNLOADED_CONTENT
  const firstDay = monthStart(chosen)
  const zone = viewpoint.relativeZone
  const byDay = useMemo(() => monthOccurrences(content, firstDay, zone), [content, firstDay, zone])
  const groups = useMemo(() => [dayGroup(chosen, byDay.get(chosen) ?? [], viewpoint)], [byDay, chosen, viewpoint])
  const empty = <EmptyDay heading={describeDay(chosen, viewpoint)} message={t('agenda.month.emptyDay')} />
  return (
    <MonthAndDay
      {...month}
      today={todayOf(viewpoint)}
      chosen={chosen}
      countsOn={(day) => countVisits(byDay.get(day) ?? [])}
      renderDay={(header) => (
        <OccurrenceList open={open} viewpoint={viewpoint} groups={groups} header={header} empty={empty} />
      )}
    />
  )
}
