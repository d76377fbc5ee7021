import { firstStampOf, type Item } from '../items'
import { blobStatusOf, type VaultState } from '../state'

/** A file that someone else attached, and that neither this phone nor the server has. */
export interface UnsentFile {
  /** `neverSent` once they no longer have the section, which only its owner can know. */
  fate: 'notSent' | 'neverSent'
  addedBy: string
}

export function unsentFileOf(
  state: VaultState,
  attachment: Item<'attachment'>,
  ownAccountId: string
): UnsentFile | undefined {
  const { sectionId, data } = attachment
  const section = state.sections[sectionId]
  const onServer = state.serverFiles?.[sectionId]?.ids
  if (!section || !onServer || onServer.has(data.file.id) || blobStatusOf(state, data.file.id)) return undefined
  const { accountId, name } = firstStampOf(attachment).by
  if (accountId === ownAccountId) return undefined
  const hasGone =
    section.role === 'owner' && !section.removing && !section.participants.some((each) => each.accountId === accountId)
  return { fate: hasGone ? 'neverSent' : 'notSent', addedBy: name }
}
