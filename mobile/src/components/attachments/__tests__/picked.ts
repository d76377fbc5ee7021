import { vi } from 'vitest'

export const bytesOf = (text) => new TextEncoder().encode(text)

/** A picture's content, which is also its address, is its size, as in `4000x3000`. */
export function picked(name, content, mimeType = 'application/octet-stream') {
  const bytes = bytesOf(content)
  const [read, discard] = [vi.fn(async () => bytes), vi.fn(async () => {})]
  return { name, uri: content, mimeType, sizeBytes: bytes.length, read, discard }
}

export const images = {
  async toJpeg(uri, { maxSide }) {
    const sides = uri.split('x').map(Number)
    if (sides.some(Number.isNaN)) throw new Error('Not a picture')
    const [width, height] = sides.map((side) => Math.round(side * Math.min(1, maxSide / Math.max(...sides))))
    return { width, height, bytes: bytesOf(`${width}x${height}`) }
  },
}

export function destination(room = 20) {
  const files = []
  return { room, files, add: (file) => void files.push(file) }
}
