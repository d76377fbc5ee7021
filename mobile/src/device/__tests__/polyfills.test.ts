// Node, stripped of what Hermes lacks. Libraries are imported afterwards, since they look at the engine as they load.
import { randomFillSync } from 'node:crypto'
import { beforeAll, expect, it, vi } from 'vitest'
import { removeLackingMembers } from '../../../../test/hermes/lacking'

vi.mock('expo-crypto', () => ({ getRandomValues: (array) => randomFillSync(array) }))

const FullFormatter = Intl.DateTimeFormat

class LimitedFormatter extends FullFormatter {
  constructor(locales, options) {
    if (options?.timeZoneName === 'longOffset' || options?.timeZone === 'Asia/Kolkata') throw new RangeError('Unknown')
    super(locales, options)
  }
  formatToParts() {
    throw new Error('Unreliable on iOS')
  }
}

beforeAll(async () => {
  for (const name of ['crypto', 'FinalizationRegistry']) delete globalThis[name]
  removeLackingMembers()
  Intl.DateTimeFormat = LimitedFormatter
  await import('../polyfills')
})

it.each([
  ['America/New_York', '2030-01-15T14:00Z'],
  ['America/New_York', '2130-07-15T13:00Z'],
  ['America/St_Johns', '2030-01-15T12:30Z'],
  ['Asia/Kolkata', '2030-01-15T03:30Z'],
  ['Europe/London', '2030-01-15T09:00Z'],
  ['UTC', '2030-01-15T09:00Z'],
])('places 9:00 in %s at %s', async (zone, instant) => {
  const { instantOf, isTimeZone } = await import('@tendfold/core/time')
  expect([isTimeZone(zone), isTimeZone(`${zone}x`)]).toEqual([true, false])
  expect(instantOf(instant.slice(0, 10), '09:00', zone)).toBe(Date.parse(instant))
})

it.each(['en-US', 'en-GB', 'de-DE', 'ja-JP', 'ar-EG'])('leaves the wording of %s to the phone', (locale) => {
  for (const options of [{ timeZone: 'UTC', dateStyle: 'full' }, undefined]) {
    expect(new Intl.DateTimeFormat(locale, options)).toBeInstanceOf(LimitedFormatter)
    expect(Intl.DateTimeFormat(locale, options).format(0)).toBe(new FullFormatter(locale, options).format(0))
  }
})

it('leaves alone an engine that knows its zones', async () => {
  const { supplyTimeZones } = await import('../timeZones')
  const supplied = Intl.DateTimeFormat
  Intl.DateTimeFormat = FullFormatter
  supplyTimeZones()
  expect(Intl.DateTimeFormat).toBe(FullFormatter)
  Intl.DateTimeFormat = supplied
})

it('expands a repeat in UTC', async () => {
  const { RRuleTemporal } = await import('rrule-temporal')
  const rule = new RRuleTemporal({ rruleString: 'DTSTART:20300108T090000Z\nRRULE:FREQ=MONTHLY;BYDAY=2TU;COUNT=2' })
  expect(rule.all().at(-1).epochMilliseconds).toBe(Date.parse('2030-02-12T09:00Z'))
})

it('chooses plurals', async () => {
  const { default: i18next } = await import('i18next')
  const translation = { nth_ordinal_two: '{{count}}nd', nth_ordinal_other: '{{count}}th' }
  const t = await i18next.init({ lng: 'en', resources: { en: { translation } } })
  expect([2, 12].map((count) => t('nth', { count, ordinal: true }))).toEqual(['2nd', '12th'])
})

it('makes a locked PDF that opens with its password', async () => {
  const { PDF } = await import('@libpdf/core')
  const pdf = PDF.create()
  pdf.addPage().drawText('Page one')
  pdf.setProtection({ userPassword: 'harbor42x' })
  const opened = await PDF.load(await pdf.save(), { credentials: 'harbor42x' })
  expect([opened.isEncrypted, opened.isAuthenticated, opened.getPageCount()]).toEqual([true, true, 1])
})

it('sorts and reverses into copies', () => {
  expect([2, 3, 1].toSorted().toReversed()).toEqual([3, 2, 1])
})
