import { MAX_RECORD_BYTES } from '@tendfold/api'
import { fromUint8Array as toBase64 } from 'js-base64'
import type { Images, JpegOptions } from '../../../device/services'

const THUMBNAIL: JpegOptions = { maxSide: 480, quality: 0.6 }
/** About 230 dots an inch over a sheet of letter paper, which keeps small print readable. */
const READABLE_PIXELS = 5_000_000
const READABLE_QUALITY = 0.8
const LONGEST_SIDE = 8000

/** The photo may fill only half of the profile's record, which also has to hold the notes. */
export const MAX_PORTRAIT_CHARACTERS = MAX_RECORD_BYTES / 2
/** Sizes in pixels, tried in turn until the photo fits. The last is small enough for any picture. */
const PORTRAIT_SIDES = [400, 280, 200, 100]

export interface Picture {
  bytes: Uint8Array
  thumbnail: Uint8Array
}

/** Scales by area and not by the longer side, so that a long receipt or screenshot stays readable too. */
export async function encodePicture(images: Images, uri: string, quarterTurns = 0): Promise<Picture> {
  const { bytes: thumbnail, width, height } = await images.toJpeg(uri, { ...THUMBNAIL, quarterTurns })
  const elongation = Math.max(width / height, height / width)
  const maxSide = Math.min(LONGEST_SIDE, Math.round(Math.sqrt(READABLE_PIXELS * elongation)))
  const { bytes } = await images.toJpeg(uri, { maxSide, quality: READABLE_QUALITY, quarterTurns })
  return { bytes, thumbnail }
}

/** A relative's photo in base64: the largest that leaves half of a record free. */
export async function encodePortrait(images: Images, uri: string): Promise<string> {
  for (const maxSide of PORTRAIT_SIDES) {
    const portrait = toBase64((await images.toJpeg(uri, { maxSide, quality: 0.7 })).bytes)
    if (portrait.length <= MAX_PORTRAIT_CHARACTERS) return portrait
  }
  throw new Error('The picture did not shrink')
}
