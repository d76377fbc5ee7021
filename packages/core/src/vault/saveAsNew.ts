import type { Edit, Item, Put } from '../items'
import { VaultError } from '../errors'
import type { VaultState } from '../state'
import type { Vault } from './vault'

function isRemoval({ data }: Item): boolean {
  return data.removed === true
}

/**
 * Whether a refused change can be saved as a new item. A ride, a move or visit notes cannot, because a visit has only
 * one of each.
 */
export function canSaveAsNew({ sections, contents }: VaultState, item: Item): boolean {
  const role = sections[item.sectionId]?.role
  if (!role || role === 'viewer' || item.type === 'cover' || isRemoval(item)) return false
  if (item.parentId === null) return true
  const hasParent = contents[item.sectionId]?.entries.has(item.parentId) ?? false
  return hasParent && (item.type === 'attachment' || item.type === 'question')
}

async function afresh(vault: Vault, item: Item, id: string, parentId: string | null): Promise<Edit> {
  if (item.type === 'attachment' && parentId !== null) {
    const { kind, fileName, mimeType, occurrenceDate } = item.data
    const bytes = await vault.readFile(item, 'file')
    const thumbnail = item.data.thumbnail && (await vault.readFile(item, 'thumbnail'))
    return { op: 'attach', parentId, occurrenceDate, file: { kind, fileName, mimeType, bytes, thumbnail } }
  }
  // A later import must not take the new appointment for the old one.
  const identity = item.type === 'appointment' && { salt: vault.newId(), importUid: undefined, imported: undefined }
  return { op: 'put', id, parentId: parentId ?? undefined, type: item.type, data: { ...item.data, ...identity } } as Put
}

/** Saves a refused change as a new item, along with the refused changes that belonged to it, and ends their notices. */
export async function saveAsNew(vault: Vault, noticeId: string): Promise<void> {
  const refused = vault.store.getState().notices.filter((notice) => notice.type === 'refused')
  const item = refused.find(({ id }) => id === noticeId)?.item
  if (!item) throw new VaultError('gone')
  const children = refused.filter((notice) => notice.item.parentId === item.id)

  const id = vault.newId()
  const edits = await Promise.all([
    afresh(vault, item, id, item.parentId),
    ...children.flatMap((child) => (isRemoval(child.item) ? [] : afresh(vault, child.item, vault.newId(), id))),
  ])
  await vault.save(item.sectionId, edits)
  await vault.dismissNotice(noticeId, ...children.map((child) => child.id))
}
