import type { BlobFiles } from '@tendfold/core/device'
import { Directory, File, Paths } from 'expo-file-system'
import { deleteIfPresent, discardTemporary } from './temporaryFiles'
import { writeWhole } from './writeWhole'

/** The total is -1 when the server does not give it. */
function fraction(done: number, total: number): number {
  return total > 0 ? Math.min(done / total, 1) : 0
}

export function createBlobFiles(): BlobFiles {
  const stored = new Directory(Paths.document, 'blobs')
  const unfinished = new Directory(Paths.document, 'unfinished-blobs')
  let draftCount = 0
  discardTemporary(unfinished)

  /** A write or download can stop halfway, so a file gets its name only once it is whole. */
  async function storeWhole(id: string, fill: (draft: File) => unknown): Promise<void> {
    for (const folder of [stored, unfinished]) folder.create({ idempotent: true })
    const draftName = `${id}.${++draftCount}`
    try {
      const draft = new File(unfinished, draftName)
      await fill(draft)
      await draft.move(new File(stored, id), { overwrite: true })
    } finally {
      // By name: a moved `File` points at its new place.
      discardTemporary(new File(unfinished, draftName))
    }
  }

  return {
    write: (id, bytes) => storeWhole(id, (draft) => writeWhole(draft, bytes)),
    read: async (id) => new File(stored, id).bytes(),
    remove: async (id) => deleteIfPresent(new File(stored, id)),
    list: async () => (stored.exists ? stored.list().map((file) => file.name) : []),
    freeBytes: async () => Paths.availableDiskSpace,

    async upload(id, { url, headers, onProgress }) {
      const { status, body } = await new File(stored, id).upload(url, {
        httpMethod: 'PUT',
        headers,
        // iOS's default, a background session, waits for a network instead of failing.
        sessionType: 'foreground',
        onProgress: ({ bytesSent, totalBytes }) => onProgress(fraction(bytesSent, totalBytes)),
      })
      return { status, body }
    },

    async download(id, { url, headers, onProgress }) {
      await storeWhole(id, (draft) =>
        File.downloadFileAsync(url, draft, {
          headers,
          onProgress: ({ bytesWritten, totalBytes }) => onProgress(fraction(bytesWritten, totalBytes)),
        })
      )
      return new File(stored, id).size
    },
  }
}
