import type { Edit, Saved } from '@tendfold/core/items'
import { useVault } from './useVault'
import { t } from '../i18n'
import { attempt, toast } from '../components/overlays'

/** Shows the outcome of a save, with Undo if there is anything to take back. For a form, which does its own saving. */
export function useOfferUndo(sectionId: string): (saved: Saved, outcome: string) => void {
  const vault = useVault()
  return ({ undo }, outcome) => {
    const action = { label: t('common.undo'), onPress: () => attempt(vault.save(sectionId, undo)) }
    toast(outcome, undo.length > 0 ? action : undefined)
  }
}

/** Saves at once, and says so if that fails. Given words for the outcome, it shows them with Undo. */
export function useSaveEdits(sectionId: string): (edits: Edit[], outcome?: string) => Promise<boolean> {
  const vault = useVault()
  const offerUndo = useOfferUndo(sectionId)
  return (edits, outcome) =>
    attempt(vault.save(sectionId, edits).then((saved) => outcome !== undefined && offerUndo(saved, outcome)))
}
