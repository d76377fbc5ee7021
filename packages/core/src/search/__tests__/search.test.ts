import { createItemSearch, queryWords, titleOf, type Item } from '@tendfold/core/items'
import { indexCalendar, indexItems, linesExplaining, highlightMatches, type SectionIndex } from '@tendfold/core/search'
import fc from 'fast-check'
import { randomUUID } from 'node:crypto'
import { expect, test } from 'vitest'
import { appointment, contentOf, item, part } from '../../calendar/__tests__/content'

const NOW = Date.parse('2027-01-08T12:00:00-05:00')
const SEEDED = { seed: 4, numRuns: 200 }
const noChoices = () => ''
const indexOf = (...items: Item[]) => indexItems(contentOf(...items), noChoices)
const contact = (name: string, notes?: string) => item('contact', { name, category: 'other', notes })

function file(parent: Item, fileName: string, more = {}) {
  const blob = { id: randomUUID(), sizeBytes: 1 }
  return item(
    'attachment',
    { kind: 'pdf', fileName, mimeType: '', key: 'filekey', file: blob, addedAt: 0, ...more },
    parent
  )
}

const found = (index: SectionIndex, query: string, count = 10) =>
  index.find(query, count, NOW).map((each) => ('item' in each ? titleOf(each.item) : each.occurrence.originalDate))

test('no part of a secret changes what is found, in the hub or in a list', async () => {
  const secret = fc.oneof(
    fc.string({ minLength: 1 }),
    fc.string({ unit: 'grapheme', minLength: 1 }),
    fc.stringMatching(/^[0-9][0-9 -]{7,18}$/)
  )
  const secrets = fc.record({ accountNumber: secret, username: secret, password: secret })
  const open = { institution: 'Harbor Bank', contactPhone: '(555) 010-0100' }
  const without = await indexOf(item('account', { ...open, accountNumber: '' }))
  const property = fc.asyncProperty(secrets, fc.nat(8), async (hidden, cut) => {
    const account = item('account', { ...open, ...hidden, secretOfNewerVersion: hidden.password })
    const index = await indexOf(account)
    for (const value of Object.values(hidden))
      for (const query of [value, value.slice(-4), value.slice(cut), value.replace(/\D/g, ''), `harbor ${value}`]) {
        if (queryWords(query).length === 0) continue
        expect(found(index, query)).toEqual(found(without, query))
        expect(createItemSearch(noChoices)(query)(account)).toBe(found(without, query).length > 0)
      }
    expect(found(index, 'harbor')).toEqual(['Harbor Bank'])
  })
  await fc.assert(property, SEEDED)
})

test('typing letter by letter finds what a list finds, in the order of the whole result', async () => {
  const text = fc.string({ unit: fc.constantFrom(...'abé 015+-', '5550100'), minLength: 1 })
  const property = fc.asyncProperty(fc.array(fc.tuple(text, text), { minLength: 12 }), text, async (people, typed) => {
    const contacts = people.map(([name, notes]) => contact(name, notes))
    const index = await indexOf(...contacts)
    for (const query of [...typed].map((_, end) => typed.slice(0, end + 1)).filter((query) => query.trim())) {
      const all = found(index, query, 100)
      expect([...all].sort()).toEqual(contacts.filter(createItemSearch(noChoices)(query)).map(titleOf).sort())
      expect(found(index, query, 2)).toEqual(all.slice(0, 2))
    }
  })
  await fc.assert(property, SEEDED)
})

test('titles come first; file names count, but not removed files or conflict copies', async () => {
  const [al, bo, cy] = [contact('Al', 'Knows Zoe'), contact('Bo'), contact('Cy')]
  const copy = { ...contact('Zoe’s double'), parentId: cy.id, isConflictCopy: true }
  const index = await indexOf(
    al,
    bo,
    cy,
    copy,
    contact('Zoë'),
    file(bo, 'zoe.pdf'),
    file(cy, 'zoe.pdf', { removed: true })
  )
  expect(found(index, 'zoe')).toEqual(['Zoë', 'Al', 'Bo'])
  expect(found(index, 'filekey')).toEqual([])
})

const doctor = contact('Dr. Muñoz')
const dialysis = appointment(part('2017-01-01 07:00', { title: 'Dialysis', rule: 'FREQ=DAILY' }))
const echo = appointment(part('2026-10-02 09:00', { notes: 'Desk: 555.010.0177' }))
const calendar = contentOf(
  echo,
  file(echo, 'Cardiology letter.pdf', { occurrenceDate: '2026-10-02' }),
  appointment(part('2025-10-02 09:00')),
  appointment(part('2027-09-02 09:00')),
  appointment(part('2027-04-02 09:00', { contactId: doctor.id })),
  dialysis,
  item('scheduleChange', { originalDate: '2027-01-09', status: 'skipped' }, dialysis),
  item('scheduleChange', { originalDate: '2027-07-01', status: 'scheduled', details: { location: 'Annex' } }, dialysis),
  item('visitNotes', { originalDate: '2019-05-05', text: 'Potassium was high' }, dialysis)
)

test.each([
  ['cardio', ['2027-04-02', '2027-09-02', '2026-10-02', '2025-10-02']],
  ['dialysis', ['2027-01-10']],
  ['high dialysis', ['2019-05-05']],
  ['annex', ['2027-07-01']],
  ['annex potassium', []],
  ['munoz', ['2027-04-02']],
  ['letter', ['2026-10-02']],
  ['+1 (555) 010-0177', ['2026-10-02']],
])('the Calendar answers “%s”', async (query, dates) => {
  expect(found(await indexCalendar(calendar, contentOf(doctor)), query)).toEqual(dates)
})

test.each([
  ['Große Straße', 'strasse', 'Große [Straße]'],
  ['Jose\u0301 O’Neil', 'oneil jose', '[Jose\u0301] [O’Neil]'],
  ['Ring (555) 010-0142 first', '+15550100142', 'Ring [(555) 010-0142] first'],
  ['心臓の薬', '薬', '心臓の[薬]'],
])('marks the match in %s', (text, query, marked) => {
  expect(
    highlightMatches(text, queryWords(query))
      .map((run) => (run.matched ? `[${run.text}]` : run.text))
      .join('')
  ).toBe(marked)
})

test('quotes only the line that explains a match, around the match', () => {
  const lines = [{ text: 'Helen' }, { text: `${'words '.repeat(500)}spare key ${'words '.repeat(500)}` }]
  expect(linesExplaining('Helen', lines, queryWords('key helen'))).toEqual([
    { text: expect.stringMatching(/^…(words ){1,4}spare key .{40,80}…$/) },
  ])
})
