import { z } from 'zod'

/*
 * Every change from a later date gives a series another part, with a full copy of its notes. So that long notes do not
 * fill the record, a stored part can hold the position of an earlier part in place of notes that are the same as that
 * one's. Only records that need it are stored so, because 0.1.0 cannot read them.
 */

export function shareNotes(parts: readonly { details: { notes: string } }[]): object[] {
  return parts.map((part, index) => {
    const first = parts.findIndex(({ details }) => details.notes === part.details.notes)
    return first < index ? { ...part, details: { ...part.details, notes: first } } : part
  })
}

const storedPartsSchema = z.array(z.looseObject({ details: z.looseObject({ notes: z.union([z.string(), z.int()]) }) }))

/** The reverse of `shareNotes`. Whatever it cannot read is passed on for the parts' own schema to refuse. */
export function spellOutNotes(stored: unknown): unknown {
  const parts = Array.isArray(stored) && stored.length > 1 && storedPartsSchema.safeParse(stored).data
  if (!parts) return stored
  return parts.map((part) => {
    const { notes } = part.details
    return typeof notes === 'string'
      ? part
      : { ...part, details: { ...part.details, notes: parts[notes]?.details.notes } }
  })
}
