import type { Edit } from '@tendfold/core/vault'
import { askNameIfShared } from '../../../hooks/useOwnName'
import { useOfferUndo } from '../../../hooks/useSaveEdits'
import { useVault } from '../../../hooks/useVault'
import { useAppNavigation } from '../../../navigation/routes'

/** For a form's `onSave`: saves, offers Undo, and gives the way back. */
export function useSaveDoses(sectionId: string): (edits: Edit[], outcome: string) => Promise<(() => void) | undefined> {
  const vault = useVault()
  const navigation = useAppNavigation()
  const offerUndo = useOfferUndo(sectionId)

  return async (edits, outcome) => {
    if (edits.length === 0) return navigation.goBack
    // The others would otherwise read "Entered by someone else".
    if (!(await askNameIfShared(vault, sectionId))) return undefined
    const saved = await vault.save(sectionId, edits)
    if (saved.undo.length > 0) offerUndo(saved, outcome)
    return navigation.goBack
  }
}
