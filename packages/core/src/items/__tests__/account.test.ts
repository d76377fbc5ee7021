import { expect, it } from 'vitest'
import { lastFourOf } from '..'

it.each([
  [' 0042 7719 3058 ', '3058'],
  ['GB29 NWBK 6016 1331 9268 19', '6819'],
  ['IRA-552-9914', '9914'],
  ['4471', undefined],
  ['12-34-56', undefined],
  ['Member number 4471', undefined],
  ['12345678 PIN 4321', undefined],
  ['12345678\n4321', undefined],
])('the account %j ends in %s', (number, digits) => expect(lastFourOf(number)).toBe(digits))
