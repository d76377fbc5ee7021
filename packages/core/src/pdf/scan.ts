import { MAX_FILE_BYTES } from '@tendfold/api'

/** Eleven inches, so that a page prints at about the size of the paper. */
const LONG_SIDE_POINTS = 792
/** Upper bounds on what the format adds around the pictures. */
const DOCUMENT_OVERHEAD_BYTES = 2048
const PAGE_OVERHEAD_BYTES = 1024

/** Whether these JPEGs make a PDF that is small enough to attach, known without building it. */
export function scanFits(pages: readonly Uint8Array[]): boolean {
  const size = pages.reduce((sum, page) => sum + page.length + PAGE_OVERHEAD_BYTES, DOCUMENT_OVERHEAD_BYTES)
  return size <= MAX_FILE_BYTES
}

/** One PDF with a page for each JPEG, in the picture's own shape. The pictures go in as they are. */
export async function scanToPdf(pages: readonly Uint8Array[]): Promise<Uint8Array> {
  // The library is large, and most launches never need it.
  const { PDF } = await import('@libpdf/core')
  const pdf = PDF.create()
  for (const jpeg of pages) {
    const picture = pdf.embedJpeg(jpeg)
    const scale = LONG_SIDE_POINTS / Math.max(picture.width, picture.height)
    const size = { width: picture.width * scale, height: picture.height * scale }
    pdf.addPage(size).drawImage(picture, { x: 0, y: 0, ...size })
  }
  return pdf.save()
}

/** The JPEGs that `scanToPdf` was given. Rejects a PDF with any other kind of page, so that none is shown in part. */
export async function pagesOfScan(bytes: Uint8Array): Promise<Uint8Array[]> {
  const { PDF, PdfStream } = await import('@libpdf/core')
  const pdf = await PDF.load(bytes, { lenient: false })
  const resolve = pdf.getObject.bind(pdf)
  const pages = pdf.getPages().map((page) => {
    const resources = page.getResources()
    const pictures = resources.getDict('XObject', resolve)
    const [picture, ...others] = [...(pictures?.keys() ?? [])].map((name) => pictures?.get(name, resolve))
    const isJpeg = picture instanceof PdfStream && picture.getName('Filter')?.value === 'DCTDecode'
    if (!isJpeg || others.length > 0 || resources.has('Font')) throw new Error('A page is not one picture')
    return picture.data
  })
  if (pages.length === 0) throw new Error('The PDF has no pages')
  return pages
}
