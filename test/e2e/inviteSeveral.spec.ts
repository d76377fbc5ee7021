import { expect, test } from './support'
import { answerCheck, setLock } from './support/lock'
import { button, field, fillFields, goBack, heading, mentioning, row, startInSection } from './support/screen'

test('one message invites Sam to three sections, and the hub’s Share removes him from them all', async ({
  phone,
  openPhone,
}) => {
  const { page } = phone
  const ticked = page.getByRole('checkbox', { checked: true })
  // The server dates an invitation by the real clock.
  await phone.setClock(Date.now())
  await startInSection(page, 'Calendar')
  await phone.withVault((vault) => vault.updateSettings({ ownName: 'Anna' }))
  await goBack(page)
  for (const name of ['Share', 'Invite someone', /^Buy/]) await button(page, name).click()
  await field(page, 'Who is it for?').fill('Sam')
  await expect(ticked).toHaveCount(0)
  await button(page, 'Send').click()
  await expect(mentioning(page, 'Tick at least one section.')).toBeVisible()
  for (const name of ['Directory', 'Medical Log', 'Calendar']) await page.getByRole('checkbox', { name }).click()
  await fillFields(page, { 'What they can do in Calendar': 'Can edit' })
  await expect(mentioning(page, 'name, photo and birth date')).toBeVisible()
  await button(page, 'Send').click()
  await expect(row(page, 'Sam')).toContainText(/View only: Directory and Medical Log\s+Can edit: Calendar.*Invited/)
  await expect.poll(() => phone.sentMessages()).toHaveLength(1)
  const messages = await phone.sentMessages()
  expect(messages).toEqual([expect.stringContaining('Ruth’s Directory, Medical Log and Calendar')])

  for (const name of [/^Calendar/, /^Sam/, /^Send the invitation again/]) await button(page, name).click()
  await expect.poll(phone.sentMessages).toEqual([messages[0], messages[0]])
  await button(page, 'Invite someone').click()
  await expect(ticked).toHaveText([/Calendar/])
  await button(page, 'Cancel').click()
  await goBack(page)

  const sam = await openPhone('sam')
  await sam.openLink(messages[0]!)
  await expect(heading(sam.page, 'Ruth’s Directory, Medical Log and Calendar')).toBeVisible()
  await expect(sam.page.locator('body')).toContainText(/Directory and Medical LogView only.*CalendarCan edit/)
  await button(sam.page, 'Accept').click()
  await field(sam.page, 'Your name').fill('Sam')
  await button(sam.page, 'Save').click()
  await expect(button(sam.page, /, \d+ items?/)).toHaveText([
    /View only.*Directory/,
    /View only.*Medical Log/,
    /Can edit.*Calendar/,
  ])

  await phone.sync()
  await expect(row(page, 'Sam')).toContainText('Accepted')
  await row(page, 'Sam').click()
  await button(page, 'Remove from all sections').click()
  await expect(heading(page, 'Remove Sam from all sections?')).toBeVisible()
  await button(page, 'Remove from all sections').click()
  await expect(page.getByRole('alert')).toHaveText('Sam was removed from all sections.')
  await expect(row(page, 'Sam')).toHaveCount(0)
  await sam.sync()
  await expect(button(sam.page, 'Add the first relative')).toBeVisible()
})

test('a link that includes the Financial Vault takes the device check from any of its sections', async ({ phone }) => {
  const { page } = phone
  await phone.setClock(Date.now())
  await startInSection(page, 'Directory')
  await phone.withVault((vault) => vault.updateSettings({ ownName: 'Anna' }))
  await phone.givePlan()
  for (const name of ['Share this section', 'Invite someone']) await button(page, name).click()
  await field(page, 'Who is it for?').fill('Sam')
  await page.getByRole('checkbox', { name: 'Financial Vault' }).click()
  await setLock(phone, 300)
  await button(page, 'Send').click()
  await answerCheck(phone, true)
  for (const passed of [false, true]) {
    for (const name of [/^Sam/, /^Send the invitation again/]) await button(page, name).click()
    await answerCheck(phone, passed)
  }
  await expect.poll(phone.sentMessages).toHaveLength(2)
})
