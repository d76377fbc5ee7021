import { MAX_FILE_BYTES } from '@tendfold/api'
import { expect, sampleJpeg, samplePdf, test } from './support'
import {
  attach,
  expectPixels,
  pick,
  savedFiles,
  saveForm,
  startMedication,
  textFile,
  thumbnails,
  viewedFile,
} from './support/attachments'
import { button } from './support/screen'

test.afterEach(({ phone }) => expect.poll(() => phone.temporaryFiles()).toEqual([]))

test('acceptance 2: a medication with a camera photo lists as active and shows its thumbnail', async ({ phone }) => {
  const { page } = phone
  await startMedication(phone)
  await attach(phone, 'Take a photo', await sampleJpeg(page))
  await expectPixels(thumbnails(phone), [480, 360])
  await saveForm(phone)

  await button(phone.page, 'Back').click()
  await expect(page.getByRole('radio', { name: 'Active' })).toBeChecked()
  await button(phone.page, /Lisinopril 10 mg.*daily/).click()
  await expectPixels(thumbnails(phone), [480, 360])
})

test('a photo and a PDF open offline after a reload, and are stored only as ciphertext', async ({ phone, server }) => {
  const { page } = phone
  const pdf = await samplePdf()
  await startMedication(phone)
  await phone.setOffline(true)
  await attach(phone, 'PDF or file', [await sampleJpeg(page, { width: 4000, height: 3000 }), pdf])
  await saveForm(phone)

  await phone.reload()
  for (const name of [/^Ruth/, /Medical Log/, /Lisinopril/]) await button(phone.page, name).click()
  await expect(page.getByText('Only on this phone')).toHaveCount(2)
  expect(await viewedFile(phone, button(phone.page, /^Open directive.pdf/))).toEqual(pdf)
  await button(phone.page, /^Open label.jpg/).click()
  await expectPixels(page.getByRole('img', { name: 'label.jpg', exact: true }), [2582, 1937])
  await button(phone.page, 'Back').click()

  await phone.setOffline(false)
  await phone.sendToBackground()
  await phone.bringToForeground()
  await expect(savedFiles(phone)).toHaveText([/KB$/, /KB$/])
  const stored = Buffer.concat([await phone.storedBytes(), await server.blobBytes(), await server.databaseDump()])
  expect(['%PDF-', 'JFIF\0', '/9j/4AAQ', 'directive'].filter((plain) => stored.includes(plain))).toEqual([])
})

test('each refused file is named with its cause, and the others are kept', async ({ phone }) => {
  await startMedication(phone)
  await attach(phone, 'PDF or file', [
    { ...textFile('huge.txt'), buffer: Buffer.alloc(MAX_FILE_BYTES + 1) },
    textFile('blank.txt', ''),
    textFile('notes.txt'),
    textFile('will.pdf'),
    textFile('label.jpg'),
  ])
  await expect(phone.page.getByRole('dialog').getByRole('alert')).toHaveText([
    /“huge.txt” is larger than 25 MB/,
    /“blank.txt” is empty/,
    /“will.pdf” is named like a PDF but is not one/,
    /“label.jpg” is not a picture/,
  ])
  await button(phone.page, 'Dismiss').click()
  await saveForm(phone)
  await expect(savedFiles(phone)).toHaveText([/notes.txt/])
})

test('a 21st attachment is refused until one is removed', async ({ phone }) => {
  const dialog = phone.page.getByRole('dialog')
  const files = Array.from({ length: 21 }, (_, index) => textFile(`note ${index + 1}.txt`))
  await startMedication(phone)
  await saveForm(phone)
  await attach(phone, 'PDF or file', files)
  await expect(dialog).toContainText('“note 21.txt” does not fit: an item can hold 20 attachments')
  await button(phone.page, 'Dismiss').click()
  await button(phone.page, 'Attach').click()
  await expect(dialog).toContainText('An item can hold 20 attachments')
  await button(phone.page, 'Dismiss').click()

  await button(phone.page, 'Remove note 1.txt').click()
  await button(phone.page, 'Cancel').click()
  await button(phone.page, 'Remove note 2.txt').click()
  await button(phone.page, 'Remove').click()
  await expect(savedFiles(phone)).toHaveCount(19)
  await attach(phone, 'PDF or file', files[20])
  await expect(savedFiles(phone)).toHaveText(files.toSpliced(1, 1).map(({ name }) => new RegExp(name)))
})

test('a form changes attachments only when it is saved', async ({ phone }) => {
  await startMedication(phone)
  await attach(phone, 'PDF or file', [textFile('old.txt'), textFile('wrong.txt')])
  await button(phone.page, 'Remove wrong.txt').click()
  await saveForm(phone)

  async function replaceFile() {
    for (const name of ['Edit', 'Remove old.txt', 'Remove']) await button(phone.page, name).click()
    await attach(phone, 'Photo library', await sampleJpeg(phone.page, { name: 'new.jpeg' }))
    await expect(thumbnails(phone)).toBeVisible()
  }
  await replaceFile()
  await button(phone.page, 'Cancel').click()
  await button(phone.page, 'Discard changes').click()
  await expect(savedFiles(phone)).toHaveText([/old.txt/])

  await replaceFile()
  await saveForm(phone)
  await expect(savedFiles(phone)).toHaveAccessibleName(/new.jpg/)
})

test('a denied camera or photo library offers the file picker and Settings', async ({ phone }) => {
  await phone.setPermission('camera', 'denied')
  await phone.setPermission('photos', 'denied')
  await startMedication(phone)
  for (const [source, title] of [
    [/^Take a photo/, 'Access to the camera is off'],
    [/^Scan a document/, 'Access to the camera is off'],
    [/^Photo library/, 'Access to your photos is off'],
  ]) {
    await button(phone.page, 'Attach').click()
    await button(phone.page, source).click()
    await expect(phone.page.getByRole('dialog', { name: title })).toBeVisible()
    await pick(phone, 'Choose a file', await sampleJpeg(phone.page))
  }
  await expect(thumbnails(phone)).toHaveCount(3)

  for (const name of ['Attach', 'Take a photo', 'Open Settings']) await button(phone.page, name).click()
  await expect.poll(() => phone.opened()).toEqual([{ kind: 'settings', target: '' }])
})

test('a relative’s photo is added with the camera denied, survives a reload and can be removed', async ({ phone }) => {
  const { page } = phone
  const portrait = page.getByAltText('Ruth').filter({ visible: true })
  await phone.setPermission('camera', 'denied')
  await button(phone.page, 'Add the first relative').click()
  await page.getByRole('textbox', { name: 'Name' }).fill('Ruth')
  await button(phone.page, 'Add a photo').click()
  await pick(phone, 'Photo library', textFile('ruth.jpg'))
  await expect(page.getByRole('alert')).toContainText('“ruth.jpg” is not a picture')

  for (const name of ['Add a photo', 'Take a photo']) await button(phone.page, name).click()
  await pick(phone, 'Choose a file', await sampleJpeg(page, { width: 3000, height: 4000 }))
  await expectPixels(portrait, [300, 400])
  await button(phone.page, 'Save').click()
  await expect(button(phone.page, 'Edit profile')).toBeVisible()
  await phone.reload()
  await expectPixels(portrait, [300, 400])

  for (const name of [/^Ruth/, 'Edit profile', 'Change photo', 'Remove photo', 'Save'])
    await button(phone.page, name).click()
  await expect(button(phone.page, 'Edit profile')).toBeVisible()
  await expect(portrait).toHaveCount(0)
})
