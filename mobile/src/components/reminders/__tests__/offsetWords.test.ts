import { expect, test } from 'vitest'
import { describeOffsets, readOffset } from '../offsetWords'

test.each([
  [[], 'No reminders'],
  [[0], 'At the start'],
  [[90], '90 minutes before'],
  [[15, 60], '1 hour before and 15 minutes before'],
  [[60, 1440], '1 day before and 1 hour before'],
  [[1, 10_080, 2880], '1 week before, 2 days before and 1 minute before'],
  [[0, 120], '2 hours before, and at the start'],
])('the offsets %j read "%s"', (offsets, words) => {
  expect(describeOffsets(offsets)).toBe(words)
})

test.each([
  [' 45 ', 'minutes', 45],
  ['0', 'hours', 0],
  ['1.5', 'hours', 90],
  ['1,5', 'hours', 90],
  ['7', 'days', 10_080],
  ['10081', 'minutes', 'offsetOutOfRange'],
  ['1,440', 'minutes', 'notANumber'],
  ['-5', 'minutes', 'notANumber'],
  ['', 'minutes', 'notANumber'],
] as const)('"%s" %s gives %s', (amount, unit, result) => {
  expect(readOffset(amount, unit)).toBe(result)
})
