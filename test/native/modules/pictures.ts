// No test looks at pixels, so a picture is a header that gives its size.
const JPEG_START = 0xffd8
const JPEG_FRAMES = [0xffc0, 0xffc1, 0xffc2]

export function jpegOfSize(width, height) {
  const bytes = Buffer.from('ffd8ffc00011080000000003011100021101031101ffd9', 'hex')
  bytes.writeUInt16BE(height, 7)
  bytes.writeUInt16BE(width, 9)
  return new Uint8Array(bytes)
}

/** Of a JPEG or a PNG. Anything else has none. */
export function sizeOfPicture(picture) {
  const bytes = Buffer.from(picture)
  if (bytes.toString('latin1', 1, 4) === 'PNG') return { width: bytes.readUInt32BE(16), height: bytes.readUInt32BE(20) }
  if (bytes.length < 2 || bytes.readUInt16BE(0) !== JPEG_START) return undefined
  for (let at = 2; at + 9 <= bytes.length; at += 2 + bytes.readUInt16BE(at + 2)) {
    if (JPEG_FRAMES.includes(bytes.readUInt16BE(at))) {
      return { width: bytes.readUInt16BE(at + 7), height: bytes.readUInt16BE(at + 5) }
    }
  }
  return undefined
}
