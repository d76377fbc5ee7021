import { DateTimePickerAndroid } from '@react-native-community/datetimepicker'
import {
  allowScreenCaptureAsync,
  disableAppSwitcherProtectionAsync,
  enableAppSwitcherProtectionAsync,
  preventScreenCaptureAsync,
} from 'expo-screen-capture'
import pLimit from 'p-limit'
import { Platform } from 'react-native'
import type { ScreenPrivacy } from './services'

const FULL_BLUR = 1

function onIos(): ScreenPrivacy {
  let isHidden = false
  return {
    async setHidden(hidden) {
      // Each call would add another observer.
      if (hidden === isHidden) return
      isHidden = hidden
      await (hidden ? enableAppSwitcherProtectionAsync(FULL_BLUR) : disableAppSwitcherProtectionAsync())
    },
    // Its date pickers are in the app's own sheets.
    closeDialogs: async () => undefined,
  }
}

function onAndroid(): ScreenPrivacy {
  const inTurn = pLimit(1)
  let requests = 0
  let heldKey: string | undefined
  return {
    // The module skips a key that it already holds, even for a new window. So a new key is taken before the old one goes.
    setHidden: (hidden) =>
      inTurn(async () => {
        const oldKey = heldKey
        const newKey = hidden ? `lock-${++requests}` : undefined
        if (newKey) await preventScreenCaptureAsync(newKey)
        heldKey = newKey
        if (oldKey) await allowScreenCaptureAsync(oldKey)
      }),
    async closeDialogs() {
      await Promise.allSettled([DateTimePickerAndroid.dismiss('date'), DateTimePickerAndroid.dismiss('time')])
    },
  }
}

export function createScreenPrivacy(): ScreenPrivacy {
  return Platform.OS === 'android' ? onAndroid() : onIos()
}
