import { describe, expect, it } from 'vitest'
import { summarizeContacts, summarizeFacts, summarizeFrontDesk, summarizeMedications, summarizePapers } from '..'
import { titleOf, type KindItem, type SectionContent } from '../../items'
import { contentOf, itemFrom } from '../../items/__tests__/samples'

const NOW = Date.parse('2027-01-08T12:00:00-05:00')
const medications = (content?: SectionContent) => summarizeMedications(content, NOW, 'America/New_York')
const titles = ({ lines }: { lines: { item: KindItem }[] }) => lines.map(({ item }) => titleOf(item))
const fact = (label: string, value = 'Penicillin') => itemFrom('emergencyFact', { label, value })
const pill = (name: string, more = {}, edited = '2026-03-01T12:00Z') => ({
  ...itemFrom('medication', { name, dose: '5 mg', ...more }),
  editedAt: Date.parse(edited),
})
const copyOf = (item: KindItem, copy: KindItem) => ({ ...copy, parentId: item.id, isConflictCopy: true })

describe.each([
  ['facts', summarizeFacts, ['allergy']],
  ['medications', medications, ['medication']],
  ['the front desk', summarizeFrontDesk, ['identity', 'insurance']],
  ['contacts', summarizeContacts, ['emergencyContact', 'doctor']],
  ['papers', summarizePapers, ['medical_directive', 'power_of_attorney']],
])('a blank under %s', (_name, summarize, topics) => {
  it('means none recorded only if the whole section was read', () => {
    const damaged = { ...fact('Allergy'), type: 'unreadable' } as unknown as KindItem
    expect(summarize(contentOf([]))).toMatchObject({ held: 'whole', unreadable: 0, unrecorded: topics })
    expect(summarize(undefined)).toMatchObject({ held: 'notShared', unrecorded: [] })
    expect(summarize({ ...contentOf([]), loaded: false })).toMatchObject({ held: 'partial', unrecorded: [] })
    expect(summarize(contentOf([damaged]))).toMatchObject({ unreadable: 1, unrecorded: [] })
  })
})

describe('facts', () => {
  it.each([['Drug ALLERGIES'], ['Alérgica'], ['Аллергия'], ['アレルギー'], ['Allergic to'], ['Latex allergy']])(
    'puts “%s” first',
    (label, value = 'Latex') => {
      const block = summarizeFacts(contentOf([fact('Aids', 'Walker'), fact(label, value)]))
      expect([titles(block), block.unrecorded]).toEqual([[label, 'Aids'], []])
    }
  )

  it('still shows a fact whose words it does not know', () => {
    const block = summarizeFacts(contentOf([fact('Never give')]))
    expect([titles(block), block.unrecorded]).toEqual([['Never give'], ['allergy']])
  })

  it.each([
    ['Condition', 'Glucose intolerance', false],
    ['Condition', 'Sensitivity to cold', false],
    ['Allergist', 'Dr. Lee', true],
    ['Allergy shots', 'Monthly', true],
    ['Warning', 'Allergic to latex', true],
  ])('keeps the warning, and the allergy box empty, for “%s: %s”', (label, value, isBroughtForward) => {
    const block = summarizeFacts(contentOf([fact('Aids', 'Walker'), fact(label, value)]))
    expect(block.unrecorded).toEqual(['allergy'])
    expect(block.lines.filter(({ isAllergy }) => isAllergy)).toEqual([])
    expect(titles(block)).toEqual(isBroughtForward ? [label, 'Aids'] : ['Aids', label])
  })

  it('flags a conflict copy', () => {
    const allergy = fact('Allergy')
    const { lines } = summarizeFacts(contentOf([allergy, copyOf(allergy, fact('Allergy', 'Sulfa'))]))
    expect(lines).toMatchObject([{ hasConflictCopy: true }])
  })
})

