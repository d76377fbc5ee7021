import { expect, it } from 'vitest'
import { describeProfile } from '../describeProfile'
import {
  appointment,
  contentOf,
  item,
  NEW_YORK,
  part,
} from '../../../../../packages/core/src/calendar/__tests__/content'

const ruth = { displayName: 'Ruth', timeZone: NEW_YORK, sections: { calendar: { id: 'section' } } }

function printedCalendar(section) {
  const report = describeProfile(ruth, { section }, { sections: ['calendar'] }, Date.parse('2027-01-12T12:00Z'))
  const [{ groups, ...rest }] = report.sections
  const lines = groups.flatMap(({ entries }) => entries).flatMap((entry) => entry.lines.filter(({ value }) => value))
  return { ...rest, lines: lines.map(({ label, value }) => `${label}: ${value}`.replace(/\s/g, ' ')) }
}

it('tells a series once, with its changes and then its notes, in dates that stay true on paper', () => {
  const series = appointment(
    part('2027-01-05 10:00', { rule: 'FREQ=WEEKLY;BYDAY=TU', ending: { type: 'until', day: '2027-01-31' } }),
    part('2027-02-01 11:00', { rule: 'FREQ=WEEKLY;BYDAY=TH', location: 'Annex' })
  )
  const { timing } = part('2027-01-27 15:00')
  const content = contentOf(
    series,
    item('ride', { originalDate: '2027-01-05', driver: { name: 'Sam' } }, series),
    item('ride', { originalDate: '2027-01-12', driver: { name: 'Anna' } }, series),
    item('scheduleChange', { originalDate: '2027-01-19', status: 'skipped' }, series),
    item('scheduleChange', { originalDate: '2027-01-26', status: 'scheduled', timing }, series),
    item('visitNotes', { originalDate: '2027-01-12', text: 'Steadier' }, series)
  )
  expect(printedCalendar(content).lines).toEqual([
    'From: Tuesday, January 5, 2027 10:00 AM Every Tuesday until January 31',
    'Then from: Thursday, February 4, 2027 11:00 AM Every Thursday Place: Annex',
    'One visit: Tuesday, January 12, 2027 10:00 AM Ride: Anna',
    'Skipped: Tuesday, January 19, 2027 10:00 AM',
    'Moved: From Tuesday, January 26, 2027 10:00 AM To Wednesday, January 27, 2027 3:00 PM',
    'When: Tuesday, January 12, 2027 10:00 AM',
    'Visit notes: Steadier',
  ])
})

it('never calls a section empty when some of it is unreadable or still downloading', () => {
  expect(printedCalendar(contentOf())).toMatchObject({ gaps: [], remarks: ['Nothing is recorded in this section.'] })
  const { gaps, remarks } = printedCalendar({ ...contentOf({ id: 'lost', type: 'unreadable' }), loaded: false })
  expect(gaps.join(' ')).toMatch(/had not finished downloading.*1 item could not be opened/)
  expect(remarks).toEqual([])
})
