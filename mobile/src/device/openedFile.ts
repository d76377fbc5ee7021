import { randomUUID } from 'expo-crypto'
import { Directory, File, Paths } from 'expo-file-system'
import { Linking, Platform } from 'react-native'
import type { PickedFile } from './services'
import { contentsOf, discardTemporary, OPENED_FOLDER } from './temporaryFiles'

/** Any app can send an address, so one that is not a handed-over file, such as the database's, is never touched. */
const HANDED_OVER = { ios: /^file:.*[/-]Inbox\/[^/]+$/, android: /^content:/ }

/** iOS leaves a copy in the app's inbox, which is backed up, so it moves to the cache. Android only lends the file. */
export async function openedFile(url: string): Promise<PickedFile> {
  const isOwnCopy = Platform.OS === 'ios'
  if (!HANDED_OVER[isOwnCopy ? 'ios' : 'android'].test(url)) throw new Error('No other app handed this file over')
  const file = new File(url)
  if (!file.exists) throw new Error('The file is gone')
  // An Android address may end in a whole path, as in "primary:Download/Will.pdf".
  const name = isOwnCopy ? file.name : file.name.replace(/.*[:/]/, '')
  const described = { name, mimeType: file.type || 'application/octet-stream', sizeBytes: file.size }
  if (isOwnCopy) {
    const folder = new Directory(Paths.cache, OPENED_FOLDER)
    folder.create({ idempotent: true })
    await file.move(new File(folder, randomUUID() + file.extension))
  }
  return {
    ...described,
    uri: file.uri,
    read: () => file.bytes(),
    discard: async () => (isOwnCopy ? discardTemporary(file) : undefined),
  }
}

/** Deletes what a run that was cut short left in the iOS inbox, but not the file that is opening the app now. */
export async function sweepInbox(): Promise<void> {
  const leftovers = contentsOf(new Directory(Paths.document, 'Inbox'))
  if (leftovers.length === 0) return
  const url = await Linking.getInitialURL()
  const opening = url && HANDED_OVER.ios.test(url) ? new File(url).name : undefined
  leftovers.filter(({ name }) => name !== opening).forEach(discardTemporary)
}
