import type { BlobFiles } from '@tendfold/core/device'

/** A phone's encrypted files, kept in memory and moved with fetch. */
export function createMemoryFiles(): BlobFiles {
  const files = new Map<string, Uint8Array>()

  async function read(id: string) {
    const bytes = files.get(id)
    if (!bytes) throw new Error(`There is no file ${id}`)
    return new Uint8Array(bytes)
  }

  return {
    read,
    async write(id, bytes) {
      files.set(id, new Uint8Array(bytes))
    },
    async remove(id) {
      files.delete(id)
    },
    list: async () => [...files.keys()],
    freeBytes: async () => Infinity,
    async upload(id, { url, headers, onProgress }) {
      const response = await fetch(url, { method: 'PUT', headers, body: await read(id) })
      onProgress(1)
      return { status: response.status, body: await response.text() }
    },
    async download(id, { url, headers, onProgress }) {
      const response = await fetch(url, { headers })
      const bytes = new Uint8Array(await response.arrayBuffer())
      if (!response.ok) throw new Error(`The download got status ${response.status}`)
      files.set(id, bytes)
      onProgress(1)
      return bytes.length
    },
  }
}
