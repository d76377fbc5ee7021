import type { Images } from '@tendfold/mobile/src/device/services'

export const images: Images = {
  async toJpeg(uri, { maxSide, quality, quarterTurns = 0 }) {
    const picture = await createImageBitmap(await (await fetch(uri)).blob(), { imageOrientation: 'from-image' })
    const scale = Math.min(1, maxSide / Math.max(picture.width, picture.height))
    const across = Math.max(1, Math.round(picture.width * scale))
    const down = Math.max(1, Math.round(picture.height * scale))
    const [width, height] = quarterTurns % 2 === 0 ? [across, down] : [down, across]

    const canvas = new OffscreenCanvas(width, height)
    const context = canvas.getContext('2d')
    if (!context) throw new Error('This browser cannot draw pictures')
    // JPEG has no transparency, and would show it as black.
    context.fillStyle = 'white'
    context.fillRect(0, 0, width, height)
    context.translate(width / 2, height / 2)
    context.rotate((quarterTurns * Math.PI) / 2)
    context.imageSmoothingQuality = 'high'
    context.drawImage(picture, -across / 2, -down / 2, across, down)
    picture.close()

    const jpeg = await canvas.convertToBlob({ type: 'image/jpeg', quality })
    return { bytes: new Uint8Array(await jpeg.arrayBuffer()), width, height }
  },
}
