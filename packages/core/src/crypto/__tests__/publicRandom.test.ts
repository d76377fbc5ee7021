import { expect, it, vi } from 'vitest'
import { publicRandomBytes } from '../publicRandom'

it('hands out no drawn byte twice, and draws seldom', () => {
  const randomBytes = vi.fn((count) => crypto.getRandomValues(new Uint8Array(count)))
  const cipher = { randomBytes, importKey: vi.fn() }
  const counts = Array.from({ length: 300 }, (_, index) => (index % 2 ? 12 : 16))
  const given = counts.map((count) => publicRandomBytes(cipher, count))

  expect(given.map(({ buffer }) => buffer.byteLength)).toEqual(counts)
  expect(randomBytes).toHaveBeenCalledTimes(5)
  const drawn = Buffer.concat(randomBytes.mock.results.map(({ value }) => value))
  let usedUpTo = 0
  for (const bytes of given) {
    expect(drawn.indexOf(bytes)).toBeGreaterThanOrEqual(usedUpTo)
    usedUpTo = drawn.indexOf(bytes) + bytes.length
  }
})
