import { PDF } from '@libpdf/core'
import type { Page } from '@playwright/test'

export interface SampleFile {
  name: string
  mimeType: string
  buffer: Buffer
}

/** A picture of a medicine label, drawn by the browser. */
export async function sampleJpeg(
  page: Page,
  { name = 'label.jpg', text = 'Lisinopril 10 mg', width = 800, height = 600 } = {}
): Promise<SampleFile> {
  const base64 = await page.evaluate(
    ({ text, width, height }) => {
      const canvas = Object.assign(document.createElement('canvas'), { width, height })
      const context = canvas.getContext('2d')!
      context.fillStyle = '#d98a2b'
      context.fillRect(0, 0, width, height)
      context.fillStyle = 'white'
      context.fillRect(width * 0.1, height * 0.25, width * 0.8, height * 0.5)
      context.fillStyle = 'black'
      context.font = `bold ${height / 9}px sans-serif`
      context.textAlign = 'center'
      context.textBaseline = 'middle'
      context.fillText(text, width / 2, height / 2, width * 0.7)
      return canvas.toDataURL('image/jpeg').split(',')[1]!
    },
    { text, width, height }
  )
  return { name, mimeType: 'image/jpeg', buffer: Buffer.from(base64, 'base64') }
}

/** One page that shows `text`, which must be in Latin letters. */
export async function samplePdf({ name = 'directive.pdf', text = 'Advance directive' } = {}): Promise<SampleFile> {
  const pdf = PDF.create()
  pdf.addPage({ size: 'letter' }).drawText(text, { x: 72, y: 700, size: 24 })
  return { name, mimeType: 'application/pdf', buffer: Buffer.from(await pdf.save()) }
}
