import { isApiError, type ListedSection } from '@tendfold/api'
import pLimit from 'p-limit'
import type { HeldBlob } from '../cache'
import { formerIdsOf, itemsOfType, UNLOADED_CONTENT, type Item } from '../items'
import { alterHeld, type Replica } from '../replica'
import { VaultError } from '../errors'
import { causeOf, Postponed, type Backoff } from './backoff'
import { blobsOf, filesAwaitingDeletion } from './deletions'
import { noteServerFiles } from './serverFiles'
import { BadCopy, move, type Transfer } from './transfers'
import { refusalOf } from './unsent'

const AT_ONCE = 3
/** After this many files in a row find no server, or no room on the phone, the rest wait for the next sync. */
const MAX_FAILED_IN_A_ROW = 2 * AT_ONCE
/**
 * Files are listed again this often even if the section's `blobMark` is unchanged, because the mark is in the server's
 * database and does not notice files lost from its folder.
 */
const RELIST_MS = 15 * 60_000

export interface Listing {
  sections: ListedSection[]
  /** Blobs that arrived after the server was asked, so that the list does not show them. */
  uploadedSince: Set<string>
}

/** The blobs that the server had, by section id. */
export type RemoteBlobs = Map<string, { mark: string; listedAt: number; ids: Set<string> }>

async function remoteIds(replica: Replica, remote: RemoteBlobs, { id, blobMark }: ListedSection): Promise<Set<string>> {
  if (blobMark === null) return new Set()
  const now = replica.services.clock.now()
  const known = remote.get(id)
  if (known?.mark === blobMark && Math.abs(now - known.listedAt) < RELIST_MS) return known.ids
  const ids = new Set(await replica.api.listBlobs(id))
  remote.set(id, { mark: blobMark, listedAt: now, ids })
  return ids
}

/** Whether a blob is still noted as waiting, or as belonging to the deleted record that this one restores. */
function isUnsettled(held: HeldBlob | undefined, attachment: Item<'attachment'>): boolean {
  return !!held && (!held.uploaded || formerIdsOf(attachment).includes(held.recordId))
}

/** Compares the files that a section refers to with those on this phone and on the server. */
async function plan(replica: Replica, remote: RemoteBlobs, listed: ListedSection): Promise<Transfer[]> {
  const section = replica.sections.get(listed.id)
  if (!section) return []
  await replica.decrypting.last(section)
  const content = replica.store.getState().contents[section.id] ?? UNLOADED_CONTENT
  const attachments = itemsOfType(content, 'attachment').filter(({ data, pending }) => !data.removed && !pending)
  const deleted = (await replica.exclusive(() => filesAwaitingDeletion(replica, section))).map(
    (each) => each.attachment
  )
  const doomedIds = new Set(deleted.flatMap(blobsOf).map(({ id }) => id))
  // A restored attachment keeps its blobs' ids, and deleting them did not change `blobMark`. So a listing from before
  // the deletion would say that the server has them.
  const isRestoring = attachments.some(
    (item) => item.data.firstId && blobsOf(item).some(({ id }) => isUnsettled(replica.blobs.get(id), item))
  )
  if (isRestoring) remote.delete(section.id)
  const onServer = await remoteIds(replica, remote, listed)
  noteServerFiles(replica, listed, onServer)
  const transfers: Transfer[] = []
  for (const item of deleted) {
    for (const { id, sizeBytes } of blobsOf(item).filter(({ id }) => onServer.has(id) && !replica.blobs.has(id))) {
      const blob = { id, sectionId: section.id, recordId: item.id }
      transfers.push({ state: 'downloading', blob, sizeBytes, key: item.data.key })
    }
  }
  for (const item of attachments) {
    const { id: recordId, data } = item
    for (const { id, sizeBytes } of blobsOf(item).filter(({ id }) => !doomedIds.has(id))) {
      const blob = { id, sectionId: section.id, recordId }
      const held = replica.blobs.get(id)
      if (!held) {
        if (onServer.has(id)) transfers.push({ state: 'downloading', blob, sizeBytes, key: data.key })
      } else if (held.sectionId !== section.id) {
        continue
      } else if (!onServer.has(id) && listed.role !== 'viewer') {
        transfers.push({ state: 'uploading', blob, sizeBytes, key: data.key })
      } else if (isUnsettled(held, item)) {
        // The server has the file, or the user is now a viewer and cannot send it. Either way it stops showing as
        // waiting. It is still sent if they become an editor again.
        await alterHeld(replica, section, async (changes) => {
          changes.holdBlob({ ...blob, uploaded: true })
          if (!held.uploaded && !onServer.has(id) && id === data.file.id)
            changes.notify(section, await refusalOf(replica, section, { item }, 'viewOnly'))
        })
      }
    }
  }
  return transfers
}

/** A file's own status tells of these failures, and the exchange of records tells whether the server is in reach. */
function isQuiet(error: unknown): boolean {
  return error instanceof BadCopy || isApiError(error, 'unreachable', 'not_found', 'forbidden')
}

/**
 * Sends the files that the server lacks and fetches those that this phone lacks. The smallest go first, and those that
 * have failed go last.
 */
export async function syncFiles(
  replica: Replica,
  remote: RemoteBlobs,
  { sections, uploadedSince }: Listing,
  backoff: Backoff,
  onUploaded: (blobId: string) => void
): Promise<void> {
  const holding = new Set([...replica.blobs.values()].map(({ sectionId }) => sectionId))
  const transfers: Transfer[] = []
  const failures: unknown[] = []
  for (const listed of sections.filter(({ id, blobMark }) => blobMark !== null || holding.has(id))) {
    try {
      transfers.push(...(await plan(replica, remote, listed)))
    } catch (error) {
      failures.push(error)
    }
  }
  const failureCount = ({ blob }: Transfer): number => backoff.failureCount(blob.id)
  transfers.sort((first, second) => failureCount(first) - failureCount(second) || first.sizeBytes - second.sizeBytes)

  let failedInARow = 0
  const limit = pLimit(AT_ONCE)
  const tryToMove = async (transfer: Transfer): Promise<void> => {
    if (failedInARow >= MAX_FAILED_IN_A_ROW || uploadedSince.has(transfer.blob.id)) return
    try {
      await backoff.attempt(transfer.blob.id, () => move(replica, transfer))
      failedInARow = 0
      if (transfer.state === 'uploading') onUploaded(transfer.blob.id)
      // Uploading a file that the server already had does not change `blobMark`, so no new listing would show that it
      // is there.
      remote.get(transfer.blob.sectionId)?.ids.add(transfer.blob.id)
    } catch (error) {
      failures.push(causeOf(error))
      if (error instanceof Postponed) return
      // The server may have lost the file since it was listed.
      if (transfer.state === 'downloading') remote.delete(transfer.blob.sectionId)
      if (isApiError(error, 'unreachable', 'rate_limited') || error instanceof VaultError) failedInARow++
    }
  }
  await Promise.all(transfers.map((transfer) => limit(tryToMove, transfer)))
  const failure = failures.find((error) => !isQuiet(error))
  if (failure) throw failure
}
