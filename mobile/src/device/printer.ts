import type { Paper, Printer } from '@tendfold/core/pdf'
import { Directory, File, Paths } from 'expo-file-system'
import { printToFileAsync, type FilePrintOptions } from 'expo-print'
import pLimit from 'p-limit'
import { PRINT_FOLDER, discardTemporary } from './temporaryFiles'

/** Jobs run one at a time, because each ends by deleting the folder that all of them print into. */
const oneAtATime = pLimit(1)

export function printOptions(html: string, { width, height, margin }: Paper): FilePrintOptions {
  // iOS takes its margins from here, and Android from the page's own style.
  const margins = { top: margin, right: margin, bottom: margin, left: margin }
  // Without a zoom, Android would print at the phone's text size, whether to a file or to paper.
  return { html, width, height, margins, textZoom: 100 }
}

export const printer: Printer = {
  toPdf: (html, paper) =>
    oneAtATime(async () => {
      try {
        const { uri } = await printToFileAsync(printOptions(html, paper))
        return await new File(uri).bytes()
      } finally {
        // The PDF is not encrypted. The whole folder goes, because a failed job does not say which file it left.
        discardTemporary(new Directory(Paths.cache, PRINT_FOLDER))
      }
    }),
}
