import { randomUUID } from 'node:crypto'
import UPNG from 'upng-js'
import { codedError } from './bridge'
import { jpegOfSize, sizeOfPicture } from './pictures'

const whitePng = (width, height) => UPNG.encode([new Uint8Array(width * height * 4).fill(255).buffer], width, height, 0)

export function defineImageManipulator(bridge, disk) {
  const unreleased = new Set()
  const load = (uri) => (uri.startsWith('data:') ? Buffer.from(uri.split(',')[1], 'base64') : disk.read(uri))

  class SharedObject {
    constructor(fields) {
      unreleased.add(Object.assign(this, fields))
    }
    release() {
      unreleased.delete(this)
    }
  }

  class Image extends SharedObject {
    saveAsync({ format }) {
      const { width, height } = this
      const [extension, encode] = format === 'png' ? ['png', whitePng] : ['jpg', jpegOfSize]
      const uri = disk.put(`${disk.cache}/ImageManipulator/${randomUUID()}.${extension}`, encode(width, height))
      return { uri, width, height }
    }
  }

  class Context extends SharedObject {
    rotate(degrees) {
      if (degrees % 180 !== 0) this.steps.push(({ width, height }) => ({ width: height, height: width }))
      return this
    }
    resize({ width, height }) {
      this.steps.push((size) => ({
        width: width ?? Math.round((size.width * height) / size.height),
        height: height ?? Math.round((size.height * width) / size.width),
      }))
      return this
    }
    /** A file that is no picture fails only here. */
    renderAsync() {
      const loaded = sizeOfPicture(load(this.uri))
      if (!loaded) throw codedError('ERR_IMAGE_LOADING_FAILED', 'Could not load the image')
      return new Image(this.steps.reduce((size, step) => step(size), loaded))
    }
  }

  bridge.define('ExpoImageManipulator', { Context, Image, manipulate: (uri) => new Context({ uri, steps: [] }) })

  return { unreleased }
}
