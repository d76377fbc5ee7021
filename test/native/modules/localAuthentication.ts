const SECURITY_LEVELS = { none: 0, passcode: 1, biometrics: 3 }

export function defineLocalAuthentication(bridge) {
  const deviceCheck = {
    enrolled: 'biometrics',
    /** Errors such as `user_cancel` for the next prompts to end with. With none left, the user passes. */
    nextErrors: [],
    prompts: [],
  }

  const members = {
    getEnrolledLevelAsync: () => SECURITY_LEVELS[deviceCheck.enrolled],
    authenticateAsync({ promptMessage }) {
      if (deviceCheck.enrolled === 'none') {
        return { success: false, error: bridge.isAndroid ? 'not_enrolled' : 'passcode_not_set' }
      }
      deviceCheck.prompts.push(promptMessage)
      const error = deviceCheck.nextErrors.shift()
      return error ? { success: false, error } : { success: true }
    },
    ...(bridge.isAndroid && { cancelAuthenticate() {} }),
  }
  bridge.define('ExpoLocalAuthentication', members, ['cancelAuthenticate'])

  return deviceCheck
}
