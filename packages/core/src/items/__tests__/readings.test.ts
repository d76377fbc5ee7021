import fc from 'fast-check'
import { describe, expect, it } from 'vitest'
import { checkItem, itemDraftOf, logEntriesOf, readingTables, revisedData } from '..'
import { indexItems } from '../../search/itemIndex'
import { contentOf, itemFrom } from './samples'

const at = (day: number, time = '08:00') => ({ day: `2027-01-0${day}`, time })

/** What the form stores, or what it says beside the field. */
function enter(measure: string, value: string, more = {}) {
  const draft = { ...itemDraftOf('reading'), measure, name: 'Reading', value, at: at(8), ...more }
  const problems = checkItem('reading', draft)
  return Object.keys(problems).length > 0 ? problems : revisedData('reading', undefined, draft, '2027-01-08').value
}

describe('typing a reading', () => {
  it.each(['120/80', '120 / 80', ' 120/ 80 mmHg', '120 over 80', '１２０／８０', '١٢٠/٨٠', '\u200e120/80'])(
    'reads the blood pressure “%s”',
    (typed) => expect(enter('bloodPressure', typed)).toBe('120/80')
  )

  it.each(['120', '120/', '120/80/72', '120-80', '12080', 'high'])('refuses the blood pressure “%s”', (typed) =>
    expect(enter('bloodPressure', typed)).toEqual({ value: 'badPressure' })
  )

  it.each([
    ['98,6', '98.6'],
    ['98.6 °f', '98.6'],
    ['½', '0.5'],
    ['98½', '98.5'],
    ['98 1/2', '98.5'],
    ['98 ¾', '98.75'],
    [',5', '0.5'],
    ['0,125', '0.125'],
    ['٩٨٫٦', '98.6'],
    ['986', '986'],
  ])('reads “%s” as %s', (typed, stored) => expect(enter('temperature', typed, { unit: '°F' })).toBe(stored))

  it.each(['37 °C', '98 6', '98..6', '981/2', '120/80', '1e2', '10²', 'warm'])('refuses “%s” in °F', (typed) =>
    expect(enter('temperature', typed, { unit: '°F' })).toEqual({ value: 'badNumber' })
  )

  it('does not guess what the comma in 1,200 means', () => {
    expect(enter('other', '1,200')).toEqual({ value: 'ambiguousComma' })
  })

  it('puts a problem with the pulse beside the pulse', () => {
    expect(enter('bloodPressure', '120/80', { pulse: '7x' })).toEqual({ pulse: 'badPulse' })
  })

  it('keeps the digits of any number, however it is spaced or punctuated', () => {
    const gap = fc.constantFrom('', ' ', '\u00a0', '\t')
    const parts = [fc.nat(9999), fc.nat(99), fc.constantFrom('.', ','), gap, gap, fc.constantFrom('', 'kg', 'KG')]
    const property = fc.property(fc.tuple(...parts), ([whole, part, mark, before, after, unit]) => {
      const typed = `${before}${whole}${mark}${part}${after}${unit}`
      expect(enter('weight', typed, { unit: 'kg' })).toBe(`${whole}.${part}`)
    })
    fc.assert(property, { seed: 13 })
  })

  it('turns any text into a message, or into a plain value that reads the same again', () => {
    const text = fc.string({ unit: fc.constantFrom(...'01123489.,/ ½¾-e'), maxLength: 7 })
    const property = fc.property(fc.constantFrom('weight', 'bloodPressure'), text, (measure, typed) => {
      const result = enter(measure, typed)
      if (typeof result !== 'string') return void expect(Object.keys(result)).toEqual(['value'])
      expect(result).toMatch(measure === 'weight' ? /^\d+(\.\d+)?$/ : /^\d+\/\d+$/)
      expect(enter(measure, result)).toBe(result)
    })
    fc.assert(property, { seed: 13, numRuns: 1000 })
  })
})

describe('the log', () => {
  const reading = (measure, name, value, day, more = {}) =>
    itemFrom('reading', { measure, name, value, at: at(day), ...more })
  const content = contentOf([
    reading('other', 'peak flow', '300', 1),
    reading('weight', 'Weight', '64', 2, { unit: 'kg' }),
    reading('other', 'Peak flow', '320', 3),
    reading('weight', 'Weight', '141', 5, { unit: 'lb' }),
    reading('weight', 'Weight', '14', 6, { unit: 'lb', removed: true }),
    itemFrom('note', { text: 'Later that minute', at: at(4) }, { writtenAt: 2 }),
    itemFrom('note', { text: 'Ate well', at: at(4) }, { writtenAt: 1 }),
  ])

  it('is newest first, by when things happened', () => {
    const listed = logEntriesOf(content).map(({ data }) => data.text ?? data.value)
    expect(listed).toEqual(['14', '141', 'Later that minute', 'Ate well', '320', '64', '300'])
  })

  it('has a table for each measure, with nothing converted and nothing that was removed', () => {
    const tables = readingTables(content).map(({ name, readings }) => [name, readings.map(({ data }) => data.value)])
    expect(tables).toEqual([
      ['Weight', ['141', '64']],
      ['Peak flow', ['320', '300']],
    ])
  })

  it('is searched, but for what was removed', async () => {
    const index = await indexItems(content, (_field, value) => value)
    expect(index.find('ate well', 10)).toHaveLength(1)
    expect(index.find('weight', 10)).toHaveLength(2)
  })
})
