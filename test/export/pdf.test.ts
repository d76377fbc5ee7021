import { PDF } from '@libpdf/core'
import { createCanvas } from '@napi-rs/canvas'
import { checkPassword, exportPdf, ExportTooLarge } from '@tendfold/core/export'
import { paperFor } from '@tendfold/core/pdf'
import { expect, it, vi } from 'vitest'
import { chromiumPrinter, startPrintService } from '../../dev/printing/service'
import { textOf, textPages } from '../support/pdfPages'
import { jobWith, PASSWORD, type GivenFile } from './job'

function pdfSaying(text: string, alter = (_pdf: PDF): unknown => undefined) {
  const pdf = PDF.create()
  pdf.addPage({ size: 'letter' }).drawText(text, { x: 72, y: 700 })
  alter(pdf)
  return pdf.save()
}

function fillInName(pdf: PDF) {
  const field = pdf.getOrCreateForm().createTextField('agent')
  pdf.getPage(0)!.drawField(field, { x: 72, y: 600, width: 200, height: 24 })
  field.setValue('Anna Weiss')
}

it('appends what it can, and names every other file with the reason', async () => {
  const whole = await pdfSaying('Last will')
  const job = jobWith(chromiumPrinter, [
    ['photo', 'Label.jpg', createCanvas(40, 30).toBuffer('image/jpeg')],
    ['pdf', 'Locked.pdf', await pdfSaying('Hidden', (pdf) => pdf.setProtection({ userPassword: 'its own' }))],
    ['pdf', 'Cut.pdf', whole.slice(0, whole.length * 0.7)],
    ['photo', 'Noise.jpg', Uint8Array.of(1, 2, 3)],
    ['file', 'Budget.xlsx', Uint8Array.of(1)],
    ['scan', 'Later.pdf'],
    ['pdf', 'Sideways.pdf', await pdfSaying('Lab result', (pdf) => pdf.getPage(0)!.setRotation(90))],
    ['pdf', 'Bank.pdf', await pdfSaying('Statement', (pdf) => pdf.setProtection({ ownerPassword: 'the bank' }))],
    ['pdf', 'Form.pdf', await pdfSaying('Agent', fillInName)],
  ])
  const { bytes, files } = await exportPdf(job)
  expect(files.map(({ fate }) => fate)).toEqual([1, 'locked', 'damaged', 'damaged', 'otherType', 'notHere', 2, 3, 4])
  const [report, photo, sideways, statement, form] = await textPages(bytes, PASSWORD)
  expect(report.text).toMatch(/Files not included.*Locked.pdf \(locked\).*Cut.pdf.*Noise.jpg.*Budget.xlsx.*Later.pdf/)
  expect(photo.text).toMatch(/Ruth · \(1\) · Lisinopril · Label.jpg.*Page 2 of 5/)
  expect(sideways).toMatchObject({ points: [792, 612], text: expect.stringContaining('Lab result') })
  expect(statement.text).toContain('Statement')
  expect(form.text).toContain('Anna Weiss')
  expect(Buffer.from(bytes).toString('latin1')).not.toMatch(/Anna Weiss|Lisinopril|Label\.jpg|Lab result/)
})

it('prints markup and any script as text, under a password with a decomposed accent', async () => {
  const notes = ['<b>not bold</b> &amp;', '</td><script>1</script>', 'Zoë Álvarez', 'Принимать утром']
  const job = jobWith(chromiumPrinter, [], notes.join('\n'))
  const { bytes } = await exportPdf({ ...job, password: 'cafe\u0301-cre\u0300me' })
  const text = await textOf(bytes, 'caf\u00e9-cr\u00e8me')
  for (const note of notes) expect(text).toContain(note)
})

it.each([PASSWORD, 'пароль Zoë 密码', `${'é'.repeat(63)}x`])('opens only with password %#', async (password) => {
  const printer = { toPdf: () => pdfSaying('Take with food') }
  const { bytes } = await exportPdf({ ...jobWith(printer, []), password })
  expect(await textOf(bytes, password)).toContain('Take with food')
  for (const wrong of [undefined, password.slice(0, -1), password.toUpperCase()]) {
    await expect(textOf(bytes, wrong)).rejects.toMatchObject({ name: 'PasswordException' })
  }
})

