import { expect, type Page } from '@playwright/test'
import { connectTo } from '../../contract/family'
import { openDevice, type Device } from '../../support/device'
import type { Phone } from './phone'
import { button, fillFields } from './screen'

/** From a list. `kind` answers the question of a section that has several kinds. */
export async function openNewItem(page: Page, kind?: string) {
  await button(page, /^Add an? /).click()
  if (kind) await button(page, kind).click()
}

/** In a form. `unit` is a word such as "Weekly". */
export async function chooseRepeat(page: Page, unit: string) {
  await button(page, /^Repeat:/).click()
  await page.getByRole('radio', { name: unit, exact: true }).click()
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
