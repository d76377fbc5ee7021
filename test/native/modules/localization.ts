export function defineLocalization(bridge) {
  const region = {
    languageTag: 'en-US',
    regionCode: 'US',
    timeZone: Intl.DateTimeFormat().resolvedOptions().timeZone,
    uses24hourClock: false,
    /** 1 is Sunday. */
    firstWeekday: 1,
  }

  bridge.define('ExpoLocalization', {
    getLocales() {
      const { languageTag, regionCode } = region
      return [{ languageTag, languageCode: languageTag.split('-')[0], regionCode, textDirection: 'ltr' }]
    },
    getCalendars() {
      const { timeZone, uses24hourClock, firstWeekday } = region
      return [{ calendar: 'gregory', timeZone, uses24hourClock, firstWeekday }]
    },
  })

  return region
}
