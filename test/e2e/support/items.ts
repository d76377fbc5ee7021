import { expect, type Page } from '@playwright/test'
import { connectTo } from '../../contract/family'
import { openDevice, type Device } from '../../support/device'
import type { Phone } from './phone'

export const button = (page: Page, name: string | RegExp) => page.getByRole('button', { name, exact: true })
export const heading = (page: Page, name: string) => page.getByRole('heading', { name, exact: true })
/** Screens lower in the stack keep their text, so only what is in view counts. */
export const shown = (page: Page, text: string | RegExp) =>
  page.getByText(text, { exact: true }).filter({ visible: true })
export const field = (page: Page, label: string) => page.getByLabel(label, { exact: true }).filter({ visible: true })
export const row = (page: Page, text: string) => page.getByRole('button').filter({ hasText: text })

/** From a new phone's first screen: adds Ruth, and opens one of her sections. */
export async function startInSection(page: Page, section: string) {
  await button(page, 'Add the first relative').click()
  await field(page, 'Name').fill('Ruth')
  await button(page, 'Save').click()
  await row(page, section).click()
}

export async function fillFields(page: Page, values: Record<string, string>) {
  for (const [label, value] of Object.entries(values)) {
    const control = field(page, label)
    if (await control.evaluate(({ tagName }) => tagName === 'SELECT')) await control.selectOption({ label: value })
    else await control.fill(value)
  }
}

/** From a list. `kind` answers the Medical Log's question. */
export async function openNewItem(page: Page, kind?: string) {
  await button(page, /^Add an? /).click()
  if (kind) await button(page, kind).click()
}

/** Ends on the item's page. */
export async function saveItem(page: Page, values: Record<string, string>) {
  await fillFields(page, values)
  await button(page, 'Save').click()
  await expect(button(page, 'Edit')).toBeVisible()
}

export async function addItem(page: Page, values: Record<string, string>, kind?: string) {
  await openNewItem(page, kind)
  await saveItem(page, values)
}

export async function editItem(page: Page, values: Record<string, string>) {
  await button(page, 'Edit').click()
  await saveItem(page, values)
}

/** Another device of the phone's account, with no screen. */
export async function openTablet(phone: Phone, serverUrl: string) {
  const name = 'tendfold.recovery-code'
  const code = await phone.page.evaluate((entry) => window.simulatedPhone.services.keyStore.get(entry), name)
  const sameAccountAs = { secureStore: new Map([[name, code]]) } as Device
  return openDevice({
    sameAccountAs,
    now: await phone.now(),
    connect: connectTo(serverUrl),
  })
}
