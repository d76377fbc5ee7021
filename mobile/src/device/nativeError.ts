/** Expo modules name most failures after their native class: `PrintIncompleteException` is `ERR_PRINT_INCOMPLETE`. */
export function hasErrorCode(error: unknown, code: string): boolean {
  return typeof error === 'object' && error !== null && 'code' in error && error.code === code
}
