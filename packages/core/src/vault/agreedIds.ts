import { deriveId } from '@tendfold/api'
import { readRecords } from '../cache'
import type { Replica } from '../replica'
import { VaultError } from '../errors'
import type { AgreedId } from '../items'

export async function agreedIds(replica: Replica, sectionId: string, names: string[]): Promise<Map<string, AgreedId>> {
  const section = replica.sections.get(sectionId)
  if (!section) throw new VaultError('gone')
  // The ids derive from the newest key, so that someone who was removed cannot confirm a guessed name by working out
  // its id.
  const sectionSecret = deriveId('names', section.access.ring[0].key)
  const found = new Map<string, AgreedId>()
  for (let round = 0, left = names; left.length > 0; round++, left = left.filter((name) => !found.has(name))) {
    const tried = left.map((name) => {
      const secret = deriveId('name', sectionSecret, name, String(round))
      return { name, secret, id: deriveId('id', secret) }
    })
    const ids = tried.map(({ id }) => id)
    const taken = await replica.exclusive(() => readRecords(replica.services.database, section.id, ids))
    for (const { name, ...agreed } of tried) {
      if (taken.get(agreed.id)?.record.kind !== 'deleted') found.set(name, agreed)
    }
  }
  return found
}
