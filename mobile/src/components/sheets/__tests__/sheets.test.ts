import { layOutSheet } from '@tendfold/core/export'
import { readingTables } from '@tendfold/core/items'
import { paperFor } from '@tendfold/core/pdf'
import { expect, it } from 'vitest'
import { describeProfile } from '../../export/describeProfile'
import { emergencySheet } from '../emergencySheet'
import { cardsBlock } from '../insuranceCards'
import { medicationSheet } from '../medicationSheet'
import { readingsSheet } from '../readingsSheet'
import { weekSheet } from '../weekSheet'
import { contentOf, item, medication, NOW, ruth, sourceOf, usualFamily, usualWeek } from './family'

const plain = (words) => words.replace(/\s+/g, ' ')
const rowsOf = ({ rows }) => rows.map((cells) => plain(cells.flatMap(Object.values).filter(Boolean).join(' | ')))
const htmlOf = (sheet) => plain(layOutSheet(sheet, paperFor('US')).html)

it('prints the dose of today with its planned changes, and leaves out what was stopped', () => {
  const periods = { first: { from: '2026-03-14', dose: '2.5 mg' }, next: { from: '2027-02-08', dose: '4 mg' } }
  const source = sourceOf(
    item('medication', { name: 'Warfarin', periods }),
    medication('Amoxicillin', {
      dose: '500 mg',
      schedule: 'With meals',
      startDate: '2027-02-03',
      stopDate: '2027-02-10',
    }),
    medication('Digoxin', { dose: '125 mcg', stopDate: '2027-01-31' })
  )
  expect(rowsOf(medicationSheet(source).blocks.at(-1))).toEqual([
    'Amoxicillin 500 mg | With meals | Last day: Feb 10, 2027 | Not taken until Feb 3, 2027',
    'Warfarin 2.5 mg | No time set | From Feb 8, 2027: 4 mg',
  ])
})

it('marks a disputed dose on paper', () => {
  const periods = { ann: { from: '2027-01-20', dose: '40 mg' }, ben: { from: '2027-01-20', dose: '60 mg' } }
  const source = sourceOf(item('medication', { name: 'Furosemide', periods }))
  for (const sheet of [emergencySheet(source), medicationSheet(source)])
    expect(htmlOf(sheet)).toContain('Dose disputed')
})

it('says that no allergy is recorded, unless part of the log is missing', () => {
  const source = sourceOf(item('emergencyFact', { label: 'Never give', value: 'Penicillin' }))
  expect(htmlOf(medicationSheet(source))).toMatch(/No allergy recorded.*Never give.*Penicillin/)
  const partial = htmlOf(emergencySheet({ ...source, medical: { ...source.medical, loaded: false } }))
  expect(partial).toContain('items may be missing')
  expect(partial).not.toContain('No allergy recorded')
})

it('dates every sheet, and keeps the notes of the family off all of them', () => {
  const source = usualFamily(3)
  const readings = readingsSheet(source, readingTables(source.medical)[0], 31)
  for (const sheet of [
    emergencySheet(source),
    medicationSheet(source),
    readings,
    weekSheet(usualWeek(), '2027-02-01', NOW),
  ]) {
    expect(htmlOf(sheet)).toContain('Printed February 1, 2027')
    expect(htmlOf(sheet)).not.toMatch(/Door code|hides these|her memory|confused|lilac/)
  }
  expect(readings.blocks[0].heading).toBe('Blood pressure · The latest 31 of 40')
  expect(rowsOf(readings.blocks[0])[0]).toBe(
    'Feb 1, 2027 at 10:05 AM | 110/80 mmHg · Pulse 72 | Before breakfast | Maria'
  )
})

it('prints what users typed as text', () => {
  const html = htmlOf(emergencySheet(sourceOf(medication('<img src=x>', { dose: '</td>5 mg' }))))
  expect(html).toContain('&lt;img src=x&gt; &lt;/td&gt;5 mg')
})

it('gives the week its visits that go ahead, with who is driving', () => {
  expect(rowsOf(weekSheet(usualWeek(), '2027-02-01', NOW).blocks[0])).toEqual([
    'Monday | February 1 | 10:00 AM | Physical therapy | Sam is driving',
    'Tuesday | February 2 | 9:00 AM | Video call',
    '2:30 PM | Cardiology | Anna is driving · Harbor Heart Clinic',
    'Wednesday | February 3 | No appointments',
    'Thursday | February 4 | No appointments',
    'Friday | February 5 | 10:00 AM | Physical therapy | Ride not arranged yet',
    'Saturday | February 6 | All day | Staying with Anna',
    'Sunday | February 7 | Continues | Staying with Anna',
  ])
})

it('names each insurance card that cannot be printed', async () => {
  const plan = item('insurance', { plan: 'Medicare' })
  const files = [
    ['scan', 'Both sides.pdf'],
    ['photo', 'Later.jpg'],
    ['pdf', 'Policy.pdf'],
  ].map(([kind, fileName], addedAt) => ({
    ...plan,
    id: fileName,
    parentId: plan.id,
    type: 'attachment',
    data: { kind, fileName, addedAt },
  }))
  const read = async ({ data }) => (data.kind === 'scan' ? ['front', 'back'] : Promise.reject(new Error('Not here')))
  const { pictures, gaps } = await cardsBlock(contentOf(plan, ...files), read)
  expect(pictures.map(({ uri }) => uri)).toEqual(['front', 'back'])
  expect(gaps).toEqual([
    expect.stringMatching(/Later.jpg.*not reached/),
    expect.stringMatching(/Policy.pdf.*not a photo/),
  ])
})

it('opens an export of the Medical Log with the emergency sheet, and gives each dose its own dates', () => {
  const periods = { first: { from: '2026-03-14', dose: '20 mg' }, next: { from: '2026-11-02', dose: '40 mg' } }
  const contents = {
    medical: contentOf(item('medication', { name: 'Furosemide', periods })),
    directory: usualFamily(0).directory,
  }
  const exportOf = (...sections) => describeProfile(ruth, contents, { sections }, NOW)

  const { opening, sections } = exportOf('medical')
  expect(opening.blocks[0].gaps).toEqual(['No allergy recorded. That does not mean Ruth has none.'])
  const [{ title, lines }] = sections[0].groups.flatMap(({ entries }) => entries)
  expect(title).toBe('Furosemide 40 mg')
  expect(lines.filter(({ value }) => value).map(({ label, value }) => plain(`${label}: ${value}`))).toEqual([
    'Dose now: 40 mg From Nov 2, 2026',
    'Earlier dose: 20 mg Mar 14, 2026 to Nov 1, 2026',
  ])

  expect(JSON.stringify(opening)).not.toContain('Anna Weiss')
  expect(JSON.stringify(exportOf('directory', 'medical').opening)).toMatch(/No allergy recorded.*Anna Weiss/)
  expect(exportOf('directory').opening).toBeUndefined()
})
