import { getDocument, OPS } from 'pdfjs-dist/legacy/build/pdf.mjs'

/** Each page's size in points, with the size and first pixel of its picture, as an independent reader sees them. */
export async function picturePages(bytes: Uint8Array) {
  const pdf = await getDocument({ data: new Uint8Array(bytes), stopAtErrors: true, verbosity: 0 }).promise
  const pages = []
  for (let number = 1; number <= pdf.numPages; number++) {
    const page = await pdf.getPage(number)
    const { fnArray, argsArray } = await page.getOperatorList()
    const [name] = argsArray[fnArray.indexOf(OPS.paintImageXObject)]
    const { width, height, data } = await new Promise<ImageData>((resolve) => page.objs.get(name, resolve))
    pages.push({ points: page.view.slice(2).map(Math.round), pixels: [width, height], rgb: [...data.subarray(0, 3)] })
  }
  await pdf.destroy()
  return pages
}

/** Each page's size in points and its words, as an independent reader sees them. Rejects without the right password. */
export async function textPages(bytes: Uint8Array, password?: string) {
  const pdf = await getDocument({ data: new Uint8Array(bytes), password, verbosity: 0 }).promise
  const pages = []
  for (let number = 1; number <= pdf.numPages; number++) {
    const page = await pdf.getPage(number)
    const { items } = await page.getTextContent()
    const text = items.map((item) => ('str' in item ? item.str + (item.hasEOL ? ' ' : '') : '')).join('')
    const footer = items.flatMap((item) => ('str' in item && item.transform[5] < 40 ? item.str : [])).join('')
    pages.push({ points: page.view.slice(2).map(Math.round), footer, text: text.replace(/\s+/g, ' ') })
  }
  await pdf.destroy()
  return pages
}

export async function textOf(bytes: Uint8Array, password?: string) {
  return (await textPages(bytes, password)).map(({ text }) => text).join(' ')
}
