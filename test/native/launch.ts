import { afterEach, jest } from '@jest/globals'
import type * as TestingLibrary from '@testing-library/react-native/pure'
import { startAppProcess } from './appProcess'
import { createHands } from './hands'
import { createNativeModules } from './modules'
import { platform } from './platform'
import { createSystem, type SystemOptions } from './system'

export { platform }

interface LaunchOptions extends SystemOptions {
  /** The phone and all that it stores. Give that of an earlier launch to start the app on it again. */
  native?: ReturnType<typeof createNativeModules>
}

let quitRunningApp: (() => void) | undefined
const quit = () => quitRunningApp?.()
afterEach(quit)

/** Runs the release's entry point from cold, as a phone does. An app that is still running is ended first. */
export async function launch(options: LaunchOptions = {}) {
  quit()
  const native = options.native ?? createNativeModules(platform)
  let isRunning = true
  const system = createSystem((...event) => isRunning && DeviceEventEmitter.emit(...event), options)

  // These two globals are where React Native and Expo look for native modules on a phone.
  globalThis.__turboModuleProxy = (name: string) => system.turboModules[name]
  globalThis.expo.modules = { ...system.expoModules, ...native.modules }

  jest.resetModules()
  const endAppProcess = startAppProcess()
  jest.requireActual('react-native/Libraries/Core/setUpXHR')
  jest.requireActual('react-native/Libraries/Core/setUpNavigator')
  const { AppRegistry, DeviceEventEmitter } = await import('react-native')
  const { createElement } = await import('react')
  const library = jest.requireActual<typeof TestingLibrary>('@testing-library/react-native/pure')
  const registration = jest.spyOn(AppRegistry, 'registerComponent')

  let unmount = () => {}
  quitRunningApp = () => {
    quitRunningApp = undefined
    isRunning = false
    // The library's `cleanup` would unmount a moment later, and React complains of any redraw in between.
    unmount()
    system.closeConnections()
    endAppProcess()
    native.quit()
  }
  await import('../../mobile/index')

  /** Draws the root component that the entry point registered. */
  function mount() {
    unmount = library.render(createElement(registration.mock.lastCall![1]())).unmount
  }
  if (options.activity !== 'background') mount()

  return {
    ...createHands(library),
    native,
    system,
    mount,
    /** Ends the app with no warning, as the system may. */
    quit,
    get screen() {
      return library.screen
    },
  }
}

export type App = Awaited<ReturnType<typeof launch>>
