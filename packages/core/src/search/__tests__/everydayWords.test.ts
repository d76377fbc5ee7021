import { createItemSearch, queryWords, type NamedField } from '@tendfold/core/items'
import { highlightMatches, indexCalendar, indexItems, searchCalendar } from '@tendfold/core/search'
import { expect, test } from 'vitest'
import { appointment, contentOf, item, part } from '../../calendar/__tests__/content'
import { firstCourse } from '../../items/kinds/course'

const [DAY, NOW] = ['2027-01-08', Date.parse('2027-01-08T17:00Z')]
const labels = ({ name }: NamedField) => (name === 'emergencyContact' ? 'Emergency contact' : '')

const doctor = item('contact', { name: 'Dr. Okafor', category: 'doctor' })
const items = {
  daughter: item('contact', { name: 'Dana', category: 'other', emergencyContact: true }),
  neighbor: item('contact', { name: 'Lee', category: 'other', emergencyContact: false }),
  pill: item('medication', {
    name: 'Lisinopril',
    prescriberContactId: doctor.id,
    ...firstCourse({ dose: '20 mg', active: true }),
  }),
  allergy: item('emergencyFact', { label: 'Allergy', value: 'Penicillin' }),
  scan: item('document', { title: 'Chest X-ray', docType: 'other', notes: 'Follow up on surgeries, 5mg' }),
}
const [content, directory] = [contentOf(...Object.values(items)), contentOf(doctor)]

test.each([
  ['lisinopril 20mg', items.pill],
  ['okafor', items.pill],
  ['allergies', items.allergy],
  ['emergency contact', items.daughter],
  ...['xray', 'x-rays', 'x ray', 'follow-up', 'surgery', '5 mg'].map((query) => [query, items.scan] as const),
])('“%s” is found, in a list and when typed letter by letter', async (query, wanted) => {
  const index = await indexItems(content, labels, DAY, directory)
  const results = [...query].map((_, end) => index.find(query.slice(0, end + 1), 10, NOW))
  expect(results.at(-1)!.map(({ key }) => key)).toEqual([wanted.id])
  expect(Object.values(items).filter(createItemSearch(labels)(query, content, DAY, directory))).toEqual([wanted])
})

test('a prescriber is not found by someone without the Directory', async () => {
  expect((await indexItems(content, labels, DAY)).find('okafor', 10, NOW)).toEqual([])
})

test('a one-off is found by the name of its file', async () => {
  const visit = appointment(part('2027-04-02 09:00'))
  const file = { kind: 'pdf', fileName: 'Referral.pdf', mimeType: '', key: 'k', addedAt: 0 } as const
  const calendar = contentOf(visit, item('attachment', { ...file, file: { id: visit.id, sizeBytes: 1 } }, visit))
  expect(searchCalendar(calendar, 'cardiology referral', NOW).upcoming).toHaveLength(1)
  expect((await indexCalendar(calendar)).find('referral', 10, NOW)).toHaveLength(1)
})

test('another spelling is highlighted as it was written', () => {
  const runs = highlightMatches('B-12, an X-ray, 20 mg, allergy', queryWords('xray 20mg allergies'))
  expect(runs.filter(({ matched }) => matched).map(({ text }) => text)).toEqual(['X-ray', '20 mg', 'allergy'])
})
