import { TableError, tableTextOf } from '@tendfold/core/tables'
import fc from 'fast-check'
import { expect, test } from 'vitest'
import { itemsIn, preview } from './reading'

const RUNS = { seed: 20270301, numRuns: 200 }
const textOf = (...units: string[]) => fc.string({ unit: fc.constantFrom(...units), maxLength: 12 })
const awkward = textOf(...'0a1é ,;\t"|\n/.').map((text) => `0${text}g`)
const day = fc.integer({ min: 0, max: 20_000 }).map((days) => new Date(1980, 0, days, 12))
const medicine = fc.record({ dose: awkward, notes: awkward, start: day })

const spelled = (locale: string, options?: Intl.DateTimeFormatOptions) =>
  new Intl.DateTimeFormat(locale, options).format
const iso = spelled('sv')

const saving = fc.record({
  delimiter: fc.constantFrom(',', ';', '\t'),
  lineEnd: fc.constantFrom('\n', '\r\n', '\r'),
  mark: fc.constantFrom('', '\ufeff'),
  title: fc.constantFrom('', 'Medications\n', 'Pills; drops, and so on\n\n', 'Name,Ruth\n'),
  gap: fc.constantFrom('\n', '\n\n', '\n \n'),
  headings: fc.constantFrom(['Drug', 'Dose', 'Started', 'Notes'], ['NAME', ' dosage ', 'Start_Date', 'comments:']),
  spell: fc.constantFrom<(date: Date) => string>(
    iso,
    spelled('en-US'),
    spelled('en-US', { dateStyle: 'full' }),
    spelled('en-GB', { dateStyle: 'medium' }),
    spelled('de', { dateStyle: 'short' }),
    spelled('ja'),
    (date) => `${iso(date)} 00:00:00`,
    (date) => iso(date).replaceAll('-', '')
  ),
})

test('a table gives the same items however it was saved', () =>
  fc.assert(
    fc.asyncProperty(fc.array(medicine, { maxLength: 6 }), saving, async (others, how) => {
      // The 23rd shows which way round the column is.
      const medicines = [...others, { dose: '007', notes: 'Last', start: new Date(2024, 4, 23) }]
      const rows = medicines.map(({ dose, start, notes }, index) => [`Pill ${index}`, dose, how.spell(start), notes])
      const quoted = (cell: string) =>
        /["\n]/.test(cell) || cell.includes(how.delimiter) ? `"${cell.replaceAll('"', '""')}"` : cell
      const lines = [how.headings, ...rows].map((cells) => cells.map(quoted).join(how.delimiter))
      const bytes = new TextEncoder().encode((how.mark + how.title + lines.join(how.gap)).replaceAll('\n', how.lineEnd))
      expect(itemsIn(await preview(tableTextOf(bytes), 'medication'))).toEqual(
        medicines.map(({ start, ...typed }, index) => ({
          ...typed,
          name: `Pill ${index}`,
          startDate: iso(start),
          active: true,
        }))
      )
    }),
    RUNS
  ))

test('any text gives rows or a refusal with a cause', () =>
  fc.assert(
    fc.asyncProperty(textOf('Drug', 'Dose', 'Started', '1/2/', '33', ...',;\t"\n\r a'), async (text) => {
      const outcome = await preview(text, 'medication').catch((error) => error)
      expect(outcome instanceof TableError || outcome.rows.length > 0).toBe(true)
    }),
    RUNS
  ))
