/** A permission, and what the user will say if asked. iOS asks once. Android asks until it has been refused twice. */
export function createPermission({ isAndroid }) {
  const permission = {
    status: 'undetermined',
    answer: 'granted',
    prompts: 0,
    read() {
      const { status, prompts } = permission
      const canAskAgain = status !== 'denied' || (isAndroid && prompts === 1)
      return { status, granted: status === 'granted', canAskAgain, expires: 'never' }
    },
    request() {
      const { granted, canAskAgain } = permission.read()
      if (!granted && canAskAgain) {
        permission.prompts++
        permission.status = permission.answer
      }
      return permission.read()
    },
  }
  return permission
}
