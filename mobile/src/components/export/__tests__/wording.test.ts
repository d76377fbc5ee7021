import { expect, it } from 'vitest'
import { describeProfile } from '../describeProfile'
import {
  appointment,
  contentOf,
  item,
  NEW_YORK,
  part,
} from '../../../../../packages/core/src/calendar/__tests__/content'

const ruth = { displayName: 'Ruth', timeZone: NEW_YORK, sections: { calendar: { id: 'section', kind: 'calendar' } } }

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

it('gives each place of a series that moved its own dates', () => {
  const weekly = { rule: 'FREQ=WEEKLY;BYDAY=TU', notes: 'Bring shoes' }
  const series = appointment(
    part('2027-01-05 10:00', { ...weekly, location: 'Elm Street', ending: { type: 'until', day: '2027-01-31' } }),
    part('2027-02-02 10:00', { ...weekly, location: 'Annex' })
  )
  expect(printedCalendar(contentOf(series)).lines).toEqual([
    'From: Tuesday, January 5, 2027 10:00 AM Every Tuesday until January 31 Place: Elm Street',
    'Then from: Tuesday, February 2, 2027 10:00 AM Every Tuesday Place: Annex',
    'Notes: Bring shoes',
  ])
})

it.each([
  [undefined, ['••••••••', '••••••••', '••••••••']],
  [['accountNumber'], ['0042 7719', '••••••••', '••••••••']],
  [
    ['username', 'password'],
    ['••••••••', 'rweiss', 'teapot'],
  ],
])('masks every secret but those ticked: %j', (shownSecrets, printed) => {
  const account = item('account', {
    institution: 'Harbor',
    accountNumber: '0042 7719',
    username: 'rweiss',
    password: 'teapot',
  })
  const relative = { ...ruth, sections: { financial: { id: 'section', kind: 'financial' } } }
  const report = describeProfile(
    relative,
    { section: contentOf(account) },
    { sections: ['financial'], shownSecrets },
    0
  )
  const [{ lines }] = report.sections[0].groups.flatMap(({ entries }) => entries)
  expect(lines.filter(({ secret }) => secret).map(({ value }) => value)).toEqual(printed)
  expect(report.sections[0].remarks).toEqual(['Details shown as dots are left out of this PDF.'])
})

it('never calls a section empty when some of it is unreadable or still downloading', () => {
  expect(printedCalendar(contentOf())).toMatchObject({ gaps: [], remarks: ['Nothing is recorded in this section.'] })
  const { gaps, remarks } = printedCalendar({ ...contentOf({ id: 'lost', type: 'unreadable' }), loaded: false })
  expect(gaps.join(' ')).toMatch(/had not finished downloading.*1 item could not be opened/)
  expect(remarks).toEqual([])
})

function printedEntries(kind, ...items) {
  const relative = { ...ruth, sections: { [kind]: { id: 'section', kind } } }
  const contents = { section: contentOf(...items) }
  const [{ groups }] = describeProfile(
    relative,
    contents,
    { sections: [kind] },
    Date.parse('2027-01-12T12:00Z')
  ).sections
  return groups.flatMap(({ entries }) => entries)
}

it('gives a bill its unpaid dates, its next one and its payments', () => {
  const dueAt = { from: '2026-10-05', repeat: { rule: 'FREQ=MONTHLY' } }
  const bill = item('bill', { payee: 'Electricity', amount: '$140', assigneeName: 'Sam', dueAt })
  const paid = { status: 'done', doneAt: Date.parse('2026-10-04T16:00Z'), doneBy: { name: 'Anna' } }
  const [{ title, status, lines }] = printedEntries(
    'financial',
    bill,
    item('turn', { originalDate: '2026-10-05', ...paid }, bill),
    item('turn', { originalDate: '2026-12-05', status: 'skipped' }, bill)
  )
  expect([title, status]).toEqual(['Electricity, $140', 'Overdue'])
  expect(Object.fromEntries(lines.map(({ label, value }) => [label, value?.replace(/\s/g, ' ')]))).toMatchObject({
    'Overdue since': 'Nov 5, 2026 · Sam Jan 5, 2027 · Sam',
    'Next due': 'Feb 5, 2027 · Sam',
    'Latest dates': 'Dec 5, 2026 · Skipped Oct 5, 2026 · Paid by Anna · Oct 4, 2026 at 12:00 PM',
  })
})

it('marks a paper as expired only after its last day', () => {
  const papers = ['2027-01-11', '2027-01-12'].map((day) =>
    item('document', { title: day, docType: 'identity', expiryDate: day })
  )
  expect(printedEntries('documents', ...papers).map(({ status }) => status)).toEqual(['Expired', undefined])
})
