import { basename } from 'node:path'
import { toPath } from './disk'

export function defineSharing(bridge, disk) {
  const sharedFiles = []

  bridge.define('ExpoSharing', {
    shareAsync(uri, { mimeType }) {
      sharedFiles.push({ name: basename(toPath(uri)), mimeType, bytes: disk.read(uri) })
    },
  })

  return sharedFiles
}
