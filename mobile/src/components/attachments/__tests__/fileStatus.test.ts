import { expect, it } from 'vitest'
import { describeFile, describeStatus, isOnPhone } from '../fileStatus'

it.each([
  [undefined, false, 'Not on this phone yet'],
  [{ state: 'downloading', progress: 0.999 }, false, 'Arriving… 99%'],
  [{ state: 'waitingToUpload' }, true, 'Only on this phone'],
  [{ state: 'uploading', progress: 0.25 }, true, 'Sending… 25%'],
  [{ state: 'stored' }, true, undefined],
])('words the state %j', (status, here, words) => {
  expect([isOnPhone(status), describeStatus(status)]).toEqual([here, words])
})

it.each([
  [1, 'PDF · 1 KB'],
  [1_040_000, 'PDF · 1 MB'],
  [26_214_400, 'PDF · 25 MB'],
])('words %i bytes', (sizeBytes, words) => {
  expect(describeFile('pdf', sizeBytes)).toBe(words)
})
