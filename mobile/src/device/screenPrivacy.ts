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
  const inTurn = pLimit(1)
  let isHidden = false
  return {
    setHidden: (hidden) =>
      inTurn(async () => {
        // The module adds a native observer each time that it is switched on, so only changes are passed on.
        if (hidden === isHidden) return
        await (hidden ? enableAppSwitcherProtectionAsync(FULL_BLUR) : disableAppSwitcherProtectionAsync())
        isHidden = hidden
      }),
    // On iOS the date pickers are in the app's own sheets, which the lock screen already covers.
    closeDialogs: async () => undefined,
  }
}

function onAndroid(): ScreenPrivacy {
  const inTurn = pLimit(1)
  let requests = 0
  let heldKey: string | undefined
  return {
    // The module blocks capture while any key is held, and ignores a request with a key that it already holds, even
    // if Android has since made a new window. So each request takes a new key, and then releases the old one.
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
