import { expect, test } from './support'
import { openTablet } from './support/items'
import { button, fillFields, goBack, heading, shown, startInSection } from './support/screen'
import { share } from './support/sharing'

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

test('an earlier version of a profile is put back, in every section that repeats it', async ({ phone, openPhone }) => {
  const { page } = phone
  const versions = button(page, 'Earlier versions of the profile')
  await startInSection(page, 'Directory')
  await goBack(page)
  const sam = await openPhone('sam')
  await share(phone, sam, 'directory')
  await expect(versions).toBeHidden()
  for (const values of [{ Notes: 'Key under the mat' }, { Name: 'Ruthie', Notes: '', 'Birth date': '1938-03-01' }]) {
    await button(page, 'Edit profile').click()
    await fillFields(page, values)
    await button(page, 'Save').click()
  }
  await button(sam.page, /^Ruthie/).click()

  await versions.click()
  const withNotes = page.getByRole('group').filter({ hasText: 'Key under the mat' })
  await expect(withNotes).toContainText(/NameRuthBirth dateLeft emptyNotesKey under the mat/)
  await withNotes.getByRole('button', { name: /^Put this back/ }).click()
  await expect(heading(page, 'Ruth')).toBeVisible()
  await expect(shown(page, 'Key under the mat')).toBeVisible()
  await expect(shown(page, /born/)).toBeHidden()
  await expect(heading(sam.page, 'Ruth')).toBeVisible()
  await expect(button(sam.page, /^Earlier versions/)).toBeHidden()
})
