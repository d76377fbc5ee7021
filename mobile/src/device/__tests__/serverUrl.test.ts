import { expect, it } from 'vitest'
import { releaseServerUrl } from '../serverUrl'

it.each([
  ['https://care.example', 'https://care.example'],
  [' HTTPS://Care.example/ ', 'https://care.example'],
  ['https://care.example:8443/tendfold/', 'https://care.example:8443/tendfold'],
])('accepts %j', (setting, url) => {
  expect(releaseServerUrl(setting)).toBe(url)
})

it.each([
  [undefined, 'is not set'],
  [' ', 'is not set'],
  ['care.example', 'must start with https://'],
  ['http://localhost:3000', 'must start with https://'],
  ['https://', 'is not a web address'],
  ['https://me:secret@care.example', 'must have no user name'],
  ['https://care.example?x=1', 'must have no user name'],
])('refuses %j and says why', (setting, reason) => {
  expect(() => releaseServerUrl(setting)).toThrow(reason)
})
