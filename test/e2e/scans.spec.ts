import { picturePages } from '../support/pdfPages'
import { expect, sampleJpeg, samplePdf, test } from './support'
import {
  attach,
  expectPixels,
  openMedication,
  picture,
  savedFiles,
  saveForm,
  shoot,
  startMedication,
  textFile,
  viewedFile,
} from './support/attachments'
import { button, field, heading } from './support/screen'

test.beforeEach(({ phone }) => startMedication(phone))
test.afterEach(({ phone }) => expect.poll(() => phone.temporaryFiles()).toEqual([]))

test('pages are retaken, turned, reordered and removed, and their PDF opens offline', async ({ phone }) => {
  const { page } = phone
  const sheet = (width) => sampleJpeg(page, { width, height: 400 })
  await attach(phone, 'Scan a document', await sheet(100))
  await shoot(phone, 'Scan another page', await sheet(200))
  await shoot(phone, 'Retake page 2', textFile('blurred.jpg'))
  await expect(page.getByRole('alert')).toContainText('could not be read')
  await expectPixels(picture(phone, 'Page 2 of 2'), [200, 400])
  await shoot(phone, 'Retake page 2', await sheet(250))
  await shoot(phone, 'Scan another page', await sheet(300))
  for (const name of ['Turn page 3', 'Move page 3 earlier', 'Enlarge page 2']) await button(page, name).click()
  await expectPixels(picture(phone, 'Page 2.jpg'), [400, 300])
  await button(page, 'Back').click()
  await page.getByRole('radio', { name: 'Page 1' }).click()
  for (const name of ['Remove page 1', 'Remove', 'Attach as PDF']) await button(page, name).click()
  await saveForm(phone)

  await phone.setOffline(true)
  await phone.reload()
  await openMedication(phone)
  await savedFiles(phone).click()
  await expectPixels(picture(phone, 'Page 1 of 2'), [400, 300])
  await button(page, 'Next page').click()
  await expectPixels(picture(phone, 'Page 2 of 2'), [250, 400])
  const { name, buffer } = await viewedFile(phone, button(page, 'Open in another app'))
  expect(name).toMatch(/^Scan Jan 8, 2027 .*\.pdf$/)
  expect(await picturePages(buffer)).toMatchObject([{ pixels: [400, 300] }, { pixels: [250, 400] }])
})

test('leaving a scan asks first, and the form under it keeps what was typed', async ({ phone }) => {
  const { page } = phone
  await attach(phone, 'Scan a document', await sampleJpeg(page))
  await expect(heading(page, '1 page')).toBeVisible()
  for (const name of ['Cancel', 'Keep scanning']) await button(page, name).click()
  await expect(picture(phone, 'Page 1 of 1')).toBeVisible()
  for (const name of ['Cancel', 'Discard scan']) await button(page, name).click()
  await expect(field(page, 'Dose')).toHaveValue('10 mg')
  await saveForm(phone)
  await expect(savedFiles(phone)).toHaveCount(0)
})

test('a scan that is not saved yet is taken off the form only after a question', async ({ phone }) => {
  const { page } = phone
  await attach(phone, 'Scan a document', await sampleJpeg(page))
  for (const name of ['Attach as PDF', /^Remove Scan/, 'Keep it']) await button(page, name).click()
  for (const name of [/^Remove Scan/, 'Discard scan']) await button(page, name).click()
  await saveForm(phone)
  await expect(savedFiles(phone)).toHaveCount(0)
})

test('a scan that cannot be taken apart is offered to another app', async ({ phone }) => {
  const pdf = await samplePdf()
  await saveForm(phone)
  await phone.withVault(
    (vault, bytes) => {
      const { relatives, contents } = vault.store.getState()
      const sectionId = relatives[0].sections.medical.id
      const { id } = [...contents[sectionId].entries.values()].find(({ type }) => type === 'medication')
      const file = {
        kind: 'scan',
        fileName: 'directive.pdf',
        mimeType: 'application/pdf',
        bytes: new Uint8Array(bytes),
      }
      return vault.save(sectionId, [{ op: 'attach', parentId: id, file }])
    },
    [...pdf.buffer]
  )
  await savedFiles(phone).click()
  await expect(heading(phone.page, 'This scan opens in another app')).toBeVisible()
  expect(await viewedFile(phone, button(phone.page, 'Open in another app'))).toEqual(pdf)
})
