import { z } from 'zod'
import { fingerprintOf } from '../../items'

/** How many added lines to look for in long notes. Each guess costs a hash, which is slow on a phone. */
const MOST_LINES = { above: 4, below: 20, between: 40 }
const plainFingerprintSchema = z.union([z.string(), z.array(z.string())])

/** What the notes may have been before someone added lines above or below them, or one line in between. */
function* earlierForms(notes: string): Generator<string, void> {
  const lines = notes.split('\n')
  for (let above = 0; above <= MOST_LINES.above; above++) {
    for (let below = 0; below <= MOST_LINES.below && above + below < lines.length; below++) {
      yield lines.slice(above, lines.length - below).join('\n')
    }
  }
  for (let added = 1; added < Math.min(lines.length - 1, MOST_LINES.between); added++) {
    yield lines.filter((_, index) => index !== added).join('\n')
  }
}

/**
 * The notes that the last file gave, or '' if there is no telling. Short ones are their own fingerprint. Long ones are
 * known only by a hash, so they are looked for in the family's notes.
 */
function formerNotes(ours: string, fingerprint: string): string {
  if (/^["[]/.test(fingerprint)) return [plainFingerprintSchema.parse(JSON.parse(fingerprint))].flat().join('\n')
  for (const form of earlierForms(ours)) {
    // A series has a fingerprint of a list of notes, and a single date has one of its own text.
    if (fingerprintOf([form]) === fingerprint || fingerprintOf(form) === fingerprint) return form
  }
  return ''
}

/**
 * The file's new notes, and under them every line that the family added or reworded. `fingerprint` is that of the
 * notes in the last file, whose lines go.
 */
export function mergeNotes(ours: string, theirs = '', fingerprint = '[]'): string {
  const fromFiles = new Set(`${formerNotes(ours, fingerprint)}\n${theirs}`.split('\n').map((line) => line.trim()))
  const own = ours.split('\n').filter((line) => line.trim() === '' || !fromFiles.has(line.trim()))
  const ownText = own.join('\n').replace(/\n{3,}/g, '\n\n')
  return `${theirs}\n\n${ownText.trim()}`.trim()
}
