import { expect, it } from 'vitest'
import { spellLookAlikes } from '../lookAlikes'

it.each([
  ['IlO0', ['1 is a capital i', '2 is a small L', '3 is a capital o', '4 is the digit zero']],
  ['harbor1\u00a0', ['7 is the digit one', '8 is a space']],
  ['harbor42', []],
  ['0044 7100-1', []],
])('spells out what could be misread in "%s"', (secret, parts) => {
  expect(
    spellLookAlikes(secret)
      .split(/\W*Character /)
      .slice(1)
  ).toEqual(parts)
})
