import { isTakenOff, memoize, UNLOADED_CONTENT, type Edit, type SectionContent } from '../../items'
import { saveIfDeletionIsUndone } from '../saveAgain'
import type { Vault } from '../vault'

/** A step that fails, as while a file is still on its way, is tried again after the next sync. */
const notYet = (): boolean => false

const deletionsOfTakenOff = memoize((content: SectionContent): Edit[] =>
  [...content.entries.values()].filter(isTakenOff).map((item) => ({ op: 'delete', item }))
)

async function deleteTakenOff(vault: Vault): Promise<boolean> {
  let hasSaved = false
  for (const { id, role } of Object.values(vault.store.getState().sections)) {
    const edits = role === 'owner' ? deletionsOfTakenOff(vault.store.getState().contents[id] ?? UNLOADED_CONTENT) : []
    if (edits.length > 0 && (await vault.save(id, edits).catch(notYet))) hasSaved = true
  }
  return hasSaved
}

/** A change that met a deletion is applied once its item is back, so that deleting and undoing loses nobody's edit. */
async function followRestored(vault: Vault): Promise<boolean> {
  let hasSaved = false
  for (const notice of vault.store.getState().notices) {
    if (notice.type !== 'refused' || (notice.reason !== 'deleted' && notice.reason !== 'deletedHere')) continue
    if (await saveIfDeletionIsUndone(vault, notice).catch(notYet)) hasSaved = true
  }
  return hasSaved
}

/** Acts on the removals and restores that a sync brought. It resolves with whether it saved anything. */
export async function tidyAfterSync(vault: Vault): Promise<boolean> {
  const hasDeleted = await deleteTakenOff(vault)
  return (await followRestored(vault)) || hasDeleted
}
