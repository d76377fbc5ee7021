import { isApiError } from '@tendfold/api'
import { heldSections, type Replica } from '../../replica'
import type { Sharing } from '../../sharing'
import { listSections, type SyncEngine } from '../../sync'
import { readFile } from '../attachments'
import { attachmentsIn, decryptOwnSections, isAnyFileOnlyOn, ownSections } from './ownFiles'
import { keepProgress, peopleToInvite, replacementOf } from './progress'

export interface Leaving {
  replica: Replica
  engine: SyncEngine
  sharing: Sharing
  /** The blobs that have been seen to decrypt since launch. */
  soundBlobIds: Set<string>
}

/** Reading a damaged record or file makes the next sync fetch the server's copy, which is about to be erased. */
async function lookForDamage({ replica, soundBlobIds }: Leaving): Promise<void> {
  await decryptOwnSections(replica)
  for (const attachment of ownSections(replica).flatMap(attachmentsIn)) {
    for (const part of ['file', 'thumbnail'] as const) {
      const id = attachment.data[part]?.id
      if (!id || soundBlobIds.has(id)) continue
      if (await readFile(replica, attachment, part).catch(() => null)) soundBlobIds.add(id)
    }
  }
}

async function hasEveryRecord(replica: Replica): Promise<boolean> {
  const { sections } = await listSections(replica)
  return sections.every(
    ({ id, role, cursor }) => role !== 'owner' || replica.sections.get(id)?.position.cursor === cursor
  )
}

/** Resolves with whether the phone now has all that the server holds of the user's relatives. */
async function finishDownloading(leaving: Leaving): Promise<boolean> {
  const { replica, engine } = leaving
  await lookForDamage(leaving)
  await engine.poll()
  await engine.files.settled()
  await decryptOwnSections(replica)
  return (await hasEveryRecord(replica)) && !(await isAnyFileOnlyOn('server', replica))
}

/** Ends the shares in both directions, and resolves with whether the server lists none any more. */
async function endShares({ replica, sharing }: Leaving): Promise<boolean> {
  const addresses = Object.values(replica.store.getState().sections).flatMap(({ id, participants }) =>
    participants.map(({ shareId }) => ({ sectionId: id, shareId }))
  )
  if (addresses.length > 0) {
    await keepProgress(replica, (now) => now && { ...now, toInvite: peopleToInvite(replica, now.toInvite) })
    await sharing.removeAcross(addresses)
  }
  for (const { id, access } of heldSections(replica)) {
    // A section that could not be left is still in the list below.
    if (access.role !== 'owner') await sharing.leave(id).catch(() => undefined)
  }
  const { sections } = await listSections(replica)
  return sections.every((each) => each.role === 'owner' && each.shares.every(({ status }) => status === 'removed'))
}

async function isReadyToCopy(leaving: Leaving): Promise<boolean> {
  // Others can write until their shares have ended, so the phone reads once more after that.
  for (const step of [finishDownloading, endShares, finishDownloading]) {
    if (!(await step(leaving)) && replacementOf(leaving.replica)?.wait !== 'waived') return false
  }
  return true
}

/** Takes all that the old account has to give. It is harmless to repeat, and rejects if the server does not answer. */
export async function leaveOldAccount(leaving: Leaving): Promise<void> {
  const isReady = await isReadyToCopy(leaving).catch((error: unknown) => {
    // If a thief has erased the account, what this phone holds is all that there is.
    if (isApiError(error, 'account_erased')) return true
    throw error
  })
  await keepProgress(
    leaving.replica,
    (now) => now && (isReady ? { ...now, step: 'copying', wait: undefined } : { ...now, wait: now.wait ?? 'stalled' })
  )
}
