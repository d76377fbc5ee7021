import { Linking, Platform } from 'react-native'
import type { Links } from './services'

/** The app can outlive its screens, or start without any, so it listens from the start. */
export function createLinks(): Links {
  const listeners = new Set<(url: string) => void>()
  let unheard: string | undefined
  let hasMounted = false

  function report(url: string | null): void {
    if (!url) return
    unheard = listeners.size === 0 ? url : undefined
    listeners.forEach((listener) => listener(url))
  }

  Linking.addEventListener('url', ({ url }) => report(url))

  return {
    onOpen(listener) {
      listeners.add(listener)
      // Each Android activity has a launching link of its own. iOS goes on giving the first.
      const mayHaveLaunchLink = !hasMounted || Platform.OS === 'android'
      hasMounted = true
      if (unheard) report(unheard)
      // If it fails, an invitation can still be pasted.
      else if (mayHaveLaunchLink) Linking.getInitialURL().then(report, () => undefined)
      return () => void listeners.delete(listener)
    },
  }
}
