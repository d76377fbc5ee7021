import type { Page } from '@playwright/test'
import { saveItem } from './items'
import { button } from './screen'

export const tickBox = (page: Page, name: string) => page.getByRole('checkbox', { name, exact: true }).click()
export const pick = (page: Page, name: string) => page.getByRole('radio', { name, exact: true }).click()

/** From a medication's page, and back to it. `chip` answers the form's one choice, such as the time to start with. */
export async function saveDoseForm(page: Page, action: string, values: Record<string, string> = {}, chip?: string) {
  await button(page, action).click()
  if (chip) await pick(page, chip)
  await saveItem(page, values)
}
