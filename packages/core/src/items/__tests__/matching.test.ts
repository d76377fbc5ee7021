import { describe, expect, it } from 'vitest'
import { holdsEveryWord, queryWords, searchable } from '..'

const finds = (query: string, text: string) => holdsEveryWord([searchable(text)], queryWords(query))

describe('words', () => {
  it.each([
    ['soren', 'Søren'],
    ['LUKASZ', 'Łukasz'],
    ['strasse', 'STRAẞE'],
    ['o´neil', 'O’Neil'],
    ['Weiss, Anna', 'Anna Weiss'],
    ['istanbul', 'İSTANBUL'],
    ['семенов', 'Семёнов'],
    ['οδος', 'ΟΔΌΣ'],
    ['محمد', 'مُحَمَّد'],
    ['שלום', 'שָׁלוֹם'],
    ['ｱﾚﾙｷﾞｰ', 'アレルギー'],
    ['follow-up', 'Follow‑up'],
  ])('%s and %s find each other', (first, second) => {
    expect([finds(first, second), finds(second, first)]).toEqual([true, true])
  })
})

describe('phone numbers', () => {
  const american = ['(555) 010-0142', '555.010.0142', '5550100142', '+1 555 010 0142', '1-555-010-0142', '+15550100142']
  const british = ['020 7946 0958', '+44 20 7946 0958', '+44 (0)20 7946 0958', '0044 20 7946 0958', '02079460958']
  const pasted = ['\u202a555\u00a0010‑0142\u202c', '٥٥٥٠١٠٠١٤٢', '５５５-０１０-０１４２', '555/010 0142']
  const printed = ['5550100142', '555•010•0142', '(555) - 010 - 0142', '555ー010ー0142', '५५५०१००१४२']

  it.each([[american], [british], [pasted], [printed]])(
    'are found in a note, written any way by either side',
    (forms) => {
      const missed = forms.flatMap((typed) =>
        forms.filter((stored) => !finds(`${typed} anna`, `Ring Anna on ${stored}.`)).map((stored) => [typed, stored])
      )
      expect(missed).toEqual([])
    }
  )

  it.each(['555010', '010 01', '0142', '+1 555 01', '(555) 0'])('are found by the part %s', (typed) => {
    expect(finds(typed, '555.010.0142')).toBe(true)
  })

  it.each([
    ['5550100142', '(212) 010-0142'],
    ['+15550100142', '(415) 010-0142'],
    ['+445550100142', '+1 555 010 0142'],
    ['125', 'Metoprolol 12.5 mg'],
    ['12.5', 'Levothyroxine 125 mcg'],
  ])('%s does not find %s', (typed, stored) => expect(finds(typed, stored)).toBe(false))
})

it('folds each ASCII character alike, whether or not an accent stands beside it', () => {
  for (const character of Array.from({ length: 128 }, (_, code) => String.fromCharCode(code))) {
    expect(`${searchable(character).folded}e`).toBe(searchable(`${character}é`).folded)
  }
})
