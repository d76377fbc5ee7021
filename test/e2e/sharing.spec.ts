import type { Page } from '@playwright/test'
import { formatInvitationLink, parseInvitationLink } from '@tendfold/core/sharing'
import { expect, test, type Phone } from './support'
import { copiesOn, openCalendar } from './support/appointments'
import { addItem } from './support/items'
import { button, field, fillFields, goBack, heading, mentioning, row, shown, startInSection } from './support/screen'
import { endShare, invite, share } from './support/sharing'
import { bookTherapy, openNextVisit } from './support/visits'

/** From a section, and ends on its Share sheet. */
async function inviteSam(phone: Phone, choices: Record<string, string> = {}) {
  const { page } = phone
  // The server dates an invitation by the real clock, and a phone a week ahead of that would call it expired.
  await phone.setClock(Date.now())
  await phone.givePlan()
  await button(page, 'Share this section').click()
  await button(page, 'Invite someone').click()
  await fillFields(page, { 'Who is it for?': 'Sam', ...choices })
  await button(page, 'Send').click()
  await field(page, 'Your name').fill('Anna')
  await button(page, 'Save').click()
}

async function sentMessage(phone: Phone) {
  await expect(row(phone.page, 'Sam')).toContainText('Invited')
  await expect.poll(() => phone.sentMessages()).not.toEqual([])
  return (await phone.sentMessages()).at(-1)!
}

async function paste(page: Page, message: string) {
  await field(page, 'Paste the invitation').fill(message)
  await button(page, 'Continue').click()
}

test('acceptance 3: Share leads to the Paywall, and a purchase to the Share sheet', async ({ phone: { page } }) => {
  await startInSection(page, 'Financial Vault')
  await button(page, 'Share this section').click()
  await expect(heading(page, 'Share the care')).toBeVisible()
  await button(page, /^Buy/).click()
  await expect(button(page, 'Invite someone')).toBeEnabled()
  await expect(shown(page, 'Ruth’s Financial Vault')).toBeVisible()
  await expect(mentioning(page, 'Ruth’s name and photo')).toBeVisible()

  await goBack(page, 2)
  await button(page, 'Share').click()
  await row(page, 'Medical Log').click()
  await expect(mentioning(page, 'name, photo and birth date')).toBeVisible()
})

test('acceptance 4: a viewer sees only the Calendar, with no add or edit control', async ({ phone, openPhone }) => {
  await bookTherapy(phone)
  await button(phone.page, /^Ruth/).click()
  await openCalendar(phone.page)
  await inviteSam(phone)

  const sam = await openPhone('sam')
  const { page } = sam
  await sam.setPermission('notifications', 'granted')
  await sam.launchFromLink(await sentMessage(phone))
  await expect(mentioning(page, 'Anna would like to share')).toBeVisible()
  await phone.sync()
  await expect(row(phone.page, 'Sam')).toContainText('Invited')
  await button(page, 'Accept').click()

  await expect(button(page, /, \d+ items?/)).toHaveText([/View only.*Calendar/])
  const controls = button(page, /^(Add|Edit|Delete|Share|Import|Attach|Move|I’ll take)\b/)
  await expect(controls).toHaveCount(0)
  await openCalendar(page)
  await expect(row(page, 'Physical therapy').first()).toBeVisible()
  await expect(controls).toHaveCount(0)
  await goBack(page, 2)
  await expect(button(page, /^Ruth/)).toContainText('Shared with you')
  await phone.sync()
  await expect(row(phone.page, 'Sam')).toContainText('Accepted')
  await goBack(phone.page, 2)
  await expect(button(phone.page, /^Calendar,/)).toContainText('1 person')
})

test('acceptance 5: an editor ticks a task, and the owner sees it after one sync', async ({ phone, openPhone }) => {
  await startInSection(phone.page, 'Care Tasks')
  await addItem(phone.page, { Title: 'Refill lisinopril' })
  await goBack(phone.page)
  await inviteSam(phone, { 'What they can do in Care Tasks': 'Can edit' })

  const sam = await openPhone('sam')
  await button(sam.page, 'I have an invitation').click()
  await paste(sam.page, await sentMessage(phone))
  await button(sam.page, 'Accept').click()
  await field(sam.page, 'Your name').fill('Sam')
  await button(sam.page, 'Save').click()
  await button(sam.page, /^Care Tasks/).click()
  await sam.page.getByRole('checkbox', { name: /Refill/ }).click()
  await expect(button(sam.page, 'Undo')).toBeVisible()
  await sam.sync()

  await phone.sync()
  await goBack(phone.page)
  await phone.page.getByRole('radio', { name: 'Done' }).click()
  await expect(phone.page.getByRole('checkbox', { name: /Refill/ })).toBeChecked()
  await expect(row(phone.page, 'Refill')).toContainText('Done by Sam')
})

