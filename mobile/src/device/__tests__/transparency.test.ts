import { createCanvas, loadImage } from '@napi-rs/canvas'
import { beforeEach, expect, it, vi } from 'vitest'
import { File, pathsOnDisk, putOnDisk, resetDisk } from './fakes/fileSystem'
import { images } from '../images'

vi.mock('react-native', () => import('./fakes/reactNative'))
vi.mock('expo-file-system', () => import('./fakes/fileSystem'))
vi.mock('expo-image-manipulator', () => ({
  SaveFormat: { JPEG: 'jpeg', PNG: 'png' },
  ImageManipulator: { manipulate },
}))

async function draw(bytes, size) {
  const picture = await loadImage(Buffer.from(bytes))
  const scale = size ? size.width / picture.width || size.height / picture.height : 1
  const { width = Math.round(picture.width * scale), height = Math.round(picture.height * scale) } = size ?? {}
  const canvas = createCanvas(width, height)
  canvas.getContext('2d').drawImage(picture, 0, 0, width, height)
  return canvas
}

/** Decodes and encodes with Skia, as Android does. */
function manipulate(uri) {
  let size
  return {
    release() {},
    resize: (wanted) => void (size = wanted),
    async renderAsync() {
      const canvas = await draw(await new File(uri).bytes(), size)
      const { width, height } = canvas
      const saveAsync = async ({ format }) => ({
        width,
        height,
        uri: putOnDisk(`/cache/${crypto.randomUUID()}`, canvas.encodeSync(format)),
      })
      return { width, height, saveAsync, release() {} }
    },
  }
}

beforeEach(resetDisk)

it.each([
  ['transparent', [4, 4, 4]],
  ['#0000ff80', [2, 2, 4]],
  ['#000', [0, 0, 0]],
])('lays a PNG with a ground of %s on white', async (ground, expected) => {
  const canvas = createCanvas(101, 80)
  Object.assign(canvas.getContext('2d'), { fillStyle: ground }).fillRect(0, 0, 101, 80)
  Object.assign(canvas.getContext('2d'), { fillStyle: '#f00' }).fillRect(0, 0, 32, 32)
  const uri = putOnDisk('/signature.png', canvas.encodeSync('png'))

  const jpeg = (await draw((await images.toJpeg(uri, { maxSide: 200, quality: 0.8 })).bytes)).getContext('2d')
  const quarters = (x, y) =>
    [...jpeg.getImageData(x, y, 1, 1).data.subarray(0, 3)].map((level) => Math.round(level / 64))
  expect([quarters(8, 8), quarters(8, 70), quarters(95, 8)]).toEqual([[4, 0, 0], expected, expected])
  expect(pathsOnDisk()).toEqual(['/signature.png'])
})

it.each([
  ['transparent', [1000, 1500]],
  ['#fff', [1200, 1800]],
])('gives a large PNG with a ground of %s the size %j', async (ground, size) => {
  const canvas = createCanvas(1200, 1800)
  Object.assign(canvas.getContext('2d'), { fillStyle: ground }).fillRect(0, 0, 1200, 1800)
  const uri = putOnDisk('/page.png', canvas.encodeSync('png'))
  const { width, height } = await images.toJpeg(uri, { maxSide: 3000, quality: 0.8 })
  expect([width, height]).toEqual(size)
})
