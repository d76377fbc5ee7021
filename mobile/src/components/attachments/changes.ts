import type { Item } from '@tendfold/core/items'
import type { Edit, NewFile } from '@tendfold/core/vault'
import { t } from '../../i18n'
import { ExplainedError } from '../../i18n/describeError'

export interface UnsavedFile {
  id: string
  /** A function, since a form compares and copies its values in depth and must not walk through the bytes. */
  file(): NewFile
}

/** What a form does to its item's attachments when it is saved. */
export interface AttachmentChanges {
  added: readonly UnsavedFile[]
  removed: readonly Item<'attachment'>[]
  /** True while picked files are still being processed, and so are not yet in `added`. */
  preparing: boolean
}

export const NO_ATTACHMENT_CHANGES: AttachmentChanges = { added: [], removed: [], preparing: false }

/** Throws while files are being prepared, so that the form stays open and none is left behind. */
export function attachmentEdits(changes: AttachmentChanges, parentId: string): Edit[] {
  if (changes.preparing) throw new ExplainedError(t('attachments.stillPreparing'))
  return [
    ...changes.removed.map((attachment): Edit => ({ op: 'detach', attachment })),
    ...changes.added.map(({ file }): Edit => ({ op: 'attach', parentId, file: file() })),
  ]
}
