import { ApiError, isApiError, type SectionPage } from '@tendfold/api'
import { serially, type SerialTask } from '../pacing'
import type { Replica } from '../replica'
import type { SyncProblem } from '../state'
import { MINUTE_MS } from '../time'
import { Backoff, causeOf } from './backoff'
import { syncFiles, type Listing, type RemoteBlobs } from './files'
import { LastListing } from './lastListing'
import { applyLivePages } from './livePages'
import { Portions } from './portions'
import { syncRecords, type Pace } from './records'
import { watchForRest } from './rest'
import { sweepFiles } from './sweep'

const LONGEST_SECTION_WAIT_MS = 5 * MINUTE_MS
const LONGEST_FILE_WAIT_MS = 60 * MINUTE_MS

export interface SyncEngine {
  records: SerialTask
  /** Runs `records`, sending what was just saved before anything else. */
  syncAfterSave(): Promise<void>
  /** Runs `records` when nobody has asked for it, so sections that keep failing are left to wait. */
  poll(): Promise<void>
  /** A poll for when the server would have told of any news. It lists the sections only if the phone has a reason. */
  pollUnlessAtRest(): Promise<void>
  /** Takes in what a held request brought, and syncs if that is not enough. */
  receive(pages: SectionPage[] | null): Promise<void>
  /** Lets the files that keep failing try again in the next run. */
  endFileWaits(): void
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
  /** What the next run is for. With neither, it only does the work that follows an exchange. */
  let isExchangeDue = false
  const livePages: SectionPage[] = []
  let isAtRest = async (): Promise<boolean> => false

  const { clock } = replica.services
  const fileBackoff = new Backoff(clock, LONGEST_FILE_WAIT_MS)
  const pace: Pace = {
    portions: new Portions(clock, noteReached),
    backoff: new Backoff(clock, LONGEST_SECTION_WAIT_MS),
    lastListing: new LastListing(clock),
  }

  /** On a slow link a sync takes minutes, and the app must not say "offline" all that time. */
  function noteReached(): void {
    if (recordProblem !== 'unreachable') return
    recordProblem = null
    report()
  }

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
    fileProblem = await syncFiles(replica, remote, listing, fileBackoff, noteUpload).then(() => null, problemOf)
    report()
  })

  async function exchange(): Promise<void> {
    isAtRest = watchForRest(replica)
    nextUploads = new Set()
    const { sections, failures } = await syncRecords(replica, pace)
    listing = { uploadedSince: nextUploads, sections }
    void files.run()
    if (failures.length > 0) throw causeOf(failures[0])
    if (await tidy()) await exchange()
  }

  async function catchUp(): Promise<void> {
    try {
      const pages = livePages.splice(0)
      const mustExchange = isExchangeDue || recordProblem !== null
      isExchangeDue = false
      if (mustExchange || !(await applyLivePages(replica, pages))) return await exchange()
      void files.run()
      if (await tidy()) await exchange()
    } catch (error) {
      if (!isApiError(error, 'account_erased')) throw error
      await onErased()
    }
  }

  const records = serially(async () => {
    if (replica.store.getState().closed) return
    recordProblem = await catchUp().then(() => null, problemOf)
    if (recordProblem === null) noteSynced()
    report()
    void sweep.run()
  })

  function poll(): Promise<void> {
    isExchangeDue = true
    return records.run()
  }

  function runNow(): Promise<void> {
    pace.backoff.endWaits()
    return poll()
  }

  return {
    records: { ...records, run: runNow },
    poll,
    pollUnlessAtRest: async () => ((await isAtRest().catch(() => false)) ? records.run() : poll()),
    receive(pages) {
      if (!pages) return poll()
      livePages.push(...pages)
      return records.run()
    },
    endFileWaits: () => fileBackoff.endWaits(),
    syncAfterSave() {
      pace.lastListing.noteSave()
      return runNow()
    },
    files,
    sweep,
  }
}
