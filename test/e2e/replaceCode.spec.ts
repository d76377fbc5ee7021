import { textPages } from '../support/pdfPages'
import { expect, test } from './support'
import { showRecoveryCode } from './support/account'
import { sharedFile } from './support/export'
import { button, field, heading, mentioning } from './support/screen'
import { share } from './support/sharing'

test('a brother takes over with the printed code, replaces it, and invites someone again', async ({
  phone,
  openPhone,
}) => {
  test.slow()
  const brother = await openPhone('brother')
  await phone.loadSampleFamily()
  await phone.sync()
  await share(phone, brother, 'calendar', 'editor')
  await button(phone.page, 'Settings').click()
  await button(phone.page, /^Recovery code/).click()
  const code = (await showRecoveryCode(phone)).replaceAll(' ', '-')
  const { bytes } = await sharedFile(phone, () => button(phone.page, /^Print a sheet/).click())
  const pages = await textPages(bytes)
  expect(pages).toHaveLength(1)
  expect(pages[0].text.replace(/[\s-]/g, '')).toContain(code.replaceAll('-', ''))
  expect(pages[0].text).toMatch(/Ruth.*I have a recovery code/)

  const { page } = brother
  await button(page, 'Not now').click()
  await button(page, 'Settings').click()
  await button(page, 'I have a recovery code').click()
  await expect(mentioning(page, 'This phone gives up its access')).toContainText('Ruth')
  await field(page, 'Recovery code').fill(code)
  await button(page, 'Restore my information').click()
  // Some of the next steps download or upload the whole family.
  page.setDefaultTimeout(60_000)
  await button(page, 'Replace my recovery code').click()
  await expect(mentioning(page, 'A new invitation for')).toContainText('Sam')

  await brother.setDeviceCheck('wait')
  await button(page, 'Replace the code').click()
  await button(page, 'Cancel the check').click()
  await expect(button(page, 'Replace the code')).toBeEnabled()
  expect(await brother.withVault((vault) => vault.store.getState().settings.replacement)).toBeUndefined()
  await brother.setDeviceCheck('pass')
  await button(page, 'Replace the code').click()
  await button(page, 'Save the new code').click()
  await expect(mentioning(page, 'Your account was erased')).toBeHidden()
  expect((await showRecoveryCode(brother)).replaceAll(' ', '-')).not.toBe(code)
  await button(page, 'I have saved it').click()
  await heading(page, 'Your recovery code is replaced').waitFor()

  await brother.withVault((vault) => vault.updateSettings({ ownName: 'Ben' }))
  await button(page, /^Invite .*Sam.* again/).click()
  await expect(button(page, 'Restore purchases')).toBeVisible()
  await brother.givePlan()
  await brother.reload()
  await button(page, /^Invite .*Sam.* again/).click()
  const participants = () =>
    brother.withVault((vault) => Object.values(vault.store.getState().sections).flatMap((each) => each.participants))
  await expect.poll(participants).toMatchObject([{ name: 'Sam', role: 'editor', status: 'invited' }])
  await expect(button(page, /^Invite .*Sam.* again/)).toBeHidden()
  await button(phone.page, 'Add the first relative').waitFor({ timeout: 60_000 })
})
