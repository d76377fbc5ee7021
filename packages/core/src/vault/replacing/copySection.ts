import type { LiveRecord, WireRecord } from '@tendfold/api'
import * as cache from '../../cache'
import { contexts, newRing, Sealer, type Identity, type KeyRing } from '../../crypto'
import type { Cipher, Statement } from '../../device'
import { inBatches } from '../../pacing'
import { openNote, type LocalSection, type OwnerAccess, type Replica } from '../../replica'
import type { Rename } from './renaming'

/** So that a long section is never in memory as plain text all at once. */
const ENCRYPTED_AT_ONCE = 100

export interface Move {
  replica: Replica
  /** The new account. */
  identity: Identity
  rename: Rename
}

type Reseal = <Stored extends WireRecord>(record: Stored) => Promise<Stored>

/** Gives the function that moves a record to the section's new id and key. It rejects if the record does not decrypt. */
function resealing(cipher: Cipher, rename: Rename, section: LocalSection, [newKey]: KeyRing): Reseal {
  const openers = new Map(section.access.ring.map(({ id, key }) => [id, new Sealer(cipher, key)]))
  const sealer = new Sealer(cipher, newKey.key)

  async function reseal({ sealed, ...header }: LiveRecord): Promise<LiveRecord> {
    const opener = openers.get(header.keyId)
    if (!opener) throw new Error('The record’s key is not in the ring')
    const context = contexts.record(section.id, header)
    // The payload is not parsed as an item, so that what a newer app wrote goes along whole.
    const payload = rename(await opener.openJson(context, sealed))
    return { ...rename(header), keyId: newKey.id, sealed: await sealer.sealJson(rename(context), payload) }
  }
  return async (record) => (record.kind === 'deleted' ? rename(record) : { ...record, ...(await reseal(record)) })
}

/** Leaves out the rows that do not decrypt, since no key could be changed for them. */
async function copyEach<Row>(rows: Row[], copy: (row: Row) => Promise<Row>): Promise<Row[]> {
  const copies: Row[] = []
  for (const batch of inBatches(rows, ENCRYPTED_AT_ONCE)) {
    for (const result of await Promise.allSettled(batch.map(copy))) {
      if (result.status === 'fulfilled') copies.push(result.value)
    }
  }
  return copies
}

async function copyJournal(
  { replica, identity, rename }: Move,
  section: LocalSection,
  reseal: Reseal
): Promise<Statement> {
  async function copyBody(body: cache.JournalBody): Promise<cache.JournalBody> {
    if ('after' in body) return { before: body.before && (await reseal(body.before)), after: await reseal(body.after) }
    const note = rename(await openNote(replica, section, body.note))
    return { note: await identity.wrapper.sealJson(contexts.journalNote(rename(section.id)), note) }
  }
  const rows = await copyEach(
    await cache.readWholeJournal(replica.services.database, section.id),
    async ({ body, ...row }) => ({
      ...rename(row),
      body: JSON.stringify(await copyBody(JSON.parse(body) as cache.JournalBody)),
    })
  )
  return cache.putWholeJournal(rows)
}

/** The statements that store a section under the new account: its records, its journal and its Recently deleted. */
export async function copySection(
  move: Move,
  section: LocalSection,
  zoneName: string
): Promise<{ statements: Statement[]; unreadableCount: number }> {
  const { replica, identity, rename } = move
  const { cipher, database } = replica.services
  const [id, profileId, ring] = [rename(section.id), rename(section.access.profileId), newRing(cipher)]
  const access: OwnerAccess = { role: 'owner', profileId, zoneName, ring, mark: null, shares: [], names: {} }
  const reseal = resealing(cipher, rename, section, ring)

  const held = await cache.readAfter(database, section.id)
  // To sync, the new account is like a server that has lost everything, so what was synced is replayed.
  const records = await copyEach<cache.CachedRecord>(held, async ({ record, state }) => ({
    record: await reseal(record),
    state: state === 'queued' ? 'queued' : 'replay',
    confirmed: null,
  }))
  const deleted = await copyEach<cache.DeletedRecord>(
    await cache.readAllDeleted(database, section.id),
    async (row) => ({
      ...row,
      record: await reseal(row.record),
      confirmed: null,
    })
  )

  const statements = [
    cache.putSection({
      id,
      access: await identity.wrapper.sealJson(contexts.local(id), access),
      position: { cursor: null, lastWriteCursor: null, complete: true },
    }),
    ...cache.putRecords(id, records),
    ...deleted.map((row) => cache.putDeleted(id, row)),
    await copyJournal(move, section, reseal),
  ]
  return { statements, unreadableCount: held.length - records.length }
}
