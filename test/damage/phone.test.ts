import { readdir, readFile, writeFile } from 'node:fs/promises'
import { join } from 'node:path'
import { contexts, Sealer } from '@tendfold/core/crypto'
import { attachmentsOf, unreadableItems } from '@tendfold/core/items'
import { discardBrokenCache, hasBrokenPages, openVault } from '@tendfold/core/vault'
import initSqlJs from 'sql.js'
import { expect, test, vi } from 'vitest'
import { createSqlJsDatabase } from '../../dev/src/standIns/sqlJsDatabase'
import { accessOn, serverForFile, stateOf } from '../sharing/circle'
import { shareSection } from '../sharing/share'
import { household, openConnected, photo, syncFully } from '../sync/household'

const server = serverForFile()
const run = (device, sql, ...values) => device.services.database.transact([{ sql, rows: [values] }])
const changeAt = (text, at) => text.slice(0, at) + (text[at] === 'a' ? 'b' : 'a') + text.slice(at + 1)
const inCiphertext = (text) => changeAt(text, text.indexOf('"ct"') + 12)
const inJson = (text) => changeAt(text, 0)

async function damage(device, table, column, where, spoil) {
  const rows = await device.services.database.query(
    `SELECT rowid AS place, ${column} AS text FROM ${table} WHERE ${where}`
  )
  expect(rows.length, `${table} ${where}`).toBeGreaterThan(0)
  for (const { place, text } of rows)
    await run(device, `UPDATE ${table} SET ${column} = ? WHERE rowid = ?`, spoil(text), place)
}

async function family() {
  const home = await household(server.url)
  const ben = await openConnected(server.url)
  await shareSection(home.phone, ben, home.sectionId, 'editor')
  const reopen = async (device) => (await device.relaunch()).load(home.sectionId)
  return { ...home, ben, reopen }
}

test.each([inCiphertext, inJson])(
  'a damaged synced record hides no other, and is downloaded again (%#)',
  async (spoil) => {
    const { phone, add, contactId, reopen, namesOn, contentOn } = await family()
    await add(phone, 'Anna')
    await syncFully(phone)
    await damage(phone, 'records', 'record', `id = '${contactId}'`, spoil)
    await reopen(phone)
    expect([namesOn(phone), unreadableItems(contentOn(phone))]).toMatchObject([['Anna'], [{ awaitsRepair: true }]])
    await syncFully(phone)
    expect([namesOn(phone), unreadableItems(contentOn(phone))]).toEqual([['Anna', 'Dr. Mehta'], []])
  }
)

test.each([inCiphertext, inJson])(
  'covers, keys, settings and claims are mended with no network (%#)',
  async (spoil) => {
    const { ben, reopen, namesOn } = await family()
    await ben.vault.updateSettings({ lockEnabled: true, ownName: 'Ben' })
    const { relatives, settings } = stateOf(ben)
    await damage(ben, 'records', 'record', 'id = zone_id', spoil)
    await damage(ben, 'zones', 'access', 'TRUE', spoil)
    await damage(ben, 'boxes', 'sealed', 'TRUE', spoil)
    await damage(ben, 'account', 'id', 'TRUE', inJson)
    await reopen(ben)
    expect([stateOf(ben), namesOn(ben)]).toMatchObject([{ relatives, settings }, ['Dr. Mehta']])
    await syncFully(ben)
    expect(stateOf(ben).syncProblem).toBeNull()
  }
)

test('with the spares damaged too, the lock is on and the server gives the rest back', async () => {
  const { phone, ben, add, reopen, namesOn } = await family()
  await add(ben, 'Unsent')
  await damage(ben, 'zones', 'access', 'TRUE', inJson)
  await damage(ben, 'boxes', 'sealed', 'TRUE', inCiphertext)
  await damage(ben, 'spares', 'copy', 'TRUE', inJson)
  await reopen(ben)
  expect(stateOf(ben).settings.lockEnabled).toBe(true)
  await syncFully(ben, phone)
  for (const device of [ben, phone]) expect(namesOn(device)).toEqual(['Dr. Mehta', 'Unsent'])
})

