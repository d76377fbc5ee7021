import UPNG from 'upng-js'

const OPAQUE = 255
const BMP_HEADER_BYTES = 54

function decode(png: Uint8Array): { width: number; height: number; rgba: Uint8Array } {
  const picture = UPNG.decode(new Uint8Array(png).buffer)
  const [rgba = new ArrayBuffer(0)] = UPNG.toRGBA8(picture)
  return { width: picture.width, height: picture.height, rgba: new Uint8Array(rgba) }
}

export function hasTransparency(png: Uint8Array): boolean {
  return decode(png).rgba.some((level, at) => at % 4 === 3 && level < OPAQUE)
}

/** The PNG laid on white, as a 24-bit BMP: both systems read that, and writing it needs no compression. */
export function onWhiteGround(png: Uint8Array): Uint8Array {
  const { width, height, rgba } = decode(png)
  const rowBytes = Math.ceil((width * 3) / 4) * 4
  const bmp = new Uint8Array(BMP_HEADER_BYTES + rowBytes * height)
  const [infoBytes, planesAndDepth] = [40, 1 | (24 << 16)]
  const header = Uint32Array.of(bmp.length, 0, BMP_HEADER_BYTES, infoBytes, width, height, planesAndDepth)
  bmp.set([...new TextEncoder().encode('BM'), ...new Uint8Array(header.buffer)])

  // A BMP stores its rows from the bottom up, and each pixel as blue, green, red.
  for (let row = height - 1, from = 0; row >= 0; row--) {
    for (let column = 0, to = BMP_HEADER_BYTES + row * rowBytes; column < width; column++, from += 4) {
      const opacity = (rgba[from + 3] ?? 0) / OPAQUE
      for (let color = 2; color >= 0; color--) bmp[to++] = OPAQUE - (OPAQUE - (rgba[from + color] ?? 0)) * opacity
    }
  }
  return bmp
}