describe('medications', () => {
  it('lists a stopped one only while another version says that it is taken', () => {
    const disputed = pill('C', { active: false })
    const { lines } = medications(
      contentOf([
        pill('A'),
        pill('B', { startDate: '2027-01-09' }),
        disputed,
        copyOf(disputed, pill('C')),
        pill('D', { stopDate: '2027-01-07' }),
      ])
    )
    expect(lines.map(({ state, hasConflictCopy }) => [state, hasConflictCopy])).toEqual([
      ['taken', false],
      ['notStarted', false],
      ['stopped', true],
    ])
  })

  it.each([
    ['a stop, on the relative’s clock', pill('B', { active: false }, '2027-01-05T02:00Z'), '2027-01-04'],
    ['a stop date that has passed', pill('B', { stopDate: '2026-12-20' }), '2026-12-20'],
    ['a start date that has come', pill('B', { startDate: '2026-11-02' }), '2026-11-02'],
    ['no date that is still ahead', pill('B', { startDate: '2027-02-01', stopDate: '2027-03-01' }), '2026-03-01'],
    ['an edit from a fast clock as today', pill('B', {}, '2030-01-01T00:00Z'), '2027-01-08'],
  ])('counts %s', (_what, changed, day) => {
    expect(medications(contentOf([pill('A'), changed])).lastChanged).toBe(day)
  })
})

it('lists emergency contacts, then doctors, each once', () => {
  const people = [
    { name: 'Dr. A', category: 'doctor' },
    { name: 'Dr. B', category: 'doctor', emergencyContact: true },
    { name: 'Helen', category: 'neighbor' },
    { name: 'Zoe', category: 'family_friend', emergencyContact: true },
  ]
  const content = contentOf(people.map((person) => itemFrom('contact', {}, person)))
  expect(titles(summarizeContacts(content))).toEqual(['Dr. B', 'Zoe', 'Dr. A'])
})

it('lists the newest directive first, and misses the power of attorney', () => {
  const paper = (title: string, docType: string, issuedDate = '') =>
    itemFrom('document', { title, docType, issuedDate })
  const block = summarizePapers(
    contentOf([
      paper('A', 'medical_directive', '2010-01-01'),
      paper('B', 'medical_directive', '2024-01-01'),
      paper('C', 'will'),
    ])
  )
  expect([titles(block), block.unrecorded]).toEqual([['B', 'A'], ['power_of_attorney']])
})

it.each([
  ['Living will', 'will', 'power_of_attorney'],
  ['Mom’s DNR', 'other', 'power_of_attorney'],
  ['Advance Directive 2021', 'other', 'power_of_attorney'],
  ['Durable power of attorney', 'other', 'medical_directive'],
])('lists “%s” although its type is %s', (title, docType, lacking) => {
  const others = ['Last will', 'Upholstery receipt'].map((other) => itemFrom('document', { title: other }))
  const block = summarizePapers(contentOf([itemFrom('document', { title, docType }), ...others]))
  expect([titles(block), block.unrecorded]).toEqual([[title], [lacking]])
})

it('lists a paper once, and while any version of it is a directive', () => {
  const both = itemFrom('document', { title: 'Living will and POA', docType: 'power_of_attorney' })
  const block = summarizePapers(contentOf([both]))
  expect([titles(block), block.unrecorded]).toEqual([['Living will and POA'], []])

  const disputed = itemFrom('document', { title: 'Wishes' })
  const copy = copyOf(disputed, itemFrom('document', { title: 'Wishes', docType: 'medical_directive' }))
  expect(titles(summarizePapers(contentOf([disputed, copy])))).toEqual(['Wishes'])
})

it('lists a doctor whose category was never chosen', () => {
  const people = [{ name: 'Dr. Patel' }, { name: 'Drew' }, { name: 'Dr. Lee', category: 'neighbor' }]
  const block = summarizeContacts(contentOf(people.map((person) => itemFrom('contact', {}, person))))
  expect([titles(block), block.unrecorded]).toEqual([['Dr. Patel'], ['emergencyContact']])
})
