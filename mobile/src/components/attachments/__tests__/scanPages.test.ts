import { expect, it, vi } from 'vitest'
import { limitOf, pageFrom } from '../scan/pages'
import { images, picked } from './picked'

vi.mock('../../overlays', () => ({}))

it.each([
  [[], undefined],
  [[8, 8], undefined],
  [[1, 10, 5], 'full'],
  [[10, 10, 5], 'over'],
])('says of pages of %j MB that the limit is %s', (sizes, limit) => {
  expect(limitOf(sizes.map((size) => ({ bytes: { length: size * 2 ** 20 } })))).toBe(limit)
})

it('explains a shot that cannot be read, and deletes its file', async () => {
  const shot = picked('page.jpg', 'blurred')
  await expect(pageFrom(images, [shot])).rejects.toThrow(/could not be read/)
  expect(shot.discard).toHaveBeenCalledOnce()
})

it('tells a cancelled camera from a denied one', async () => {
  expect(await pageFrom(images, [])).toBeUndefined()
  await expect(pageFrom(images, 'denied')).rejects.toThrow(/camera is off/)
})
