import { readRecords, type JournalRow } from '../cache'
import { groupBy, type Author, type Item } from '../items'
import { coverOf, isHeld, openEntry, type LocalSection, type Replica } from '../replica'
import { openRows, type NoteEntry } from './entries'
import { foldLines, newestFirst } from './folding'
import { netChangesOf } from './netChanges'
import type { News } from './news'
import { linesOf, UNKNOWN_AUTHOR, type Present } from './recordLines'

/** The cover's author is the owner. Their name is taken from their latest edit, since it may have changed. */
function ownerOf(section: LocalSection): Author {
  let latest: Item | undefined = coverOf(section)
  for (const entry of section.entries.values()) {
    if (entry.type === 'unreadable' || entry.editedBy.accountId !== latest?.editedBy.accountId) continue
    if (entry.editedBy.name && entry.editedAt >= latest.editedAt) latest = entry
  }
  return latest?.editedBy ?? UNKNOWN_AUTHOR
}

/** These records as they are now, with all above them. It does not wait for the section to be decrypted. */
async function readWithAncestors(replica: Replica, section: LocalSection, ids: string[]): Promise<Map<string, Item>> {
  const items = new Map<string, Item>()
  for (let wanted = ids; wanted.length > 0;) {
    const rows = await readRecords(replica.services.database, section.id, wanted)
    const entries = await Promise.all([...rows.values()].map((row) => openEntry(replica, section, row)))
    const found = entries.filter((entry): entry is Item => entry !== null && entry.type !== 'unreadable')
    for (const item of found) items.set(item.id, item)
    wanted = found.flatMap(({ parentId }) => (parentId && !items.has(parentId) ? parentId : []))
  }
  return items
}

function lineOfNote({ id, note }: NoteEntry, { profileId, sectionId }: Present): News {
  const common = { key: String(id), profileId, sectionId, entryIds: [id] }
  return note.type === 'import' ? { ...common, ...note, changes: [] } : { ...common, ...note, sectionIds: [sectionId] }
}

async function linesOfSection(replica: Replica, sectionId: string, oldestFirst: JournalRow[]): Promise<News[]> {
  const section = replica.sections.get(sectionId)
  if (!section || !isHeld(replica, section)) return []
  const entries = await openRows(replica, section, oldestFirst)
  const versions = entries.filter((entry) => 'recordId' in entry)
  const ids = versions.flatMap(({ recordId, before }) => (before?.parentId ? [recordId, before.parentId] : recordId))
  let owner: Author | undefined
  const present: Present = {
    profileId: section.access.profileId,
    sectionId,
    accountId: replica.identity.accountId,
    owner: () => (owner ??= ownerOf(section)),
    content: { loaded: false, entries: await readWithAncestors(replica, section, ids) },
  }
  return [
    ...netChangesOf(versions).flatMap((change) => linesOf(change, present)),
    ...entries.flatMap((entry) => ('note' in entry ? lineOfNote(entry, present) : [])),
  ]
}

/** Turns rows, given newest first, into lines. Rows that were seen at different times never share a line. */
export async function newsOf(replica: Replica, rows: JournalRow[]): Promise<News[]> {
  const looks = groupBy([...rows].reverse(), ({ seenWith }) => String(seenWith))
  const told = [...looks.values()].map(async (seenTogether) => {
    const sections = [...groupBy(seenTogether, ({ sectionId }) => sectionId)]
    return foldLines((await Promise.all(sections.map(([id, own]) => linesOfSection(replica, id, own)))).flat())
  })
  return (await Promise.all(told)).flat().sort(newestFirst)
}
