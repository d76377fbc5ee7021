// expo-file-system in memory. As on a phone: folders are not made for you, deleting what is missing throws, a moved
// file changes its address, and a download writes straight to its destination.
import { posix } from 'node:path'
import { vi } from 'vitest'

export const Paths = { cache: '/cache', document: '/document' }
const files = new Map()
const folders = new Set()
export const network = { download: vi.fn(), upload: vi.fn() }

export function resetDisk() {
  files.clear()
  folders.clear()
  folders.add(Paths.cache).add(Paths.document)
}

export const pathsOnDisk = () => [...files.keys()].sort()

export function putOnDisk(path, bytes = Uint8Array.of(1), changedAt = Date.now()) {
  new Directory(posix.dirname(path)).create({ idempotent: true, intermediates: true })
  files.set(path, { bytes, changedAt })
  return path
}

class Entry {
  constructor(...parts) {
    this.uri = posix.join(...parts.map((part) => part.uri ?? part))
  }
  get name() {
    return posix.basename(this.uri)
  }
  get exists() {
    return files.has(this.uri) || folders.has(this.uri)
  }
  requireParent() {
    if (!folders.has(posix.dirname(this.uri))) throw new Error('No such folder')
  }
  delete() {
    if (!this.exists) throw new Error('Nothing to delete')
    for (const store of [files, folders]) {
      for (const path of store.keys()) if (`${path}/`.startsWith(`${this.uri}/`)) store.delete(path)
    }
  }
}

export class Directory extends Entry {
  create({ idempotent, intermediates } = {}) {
    if (this.exists && !idempotent) throw new Error('Already exists')
    if (!intermediates) this.requireParent()
    for (let path = this.uri; path !== '/'; path = posix.dirname(path)) folders.add(path)
  }
  list() {
    if (!this.exists) throw new Error('No such folder')
    return [...folders, ...pathsOnDisk()]
      .filter((path) => posix.dirname(path) === this.uri)
      .map((path) => (folders.has(path) ? new Directory(path) : new File(path)))
  }
}

export class File extends Entry {
  static createDownloadTask = (url, destination, options) => ({
    downloadAsync: async () => network.download(url, destination, { sessionType: 'background', ...options }),
    release() {},
  })
  type = ''
  get size() {
    return files.get(this.uri)?.bytes.length ?? 0
  }
  get lastModified() {
    return files.get(this.uri)?.changedAt ?? null
  }
  get contentUri() {
    return `content:/${this.uri}`
  }
  write(bytes) {
    this.requireParent()
    if (Buffer.byteLength(this.name) > 255) throw new Error('Name too long')
    putOnDisk(this.uri, bytes.slice())
  }
  async bytes() {
    if (!this.exists) throw new Error('No such file')
    return files.get(this.uri).bytes
  }
  async move(destination, { overwrite } = {}) {
    if (destination.exists && !overwrite) throw new Error('Already exists')
    destination.write(await this.bytes())
    this.delete()
    this.uri = destination.uri
  }
  async upload(url, options) {
    return network.upload(url, await this.bytes(), { httpMethod: 'POST', sessionType: 'background', ...options })
  }
}
