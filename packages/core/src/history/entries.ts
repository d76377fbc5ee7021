import type { WireRecord } from '@tendfold/api'
import type { JournalBody, JournalRow } from '../cache'
import type { Item } from '../items'
import { openEntry, openNote, type JournalNote, type LocalSection, type Replica } from '../replica'

type Place = Pick<JournalRow, 'id' | 'seenWith'>

/** A record went from one version to the next. `before` is null if it is new, and `after` if it was deleted. */
export interface VersionEntry extends Place {
  recordId: string
  at: number
  before: Item | null
  after: Item | null
}

export interface NoteEntry extends Place {
  note: JournalNote
}

/** A row of the journal, decrypted. */
export type JournalEntry = VersionEntry | NoteEntry

async function openOrThrow(replica: Replica, section: LocalSection, record: WireRecord | null): Promise<Item | null> {
  const entry = record && (await openEntry(replica, section, { record, state: 'synced', confirmed: null }))
  if (entry?.type === 'unreadable') throw new Error('A version in the journal cannot be read')
  return entry
}

async function openRow(replica: Replica, section: LocalSection, row: JournalRow): Promise<JournalEntry> {
  const { id, seenWith } = row
  const body = JSON.parse(row.body) as JournalBody
  if ('note' in body) return { id, seenWith, note: await openNote(replica, section, body.note) }
  const before = await openOrThrow(replica, section, body.before)
  const after = await openOrThrow(replica, section, body.after)
  return { id, seenWith, recordId: body.after.id, at: body.after.updatedAt, before, after }
}

const opened = new WeakMap<JournalRow, JournalEntry>()

/** Decrypts rows of one section, and leaves out any that is damaged. */
export async function openRows(replica: Replica, section: LocalSection, rows: JournalRow[]): Promise<JournalEntry[]> {
  const unopened = rows.filter((row) => !opened.has(row))
  await Promise.allSettled(unopened.map(async (row) => opened.set(row, await openRow(replica, section, row))))
  return rows.flatMap((row) => opened.get(row) ?? [])
}
