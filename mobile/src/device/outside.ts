import { MINUTE_MS } from '@tendfold/core/time'
import { randomUUID } from 'expo-crypto'
import { Directory, File, Paths } from 'expo-file-system'
import { startActivityAsync } from 'expo-intent-launcher'
import { printAsync, type PrintOptions } from 'expo-print'
import { shareAsync } from 'expo-sharing'
import { Linking, Platform, Share } from 'react-native'
import { hasErrorCode } from './nativeError'
import { printOptions } from './printer'
import type { Outside, PlainFile } from './services'
import { VIEWER_FOLDER, discardTemporary } from './temporaryFiles'
import { writeWhole } from './writeWhole'

/**
 * How long a file stays after the system says that the other app is done. Android answers before that app has read it.
 * iOS answers when the user cancels one target of the share sheet, which stays open for them to choose another.
 */
const KEPT_MS = { android: MINUTE_MS, iosShareSheet: 10 * MINUTE_MS, iosPreview: 0 }
const GRANT_READ_URI_PERMISSION = 1
/** A file name may have 255 bytes, and one character can take four. */
const MAX_NAME_CHARACTERS = 60
const OPENABLE_ADDRESS = /^(tel|sms|mailto|https?):/i

/** A name that cannot leave its folder or break a `file:` address. Its end is kept, for the extension. */
function safeFileName(name: string): string {
  const characters = [...name.replace(/[^\p{L}\p{M}\p{N} .()-]/gu, '_')]
  return (
    characters
      .slice(-MAX_NAME_CHARACTERS)
      .join('')
      .replace(/^[. ]+/, '')
      .trim() || 'file'
  )
}

async function openPrintDialog(options: PrintOptions): Promise<void> {
  try {
    await printAsync(options)
  } catch (error) {
    // iOS reports closing the dialog without printing as a failure.
    if (!hasErrorCode(error, 'ERR_PRINT_INCOMPLETE')) throw error
  }
}

async function viewOnAndroid(file: File, type: string): Promise<void> {
  await startActivityAsync('android.intent.action.VIEW', {
    data: file.contentUri,
    type,
    flags: GRANT_READ_URI_PERMISSION,
  })
}

/** Puts a file on disk for as long as another app needs it. */
async function lend(
  { name, mimeType, bytes }: PlainFile,
  keptMs: number,
  openInOtherApp: (file: File, mimeType: string) => Promise<void>
): Promise<void> {
  const folder = new Directory(Paths.cache, VIEWER_FOLDER, randomUUID())
  try {
    folder.create({ intermediates: true })
    const file = new File(folder, safeFileName(name))
    writeWhole(file, bytes)
    await openInOtherApp(file, mimeType)
  } finally {
    if (keptMs > 0) setTimeout(() => discardTemporary(folder), keptMs)
    else discardTemporary(folder)
  }
}

export const outside: Outside = {
  viewFile(plain) {
    if (Platform.OS === 'android') return lend(plain, KEPT_MS.android, viewOnAndroid)
    if (plain.mimeType === 'application/pdf')
      return lend(plain, KEPT_MS.iosPreview, ({ uri }) => openPrintDialog({ uri }))
    return lend(plain, KEPT_MS.iosShareSheet, (file) => shareAsync(file.uri))
  },

  shareFile(plain) {
    const keptMs = Platform.OS === 'android' ? KEPT_MS.android : KEPT_MS.iosShareSheet
    return lend(plain, keptMs, (file, mimeType) => shareAsync(file.uri, { mimeType }))
  },

  async shareText(message) {
    const { action } = await Share.share({ message })
    // Android answers "shared" as soon as its chooser opens.
    if (Platform.OS === 'android') return 'unknown'
    return action === Share.sharedAction ? 'sent' : 'cancelled'
  },

  print: (html, paper) => openPrintDialog(printOptions(html, paper)),

  async openUrl(url) {
    if (!OPENABLE_ADDRESS.test(url)) throw new Error('Only phone, message, mail and web addresses can be opened')
    await Linking.openURL(url)
  },

  async openMaps(place) {
    const search = Platform.OS === 'android' ? 'geo:0,0?q=' : 'https://maps.apple.com/?q='
    await Linking.openURL(search + encodeURIComponent(place))
  },

  openSettings: () => Linking.openSettings(),
}
