import * as nodeCrypto from 'node:crypto'
import type { ExportJob } from '@tendfold/core/export'
import { paperFor, type Printer } from '@tendfold/core/pdf'
import { pdfCipherFrom } from '@tendfold/mobile/src/device/pdfCipher'

export const PASSWORD = 'harbor42x'

/** Without bytes, it has not reached the phone. */
export type GivenFile = [kind: string, name: string, bytes?: Uint8Array]

/** An export of one item with these notes and files. */
export function jobWith(printer: Printer, given: GivenFile[], notes = 'Take with food'): ExportJob {
  const files = given.map(([kind, fileName, bytes]) => ({
    bytes,
    data: { kind, fileName, file: { sizeBytes: bytes?.length ?? 1 } },
  }))
  const entries = [{ title: 'Lisinopril', lines: [{ label: 'Notes', value: notes }], files }]
  const sections = [{ title: 'Medical Log', remarks: [], gaps: [], groups: [{ entries }] }]
  return {
    report: { title: 'Ruth', heading: 'Ruth', subtitles: [], disclaimer: 'No advice', sections },
    words: {
      maker: 'Tendfold',
      omittedFile: 'Not included',
      omittedFiles: 'Files not included',
      fate: (fate) => `(${fate})`,
      page: (page, pages) => `Page ${page} of ${pages}`,
    },
    password: PASSWORD,
    paper: paperFor('US'),
    isChosen: () => true,
    printer,
    loadCipher: async () => pdfCipherFrom(nodeCrypto),
    readFile: async ({ bytes }) => bytes ?? Promise.reject(new Error('Not here')),
    shrinkPhoto: async (jpeg) => jpeg,
    beforeStep: async () => {},
  }
}
