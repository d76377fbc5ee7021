import { VaultError } from '../errors'
import {
  followId,
  idUnder,
  isTakenOff,
  putBack,
  UNLOADED_CONTENT,
  type Attach,
  type Change,
  type Edit,
  type Item,
  type Put,
  type SectionContent,
} from '../items'
import type { RefusalNotice, Section } from '../state'
import type { Vault } from './vault'

/** What a refused change would be saved to now. */
export interface RefusalTarget {
  /** The item that it was meant for, as it is today. */
  current?: Item
  /** What that item belongs to. */
  parent?: Item
  /** What `saveAgain` would do, if the user may. */
  action?: 'apply' | 'saveAsNew'
}

export function refusalTargetOf(section: Section | undefined, content: SectionContent, item: Item): RefusalTarget {
  const parent = followId(content, item.parentId ?? '')
  const current =
    (item.isConflictCopy ? parent : followId(content, item.id)) ??
    followId(content, (parent && idUnder(parent, item)) ?? '')
  const role = section?.role ?? 'viewer'
  if (role === 'viewer' || item.id === item.sectionId || item.isConflictCopy) return { current, parent }
  // Until the section is decrypted, an item that exists could be taken for deleted, and be added a second time.
  if (!content.loaded) return { current, parent }
  if (current || (parent && !isTakenOff(item))) return { current, parent, action: 'apply' }
  return { parent, action: item.parentId === null ? 'saveAsNew' : undefined }
}

async function loadRefusalTarget(vault: Vault, item: Item): Promise<RefusalTarget> {
  await vault.load(item.sectionId)
  const { sections, contents } = vault.store.getState()
  return refusalTargetOf(sections[item.sectionId], contents[item.sectionId] ?? UNLOADED_CONTENT, item)
}

/** Merges the refused fields into the item, as if they had just been saved from a form that was open all along. */
function applyTo(current: Item, { item, before }: RefusalNotice): Put | Change {
  const { id, parentId } = current
  const { firstId } = current.data
  if (!before)
    return { op: 'put', id, parentId: parentId ?? undefined, type: item.type, data: { ...item.data, firstId } } as Put
  const seen = { ...before, id, parentId, data: { ...before.data, firstId } } as Item
  return putBack(seen, { data: { ...item.data, firstId } })
}

async function addUnder(vault: Vault, parent: Pick<Item, 'id' | 'data'>, item: Item): Promise<Put | Attach> {
  if (item.type !== 'attachment') {
    const id = idUnder(parent, item) ?? vault.newId()
    return { op: 'put', id, parentId: parent.id, type: item.type, data: { ...item.data, firstId: undefined } } as Put
  }
  const { kind, fileName, mimeType, occurrenceDate } = item.data
  const bytes = await vault.readFile(item, 'file')
  const thumbnail = item.data.thumbnail && (await vault.readFile(item, 'thumbnail'))
  return { op: 'attach', parentId: parent.id, occurrenceDate, file: { kind, fileName, mimeType, bytes, thumbnail } }
}

async function editFor(
  vault: Vault,
  notice: RefusalNotice,
  { current, parent }: RefusalTarget
): Promise<Put | Change | Attach | undefined> {
  return current ? applyTo(current, notice) : parent && addUnder(vault, parent, notice.item)
}

/** The edits that make a new item like this one, with these children. */
export async function addAsNew(vault: Vault, item: Item, children: Item[]): Promise<[Put, ...Edit[]]> {
  // Neither a link nor a later import must take the new item for the old one.
  const { firstId, salt, importUid, imported, ...fields } = item.data
  const data = salt === undefined ? fields : { ...fields, salt: vault.newId() }
  const put = { op: 'put', id: vault.newId(), type: item.type, data } as Put
  const added = children.filter((child) => !isTakenOff(child)).map((child) => addUnder(vault, put, child))
  return [put, ...(await Promise.all(added))]
}

/**
 * Saves a refused change again, and ends its notice. It goes to its item if that exists. Otherwise it makes a new one,
 * along with the refused changes that belonged to it.
 */
export async function saveAgain(vault: Vault, noticeId: string): Promise<void> {
  const refused = vault.store.getState().notices.filter((notice) => notice.type === 'refused')
  const notice = refused.find(({ id }) => id === noticeId)
  if (!notice) throw new VaultError('gone')
  const { item } = notice
  const target = await loadRefusalTarget(vault, item)
  if (!target.action) throw new VaultError('gone')

  const along = target.action === 'saveAsNew' ? refused.filter((other) => other.item.parentId === item.id) : []
  const children = along.map((other) => other.item)
  const edit = await editFor(vault, notice, target)
  await vault.save(item.sectionId, edit ? [edit] : await addAsNew(vault, item, children))
  await vault.dismissNotice(noticeId, ...along.map(({ id }) => id))
}

/**
 * Applies a change that met a deletion, if its item is back or if it was itself the Undo of taking something off. Nobody
 * has looked at it again, so it keeps its author and its time. It resolves with whether it did.
 */
export async function saveIfDeletionIsUndone(vault: Vault, notice: RefusalNotice): Promise<boolean> {
  const { item, before } = notice
  const target = await loadRefusalTarget(vault, item)
  const { current, parent, action } = target
  const isBack = current !== undefined || (parent !== undefined && parent.id !== item.parentId)
  const wasUndo = before !== undefined && isTakenOff(before) && !isTakenOff(item)
  if (!action || !(isBack || wasUndo)) return false

  const edit = isBack && (await editFor(vault, notice, target))
  await vault.save(item.sectionId, [edit ? { ...edit, original: item } : { op: 'reattach', child: item }])
  await vault.dismissNotice(notice.id)
  return true
}
