import type { PickedFile } from '../../../device/services'

type Described = Pick<PickedFile, 'name' | 'mimeType'>

/** Formats of one still picture. TIFF, GIF and SVG stay files: a JPEG would lose their other pages or their detail. */
const PICTURE_FORMAT = /^(image\/)?(jpe?g|jfif|png|hei[cf]|webp|avif|bmp)$/i
/** Camera formats that are stored unchanged, so they keep any location tag: TIFF, raw pictures and videos. */
const TAGGED_FORMAT =
  /^(image\/(tiff|x-.+|jxl)|video\/.+|tiff?|jxl|dng|cr[23w]|nef|nrw|arw|raf|orf|rw2|pef|srw|raw|mov|mp4|m4v|3gp)$/i
const CALENDAR_FORMAT = /^(text\/(x-v)?calendar|(application\/)?(ics|ical|vcs|zip))$/i
/** An extension must contain a letter, so that the "14" of "Visit 3.14" is not taken for one. */
const EXTENSION = /\.(?=\d*[a-z])([a-z\d]{1,8})$/i
/** Control characters, and the Unicode direction characters that can make a name read backwards. */
const INVISIBLE = /[\p{Cc}\u202a-\u202e\u2066-\u2069]/gu
const MAX_STEM_CHARACTERS = 120

export const JPEG_TYPE = 'image/jpeg'
export const PDF_TYPE = 'application/pdf'

export function extensionOf(name: string): string {
  return EXTENSION.exec(name.trim())?.[1]?.toLowerCase() ?? ''
}

export function stemOf(name: string): string {
  return name.trim().replace(EXTENSION, '')
}

export function claimsPdf({ name, mimeType }: Described): boolean {
  return extensionOf(name) === 'pdf' || mimeType === PDF_TYPE
}

export function claimsPicture({ name, mimeType }: Described): boolean {
  return PICTURE_FORMAT.test(mimeType) || PICTURE_FORMAT.test(extensionOf(name))
}

/** Google exports its calendars as a `.zip`. */
export function claimsCalendar({ name, mimeType }: Described): boolean {
  return CALENDAR_FORMAT.test(mimeType) || CALENDAR_FORMAT.test(extensionOf(name))
}

export function isJpeg(bytes: Uint8Array): boolean {
  return bytes[0] === 0xff && bytes[1] === 0xd8 && bytes[2] === 0xff
}

export function mayKeepLocation(file: Described): boolean {
  return !claimsPicture(file) && (TAGGED_FORMAT.test(file.mimeType) || TAGGED_FORMAT.test(extensionOf(file.name)))
}

/** The picked name, fit to show, with the extension of what is really stored. */
export function storedName(pickedName: string, extension = extensionOf(pickedName)): string {
  const letters = [...stemOf(pickedName).replace(INVISIBLE, '')]
  const stem = letters.slice(0, MAX_STEM_CHARACTERS).join('').trim() || 'file'
  return extension ? `${stem}.${extension}` : stem
}

/** A file keeps its extension under a new name, since other apps go by it. The user may type it or leave it out. */
export function renamed(fileName: string, typed: string): string {
  const extension = extensionOf(fileName)
  return storedName(extension === '' || extensionOf(typed) === extension ? typed : `${typed}.${extension}`)
}
