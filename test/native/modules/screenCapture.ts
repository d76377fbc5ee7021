export function defineScreenCapture(bridge) {
  const screenCapture = { isPrevented: false, isSwitcherBlurred: false }

  const members = {
    preventScreenCapture: () => void (screenCapture.isPrevented = true),
    allowScreenCapture: () => void (screenCapture.isPrevented = false),
    ...(!bridge.isAndroid && {
      enableAppSwitcherProtection: () => void (screenCapture.isSwitcherBlurred = true),
      disableAppSwitcherProtection: () => void (screenCapture.isSwitcherBlurred = false),
    }),
  }
  bridge.define('ExpoScreenCapture', members, Object.keys(members))

  return screenCapture
}
