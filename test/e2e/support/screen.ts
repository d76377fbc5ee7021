import type { Page } from '@playwright/test'

export const button = (page: Page, name: string | RegExp) => page.getByRole('button', { name, exact: true })
export const heading = (page: Page, name: string) => page.getByRole('heading', { name, exact: true })
/** Screens lower in the stack keep their text, so only what is in view counts. */
export const shown = (page: Page, text: string | RegExp) =>
  page.getByText(text, { exact: true }).filter({ visible: true })
export const mentioning = (page: Page, text: string | RegExp) => page.getByText(text).filter({ visible: true })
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

export async function goBack(page: Page, screens = 1) {
  for (let left = screens; left > 0; left--) await button(page, 'Back').click()
}