test.each([inCiphertext, inJson])('a damaged queued edit is told of, and the others go (%#)', async (spoil) => {
  const { phone, ben, add, edit, contactId, reopen, namesOn, contentOn } = await family()
  await edit(phone, { name: 'Dr. Lost' })
  const newId = await add(phone, 'Lost too')
  await add(phone, 'Anna')
  await damage(phone, 'records', 'record', `id IN ('${contactId}', '${newId}')`, spoil)
  await reopen(phone)
  await syncFully(phone, ben)
  for (const device of [phone, ben]) {
    expect([namesOn(device), unreadableItems(contentOn(device))]).toEqual([['Anna', 'Dr. Mehta'], []])
  }
  const told = stateOf(phone).notices.map(({ type, before }) => `${type} ${before?.data.name ?? 'new'}`)
  expect(told.sort()).toEqual(['damaged Dr. Mehta', 'damaged new'])
})

test.each([inCiphertext, inJson])(
  'a queued edit that is damaged while the app is open still goes (%#)',
  async (spoil) => {
    const { phone, ben, edit, contactId, namesOn } = await family()
    await edit(phone, { name: 'Dr. Kept' })
    await damage(phone, 'records', 'record', `id = '${contactId}'`, spoil)
    await syncFully(phone, ben)
    expect([namesOn(ben), stateOf(phone).notices]).toEqual([['Dr. Kept'], []])
  }
)

test('a save that is damaged as it is stored reaches the others whole, and comes back at the next launch', async () => {
  const { phone, ben, edit, contactId, reopen, namesOn } = await family()
  phone.vault.resume()
  await syncFully(phone)
  const { database } = phone.services
  const { transact } = database
  vi.spyOn(database, 'transact').mockImplementationOnce(async (statements) => {
    await transact(statements)
    await damage(phone, 'records', 'record', `id = '${contactId}' AND state = 'queued'`, inCiphertext)
  })
  await edit(phone, { name: 'Dr. Kept' })
  await syncFully(phone, ben)
  expect(namesOn(ben)).toEqual(['Dr. Kept'])
  await reopen(phone)
  await syncFully(phone)
  expect([namesOn(phone), stateOf(phone).notices]).toEqual([['Dr. Kept'], []])
})

test('a queued record of a newer type is sent as it is, and is not downloaded again', async () => {
  const { phone, ben, add, sectionId, reopen, contentOn } = await family()
  const id = await add(phone, 'Anna')
  const sealer = new Sealer(phone.services.cipher, (await accessOn(phone, sectionId)).ring[0].key)
  const sealed = await sealer.sealJson(contexts.record(sectionId, { id, parentId: null, kind: 'item' }), {
    type: 'hologram',
    data: {},
  })
  await damage(phone, 'records', 'record', `id = '${id}'`, (text) => JSON.stringify({ ...JSON.parse(text), sealed }))
  await reopen(phone)
  phone.network.requests.length = 0
  await syncFully(phone, ben, phone)
  expect([unreadableItems(contentOn(ben)), stateOf(phone).notices]).toMatchObject([[{ id }], []])
  expect(phone.network.requests.filter((request) => /^GET .*records/.test(request))).toEqual([])
})

test('a cache that cannot be opened is downloaded again with its unsent edits, even after a crash', async () => {
  const { phone, ben, add, attach, contactId, reopen, namesOn, contentOn } = await family()
  await phone.vault.updateSettings({ ownName: 'Ann' })
  await add(phone, 'Unsent')
  await attach(phone, photo())
  await phone.vault.pause()
  const { database } = phone.services
  await database.query('PRAGMA writable_schema = ON')
  await database.query("UPDATE sqlite_master SET sql = 'CREATE TABLE jour(' WHERE name = 'journal'")
  await database.query('PRAGMA writable_schema = RESET')

  const opening = await openVault(phone.services)
  expect(opening.status).toBe('damaged')
  vi.spyOn(database, 'transact').mockRejectedValueOnce(new Error('Killed'))
  await expect(discardBrokenCache(phone.services)).rejects.toThrow()
  await reopen(phone)
  await syncFully(phone, phone, ben)
  for (const device of [phone, ben]) expect(namesOn(device)).toEqual(['Dr. Mehta', 'Unsent'])
  expect(await ben.vault.readFile(attachmentsOf(contentOn(ben), contactId)[0], 'file')).toEqual(photo().bytes)
  expect([stateOf(phone).settings.ownName, contentOn(phone).loaded]).toEqual(['Ann', true])
})

