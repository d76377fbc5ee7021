import { posix } from 'node:path'
import { codedError } from './bridge'

export const toPath = (uri) => posix.resolve(decodeURIComponent(uri.replace(/^file:\/\//, '')))
export const toUri = (path) => `file://${path.split('/').map(encodeURIComponent).join('/')}`

/** The app's sandbox, which the file system, the pickers and the printer all write to. */
export function createDisk({ isAndroid }) {
  const home = isAndroid ? '/data/user/0/app' : '/var/mobile/Containers/Data/Application/APP'
  const disk = {
    cache: `${home}/${isAndroid ? 'cache' : 'Library/Caches'}`,
    documents: `${home}/${isAndroid ? 'files' : 'Documents'}`,
    temporary: `${home}/tmp`,
    freeBytes: 8e9,
    files: new Map(),
    folders: new Set(),

    makeFolder(path) {
      for (let folder = path; folder !== '/'; folder = posix.dirname(folder)) disk.folders.add(folder)
    },

    /** Writes as the system does, making folders on the way. Returns the file's address. */
    put(path, bytes) {
      disk.makeFolder(posix.dirname(path))
      disk.files.set(path, { bytes: new Uint8Array(bytes), changedAt: Date.now() })
      return toUri(path)
    },

    read(uri) {
      const file = disk.files.get(toPath(uri))
      if (!file) throw codedError('ERR_UNEXPECTED', 'No such file')
      return file.bytes.slice()
    },

    /** Whatever lies outside the documents folder is not encrypted. */
    plainFiles: () => [...disk.files.keys()].filter((path) => !path.startsWith(`${disk.documents}/`)),
  }
  for (const folder of [disk.cache, disk.documents]) disk.makeFolder(folder)
  return disk
}
