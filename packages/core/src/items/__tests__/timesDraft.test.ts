import { expect, it } from 'vitest'
import { amountProblem, droppedAmounts, takenOn, timesDraftOf, timesOf, toggleChoice, withChoices } from '..'
import { jan, newPill } from './pills'

const byWeekday = [null, '1', '½', '1', '½', '1', '']
const repeat = { rule: 'FREQ=DAILY;INTERVAL=2', from: '2027-01-03' }

it.each([
  undefined,
  { at: { morning: {}, bedtime: { amount: '½ tablet' } } },
  { at: { morning: { amount: '2' }, evening: { byWeekday } }, repeat },
  { asNeeded: { amount: '1-2 puffs' } },
])('gives back the times that a form opened with: %j', (times) => {
  expect(timesOf(timesDraftOf(times))).toEqual(times)
})

it('carries the times and days over to a new dose, and no amount', () => {
  const times = { at: { morning: { amount: '2 tablets' }, evening: { byWeekday } }, repeat }
  expect(timesOf(timesDraftOf(times, { asksAmountsAgain: true }))).toEqual({
    at: { morning: {}, evening: { byWeekday: [null, '', '', '', '', '', ''] } },
    repeat,
  })
})

it('never has a time of day together with "As needed"', () => {
  expect(toggleChoice(['morning', 'evening'], 'asNeeded')).toEqual(['asNeeded'])
  expect(toggleChoice(['asNeeded'], 'noon')).toEqual(['noon'])
  expect(toggleChoice(['evening'], 'morning')).toEqual(['morning', 'evening'])
})

it('gives a newly ticked time no amount', () => {
  expect(withChoices({ at: { morning: { amount: '2' }, noon: { amount: '1' } }, repeat }, ['noon', 'evening'])).toEqual(
    {
      at: { noon: { amount: '1' }, evening: {} },
      repeat,
    }
  )
})

it.each(['', '½', '1½ tablets', '1/2', '0.5 ml', '0,5', '1-2', '5 mg/0.5 ml', 'a thin layer', '٢'])(
  'takes the amount "%s"',
  (amount) => {
    expect(amountProblem(amount)).toBeUndefined()
  }
)

it.each([
  ['0', 'zero'],
  ['0 tablets', 'zero'],
  ['-1', 'unreadable'],
  ['1/', 'unreadable'],
  ['1/0 tablet', 'unreadable'],
  ['?', 'unreadable'],
  ['０', 'zero'],
  ['٠', 'zero'],
  ['.0 ml', 'zero'],
  ['0 tabs.', 'zero'],
  ['–1', 'unreadable'],
  ['\u200e-½', 'unreadable'],
  ['1⁄', 'unreadable'],
  ['x'.repeat(61), 'tooLong'],
])('refuses the amount "%s"', (amount, problem) => {
  expect(amountProblem(amount)).toBe(problem)
})

it('notices an amount that a new dose leaves out, also on a single weekday', () => {
  const evening = (amounts: object) => ({ at: { evening: amounts } })
  const dropped = (former: object, next: object) => droppedAmounts(evening(former), evening(next))
  expect(dropped({ amount: '½' }, {})).toEqual(['evening'])
  expect(dropped({ byWeekday }, { byWeekday: [null, '1', '', '1', '½', '1', ''] })).toEqual(['evening'])
  expect(dropped({ amount: '1' }, { byWeekday })).toEqual(['evening'])
  expect(dropped({ byWeekday }, { byWeekday })).toEqual([])
  expect(droppedAmounts(evening({ amount: '1' }), { at: { morning: {} } })).toEqual([])
})

it.each(['½', '1½ tablets', '0,5 ml'])('gives the dose and amount "%s" as typed', (typed) => {
  const pill = newPill({ dose: typed, times: timesDraftOf({ at: { noon: { amount: typed } } }) })
  expect(takenOn(pill, jan(2)).doses).toMatchObject([{ dose: typed, amount: typed }])
})
