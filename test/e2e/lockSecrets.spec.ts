import { expect, test } from './support'
import { addItem } from './support/items'
import { answerCheck, checkPrompt, lockAndCancel, setLock, stayAway, unlock } from './support/lock'
import { button, field, shown, startInSection } from './support/screen'

test('with the lock on, showing or copying a secret takes the check, in the form too', async ({ phone }) => {
  const { page } = phone
  const body = page.locator('body')
  async function press(name: string, passed: boolean) {
    await button(page, name).click()
    await answerCheck(phone, passed)
  }
  await startInSection(page, 'Financial Vault')
  await addItem(page, { Institution: 'Harbor Bank', 'Account number': '00447100', Password: 'Tulip42' }, 'Account')
  await setLock(phone, 300)

  await press('Show: Password', false)
  await press('Copy: Password', false)
  await expect(body).not.toContainText('Tulip42')
  expect(await phone.clipboard()).toBe('')

  for (const name of ['Show: Password', 'Show: Account number', 'Copy: Password']) await press(name, true)
  await expect(shown(page, /^(Tulip42|00447100)$/)).toHaveCount(2)
  await expect.poll(phone.clipboard).toBe('Tulip42')
  await stayAway(phone, 61_000)
  await expect(body).not.toContainText(/Tulip42|00447100/)
  await expect.poll(phone.clipboard).toBe('')

  await button(page, 'Edit').click()
  for (const passed of [false, true]) {
    await press('Show: Password', passed)
    await expect(field(page, 'Password')).toHaveJSProperty('type', passed ? 'text' : 'password')
  }
})

test('a secret is edited unmasked: after the check, or at once if it is empty', async ({ phone }) => {
  const { page } = phone
  const [empty, saved] = [field(page, 'Password'), field(page, 'Account number')]
  await startInSection(page, 'Financial Vault')
  await addItem(page, { Institution: 'Harbor Bank', 'Account number': '4471' }, 'Account')
  await setLock(phone, 300)
  await button(page, 'Edit').click()

  await empty.click()
  await expect(empty).toHaveJSProperty('type', 'text')
  await expect(checkPrompt(phone)).toBeHidden()

  await saved.click()
  await answerCheck(phone, false)
  await expect(saved).toHaveJSProperty('type', 'password')
  await expect(saved).not.toBeFocused()

  await saved.click()
  await answerCheck(phone, true)
  await expect(saved).toHaveJSProperty('type', 'text')
  for (const key of ['End', '0']) await saved.press(key)
  await expect(saved).toHaveValue('44710')

  await stayAway(phone, 1000)
  await expect(saved).toHaveJSProperty('type', 'password')
  await expect(saved).not.toBeFocused()
})

test('restoring keeps the lock, and erasing takes the check and ends it', async ({ phone, openPhone }) => {
  const { page } = phone
  const old = await openPhone('old')
  await startInSection(old.page, 'Directory')
  await old.sync()
  await setLock(phone, 0)
  await button(page, 'I have a recovery code').click()
  await field(page, 'Recovery code').fill(await old.withVault((vault) => vault.account.recoveryCode()))
  await button(page, 'Restore my information').click()
  await expect(button(page, /^Ruth/)).toBeVisible()
  await lockAndCancel(phone)
  await unlock(phone)

  for (const name of ['Settings', 'Erase my account']) await button(page, name).click()
  await field(page, 'Type ERASE to confirm').fill('ERASE')
  for (const passed of [false, true]) {
    await button(page, 'Erase everything').click()
    await answerCheck(phone, passed)
  }
  await expect(shown(page, /^Your account was erased/)).toBeVisible()
  await stayAway(phone, 600_000)
  await expect(button(page, 'Add the first relative')).toBeVisible()
  await expect(checkPrompt(phone)).toBeHidden()
})

test('with the lock on, an invitation to the Financial Vault takes the check each time it is sent', async ({
  phone,
}) => {
  const { page } = phone
  await startInSection(page, 'Financial Vault')
  await phone.withVault((vault) => vault.updateSettings({ ownName: 'Anna' }))
  for (const name of ['Share this section', /free week/i, 'Invite someone']) await button(page, name).click()
  await field(page, 'Who is it for?').fill('Sam')
  await setLock(phone, 300)
  for (const passed of [false, true]) {
    await button(page, 'Send').click()
    await answerCheck(phone, passed)
  }
  await expect.poll(phone.sentMessages).toHaveLength(1)
  for (const passed of [false, true]) {
    for (const name of [/^Sam/, 'Send the invitation again']) await button(page, name).click()
    await answerCheck(phone, passed)
  }
  await expect.poll(phone.sentMessages).toHaveLength(2)
})
