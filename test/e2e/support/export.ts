import { readFile } from 'node:fs/promises'
import type { Phone } from './phone'
import { button, fillFields } from './screen'

export async function startExport({ page }: Phone, password: string, repeated = password) {
  await fillFields(page, { 'Password for the PDF': password, 'Password again': repeated })
  await button(page, 'Export').click()
}

/** The file that `act` hands to the share sheet. */
export async function sharedFile({ page }: Phone, act: () => Promise<unknown>) {
  const [download] = await Promise.all([page.waitForEvent('download', { timeout: 90_000 }), act()])
  return { name: download.suggestedFilename(), bytes: await readFile(await download.path()) }
}

export const exportWith = (phone: Phone, password: string) => sharedFile(phone, () => startExport(phone, password))
