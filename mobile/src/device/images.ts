import { File } from 'expo-file-system'
import { ImageManipulator, SaveFormat, type ImageManipulatorContext } from 'expo-image-manipulator'
import type { Images, Jpeg } from './services'
import { discardTemporary } from './temporaryFiles'

/** Measured after loading, since a picker's figures may be from before the picture was set upright. */
async function shrinkToFit(picture: ImageManipulatorContext, maxSide: number): Promise<void> {
  const rendered = await picture.renderAsync()
  const { width, height } = rendered
  rendered.release()
  if (Math.max(width, height) > maxSide) picture.resize(width >= height ? { width: maxSide } : { height: maxSide })
}

async function encode(picture: ImageManipulatorContext, quality: number): Promise<Jpeg> {
  const rendered = await picture.renderAsync()
  const { uri, width, height } = await rendered
    .saveAsync({ format: SaveFormat.JPEG, compress: quality })
    .finally(() => rendered.release())
  const file = new File(uri)
  try {
    return { bytes: await file.bytes(), width, height }
  } finally {
    discardTemporary(file)
  }
}

export const images: Images = {
  async toJpeg(uri, { maxSide, quality, quarterTurns = 0 }) {
    const picture = ImageManipulator.manipulate(uri)
    try {
      if (quarterTurns % 4 !== 0) picture.rotate((quarterTurns % 4) * 90)
      await shrinkToFit(picture, maxSide)
      return await encode(picture, quality)
    } finally {
      // A decoded photo takes about 50 MB, too much to leave to the garbage collector.
      picture.release()
    }
  },
}