test('acceptance 6: Stop sharing takes the Calendar, its reminders and its copies', async ({ phone, openPhone }) => {
  const sam = await openPhone('sam')
  for (const name of ['notifications', 'calendar'] as const) await sam.setPermission(name, 'granted')
  await bookTherapy(phone)
  await share(phone, sam, 'calendar')
  await openNextVisit(sam.page)
  const calendarId = await sam.withServices(async ({ deviceCalendar }) => (await deviceCalendar.calendars())[0]!.id)
  await sam.withVault(
    (vault, calendarId) =>
      vault.updateSettings({ calendarId, copyRelatives: { [vault.store.getState().relatives[0]!.id]: true } }),
    calendarId
  )
  await expect.poll(sam.scheduledReminders).toHaveLength(3)
  await expect.poll(() => copiesOn(sam)).not.toEqual([])

  await phone.givePlan('lapsed')
  await button(phone.page, /^Ruth/).click()
  await openCalendar(phone.page)
  await button(phone.page, 'Share this section').click()
  await button(phone.page, 'Stop sharing').click()
  await phone.page.getByRole('dialog').getByRole('button', { name: 'Stop sharing' }).click()
  await expect(shown(phone.page, 'Ruth’s Calendar is private again.')).toBeVisible()

  await sam.sync()
  await expect(sam.page.getByRole('alert')).toHaveText('Ruth’s Calendar is no longer shared with you')
  await expect(button(sam.page, 'Add the first relative')).toBeVisible()
  expect(await sam.scheduledReminders()).toEqual([])
  expect(await copiesOn(sam)).toEqual([])
  await button(phone.page, 'Invite someone').click()
  await expect(heading(phone.page, 'Share the care')).toBeVisible()
})

test('two sections of one relative, accepted in a row, come under one card', async ({ phone, openPhone }) => {
  const sam = await openPhone('sam')
  await bookTherapy(phone)
  for (const [index, kind] of (['directory', 'tasks'] as const).entries()) {
    await sam.openLink((await invite(phone, kind)).link)
    await button(sam.page, 'Accept').click()
    await expect(button(sam.page, /, \d+ items?/)).toHaveCount(index + 1)
  }
  await goBack(sam.page)
  await expect(button(sam.page, /^Ruth/)).toHaveText([/Shared with you/])
})

test('an invitation that did not go out says so, and can be sent after a restart', async ({ phone }) => {
  const { page } = phone
  async function send(answer: Parameters<Phone['setShareSheetAnswer']>[0]) {
    await expect(row(page, 'Sam')).toContainText('Not sent yet')
    await phone.setShareSheetAnswer(answer)
    await row(page, 'Sam').click()
    await button(page, 'Send the invitation').click()
  }
  await phone.setShareSheetAnswer('cancelled')
  await startInSection(page, 'Directory')
  await inviteSam(phone)
  await expect(page.getByRole('alert')).toContainText('was not sent')

  await phone.reload()
  for (const name of [/^Ruth/, /^Directory/, 'Share this section']) await button(page, name).click()
  await send('failed')
  await expect(page.getByRole('alert')).toContainText('was not sent')
  await send('unknown')
  await button(page, 'Not yet').click()
  await send('unknown')
  await button(page, 'Yes, it is sent').click()
  expect(await sentMessage(phone)).toContain('tendfold://invite#')

  await row(page, 'Sam').click()
  await row(page, 'Let them edit').click()
  await expect(row(page, 'Sam')).toContainText('Can edit')
  await phone.setOffline(true)
  await phone.sync()
  await expect(mentioning(page, 'Sharing is unavailable')).toBeVisible()
  for (const name of ['Invite someone', 'Stop sharing']) await expect(button(page, name)).toBeDisabled()
  await expect(row(page, 'Sam')).toHaveCount(0)
})

test('an invitation that cannot be used says why, and one tried offline can be tried again', async ({
  phone,
  openPhone,
}) => {
  const sam = await openPhone('sam')
  const { page } = sam
  await bookTherapy(phone)
  const withdrawn = await invite(phone, 'tasks')
  await endShare(phone, withdrawn)
  await sam.openLink(withdrawn.link)
  await expect(mentioning(page, /withdr/)).toBeVisible()

  const { link } = await invite(phone, 'directory')
  await button(page, 'Paste an invitation').click()
  await paste(page, link.slice(0, -9))
  await expect(mentioning(page, /damaged|incomplete/)).toBeVisible()
  await expect(button(page, 'Try again')).toBeHidden()

  await sam.openLink(link)
  await expect(heading(page, 'Ruth’s Directory')).toBeVisible()
  await sam.setOffline(true)
  await button(page, 'Accept').click()
  await expect(button(page, 'Try again')).toBeVisible()
  await sam.setOffline(false)
  await button(page, 'Try again').click()
  await expect(button(page, /^Directory, 1 item/)).toBeVisible()

  await button(page, 'Leave a section').click()
  await row(page, 'Directory').click()
  await button(page, 'Leave').click()
  await expect(button(page, 'Add the first relative')).toBeVisible()
  await expect(mentioning(page, 'no longer shared')).toHaveCount(0)
})

test('a used, an expired and another server’s invitation each say so', async ({ phone, openPhone, server }) => {
  await bookTherapy(phone)
  const used = await share(phone, await openPhone('lee'), 'tasks')
  const expired = await invite(phone, 'directory')
  await phone.sync()
  await phone.setOffline(true)
  await server.sql('UPDATE shares SET expires_at = $2 WHERE id = $1', [expired.shareId, Date.now()])
  const elsewhere = formatInvitationLink({ ...parseInvitationLink(used.link), serverName: 'elsewhere.invalid' })

  const sam = await openPhone('sam')
  for (const [link, words] of [
    [used.link, 'has already been used'],
    [expired.link, 'has expired'],
    [elsewhere, 'is for a different Tendfold server'],
  ] as const) {
    await sam.openLink(link)
    await expect(mentioning(sam.page, `This invitation ${words}`)).toBeVisible()
    await expect(button(sam.page, 'Try again')).toBeHidden()
    await expect(button(sam.page, 'Paste an invitation')).toBeVisible()
  }
})
