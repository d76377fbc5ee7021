import { expect, it, vi } from 'vitest'
import { withErrands } from '../errands'

it('runs system screens as errands, and leaves other calls and missing services alone', async () => {
  const errand = vi.fn((open, _answersEarly) => open())
  const outside = { shareText: async (text) => `sent ${text}`, openUrl: async (url) => `opened ${url}` }
  const services = withErrands({ outside, pickers: { camera: async () => 'denied' } } as never, errand)

  expect(await services.outside.openUrl('tel:1')).toBe('opened tel:1')
  expect(await services.outside.shareText('hello')).toBe('sent hello')
  expect(await services.pickers.camera()).toBe('denied')
  expect(errand.mock.calls.map(([, answersEarly]) => answersEarly)).toEqual([true, false])
  expect(services.billing).toBeUndefined()
})
