export const MIN_PASSWORD_CHARACTERS = 8
/** PDF readers cut a longer password short, and then cannot open the file. */
const MAX_PASSWORD_BYTES = 127
/** Invisible characters and emoji, which some PDF readers drop or refuse. */
const UNRELIABLE = /\p{C}|[\uFE00-\uFE0F]|[\u{10000}-\u{10FFFF}]/u

export interface PasswordProblems {
  password?: 'tooShort' | 'tooLong' | 'unusual'
  repeated?: 'different'
}

/**
 * A keyboard may add a space that nobody sees or passes on, so spaces at either end do not count.
 * "é" can be typed as one character, or as "e" and an accent. PDF readers expect the single character.
 */
export const normalizePassword = (password: string): string => password.trim().normalize('NFC')

function problemOf(password: string): PasswordProblems['password'] {
  if ([...password].length < MIN_PASSWORD_CHARACTERS) return 'tooShort'
  if (new TextEncoder().encode(password).length > MAX_PASSWORD_BYTES) return 'tooLong'
  // Some readers turn "²" into "2" and others do not, so no file would open in both.
  return UNRELIABLE.test(password) || password !== password.normalize('NFKC') ? 'unusual' : undefined
}

export function checkPassword(typed: string, repeated: string): PasswordProblems {
  const password = normalizePassword(typed)
  return { password: problemOf(password), repeated: normalizePassword(repeated) === password ? undefined : 'different' }
}
