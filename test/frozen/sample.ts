import { createHash } from 'node:crypto'
import { join } from 'node:path'
import { isKindItem, titleOf, type Edit, type SectionKind } from '@tendfold/core/items'
import initSqlJs from 'sql.js'
import { createSqlJsDatabase } from '../../dev/src/standIns/sqlJsDatabase'
import { words } from '../../packages/core/src/calendar/__tests__/content'
import { openDevice, type Device } from '../support/device'
import { createNetwork } from '../support/network'

export const FROZEN = join(import.meta.dirname, '../../dev/frozen')

export const REMINDER_WORDS = { ...words, privateDueTitle: 'Due', describeDue: (sort, title) => `${sort}: ${title}` }

export function pathsOf(release: string) {
  const at = (name: string) => join(FROZEN, release, name)
  return {
    folder: at(''),
    facts: at('sample.json'),
    cache: at('phone.sqlite'),
    phoneBlobs: at('phone-blobs'),
    dump: at('server.sql'),
    serverBlobs: at('server-blobs'),
  }
}

/** An invitation names its server, so the phone knows it by one name whichever port it has. */
export function connectTo(url: string) {
  return Object.assign(createNetwork('http://frozen.invalid'), { url }).connect
}

/** A phone on an SQLite file that the caller holds, and with no key. `relaunch` opens it. */
export async function phoneWithCache(options: Parameters<typeof openDevice>[0], file?: Uint8Array) {
  const phone = await openDevice(options)
  const sqlite = new (await initSqlJs()).Database(file)
  phone.services = { ...phone.services, database: createSqlJsDatabase(sqlite) }
  phone.secureStore.clear()
  return Object.assign(phone, { sqlite })
}

/** All that a phone can show, by id: relatives, and each record with the hashes of its decrypted files. */
export async function readWhole({ vault }: Device) {
  const whole: Record<string, object> = {}
  for (const sectionId of Object.keys(vault.store.getState().sections)) {
    await vault.load(sectionId)
    for (const entry of vault.store.getState().contents[sectionId]!.entries.values()) {
      const files = []
      for (const part of ['file', 'thumbnail'] as const) {
        if (entry.type === 'attachment' && entry.data[part]) files.push(await vault.readFile(entry, part))
      }
      const { type, parentId, isConflictCopy, pending, data } = entry
      const hashes = files.map((bytes) => createHash('sha256').update(bytes).digest('hex'))
      whole[entry.id] = { sectionId, type, parentId, isConflictCopy, pending, data, hashes }
    }
  }
  for (const relative of vault.store.getState().relatives) whole[relative.id] = relative
  // A sample lists participants as 0.1.0 showed them, without their accounts.
  const asListed = (key, value) => (key === 'participants' ? value.map(({ accountId, ...shown }) => shown) : value)
  return JSON.parse(JSON.stringify(whole, asListed))
}

/** One of Ruth's sections on a phone, decrypted. */
export async function sectionOn({ vault }: Device, kind: SectionKind) {
  const relative = vault.store.getState().relatives.find(({ displayName }) => displayName === 'Ruth')!
  const section = relative.sections[kind]!
  await vault.load(section.id)
  const content = () => vault.store.getState().contents[section.id]!
  const nameOf = (entry) => (isKindItem(entry) ? titleOf(entry) : entry.data.parts?.[0].details.title)
  return {
    id: section.id,
    content,
    /** As the schedule's functions take it. */
    dated: () => ({ relative, section, content: content() }),
    item: (name: string) =>
      [...content().entries.values()].find((entry) => !entry.isConflictCopy && nameOf(entry) === name),
    save: (...edits: Edit[]) => vault.save(section.id, edits),
  }
}
