import { randomUUID } from 'node:crypto'
import { extname } from 'node:path'

export function defineDocumentPicker(bridge, disk) {
  const chosen = []

  function copyIn({ name, mimeType, bytes }) {
    // iOS makes a copy of its own, which the module leaves behind.
    if (!bridge.isAndroid) disk.put(`${disk.temporary}/app-Inbox/${name}`, bytes)
    const uri = disk.put(`${disk.cache}/DocumentPicker/${randomUUID()}${extname(name)}`, bytes)
    return { uri, name, mimeType, size: bytes.length }
  }

  bridge.define('ExpoDocumentPicker', {
    getDocumentAsync: () =>
      chosen.length === 0
        ? { canceled: true, assets: null }
        : { canceled: false, assets: chosen.splice(0).map(copyIn) },
  })

  return {
    /** The user will choose this `{ name, mimeType, bytes }` next. With none, the user cancels. */
    willPick: (file) => void chosen.push(file),
  }
}
