import { ApiError, isApiError } from '@tendfold/api'
import { serially, type SerialTask } from '../pacing'
import type { Replica } from '../replica'
import type { SyncProblem } from '../state'
import { MINUTE_MS } from '../time'
import { syncFiles, type Listing, type RemoteBlobs } from './files'
import { syncRecords } from './records'
import { sweepFiles } from './sweep'

export interface SyncEngine {
  records: SerialTask
  /** Runs beside `records`, so that a large file never holds up a small edit. */
  files: SerialTask
  sweep: SerialTask
}

function problemOf(error: unknown): SyncProblem {
  return error instanceof ApiError ? error.code : 'device'
}

/** `tidy` follows each exchange of records, and resolves with whether it saved anything that must be sent too. */
export function createSyncEngine(
  replica: Replica,
  onErased: () => Promise<void>,
  tidy: () => Promise<boolean>
): SyncEngine {
  const remote: RemoteBlobs = new Map()
  let listing: Listing = { sections: [], uploadedSince: new Set() }
  let nextUploads = new Set<string>()
  let recordProblem: SyncProblem | null = null
  let fileProblem: SyncProblem | null = null

  function report(): void {
    const syncProblem = recordProblem ?? fileProblem
    if (syncProblem !== replica.store.getState().syncProblem) replica.store.setState({ syncProblem })
  }

  /** To the minute, so that most polls leave the store alone. */
  function noteSynced(): void {
    const syncedAt = Math.floor(replica.services.clock.now() / MINUTE_MS) * MINUTE_MS
    if (syncedAt !== replica.store.getState().syncedAt) replica.store.setState({ syncedAt })
  }

  function noteUpload(blobId: string): void {
    listing.uploadedSince.add(blobId)
    nextUploads.add(blobId)
  }

  // A file that cannot be deleted now is ciphertext, and the next sweep tries again.
  const sweep = serially(() => sweepFiles(replica).catch(() => undefined))

  const files = serially(async () => {
    fileProblem = await syncFiles(replica, remote, listing, noteUpload).then(
      () => null,
      (error: unknown) => (isApiError(error, 'unreachable') ? null : problemOf(error))
    )
    report()
  })

  async function exchange(): Promise<void> {
    try {
      nextUploads = new Set()
      listing = { uploadedSince: nextUploads, sections: await syncRecords(replica) }
      void files.run()
      if (await tidy()) await exchange()
    } catch (error) {
      if (!isApiError(error, 'account_erased')) throw error
      await onErased()
    }
  }

  const records = serially(async () => {
    if (replica.store.getState().closed) return
    recordProblem = await exchange().then(() => null, problemOf)
    if (recordProblem === null) noteSynced()
    report()
    void sweep.run()
  })

  return { records, files, sweep }
}
