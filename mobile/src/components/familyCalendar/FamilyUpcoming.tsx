import { groupBy } from '@tendfold/core/items'
import { comingUp, familyOverdue, familyUpcoming } from '@tendfold/core/schedule'
import { compareDays } from '@tendfold/core/time'
import { useMemo, useState, type ReactElement } from 'react'
import { t } from '../../i18n'
import { describeDay } from '../calendar/when'
import { headingOfEarlier, splitAtToday, underItsDay } from '../entries/rows'
import { Blank } from '../ui'
import { EntryList, type FamilyViewProps } from './EntryList'

const PAGE_SIZE = 50

/** What is overdue, and then each day from today on. It holds one page at first, and grows as it is scrolled. */
export function FamilyUpcoming({ holdings, onlyMine, viewpoint, header }: FamilyViewProps): ReactElement {
  const [count, setCount] = useState(PAGE_SIZE)
  const { groups, hasMore } = useMemo(() => {
    const { now } = viewpoint
    const overdue = familyOverdue(holdings, now, onlyMine)
    // Today is as on Home, where a row stays once it is ticked or over.
    const onHome = comingUp(holdings, now).today.filter((entry) => onlyMine?.(entry) ?? true)
    const { earlier, today } = splitAtToday({ overdue, today: onHome }, now)
    const listed = new Set(today.map(({ key }) => key))
    const ahead = familyUpcoming(holdings, now, count + today.length, onlyMine)
    const rows = [...today, ...ahead.filter(({ key }) => !listed.has(key))].map((entry) => underItsDay(entry, now))
    const days = [...groupBy(rows, ({ under }) => under)].sort(([first], [second]) => compareDays(first, second))
    return {
      hasMore: ahead.length === count + today.length,
      groups: [
        { key: 'earlier', heading: headingOfEarlier(earlier), rows: earlier.map((entry) => ({ entry })) },
        ...days.map(([day, ofDay]) => ({ key: day, heading: describeDay(day, viewpoint), rows: ofDay })),
      ],
    }
  }, [holdings, onlyMine, viewpoint, count])
  const why = onlyMine ? 'noneMine' : 'empty'
  return (
    <EntryList
      groups={groups}
      complete={holdings.complete}
      header={header}
      empty={
        <Blank icon="calendar" title={t(`familyCalendar.${why}Title`)} message={t(`familyCalendar.${why}Message`)} />
      }
      onEndReached={() => hasMore && setCount(count * 2)}
    />
  )
}
