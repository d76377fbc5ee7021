import { MAX_ICS_BYTES } from '@tendfold/core/ics'
import { Zip, ZipDeflate, zipSync } from 'fflate'
import { describe, expect, test } from 'vitest'
import { bytesOf, calendar, event, local } from './files'
import { read, readBytes } from './reading'

const START = local('DTSTART', '20270301T0900')
const notesOf = async (...lines: string[]) => (await read(event(START, ...lines))).first.details.notes

test.each([
  [
    '<p><b>Fast</b> from 8.<br>Card &amp\\; list.</p><a href="https://a.example/in?a=1&amp\\;b=2">Check in</a>',
    'Fast from 8.\nCard & list.\nCheck in https://a.example/in?a=1&b=2',
  ],
  ['<style>p{}</style>Bring:<ul>\\n<li><p>card</p></li>\\n<li>list</li></ul>', 'Bring:\n• card\n• list'],
  ['<a href="https://a.example">https://a.example</a> <a href="javascript:go()">Go</a>', 'https://a.example Go'],
  [
    '<b>Call</b> if pulse <50 or <a week left\\nDana <d@a.example>',
    'Call if pulse <50 or <a week left\nDana <d@a.example>',
  ],
  ['pulse <50  &amp or >120 <https://a.example>', 'pulse <50  &amp or >120 <https://a.example>'],
])('the notes %s are readable', async (written, notes) => expect(await notesOf(`DESCRIPTION:${written}`)).toBe(notes))

test.each(['\r\n', '\n', '\r'])('quoted-printable text is decoded, with the line end %j', async (lineEnd) => {
  const texts = [
    'SUMMARY;ENCODING=QUOTED-PRINTABLE;CHARSET=UTF-8:Dr. M=C3=\r\n=BCller',
    'LOCATION;CHARSET=ISO-8859-1;ENCODING=QUOTED-PRINTABLE:Caf=E9',
    'DESCRIPTION;ENCODING=QUOTED-PRINTABLE:Fast.=0D=0ATa=\r\nke=\r\n 20 mg.',
    'URL:https://a.example/?key=',
  ]
  const { first, caveats } = await readBytes(bytesOf(calendar(event(...texts, START)).replaceAll('\r\n', lineEnd)))
  const notes = 'Fast.\nTake 20 mg.\n\nhttps://a.example/?key='
  expect([first.details, caveats]).toMatchObject([{ title: 'Dr. Müller', location: 'Café', notes }, []])
})

test.each(['X-GOOGLE-CONFERENCE', 'X-MICROSOFT-SKYPETEAMSMEETINGURL', 'CONFERENCE;VALUE=URI;FEATURE=AUDIO,VIDEO'])(
  'the video link in %s joins the notes, once',
  async (name) => {
    const link = 'https://call.example/abc'
    expect(await notesOf(`${name}:${link}`)).toBe(link)
    expect(await notesOf(`${name}:${link}`, `URL:${link}`, 'DESCRIPTION:Hi')).toBe(`Hi\n\n${link}`)
    expect(await notesOf(`${name}:${link}`, `DESCRIPTION:Join ${link}`)).toBe(`Join ${link}`)
  }
)

describe('a time with both a zone and a Z', () => {
  test.each([
    ['America/New_York', '09:00', ['ambiguousTime'], false],
    ['Clinic time', '04:00', ['ambiguousTime'], false],
    ['UTC', '04:00', [], true],
  ])('in %s', async (zone, time, caveats, isSuggested) => {
    const file = await read(event(`DTSTART;TZID=${zone}:20270310T090000Z`))
    expect(file).toMatchObject({ starts: [`03-10 ${time}`], caveats, candidates: [{ isSuggested }] })
  })

  test('is not in doubt when it skips a date at the series’ own hour', async () => {
    const file = await read(event(START, 'RRULE:FREQ=DAILY;COUNT=2', 'EXDATE;TZID=America/New_York:20270301T140000Z'))
    expect(file).toMatchObject({ starts: ['03-02 09:00'], caveats: [] })
  })
})

describe('a .zip of calendars', () => {
  const files = {
    'Ruth.ics': bytesOf(calendar(event(START))),
    'Takeout/Family.ICS': bytesOf(calendar(event('UID:other', local('DTSTART', '20270302T0900')))),
    'Birthdays.ics': bytesOf(calendar()),
    '__MACOSX/._Ruth.ics': bytesOf('no calendar'),
    'index.html': bytesOf('<html>'),
  }
  const STARTS = ['03-01 09:00', '03-02 09:00']

  test('is read as one', async () => expect((await readBytes(zipSync(files))).starts).toEqual(STARTS))

  test('is read when it was packed as a stream, with each size after its file', async () => {
    const bytes: number[] = []
    const zip = new Zip((_, chunk) => bytes.push(...chunk))
    for (const [name, content] of Object.entries(files)) {
      const file = new ZipDeflate(name)
      zip.add(file)
      file.push(content, true)
    }
    zip.end()
    expect((await readBytes(Uint8Array.from(bytes))).starts).toEqual(STARTS)
  })

  const overHalf = new Uint8Array(MAX_ICS_BYTES / 2 + 1)
  test.each([
    ['notACalendar', () => zipSync({ 'word/document.xml': bytesOf('<w/>') })],
    ['badZip', () => zipSync(files).slice(0, 200)],
    ['tooLarge', () => zipSync({ 'a.ics': overHalf, 'b.ics': overHalf }, { level: 1 })],
  ])('is refused as %s', (problem, zip) => expect(readBytes(zip())).rejects.toMatchObject({ problem }))
})
