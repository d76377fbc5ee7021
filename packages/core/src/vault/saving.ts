import { attachmentsOf, MAX_ATTACHMENTS, type Attach, type Edit, type Item, type Saved } from '../items'
import { alter, contentOf, isHeld, reopenCopy, type Replica, type LocalSection } from '../replica'
import { checkFile, storeAttachment } from './attachments'
import { consequencesOf, dismissalOf } from './consequences'
import { restoreDeleted } from './deleted/restoring'
import { undoOf } from './undo'
import { queueWrites, type Write } from './writes'
import { VaultError } from '../errors'

function changeOf({ id, parentId, type, data }: Item, fields: Record<string, unknown>): Write {
  return { id, parentId, type, fields, seen: data }
}

function writeOf(section: LocalSection, edit: Exclude<Edit, { op: 'attach' | 'reopen' | 'restore' }>): Write {
  switch (edit.op) {
    case 'put':
      return { id: edit.id, parentId: edit.parentId ?? null, type: edit.type, fields: edit.data, seen: null }
    case 'change':
      return changeOf(edit.seen, edit.patch)
    case 'detach':
      return section.access.role === 'owner'
        ? { id: edit.attachment.id, deleted: true }
        : changeOf(edit.attachment, { removed: true })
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

export async function saveEdits(replica: Replica, sectionId: string, edits: Edit[]): Promise<Saved> {
  const section = replica.sections.get(sectionId)
  if (!section) throw new VaultError('gone')
  const added = edits.filter((edit) => edit.op === 'attach')
  if (added.length > 0 || edits.some(({ op }) => op === 'restore')) await replica.decrypting.first(section)

  let undo: Edit[] = []
  await alter(replica, async (changes) => {
    if (!isHeld(replica, section)) throw new VaultError('gone')
    for (const { file } of added) checkFile(file)
    if (added.length > 0) checkRoom(section, edits, added)
    const writes: Write[] = []
    for (const edit of edits) {
      if (isAlreadyDetached(section, edit)) continue
      if (edit.op === 'restore') {
        const item = await restoreDeleted(replica, changes, section, edit.id)
        if (item?.type === 'attachment') checkRoom(section, edits, [{ ...item.data, parentId: item.parentId ?? '' }])
        continue
      }
      if (edit.op === 'reopen') await reopenCopy(replica, changes, section, edit.conflictCopy)
      else if (edit.op === 'attach') writes.push(await storeAttachment(replica, changes, section, edit))
      else writes.push(writeOf(section, edit))
      writes.push(...consequencesOf(replica, edit))
    }
    const deletedIds = writes.flatMap((write) => (write.deleted ? write.id : []))
    undo = undoOf(edits, await queueWrites(replica, changes, section, writes), deletedIds)
  })
  return { undo }
}
