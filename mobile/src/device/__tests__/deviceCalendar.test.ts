import { DAY_MS, addDays, instantOf } from '@tendfold/core/time'
import fc from 'fast-check'
import { beforeEach, describe, expect, it, vi } from 'vitest'
import { deviceCalendar } from '../deviceCalendar'
import { phone, resetPhone } from './fakes/calendar'
import { settings } from './fakes/localization'
import { Platform } from './fakes/reactNative'

vi.mock('react-native', () => import('./fakes/reactNative'))
vi.mock('expo-localization', () => import('./fakes/localization'))
vi.mock('expo-calendar/legacy', () => import('./fakes/calendar'))

const START = Date.parse('2030-03-05T14:00Z')
const ZONES = ['Pacific/Kiritimati', 'Asia/Kolkata', 'Europe/London', 'America/Santiago', 'Pacific/Pago_Pago']
const details = (span) => ({ title: 'Cardiologist', location: '', notes: 'marker', span })
const timed = (startAt, endAt = startAt + 3_600_000) =>
  details({ allDay: false, startAt, endAt, timeZone: 'America/New_York' })
const allDay = (firstDay, lastDay) => details({ allDay: true, firstDay, lastDay })
const firstDayAtHome = () => deviceCalendar.events('home', START, START + DAY_MS)

beforeEach(() => {
  resetPhone()
  settings.timeZone = 'America/New_York'
})

describe.each(['ios', 'android'])('on %s', (os) => {
  beforeEach(() => void (Platform.OS = os))

  it('lists only calendars that take events', async () => {
    expect((await deviceCalendar.calendars()).map(({ id }) => id)).toEqual(['home', 'work'])
  })

  it('creates, updates and removes an event that has no alarm', async () => {
    await deviceCalendar.create('home', timed(START))
    await deviceCalendar.create('work', timed(START))
    expect(await firstDayAtHome()).toEqual([{ id: '1', ...timed(START) }])
    const moved = { ...timed(START + 60_000), location: 'Clinic' }
    await deviceCalendar.update('1', moved)
    expect(await firstDayAtHome()).toEqual([{ id: '1', ...moved }])
    expect(phone.events.get('1').alarms).toEqual([])
    await deviceCalendar.remove('1')
    await deviceCalendar.remove('1')
    expect(await firstDayAtHome()).toEqual([])
  })

  it('reports a removal that really failed', async () => {
    await deviceCalendar.create('home', timed(START))
    phone.readOnly = true
    await expect(deviceCalendar.remove('1')).rejects.toThrow('NOT_DELETED')
    phone.allowed = false
    await expect(deviceCalendar.remove('1')).rejects.toThrow('PERMISSIONS')
  })

  it('finds each event of twelve years once', async () => {
    for (let month = 0; month < 146; month++) {
      await deviceCalendar.create('home', timed(START + month * 30 * DAY_MS, START + (month + 1) * 30 * DAY_MS))
    }
    expect(await deviceCalendar.events('home', START, START + 12 * 365 * DAY_MS)).toHaveLength(146)
  })

  it('finds events that reach past the ends of the period, and none outside it', async () => {
    for (const [first, last] of [
      [-40, 0.5],
      [0.5, 40],
      [-40, 40],
      [-3, -0.5],
      [1.5, 3],
    ]) {
      await deviceCalendar.create('home', timed(START + first * DAY_MS, START + last * DAY_MS))
    }
    expect((await firstDayAtHome()).map(({ id }) => id)).toEqual(['1', '2', '3'])
  })

  it('finds nothing in a calendar that is gone', async () => {
    await deviceCalendar.create('home', timed(START))
    expect(await deviceCalendar.events('deleted', START, START + DAY_MS)).toEqual([])
  })

  it('reads back all-day spans east and west of UTC', async () => {
    const days = fc.integer({ min: 0, max: 365 }).map((count) => addDays('2030-01-01', count))
    await fc.assert(
      fc.asyncProperty(fc.constantFrom(...ZONES), days, fc.nat(9), async (zone, firstDay, length) => {
        resetPhone()
        settings.timeZone = zone
        const event = allDay(firstDay, addDays(firstDay, length))
        await deviceCalendar.create('home', event)
        const lastEvening = instantOf(event.span.lastDay, '23:00', zone)
        expect(await deviceCalendar.events('home', lastEvening, lastEvening + DAY_MS)).toEqual([{ id: '1', ...event }])
      }),
      { seed: 1 }
    )
  })
})

it.each([
  ['android', 'Asia/Tokyo', '2030-03-05T00:00', '2030-03-07T00:00', 'UTC'],
  ['android', 'America/Denver', '2030-03-05T00:00', '2030-03-07T00:00', 'UTC'],
  ['ios', 'Asia/Tokyo', '2030-03-04T15:00', '2030-03-06T14:59', 'Asia/Tokyo'],
  ['ios', 'America/Denver', '2030-03-05T07:00', '2030-03-07T06:59', 'America/Denver'],
])('writes an all-day event as %s keeps it in %s', async (os, phoneZone, start, end, timeZone) => {
  Platform.OS = os
  settings.timeZone = phoneZone
  await deviceCalendar.create('home', allDay('2030-03-05', '2030-03-06'))
  expect(phone.events.get('1')).toMatchObject({ startDate: `${start}:00.000Z`, endDate: `${end}:00.000Z`, timeZone })
})

it.each(['2030-03-06T04:59:59Z', '2030-03-06T05:00:00Z'])(
  'reads an iOS day that ends at %s as one day',
  async (endDate) => {
    Platform.OS = 'ios'
    phone.events.set('1', { id: '1', calendarId: 'home', allDay: true, startDate: '2030-03-05T05:00:00Z', endDate })
    expect(await firstDayAtHome()).toEqual([{ id: '1', ...allDay('2030-03-05', '2030-03-05'), title: '', notes: '' }])
  }
)

it('neither offers a hidden Android calendar nor calls it empty', async () => {
  Platform.OS = 'android'
  phone.calendars[0].isVisible = false
  expect(await deviceCalendar.calendars()).toEqual([{ id: 'work', title: 'work', source: 'Account' }])
  await expect(firstDayAtHome()).rejects.toThrow('hidden')
})
