import { randomUUID } from 'node:crypto'
import { codedError } from './bridge'

/** Only a phone can lay the page out, so every job gives one empty page of the size asked for. */
function blankPdf(width, height) {
  const objects = [
    '/Type/Catalog/Pages 2 0 R',
    '/Type/Pages/Kids[3 0 R]/Count 1',
    `/Type/Page/Parent 2 0 R/MediaBox[0 0 ${width} ${height}]/Resources<<>>`,
  ]
  let body = '%PDF-1.4\n'
  let index = 'xref\n0 4\n0000000000 65535 f \n'
  objects.forEach((entries, at) => {
    index += `${String(body.length).padStart(10, '0')} 00000 n \n`
    body += `${at + 1} 0 obj\n<<${entries}>>\nendobj\n`
  })
  return Buffer.from(`${body}${index}trailer\n<</Size 4/Root 1 0 R>>\nstartxref\n${body.length}\n%%EOF\n`)
}

export function definePrint(bridge, disk) {
  const printer = { pages: [], previewed: [] }

  const members = {
    printToFileAsync({ html, width = 612, height = 792 }) {
      printer.pages.push(html)
      return { uri: disk.put(`${disk.cache}/Print/${randomUUID()}.pdf`, blankPdf(width, height)), numberOfPages: 1 }
    },
    print({ uri, html }) {
      if (html) printer.pages.push(html)
      else printer.previewed.push(disk.read(uri))
      // The user closes the preview without printing.
      if (!bridge.isAndroid) throw codedError('ERR_PRINT_INCOMPLETE')
    },
  }
  bridge.define('ExpoPrint', members, ['print'])

  return printer
}
