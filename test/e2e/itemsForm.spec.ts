import { expect, test } from './support'
import { addItem, openNewItem, saveItem } from './support/items'
import { button, field, fillFields, heading, row, shown, startInSection } from './support/screen'

test('bad input is named beside its field, and nothing typed is lost', async ({ phone: { page } }) => {
  await startInSection(page, 'Directory')
  await openNewItem(page)
  await fillFields(page, { Name: '  ', Phone: 'ask Anna', Email: 'dana@', Notes: 'Tuesdays' })
  await button(page, 'Save').click()
  await expect(page.getByRole('alert')).toHaveText([/Enter the name/, /Enter a phone number/, /Enter one email/])
  await expect(field(page, 'Phone')).toHaveValue('ask Anna')
  await fillFields(page, { Name: 'Dana', Phone: '' })
  await expect(page.getByRole('alert')).toHaveText([/Enter one email/])

  await fillFields(page, { Email: 'dana@clinic.example', Address: 'x'.repeat(70_000) })
  await button(page, 'Save').click()
  await expect(page.getByRole('alert')).toHaveText([/64 KB/])
  await saveItem(page, { Address: '' })
  await expect(shown(page, 'Tuesdays')).toBeVisible()
})

test('a double tap on Save makes one item', async ({ phone: { page } }) => {
  await startInSection(page, 'Care Tasks')
  await openNewItem(page)
  await fillFields(page, { Title: 'Call the pharmacy' })
  await button(page, 'Save').evaluate((save: HTMLElement) => [save.click(), save.click()])
  await button(page, 'Back').click()
  await expect(row(page, 'Call the pharmacy')).toHaveCount(1)
  await button(page, 'Back').click()
  await expect(row(page, 'Care Tasks')).toContainText('1 item')
})

test('leaving a changed form asks first, and an untouched one does not', async ({ phone: { page } }) => {
  await startInSection(page, 'Document Vault')
  await openNewItem(page)
  await button(page, 'Cancel').click()
  await openNewItem(page)
  await fillFields(page, { Title: 'Will' })
  await button(page, 'Cancel').click()
  await button(page, 'Keep editing').click()
  await expect(field(page, 'Title')).toHaveValue('Will')
  await button(page, 'Cancel').click()
  await button(page, 'Discard changes').click()
  await expect(heading(page, 'No documents yet')).toBeVisible()
})

test('a secret is masked until revealed, masks again on leaving, and is never found', async ({ phone }) => {
  const { page } = phone
  const body = page.locator('body')
  const reveal = async () => {
    await button(page, 'Show: Password').click()
    await expect(shown(page, 'Tulip 42')).toBeVisible()
  }
  await startInSection(page, 'Financial Vault')
  await addItem(page, { Institution: 'Harbor Bank', 'Account number': '00447100', Password: ' Tulip 42 ' }, 'Account')
  await expect(body).not.toContainText(/Tulip|00447100/)
  await reveal()
  await expect(body).not.toContainText('00447100')
  await phone.sendToBackground()
  await expect(body).not.toContainText('Tulip')
  await phone.bringToForeground()

  await reveal()
  await button(page, 'Edit').click()
  await expect(field(page, 'Password')).toHaveJSProperty('type', 'password')
  await button(page, 'Show: Password').click()
  await expect(field(page, 'Password')).toHaveJSProperty('type', 'text')
  await button(page, 'Cancel').click()
  await expect(body).not.toContainText('Tulip')

  await button(page, 'Copy: Password').click()
  await expect.poll(() => phone.clipboard()).toBe(' Tulip 42 ')
  await phone.advanceClock(60_000)
  await expect.poll(() => phone.clipboard()).toBe('')

  await button(page, 'Copy: Password').click()
  await expect.poll(() => phone.clipboard()).toBe(' Tulip 42 ')
  await phone.sendToBackground()
  await phone.copyInAnotherApp('12 Elm Street')
  await phone.advanceClock(120_000)
  await phone.bringToForeground()
  expect(await phone.clipboard()).toBe('12 Elm Street')

  await button(page, 'Back').click()
  await page.getByRole('searchbox').fill('tulip')
  await expect(heading(page, 'No accounts or bills match')).toBeVisible()
})
