import type { Page } from '@playwright/test'
import { expect, test } from './support'
import { pick, tickBox } from './support/doses'
import { addItem, openNewItem, saveItem } from './support/items'
import { button, field, goBack, mentioning, row, shown, startInSection } from './support/screen'
import { invite, setRole, share } from './support/sharing'

async function giveName(page: Page, name: string) {
  await field(page, 'Your name').fill(name)
  await button(page, 'Save').click()
  await expect(field(page, 'Your name')).toBeHidden()
}

test('a viewer who becomes an editor is asked for a name, and a restored phone finds its own', async ({
  phone,
  openPhone,
}) => {
  await phone.withVault((vault) => vault.updateSettings({ ownName: 'Ann' }))
  await startInSection(phone.page, 'Care Tasks')
  await addItem(phone.page, { Title: 'Groceries' })
  const made = await invite(phone, 'tasks')
  const ben = await openPhone('ben')
  await ben.openLink(made.link)
  await button(ben.page, 'Accept').click()
  await button(ben.page, /^Care Tasks/).click()

  await setRole(phone, made, 'editor')
  await ben.sync()
  await button(ben.page, 'Close').click()
  await ben.page.getByRole('checkbox').click()
  await giveName(ben.page, 'Ben')
  await expect(ben.page.getByRole('checkbox')).toBeChecked()
  await ben.sync()
  await phone.sync()
  await expect(shown(phone.page, 'Done by Ben')).toBeVisible()

  await phone.resetWithSecureStore(await phone.secureStore())
  await expect.poll(() => phone.withVault((vault) => vault.store.getState().settings.ownName)).toBe('Ann')
  await expect(field(phone.page, 'Your name')).toBeHidden()
})

test('what the owner did before she gave a name is hers on the phone that she invites', async ({
  phone,
  openPhone,
}) => {
  await startInSection(phone.page, 'Medical Log')
  await openNewItem(phone.page, 'Medication')
  await tickBox(phone.page, 'Morning')
  await saveItem(phone.page, { Name: 'Furosemide', Dose: '40 mg' })
  await goBack(phone.page)
  await pick(phone.page, 'Today')
  await tickBox(phone.page, 'Given: Morning')
  await expect(mentioning(phone.page, 'Given by you')).toBeVisible()

  const sam = await openPhone('sam')
  await share(phone, sam, 'medical')
  for (const name of [/^Ruth/, /^Medical Log/]) await button(sam.page, name).click()
  await pick(sam.page, 'Today')
  await expect(mentioning(sam.page, 'Given by Anna')).toBeVisible()
  await pick(sam.page, 'Medications')
  await row(sam.page, 'Furosemide').click()
  await expect(mentioning(sam.page, 'Entered by Anna')).toBeVisible()
  await expect(mentioning(sam.page, 'Last changed by Anna')).toBeVisible()
})

test('a task assigned with Me stays under Mine after a change of name, unless it was handed on', async ({ phone }) => {
  const { page } = phone
  await phone.withVault((vault) => vault.updateSettings({ ownName: 'Ann' }))
  await startInSection(page, 'Care Tasks')
  for (const typed of [{ Title: 'Groceries' }, { Title: 'Laundry', 'Assigned to': 'Ben' }]) {
    await openNewItem(page)
    await button(page, 'Me').click()
    await expect(field(page, 'Assigned to')).toHaveValue('Ann')
    await saveItem(page, typed)
    await goBack(page)
  }
  await phone.withVault((vault) => vault.updateSettings({ ownName: 'Nan' }))
  await page.getByRole('radio', { name: 'Mine' }).click()
  await expect(row(page, 'Laundry')).toBeHidden()
  await expect(row(page, 'Groceries')).toBeVisible()
})
