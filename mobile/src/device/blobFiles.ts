import type { BlobFiles } from '@tendfold/core/device'
import { Directory, File, Paths } from 'expo-file-system'
import { deleteIfPresent, discardTemporary } from './temporaryFiles'
import { writeWhole } from './writeWhole'

/** iOS's default, a background session, waits for a network instead of failing. */
const SESSION_TYPE = 'foreground'

/** The total is -1 when the server does not give it. */
function fraction(done: number, total: number): number {
  return total > 0 ? Math.min(done / total, 1) : 0
}

export function createBlobFiles(): BlobFiles {
  const stored = new Directory(Paths.document, 'blobs')
  const unfinished = new Directory(Paths.document, 'unfinished-blobs')
  let partialCount = 0
  discardTemporary(unfinished)

  /** A write or download can stop halfway, so a file gets its name only once it is whole. */
  async function storeWhole(id: string, fill: (partial: File) => unknown): Promise<void> {
    for (const folder of [stored, unfinished]) folder.create({ idempotent: true })
    const partialName = `${id}.${++partialCount}`
    try {
      const partial = new File(unfinished, partialName)
      await fill(partial)
      await partial.move(new File(stored, id), { overwrite: true })
    } finally {
      // A new `File` is needed here: after a move, the old one points at the stored file.
      discardTemporary(new File(unfinished, partialName))
    }
  }

  return {
    write: (id, bytes) => storeWhole(id, (partial) => writeWhole(partial, bytes)),
    read: async (id) => new File(stored, id).bytes(),
    remove: async (id) => deleteIfPresent(new File(stored, id)),
    list: async () => (stored.exists ? stored.list().map((file) => file.name) : []),
    freeBytes: async () => Paths.availableDiskSpace,

    async upload(id, { url, headers, onProgress }) {
      const { status, body } = await new File(stored, id).upload(url, {
        httpMethod: 'PUT',
        headers,
        sessionType: SESSION_TYPE,
        onProgress: ({ bytesSent, totalBytes }) => onProgress(fraction(bytesSent, totalBytes)),
      })
      return { status, body }
    },

    async download(id, { url, headers, onProgress }) {
      await storeWhole(id, (partial) => {
        // On Android a task waits 60 seconds for more data, where `downloadFileAsync` gives up after 10.
        const task = File.createDownloadTask(url, partial, {
          headers,
          sessionType: SESSION_TYPE,
          onProgress: ({ bytesWritten, totalBytes }) => onProgress(fraction(bytesWritten, totalBytes)),
        })
        return task.downloadAsync().finally(() => task.release())
      })
      return new File(stored, id).size
    },
  }
}
