import { platform } from '../platform'
import { createDateDialogs } from './dateDialogs'
import { displayModules } from './display'
import { type Emit, sendsEvents } from './events'
import { createExpoShell } from './expoShell'
import { createNetworking } from './networking'
import { quickCryptoModules } from './quickCrypto'

type Activity = 'active' | 'inactive' | 'background'

export interface SystemOptions {
  /** `background` is a launch for a background task, which mounts no screen. */
  activity?: Activity
  /** The link that opened the app. */
  link?: string
}

const VERSIONS = {
  ios: { systemName: 'iOS', osVersion: '18.0', interfaceIdiom: 'phone' },
  android: { Version: 34, Release: '14', uiMode: 'normal' },
}
const reactNativeVersion = { major: 0, minor: 86, patch: 3 }

/** React Native's own native side, for one run of the app. */
export function createSystem(emit: Emit, { activity = 'active', link }: SystemOptions) {
  const { network, closeConnections, modules: networking } = createNetworking(emit)
  const { dateDialog, modules: dateDialogs } = createDateDialogs()
  const handedOver = { urls: [] as string[], messages: [] as string[] }

  const linking = {
    ...sendsEvents,
    getInitialURL: async () => link ?? null,
    openURL: async (url) => void handedOver.urls.push(url),
    openSettings: async () => void handedOver.urls.push('app-settings:'),
  }

  function setActivity(next: Activity) {
    // iOS is inactive for a moment on its way to the background.
    if (platform === 'ios' && activity === 'active' && next === 'background') setActivity('inactive')
    activity = next
    emit('appStateDidChange', { app_state: next })
  }

  const ofPlatform = {
    ios: {
      LinkingManager: linking,
      ActionSheetManager: {
        showShareActionSheetWithOptions({ message }, _onFailure, onClose) {
          handedOver.messages.push(message)
          onClose(true, 'com.apple.UIKit.activity.Message')
        },
      },
    },
    android: {
      IntentAndroid: linking,
      DeviceEventManager: { invokeDefaultBackPressHandler: () => setActivity('background') },
      ShareModule: {
        async share({ message }) {
          handedOver.messages.push(message)
          return { action: 'sharedAction' }
        },
      },
    },
  }

  return {
    ...createExpoShell(),
    turboModules: {
      ...displayModules,
      ...networking,
      ...dateDialogs,
      ...quickCryptoModules,
      ...ofPlatform[platform],
      PlatformConstants: { getConstants: () => ({ ...VERSIONS[platform], reactNativeVersion }) },
      AppState: {
        ...sendsEvents,
        getConstants: () => ({ initialAppState: activity }),
        getCurrentAppState: (answer) => answer({ app_state: activity }),
      },
    },
    network,
    /** As when the app's process ends. */
    closeConnections,
    dateDialog,
    /** What the app gave to other apps. */
    handedOver,
    setActivity,
    openLink: (url: string) => emit('url', { url }),
    /** Android's Back button. */
    pressBack: () => emit('hardwareBackPress'),
    showKeyboard: () =>
      emit('keyboardDidShow', { endCoordinates: { screenX: 0, screenY: 508, width: 390, height: 336 } }),
  }
}
