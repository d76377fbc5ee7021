import type { LocalSection, Replica } from '../replica'
import { isLeavingAccount } from '../state'

/**
 * Whether a section is about to be copied to a new account, because the recovery code is being replaced. A thief may
 * control the old account, so the phone sends it none of the section's edits, and takes none of its deletions.
 */
export function isBeingMoved({ store }: Replica, { access }: LocalSection): boolean {
  return access.role === 'owner' && isLeavingAccount(store.getState().settings.replacement)
}
