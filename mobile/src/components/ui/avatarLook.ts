import type { ToneName } from '../../constants/theme'

const TONES: ToneName[] = ['primary', 'directory', 'medical', 'documents', 'tasks', 'financial']
const COURTESY_TITLE = /^(dr|mr|mrs|ms|rev|prof)\.?\s+/i

const lettersOf = (name: string): string[] => [...name.normalize().trim().replace(COURTESY_TITLE, '')]

/** The first letter or digit, past any quote, bracket or emoji. */
export function initialOf(name: string): string | undefined {
  return lettersOf(name)
    .find((letter) => /[\p{L}\p{N}]/u.test(letter))
    ?.toUpperCase()
}

/** A name's own color or, if that is taken, the next free one. */
export function toneOf(name: string, taken: readonly ToneName[] = []): ToneName {
  const own = lettersOf(name).reduce((sum, letter) => sum + letter.charCodeAt(0), 1) % TONES.length
  return [...TONES.slice(own), ...TONES].find((tone) => !taken.includes(tone)) ?? 'primary'
}

/** Colors for people listed together. A color repeats only when all have been used. */
export function distinctTones(names: readonly string[]): ToneName[] {
  const tones: ToneName[] = []
  for (const name of names) tones.push(toneOf(name, tones.slice(1 - TONES.length)))
  return tones
}
