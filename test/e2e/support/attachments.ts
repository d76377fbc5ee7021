import { expect, type Locator } from '@playwright/test'
import { openNewItem } from './items'
import type { Phone } from './phone'
import type { SampleFile } from './sampleFiles'
import { button, fillFields, startInSection } from './screen'

export const thumbnails = ({ page }: Phone) => page.getByRole('img', { name: /^Thumbnail of / })
export const savedFiles = (phone: Phone) => button(phone.page, /^Open .* · /)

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
export async function startMedication({ page }: Phone) {
  await startInSection(page, 'Medical Log')
  await openNewItem(page, 'Medication')
  await fillFields(page, { Name: 'Lisinopril', Dose: '10 mg', Schedule: 'daily' })
}

export async function saveForm(phone: Phone) {
  await expect(button(phone.page, 'Attach')).toBeEnabled()
  await button(phone.page, 'Save').click()
  await expect(button(phone.page, 'Edit')).toBeVisible()
}

export function pick(phone: Phone, choice: string, files: SampleFile | SampleFile[]) {
  return phone.answerPicker(files, () => phone.page.getByRole('dialog').getByRole('button', { name: choice }).click())
}

export async function attach(phone: Phone, source: string, files: SampleFile | SampleFile[]) {
  await button(phone.page, 'Attach').click()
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

export const picture = ({ page }: Phone, name: string) => page.getByRole('img', { name, exact: true })

export function shoot(phone: Phone, label: string, files: SampleFile | SampleFile[]) {
  return phone.answerPicker(files, () => button(phone.page, label).click())
}

export async function openMedication({ page }: Phone) {
  for (const name of [/^Ruth/, /Medical Log/, /^Lisinopril/]) await button(page, name).click()
}

export const handOver = (phone: Phone, { name, mimeType, buffer }: SampleFile) =>
  phone.handOver(name, `data:${mimeType};base64,${buffer.toString('base64')}`)

/** "Open in Tendfold", from another app. */
export async function openInApp(phone: Phone, file: SampleFile) {
  const depth = (await phone.routes()).open.length
  await phone.openLink(await handOver(phone, file))
  await expect.poll(async () => (await phone.routes()).open.length).toBe(depth + 1)
}
