import { Linking, Platform } from 'react-native'
import type { Links } from './services'

/** Screens that mount this soon after the last ones went were rebuilt by Android, not opened by a tap on a link. */
const REBUILD_MS = 3000

/** Listens from launch, and keeps a link that arrives while no screen is mounted, as during a background task. */
export function createLinks(): Links {
  const listeners = new Set<(url: string) => void>()
  let unheard: string | undefined
  let latest: string | undefined
  let hasMounted = false
  let unmountedAt = -Infinity

  function report(url: string | null): void {
    if (!url) return
    latest = url
    unheard = listeners.size === 0 ? url : undefined
    listeners.forEach((listener) => listener(url))
  }

  Linking.addEventListener('url', ({ url }) => report(url))

  return {
    onOpen(listener) {
      // When the text size or language changes, Android rebuilds the screens and gives them the last link again.
      const isRebuilt = listeners.size > 0 || Date.now() - unmountedAt < REBUILD_MS
      const handled = isRebuilt ? latest : undefined
      const reportIfNew = (url: string | null): void => report(url === handled ? null : url)
      listeners.add(listener)
      // Each Android activity has a launching link of its own. iOS always gives the one that started the app.
      const mayHaveLaunchLink = !hasMounted || Platform.OS === 'android'
      hasMounted = true
      if (unheard) report(unheard)
      // If it fails, an invitation can still be pasted.
      else if (mayHaveLaunchLink) Linking.getInitialURL().then(reportIfNew, () => undefined)
      return () => {
        listeners.delete(listener)
        unmountedAt = Date.now()
      }
    },
  }
}
