/** Expo modules name a failure after its native class: `EventNotFoundException` is `ERR_EVENT_NOT_FOUND`. */
export function hasErrorCode(error: unknown, code: string): boolean {
  return typeof error === 'object' && error !== null && 'code' in error && error.code === code
}
