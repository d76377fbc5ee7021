import { getDocumentAsync } from 'expo-document-picker'
import { File } from 'expo-file-system'
import * as ImagePicker from 'expo-image-picker'
import { hasErrorCode } from './nativeError'
import { openedFile } from './openedFile'
import type { PickedFile, Pickers } from './services'
import { discardInboxCopies, discardTemporary } from './temporaryFiles'

/** Full quality here, since every photo is encoded again before it is stored. */
const photoOptions: ImagePicker.ImagePickerOptions = { mediaTypes: ['images'], quality: 1 }

function toPickedFile(uri: string, name?: string | null, mimeType?: string | null): PickedFile {
  const file = new File(uri)
  return {
    uri,
    name: name || file.name,
    mimeType: mimeType || file.type || 'application/octet-stream',
    // Read from the file, because the picker gets no size from some Android apps.
    sizeBytes: file.size,
    read: () => file.bytes(),
    discard: async () => discardTemporary(file),
  }
}

function photosOf({ assets }: ImagePicker.ImagePickerResult): PickedFile[] {
  return (assets ?? []).map(({ uri, fileName, mimeType }) => toPickedFile(uri, fileName, mimeType))
}

export const pickers: Pickers = {
  async camera() {
    if (!(await ImagePicker.requestCameraPermissionsAsync()).granted) return 'denied'
    try {
      return photosOf(await ImagePicker.launchCameraAsync(photoOptions))
    } catch (error) {
      // Before Android 10 the camera also asks for storage.
      if (hasErrorCode(error, 'ERR_USER_REJECTED_PERMISSIONS')) return 'denied'
      throw error
    }
  },

  // The system's picker hands over only what was chosen, and needs no permission.
  photoLibrary: async () =>
    photosOf(
      await ImagePicker.launchImageLibraryAsync({
        ...photoOptions,
        allowsMultipleSelection: true,
        orderedSelection: true,
      })
    ),

  async files() {
    // A copy, so that `discard` never touches the user's own file.
    const { assets } = await getDocumentAsync({ multiple: true, copyToCacheDirectory: true }).finally(
      discardInboxCopies
    )
    return (assets ?? []).map(({ uri, name, mimeType }) => toPickedFile(uri, name, mimeType))
  },

  async interruptedPhotos() {
    // The Attach menu waits for this, and must open even if the lost photo cannot be recovered.
    const result = await ImagePicker.getPendingResultAsync().catch(() => null)
    return result && 'assets' in result ? photosOf(result) : []
  },

  openedFile,
}
