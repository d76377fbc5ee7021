import { revisedVersion, type ItemType, type Version } from '..'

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
