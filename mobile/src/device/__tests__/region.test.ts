import { expect, it, vi } from 'vitest'
import { clock } from '../clock'
import { region } from '../region'
import { settings } from './fakes/localization'

vi.mock('expo-localization', () => import('./fakes/localization'))

it('follows the phone as its zone and region change', () => {
  expect(clock.timeZone()).toBe('America/New_York')
  expect(region()).toEqual({ locale: 'en-US', uses24HourClock: false, firstWeekday: 0 })
  Object.assign(settings, { timeZone: 'Europe/Berlin', languageTag: 'de-DE', uses24hourClock: true, firstWeekday: 2 })
  expect(clock.timeZone()).toBe('Europe/Berlin')
  expect(region()).toEqual({ locale: 'de-DE', uses24HourClock: true, firstWeekday: 1 })
})
