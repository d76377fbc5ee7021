import { comingUp, countOverdue, countToday } from '@tendfold/core/calendar'
import { UNLOADED_CONTENT, type SectionContent } from '@tendfold/core/items'
import type { Relative } from '@tendfold/core/vault'
import { expect, test } from 'vitest'
import { NEW_YORK, appointment, contentOf, item, part } from './content'

const NOW = Date.parse('2027-01-08T12:00:00-05:00')

function relative(id: string, timeZone: string): Relative {
  const section = (kind: 'calendar' | 'tasks') => ({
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
    sections: { calendar: section('calendar'), tasks: section('tasks') },
  }
}

const ruth = relative('Ruth', NEW_YORK)
const walter = relative('Walter', 'Pacific/Auckland')
const task = (title: string, day?: string, time?: string, status = 'open') =>
  item('task', { title, status, dueAt: day ? { day, time } : undefined })

const listed = (contents: Record<string, SectionContent>) => comingUp({ relatives: [ruth, walter], contents }, NOW)
const titles = (contents: Record<string, SectionContent>) =>
  listed(contents).entries.map((entry) =>
    entry.type === 'task'
      ? `${entry.task.data.title}${entry.overdue ? '!' : ''}`
      : `${entry.occurrence.details.title} ${entry.occurrence.originalDate}`
  )

test('a daily series takes one line, for its next date that goes ahead', () => {
  const daily = appointment(part('2021-01-01 07:00', { title: 'Insulin', rule: 'FREQ=DAILY' }))
  const skip = item('scheduleChange', { originalDate: '2027-01-09', status: 'skipped' }, daily)
  expect(titles({ 'Ruth calendar': contentOf(daily, skip, appointment(part('2027-05-01 09:00'))) })).toEqual([
    'Insulin 2027-01-10',
    'Cardiology 2027-05-01',
  ])
})

test('a busy relative hides nothing of another’s, and tasks that do not fit are counted', () => {
  const contents = {
    'Ruth calendar': contentOf(...Array.from({ length: 20 }, () => appointment(part('2027-01-09 09:00')))),
    'Ruth tasks': contentOf(...Array.from({ length: 20 }, () => task('Call', '2027-01-01'))),
    'Walter calendar': contentOf(appointment(part('2027-03-01 09:00', { title: 'Eye exam' }))),
  }
  expect(titles(contents)).toHaveLength(8)
  expect(titles(contents).at(-1)).toBe('Eye exam 2027-03-01')
  expect(listed(contents).moreTasks).toEqual([{ relative: ruth, count: 17 }])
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
  ).toEqual(['Auckland!', 'Morning!', 'Stay 2027-01-06', 'Today', 'Cardiology 2027-01-12', 'In a week'])
  expect(countOverdue(ruth, tasks, NOW)).toBe(1)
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
  expect(countToday(ruth, content, NOW)).toBe(2)
})
