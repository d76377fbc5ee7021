import { PDF } from '@libpdf/core'
import { createCanvas } from '@napi-rs/canvas'
import { MAX_FILE_BYTES } from '@tendfold/api'
import { pagesOfScan, scanFits, scanToPdf } from '@tendfold/core/pdf'
import { expect, it } from 'vitest'
import { picturePages } from '../../../../../test/support/pdfPages'

function jpeg(width, height, colour) {
  const canvas = createCanvas(width, height)
  Object.assign(canvas.getContext('2d'), { fillStyle: colour }).fillRect(0, 0, width, height)
  return new Uint8Array(canvas.encodeSync('jpeg'))
}

it('makes a page of each picture, in order, in its shape and with every pixel', async () => {
  const pdf = await scanToPdf([jpeg(850, 1100, '#f00'), jpeg(400, 300, '#0f0'), jpeg(100, 900, '#00f')])
  const pages = await picturePages(pdf)
  expect(pages.map(({ rgb, ...page }) => ({ ...page, rgb: rgb.map((level) => Math.round(level / 255)) }))).toEqual([
    { points: [612, 792], pixels: [850, 1100], rgb: [1, 0, 0] },
    { points: [792, 594], pixels: [400, 300], rgb: [0, 1, 0] },
    { points: [88, 792], pixels: [100, 900], rgb: [0, 0, 1] },
  ])
})

it.each([1, 40, 400])('keeps the largest %i pages that are said to fit within the limit', async (count) => {
  const pagesOf = (size) => Array(count).fill(new Uint8Array(size))
  let size = Math.ceil(MAX_FILE_BYTES / count)
  expect(scanFits(pagesOf(size))).toBe(false)
  while (!scanFits(pagesOf(size))) size -= 64
  const pages = pagesOf(size)
  pages[0].set(jpeg(30, 40, '#fff'))

  const { length } = await scanToPdf(pages)
  expect(length).toBeLessThanOrEqual(MAX_FILE_BYTES)
  expect(length).toBeGreaterThan(MAX_FILE_BYTES * 0.98)
})

it('rejects a page that is no JPEG', async () => {
  await expect(scanToPdf([new TextEncoder().encode('not a picture')])).rejects.toThrow()
})

it('gives back the very pictures that went in', async () => {
  const pictures = Array.from({ length: 12 }, (_, index) => jpeg(30 + index, 40, `#0${index % 10}f`))
  expect(await pagesOfScan(await scanToPdf(pictures))).toEqual(pictures)
})

it.each([
  ['words over a picture', (pdf) => pdf.getPages()[0].drawText('Revoked', { x: 10, y: 10 })],
  ['a second picture', (pdf) => pdf.getPages()[0].drawImage(pdf.embedJpeg(jpeg(9, 9, '#000')), { x: 0, y: 0 })],
  ['a page with no picture', (pdf) => pdf.addPage()],
  ['no pages', (pdf) => pdf.removePage(0)],
])('does not take apart a PDF with %s', async (_, alter) => {
  const pdf = await PDF.load(await scanToPdf([jpeg(30, 40, '#fff')]))
  alter(pdf)
  await expect(pagesOfScan(await pdf.save())).rejects.toThrow(/page/)
})
