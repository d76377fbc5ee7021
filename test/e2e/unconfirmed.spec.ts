import { DAY_MS } from '@tendfold/core/time'
import { expect, test } from './support'
import { button, field, goBack, mentioning, row, startInSection } from './support/screen'
import { invite, share } from './support/sharing'

test('a removal reads "Removing…", and the others see that updates stopped, until the server confirms', async ({
  phone,
  openPhone,
}) => {
  const { page } = phone
  await startInSection(page, 'Directory')
  const [sam, cy] = [await openPhone('sam'), await openPhone('cy')]
  await share(phone, sam, 'directory', 'editor')
  await share(phone, cy, 'directory', 'editor')
  await page.route('**/access', (route) => route.abort())
  await button(page, 'Share this section').click()
  await row(page, 'Sam').first().click()
  await button(page, 'Remove').click()
  await expect(mentioning(page, 'Remove Sam?')).toBeVisible()
  await button(page, 'Remove').click()
  await expect(page.getByRole('alert')).toContainText('has not confirmed')
  await expect(mentioning(page, 'Removing…')).toBeVisible()
  await expect(mentioning(page, 'Ending a share…')).toBeVisible()
  await cy.sync()
  const banner = mentioning(cy.page, /Ruth’s Directory has not updated since .*Jan/)
  await expect(banner).toBeVisible()

  await page.unroute('**/access')
  await phone.sync()
  await cy.sync()
  await expect(mentioning(page, 'Removing…')).toHaveCount(0)
  await expect(mentioning(page, 'Shared with 1 person')).toBeVisible()
  await expect(banner).toHaveCount(0)
})

test('an invitation is not a person, and one that this phone cannot send can be replaced', async ({ phone }) => {
  const { page } = phone
  await startInSection(page, 'Directory')
  await phone.setClock(Date.now())
  await phone.givePlan()
  await phone.withVault((vault) => vault.updateSettings({ ownName: 'Anna' }))
  // The phone keeps no link for this one, just as after a restore.
  const old = await invite(phone, 'directory', 'editor')
  await button(page, 'Share this section').click()
  await expect(mentioning(page, 'Invitation open')).toBeVisible()
  await expect(row(page, 'Sam')).toContainText('Not accepted yet')
  await row(page, 'Sam').click()
  await button(page, /^Replace the invitation/).click()
  await expect(field(page, 'Who is it for?')).toHaveValue('Sam')
  await button(page, 'Send').click()
  await expect(row(page, 'Sam')).toHaveText([/Can edit.*Invited/])
  const participants = await phone.withVault(
    (vault, id) => vault.store.getState().sections[id].participants,
    old.sectionId
  )
  expect(participants.map(({ shareId }) => shareId === old.shareId)).toEqual([false])

  await phone.advanceClock(8 * DAY_MS)
  await expect(row(page, 'Sam')).toContainText('Invitation expired')
  await goBack(page, 2)
  await expect(button(page, /^Directory,/)).toContainText('Private')
})
