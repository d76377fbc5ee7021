import { beforeEach, expect, it, onTestFinished, vi } from 'vitest'
import { createLinks } from '../links'
import { Linking, Platform } from './fakes/reactNative'

vi.mock('react-native', () => import('./fakes/reactNative'))

const systemListeners = new Set()
const open = (url) => systemListeners.forEach((listener) => listener({ url }))

async function mount(links) {
  const heard = []
  const unmount = links.onOpen((url) => heard.push(url))
  await new Promise(setImmediate)
  return { heard, unmount }
}

beforeEach(() => {
  systemListeners.clear()
  Linking.getInitialURL.mockResolvedValue('tendfold://invite#first')
  Linking.addEventListener.mockImplementation((_type, listener) => {
    systemListeners.add(listener)
    return { remove: () => systemListeners.delete(listener) }
  })
})

it('hands over the launching link and later ones with their fragments, until told to stop', async () => {
  const { heard, unmount } = await mount(createLinks())
  open('tendfold://invite#second')
  unmount()
  open('tendfold://invite#third')
  expect(heard).toEqual(['tendfold://invite#first', 'tendfold://invite#second'])
})

it.each(['ios', 'android'])('on %s, keeps a link that comes while no screen is mounted, once', async (os) => {
  Platform.OS = os
  Linking.getInitialURL.mockResolvedValue(null)
  const links = createLinks()
  open('tendfold://invite#early')
  const { heard, unmount } = await mount(links)
  expect(heard).toEqual(['tendfold://invite#early'])
  unmount()
  expect((await mount(links)).heard).toEqual([])
})

it('does not repeat the launching link when iOS connects a new scene', async () => {
  Platform.OS = 'ios'
  const links = createLinks()
  const { unmount } = await mount(links)
  unmount()
  expect((await mount(links)).heard).toEqual([])
})

it('takes the link of each new Android activity', async () => {
  Platform.OS = 'android'
  const links = createLinks()
  const { unmount } = await mount(links)
  unmount()
  Linking.getInitialURL.mockResolvedValue('tendfold://invite#second')
  expect((await mount(links)).heard).toEqual(['tendfold://invite#second'])
})

it('does not repeat a link when Android rebuilds the screens, but does when it is tapped again', async () => {
  Platform.OS = 'android'
  vi.setSystemTime(0)
  onTestFinished(() => void vi.useRealTimers())
  const links = createLinks()
  const launched = await mount(links)
  launched.unmount()
  const rebuilt = await mount(links)
  expect(rebuilt.heard).toEqual([])

  open('tendfold://invite#second')
  Linking.getInitialURL.mockResolvedValue('tendfold://invite#second')
  rebuilt.unmount()
  const rebuiltAgain = await mount(links)
  expect(rebuiltAgain.heard).toEqual([])

  rebuiltAgain.unmount()
  vi.setSystemTime(10_000)
  expect((await mount(links)).heard).toEqual(['tendfold://invite#second'])
})
