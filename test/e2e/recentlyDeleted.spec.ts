import { expect, test } from './support'
import { addItem } from './support/items'
import { button, goBack, row, shown, startInSection } from './support/screen'

test('a deleted item comes back with Undo and from Recently deleted, until Delete now', async ({ phone }) => {
  const { page } = phone
  const sheet = page.getByRole('dialog')
  async function deleteAccount() {
    await row(page, 'Harbor Bank').click()
    await button(page, /^Delete/).click()
    await sheet.getByRole('button', { name: 'Delete', exact: true }).click()
    await expect(shown(page, 'No accounts or bills yet')).toBeVisible()
  }
  await startInSection(page, 'Financial Vault')
  await addItem(page, { Institution: 'Harbor Bank', 'Account number': '4471', Password: 'Tulip42' }, 'Account')
  await goBack(page)
  await deleteAccount()
  await button(page, 'Undo').click()

  await deleteAccount()
  for (const name of ['More', 'Recently deleted', /^Harbor Bank.*30 days left/]) await button(page, name).click()
  await expect(sheet).toContainText('Password')
  await expect(sheet).not.toContainText('Tulip42')
  await button(page, 'Restore').click()
  await expect(shown(page, 'Nothing was deleted lately')).toBeVisible()
  await goBack(page)

  await deleteAccount()
  await phone.reload()
  for (const name of [/^Ruth/, 'Recently deleted', /^Harbor Bank/, 'Delete now', 'Delete'])
    await button(page, name).click()
  await expect(shown(page, 'Nothing was deleted lately')).toBeVisible()
})
