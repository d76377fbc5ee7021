import { comingUp, countToday, entriesAhead, familyUpcoming, isMine, overdueEntries } from '@tendfold/core/schedule'
import { SECTION_KINDS, UNLOADED_CONTENT, firstCourse, recognize, type SectionContent } from '@tendfold/core/items'
import type { Relative } from '@tendfold/core/vault'
import { expect, test } from 'vitest'
import { NEW_YORK, appointment, contentOf, item, part } from '../../calendar/__tests__/content'

const NOW = Date.parse('2027-01-08T12:00:00-05:00')
const DAILY = { rule: 'FREQ=DAILY' }

function relative(id: string, timeZone: string): Relative {
  const section = (kind: string) => ({
    id: `${id} ${kind}`,
    profileId: id,
    kind,
    role: 'owner' as const,
    participants: [],
  })
  return {
    id,
    displayName: id,
    timeZone,
    owned: true,
    sections: Object.fromEntries(SECTION_KINDS.map((kind) => [kind, section(kind)])),
  }
}

const ruth = relative('Ruth', NEW_YORK)
const walter = relative('Walter', 'Pacific/Auckland')
const task = (title: string, day?: string, time?: string, status = 'open') =>
  item('task', { title, status, dueAt: day ? { day, time } : undefined })

const listed = (contents: Record<string, SectionContent>) => comingUp({ relatives: [ruth, walter], contents }, NOW)
const line = ({ sort, title, originalDate, state }) =>
  sort === 'visit' ? `${title} ${originalDate}` : `${title}${state === 'overdue' ? '!' : ''}`
const titles = (contents: Record<string, SectionContent>) => Object.values(listed(contents)).flat().map(line)
const held = (kind: string, content: SectionContent) => ({ relative: ruth, section: ruth.sections[kind], content })

test('a daily series takes one line after today’s, for its next date that goes ahead', () => {
  const daily = appointment(part('2021-01-01 07:00', { title: 'Insulin', rule: 'FREQ=DAILY' }))
  const skip = item('scheduleChange', { originalDate: '2027-01-09', status: 'skipped' }, daily)
  expect(titles({ 'Ruth calendar': contentOf(daily, skip, appointment(part('2027-05-01 09:00'))) })).toEqual([
    'Insulin 2027-01-08',
    'Insulin 2027-01-10',
    'Cardiology 2027-05-01',
  ])
})

test('a busy relative hides nothing of another’s', () => {
  const contents = {
    'Ruth calendar': contentOf(...Array.from({ length: 20 }, () => appointment(part('2027-01-09 09:00')))),
    'Ruth tasks': contentOf(...Array.from({ length: 20 }, () => task('Call', '2027-01-01'))),
    'Walter calendar': contentOf(appointment(part('2027-03-01 09:00', { title: 'Eye exam' }))),
  }
  expect(listed(contents).coming).toHaveLength(5)
  expect(titles(contents).at(-1)).toBe('Eye exam 2027-03-01')
  expect(listed(contents).overdue).toHaveLength(20)
})

test('overdue tasks lead, by each relative’s own clock, and the week’s due ones fall among the appointments', () => {
  const tasks = contentOf(
    task('Morning', '2027-01-08', '08:00'),
    task('Today', '2027-01-08'),
    task('In a week', '2027-01-15'),
    task('Later', '2027-01-16'),
    task('Undated'),
    task('Done', '2027-01-01', undefined, 'done')
  )
  expect(
    titles({
      'Ruth calendar': contentOf(
        appointment(part('2027-01-06', { title: 'Stay', extraDays: 5 })),
        appointment(part('2027-01-12 09:00'))
      ),
      'Ruth tasks': tasks,
      'Walter calendar': UNLOADED_CONTENT,
      'Walter tasks': contentOf(task('Auckland', '2027-01-08')),
    })
  ).toEqual(['Auckland!', 'Stay 2027-01-06', 'Today', 'Morning!', 'Cardiology 2027-01-12', 'In a week'])
  expect(overdueEntries(held('tasks', tasks), NOW)).toHaveLength(1)
})

