import { expect, test } from './support'
import { openTablet } from './support/items'
import { button, fillFields, goBack, shown, startInSection } from './support/screen'

test('a profile’s notes that lost to another device’s are shown, and can be taken back', async ({ phone, server }) => {
  const { page } = phone
  await startInSection(page, 'Directory')
  await goBack(page)
  await phone.sync()
  const tablet = await openTablet(phone, server.url)
  await tablet.vault.sync()
  const ruth = tablet.vault.store.getState().relatives[0]!

  await button(page, 'Edit profile').click()
  await fillFields(page, { Notes: 'Key under the mat' })
  await button(page, 'Save').click()
  await expect(button(page, 'Edit profile')).toBeVisible()
  await phone.sync()
  tablet.now = (await phone.now()) + 1000
  await tablet.vault.updateProfile(ruth.id, { ...ruth, notes: 'Naps after lunch' })
  await tablet.vault.sync()
  await phone.sync()

  const note = page.getByRole('group', { name: 'Conflict copy' })
  await expect(note).toContainText(/Your version.*Key under the mat/)
  await expect(shown(page, 'Naps after lunch')).toBeVisible()
  await button(page, 'Use this version').click()
  await expect(note).toBeHidden()
  await expect(shown(page, 'Key under the mat')).toBeVisible()

  await button(page, 'Undo').click()
  await expect(note).toContainText(/Your version.*Key under the mat/)
  await expect(shown(page, 'Naps after lunch')).toBeVisible()
})
