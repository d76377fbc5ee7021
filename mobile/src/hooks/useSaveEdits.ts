import { undoEdits } from '@tendfold/core/calendar'
import { UNLOADED_CONTENT } from '@tendfold/core/items'
import type { Edit } from '@tendfold/core/vault'
import { useVault } from './useVault'
import { t } from '../i18n'
import { attempt, toast } from '../components/overlays'

/** Saves at once, and says so if that fails. Given words for the outcome, it shows them with Undo. */
export function useSaveEdits(sectionId: string): (edits: Edit[], outcome?: string) => Promise<boolean> {
  const vault = useVault()
  return async (edits, outcome) => {
    const isSaved = await attempt(vault.save(sectionId, edits))
    if (isSaved && outcome !== undefined) {
      const undo = undoEdits(vault.store.getState().contents[sectionId] ?? UNLOADED_CONTENT, edits)
      toast(outcome, { label: t('common.undo'), onPress: () => attempt(vault.save(sectionId, undo)) })
    }
    return isSaved
  }
}
