import { expect, it } from 'vitest'
import { amountProblem, timesDraftOf, timesOf, toggleChoice, withChoices } from '..'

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
  ['x'.repeat(61), 'tooLong'],
])('refuses the amount "%s"', (amount, problem) => {
  expect(amountProblem(amount)).toBe(problem)
})
