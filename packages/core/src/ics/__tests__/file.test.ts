import { MAX_ICS_BYTES } from '@tendfold/core/ics'
import { describe, expect, test } from 'vitest'
import { block, bytesOf, calendar, event, local } from './files'
import { read, readBytes } from './reading'

const START = local('DTSTART', '20270301T0900')
const accented = calendar(event(START, 'SUMMARY:Clínica del\r\n  Lago'))
const alarm = (trigger: string, action = 'DISPLAY') => block('VALARM', `ACTION:${action}`, `TRIGGER${trigger}`)

describe('a whole file', () => {
  test.each([
    ['empty', bytesOf('')],
    ['empty', bytesOf('\uFEFF\r\n')],
    ['notACalendar', bytesOf('<html>Please sign in</html>')],
    ['notACalendar', Buffer.from('%PDF-1.7\n%\xe2\xe3\xcf', 'latin1')],
    ['notUtf8', Buffer.from(accented, 'latin1')],
    ['notUtf8', Buffer.from(`\uFEFF${accented}`, 'utf16le')],
    ['notUtf8', Buffer.from(calendar(event(START)), 'utf16le')],
    ['oldFormat', bytesOf(accented.replace('2.0', '1.0'))],
    ['cutOff', bytesOf(accented.slice(0, -30))],
    ['cutOff', bytesOf(accented.replace('END:VEVENT\r\n', ''))],
    ['noEvents', bytesOf(calendar())],
    ['tooLarge', new Uint8Array(MAX_ICS_BYTES + 1)],
    ['tooManyEvents', bytesOf(calendar(`${event(START)}\r\n`.repeat(10_001)))],
  ])('is refused as %s', (problem, bytes) => expect(readBytes(bytes)).rejects.toMatchObject({ problem }))

  test.each([
    ['a byte-order mark', `\uFEFF${accented}`],
    ['LF', accented.replaceAll('\r\n', '\n')],
    ['CR', accented.replaceAll('\r\n', '\r')],
    ['doubled CR', accented.replaceAll('\r\n', '\r\r\n')],
    ['no last line end', accented.trim()],
    ['text around it', `Saved from the portal\n${accented}Cached at noon`],
    ['a faulty line that does not matter', accented.replace('UID', 'ORGANIZER;CN=Front desk\r\nUID')],
  ])('is read with %s', async (_, text) => {
    const { first, starts, caveats } = await readBytes(bytesOf(text))
    expect([first.details.title, starts, caveats]).toEqual(['Clínica del Lago', ['03-01 09:00'], []])
  })
})

describe('an entry that cannot be taken is listed, and costs only itself', () => {
  test.each([
    ['noStart', []],
    ['badDate', ['DTSTART:20270230T090000']],
    ['badDate', ['DTSTART:03/01/2027']],
    ['badDate', ['DTSTART;VALUE=DATE:16040301']],
    ['badDate', [START, 'RRULE:FREQ=DAILY', 'EXDATE:soon']],
    ['unknownZone', ['DTSTART;TZID=Clinic time:20270301T090000']],
    ['unknownZone', ['DTSTART;TZID=BST:20270601T090000']],
    ['tooOften', [START, 'RRULE:FREQ=HOURLY;INTERVAL=8']],
    ['tooOften', [START, 'RRULE:FREQ=DAILY;BYHOUR=9,21']],
    ['tooOften', [START, local('RDATE', '20270301T1500')]],
    ['unusualRepeat', [START, 'RRULE:FREQ=FORTNIGHTLY']],
    ['unusualRepeat', [START, 'RRULE:FREQ=WEEKLY;INTERVAL=0']],
    ['unusualRepeat', [START, 'RRULE:FREQ=WEEKLY;BYDAY=MO,XX']],
    ['unusualRepeat', [START, 'RRULE:RSCALE=HEBREW;FREQ=YEARLY']],
    ['unusualRepeat', [START, 'RRULE:FREQ=DAILY', 'EXRULE:FREQ=WEEKLY']],
    ['damaged', [START, 'RRULE:FREQ=DAILY', 'EXDATE;TZID=America/New_York']],
    ['tooLarge', [START, `DESCRIPTION:${'é'.repeat(33_000)}`]],
  ])('%s (%#)', async (reason, lines) => {
    const { refused, starts } = await read(event(...lines), event('UID:other', START))
    expect([refused, starts]).toEqual([[`Cardiology: ${reason}`], ['03-01 09:00']])
  })

  test('a to-do, a cancelled event and a reply', async () => {
    const { refused } = await read(block('VTODO', 'SUMMARY:Refill'), event(START, 'STATUS:CANCELLED'))
    expect(refused).toEqual(['Cardiology: cancelled', 'Refill: notAnEvent'])
    expect((await read('METHOD:COUNTER', event(START))).refused).toEqual(['Cardiology: onlyAMessage'])
  })
})

