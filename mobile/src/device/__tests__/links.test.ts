import { expect, it, vi } from 'vitest'
import { links } from '../links'
import { Linking } from './fakes/reactNative'

vi.mock('react-native', () => import('./fakes/reactNative'))

it('hands over the launching link and later ones with their fragments, until told to stop', async () => {
  const remove = vi.fn()
  Linking.getInitialURL.mockResolvedValue('tendfold://invite#first')
  Linking.addEventListener.mockReturnValue({ remove })
  const listener = vi.fn()
  const stop = links.onOpen(listener)
  await vi.waitFor(() => expect(listener).toHaveBeenCalled())
  Linking.addEventListener.mock.calls[0][1]({ url: 'tendfold://invite#second' })
  expect(listener.mock.calls).toEqual([['tendfold://invite#first'], ['tendfold://invite#second']])
  stop()
  expect(remove).toHaveBeenCalled()
})
