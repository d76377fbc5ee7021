export function defineClipboard(bridge) {
  const clipboard = { text: '', lifetimeMs: 0 }

  bridge.define('SecretClipboard', {
    copyAsync(text, lifetimeMs) {
      Object.assign(clipboard, { text, lifetimeMs })
    },
  })

  return clipboard
}
