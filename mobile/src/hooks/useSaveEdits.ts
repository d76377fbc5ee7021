import type { Edit, Saved } from '@tendfold/core/items'
import { useVault } from './useVault'
import { t } from '../i18n'
import { attempt, toast } from '../components/overlays'

/** Tells the user what happened, with Undo if there is anything to take back. */
export function showOutcome(outcome: string, undo?: () => Promise<unknown>): void {
  toast(outcome, undo && { label: t('common.undo'), onPress: () => attempt(undo()) })
}

/** Shows the outcome of a save. For a form, which does its own saving. */
export function useOfferUndo(sectionId: string): (saved: Saved, outcome: string) => void {
  const vault = useVault()
  return ({ undo }, outcome) => showOutcome(outcome, undo.length > 0 ? () => vault.save(sectionId, undo) : undefined)
}

/** Saves at once, and says so if that fails. Given words for the outcome, it shows them with Undo. */
export function useSaveEdits(sectionId: string): (edits: Edit[], outcome?: string) => Promise<boolean> {
  const vault = useVault()
  const offerUndo = useOfferUndo(sectionId)
  return (edits, outcome) =>
    attempt(vault.save(sectionId, edits).then((saved) => outcome !== undefined && offerUndo(saved, outcome)))
}
