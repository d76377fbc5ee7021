import { idSchema, type Sealed } from '@tendfold/api'
import { z } from 'zod'
import type { Cipher } from '../device'
import { contexts } from './contexts'
import { randomId, randomKey, type Sealer } from './sealing'

const ringKeySchema = z.looseObject({
  id: idSchema,
  key: z.string(),
  /** How many shares had ended when this key was made. The key with the highest rank is the newest. */
  rank: z.int(),
  /**
   * The ids of those ended shares, except any that a newer key lists. The list is encrypted, so the phone believes it
   * over a server that says that a share is still live.
   */
  excludes: z.array(idSchema),
})
type RingKey = z.infer<typeof ringKeySchema>

export const keyRingSchema = z.tuple([ringKeySchema], ringKeySchema)
/** Every key that a section has had, newest first. */
export type KeyRing = z.infer<typeof keyRingSchema>

function newKey(cipher: Cipher, excludes: string[]): RingKey {
  return { id: randomId(cipher), key: randomKey(cipher), rank: excludes.length, excludes }
}

export function newRing(cipher: Cipher): KeyRing {
  return [newKey(cipher, [])]
}

/** Keeps every key of both, in an order that all devices agree on. */
export function mergeRings(ours: KeyRing, theirs: KeyRing): KeyRing {
  const merged: KeyRing = [...ours, ...theirs.filter((key) => !ours.some(({ id }) => id === key.id))]
  const [newest, ...older] = merged.sort((first, second) => second.rank - first.rank || (first.id < second.id ? -1 : 1))
  // Each ended share is listed only on the newest key. If every key kept a whole list, 200 removals would store 20,000
  // ids.
  const listed = new Set(newest.excludes)
  return [newest, ...older.map((key) => ({ ...key, excludes: key.excludes.filter((id) => !listed.has(id)) }))]
}

export function excludedShares(ring: KeyRing): Set<string> {
  return new Set(ring.flatMap((key) => key.excludes))
}

/**
 * Adds a key that these ended shares never held. If the newest key already excludes them all, the ring stays as it is.
 */
export function excludeShares(cipher: Cipher, ring: KeyRing, shareIds: string[]): KeyRing {
  const excludes = [...new Set([...excludedShares(ring), ...shareIds])]
  return excludes.length === ring[0].rank ? ring : mergeRings([newKey(cipher, excludes)], ring)
}

export function sealRing(sealer: Sealer, sectionId: string, ring: KeyRing): Promise<Sealed> {
  return sealer.sealJson(contexts.ring(sectionId), ring)
}

export async function openRing(sealer: Sealer, sectionId: string, ringBox: Sealed): Promise<KeyRing> {
  return keyRingSchema.parse(await sealer.openJson(contexts.ring(sectionId), ringBox))
}
