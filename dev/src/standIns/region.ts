import type { Region } from '@tendfold/mobile/src/device/services'

/** `firstDay` runs from 1, Monday, to 7. Not every browser has it. */
type LocaleWithWeek = Intl.Locale & { getWeekInfo?(): { firstDay: number } }

const { locale, hour12 } = new Intl.DateTimeFormat(undefined, { hour: 'numeric' }).resolvedOptions()
const week = (new Intl.Locale(locale) as LocaleWithWeek).getWeekInfo?.()

export function region(): Region {
  return {
    locale,
    country: new Intl.Locale(locale).maximize().region,
    uses24HourClock: !hour12,
    firstWeekday: (week?.firstDay ?? 7) % 7,
  }
}
