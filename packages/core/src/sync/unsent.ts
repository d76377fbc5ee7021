import { countQueued, readRecords, readUnsent } from '../cache'
import { ownWordsIn, type Entry, type Item } from '../items'
import { openVersion, type LocalSection, type Replica } from '../replica'
import type { NoticeDetails, RefusalReason, UnsentChange } from '../state'
import { handBack, type HandedBack } from './handingBack'

/** Whether this is an attachment whose file exists only on this phone. */
export function hasUnsentFile({ blobs }: Replica, entry: Entry | undefined): entry is Item<'attachment'> {
  return entry?.type === 'attachment' && !entry.data.removed && blobs.get(entry.data.file.id)?.uploaded === false
}

/** The attachments whose record has been sent, and whose file has not. */
async function waitingFiles(replica: Replica, section: LocalSection): Promise<Item<'attachment'>[]> {
  const waiting = [...replica.blobs.values()].filter(({ sectionId, uploaded }) => sectionId === section.id && !uploaded)
  if (waiting.length > 0) await replica.decrypting.first(section)
  const entries = [...new Set(waiting.map(({ recordId }) => section.entries.get(recordId)))]
  return entries.filter((entry) => hasUnsentFile(replica, entry)).filter(({ pending }) => !pending)
}

/** How many of this phone's changes to a section the server lacks, files included. */
export async function countUnsent(replica: Replica, section: LocalSection): Promise<number> {
  return (await waitingFiles(replica, section)).length + (await countQueued(replica.services.database, section.id))
}

async function parentOf(replica: Replica, section: LocalSection, { parentId }: Item): Promise<Item | undefined> {
  const [parent] = (await readRecords(replica.services.database, section.id, parentId ? [parentId] : [])).values()
  return openVersion(replica, section, parent?.record)
}

/** What the user entered in those changes, for them to read once the section has gone. */
export async function unsentFields(replica: Replica, section: LocalSection): Promise<UnsentChange[]> {
  const files = await waitingFiles(replica, section)
  const unsent: UnsentChange[] = files.map((file) => ({ type: file.type, data: ownWordsIn(file) }))
  const rows = await readUnsent(replica.services.database, section.id)
  for (const row of rows.filter(({ state }) => state === 'queued')) {
    const change = await handBack(replica, section, row)
    // A queued conflict copy can hold someone else's value, which lost to the user's.
    if (!change || (row.record.kind === 'conflict' && change.item.editedBy.accountId !== replica.identity.accountId))
      continue
    unsent.push({ type: change.item.type, data: ownWordsIn(change.item, change.base) })
  }
  return unsent
}

/** The notice of a change that was not taken, with what it takes to name it and to apply it again. */
export async function refusalOf(
  replica: Replica,
  section: LocalSection,
  { item, base }: HandedBack,
  reason: RefusalReason
): Promise<NoticeDetails> {
  return {
    type: 'refused',
    reason,
    item,
    before: base,
    parent: await parentOf(replica, section, item),
  }
}
