import { idSchema, type Sealed } from '@tendfold/api'
import { z } from 'zod'
import type { Cipher } from '../device'
import { places } from './places'
import { randomId, randomKey, type Sealer } from './sealing'

const ringKeySchema = z.looseObject({
  id: idSchema,
  key: z.string(),
  /** The shares that had ended when it was made. Being encrypted, this list outranks what the server says of them. */
  excludes: z.array(idSchema),
})
export type RingKey = z.infer<typeof ringKeySchema>

export const keyRingSchema = z.tuple([ringKeySchema], ringKeySchema)
/** Every key that a section has had, newest first. */
export type KeyRing = z.infer<typeof keyRingSchema>

function newKey(cipher: Cipher, excludes: string[]): RingKey {
  return { id: randomId(cipher), key: randomKey(cipher), excludes }
}

export function newRing(cipher: Cipher): KeyRing {
  return [newKey(cipher, [])]
}

/** Keeps every key of both, in an order that all devices agree on. */
export function mergeRings(ours: KeyRing, theirs: KeyRing): KeyRing {
  const merged: KeyRing = [...ours, ...theirs.filter((key) => !ours.some(({ id }) => id === key.id))]
  return merged.sort(
    (first, second) => second.excludes.length - first.excludes.length || (first.id < second.id ? -1 : 1)
  )
}

export function excludedShares(ring: KeyRing): Set<string> {
  return new Set(ring.flatMap((key) => key.excludes))
}

/** Adds a key, unless the newest is already one that no ended share has held. */
export function excludeShares(cipher: Cipher, ring: KeyRing, shareIds: string[]): KeyRing {
  const excludes = [...new Set([...excludedShares(ring), ...shareIds])]
  return excludes.length === ring[0].excludes.length ? ring : [newKey(cipher, excludes), ...ring]
}

export function sealRing(sealer: Sealer, sectionId: string, ring: KeyRing): Promise<Sealed> {
  return sealer.sealJson(places.ring(sectionId), ring)
}

export async function openRing(sealer: Sealer, sectionId: string, ringBox: Sealed): Promise<KeyRing> {
  return keyRingSchema.parse(await sealer.openJson(places.ring(sectionId), ringBox))
}
