import fc from 'fast-check'
import { describe, expect, it } from 'vitest'
import {
  addDays,
  addMinutes,
  daysBetween,
  instantOf,
  isDay,
  isTime,
  isTimeZone,
  wallClockAt,
  weekdayOf,
  yearsBetween,
} from '..'

describe('days', () => {
  it('counts across leap days, years and 1970', () => {
    expect(addDays('2028-02-28', 2)).toBe('2028-03-01')
    expect(addDays('1938-03-01', -1)).toBe('1938-02-28')
    expect(daysBetween('2027-03-15', '2027-03-13')).toBe(-2)
    expect(weekdayOf('1938-03-01')).toBe(2)
    expect(addMinutes({ day: '2027-12-31', time: '23:30' }, 45)).toEqual({ day: '2028-01-01', time: '00:15' })
  })

  it('adds a year of age on the birthday', () => {
    expect(yearsBetween('1938-03-01', '2027-02-28')).toBe(88)
    expect(yearsBetween('1938-03-01', '2027-03-01')).toBe(89)
    expect(yearsBetween('1940-02-29', '2027-02-28')).toBe(86)
  })

  it('refuses days and times that do not exist', () => {
    expect(['2028-02-29', '2027-02-29', '2027-2-1', ''].map(isDay)).toEqual([true, false, false, false])
    expect(['23:59', '24:00', '9:00', '09:00:00'].map(isTime)).toEqual([true, false, false, false])
  })
})

describe('zones', () => {
  it.each([
    ['skipped', '2027-03-14', '02:30', 'America/New_York', '2027-03-14T07:30Z'],
    ['doubled', '2027-11-07', '01:30', 'America/New_York', '2027-11-07T05:30Z'],
    ['skipped', '2027-09-26', '02:30', 'Pacific/Auckland', '2027-09-25T14:30Z'],
    ['doubled', '2027-04-04', '02:30', 'Pacific/Auckland', '2027-04-03T13:30Z'],
    ['skipped', '2018-11-04', '00:00', 'America/Sao_Paulo', '2018-11-04T03:00Z'],
    ['plain', '2027-06-01', '09:00', 'Asia/Kolkata', '2027-06-01T03:30Z'],
    ['plain', '2027-01-01', '09:00', 'America/St_Johns', '2027-01-01T12:30Z'],
  ])('places the %s time %s %s in %s', (_kind, day, time, zone, expected) => {
    expect(instantOf(day, time, zone)).toBe(Date.parse(expected))
  })

  it('reads the same clock as Intl, and finds the way back', () => {
    const zones = fc.constantFrom(
      'America/Los_Angeles',
      'Europe/London',
      'Australia/Lord_Howe',
      'Pacific/Auckland',
      'UTC'
    )
    const property = fc.property(zones, fc.nat(2 * 365 * 48), (timeZone, halfHours) => {
      const instant = Date.UTC(2026, 0) + halfHours * 1_800_000
      const { day, time } = wallClockAt(instant, timeZone)
      expect(`${day} ${time}:00`).toBe(new Date(instant).toLocaleString('sv', { timeZone }))
      expect(instantOf(day, time, timeZone)).toBeLessThanOrEqual(instant)
      expect(wallClockAt(instantOf(day, time, timeZone), timeZone)).toEqual({ day, time })
    })
    fc.assert(property, { seed: 1, numRuns: 500 })
  })

  it('knows a zone from other text', () => {
    expect(['UTC', 'Europe/London', 'Etc/GMT+5'].every(isTimeZone)).toBe(true)
    expect(['', 'Mars/Olympus', '(UTC-05:00) Eastern', '+05:00', 'constructor'].some(isTimeZone)).toBe(false)
  })
})
