import { scheduleEdit } from '@tendfold/core/calendar'
import { describe, expect, test } from 'vitest'
import { event, local } from './files'
import { LATER, START, openCalendar, weekly } from './importing'

const until = (day: string) => `RRULE:FREQ=WEEKLY;UNTIL=2027${day}`

describe.each([
  ['a count', weekly(3), weekly(4)],
  ['a last date', until('0320'), until('0327')],
])('Mondays with %s, which the family made Wednesdays from the second on,', (_, rule, longerRule) => {
  async function openWednesdays() {
    const ruth = await openCalendar()
    await ruth.take(event(START, rule))
    await ruth.revise('03-08', 'following', { day: '03-10' })
    expect(ruth.starts()).toEqual(['03-01 09:00', '03-10 09:00', '03-17 09:00'])
    return ruth
  }

  test('keep their days when the file gives a new time', async () => {
    const ruth = await openWednesdays()
    await ruth.take(event(local('DTSTART', '20270301T1000'), rule))
    expect(ruth.starts()).toEqual(['03-01 10:00', '03-10 10:00', '03-17 10:00'])
  })

  test('keep their days when the file adds a week', async () => {
    const ruth = await openWednesdays()
    await ruth.take(event(START, longerRule))
    expect(ruth.starts()).toEqual(['03-01 09:00', '03-10 09:00', '03-17 09:00', '03-24 09:00'])
  })

  test.each([
    ['Tuesdays', '20270302T1100', ['03-02 11:00', '03-09 11:00', '03-16 11:00']],
    ['Thursdays', '20270304T1100', ['03-04 11:00', '03-11 11:00', '03-18 11:00']],
  ])('become %s, with a warning, when the file says so', async (_, start, starts) => {
    const ruth = await openWednesdays()
    expect((await ruth.take(event(local('DTSTART', start), rule))).caveats).toEqual(['replacesOwn'])
    expect(ruth.starts()).toEqual(starts)
  })
})

test('a visit that the family cancelled is on again once the file gives it a new time, and not before', async () => {
  const ruth = await openCalendar()
  await ruth.take(event(START))
  await ruth.save(scheduleEdit(ruth.on('03-01'), { status: 'cancelled' }))
  await ruth.take(event(START, 'LOCATION:Room 2'))
  await ruth.take(event(START, 'DURATION:PT20M'))
  expect(ruth.starts()).toEqual([])
  const candidate = await ruth.take(event(LATER))
  expect([ruth.starts(), candidate.changes, candidate.caveats]).toEqual([['03-04 11:00'], ['timing'], ['replacesOwn']])
})

test('a cancelled series takes along a missed visit that was put off, and a new booking brings it back', async () => {
  const ruth = await openCalendar()
  await ruth.take(event(START, weekly(3)))
  await ruth.revise('03-01', 'one', { day: '03-22' })
  ruth.clock.now = Date.parse('2027-03-10T12:00Z')
  await ruth.take('METHOD:CANCEL', event())
  expect(ruth.starts()).toEqual(['03-08 09:00'])
  await ruth.take(event(START, weekly(3)))
  expect(ruth.starts()).toEqual(['03-08 09:00', '03-15 09:00', '03-22 09:00'])
})

test('a file in world time has not changed because the relative’s zone has', async () => {
  const ruth = await openCalendar()
  const file = [
    event('DTSTART:20270301T140000Z', 'DTEND:20270301T150000Z'),
    event('UID:series', START, weekly(2)),
    event('UID:series', local('RECURRENCE-ID', '20270308T0900'), 'DTSTART:20270309T140000Z'),
  ]
  await ruth.take(file[0])
  await ruth.revise('03-01', 'all', { day: '03-05' })
  await ruth.take(...file)
  ruth.clock.timeZone = 'America/Chicago'
  expect((await ruth.preview(...file)).map(({ state }) => state)).toEqual(['same', 'same'])
})
