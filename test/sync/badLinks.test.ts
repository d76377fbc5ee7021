import { readdir, readFile, writeFile } from 'node:fs/promises'
import { join } from 'node:path'
import { createApi, type Connect } from '@tendfold/api'
import { createPool } from '@tendfold/backend/db'
import { checkDueFiles } from '@tendfold/backend/services/fileChecks'
import { openFolderStore } from '@tendfold/backend/services/storage/folder'
import { attachmentsOf, itemsOfType } from '@tendfold/core/items'
import axios, { AxiosError, type AxiosAdapter } from 'axios'
import { expect, onTestFinished, test, vi } from 'vitest'
import { openDevice, type Device } from '../support/device'
import { startServer } from '../support/server'
import { household, openConnected, photo, syncFully } from './household'

type Connected = Awaited<ReturnType<typeof openConnected>>

const plainPhoto = (size?: number) => ({ ...photo(size), thumbnail: undefined })
const countOf = ({ network }: Connected, start: string) => network.requests.filter((r) => r.startsWith(start)).length
const cutShort = (bytes: Buffer) => bytes.subarray(0, 100)
const changeByte = (bytes: Uint8Array) => bytes.map((byte, index) => (index === 50 ? byte ^ 1 : byte))

async function ownServer(env?: Record<string, string>) {
  const server = await startServer(env)
  onTestFinished(server.stop)
  return server
}

/** Leaves the app open and untouched, by firing its poll for each ten seconds of the device's clock. */
async function idle(device: Device, minutes: number) {
  const timer = vi.spyOn(globalThis, 'setInterval').mockReturnValueOnce(0 as never)
  device.vault.resume()
  const [poll] = timer.mock.calls[0]!
  timer.mockRestore()
  for (let polls = 0; polls < minutes * 6; polls++) {
    await poll()
    await device.vault.filesSettled()
    device.now += 10_000
  }
  await device.vault.pause()
}

/** A device whose requests move its clock by as long as they would take, and time out as the client asks. */
async function openOnSlowLink(baseUrl: string, kbitPerSecond: number, sameAccountAs?: Device) {
  const link = { timeouts: 0, problems: new Set() }
  let underWay = 0
  const adapter: AxiosAdapter = async (config) => {
    let spentMs = 0
    function carry(body = '') {
      const neededMs = (body.length * 8 * underWay) / kbitPerSecond
      device.now += Math.ceil(Math.min(neededMs, config.timeout! - spentMs))
      spentMs += neededMs
      if (spentMs < config.timeout!) return
      link.timeouts++
      throw new AxiosError('Timed out', AxiosError.ECONNABORTED)
    }
    try {
      underWay++
      carry(config.data)
      const response = await axios.getAdapter('http')(config)
      carry(response.data)
      return response
    } finally {
      underWay--
    }
  }
  const connect: Connect = (loginToken, transport) => createApi({ baseUrl, loginToken, transport, adapter })
  const device = await openDevice({ connect, sameAccountAs })
  device.vault.store.subscribe(({ syncProblem }) => link.problems.add(syncProblem))
  return Object.assign(device, { link })
}

test('2,000 edits in three sections, and a restore of them, finish at 128 kbit/s and never say offline', async () => {
  const { url } = await ownServer()
  const phone = await openOnSlowLink(url, 128)
  for (const displayName of ['Ruth', 'Sam', 'Ida']) await phone.vault.createProfile({ displayName, timeZone: 'UTC' })
  const sectionIds = phone.vault.store.getState().relatives.map(({ sections }) => sections.directory!.id)
  const data = { name: 'Dr. Mehta', category: 'doctor', notes: 'x'.repeat(1500) } as const
  for (const id of sectionIds) {
    await phone.vault.save(
      id,
      Array.from({ length: 667 }, () => ({ op: 'put', id: phone.vault.newId(), type: 'contact', data }))
    )
  }
  const restored = await openOnSlowLink(url, 128, phone)
  await syncFully(phone, restored)

  for (const id of sectionIds) {
    await restored.vault.load(id)
    expect(itemsOfType(restored.vault.store.getState().contents[id]!, 'contact')).toHaveLength(667)
  }
  for (const { link } of [phone, restored]) {
    expect(link.timeouts).toBeGreaterThan(0)
    expect(link.timeouts).toBeLessThanOrEqual(6)
    expect([...link.problems]).toEqual([null])
  }
})

