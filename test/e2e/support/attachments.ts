import { expect, type Locator } from '@playwright/test'
import type { Phone } from './phone'
import type { SampleFile } from './sampleFiles'

export const button = ({ page }: Phone, name: string | RegExp) => page.getByRole('button', { name, exact: true })
export const thumbnails = ({ page }: Phone) => page.getByRole('img', { name: /^Thumbnail of / })
export const savedFiles = (phone: Phone) => button(phone, /^Open .* · /)

export const textFile = (name: string, text = 'Some words'): SampleFile => ({
  name,
  mimeType: 'text/plain',
  buffer: Buffer.from(text),
})

export function expectPixels(picture: Locator, size: [number, number]) {
  const pixels = () => picture.evaluate((image: HTMLImageElement) => [image.naturalWidth, image.naturalHeight])
  return expect(async () => expect(await pixels()).toEqual(size)).toPass({ timeout: 20_000 })
}

/** From a new phone to a filled medication form that is not yet saved. */
export async function startMedication(phone: Phone) {
  const field = (name: string) => phone.page.getByRole('textbox', { name, exact: true })
  await button(phone, 'Add the first relative').click()
  await field('Name').fill('Ruth')
  await button(phone, 'Save').click()
  await button(phone, /Medical Log/).click()
  await button(phone, 'Add the first entry').click()
  await button(phone, 'Medication').click()
  await field('Name').fill('Lisinopril')
  await field('Dose').fill('10 mg')
  await field('Schedule').fill('daily')
}

export async function saveForm(phone: Phone) {
  await expect(button(phone, 'Attach')).toBeEnabled()
  await button(phone, 'Save').click()
  await expect(button(phone, 'Edit')).toBeVisible()
}

export function pick(phone: Phone, choice: string, files: SampleFile | SampleFile[]) {
  return phone.answerPicker(files, () => phone.page.getByRole('dialog').getByRole('button', { name: choice }).click())
}

export async function attach(phone: Phone, source: string, files: SampleFile | SampleFile[]) {
  await button(phone, 'Attach').click()
  await pick(phone, source, files)
}

/** Taps an attachment, and gives the file that the app hands to the phone's viewer. */
export async function viewedFile({ page }: Phone, tile: Locator) {
  const handed = await page.evaluateHandle(() => ({
    file: new Promise((resolve) => {
      window.simulatedPhone.services.outside.viewFile = async (file) => resolve({ ...file, bytes: [...file.bytes] })
    }),
  }))
  await tile.click()
  const { bytes, ...file } = await handed.evaluate(({ file }) => file)
  return { ...file, buffer: Buffer.from(bytes) }
}
