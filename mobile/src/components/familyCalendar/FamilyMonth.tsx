import { monthStart } from '@tendfold/core/calendar'
import { familyEntriesIn, isOutstanding, type DatedEntry } from '@tendfold/core/schedule'
import { addDays, type Day } from '@tendfold/core/time'
import { useMemo, useState, type ReactElement } from 'react'
import { t } from '../../i18n'
import { countVisits, type DayCounts } from '../calendar/month/dayCounts'
import { EmptyDay, MonthAndDay } from '../calendar/month/MonthAndDay'
import { describeDay, todayOf } from '../calendar/when'
import { EntryList, type FamilyViewProps } from './EntryList'

function countEntries(entries: DatedEntry[]): DayCounts {
  const others = entries.filter(({ sort }) => sort !== 'visit')
  const due = others.filter(isOutstanding).length
  const visits = entries.flatMap((entry) => (entry.sort === 'visit' ? entry.occurrence : []))
  return { ...countVisits(visits), due, settled: others.length - due }
}

export function FamilyMonth({ holdings, onlyMine, viewpoint, header }: FamilyViewProps): ReactElement {
  const { now } = viewpoint
  const [chosen = todayOf(viewpoint), choose] = useState<Day>()
  const firstDay = monthStart(chosen)
  const entries = useMemo(
    () => familyEntriesIn(holdings, { firstDay, lastDay: addDays(monthStart(firstDay, 1), -1) }, now, onlyMine),
    [holdings, firstDay, now, onlyMine]
  )
  const entriesOn = (date: Day): DatedEntry[] => entries.filter(({ day, lastDay }) => day <= date && date <= lastDay)
  const heading = describeDay(chosen, viewpoint)
  const rows = entriesOn(chosen).map((entry) => ({ entry, under: chosen }))
  const message = t(onlyMine ? 'familyCalendar.noneMineOnDay' : 'familyCalendar.emptyDay')
  return (
    <MonthAndDay
      header={header}
      today={todayOf(viewpoint)}
      chosen={chosen}
      onChoose={choose}
      countsOn={(day) => countEntries(entriesOn(day))}
      renderDay={(month) => (
        <EntryList
          groups={[{ key: chosen, heading, rows }]}
          complete={holdings.hasPast}
          header={month}
          empty={<EmptyDay heading={heading} message={message} />}
        />
      )}
    />
  )
}
