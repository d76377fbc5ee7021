import type { PickedFile, Pickers, PickResult } from '@tendfold/mobile/src/device/services'
import { askPermission } from './permissions'
import { phoneState } from './phoneStorage'

/** What another app has handed over, with its bytes as a `data:` address. It survives a reload, as an inbox does. */
export const inboxState = phoneState<{ file: { name: string; dataUrl: string } | null }>('inbox', { file: null })

/** Picked files that the app has not discarded, by address. On a phone these lie unencrypted in its cache. */
export const temporaryFiles = new Map<string, File>()

function toPickedFile(file: File): PickedFile {
  const uri = URL.createObjectURL(file)
  temporaryFiles.set(uri, file)
  return {
    uri,
    name: file.name,
    mimeType: file.type || 'application/octet-stream',
    sizeBytes: file.size,
    async read() {
      if (!temporaryFiles.has(uri)) throw new Error('The picked file was already discarded')
      return new Uint8Array(await file.arrayBuffer())
    },
    async discard() {
      temporaryFiles.delete(uri)
      URL.revokeObjectURL(uri)
    },
  }
}

function chooseFiles(options: { accept: string; multiple: boolean }): Promise<PickedFile[]> {
  const input = Object.assign(document.createElement('input'), { type: 'file', hidden: true, ...options })
  document.body.append(input)
  return new Promise((resolve) => {
    input.onchange = input.oncancel = () => {
      input.remove()
      resolve(Array.from(input.files ?? [], toPickedFile))
    }
    input.click()
  })
}

async function choosePictures(source: 'camera' | 'photos'): Promise<PickResult> {
  if (askPermission(source) !== 'granted') return 'denied'
  return chooseFiles({ accept: 'image/*', multiple: source === 'photos' })
}

export const pickers: Pickers = {
  camera: () => choosePictures('camera'),
  photoLibrary: () => choosePictures('photos'),
  files: () => chooseFiles({ accept: '', multiple: true }),
  // A browser never closes the page behind its file dialog.
  interruptedPhotos: async () => [],
  async openedFile() {
    const { file } = inboxState.getState()
    if (!file) throw new Error('No other app handed this file over')
    inboxState.setState({ file: null })
    const blob = await (await fetch(file.dataUrl)).blob()
    return toPickedFile(new File([blob], file.name, { type: blob.type }))
  },
}