test('the latest version of an event is used, but different events that share a UID all come', async () => {
  const later = local('DTSTART', '20270302T0900')
  expect(await read(event(later, 'SEQUENCE:2'), event(START, 'SEQUENCE:1'))).toMatchObject({
    starts: ['03-02 09:00'],
    refused: ['Cardiology: listedTwice'],
  })
  expect((await read(event(later), event(START))).starts).toEqual(['03-01 09:00', '03-02 09:00'])
})

test('text is unescaped, and a link joins the notes', async () => {
  const texts = [
    'LOCATION:Suite 4\\n12 Elm St\\, Dayton',
    'DESCRIPTION:Fast\\; bring:\\nC:\\\\notes',
    'URL:https://a.example/1',
  ]
  expect((await read(event(START, 'SUMMARY:', ...texts))).first.details).toMatchObject({
    title: 'No title',
    location: 'Suite 4, 12 Elm St, Dayton',
    notes: 'Fast; bring:\nC:\\notes\n\nhttps://a.example/1',
  })
})

test.each([
  ['tentative', 'STATUS:TENTATIVE'],
  ['endLeftOut', local('DTEND', '20270301T0800')],
  ['endLeftOut', 'DURATION:P400D'],
  ['doubtfulText', 'DESCRIPTION:Bring\r\nall your medicines'],
  ['doubtfulText', 'DESCRIPTION:Bring a list\r\nParking: level 2'],
  ['doubtfulText', 'DESCRIPTION;ENCODING=QUOTED-PRINTABLE:Caf=E9'],
  ['doubtfulText', 'DESCRIPTION;ENCODING=BASE64:Q2Fm'],
])('an event is taken with the caveat %s (%#)', async (caveat, line) => {
  expect(await read(event(START, line))).toMatchObject({ starts: ['03-01 09:00'], caveats: [caveat] })
})

test.each([
  [[START], [45], []],
  [[START, alarm(';VALUE=DATE-TIME:19760401T005545Z', 'NONE')], [45], []],
  [[START, alarm(':-PT15M'), alarm(':-P1D'), alarm(':-PT15M', 'EMAIL')], [1440, 15], []],
  [[START, alarm(';VALUE=DATE-TIME:20270301T120000Z')], [120], []],
  [[START, 'DURATION:PT30M', alarm(';RELATED=END:-PT1H')], [30], []],
  [['DTSTART;VALUE=DATE:20270301', alarm(':-PT15H'), alarm(':PT9H')], [1440, 0], []],
  [[START, alarm(':-P2W'), alarm(':PT5M')], [45], ['alarmsLeftOut']],
  [[START, ...[1, 2, 3, 4].map((hours) => alarm(`:-PT${hours}H`))], [180, 120, 60], ['alarmsLeftOut']],
])('alarms become reminders (%#)', async (lines, minutes, expected) => {
  const { first, caveats } = await read(event(...lines))
  expect([first.details.reminderMinutes, caveats]).toEqual([minutes, expected])
})
