/** One record's content, before encryption. */
export const MAX_RECORD_BYTES = 64 * 1024
/** One attached file, before encryption. */
export const MAX_FILE_BYTES = 25 * 1024 * 1024

export const NONCE_BYTES = 12
export const TAG_BYTES = 16
/** A stored blob is a format byte, the nonce, the ciphertext and the tag. */
export const BLOB_OVERHEAD_BYTES = 1 + NONCE_BYTES + TAG_BYTES
export const MAX_BLOB_BYTES = MAX_FILE_BYTES + BLOB_OVERHEAD_BYTES

export const MAX_BATCH_WRITES = 500
/** A batch or a page is closed once its ciphertext passes this many characters. */
export const MAX_BATCH_CHARS = 1024 * 1024
export const MAX_PAGE_RECORDS = 3 * MAX_BATCH_WRITES
/** The ciphertext that the answer to one batch may carry back, in the versions that its writes met. */
export const MAX_ANSWER_CHARS = 3 * MAX_BATCH_CHARS

/** A batch or page that is limited to less than a full batch is closed after less ciphertext too, in proportion. */
export function charsAllowedFor(recordLimit: number): number {
  return Math.ceil(MAX_BATCH_CHARS * Math.min(1, recordLimit / MAX_BATCH_WRITES))
}

/** How many earlier write ids a version remembers. */
export const MAX_BASES = 32

export const INVITATION_DAYS = 7
/**
 * Invitations to one section, ended ones included. Ending a share adds a key to the section's key ring, and the whole
 * ring has to fit in one encrypted value.
 */
export const MAX_SHARES = 200
/**
 * Shares in one access list. After a restore, the owner's phone and the server can each hold shares that the other
 * lacks, so this leaves room for both lists together.
 */
export const MAX_LISTED_SHARES = 500

/** How long the server holds a request for changes. Many proxies, and iOS, give up after a minute of silence. */
export const MAX_HOLD_MS = 45_000
/** More changes than this are left for a sync to read, in pages that fit the link. */
export const MAX_LIVE_RECORDS = 20
