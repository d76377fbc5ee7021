import { VaultError } from '../errors'
import type { Edit, Saved } from '../items'
import type { Vault } from '../vault'
import { editsFor } from './merge/edits'
import { findImported } from './merge/versions'
import { eachPaced, batchStarts } from './pacing'
import type { ImportCandidate } from './preview'

const BATCH_LENGTH = 100

/**
 * Saves all of the chosen appointments or none. It merges them again, since a sync may have changed the calendar while
 * the preview was open. Undo takes back what the import overwrote, and leaves the appointments that it added whole.
 */
export async function saveImport(
  vault: Vault,
  sectionId: string,
  candidates: readonly ImportCandidate[]
): Promise<Saved> {
  const content = vault.store.getState().contents[sectionId]
  if (!content) throw new VaultError('gone')
  const edits: Edit[] = []
  for (const start of batchStarts(candidates.length, BATCH_LENGTH)) {
    const batch = candidates.slice(start, start + BATCH_LENGTH)
    const ids = await vault.agreedIds(
      sectionId,
      batch.map(({ key }) => key)
    )
    await eachPaced(batch, ({ key, incoming }) => {
      const stored = findImported(content, incoming)
      const idIfNew = ids.get(key) ?? { id: vault.newId(), secret: vault.newId() }
      edits.push(...editsFor(incoming, { stored, content, idIfNew }).edits)
    })
  }
  const { undo } = edits.length > 0 ? await vault.save(sectionId, edits) : { undo: [] }
  return {
    undo: undo.filter((edit) => edit.op === 'change' && content.entries.has(edit.seen.parentId ?? edit.seen.id)),
  }
}
