import { createPool } from '@tendfold/backend/db'
import { putRows, readRows } from '../support/rows'
import { expect, test, type Phone } from './support'
import { addItem, editItem } from './support/items'
import { expectPasswordBehindCheck } from './support/lock'
import { button, goBack, heading, mentioning, row, shown, startInSection } from './support/screen'
import { endShare, setRole, share } from './support/sharing'
import { bookTherapy } from './support/visits'

const WEEK = 7 * 24 * 60 * 60_000

/** Sam, an editor of the Directory, changes Dana's notes with no signal. */
async function editOffline(phone: Phone, sam: Phone) {
  await bookTherapy(phone)
  const made = await share(phone, sam, 'directory', 'editor')
  await sam.setOffline(true)
  for (const name of [/^Ruth/, /^Directory/, /^Dana/]) await button(sam.page, name).click()
  await editItem(sam.page, { Notes: 'Use the side door.' })
  return made
}

async function reconnect(sam: Phone) {
  await sam.setOffline(false)
  await sam.sync()
}

test('an editor made a viewer gets the item back, and can read what they typed', async ({ phone, openPhone }) => {
  const sam = await openPhone('sam')
  const { page } = sam
  await setRole(phone, await editOffline(phone, sam), 'viewer')
  await reconnect(sam)
  await expect(page.getByRole('alert')).toHaveText('You can only view this section')
  await expect(shown(page, 'Use the side door.').or(button(page, 'Edit'))).toHaveCount(0)

  await sam.reload()
  await button(page, '1 change was not saved').click()
  await expect(shown(page, 'Use the side door.')).toBeVisible()
  await expect(button(page, 'Save as new')).toBeHidden()
  await button(page, 'Dismiss').click()
  await page.getByRole('dialog').getByRole('button', { name: 'Dismiss' }).click()
  await expect(button(page, /^Ruth/)).toBeVisible()
  await expect(mentioning(page, 'not saved')).toHaveCount(0)
})

test('a refused cancellation names the visit and what still holds, and can be saved again', async ({
  phone,
  openPhone,
}) => {
  const sam = await openPhone('sam')
  const { page } = sam
  await bookTherapy(phone)
  const made = await share(phone, sam, 'calendar', 'editor')
  await sam.setOffline(true)
  for (const name of ['Not now', /^Physical therapy Ruth · Tuesday/, /^Cancel this visit/])
    await button(page, name).click()
  await expect(button(page, 'Put it back')).toBeVisible()
  await setRole(phone, made, 'viewer')
  await reconnect(sam)

  await button(page, '1 change was not saved').click()
  const note = page.getByRole('group', { name: 'You can only view this section' })
  await expect(note).toContainText(
    /Physical therapy · Jan\s12,\s2027 at 10:00.*Cancelled.*What still holds.*Going ahead/
  )
  await setRole(phone, made, 'editor')
  await sam.sync()
  await button(page, 'Save it again').click()
  await expect(button(page, 'Put it back')).toBeVisible()
})

test('a change to a deleted item can be saved as new', async ({ phone, openPhone }) => {
  const sam = await openPhone('sam')
  const { page } = sam
  const { sectionId } = await editOffline(phone, sam)
  await expect(button(page, /^Delete/)).toHaveCount(0)
  await goBack(page)
  await phone.withVault((vault, sectionId) => {
    const entries = [...vault.store.getState().contents[sectionId]!.entries.values()]
    return vault.save(sectionId, [{ op: 'delete', item: entries.find(({ type }) => type === 'contact')! }])
  }, sectionId)
  await phone.sync()
  await reconnect(sam)
  await button(page, '1 change was not saved').click()
  await button(page, 'Save as new').click()
  await button(page, /^Dana/).click()
  await expect(shown(page, 'Use the side door.')).toBeVisible()
})

test('only the tab of the section that goes is closed, with how many changes were unsent', async ({
  phone,
  openPhone,
}) => {
  const sam = await openPhone('sam')
  const { page } = sam
  await bookTherapy(phone)
  const directory = await share(phone, sam, 'directory', 'editor')
  const tasks = await share(phone, sam, 'tasks')
  await share(phone, sam, 'documents')
  for (const name of [/^Ruth/, /^Care Tasks/]) await button(page, name).click()
  await page.getByRole('tab', { name: 'People' }).click()
  await endShare(phone, tasks)
  await sam.sync()
  await expect(page.getByRole('tab')).toHaveText([/People/, /Papers/])
  await expect(heading(page, 'Ruth’s Directory')).toBeVisible()

  await sam.setOffline(true)
  await row(page, 'Dana').click()
  await editItem(page, { Notes: 'Use the side door.' })
  await goBack(page)
  await endShare(phone, directory)
  await reconnect(sam)
  await expect(page.getByRole('alert')).toHaveText(
    'Ruth’s Directory is no longer shared with you. 1 change of yours had not been sent.'
  )
  expect((await sam.routes()).open).toEqual(['Profiles', 'ProfileHub'])
  await row(page, '2 sections').click()
  await expect(shown(page, 'Use the side door.')).toBeVisible()
  await expect(mentioning(page, 'Dana')).toHaveCount(0)
  await button(page, 'Dismiss all').click()
  await page.getByRole('dialog').getByRole('button', { name: 'Dismiss' }).click()
  await expect(button(page, /, \d+ items?/)).toHaveText([/Document Vault/])
})

test('an edit that a restored server lost becomes a notice, with its secret behind the check', async ({
  phone,
  openPhone,
  server,
}) => {
  const sam = await openPhone('sam')
  const { page } = sam
  await startInSection(phone.page, 'Financial Vault')
  await addItem(phone.page, { Institution: 'Harbor Bank', 'Account number': '4471', Password: 'first' }, 'Account')
  await share(phone, sam, 'financial')

  const pool = createPool(server.databaseUrl)
  try {
    const backup = await readRows(pool)
    await editItem(phone.page, { Password: 'Tulip42' })
    for (const device of [phone, sam]) {
      await device.sync()
      await device.setOffline(true)
    }
    await putRows(pool, backup)
  } finally {
    await pool.end()
  }
  await reconnect(sam)
  // The owner's phone has a week to send the edit again.
  await sam.advanceClock(WEEK)
  await sam.sync()

  await button(page, '1 change was not saved').click()
  const note = page.getByRole('group', { name: 'The server lost this change' })
  await expect(note).toContainText('It is no longer in Ruth’s Financial Vault.')
  await expect(button(page, 'Save as new')).toBeHidden()
  await expectPasswordBehindCheck(sam, note, 'Tulip42')
})
