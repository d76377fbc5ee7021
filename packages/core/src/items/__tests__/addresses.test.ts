import { expect, it } from 'vitest'
import { mailAddress, siteAddress, textableNumbers } from '..'

it.each([
  ['bank.example', 'https://bank.example'],
  ['\u202abank.example:8443/sign in ', 'https://bank.example:8443/sign%20in'],
  ['HTTP://bank.example/?a=%20', 'http://bank.example/?a=%20'],
  ['javascript:alert(1)', undefined],
  ['file:///bank.example', undefined],
  ['https://bank.example@other.example', undefined],
  ['', undefined],
])('the site %j opens %s', (typed, address) => expect(siteAddress(typed)).toBe(address))

it.each([
  ['Dana <dana@clinic.example>', 'mailto:dana@clinic.example'],
  ['mailto:dana@clinic.example', 'mailto:dana@clinic.example'],
  ['a?cc=b,c@clinic.example', 'mailto:a%3Fcc%3Db%2Cc@clinic.example'],
  ['a\ud800@clinic.example', 'mailto:a@clinic.example'],
  ['dana@clinic.example?body=x', undefined],
])('the email %j opens %s', (typed, address) => expect(mailAddress(typed)).toBe(address))

it.each([
  ['(555) 010-0142?body=hello', 'sms:5550100142'],
  ['(555) 010-0142 ext. 3', undefined],
  ['ask Anna', undefined],
])('a text to %j opens %s', (typed, address) => expect(textableNumbers(typed)[0]?.address).toBe(address))
