// On a phone, `role="alert"` and `role="status"` say nothing, and `aria-live` works only on an Android `View`.
// These hooks ask VoiceOver and TalkBack to speak instead.
import { NavigationContext } from '@react-navigation/native'
import { use, useEffect, useState } from 'react'
import { AccessibilityInfo, Platform } from 'react-native'
import { LockContext } from '../../hooks/useLock'

function announce(message: string): void {
  // Unless it is queued, VoiceOver cuts off whatever it was saying.
  if (Platform.OS === 'ios') AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true })
  else AccessibilityInfo.announceForAccessibility(message)
}

/** Speaks a message when it appears or changes. It waits while the app is locked, and a covered screen is silent. */
export function useAnnounce(message: string | undefined): void {
  // The launch screens have no lock, and sheets have no navigation.
  const lock = use(LockContext)
  const navigation = use(NavigationContext)
  useEffect(() => {
    if (!message || navigation?.isFocused() === false) return
    return lock ? lock.whenOpen(() => announce(message)) : announce(message)
  }, [message, lock, navigation])
}

/** Like `useAnnounce`, but silent about the message that the screen opens with. */
export function useAnnounceChange(message: string | undefined): void {
  const [first] = useState(message)
  const [hasChanged, setHasChanged] = useState(false)
  if (!hasChanged && message !== first) setHasChanged(true)
  useAnnounce(hasChanged ? message : undefined)
}
