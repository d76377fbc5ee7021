import { itemsOfType, type KindName, KINDS } from '@tendfold/core/items'
import { change } from '@tendfold/core/vault'
import type { Device } from '../support/device'
import { expect, test, type Phone } from './support'
import { addItem, editItem, openTablet, saveItem } from './support/items'
import { expectPasswordBehindCheck } from './support/lock'
import { button, fillFields, heading, row, shown, startInSection } from './support/screen'

/** Syncs the tablet until it has an item of the kind. */
async function receive<Name extends KindName>({ vault }: Device, kind: Name) {
  const look = async () => {
    await vault.sync()
    const section = vault.store.getState().relatives[0]?.sections[KINDS[kind].section]
    if (!section) return undefined
    await vault.load(section.id)
    return itemsOfType(vault.store.getState().contents[section.id]!, kind)[0]
  }
  await expect.poll(look).toBeDefined()
  return (await look())!
}

async function returnToApp(phone: Phone) {
  await phone.sendToBackground()
  await phone.bringToForeground()
}

test('acceptance 11: an offline edit of a contact shows a pending badge, and syncs once online', async ({
  phone,
  server,
}) => {
  const { page } = phone
  await startInSection(page, 'Directory')
  await addItem(page, { Name: 'Dr. Mehta', Phone: '555 010 0100' })
  const tablet = await openTablet(phone, server.url)
  await expect(shown(page, 'Waiting to sync')).toBeHidden()

  await phone.setOffline(true)
  await editItem(page, { Phone: '555 010 0177' })
  await expect(shown(page, '555 010 0177')).toBeVisible()
  await expect(shown(page, 'Waiting to sync')).toBeVisible()
  await phone.reload()
  await button(page, /^Ruth/).click()
  await row(page, 'Directory').click()
  await expect(row(page, 'Dr. Mehta')).toContainText('Waiting to sync')
  expect((await receive(tablet, 'contact')).data.phone).toBe('555 010 0100')

  await phone.setOffline(false)
  await expect(row(page, 'Dr. Mehta')).not.toContainText('Waiting to sync', { timeout: 90_000 })
  expect((await receive(tablet, 'contact')).data.phone).toBe('555 010 0177')
})

for (const [answer, kept] of [
  ['Use this version', 'from-phone'],
  ['Dismiss', 'from-tablet'],
] as const) {
  test(`a conflict copy shows what differs, masked, and "${answer}" settles it`, async ({ phone, server }) => {
    const { page } = phone
    await startInSection(page, 'Financial Vault')
    await addItem(page, { Institution: 'Harbor Bank', 'Account number': '4471', Password: 'first' }, 'Account')
    const tablet = await openTablet(phone, server.url)
    const account = await receive(tablet, 'account')
    await phone.setOffline(true)
    await editItem(page, { Password: 'from-phone' })
    tablet.now = (await phone.now()) + 1
    await tablet.vault.save(account.sectionId, [change(account, { password: 'from-tablet' })])
    await phone.setOffline(false)
    await returnToApp(phone)
    await expect(shown(page, 'Waiting to sync')).toBeHidden()
    await tablet.vault.sync()
    await returnToApp(phone)

    const note = page.getByRole('group', { name: 'Conflict copy' })
    await expect(note).toContainText('Password')
    await expect(note).not.toContainText(/from-phone|Account number/)
    await expectPasswordBehindCheck(phone, note, 'from-phone')
    await phone.setDeviceCheck('pass')
    await button(page, answer).click()
    await expect(note).toBeHidden()
    await button(page, 'Show: Password').click()
    await expect(shown(page, kept)).toBeVisible()
    await expect.poll(async () => (await receive(tablet, 'account')).data.password).toBe(kept)
  })
}

test('an item deleted on another device says so, and an open form saves it as new', async ({ phone, server }) => {
  const { page } = phone
  await startInSection(page, 'Directory')
  await addItem(page, { Name: 'Dana' })
  const tablet = await openTablet(phone, server.url)
  const deleteOnTablet = async () => {
    const item = await receive(tablet, 'contact')
    await tablet.vault.save(item.sectionId, [{ op: 'delete', item }])
    await tablet.vault.sync()
    await returnToApp(phone)
    await expect(shown(page, 'This was deleted')).toBeVisible()
  }

  await button(page, 'Edit').click()
  await fillFields(page, { Notes: 'Typed meanwhile' })
  await deleteOnTablet()
  await saveItem(page, {})
  await expect(shown(page, 'Typed meanwhile')).toBeVisible()

  await deleteOnTablet()
  await button(page, 'Go back').click()
  await expect(heading(page, 'No contacts yet')).toBeVisible()
})

test('a newer version’s choice survives an edit, and a damaged item is one row to delete', async ({
  phone,
  server,
}) => {
  const { page } = phone
  await startInSection(page, 'Directory')
  await addItem(page, { Name: 'Dana' })
  const tablet = await openTablet(phone, server.url)
  const dana = await receive(tablet, 'contact')
  await tablet.vault.save(dana.sectionId, [change(dana, { category: 'chaplain', pager: '12' })])
  const id = tablet.vault.newId()
  await tablet.vault.save(dana.sectionId, [
    { op: 'put', id, type: 'contact', data: { name: 'Lost', category: 'other' } },
  ])
  await phone.setOffline(true)
  await tablet.vault.sync()
  await server.sql(`UPDATE records SET body = jsonb_set(body::jsonb, '{sealed,nonce}', $2) WHERE id = $1`, [
    id,
    JSON.stringify('A'.repeat(16)),
  ])
  await phone.setOffline(false)
  await returnToApp(phone)

  await expect(shown(page, 'Set in a newer version')).toBeVisible()
  await editItem(page, { Name: 'Dana Okafor' })
  await expect
    .poll(async () => (await receive(tablet, 'contact')).data)
    .toEqual({ name: 'Dana Okafor', category: 'chaplain', pager: '12' })

  await button(page, 'Back').click()
  await button(page, 'Delete the item that cannot be opened').click()
  await button(page, 'Delete').click()
  await expect(shown(page, 'An item that cannot be opened')).toBeHidden()
  await expect(row(page, 'Dana Okafor')).toBeVisible()
})
