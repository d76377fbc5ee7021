import { Linking } from 'react-native'
import type { Links } from './services'

export const links: Links = {
  onOpen(listener) {
    let isListening = true
    Linking.getInitialURL().then(
      (url) => isListening && url && listener(url),
      // An invitation can still be pasted.
      () => undefined
    )
    const subscription = Linking.addEventListener('url', ({ url }) => listener(url))
    return () => {
      isListening = false
      subscription.remove()
    }
  },
}
