import { BLOB_OVERHEAD_BYTES, MAX_BLOB_BYTES, type BlobAddress } from '@tendfold/api'
import { contexts, isNewerBlob, Sealer } from '../crypto'
import { VaultError } from '../errors'
import { alter, type Replica } from '../replica'
import type { BlobStatus } from '../state'

/** A phone reads no refusal until it has sent the whole file, so for any larger than this it asks first. */
const UNASKED_BYTES = 32 * 1024
const PROGRESS_STEP = 0.05

export interface Transfer {
  state: 'uploading' | 'downloading'
  blob: BlobAddress
  sizeBytes: number
  /** The attachment's key. */
  key: string
}

type OnProgress = (fraction: number) => void

/** The bytes are not the file that was attached. They were damaged, or are someone else's, such as a login page. */
export class BadCopy extends Error {}

async function requireGoodCopy({ services }: Replica, { blob, key }: Transfer): Promise<void> {
  try {
    const bytes = await services.files.read(blob.id)
    if (!isNewerBlob(bytes)) await new Sealer(services.cipher, key).openBlob(contexts.blob(blob.id), bytes)
  } catch (cause) {
    throw new BadCopy('The file does not open', { cause })
  }
}

async function upload(replica: Replica, transfer: Transfer, onProgress: OnProgress): Promise<void> {
  const { blob, sizeBytes } = transfer
  if (sizeBytes > UNASKED_BYTES) await replica.api.checkUpload(blob, sizeBytes + BLOB_OVERHEAD_BYTES)
  // The server keeps the first copy that replaces a lost one, so a damaged copy would shut out another phone's good one.
  if (replica.blobs.get(blob.id)?.uploaded) await requireGoodCopy(replica, transfer)
  onProgress(0)
  await replica.api.uploadBlob(blob, onProgress)
}

async function download(replica: Replica, transfer: Transfer, onProgress: OnProgress): Promise<void> {
  const { files } = replica.services
  try {
    onProgress(0)
    const size = await replica.api.downloadBlob(transfer.blob, onProgress)
    if (size !== transfer.sizeBytes + BLOB_OVERHEAD_BYTES) throw new BadCopy('The file has the wrong size')
    await requireGoodCopy(replica, transfer)
  } catch (cause) {
    replica.sweepDue ||= cause instanceof BadCopy
    // A download that finds no room fails just as one that finds no network does.
    throw (await files.freeBytes()) < MAX_BLOB_BYTES ? new VaultError('storageFailed', { cause }) : cause
  }
}

function showStatus({ store }: Replica, id: string, status: BlobStatus | undefined): void {
  const transfers = { ...store.getState().transfers }
  if (status) transfers[id] = status
  else delete transfers[id]
  store.setState({ transfers })
}

/** Sends or fetches one file, and shows its progress meanwhile. */
export async function move(replica: Replica, transfer: Transfer): Promise<void> {
  const { state, blob } = transfer
  let shown = -1
  const onProgress = (progress: number): void => {
    if (progress < shown + PROGRESS_STEP) return
    shown = progress
    showStatus(replica, blob.id, { state, progress })
  }
  try {
    await (state === 'uploading' ? upload : download)(replica, transfer, onProgress)
    await alter(replica, (changes) => changes.holdBlob({ ...blob, uploaded: true }))
  } finally {
    shown = Infinity
    // The section may have gone, and been swept, while its file was on the way.
    replica.sweepDue ||= !replica.store.getState().sections[blob.sectionId]
    showStatus(replica, blob.id, undefined)
  }
}
