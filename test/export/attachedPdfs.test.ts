import { exportPdf } from '@tendfold/core/export'
import { endOfPdf } from '@tendfold/core/pdf'
import { expect, it } from 'vitest'
import { PDF } from '@libpdf/core'
import { textOf } from '../support/pdfPages'
import { jobWith, PASSWORD } from './job'

/** A page that says "Directive", written out by hand so that no library tidies it. Its annotation is object 7. */
function handWritten({ form = '', annotation = '/Subtype /Link' } = {}) {
  const fonts = '<< /Font << /Helv 5 0 R >> >>'
  const stream = (keys, text) => `<< ${keys} /Length ${text.length} >>\nstream\n${text}\nendstream`
  const objects = [
    `<< /Type /Catalog /Pages 2 0 R ${form && `/AcroForm << /DA (/Helv 12 Tf 0 g) /DR ${fonts} ${form} >>`} >>`,
    '<< /Type /Pages /Kids [3 0 R] /Count 1 >>',
    `<< /Type /Page /Parent 2 0 R /MediaBox [0 0 612 792] /Resources ${fonts} /Contents 4 0 R /Annots [7 0 R] >>`,
    stream('', 'BT /Helv 12 Tf 72 700 Td (Directive) Tj ET'),
    '<< /Type /Font /Subtype /Type1 /BaseFont /Helvetica /Encoding /WinAnsiEncoding >>',
    stream(`/Subtype /Form /BBox [0 0 200 24] /Resources ${fonts}`, 'BT /Helv 12 Tf 2 6 Td (Drawn) Tj ET'),
    `<< /Type /Annot /Rect [72 600 272 624] /P 3 0 R ${annotation} >>`,
  ]
  let body = '%PDF-1.7\n'
  let table = 'xref\n0 8\n0000000000 65535 f \n'
  for (const [index, object] of objects.entries()) {
    table += `${String(body.length).padStart(10, '0')} 00000 n \n`
    body += `${index + 1} 0 obj\n${object}\nendobj\n`
  }
  return `${body}${table}trailer\n<< /Size 8 /Root 1 0 R >>\nstartxref\n${body.length}\n%%EOF\n`
}

function blankPages() {
  const pdf = PDF.create()
  for (const page of [pdf.addPage(), pdf.addPage()]) page.drawText(' ', { x: 0, y: 0 })
  return pdf.save()
}

async function exported(source: string) {
  const job = jobWith({ toPdf: blankPages }, [['pdf', 'Form.pdf', new TextEncoder().encode(source)]])
  const { bytes, files } = await exportPdf(job)
  const text = await textOf(bytes, PASSWORD)
  return files[0].fate === 1
    ? text.replace(/Page \d of \d|\s/g, '').replace(/^Directive(?=.)/, 'Directive ')
    : files[0].fate
}

const LISTED = '/Fields [7 0 R]'
const LEFT_TO_READER = `${LISTED} /NeedAppearances true`
const FIELD = '/Subtype /Widget /T (agent)'
const DRAWN = '/AP << /N 6 0 R >>'
const BOX = `${FIELD} /FT /Btn /AP << /N << /On 6 0 R >> >>`

it.each([
  ['an answer that is not drawn', LEFT_TO_READER, `${FIELD} /FT /Tx /V (Anna)`, 'Directive Anna'],
  ['the same, unannounced', LISTED, `${FIELD} /FT /Tx /V (Anna)`, 'Directive Anna'],
  ['the drawing of an older answer', LEFT_TO_READER, `${FIELD} /FT /Tx /V (Anna) ${DRAWN}`, 'Directive Anna'],
  ['the drawing of a removed answer', LEFT_TO_READER, `${FIELD} /FT /Tx ${DRAWN}`, 'Directive'],
  ['a read-only answer', LEFT_TO_READER, `${FIELD} /FT /Tx /Ff 1 /V (Anna) ${DRAWN}`, 'Directive Anna'],
  [
    'a changed choice',
    LEFT_TO_READER,
    `${FIELD} /FT /Ch /Ff 131072 /Opt [(Anna)] /V (Anna) ${DRAWN}`,
    'Directive Anna',
  ],
  ['a new tick', LEFT_TO_READER, `${BOX} /V /On /AS /Off`, expect.stringMatching(/^Directive \S/)],
  ['a removed tick', LEFT_TO_READER, `${BOX} /V /Off /AS /On`, 'Directive'],
  ['an answer in Cyrillic', LEFT_TO_READER, `${FIELD} /FT /Tx /V <FEFF0410043D043D0430>`, 'undrawn'],
  ['a field that the form does not list', '', `${FIELD} /FT /Tx /V (Anna) ${DRAWN}`, 'undrawn'],
  ['a note that is not drawn', '', '/Subtype /FreeText /DA (/Helv 12 Tf) /Contents (Revoked)', 'undrawn'],
  ['a hidden note', '', '/Subtype /FreeText /F 2 /Contents (Draft)', 'Directive'],
  ['a note that is drawn', '', `/Subtype /FreeText /Contents (Drawn) ${DRAWN}`, 'Directive Drawn'],
])('shows a PDF with %s as a reader does, or lists it as left out', async (_, form, annotation, expected) => {
  expect(await exported(handWritten({ form, annotation }))).toEqual(expected)
})

const WEB_PAGE = `<!DOCTYPE html><html>${'<p>Patient portal</p>\n'.repeat(500)}</html>`

it.each([
  ['blank lines before it', `\r\n\r\n\n${handWritten()}`, 'Directive'],
  ['a web page after it', handWritten() + WEB_PAGE, 'Directive'],
  ['both', `\ufeff\n\n${handWritten().trimEnd()}${WEB_PAGE}`, 'Directive'],
  ['a later change that is cut off', `${handWritten()}4 0 obj\n<< /Length 90 >>\nstream\nBT (Revo`, 'damaged'],
])('finds the extent of a PDF with %s', async (_, source, expected) => {
  expect(await exported(source)).toBe(expected)
})

it('knows a PDF to be cut off, wherever the cut falls', () => {
  const whole = Buffer.from(handWritten())
  for (let length = 0; length < whole.indexOf('%%EOF'); length++)
    expect(endOfPdf(whole.subarray(0, length))).toBeUndefined()
})
