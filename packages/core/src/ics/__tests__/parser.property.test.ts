import { IcsError } from '@tendfold/core/ics'
import { dataSchemas, type Item } from '@tendfold/core/items'
import fc from 'fast-check'
import { expect, test } from 'vitest'
import { block, bytesOf, calendar, event, local, zoneBlock } from './files'
import { readBytes } from './reading'

const dayAt = (index: number) => new Date(Date.UTC(2027, 0, 1 + index)).toISOString().slice(0, 10)
const stamp = (index: number, hour: number) => `${dayAt(index).replaceAll('-', '')}T${hour}30`
const escaped = (text: string) => text.replace(/[\\;,]/g, '\\$&').replaceAll('\n', '\\n')

function fold(text: string, width: number, lineEnd: string) {
  const lines = Buffer.from(text).toString('latin1').split('\r\n')
  const folded = lines.map((line) => line.match(new RegExp(`[^]{1,${width}}`, 'g'))?.join(`${lineEnd} `))
  return Buffer.from(folded.join(lineEnd), 'latin1')
}

test('a series comes back as written, however its file is folded and its lines are ordered and ended', async () => {
  const written = fc.record({
    notes: fc.string({ unit: fc.constantFrom(...'an ,;:\\"\né医🩺'), maxLength: 80 }),
    first: fc.nat(100),
    hour: fc.integer({ min: 10, max: 23 }),
    every: fc.integer({ min: 1, max: 20 }),
    fates: fc.array(fc.constantFrom('kept', 'skipped', 'moved'), { minLength: 1, maxLength: 12 }),
    counted: fc.boolean(),
    reversed: fc.boolean(),
    width: fc.integer({ min: 4, max: 75 }),
    lineEnd: fc.constantFrom('\r\n', '\n', '\r'),
    mark: fc.constantFrom('', '\uFEFF'),
  })
  const property = fc.asyncProperty(written, async ({ notes, first, hour, every, fates, counted, ...form }) => {
    const dates = fates.map((fate, index) => ({ fate, day: first + index * every }))
    const ordered = (lines: string[]) => (form.reversed ? lines.reverse() : lines)
    const daysWith = (wanted: string) => dates.filter(({ fate }) => fate === wanted).map(({ day }) => day)
    const ending = counted ? `COUNT=${fates.length}` : `UNTIL=${stamp(dates.at(-1)!.day, hour)}00`
    const series = ordered([
      local('DTSTART', stamp(first, hour)),
      `RRULE:FREQ=DAILY;INTERVAL=${every};${ending}`,
      `DESCRIPTION:${escaped(notes)}`,
      ...daysWith('skipped').map((day) => local('EXDATE', stamp(day, hour))),
    ])
    const moves = daysWith('moved').map((day) =>
      event(local('RECURRENCE-ID', stamp(day, hour)), local('DTSTART', stamp(day + 1, 10)))
    )
    const text = form.mark + calendar(...ordered([event(...series), ...moves]))

    const file = await readBytes(fold(text, form.width, form.lineEnd))
    const expected = [
      ...daysWith('kept').map((day) => `${dayAt(day).slice(5)} ${hour}:30`),
      ...daysWith('moved').map((day) => `${dayAt(day + 1).slice(5)} 10:30`),
    ]
    expect([file.starts, file.first.details.notes, file.caveats]).toEqual([expected.sort(), notes.trim(), []])
  })
  await fc.assert(property, { seed: 5545, numRuns: 100 })
})

test('a mistyped file is refused by name, or gives records that can be stored', async () => {
  const sound = calendar(
    zoneBlock('Clinic', '-0500', '-0400', 'BYMONTH=3;BYDAY=2SU', 'BYMONTH=11;BYDAY=1SU'),
    event(
      'DTSTART;TZID=Clinic:20270301T090000',
      'DURATION:PT45M',
      'RRULE:FREQ=WEEKLY;INTERVAL=2;BYDAY=MO,TH;UNTIL=20270601T000000Z',
      'EXDATE:20270304T140000Z',
      'RDATE;VALUE=PERIOD:20270306T140000Z/PT1H',
      block('VALARM', 'TRIGGER:-PT15M')
    ),
    event(local('RECURRENCE-ID;RANGE=THISANDFUTURE', '20270315T0900'), local('DTSTART', '20270316T1000'))
  )
  const typo = fc.tuple(fc.noBias(fc.nat(sound.length)), fc.nat(2), fc.constantFrom('', ...'019:;=,-TZ"\n'))
  const property = fc.asyncProperty(fc.array(typo, { minLength: 1, maxLength: 3 }), async (typos) => {
    const text = typos.reduce((each, [at, cut, put]) => each.slice(0, at) + put + each.slice(at + cut), sound)
    const file = await readBytes(bytesOf(text)).catch((error) => void expect(error).toBeInstanceOf(IcsError))
    if (!file) return
    expect(file.candidates.length + file.refused.length).toBeGreaterThan(0)
    const records = file.candidates.flatMap(({ result }) => [...result.entries.values()]) as Item[]
    for (const { type, data } of records) expect(dataSchemas[type].safeParse(data).error).toBeUndefined()
  })
  await fc.assert(property, { seed: 5546, numRuns: 400 })
})
