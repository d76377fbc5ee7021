import type { Page } from '@playwright/test'
import { button } from './screen'

/** In a contact's form. `name` is one of the simulated phone's own contacts. */
export async function pickContact(page: Page, name: string) {
  await button(page, 'Choose from my contacts').click()
  await page.getByTestId('contact-picker').getByRole('button', { name }).click()
}

export async function saveAndCall({ page }: { page: Page }) {
  await button(page, 'Save').click()
  await button(page, 'Edit').waitFor()
  await button(page, /^Call /)
    .first()
    .click()
}
