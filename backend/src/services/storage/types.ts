import type { Readable } from 'node:stream'

export interface FileKey {
  sectionId: string
  fileId: string
}

export interface OpenFile {
  size: number
  stream: Readable
}

/** Where encrypted files live. A key is written once. A missing file is never an error; any other failure rejects. */
export interface BlobStore {
  /** Stores the whole file or nothing. Resolves with its size once it would survive a power cut. */
  write(key: FileKey, chunks: AsyncIterable<Uint8Array>): Promise<number>
  open(key: FileKey): Promise<OpenFile | undefined>
  has(key: FileKey): Promise<boolean>
  /** The ids of a section's whole files. */
  list(sectionId: string): Promise<string[]>
  /** Also removes what an interrupted write left behind. */
  remove(key: FileKey): Promise<void>
  /** Rejects unless the store can be written to. */
  check(): Promise<void>
}
