import { format } from 'node:util'
import { afterEach, expect, jest } from '@jest/globals'
import { installExpoGlobalPolyfill } from 'expo-modules-core/src/polyfill/dangerous-internal'
import { WINDOW } from './system/display'
import { SERVER_URL } from './wire'

// As in a release build.
process.env.EXPO_PUBLIC_SERVER_URL = SERVER_URL
globalThis.__DEV__ = false

// React notes a stack for every element that it makes, which is slow at the 100 frames that Jest asks for.
Error.stackTraceLimit = 6

// The base classes of Expo's modules, which a phone supplies from C++.
installExpoGlobalPolyfill()
globalThis.expo.getViewConfig = () => ({ validAttributes: {}, directEventTypes: {} })

// The app redraws whenever its storage or the server answers, so React must not wait for a test's `act`.
globalThis.IS_REACT_ACT_ENVIRONMENT = false

// React Native's preset replaces these whole. Here their JavaScript runs, over the fakes in `system/`.
jest.dontMock('react-native/Libraries/AppState/AppState')
jest.dontMock('react-native/Libraries/Linking/Linking')

// Metro would register each font and picture.
jest.doMock('@react-native/assets-registry/registry', () => ({
  getAssetByID: () => ({ name: 'asset', type: 'ttf', hash: 'asset', scales: [1], httpServerLocation: '/assets' }),
}))

// There is no UI thread, and nothing lays views out.
jest.doMock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'))
jest.doMock('react-native-reanimated', () => jest.requireActual('react-native-reanimated/mock'))
const LIST_LAYOUT = '@shopify/flash-list/dist/recyclerview/utils/measureLayout'
const measured = (height: number) => () => ({ x: 0, y: 0, width: WINDOW.width, height })
jest.doMock(LIST_LAYOUT, () => ({
  ...jest.requireActual<object>(LIST_LAYOUT),
  measureParentSize: measured(WINDOW.height),
  measureFirstChildLayout: measured(WINDOW.height),
  measureItemLayout: measured(56),
}))

// React and the modules report misuse only to the console, so anything that they say there fails the test.
const complaints: string[] = []
console.error = console.warn = (...parts) => void complaints.push(format(...parts))
afterEach(() => expect(complaints.splice(0)).toEqual([]))
