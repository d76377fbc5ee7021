import { readRecords, type CachedRecord } from '../cache'
import { dataWithCopy, sameValue, type Item } from '../items'
import { openEntry, openVersion, type LocalSection, type Replica } from '../replica'

/** A change that could not be sent. */
export interface HandedBack {
  item: Item
  /** The server's version that it was made from, if there is one. */
  base?: Item
}

/** An unsent conflict copy may be all that is left of an edit. It is handed back as its item, had that edit won. */
async function asEditOfParent(replica: Replica, section: LocalSection, copy: Item): Promise<HandedBack> {
  const [parent] = (await readRecords(replica.services.database, section.id, [copy.parentId ?? ''])).values()
  const base = await openVersion(replica, section, parent?.confirmed ?? parent?.record)
  if (base?.type !== copy.type) return { item: copy }
  const { editedBy, editedAt } = copy
  return { base, item: { ...base, editedBy, editedAt, data: dataWithCopy(copy.type, base, copy) } as Item }
}

/** What to show of a record that will never be sent. Undefined if it holds nothing that the server's version lacks. */
export async function handBack(
  replica: Replica,
  section: LocalSection,
  unsent: CachedRecord
): Promise<HandedBack | undefined> {
  const item = await openEntry(replica, section, unsent)
  if (!item || item.type === 'unreadable' || item.type === 'dismissed') return undefined
  const change = item.isConflictCopy
    ? await asEditOfParent(replica, section, item)
    : { item, base: await openVersion(replica, section, unsent.confirmed) }
  return sameValue(change.item.data, change.base?.data) ? undefined : change
}