test('a broken page of the file is found, and the queue outlives it', async () => {
  const { phone, tablet, add, reopen, namesOn } = await family()
  const { Database } = await initSqlJs()
  const sqlite = new Database()
  tablet.services = { ...tablet.services, database: createSqlJsDatabase(sqlite) }
  await tablet.relaunch()
  await syncFully(tablet)
  await add(tablet, 'Unsent')
  await tablet.vault.pause()
  expect(await hasBrokenPages(tablet.services.database)).toBe(false)
  const [[page, size]] = sqlite.exec(
    "SELECT rootpage, page_size FROM sqlite_master, pragma_page_size WHERE name = 'deleted'"
  )[0].values
  const broken = new Database(sqlite.export().fill(255, (page - 1) * size, page * size))
  tablet.services = { ...tablet.services, database: createSqlJsDatabase(broken) }

  expect(await hasBrokenPages(tablet.services.database)).toBe(true)
  await discardBrokenCache(tablet.services)
  await reopen(tablet)
  await syncFully(tablet, phone)
  for (const device of [tablet, phone]) expect(namesOn(device)).toEqual(['Dr. Mehta', 'Unsent'])
  expect(await hasBrokenPages(tablet.services.database)).toBe(false)
})

test.each([1, 2])(
  'each kind of row and file is damaged in turn, and all phones agree (seed %i)',
  async (seed) => {
    const { phone, tablet, ben, add, edit, attach, contactOn, contactId, sectionId, reopen, contentOn, namesOn } =
      await family()
    const earlierPaths = await readdir(server.blobDir, { recursive: true })
    let roll = seed
    const below = (limit) => (roll = (roll * 48271) % 2147483647) % limit
    const devices = [phone, tablet, ben]
    await attach(phone, photo())
    const goneId = await add(phone, 'Gone')
    await syncFully(...devices)
    await phone.vault.save(sectionId, [{ op: 'delete', item: contactOn(phone, goneId) }])
    await syncFully(...devices)
    const [attachment] = attachmentsOf(contentOn(phone), contactId)
    const heldBy = (device) =>
      Object.fromEntries([...contentOn(device).entries.values()].map(({ id, type, data }) => [id, { type, data }]))

    const rows = [
      ['records', 'record', "state = 'synced' AND id <> zone_id"],
      ['records', 'record', 'id = zone_id'],
      ['records', 'record', "state = 'queued'"],
      ['records', 'confirmed', 'confirmed IS NOT NULL'],
      ['records', 'parent_id', 'parent_id IS NOT NULL'],
      ['records', 'state', 'id <> zone_id'],
      ['zones', 'access', 'TRUE'],
      ['zones', 'position', 'TRUE'],
      ['boxes', 'sealed', 'TRUE'],
      ['account', 'id', 'TRUE'],
      ['blobs', 'record_id', 'TRUE'],
      ['journal', 'body', 'TRUE'],
      ['deleted', 'record', 'TRUE'],
      ['spares', 'copy', 'TRUE'],
    ]
    for (const [table, column, where] of rows) {
      const what = `${table}.${column} where ${where}`
      const victim = table === 'deleted' ? phone : devices[below(3)]
      await edit(victim, { notes: what })
      await damage(victim, table, column, where, (text) => changeAt(text, below(text.length)))
      await reopen(victim)
      await victim.vault.recentlyDeleted.list(sectionId)
      await syncFully(victim, victim, ...devices)
      for (const device of devices) {
        expect([stateOf(device).syncProblem, namesOn(device), heldBy(device)], what).toEqual([
          null,
          ['Dr. Mehta'],
          heldBy(phone),
        ])
        expect(await device.vault.readFile(attachment, 'file'), what).toEqual(photo().bytes)
      }
      const wasTold = where === "state = 'queued'" && stateOf(victim).notices.length > 0
      if (!wasTold) expect(contactOn(phone).data.notes).toBe(what)
    }

    const { id } = attachment.data.file
    const bytes = await ben.services.files.read(id)
    bytes[1 + below(bytes.length - 1)] ^= 1
    await ben.services.files.write(id, bytes)
    await expect(ben.vault.readFile(attachment, 'file')).rejects.toThrow()
    const paths = await readdir(server.blobDir, { recursive: true })
    for (const path of paths.filter((each) => !earlierPaths.includes(each)).map((each) => join(server.blobDir, each))) {
      const stored = await readFile(path).catch(() => null)
      if (stored?.length !== bytes.length) continue
      stored[1 + below(stored.length - 1)] ^= 1
      await writeFile(path, stored.subarray(0, seed === 1 ? undefined : below(stored.length)))
    }
    await syncFully(ben)
    await expect(ben.vault.readFile(attachment, 'file')).rejects.toThrow()
    for (const device of devices) device.now += 3_600_000
    await syncFully(tablet, ben)
    await syncFully(ben)
    expect(await ben.vault.readFile(attachment, 'file')).toEqual(photo().bytes)
  },
  600_000
)
