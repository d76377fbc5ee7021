import type { Sealed } from '@tendfold/api'
import { z } from 'zod'
import { readRecords, type CachedRecord, type NewJournalRow } from '../cache'
import { contexts } from '../crypto'
import { authorSchema, changedGroups, firstStampOf, groupBy, sameValue, stampOf, type Entry, type Item } from '../items'
import { newsRulesOf } from '../items/newsRules'
import type { Access } from './access'
import { openEntry } from './payload'
import type { LocalSection, Replica } from './replica'

const noteSchema = z.discriminatedUnion('type', [
  z.object({ type: z.enum(['joined', 'left']), name: z.string(), at: z.number() }),
  /** Stands for the items that an import added, which can be thousands. */
  z.object({ type: z.literal('import'), by: authorSchema, at: z.number(), itemIds: z.array(z.string()) }),
])

/** What the journal keeps of an event that is not a new version of one record. */
export type JournalNote = z.infer<typeof noteSchema>

interface StoredVersion {
  cached: CachedRecord
  entry: Entry | null
}

async function noteRow({ identity }: Replica, section: LocalSection, note: JournalNote): Promise<NewJournalRow> {
  const sealed = await identity.wrapper.sealJson(contexts.journalNote(section.id), note)
  return { sectionId: section.id, body: { note: sealed }, isNews: true }
}

export async function openNote({ identity }: Replica, section: LocalSection, sealed: Sealed): Promise<JournalNote> {
  return noteSchema.parse(await identity.wrapper.openJson(contexts.journalNote(section.id), sealed))
}

/** The rows for whoever has accepted or left a section, between the access list that it has and the new one. */
export async function memberRows(replica: Replica, section: LocalSection, access: Access): Promise<NewJournalRow[]> {
  const known = section.access
  if (known.role !== 'owner' || access.role !== 'owner' || access.deleted) return []
  const at = replica.services.clock.now()
  const notes = access.shares.flatMap(({ id, status, left }): JournalNote | [] => {
    const name = access.names[id] ?? known.names[id]
    if (name === undefined || status === known.shares.find((share) => share.id === id)?.status) return []
    if (status === 'accepted') return { type: 'joined', name, at }
    return left ? { type: 'left', name, at } : []
  })
  return Promise.all(notes.map((note) => noteRow(replica, section, note)))
}

function serverVersionOf(cached: CachedRecord | undefined): string | undefined {
  return (cached?.state === 'synced' ? cached.record : cached?.confirmed)?.writeId
}

/** A first sieve, so that What changed never has to read through the user's own history. */
function isByOthers({ identity }: Replica, section: LocalSection, before: Entry | null, after: Entry | null): boolean {
  if (before?.type === 'unreadable' || after?.type === 'unreadable') return false
  // Only an owner deletes.
  if (!after) return before !== null && section.access.role !== 'owner'
  if (newsRulesOf(after.type).isNews?.(before?.data, after.data) === false) return false
  const stamps = before
    ? changedGroups(before, after).map((key) => stampOf(after, key))
    : [{ by: after.editedBy }, ...Object.values(after.stamps ?? {})]
  return stamps.some(({ by }) => by.accountId !== identity.accountId)
}

/** An unsent edit that meets a deletion is handed back, so what was deleted is the server's version without it. */
function replacedBy({ record, state }: CachedRecord, held: CachedRecord | undefined): CachedRecord | undefined {
  const meetsDeletion = record.kind === 'deleted' && state === 'synced' && held?.record.kind === 'item'
  return meetsDeletion && held.confirmed ? { record: held.confirmed, state: 'synced', confirmed: null } : held
}

/** A save on this phone can carry someone else's edit to a restored item. Restoring itself brings nothing new. */
function mayCarryOthers({ identity }: Replica, before: Entry | null, after: Entry | null): boolean {
  if (!after?.pending || after.type === 'unreadable') return false
  return before !== null || after.editedBy.accountId !== identity.accountId
}

function saysTheSame(first: Entry | null, second: Entry | null): boolean {
  return !!first && !!second && 'data' in first && 'data' in second && sameValue(first.data, second.data)
}

function isImportedItem(entry: Entry | null): entry is Item {
  if (!entry || entry.type === 'unreadable' || entry.parentId !== null) return false
  return newsRulesOf(entry.type).isImport?.(undefined, entry.data) ?? false
}

function importNotes(items: Item[]): JournalNote[] {
  const byAuthor = groupBy(items, (item) => firstStampOf(item).by.accountId)
  return [...byAuthor.values()].flatMap((own) =>
    own[0] ? { type: 'import', ...firstStampOf(own[0]), itemIds: own.map(({ id }) => id) } : []
  )
}

/** The rows for versions that are about to be stored. Call it while the cache still holds the ones that they replace. */
export async function versionRows(
  replica: Replica,
  section: LocalSection,
  versions: StoredVersion[]
): Promise<NewJournalRow[]> {
  // A first download is no history of this phone's.
  const kept = section.position.complete ? versions : versions.filter(({ cached }) => cached.state === 'queued')
  const ids = kept.map(({ cached }) => cached.record.id)
  const replaced = await readRecords(replica.services.database, section.id, ids)
  const rows: NewJournalRow[] = []
  const imported: Item[] = []

  for (const { cached, entry } of kept) {
    const previous = replacedBy(cached, replaced.get(cached.record.id))
    const before = previous?.record ?? null
    if (before && (before.kind !== 'item' || before.writeId === cached.record.writeId)) continue
    const hasArrived = serverVersionOf(cached) !== serverVersionOf(previous)
    const earlier = previous ? await openEntry(replica, section, previous) : null
    // A queued edit is stored again when only its time is corrected.
    if (!hasArrived && saysTheSame(earlier, entry)) continue
    const mayBeNews = hasArrived || mayCarryOthers(replica, earlier, entry)
    const isNews = entry?.isConflictCopy || (mayBeNews && isByOthers(replica, section, earlier, entry))
    if (isNews && !before && isImportedItem(entry)) imported.push(entry)
    // An item that the user adds needs no row: the row of its first change keeps that version.
    else if (isNews || before) rows.push({ sectionId: section.id, body: { before, after: cached.record }, isNews })
  }
  return [...rows, ...(await Promise.all(importNotes(imported).map((note) => noteRow(replica, section, note))))]
}
