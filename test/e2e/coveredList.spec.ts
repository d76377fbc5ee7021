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

test('a key that comes while the last one’s matches are being drawn breaks nothing', async ({ phone }) => {
  const { page } = phone
  await phone.loadSampleFamily()
  await button(page, /^Ruth/).click()
  await button(page, /^Calendar/).click()
  await button(page, /^Search/).click()
  const browser = await page.context().newCDPSession(page)
  await browser.send('Emulation.setCPUThrottlingRate', { rate: 4 })
  await page.getByRole('searchbox').evaluate(async (box: HTMLInputElement) => {
    for (let turn = 0; turn < 40; turn++) {
      box.select()
      document.execCommand('insertText', false, turn % 2 ? 'e' : 'cardio')
      await new Promise((resolve) => setTimeout(resolve, turn % 3 ? turn : 200))
    }
  })
  await page.getByRole('searchbox').fill('cardio')
  await expect(row(page, 'Cardiology').first()).toBeVisible()
})
