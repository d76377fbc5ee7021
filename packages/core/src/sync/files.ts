import { BLOB_OVERHEAD_BYTES, isApiError, MAX_BLOB_BYTES, type BlobAddress, type ListedSection } from '@tendfold/api'
import pLimit from 'p-limit'
import type { HeldBlob } from '../cache'
import { formerIdsOf, itemsOfType, UNLOADED_CONTENT, type Item } from '../items'
import { alter, alterHeld, type Replica } from '../replica'
import { VaultError } from '../errors'
import type { BlobStatus } from '../state'
import { blobsOf, filesAwaitingDeletion } from './deletions'
import { refusalOf } from './unsent'

const AT_ONCE = 3
const PROGRESS_STEP = 0.05
/**
 * Files are listed again this often even if the section's `blobMark` is unchanged, because the mark is in the server's
 * database and does not notice files lost from its folder.
 */
const RELIST_MS = 15 * 60_000

interface Transfer {
  state: 'uploading' | 'downloading'
  blob: BlobAddress
  sizeBytes: number
}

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
  const transfers: Transfer[] = []
  for (const item of deleted) {
    for (const { id, sizeBytes } of blobsOf(item).filter(({ id }) => onServer.has(id) && !replica.blobs.has(id))) {
      transfers.push({ state: 'downloading', blob: { id, sectionId: section.id, recordId: item.id }, sizeBytes })
    }
  }
  for (const item of attachments) {
    const { id: recordId, data } = item
    for (const { id, sizeBytes } of blobsOf(item).filter(({ id }) => !doomedIds.has(id))) {
      const blob = { id, sectionId: section.id, recordId }
      const held = replica.blobs.get(id)
      if (!held) {
        if (onServer.has(id)) transfers.push({ state: 'downloading', blob, sizeBytes })
      } else if (held.sectionId !== section.id) {
        continue
      } else if (!onServer.has(id) && listed.role !== 'viewer') {
        transfers.push({ state: 'uploading', blob, sizeBytes })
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

function showStatus({ store }: Replica, id: string, status: BlobStatus | undefined): void {
  const transfers = { ...store.getState().transfers }
  if (status) transfers[id] = status
  else delete transfers[id]
  store.setState({ transfers })
}

async function move(replica: Replica, { state, blob, sizeBytes }: Transfer): Promise<void> {
  let shown = -1
  const onProgress = (progress: number): void => {
    if (progress < shown + PROGRESS_STEP) return
    shown = progress
    showStatus(replica, blob.id, { state, progress })
  }
  try {
    onProgress(0)
    if (state === 'uploading') await replica.api.uploadBlob(blob, onProgress)
    // Any other size is not our file: a Wi-Fi login page, for one.
    else if ((await replica.api.downloadBlob(blob, onProgress)) !== sizeBytes + BLOB_OVERHEAD_BYTES) return
    await alter(replica, (changes) => changes.holdBlob({ ...blob, uploaded: true }))
  } catch (cause) {
    // A download that finds no room fails just as one that finds no network does.
    const isFull = state === 'downloading' && (await replica.services.files.freeBytes()) < MAX_BLOB_BYTES
    throw isFull ? new VaultError('storageFailed', { cause }) : cause
  } finally {
    shown = Infinity
    // The section may have gone, and been swept, while its file was on the way.
    replica.sweepDue ||= !replica.store.getState().sections[blob.sectionId]
    showStatus(replica, blob.id, undefined)
  }
}

/** Sends the files that the server lacks and fetches those that this phone lacks, smallest first. */
export async function syncFiles(
  replica: Replica,
  remote: RemoteBlobs,
  { sections, uploadedSince }: Listing,
  onUploaded: (blobId: string) => void
): Promise<void> {
  const holding = new Set([...replica.blobs.values()].map(({ sectionId }) => sectionId))
  const transfers: Transfer[] = []
  for (const listed of sections) {
    if (listed.blobMark !== null || holding.has(listed.id)) transfers.push(...(await plan(replica, remote, listed)))
  }
  transfers.sort((first, second) => first.sizeBytes - second.sizeBytes)

  const failures: unknown[] = []
  const limit = pLimit(AT_ONCE)
  const tryToMove = async (transfer: Transfer): Promise<void> => {
    // After a few failures the rest would fail too. The next sync tries them again.
    if (failures.length >= 2 * AT_ONCE || uploadedSince.has(transfer.blob.id)) return
    try {
      await move(replica, transfer)
      if (transfer.state === 'uploading') onUploaded(transfer.blob.id)
      // Uploading a file that the server already had does not change `blobMark`, so no new listing would show that it
      // is there.
      remote.get(transfer.blob.sectionId)?.ids.add(transfer.blob.id)
    } catch (error) {
      // The server may have lost the file since it was listed.
      if (transfer.state === 'downloading') remote.delete(transfer.blob.sectionId)
      if (!isApiError(error, 'not_found', 'forbidden')) failures.push(error)
    }
  }
  await Promise.all(transfers.map((transfer) => limit(tryToMove, transfer)))
  if (failures.length > 0) throw failures[0]
}
