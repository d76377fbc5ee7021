import { PdfArray, PdfNumber, PdfStream, type PDF, type PDFPage, type PdfRef } from '@libpdf/core'
import type { Paper } from './paper'

interface Size {
  width: number
  height: number
}

/**
 * For each clockwise rotation of a page: the matrix that turns it upright, and how many page widths to the `right` and
 * page heights `up` it must then move to be back in view.
 */
const TURNS = {
  0: { matrix: '1 0 0 1', right: 0, up: 0 },
  90: { matrix: '0 -1 1 0', right: 0, up: 1 },
  180: { matrix: '-1 0 0 -1', right: 1, up: 1 },
  270: { matrix: '0 1 -1 0', right: 1, up: 0 },
}
const OWN_GEOMETRY = ['CropBox', 'BleedBox', 'TrimBox', 'ArtBox', 'Rotate', 'UserUnit']

const numbers = (...values: number[]): string => values.map((value) => value.toFixed(5)).join(' ')

/** The largest rectangle with the proportions of `size` that fits inside the margins, centered at the top. */
export function placeOn({ width, height, margin }: Paper, size: Size): Size & { x: number; y: number } {
  const scale = Math.min((width - 2 * margin) / size.width, (height - 2 * margin) / size.height)
  const fitted = { width: size.width * scale, height: size.height * scale }
  if (!(fitted.width > 0 && fitted.height > 0)) throw new Error('It has no size')
  return { ...fitted, x: (width - fitted.width) / 2, y: height - margin - fitted.height }
}

/**
 * Sets a copied page upright inside the paper's margins, so that a heading and a number cover nothing on it. The
 * library's `embedPage` would copy a document's fonts again for each of its pages.
 */
export function fitToPaper(pdf: PDF, page: PDFPage, portrait: Paper): void {
  const paper = page.isLandscape ? { ...portrait, width: portrait.height, height: portrait.width } : portrait
  const box = page.getCropBox()
  const place = placeOn(paper, page)
  const scale = place.width / page.width
  const { matrix, right, up } = TURNS[page.rotation]
  const opening = [
    `q ${numbers(scale, 0, 0, scale, place.x + right * place.width, place.y + up * place.height)} cm`,
    `${matrix} 0 0 cm 1 0 0 1 ${numbers(-box.x, -box.y)} cm`,
    `${numbers(box.x, box.y, box.width, box.height)} re W n`,
  ].join('\n')
  const closing = `Q q 0.8 G 0.5 w ${numbers(place.x, place.y, place.width, place.height)} re S Q`

  const stream = (operators: string): PdfRef =>
    pdf.register(PdfStream.fromDict({}, new TextEncoder().encode(`\n${operators}\n`)))
  const resolved = page.dict.get('Contents', (ref) => pdf.getObject(ref))
  const own = resolved instanceof PdfArray ? [...resolved] : [page.dict.get('Contents') ?? stream('')]
  page.dict.set('Contents', new PdfArray([stream(opening), ...own, stream(closing)]))
  page.dict.set('MediaBox', new PdfArray([0, 0, paper.width, paper.height].map((side) => PdfNumber.of(side))))
  for (const key of OWN_GEOMETRY) page.dict.delete(key)
}
