import { File } from 'expo-file-system'
import { ImageManipulator, SaveFormat, type ImageManipulatorContext, type SaveOptions } from 'expo-image-manipulator'
import type { Images, Jpeg } from './services'
import { discardTemporary } from './temporaryFiles'
import { hasTransparency, onWhiteGround } from './whiteGround'
import { writeWhole } from './writeWhole'

const ALWAYS_OPAQUE = /^data:image\/jpeg|\.jpe?g$/i
/** A picture is shrunk to this many pixels a side before it is searched for transparency. */
const PROBE_SIDE = 64
/**
 * Putting white behind a transparent picture runs in JavaScript and blocks the screen, so the picture is first shrunk
 * to this size: a full page at about 125 dots an inch.
 */
const MAX_WHITENED_PIXELS = 1_500_000
const AS_PNG: SaveOptions = { format: SaveFormat.PNG }

async function withPicture<Result>(
  uri: string,
  work: (picture: ImageManipulatorContext) => Promise<Result>
): Promise<Result> {
  const picture = ImageManipulator.manipulate(uri)
  // A decoded photo takes about 50 MB, too much to leave to the garbage collector.
  return work(picture).finally(() => picture.release())
}

async function withSaved<Result>(
  picture: ImageManipulatorContext,
  options: SaveOptions,
  work: (saved: Jpeg, file: File) => Promise<Result> | Result
): Promise<Result> {
  const rendered = await picture.renderAsync()
  const { uri, width, height } = await rendered.saveAsync(options).finally(() => rendered.release())
  const file = new File(uri)
  try {
    return await work({ bytes: await file.bytes(), width, height }, file)
  } finally {
    discardTemporary(file)
  }
}

/** Measured after loading, since a picker's figures may be from before the picture was set upright. */
async function shrinkToFit(picture: ImageManipulatorContext, maxSide: number, maxPixels: number): Promise<void> {
  const rendered = await picture.renderAsync()
  const { width, height } = rendered
  rendered.release()
  const longer = Math.max(width, height)
  const side = Math.min(maxSide, Math.floor(longer * Math.sqrt(maxPixels / (width * height))))
  if (longer > side) picture.resize(width >= height ? { width: side } : { height: side })
}

async function isTransparent(uri: string): Promise<boolean> {
  if (ALWAYS_OPAQUE.test(uri)) return false
  return withPicture(uri, async (probe) => {
    probe.resize({ width: PROBE_SIDE, height: PROBE_SIDE })
    return withSaved(probe, AS_PNG, ({ bytes }) => hasTransparency(bytes))
  })
}

export const images: Images = {
  async toJpeg(uri, { maxSide, quality, quarterTurns = 0 }) {
    const encode = (picture: ImageManipulatorContext): Promise<Jpeg> =>
      withSaved(picture, { format: SaveFormat.JPEG, compress: quality }, (jpeg) => jpeg)
    const transparent = await isTransparent(uri)
    return withPicture(uri, async (picture) => {
      if (quarterTurns % 4 !== 0) picture.rotate((quarterTurns % 4) * 90)
      await shrinkToFit(picture, maxSide, transparent ? MAX_WHITENED_PIXELS : Infinity)
      if (!transparent) return encode(picture)
      // JPEG turns transparent pixels black, which hides black ink. On a phone the module cannot add a background.
      return withSaved(picture, AS_PNG, ({ bytes }, file) => {
        writeWhole(file, onWhiteGround(bytes))
        return withPicture(file.uri, encode)
      })
    })
  },
}