async function withDamagedServerFile(damage: (bytes: Buffer) => Uint8Array) {
  const server = await ownServer()
  const h = await household(server.url)
  await h.attach(h.phone, plainPhoto())
  await syncFully(h.phone, h.tablet)
  const folder = join(server.blobDir, h.sectionId)
  const path = join(folder, (await readdir(folder))[0]!)
  await writeFile(path, damage(await readFile(path)))
  const attachment = attachmentsOf(h.contentOn(h.phone), h.contactId)[0]!
  return { ...h, server, attachment, newPhone: await openConnected(server.url, h.phone) }
}

test.each([
  ['is cut short', cutShort],
  ['has a byte changed', changeByte],
])('a file on the server that %s is asked for once, and only a good copy repairs it', async (_name, damage) => {
  const { phone, tablet, newPhone, attachment } = await withDamagedServerFile(damage)
  await idle(newPhone, 1)
  expect(countOf(newPhone, 'GET /attachments')).toBe(1)

  const { id } = attachment.data.file
  await phone.services.files.write(id, changeByte(await phone.services.files.read(id)))
  await syncFully(phone, tablet, newPhone)
  expect(await newPhone.vault.readFile(attachment, 'file')).toEqual(photo().bytes)
})

test('the server finds a damaged file that nobody has asked for', async () => {
  const { server, tablet, newPhone, attachment } = await withDamagedServerFile(changeByte)
  const pool = createPool(server.databaseUrl)
  await pool.query(`UPDATE blobs SET checked_at = now() - interval '31 days'`)
  await checkDueFiles({ pool, store: await openFolderStore(server.blobDir) }).finally(() => pool.end())
  await syncFully(tablet, newPhone)
  expect(await newPhone.vault.readFile(attachment, 'file')).toEqual(photo().bytes)
})

test('over the limit, nine photos are refused before they are sent, ever more seldom, and downloads go on', async () => {
  const h = await household((await ownServer({ MAX_BYTES_PER_OWNER: '300000' })).url)
  await h.attach(h.tablet, plainPhoto(250_000))
  await syncFully(h.tablet)
  const theirs = attachmentsOf(h.contentOn(h.tablet), h.contactId)[0]!
  for (let count = 0; count < 9; count++) await h.attach(h.phone, plainPhoto(100_000))
  await idle(h.phone, 4)

  expect(countOf(h.phone, 'PUT /attachments')).toBe(0)
  expect(h.phone.network.requests.filter((request) => request.endsWith('/room'))).toHaveLength(9 * 5)
  expect(h.phone.vault.store.getState().syncProblem).toBe('over_quota')
  expect(await h.phone.vault.readFile(theirs, 'file')).toHaveLength(250_000)
})

test('files that keep failing back off, hold up no other, and go when the user asks', async () => {
  const h = await household((await ownServer()).url)
  for (let count = 0; count < 9; count++) await h.attach(h.phone, plainPhoto())
  const failing = (await h.phone.services.files.list()).map((id) => `PUT /attachments/${id}`)
  h.phone.network.fault = (request) => (failing.includes(request) ? 'dropped' : undefined)
  await h.attach(h.phone, plainPhoto(5000))
  await idle(h.phone, 4)
  await syncFully(h.tablet)
  expect(await h.tablet.services.files.list()).toHaveLength(1)
  for (const request of failing) expect(countOf(h.phone, request)).toBeLessThanOrEqual(5)

  h.phone.network.fault = () => undefined
  await syncFully(h.phone, h.tablet)
  expect(await h.tablet.services.files.list()).toHaveLength(10)
})

test('a queue that keeps failing backs off and says so, while others’ changes still arrive', async () => {
  const h = await household((await ownServer()).url)
  h.phone.network.fault = (request) => (request.startsWith('POST /sections') ? 'loginPage' : undefined)
  h.phone.network.requests.length = 0
  await h.add(h.phone, 'Waiting')
  await h.add(h.tablet, 'Arrived')
  await syncFully(h.tablet)
  await idle(h.phone, 4)
  expect(countOf(h.phone, 'POST /sections')).toBe(5)
  expect(h.phone.vault.store.getState().syncProblem).toBe('unreachable')
  expect(h.namesOn(h.phone)).toContain('Arrived')
})