test('today’s count takes in a stay and leaves out what was called off', () => {
  const cancelled = appointment(part('2027-01-08 15:00'))
  const content = contentOf(
    appointment(part('2027-01-06', { extraDays: 5 })),
    appointment(part('2027-01-08 08:00')),
    appointment(part('2027-01-09 08:00')),
    cancelled,
    item('scheduleChange', { originalDate: '2027-01-08', status: 'cancelled' }, cancelled)
  )
  expect(countToday(held('calendar', content), NOW)).toBe(2)
})

test('all of today shows, however much is overdue, and what was ticked today stays', () => {
  const late = item('task', { title: 'Late', status: 'done', doneAt: NOW, dueAt: { day: '2027-01-02' } })
  const { today } = listed({
    'Ruth calendar': contentOf(
      ...[8, 9, 13, 14, 15, 16].map((hour) => appointment(part(`2027-01-08 ${String(hour).padStart(2, '0')}:00`)))
    ),
    'Ruth tasks': contentOf(
      late,
      task('Soon', '2027-01-08', '13:30'),
      ...[1, 2, 3].map(() => task('Old', '2026-12-08'))
    ),
  })
  expect(today.map(({ time, title }) => time ?? title)).toEqual([
    'Late',
    '08:00',
    '09:00',
    '13:00',
    '13:30',
    '14:00',
    '15:00',
    '16:00',
  ])
})

test.each([undefined, '08:00', '18:00'])('a missed daily chore at %s is one row', (time) => {
  const chore = item('task', { title: 'Pills', status: 'open', dueAt: { from: '2027-01-05', time, repeat: DAILY } })
  expect(listed({ 'Ruth tasks': contentOf(chore) })).toMatchObject({
    overdue: [],
    today: [{ day: '2027-01-08', missedSince: '2027-01-05' }],
    coming: [],
  })
})

test('a paper shows from 30 days before it expires until 30 days after, and is counted for good', () => {
  const days = ['2026-12-08', '2026-12-09', '2027-02-07', '2027-02-08']
  const papers = contentOf(...days.map((day) => item('document', { title: day, docType: 'identity', expiryDate: day })))
  expect(titles({ 'Ruth documents': papers })).toEqual(['2026-12-09!', '2027-02-07'])
  expect(overdueEntries(held('documents', papers), NOW)).toHaveLength(2)
})

test('Mine finds the one far date that Ben took of someone else’s endless chore, and then ends', () => {
  const chore = item('task', {
    title: 'Pills',
    status: 'open',
    assigneeName: 'Ann',
    dueAt: { from: '2027-01-05', repeat: DAILY },
  })
  const taken = item('turn', { originalDate: '2028-06-01', status: 'open', takenBy: { name: 'Ben' } }, chore)
  const isBen = recognize({ accountId: 'ben', name: 'Ben' })
  const holdings = { relatives: [ruth], contents: { 'Ruth tasks': contentOf(chore, taken) } }
  expect(familyUpcoming(holdings, NOW, 30, (entry) => isMine(entry, isBen)).map(({ day }) => day)).toEqual([
    '2028-06-01',
  ])
})

test('medications share the dates of a time of day, which ring without being listed', () => {
  const course = firstCourse({ dose: '5 mg', times: { at: { morning: {} } } })
  const medications = ['A', 'B'].map((name) => item('medication', { name, ...course }))
  const medicines = medications.map(({ id, data }) => ({ medicationId: id, name: data.name, dose: '5 mg' }))
  const given = item('giving', { day: '2027-01-09', time: 'morning', givenAt: 0, givenBy: { name: 'Ann' }, medicines })
  const section = held('medical', contentOf(...medications, given))
  const dawn = Date.parse('2027-01-08T06:00:00-05:00')
  const [first, second] = entriesAhead(section, dawn, ({ state }) => state === 'open')
  expect([first!.day, second!.day, countToday(section, dawn)]).toEqual(['2027-01-08', '2027-01-10', 0])
})
