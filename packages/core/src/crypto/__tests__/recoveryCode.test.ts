import fc from 'fast-check'
import { expect, test } from 'vitest'
import { formatRecoveryCode, parseRecoveryCode } from '../recoveryCode'

const secrets = fc.uint8Array({ minLength: 20, maxLength: 20 })

test('a code reads back however it is cased, spaced or confused', () => {
  const property = fc.property(secrets, fc.constantFrom('', ' ', ' – ', '\n'), (secret, gap) => {
    const code = formatRecoveryCode(secret)
    expect(code).toMatch(/^(\w{4}-){8}\w{4}$/)
    const typed = ` ${code.toLowerCase().replace(/-/g, gap).replace(/0/g, 'o').replace('1', 'I').replace(/1/g, 'l')} `
    expect(parseRecoveryCode(typed)).toEqual(secret)
  })
  fc.assert(property, { seed: 1 })
})

test('a code is found among the words that were copied with it', () => {
  const before = fc.constantFrom('Recovery code: ', 'Tendfold (Mom), 2027-01-09\n', '“')
  const after = fc.constantFrom('', '”', '\nKeep this safe!')
  const property = fc.property(secrets, before, after, (secret, start, end) => {
    expect(parseRecoveryCode(start + formatRecoveryCode(secret) + end)).toEqual(secret)
  })
  fc.assert(property, { seed: 3 })
})

test('a wrong or missing character is caught', () => {
  const property = fc.property(secrets, fc.nat(35), fc.constantFrom(...'27AUZ'), (secret, place, wrong) => {
    const code = formatRecoveryCode(secret).replace(/-/g, '')
    fc.pre(code[place] !== wrong)
    expect(parseRecoveryCode(code.slice(0, place) + wrong + code.slice(place + 1))).toBeNull()
    expect(parseRecoveryCode(code.slice(0, place) + code.slice(place + 1))).toBeNull()
  })
  fc.assert(property, { seed: 2 })
})
