import { expect, it, vi } from 'vitest'
import { trackSystemScreens } from '../systemScreens'

it('tells the lock of system screens, and leaves other calls and missing services alone', async () => {
  const track = vi.fn((open, _answersEarly) => open())
  const outside = { shareText: async (text) => `sent ${text}`, openUrl: async (url) => `opened ${url}` }
  const services = trackSystemScreens({ outside, pickers: { camera: async () => 'denied' } } as never, track)

  expect(await services.outside.openUrl('tel:1')).toBe('opened tel:1')
  expect(await services.outside.shareText('hello')).toBe('sent hello')
  expect(await services.pickers.camera()).toBe('denied')
  expect(track.mock.calls.map(([, answersEarly]) => answersEarly)).toEqual([true, false])
  expect(services.billing).toBeUndefined()
})
