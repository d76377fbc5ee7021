/** Readers look this far for a PDF's header. */
const KILOBYTE = 1024
const ENDING_WORD = 'startxref'
const ENDING = /^startxref\s+\d+\s+(%%EOF)?/
const MORE_OF_THE_PDF = /^ *(\d+ \d+ obj|xref)\b/m

const textAt = (bytes: Uint8Array, at: number, length: number): string =>
  String.fromCharCode(...bytes.subarray(at, at + length))

/** Where the PDF begins, after any blank lines that a web server put before it. It is -1 for any other file. */
export const startOfPdf = (bytes: Uint8Array): number => textAt(bytes, 0, KILOBYTE).indexOf('%PDF-')

export const isPdf = (bytes: Uint8Array): boolean => startOfPdf(bytes) >= 0

function lastEndingIn(bytes: Uint8Array): number | undefined {
  for (let at = bytes.length; at > 0;) {
    at = bytes.lastIndexOf(ENDING_WORD.charCodeAt(0), at - 1)
    if (at >= 0 && textAt(bytes, at, ENDING_WORD.length) === ENDING_WORD) return at
  }
  return undefined
}

/** Where the PDF ends, before any web page that a portal sent after it. Undefined if the file was cut off. */
export function endOfPdf(bytes: Uint8Array): number | undefined {
  const at = lastEndingIn(bytes)
  if (at === undefined) return undefined
  const tail = textAt(bytes, at, KILOBYTE)
  const length = ENDING.exec(tail)?.[0].length
  // Signing or filling in a PDF adds to it after its ending. If that part is cut off, what is left is an older version.
  return length === undefined || MORE_OF_THE_PDF.test(tail.slice(length)) ? undefined : at + length
}
