export const settings = { timeZone: 'America/New_York', uses24hourClock: false, firstWeekday: 1, languageTag: 'en-US' }

export const getCalendars = () => [{ ...settings }]
export const getLocales = () => [{ ...settings }]
