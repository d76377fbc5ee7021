import { attachmentsOf, findKindItem, itemsOfType, turnIdOf, turnsOf } from '@tendfold/core/items'
import { copyItem } from '@tendfold/core/vault'
import { expect, onTestFinished, test } from 'vitest'
import { startServer } from '../support/server'
import { household, photo, syncFully } from './household'

async function withWalter() {
  const server = await startServer()
  onTestFinished(() => server.stop())
  const home = await household(server.url)
  await home.phone.vault.createProfile({ displayName: 'Walter', timeZone: 'America/New_York' })
  const [ruth, walter] = home.phone.vault.store.getState().relatives.map(({ sections }) => sections)
  return { ...home, ruth, walter }
}
const contentOf = (device, section) => device.vault.store.getState().contents[section.id]

test('a copy has files of its own, which outlive the first relative', async () => {
  const { phone, tablet, walter, profileId, contactOn, contactId, contentOn, attach } = await withWalter()
  await attach(phone, photo())
  const [original] = attachmentsOf(contentOn(phone), contactId)
  const copyId = await copyItem(phone.vault, contactOn(phone), walter.directory.id)
  await phone.vault.deleteProfile(profileId)
  await syncFully(phone, tablet)

  const content = contentOf(tablet, walter.directory)
  expect(findKindItem(content, copyId).data).toEqual({ name: 'Dr. Mehta', category: 'doctor' })
  const [file] = attachmentsOf(content, copyId)
  expect(file.data.key).not.toBe(original.data.key)
  expect(await tablet.vault.readFile(file, 'file')).toEqual(photo().bytes)
})

test('nothing is copied while one of the files cannot be read', async () => {
  const { phone, walter, contactOn, attach } = await withWalter()
  await attach(phone, photo())
  const vault = { ...phone.vault, readFile: () => Promise.reject(new Error('not here')) }
  await expect(copyItem(vault, contactOn(phone), walter.directory.id)).rejects.toThrow('not here')
  expect(itemsOfType(contentOf(phone, walter.directory), 'contact')).toEqual([])
})

test('a copied bill stays paid, and is not paid from the other relative’s account', async () => {
  const { phone, ruth, walter } = await withWalter()
  const { vault } = phone
  const id = vault.newId()
  const data = { payee: 'Water', dueAt: { day: '2027-01-05' }, accountId: vault.newId() }
  await vault.save(ruth.financial.id, [{ op: 'put', id, type: 'bill', data }])
  const bill = findKindItem(contentOf(phone, ruth.financial), id)
  const paid = { originalDate: '2027-01-05', status: 'done' }
  await vault.save(ruth.financial.id, [
    { op: 'put', id: turnIdOf(bill, '2027-01-05'), parentId: id, type: 'turn', data: paid },
  ])

  const copyId = await copyItem(vault, bill, walter.financial.id)
  const content = contentOf(phone, walter.financial)
  const copy = findKindItem(content, copyId)
  expect(copy.data.accountId).toBeUndefined()
  expect(turnsOf(content, copyId)).toMatchObject([{ id: turnIdOf(copy, '2027-01-05'), data: paid }])
})
