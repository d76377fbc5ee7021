import { MAX_FILE_BYTES } from '@tendfold/api'
import { attachmentsOf, countItems, SECTION_KINDS, unreadableItems } from '@tendfold/core/items'
import { openVault } from '@tendfold/core/vault'
import { afterAll, beforeAll, describe, expect, test, vi } from 'vitest'
import { openDevice } from '../support/device'
import { startServer, type TestServer } from '../support/server'
import { household, photo } from './household'

let server: TestServer
beforeAll(async () => void (server = await startServer()))
afterAll(() => server.stop())

test('a first launch with no server makes a profile of six private, empty sections', async () => {
  const { vault } = await openDevice()
  await vault.createProfile({ displayName: 'Ruth', timeZone: 'America/New_York' })
  const { relatives, contents } = vault.store.getState()
  const sections = SECTION_KINDS.map((kind) => relatives[0]!.sections[kind]!)
  expect(sections.map(({ id, participants }) => [countItems(contents[id]!), participants])).toEqual(
    Array(6).fill([0, []])
  )
})

describe('saving', () => {
  test('the same new item saved twice is one item', async () => {
    const { phone, sectionId, contentOn } = await household(server.url)
    const put = {
      op: 'put',
      id: phone.vault.newId(),
      type: 'contact',
      data: { name: 'Anna', category: 'other' },
    } as const
    const before = contentOn(phone).entries.size
    await Promise.all([phone.vault.save(sectionId, [put]), phone.vault.save(sectionId, [put])])
    expect(contentOn(phone).entries.size).toBe(before + 1)
  })

  test('fields from a newer version are kept through an edit', async () => {
    const { phone, sectionId, edit, contactOn } = await household(server.url)
    await edit(phone, { pager: { number: '12' } })
    await (await phone.relaunch()).load(sectionId)
    await edit(phone, { name: 'Dr. A. Mehta' })
    expect(contactOn(phone).data).toMatchObject({ name: 'Dr. A. Mehta', pager: { number: '12' } })
  })

  test('what is past a limit is refused by name, and nothing is stored', async () => {
    const { phone, contactId, edit, attach, contentOn, contactOn } = await household(server.url)
    await expect(edit(phone, { notes: 'é'.repeat(33_000) })).rejects.toMatchObject({ code: 'recordTooLarge' })
    const huge = { ...photo(), bytes: new Uint8Array(MAX_FILE_BYTES + 1) }
    await expect(attach(phone, huge)).rejects.toMatchObject({ code: 'fileTooLarge' })
    await expect(attach(phone, { ...photo(), kind: 'pdf' })).rejects.toMatchObject({ code: 'notAPdf' })
    for (let count = 0; count < 20; count++) await attach(phone, photo())
    await expect(attach(phone, photo())).rejects.toMatchObject({ code: 'tooManyAttachments' })
    expect(attachmentsOf(contentOn(phone), contactId)).toHaveLength(20)
    expect(contactOn(phone).pending).toBe(false)
  })

  test('a save that the phone cannot store leaves no item and no file', async () => {
    const { phone, contentOn, attach } = await household(server.url)
    const before = contentOn(phone)
    vi.spyOn(phone.services.database, 'transact').mockRejectedValueOnce(new Error('database or disk is full'))
    await expect(attach(phone, photo())).rejects.toMatchObject({ code: 'storageFailed' })
    await phone.vault.filesSettled()
    expect(contentOn(phone)).toBe(before)
    expect(await phone.services.files.list()).toEqual([])
  })
})

describe('opening', () => {
  test('a ciphertext moved to another record shows as one unreadable item', async () => {
    const { phone, sectionId, contactId, add, contentOn, namesOn } = await household(server.url)
    const otherId = await add(phone, 'Anna')
    const sql = `UPDATE records SET record = json_set(record, '$.sealed',
      json((SELECT json_extract(record, '$.sealed') FROM records WHERE id = ?))) WHERE id = ?`
    await phone.services.database.transact([{ sql, rows: [[contactId, otherId]] }])
    await (await phone.relaunch()).load(sectionId)
    expect(namesOn(phone)).toEqual(['Dr. Mehta'])
    expect(unreadableItems(contentOn(phone)).map(({ id }) => id)).toEqual([otherId])
  })

  test('data without its key asks for the recovery code, and nothing is overwritten', async () => {
    const { phone } = await household(server.url)
    const [code] = phone.secureStore.values()
    const [strangersCode] = (await openDevice()).secureStore.values()
    phone.secureStore.clear()

    const opening = await openVault(phone.services)
    if (opening.status !== 'needsRecovery') throw new Error('It opened without its key')
    await expect(opening.recover('ABCD')).rejects.toMatchObject({ code: 'mistypedCode' })
    await expect(opening.recover(strangersCode!)).rejects.toMatchObject({ code: 'wrongCode' })
    expect(phone.secureStore.size).toBe(0)
    expect((await opening.recover(code!.toLowerCase())).store.getState().relatives).toMatchObject([
      { displayName: 'Ruth' },
    ])
  })

  test('a cache from a newer version is refused', async () => {
    const { services } = await openDevice()
    await services.database.transact([{ sql: 'PRAGMA user_version = 99', rows: [[]] }])
    await expect(openVault(services)).rejects.toMatchObject({ code: 'newerFormat' })
  })
})
