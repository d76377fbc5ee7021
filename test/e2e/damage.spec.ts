import { expect, test } from './support'
import { breakCache, damageAndReload } from './support/damage'
import { addItem, editItem } from './support/items'
import { button, mentioning, row, startInSection } from './support/screen'

test('a broken cache is downloaded again, and a damaged edit is told of', async ({ phone }) => {
  const { page } = phone
  await startInSection(page, 'Directory')
  await addItem(page, { Name: 'Dana' })
  await phone.sync()
  await phone.setOffline(true)
  await editItem(page, { Name: 'Dana Okafor' })
  await breakCache(phone)
  await button(page, 'Download everything again').click()
  await phone.setOffline(false)
  await button(page, /^Ruth/).click()
  await phone.sync()
  await row(page, 'Directory').click()
  await row(page, 'Dana Okafor').click()

  await phone.setOffline(true)
  await editItem(page, { Name: 'Lost' })
  await damageAndReload(phone, "UPDATE records SET record = substr(record, 2) WHERE state = 'queued'")
  await phone.setOffline(false)
  await phone.sync()
  await button(page, /1 change was not saved/).click()
  await expect(mentioning(page, 'is back as it was before your change')).toBeVisible()
})
