import { getCalendars, getLocales } from 'expo-localization'
import type { Region } from './services'

const SYSTEM_SUNDAY = 1

export function region(): Region {
  const [{ uses24hourClock, firstWeekday }] = getCalendars()
  const [{ languageTag, regionCode }] = getLocales()
  return {
    locale: languageTag,
    country: regionCode ?? undefined,
    uses24HourClock: uses24hourClock ?? false,
    firstWeekday: (firstWeekday ?? SYSTEM_SUNDAY) - SYSTEM_SUNDAY,
  }
}
