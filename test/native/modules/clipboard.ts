export function defineClipboard(bridge) {
  const clipboard = { text: '' }

  bridge.define('ExpoClipboard', {
    setStringAsync(text) {
      clipboard.text = text
      return true
    },
  })

  return clipboard
}
