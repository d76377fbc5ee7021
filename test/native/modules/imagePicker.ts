import { randomUUID } from 'node:crypto'
import { codedError } from './bridge'
import { createPermission } from './permissions'
import { jpegOfSize, sizeOfPicture } from './pictures'

export function defineImagePicker(bridge, disk) {
  const cameraPermission = createPermission(bridge)
  const chosen = []
  let interrupted = null

  function toResult(photos) {
    if (photos.length === 0) return { canceled: true, assets: null }
    const assets = photos.map((bytes) => {
      const fileName = `${randomUUID()}.jpg`
      const uri = disk.put(`${disk.cache}/ImagePicker/${fileName}`, bytes)
      return { uri, fileName, type: 'image', mimeType: 'image/jpeg', fileSize: bytes.length, ...sizeOfPicture(bytes) }
    })
    return { canceled: false, assets }
  }

  function getPendingResultAsync() {
    const result = interrupted
    interrupted = null
    return result
  }

  bridge.define('ExponentImagePicker', {
    getCameraPermissionsAsync: cameraPermission.read,
    requestCameraPermissionsAsync: cameraPermission.request,
    launchCameraAsync() {
      if (cameraPermission.status === 'granted') return toResult(chosen.splice(0, 1))
      throw codedError(bridge.isAndroid ? 'ERR_USER_REJECTED_PERMISSIONS' : 'ERR_MISSING_CAMERA_PERMISSION')
    },
    launchImageLibraryAsync: () => toResult(chosen.splice(0)),
    ...(bridge.isAndroid && { getPendingResultAsync }),
  })

  return {
    cameraPermission,
    /** The user will take or choose this photo next. With none, the user cancels. */
    willPick: (bytes = jpegOfSize(4032, 3024)) => void chosen.push(bytes),
    /** Android closed the app behind the camera, and the user took this photo all the same. */
    takenWhileClosed: (bytes = jpegOfSize(4032, 3024)) => void (interrupted = toResult([bytes])),
  }
}
