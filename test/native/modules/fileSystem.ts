import { posix } from 'node:path'
import { reachServer } from '../wire'
import { codedError, createEmitter } from './bridge'
import { toPath, toUri } from './disk'

const MAX_NAME_BYTES = 255

export function defineFileSystem(bridge, disk) {
  const { files, folders } = disk

  function requireParent(path) {
    if (!folders.has(posix.dirname(path))) throw codedError('ERR_UNABLE_TO_CREATE', 'No such folder')
  }

  function write(uri, bytes) {
    const path = toPath(uri)
    requireParent(path)
    if (Buffer.byteLength(posix.basename(path)) > MAX_NAME_BYTES) throw codedError('ERR_UNEXPECTED', 'Name too long')
    // Android writes as much as fits, and reports nothing.
    if (bytes.length > disk.freeBytes && !bridge.isAndroid) throw codedError('ERR_UNEXPECTED', 'No space left')
    disk.put(path, bytes.subarray(0, disk.freeBytes))
  }

  function remove({ exists, uri }) {
    if (!exists) throw codedError('ERR_UNABLE_TO_DELETE', 'Nothing to delete')
    for (const store of [files, folders]) {
      for (const path of [...store.keys()]) if (`${path}/`.startsWith(`${toPath(uri)}/`)) store.delete(path)
    }
  }

  class Entry {
    constructor(uri) {
      this.uri = uri
    }
    validatePath() {
      if (!bridge.isAndroid && !this.uri.startsWith('file://')) throw codedError('ERR_UNEXPECTED', 'Not a file address')
    }
  }

  class FileSystemFile extends Entry {
    get exists() {
      return files.has(toPath(this.uri))
    }
    get size() {
      return files.get(toPath(this.uri))?.bytes.length ?? 0
    }
    get lastModified() {
      return files.get(toPath(this.uri))?.changedAt ?? null
    }
    get contentUri() {
      return bridge.isAndroid ? this.uri.replace('file://', 'content://') : undefined
    }
    write(bytes) {
      write(this.uri, bytes)
    }
    bytes() {
      return disk.read(this.uri)
    }
    move(destination, { overwrite } = {}) {
      if (destination.exists && !overwrite) throw codedError('ERR_DESTINATION_ALREADY_EXISTS')
      requireParent(toPath(destination.uri))
      disk.put(toPath(destination.uri), disk.read(this.uri))
      remove(this)
      this.uri = destination.uri
    }
    delete() {
      remove(this)
    }
  }

  class FileSystemDirectory extends Entry {
    constructor(uri) {
      super(uri.replace(/\/?$/, '/'))
    }
    get exists() {
      return folders.has(toPath(this.uri))
    }
    create({ idempotent, intermediates } = {}) {
      if (this.exists && !idempotent) throw codedError('ERR_UNABLE_TO_CREATE', 'It already exists')
      if (!intermediates) requireParent(toPath(this.uri))
      disk.makeFolder(toPath(this.uri))
    }
    listAsRecords() {
      if (!this.exists) throw codedError('ERR_UNEXPECTED', 'No such folder')
      return [...folders, ...files.keys()]
        .filter((path) => posix.dirname(path) === toPath(this.uri))
        .map((path) => ({ uri: toUri(path), isDirectory: folders.has(path) }))
    }
    delete() {
      remove(this)
    }
  }

  class NetworkTask {
    constructor() {
      Object.assign(this, createEmitter())
    }
    release() {}
  }

  class FileSystemUploadTask extends NetworkTask {
    async start(url, file, { httpMethod, headers }) {
      const body = disk.read(file.uri)
      const response = await reachServer(url, { method: httpMethod, headers, body })
      this.emit('progress', { bytesSent: body.length, totalBytes: body.length })
      return { status: response.status, body: await response.text(), headers: Object.fromEntries(response.headers) }
    }
  }

  class FileSystemDownloadTask extends NetworkTask {
    async start(url, destination, { headers }) {
      const response = await reachServer(url, { headers })
      if (!response.ok) throw codedError('ERR_UNABLE_TO_DOWNLOAD', `HTTP ${response.status}`)
      const body = new Uint8Array(await response.arrayBuffer())
      if (body.length > disk.freeBytes) throw codedError('ERR_UNABLE_TO_DOWNLOAD', 'No space left')
      write(destination.uri, body)
      this.emit('progress', { bytesWritten: body.length, totalBytes: body.length })
      return destination.uri
    }
  }

  const members = {
    cacheDirectory: `${toUri(disk.cache)}/`,
    documentDirectory: `${toUri(disk.documents)}/`,
    get availableDiskSpace() {
      return disk.freeBytes
    },
    FileSystemFile,
    FileSystemDirectory,
    FileSystemUploadTask,
    FileSystemDownloadTask,
  }
  bridge.define('FileSystem', members, ['bytes', 'move', 'start'])
}
