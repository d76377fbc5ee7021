import { attachmentsOf, followId, MAX_ATTACHMENTS, type Attach, type Edit, type Item, type Saved } from '../items'
import { alter, contentOf, isHeld, reopenCopy, type Replica, type LocalSection } from '../replica'
import { checkFile, storeAttachment } from './attachments'
import { consequencesOf, dismissalOf } from './consequences'
import { restoreDeleted } from './deleted/restoring'
import { undoOf } from './undo'
import { queueWrites, type ItemWrite, type Write } from './writes'
import { VaultError } from '../errors'

function changeOf({ id, parentId, type, data }: Item, fields: Record<string, unknown>): ItemWrite {
  return { id, parentId, type, fields, seen: data }
}

/** The item under the id that it has now, if it was deleted and restored while the user was looking at it. */
function followed(section: LocalSection, seen: Item): Item {
  const current = section.entries.has(seen.id) ? undefined : followId(contentOf(section), seen.id)
  return current ? { ...seen, id: current.id, parentId: current.parentId } : seen
}

function writeOf(section: LocalSection, edit: Exclude<Edit, { op: 'attach' | 'reopen' | 'restore' }>): Write {
  switch (edit.op) {
    case 'put':
      return {
        id: edit.id,
        parentId: edit.parentId ?? null,
        type: edit.type,
        fields: edit.data,
        seen: null,
        original: edit.original,
      }
    case 'change':
      return { ...changeOf(followed(section, edit.seen), edit.patch), original: edit.original, base: edit.seen }
    case 'detach':
      return section.access.role === 'owner'
        ? { id: edit.attachment.id, deleted: true }
        : changeOf(edit.attachment, { removed: true })
    case 'reattach':
      return changeOf(followed(section, edit.child), { removed: undefined })
    case 'dismiss':
      return dismissalOf(edit.conflictCopy)
    case 'delete':
      return { id: edit.item.id, deleted: true }
  }
}

function checkRoom(section: LocalSection, edits: Edit[], added: Pick<Attach, 'parentId' | 'occurrenceDate'>[]): void {
  const content = contentOf(section)
  const detached = new Set(edits.flatMap((edit) => (edit.op === 'detach' ? edit.attachment.id : [])))
  const counts = new Map<string, number>()
  for (const { parentId, occurrenceDate } of added) {
    const owner = `${parentId}/${occurrenceDate}`
    const before =
      counts.get(owner) ?? attachmentsOf(content, parentId, occurrenceDate).filter(({ id }) => !detached.has(id)).length
    if (before >= MAX_ATTACHMENTS) throw new VaultError('tooManyAttachments')
    counts.set(owner, before + 1)
  }
}

/** True if someone else has deleted the file already. The rest of the form must still be saved. */
function isAlreadyDetached(section: LocalSection, edit: Edit): boolean {
  return edit.op === 'detach' && !section.entries.has(edit.attachment.id) && contentOf(section).loaded
}

/** The deleted record that an edit brings back, if it does. */
function restoredBy(section: LocalSection, edit: Edit): { id: string; lastVersion?: Item } | undefined {
  if (edit.op === 'restore') return edit
  const isDeleted = edit.op === 'reattach' && !followId(contentOf(section), edit.child.id)
  return isDeleted ? { id: edit.child.id, lastVersion: edit.child } : undefined
}

export async function saveEdits(replica: Replica, sectionId: string, edits: Edit[]): Promise<Saved> {
  const section = replica.sections.get(sectionId)
  if (!section) throw new VaultError('gone')
  const added = edits.filter((edit) => edit.op === 'attach')
  if (edits.some(({ op }) => op === 'attach' || op === 'reattach' || op === 'restore'))
    await replica.decrypting.first(section)

  let undo: Edit[] = []
  await alter(replica, async (changes) => {
    if (!isHeld(replica, section)) throw new VaultError('gone')
    for (const { file } of added) checkFile(file)
    if (added.length > 0) checkRoom(section, edits, added)
    const writes: Write[] = []
    for (const edit of edits) {
      if (isAlreadyDetached(section, edit)) continue
      const deleted = restoredBy(section, edit)
      if (deleted) {
        const item = await restoreDeleted(replica, changes, section, deleted.id, deleted.lastVersion)
        if (item?.type === 'attachment') checkRoom(section, edits, [{ ...item.data, parentId: item.parentId ?? '' }])
        continue
      }
      if (edit.op === 'reopen') await reopenCopy(replica, changes, section, edit.conflictCopy)
      else if (edit.op === 'attach') writes.push(await storeAttachment(replica, changes, section, edit))
      else if (edit.op !== 'restore') writes.push(writeOf(section, edit))
      writes.push(...consequencesOf(replica, edit))
    }
    const deletedIds = writes.flatMap((write) => (write.deleted ? write.id : []))
    undo = undoOf(edits, await queueWrites(replica, changes, section, writes), deletedIds)
  })
  return { undo }
}
