import type { BlobFiles } from '@tendfold/core/device'
import axios from 'axios'
import { del, get, keys, set } from 'idb-keyval'
import { phoneNetwork } from './network'
import { phoneTable } from './phoneStorage'

const table = phoneTable('blobs')
const http = axios.create({ adapter: phoneNetwork })

async function stored(id: string): Promise<ArrayBuffer> {
  const buffer = await get<ArrayBuffer>(id, table)
  if (!buffer) throw new Error('No such file on this phone')
  return buffer
}

export const blobFiles: BlobFiles = {
  // `bytes` may be a view into a larger buffer. `slice` copies just its own part.
  write: (id, bytes) => set(id, bytes.slice().buffer, table),
  read: async (id) => new Uint8Array(await stored(id)),
  remove: (id) => del(id, table),
  list: () => keys<string>(table),
  freeBytes: () => navigator.storage.estimate().then(({ quota = Infinity, usage = 0 }) => quota - usage),

  async upload(id, { url, headers, onProgress }) {
    const { status, data } = await http.put<string>(url, await stored(id), {
      headers: { 'Content-Type': 'application/octet-stream', ...headers },
      responseType: 'text',
      validateStatus: () => true,
      onUploadProgress: ({ progress = 0 }) => onProgress(progress),
    })
    return { status, body: data }
  },

  async download(id, { url, headers, onProgress }) {
    const { data } = await http.get<ArrayBuffer>(url, {
      headers,
      responseType: 'arraybuffer',
      onDownloadProgress: ({ progress = 0 }) => onProgress(progress),
    })
    await set(id, data, table)
    return data.byteLength
  },
}
