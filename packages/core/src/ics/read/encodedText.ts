import quotedPrintable from 'quoted-printable'

const ENCODED_RUN = /(=[\da-f]{2})+/gi
/** What decoding leaves where the bytes were not in the character set that the file names. */
const UNREADABLE = /[\u0080-\u009f\ufffd]/

/** Turns "M=C3=BCller" into "Müller". Undefined if the encoding is not quoted-printable, or the text cannot be read. */
export function decodeText(value: string, encoding: string, charset = 'UTF-8'): string | undefined {
  if (encoding.toUpperCase() !== 'QUOTED-PRINTABLE') return undefined
  const text = value.replace(ENCODED_RUN, (run) => {
    // The library gives one character for each byte, which is already the text in Western European character sets.
    const latin = quotedPrintable.decode(run)
    if (/^(ISO-8859-1|WINDOWS-1252)$/i.test(charset)) return latin
    return new TextDecoder().decode(Uint8Array.from(latin, (character) => character.charCodeAt(0)))
  })
  return UNREADABLE.test(text) ? undefined : text.replace(/\r\n?/g, '\n')
}
