import { expect, test } from './support'
import { button, mentioning, row } from './support/screen'

test('a photo in a newer format asks for an update', async ({ phone }) => {
  const { page } = phone
  await phone.loadSampleFamily()
  await phone.withServices(async ({ files }) => {
    for (const id of await files.list()) await files.write(id, (await files.read(id)).fill(2, 0, 1))
  })
  await button(page, /^Ruth/).click()
  await row(page, 'Medical Log').click()
  await row(page, 'Lisinopril').click()
  await button(page, /^Open Label/).click()
  await expect(mentioning(page, 'saved by a newer version of Tendfold')).toBeVisible()
})
