import { beforeEach, expect, it, vi } from 'vitest'
import { images } from '../images'
import { pathsOnDisk, putOnDisk, resetDisk } from './fakes/fileSystem'

vi.mock('react-native', () => import('./fakes/reactNative'))
vi.mock('expo-file-system', () => import('./fakes/fileSystem'))
vi.mock('expo-image-manipulator', () => ({ SaveFormat: { JPEG: 'jpeg' }, ImageManipulator: { manipulate } }))

const held = new Set()

function hold(object) {
  held.add(object)
  return Object.assign(object, { release: () => held.delete(object) })
}

/** A picture's address here is its size. As on a phone, a bad one fails only when it is rendered. */
function manipulate(uri) {
  let size = uri.split('x').map(parseFloat)
  return hold({
    rotate: (degrees) => degrees % 180 && size.reverse(),
    resize({ width, height }) {
      const scale = width ? width / size[0] : height / size[1]
      size = size.map((side) => Math.round(side * scale))
    },
    async renderAsync() {
      const [width, height] = size
      if (!width) throw new Error('Could not load the image')
      const saveAsync = async ({ format, compress }) => {
        return { width, height, uri: putOnDisk('/cache/ImageManipulator/1', Buffer.from(`${format} ${compress}`)) }
      }
      return hold({ width, height, saveAsync })
    },
  })
}

beforeEach(resetDisk)

it.each([
  ['4000x3000', 0, 2000, 1500],
  ['3000x4000', 0, 1500, 2000],
  ['4000x3000', 1, 1500, 2000],
  ['640x480', 2, 640, 480],
])('encodes %s, turned %i times, at %i by %i and leaves nothing behind', async (uri, quarterTurns, width, height) => {
  const jpeg = await images.toJpeg(`${uri}.jpg`, { maxSide: 2000, quality: 0.8, quarterTurns })
  expect(jpeg).toEqual({ width, height, bytes: Buffer.from('jpeg 0.8') })
  expect([...pathsOnDisk(), ...held]).toEqual([])
})

it('rejects what is not a picture', async () => {
  await expect(images.toJpeg('notes.doc', { maxSide: 100, quality: 1 })).rejects.toThrow('Could not load')
  expect(held.size).toBe(0)
})
