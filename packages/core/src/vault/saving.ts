import { attachmentsOf, MAX_ATTACHMENTS, type Item } from '../items'
import { alter, contentOf, isHeld, type Replica, type Zone } from '../replica'
import { checkFile, storeAttachment } from './attachments'
import { consequencesOf, dismissalOf } from './consequences'
import { queueDrafts, type Draft } from './drafts'
import { VaultError } from './errors'
import type { Attach, Edit } from './vault'

function changeOf({ id, parentId, type, data }: Item, fields: Record<string, unknown>): Draft {
  return { id, parentId, type, fields, seen: data }
}

function draftOf(zone: Zone, edit: Exclude<Edit, Attach>): Draft {
  switch (edit.op) {
    case 'put':
      return { id: edit.id, parentId: edit.parentId ?? null, type: edit.type, fields: edit.data, seen: null }
    case 'change':
      return changeOf(edit.seen, edit.patch)
    case 'detach':
      return zone.access.role === 'owner'
        ? { id: edit.attachment.id, deleted: true }
        : changeOf(edit.attachment, { removed: true })
    case 'dismiss':
      return dismissalOf(edit.conflictCopy)
    case 'delete':
      return { id: edit.item.id, deleted: true }
  }
}

function checkAttachments(zone: Zone, edits: Edit[], added: Attach[]): void {
  const content = contentOf(zone)
  const detached = new Set(edits.flatMap((edit) => (edit.op === 'detach' ? edit.attachment.id : [])))
  const counts = new Map<string, number>()
  for (const { parentId, occurrenceDate, file } of added) {
    checkFile(file)
    const owner = `${parentId}/${occurrenceDate}`
    const before =
      counts.get(owner) ?? attachmentsOf(content, parentId, occurrenceDate).filter(({ id }) => !detached.has(id)).length
    if (before >= MAX_ATTACHMENTS) throw new VaultError('tooManyAttachments')
    counts.set(owner, before + 1)
  }
}

/** Someone else deleted the file first, which must not hold up the rest of a form. */
function isAlreadyDetached(zone: Zone, edit: Edit): boolean {
  return edit.op === 'detach' && !zone.entries.has(edit.attachment.id) && contentOf(zone).loaded
}

export async function saveEdits(replica: Replica, sectionId: string, edits: Edit[]): Promise<void> {
  const zone = replica.zones.get(sectionId)
  if (!zone) throw new VaultError('gone')
  const added = edits.filter((edit) => edit.op === 'attach')
  if (added.length > 0) await replica.decrypting.first(zone)

  await alter(replica, async (changes) => {
    if (!isHeld(replica, zone)) throw new VaultError('gone')
    if (added.length > 0) checkAttachments(zone, edits, added)
    const drafts: Draft[] = []
    for (const edit of edits) {
      if (isAlreadyDetached(zone, edit)) continue
      drafts.push(edit.op === 'attach' ? await storeAttachment(replica, changes, zone, edit) : draftOf(zone, edit))
      drafts.push(...consequencesOf(replica, edit))
    }
    await queueDrafts(replica, changes, zone, drafts)
  })
}
