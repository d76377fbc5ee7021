import { codedError } from './bridge'

export function defineIntentLauncher(bridge) {
  const intents = []

  function startActivity(action, params) {
    if (params.data?.startsWith('file:')) throw codedError('ERR_UNEXPECTED', 'FileUriExposedException')
    intents.push({ action, ...params })
    // The user comes back with the Back button.
    return { resultCode: 0 }
  }

  if (bridge.isAndroid) bridge.define('ExpoIntentLauncher', { startActivity }, ['startActivity'])

  return intents
}
