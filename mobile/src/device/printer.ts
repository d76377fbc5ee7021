import type { Printer } from '@tendfold/core/pdf'
import { Directory, File, Paths } from 'expo-file-system'
import { printToFileAsync } from 'expo-print'
import pLimit from 'p-limit'
import { PRINT_FOLDER, discardTemporary } from './temporaryFiles'

/** Jobs run one at a time, because each ends by deleting the folder that all of them print into. */
const oneAtATime = pLimit(1)

export const printer: Printer = {
  toPdf: (html, { width, height, margin }) =>
    oneAtATime(async () => {
      // iOS takes its margins from here, and Android from the page's own style.
      const margins = { top: margin, right: margin, bottom: margin, left: margin }
      try {
        // Without a zoom, Android would print at the phone's text size.
        const { uri } = await printToFileAsync({ html, width, height, margins, textZoom: 100 })
        return await new File(uri).bytes()
      } finally {
        // The PDF is not encrypted. The whole folder goes, because a failed job does not say which file it left.
        discardTemporary(new Directory(Paths.cache, PRINT_FOLDER))
      }
    }),
}
