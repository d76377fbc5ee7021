import ICAL from 'ical.js'
import { IcsError, MAX_ICS_EVENTS } from '../problems'
import { calendarsIn } from './archive'
import { decodeText } from './encodedText'
import { eachLine } from './lines'

export interface Property {
  value: string
  /** By lower-case name. */
  parameters: Partial<Record<string, string>>
}

/** What lies between a BEGIN and its END. Names are in upper case. */
export interface Component {
  name: string
  parent?: Component
  children: Component[]
  properties: Partial<Record<string, Property[]>>
  /** A line that matters could not be parsed. */
  damaged?: boolean
  /** Some text is encoded in a way that cannot be read, or runs on in a line that is not folded. */
  doubtfulText?: boolean
}

export interface CalendarFile {
  entries: Component[]
  zoneBlocks: Component[]
}

const ENTRY_NAMES = ['VEVENT', 'VTODO', 'VJOURNAL']
const TEXT_NAMES = ['SUMMARY', 'LOCATION', 'DESCRIPTION', 'UID', 'TZID']
/** An event's own page, and its video call as the standard, Google and Microsoft each name it. */
export const LINK_NAMES = [
  'URL',
  'CONFERENCE',
  'X-GOOGLE-CONFERENCE',
  'X-MICROSOFT-SKYPETEAMSMEETINGURL',
  'X-MICROSOFT-ONLINEMEETINGEXTERNALLINK',
]
const USED_NAMES = new Set([
  ...TEXT_NAMES,
  ...LINK_NAMES,
  ...['VERSION', 'METHOD', 'STATUS', 'SEQUENCE', 'DTSTAMP', 'X-MICROSOFT-CDO-ALLDAYEVENT'],
  ...['DTSTART', 'DTEND', 'DURATION', 'RRULE', 'EXRULE', 'RDATE', 'EXDATE', 'RECURRENCE-ID'],
  ...['ACTION', 'TRIGGER', 'TZOFFSETFROM', 'TZOFFSETTO'],
])

/**
 * Tells ical.js to unescape text and leave every other value as it was written. Left to its defaults, it would make a
 * date out of any characters at all.
 */
const TEXT_ONLY = {
  ...ICAL.design.icalendar,
  value: { text: (ICAL.design.icalendar.value as { text: unknown }).text },
  property: Object.fromEntries(TEXT_NAMES.map((name) => [name.toLowerCase(), { defaultType: 'text' }])),
}

export const propertyOf = (component: Component, name: string): Property | undefined => component.properties[name]?.[0]
export const valueOf = (component: Component, name: string): string => propertyOf(component, name)?.value ?? ''
export const keywordOf = (component: Component, name: string): string => valueOf(component, name).toUpperCase()

/** All the values of a property such as EXDATE, which may come on several lines, each with a comma-separated list. */
export function listOf(component: Component, name: string): Property[] {
  return (component.properties[name] ?? []).flatMap(({ value, parameters }) =>
    (value.match(/[^,\s]+/g) ?? []).map((each) => ({ value: each, parameters }))
  )
}

/** Outlook may leave the quotes off a zone whose name has a colon, such as "(UTC-05:00) Eastern Time". */
const quoteZone = (line: string): string =>
  line.replace(/^([^:]*;TZID=)(\(?(?:UTC|GMT)[+-]\d+:\d\d[^:;]*)(?=:)/, '$1"$2"')

function addProperty(component: Component, name: string, line: string): void {
  try {
    const parsed = ICAL.parse.property(quoteZone(line), TEXT_ONLY) as [string, Property['parameters'], string, string]
    const [, parameters, , written] = parsed
    const text = parameters.encoding ? decodeText(written, parameters.encoding, parameters.charset) : written
    if (text === undefined) component.doubtfulText = true
    const property = { parameters, value: (text ?? written).trim() }
    if (property.value || TEXT_NAMES.includes(name)) (component.properties[name] ??= []).push(property)
  } catch {
    component.damaged = true
  }
}

/** Parses line by line, so that a faulty line costs at most its own event. */
async function addCalendar(file: CalendarFile, bytes: Uint8Array): Promise<void> {
  let open: Component | undefined
  let hasCalendar = false

  function begin(name: string): void {
    if (!open && name !== 'VCALENDAR' && !hasCalendar) return
    const component: Component = { name, parent: open, children: [], properties: {} }
    open?.children.push(component)
    open = component
    hasCalendar = true
    if (name === 'VTIMEZONE') file.zoneBlocks.push(component)
    if (ENTRY_NAMES.includes(name) && file.entries.push(component) > MAX_ICS_EVENTS) throw new IcsError('tooManyEvents')
  }

  function end(component: Component, name: string): void {
    if (component.name !== name) throw new IcsError('cutOff')
    if (name === 'VCALENDAR' && valueOf(component, 'VERSION') === '1.0') throw new IcsError('oldFormat')
    open = component.parent
  }

  await eachLine(bytes, (untrimmed) => {
    const line = untrimmed.trim()
    const name = /^[\w-]+(?=[;:]|$)/.exec(line)?.[0].toUpperCase() ?? ''
    if (name === 'BEGIN') begin(line.slice('BEGIN:'.length).trim().toUpperCase())
    else if (!open || !line) return
    else if (name === 'END') end(open, line.slice('END:'.length).trim().toUpperCase())
    else if (USED_NAMES.has(name)) addProperty(open, name, line)
    else if (!/^([A-Z\d-]+|[Xx]-[\w-]+)[;:]/.test(line)) open.doubtfulText = true
  })
  if (!hasCalendar) throw new IcsError(bytes.includes(0) ? 'notUtf8' : 'notACalendar')
  if (open) throw new IcsError('cutOff')
}

/** Reads a calendar, or all those in a .zip as if they were one. Rejects with `IcsError`. */
export async function readComponents(bytes: Uint8Array): Promise<CalendarFile> {
  const file: CalendarFile = { entries: [], zoneBlocks: [] }
  for (const calendar of await calendarsIn(bytes)) await addCalendar(file, calendar)
  if (file.entries.length === 0) throw new IcsError('noEvents')
  return file
}
