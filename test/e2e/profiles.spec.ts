import { expect, test } from './support'
import { button, field, heading, shown } from './support/screen'

const SECTIONS = ['Directory', 'Medical Log', 'Financial Vault', 'Calendar', 'Care Tasks', 'Document Vault']

test('acceptance 1: a new relative has six private sections with 0 items each', async ({ phone: { page } }) => {
  await button(page, 'Add the first relative').click()
  await field(page, 'Name').fill('Ruth')
  await button(page, 'Save').click()
  await expect(heading(page, 'Ruth')).toBeVisible()
  for (const section of SECTIONS) await expect(button(page, `${section}, 0 items, Private`)).toBeVisible()
})

test('a profile’s form says what is wrong, and keeps what was typed', async ({ phone: { page } }) => {
  await button(page, 'Add the first relative').click()
  await field(page, 'Notes').fill('Likes tea')
  await field(page, 'Birth date').fill('2038-03-01')
  await button(page, 'Save').click()
  await expect(shown(page, 'Enter the name that your family uses for them.')).toBeVisible()
  await expect(shown(page, 'A birth date cannot be in the future.')).toBeVisible()
  await expect(field(page, 'Notes')).toHaveValue('Likes tea')
})

test('a birth date entered in Los Angeles reads the same in Auckland', async ({ openPhone }) => {
  const west = await openPhone('west', { timeZone: 'America/Los_Angeles' })
  await button(west.page, 'Add the first relative').click()
  await field(west.page, 'Name').fill('Ruth')
  await field(west.page, 'Birth date').fill('1938-03-01')
  await button(west.page, 'Save').click()
  await expect(shown(west.page, '88 · born March 1, 1938')).toBeVisible()
  await west.sync()

  const east = await openPhone('east', { timeZone: 'Pacific/Auckland', sameAccountAs: west })
  await button(east.page, /^Ruth/).click()
  await expect(shown(east.page, '88 · born March 1, 1938')).toBeVisible()
})

test('deleting a profile takes its name, and removes it with its reminders and files', async ({ phone }) => {
  const { page } = phone
  await phone.setPermission('notifications', 'granted')
  await phone.loadSampleFamily()
  await button(page, /^Ruth/).click()
  await button(page, 'Edit profile').click()
  await button(page, 'Delete profile').click()
  await field(page, 'Type “Ruth” to confirm').fill('Walter')
  await button(page, 'Delete profile').click()
  await expect(shown(page, 'That is not the name on this profile.')).toBeVisible()
  await field(page, 'Type “Ruth” to confirm').fill(' ruth')
  await button(page, 'Delete profile').click()

  await expect(button(page, /^Walter/)).toBeVisible()
  await phone.reload()
  await phone.sync()
  await expect(button(page, /^Ruth/)).toHaveCount(0)
  expect(await phone.withServices(({ files }) => files.list())).toEqual([])
  expect(await phone.withServices(({ notifier }) => notifier.scheduled())).toHaveLength(1)
})

test('data without its key asks for the recovery code, and then opens whole', async ({ phone }) => {
  const { page } = phone
  await phone.setOffline(true)
  await phone.loadSampleFamily()
  const [code] = Object.values(await phone.secureStore())
  await phone.loseSecureStore()

  await button(page, 'Open my information').click()
  await expect(shown(page, 'Enter your recovery code first.')).toBeVisible()
  await field(page, 'Recovery code').fill('ABCD-1234')
  await button(page, 'Open my information').click()
  await expect(shown(page, /^That code has a mistake in it/)).toBeVisible()
  await field(page, 'Recovery code').fill(code!.toLowerCase())
  await button(page, 'Open my information').click()
  await expect(button(page, /^Ruth/)).toBeVisible()
})
