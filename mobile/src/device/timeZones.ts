type Formatter = typeof Intl.DateTimeFormat
type FormatterArguments = [locales?: string | string[], options?: Intl.DateTimeFormatOptions]

/** The locale that `tzOffset` and `isTimeZone` pass to `Intl`, by which their requests are recognized. */
const OFFSET_LOCALE = 'en-US'

/** Test cases for the engine. Some builds of Hermes refuse `longOffset`, or one of a renamed zone's two names. */
const KNOWN_OFFSETS = [
  ['America/New_York', '2024-01-15', 'GMT-05:00'],
  ['US/Pacific', '2024-07-15', 'GMT-07:00'],
  ['Asia/Kolkata', '2024-01-15', 'GMT+05:30'],
  ['Asia/Calcutta', '2024-01-15', 'GMT+05:30'],
  ['Europe/Kyiv', '2024-07-15', 'GMT+03:00'],
] as const

function engineKnowsOffsets(): boolean {
  try {
    return KNOWN_OFFSETS.every(([timeZone, day, offset]) =>
      new Intl.DateTimeFormat(OFFSET_LOCALE, { timeZone, timeZoneName: 'longOffset' })
        .format(new Date(day))
        .endsWith(offset)
    )
  } catch {
    return false
  }
}

/** Required here, not imported: the data is slow to load, and it registers itself with whichever formatter is global. */
function loadFormatJs(): Formatter {
  Intl.DateTimeFormat = (require('@formatjs/intl-datetimeformat') as { DateTimeFormat: Formatter }).DateTimeFormat
  require('@formatjs/intl-datetimeformat/locale-data/en.js')
  require('@formatjs/intl-datetimeformat/add-all-tz.js')
  return Intl.DateTimeFormat
}

function asksAboutZone([locales, options = {}]: FormatterArguments): boolean {
  const { timeZone, timeZoneName } = options
  return locales === OFFSET_LOCALE && timeZone !== undefined && (timeZone !== 'UTC' || timeZoneName === 'longOffset')
}

/**
 * Where the engine cannot give a zone's offset, FormatJS answers those questions and no others, so dates are still
 * worded by the phone in its own language. An engine that can is left alone: system updates keep its rules current.
 */
export function supplyTimeZones(): void {
  if (engineKnowsOffsets()) return
  const Engine = Intl.DateTimeFormat
  const FormatJs = loadFormatJs()
  const create = (request: FormatterArguments): Intl.DateTimeFormat =>
    new (asksAboutZone(request) ? FormatJs : Engine)(...request)

  Intl.DateTimeFormat = new Proxy(Engine, {
    construct: (_engine, request: FormatterArguments) => create(request),
    apply: (_engine, _receiver, request: FormatterArguments) => create(request),
  })
}