it('leaves the photos and the password’s hashes to the cipher that is handed in', async () => {
  const photo = createCanvas(40, 30).toBuffer('image/jpeg')
  const job = jobWith(chromiumPrinter, [['photo', 'Label.jpg', photo]])
  const cipher = await job.loadCipher()
  const encryptedSizes: number[] = []
  const hashes = ['sha256', 'sha384', 'sha512'].map((name) => vi.spyOn(cipher, name))
  const cbc = (...settings) => ({
    encrypt(data) {
      encryptedSizes.push(data.length)
      return cipher.cbc(...settings).encrypt(data)
    },
    decrypt: (data) => cipher.cbc(...settings).decrypt(data),
  })
  await exportPdf({ ...job, loadCipher: async () => ({ ...cipher, cbc }) })
  expect(encryptedSizes).toContain(photo.length)
  for (const hash of hashes) expect(hash).toHaveBeenCalled()
})

it('refuses attachments past the limit before reading one, and can list them instead', async () => {
  const scan: GivenFile = ['scan', 'Scan.pdf', new Uint8Array(21 * 1024 * 1024)]
  const job = { ...jobWith(chromiumPrinter, [scan, scan, scan]), readFile: vi.fn() }
  await expect(exportPdf(job)).rejects.toEqual(new ExportTooLarge(63))
  const { bytes } = await exportPdf({ ...job, isChosen: () => false })
  expect(await textOf(bytes, PASSWORD)).toContain('Scan.pdf (notChosen)')
  expect(job.readFile).not.toHaveBeenCalled()
})

it('counts only the chosen files against the limit, and names the others', async () => {
  const scan: GivenFile = ['scan', 'Scan.pdf', new Uint8Array(21 * 1024 * 1024)]
  const job = jobWith(chromiumPrinter, [scan, scan, ['pdf', 'Will.pdf', await pdfSaying('Last will')], scan])
  const { bytes, files } = await exportPdf({ ...job, isChosen: ({ data }) => data.kind === 'pdf' })
  expect(files.map(({ fate }) => fate)).toEqual(['notChosen', 'notChosen', 1, 'notChosen'])
  expect(await textOf(bytes, PASSWORD)).toMatch(/Scan.pdf \(notChosen\).*Last will/)
})

it.each([
  ['harbor42', 'harbor42', {}],
  ['cafe\u0301 noir', 'caf\u00e9 noir', {}],
  [' harbor42x', 'harbor42x ', {}],
  ['harbor 42x', 'harbor42x', { repeated: 'different' }],
  ['harbor4 ', 'harbor4 ', { password: 'tooShort' }],
  ['cafe\u0301123', 'cafe\u0301123', { password: 'tooShort' }],
  ['é'.repeat(64), 'é'.repeat(64), { password: 'tooLong' }],
  ['harbor4²', 'harbor4²', { password: 'unusual' }],
  ['harbor\u200b42', 'harbor\u200b42', { password: 'unusual' }],
])('judges password %#', (password, repeated, problems) => {
  expect(checkPassword(password, repeated)).toEqual(problems)
})

it('lets only the app use the print service, which says when Chromium is missing', async () => {
  const service = await startPrintService(['http://app.test'])
  const body = JSON.stringify({ html: 'Hello', paper: paperFor('US') })
  const print = (origin: string) =>
    fetch(service.url, { method: 'POST', headers: { origin, 'content-type': 'application/json' }, body })
  vi.stubEnv('CHROMIUM_PATH', '/no/such/program')
  try {
    expect((await print('http://other.test')).status).toBe(403)
    expect((await (await print('http://app.test')).json()).message).toContain('Chromium was not found')
  } finally {
    vi.unstubAllEnvs()
    await service.stop()
  }
})
