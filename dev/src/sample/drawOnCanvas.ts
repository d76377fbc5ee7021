import type { DrawPicture, Picture } from './household'

const LOOKS = {
  label: { width: 1200, height: 900, ground: '#C9772A', margin: 110, font: 'sans-serif', textSize: 60 },
  page: { width: 1275, height: 1650, ground: '#E9E5DC', margin: 24, font: 'serif', textSize: 48 },
}
const THUMBNAIL_SCALE = 0.25

async function paint({ look, heading, lines }: Picture, scale: number): Promise<Uint8Array> {
  const { width, height, ground, margin, font, textSize } = LOOKS[look]
  const canvas = new OffscreenCanvas(Math.round(width * scale), Math.round(height * scale))
  const context = canvas.getContext('2d')
  if (!context) throw new Error('This browser cannot draw')
  context.scale(scale, scale)
  context.fillStyle = ground
  context.fillRect(0, 0, width, height)
  context.fillStyle = '#FFFEFA'
  context.fillRect(margin, margin, width - 2 * margin, height - 2 * margin)
  context.fillStyle = '#1C1C1C'
  context.font = `bold ${textSize * 1.4}px ${font}`
  context.fillText(heading, margin + 80, margin + 180)
  context.font = `${textSize}px ${font}`
  lines.forEach((line, index) => context.fillText(line, margin + 80, margin + 320 + index * textSize * 1.7))
  return new Uint8Array(await (await canvas.convertToBlob({ type: 'image/jpeg', quality: 0.6 })).arrayBuffer())
}

export const drawOnCanvas: DrawPicture = async (picture) => ({
  bytes: await paint(picture, 1),
  thumbnail: await paint(picture, THUMBNAIL_SCALE),
})
