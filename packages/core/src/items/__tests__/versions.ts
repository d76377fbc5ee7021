import { expect } from 'vitest'
import { merge, revisedVersion, type ItemType, type Version } from '..'

export const person = (name: string) => ({ accountId: name.toLowerCase(), name })

export const added = (data: object, name = 'Olga', at = 1): Version => ({
  data: { ...data },
  editedBy: person(name),
  editedAt: at,
})

let saves = 0

export function edited(type: ItemType, version: Version, name: string, at: number, patch: object) {
  const data = JSON.parse(JSON.stringify({ ...version.data, ...patch }))
  return revisedVersion(type, version, data, { by: person(name), at, id: `save-${++saves}` })
}

/** Merges in both orders, since the result must not depend on who syncs first. */
export function merged(type: ItemType, base: Version | undefined, first: Version, second: Version) {
  const [one, other] = [merge(type, base, first, second), merge(type, base, second, first)]
  expect(other.version.data).toEqual(one.version.data)
  expect(other.lost).toEqual(one.lost)
  return one
}
