import { expect, test } from './support'
import { button, row } from './support/screen'

test('a list may lose rows while a form covers it', async ({ phone }) => {
  const { page } = phone
  await phone.loadSampleFamily()
  await button(page, /^Ruth/).click()
  await button(page, /^Care Tasks/).click()
  for (const name of ['Refill', 'property tax']) await page.getByRole('checkbox', { name }).click()
  await page.getByRole('radio', { name: 'Done' }).click()
  await expect(row(page, 'hearing aid batteries')).toBeVisible()

  // Adding puts the list back on Open, which is now the shorter.
  await button(page, 'Add a task').click()
  await button(page, 'Cancel').click()
  await expect(row(page, 'grab bar')).toBeVisible()
  await expect(row(page, 'hearing aid batteries')).toBeHidden()
})
