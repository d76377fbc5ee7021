import { searchCalendar } from '@tendfold/core/search'
import type { SectionContent } from '@tendfold/core/items'
import { expect, test } from 'vitest'
import { appointment, contentOf, item, part } from '../../calendar/__tests__/content'

const NOW = Date.parse('2027-01-08T12:00:00-05:00')

const doctor = item('contact', { name: 'Dr. Muñoz', category: 'doctor' })
const dialysis = appointment(part('2017-01-01 07:00', { title: 'Dialysis', rule: 'FREQ=DAILY' }))
const content = contentOf(
  appointment(part('2026-10-02 09:00', { location: 'Clínica del Lago', notes: 'Bring Ruth’s diary' })),
  appointment(part('2027-04-02 09:00', { contactId: doctor.id })),
  dialysis,
  item('visitNotes', { originalDate: '2019-05-05', text: 'Potassium was high' }, dialysis),
  item('question', { originalDate: '2029-02-02', text: 'Potassium again?', asked: false, addedAt: 0 }, dialysis),
  item('question', { originalDate: '2027-02-03', text: 'Parking?', asked: false, addedAt: 0, removed: true }, dialysis),
  item('ride', { originalDate: '2027-06-01', driver: { name: 'Zoë' } }, dialysis),
  item('scheduleChange', { originalDate: '2027-07-01', status: 'scheduled', details: { location: 'Annex' } }, dialysis)
)

function datesFor(query: string, directory?: SectionContent) {
  const { upcoming, past } = searchCalendar(content, query, NOW, directory)
  return [upcoming, past].map((found) => found.map(({ originalDate }) => originalDate))
}

test.each([
  ['CARDIO', ['2027-04-02'], ['2026-10-02']],
  ['  lago   clinica ', [], ['2026-10-02']],
  ["ruth's", [], ['2026-10-02']],
  ['potassium', ['2029-02-02'], ['2019-05-05']],
  ['dialysis high', [], ['2019-05-05']],
  ['zoe', ['2027-06-01'], []],
  ['annex', ['2027-07-01'], []],
  ['parking', [], []],
  ['dialysis lago', [], []],
  ['.*', [], []],
  [' ', [], []],
])('finds “%s” ahead and behind', (query, upcoming, past) => {
  expect(datesFor(query)).toEqual([upcoming, past])
})

test('an endless series gives only its nearest dates on each side', () => {
  expect(datesFor('dialysis')).toEqual([
    ['2027-01-09', '2027-01-10', '2027-01-11'],
    ['2027-01-08', '2027-01-07', '2027-01-06'],
  ])
})

test('a contact’s name is found only by someone who holds the Directory', () => {
  expect(datesFor('munoz', contentOf(doctor))).toEqual([['2027-04-02'], []])
  expect(datesFor('munoz')).toEqual([[], []])
})

test('a limit keeps the nearest matches on each side of now', () => {
  const { upcoming, past } = searchCalendar(content, 'a', NOW)
  expect(Math.min(upcoming.length, past.length)).toBeGreaterThan(4)
  expect(searchCalendar(content, 'a', NOW, undefined, 4)).toEqual({
    upcoming: upcoming.slice(0, 4),
    past: past.slice(0, 4),
  })
})
