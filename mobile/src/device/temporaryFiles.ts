import { DAY_MS } from '@tendfold/core/time'
import { Directory, File, Paths } from 'expo-file-system'
import { Platform } from 'react-native'

export const VIEWER_FOLDER = 'Viewer'
export const OPENED_FOLDER = 'Opened'
/** Where the Expo modules leave plain copies, by the names in their native code. */
const PHOTO_FOLDER = 'ImagePicker'
export const PRINT_FOLDER = 'Print'
const OTHER_FOLDERS = ['DocumentPicker', 'ImageManipulator', PRINT_FOLDER, VIEWER_FOLDER, OPENED_FOLDER]

export function deleteIfPresent(entry: File | Directory): void {
  if (entry.exists) entry.delete()
}

export function discardTemporary(entry: File | Directory): void {
  try {
    deleteIfPresent(entry)
  } catch {
    // The next launch sweeps it. Failing here would only spoil work that has succeeded.
  }
}

/** Empty for a folder that is missing or cannot be read, so that tidying up never stops the launch or a picker. */
export function contentsOf(folder: Directory): (File | Directory)[] {
  try {
    return folder.list()
  } catch {
    return []
  }
}

/** iOS copies a picked file to an inbox in the app's `tmp` folder. The picker copies that again, and leaves it. */
export function discardInboxCopies(): void {
  if (Platform.OS !== 'ios') return
  for (const entry of contentsOf(new Directory(Paths.document, '..', 'tmp'))) {
    if (entry instanceof Directory && entry.name.endsWith('-Inbox')) contentsOf(entry).forEach(discardTemporary)
  }
}

/** Android may have closed the app behind the camera, in which case the newest photo is still wanted. */
function staleAndroidPhotos(folder: Directory): File[] {
  const changedAt = (file: File): number => file.lastModified ?? 0
  const photos = contentsOf(folder).filter((entry) => entry instanceof File)
  const keepFrom = Math.max(Date.now() - DAY_MS, ...photos.map(changedAt))
  return photos.filter((photo) => changedAt(photo) < keepFrom)
}

/** Deletes the plain files that an earlier run left. Call it at launch, before anything makes new ones. */
export function sweepTemporaryFiles(): void {
  const photos = new Directory(Paths.cache, PHOTO_FOLDER)
  const leftovers = [
    ...OTHER_FOLDERS.map((name) => new Directory(Paths.cache, name)),
    ...(Platform.OS === 'android' ? staleAndroidPhotos(photos) : [photos]),
  ]
  leftovers.forEach(discardTemporary)
  discardInboxCopies()
}

/** Deletes every temporary file, including the newest Android photo that `sweepTemporaryFiles` keeps. */
export function deleteTemporaryFiles(): void {
  for (const name of [PHOTO_FOLDER, ...OTHER_FOLDERS]) discardTemporary(new Directory(Paths.cache, name))
  discardInboxCopies()
}
