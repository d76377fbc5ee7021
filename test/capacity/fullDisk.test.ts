import { readdir, writeFile } from 'node:fs/promises'
import { join } from 'node:path'
import { attachmentsOf } from '@tendfold/core/items'
import type { Edit } from '@tendfold/core/vault'
import { describe, expect, it, onTestFinished, vi } from 'vitest'
import { runSql } from '../support/database'
import type { Device } from '../support/device'
import { startServer } from '../support/server'
import { household, photo, syncFully } from '../sync/household'

vi.mock('node:fs/promises', async (original) => {
  const fs = await original<typeof import('node:fs/promises')>()
  return { ...fs, writeFile: vi.fn(fs.writeFile) }
})

const BEFORE = { names: ['Dr. Mehta'], files: [] }
const AFTER = { names: ['Anna', 'Dr. Mehta'], files: [photo().bytes] }
const noSpace = () => Object.assign(new Error('no space left on device'), { code: 'ENOSPC' })

async function problemAfterSync(device: Device) {
  await syncFully(device)
  return device.vault.store.getState().syncProblem
}

async function setUp() {
  const server = await startServer()
  onTestFinished(server.stop)
  const { phone, tablet, sectionId, namesOn, contentOn } = await household(server.url)
  const id = phone.vault.newId()
  const edits: Edit[] = [
    { op: 'put', id, type: 'contact', data: { name: 'Anna', category: 'other', notes: 'n'.repeat(40_000) } },
    { op: 'attach', parentId: id, file: photo() },
  ]

  /** What a device shows, which has to be what it shows after a relaunch too. */
  async function shownOn(device: Device) {
    const names = namesOn(device)
    await (await device.relaunch()).load(sectionId)
    expect(namesOn(device)).toEqual(names)
    const files = attachmentsOf(contentOn(device), id).map((file) => device.vault.readFile(file, 'file'))
    return { names, files: await Promise.all(files) }
  }

  async function expectRecovery() {
    for (const device of [phone, tablet]) {
      expect(await problemAfterSync(device)).toBeNull()
      expect(await shownOn(device)).toEqual(AFTER)
    }
  }
  return {
    server,
    phone,
    tablet,
    sectionId,
    shownOn,
    expectRecovery,
    addAnna: () => phone.vault.save(sectionId, edits),
  }
}

/** Each of these leaves a device no room, and gives the function that frees some. */
async function fillDatabase({ services: { database } }: Device) {
  // SQLite raises this to the number of pages in use.
  await database.query('PRAGMA max_page_count = 1')
  return () => database.query('PRAGMA max_page_count = 1000000')
}

async function fillFiles({ services: { files } }: Device) {
  const real = { ...files }
  const fail = () => Promise.reject(noSpace())
  // The file fits, and its thumbnail does not.
  const write = vi.fn().mockImplementationOnce(real.write).mockImplementation(fail)
  Object.assign(files, { write, download: fail, freeBytes: async () => 4096 })
  return async () => Object.assign(files, real)
}

describe.each([
  ['database', fillDatabase],
  ['files', fillFiles],
])('a phone with no room for its %s', (_what, fill) => {
  it('refuses a save whole', async () => {
    const t = await setUp()
    const makeRoom = await fill(t.phone)
    await expect(t.addAnna()).rejects.toMatchObject({ code: 'storageFailed' })
    await t.phone.vault.filesSettled()
    expect(await t.phone.services.files.list()).toEqual([])
    expect(await t.shownOn(t.phone)).toEqual(BEFORE)
    await makeRoom()
    await t.addAnna()
    await t.expectRecovery()
  })

  it('says so when it syncs, and skips nothing', async () => {
    const t = await setUp()
    await t.addAnna()
    await syncFully(t.phone)
    const makeRoom = await fill(t.tablet)
    expect(await problemAfterSync(t.tablet)).toBe('device')
    await makeRoom()
    await t.expectRecovery()
  })
})

describe('a server with no room', () => {
  it('keeps no part of a blob, which waits on the phone', async () => {
    const t = await setUp()
    const realWrite = vi.mocked(writeFile).getMockImplementation()!
    vi.mocked(writeFile).mockImplementation(async (path, _chunks, options) => {
      await realWrite(path, 'half', options)
      throw noSpace()
    })
    await t.addAnna()
    expect(await problemAfterSync(t.phone)).toBe('storage_full')
    expect(await readdir(join(t.server.blobDir, t.sectionId))).toEqual([])
    vi.mocked(writeFile).mockImplementation(realWrite)
    await t.expectRecovery()
  })

  it('keeps no part of a batch that PostgreSQL cannot store, and still answers reads', async () => {
    const t = await setUp()
    await runSql(
      t.server.databaseUrl,
      `CREATE FUNCTION no_room() RETURNS trigger LANGUAGE plpgsql AS 'BEGIN RAISE disk_full; END';
       CREATE TRIGGER no_room AFTER INSERT ON writes EXECUTE FUNCTION no_room()`
    )
    await t.addAnna()
    expect(await problemAfterSync(t.phone)).toBe('storage_full')
    expect(await problemAfterSync(t.tablet)).toBeNull()
    expect(await t.shownOn(t.tablet)).toEqual(BEFORE)
    await runSql(t.server.databaseUrl, 'DROP TRIGGER no_room ON writes')
    await t.expectRecovery()
  })
})
