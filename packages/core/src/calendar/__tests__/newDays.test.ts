import { rideEdit, scheduleEdit } from '@tendfold/core/calendar'
import { describe, expect, it } from 'vitest'
import { part } from './content'
import { diaryOf } from './diary'

describe('a series that ends on a date', () => {
  it.each([
    ['FREQ=WEEKLY', '03-02', '03-16', { day: '03-03' }, '03-03 03-10 03-17'],
    ['FREQ=WEEKLY', '03-02', '03-16', { rule: 'FREQ=WEEKLY;BYDAY=TH' }, '03-04 03-11 03-18'],
    ['FREQ=WEEKLY', '03-07', '03-21', { day: '03-08' }, '03-08 03-15 03-22'],
    ['FREQ=WEEKLY;BYDAY=MO,WE,FR', '03-01', '03-05', { rule: 'FREQ=WEEKLY;BYDAY=TU,TH,SA' }, '03-02 03-04 03-06'],
    ['FREQ=MONTHLY', '03-05', '05-05', { day: '03-20' }, '03-20 04-20 05-20'],
  ])('keeps its last visit: %s from %s to %s, given %j', (rule, first, last, fields, days) => {
    const diary = diaryOf(part(`2027-${first} 09:00`, { rule, ending: { type: 'until', day: `2027-${last}` } }))
    diary.edit(first, 'all', fields)
    expect(diary.days()).toBe(days)
  })

  it.each([
    ['FREQ=WEEKLY;BYDAY=MO,WE,FR', { rule: 'FREQ=WEEKLY;BYDAY=MO,FR' }, '03-01 03-05 03-08'],
    ['FREQ=WEEKLY', { day: '03-05', until: '2027-03-11' }, '03-05'],
    ['FREQ=DAILY', { rule: 'FREQ=WEEKLY;BYDAY=TH' }, '03-04'],
  ])('ends there when fewer visits were asked for: %s, given %j', (rule, fields, days) => {
    const diary = diaryOf(part('2027-03-01 09:00', { rule, ending: { type: 'until', day: '2027-03-10' } }))
    diary.edit('03-01', 'all', fields)
    expect(diary.days()).toBe(days)
  })
})

it.each([
  ['FREQ=MONTHLY', '03-05', { day: '03-25' }, '05-05', '05-25'],
  ['FREQ=MONTHLY;BYMONTHDAY=-1', '03-31', { day: '04-01' }, '05-31', '06-01'],
  ['FREQ=MONTHLY', '03-01', { rule: 'FREQ=MONTHLY;BYDAY=1MO' }, '04-01', '04-05'],
  ['FREQ=WEEKLY', '03-07', { day: '03-08' }, '03-21', '03-22'],
  ['FREQ=WEEKLY', '03-08', { day: '03-05' }, '03-22', '03-19'],
  ['FREQ=WEEKLY;INTERVAL=2', '03-02', { day: '03-09' }, '03-16', '03-23'],
  ['FREQ=WEEKLY', '03-02', { rule: 'FREQ=WEEKLY;BYDAY=MO' }, '03-09', '03-08'],
  ['FREQ=WEEKLY', '03-02', { day: '03-17' }, '03-30', '03-31'],
])('%s from %s, given %j, takes the skip and driver of %s to %s', (rule, first, fields, from, to) => {
  const diary = diaryOf(part(`2027-${first} 09:00`, { rule }))
  diary.apply(scheduleEdit(diary.on(from), { status: 'skipped' }), rideEdit(diary.on(from), { name: 'Dan' }))
  diary.edit(first, 'all', fields)
  expect(
    diary.all().flatMap(({ timing, status, ride }) => (status === 'skipped' ? `${timing.day} ${ride.state}` : []))
  ).toEqual([`2027-${to} taken`])
})
