import { afterEach, expect, test, vi } from 'vitest'
import { formatDay, formatTime, keepNumbersWhole, setRegion } from '../format'

const setLocale = (locale) => setRegion({ locale, uses24HourClock: false, firstWeekday: 0 })

afterEach(() => {
  vi.restoreAllMocks()
  setLocale('en-US')
})

test('a line cannot break inside a time or a short date, but can inside a long date', () => {
  expect(formatTime('14:30')).toBe('2:30\u00a0PM')
  expect(formatDay('2024-07-22', 'medium')).toBe('Jul\u00a022,\u00a02024')
  expect(formatDay('2026-12-30', 'full')).toBe('Wednesday, December 30, 2026')
})

test.each([
  ['th-TH', /^1 มีนาคม .*1938$/],
  ['fa-IR', /^۱ مارس ۱۹۳۸$/],
  ['en-US-u-ca-japanese', /^March 1, 1938$/],
])('a date in %s is Gregorian, in the region’s own words', (locale, expected) => {
  setLocale(locale)
  expect(formatDay('1938-03-01')).toMatch(expected)
})

test.each([
  ['th-TH', '1 March 1938'],
  ['fa-IR', '1 March 1938'],
  ['de-DE', '1. März 1938'],
  ['ar-EG', '١ مارس ١٩٣٨'],
])('a date in %s is Gregorian on an engine that ignores the calendar option', (locale, expected) => {
  const Engine = Intl.DateTimeFormat
  vi.spyOn(Intl, 'DateTimeFormat').mockImplementation(function (locales, options) {
    return new Engine(locales, { ...options, calendar: undefined })
  })
  setLocale(locale)
  expect(formatDay('1938-03-01')).toBe(expected)
})

test('a line cannot break inside a number, but can around it', () => {
  expect(keepNumbersWhole('Follow-up on (212) 555-0142 today')).toBe('Follow-up on (212)\u00a0555-\u20600142 today')
  expect(keepNumbersWhole('Vitamin D3 2.5 mg')).toBe('Vitamin D3 2.5\u00a0mg')
})
