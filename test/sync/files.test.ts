import { rm } from 'node:fs/promises'
import { attachmentsOf } from '@tendfold/core/items'
import { DAY_MS } from '@tendfold/core/time'
import { blobStatusOf } from '@tendfold/core/vault'
import { afterAll, beforeAll, expect, onTestFinished, test } from 'vitest'
import { startServer, type TestServer } from '../support/server'
import { household, openConnected, photo, syncFully } from './household'

let server: TestServer
beforeAll(async () => void (server = await startServer()))
afterAll(() => server.stop())

test('a file is sent once, reaches the other device, and goes 30 days after its item', async () => {
  const { phone, tablet, contactId, contentOn, attach, remove } = await household(server.url)
  await attach(phone, photo())
  await Promise.all([phone.vault.sync(), phone.vault.sync().then(phone.vault.sync)])
  await syncFully(phone, tablet)
  expect(phone.network.requests.filter((request) => request.startsWith('PUT /attachments'))).toHaveLength(2)

  const [attachment] = attachmentsOf(contentOn(tablet), contactId)
  expect(await tablet.vault.readFile(attachment!, 'file')).toEqual(photo().bytes)
  expect(await tablet.vault.readFile(attachment!, 'thumbnail')).toEqual(photo().thumbnail)

  await remove(phone)
  await syncFully(phone, tablet)
  for (const device of [phone, tablet]) device.now += 30 * DAY_MS
  await syncFully(phone, tablet)
  expect([await phone.services.files.list(), await tablet.services.files.list()]).toEqual([[], []])
})

test('a stalled upload does not hold up a small edit', async () => {
  const { phone, tablet, attach, edit, contactOn } = await household(server.url)
  let release = () => {}
  const stalled = new Promise<undefined>((resolve) => (release = () => resolve(undefined)))
  phone.network.fault = (request) => (request.startsWith('PUT /attachments') ? stalled : undefined)
  await attach(phone, photo())
  await phone.vault.sync()
  await edit(phone, { notes: 'Quick' })
  await phone.vault.sync()
  await tablet.vault.sync()
  expect(contactOn(tablet).data.notes).toBe('Quick')
  release()
  await phone.vault.filesSettled()
})

test('a damaged file is fetched again', async () => {
  const { phone, contactId, contentOn, attach } = await household(server.url)
  await attach(phone, photo())
  await syncFully(phone)
  const attachment = attachmentsOf(contentOn(phone), contactId)[0]!
  await phone.services.files.write(attachment.data.file.id, new Uint8Array(50))
  await expect(phone.vault.readFile(attachment, 'file')).rejects.toMatchObject({ code: 'fileNotHere' })
  await syncFully(phone)
  expect(await phone.vault.readFile(attachment, 'file')).toEqual(photo().bytes)
})

test('when the server comes back empty, the phone keeps everything and uploads it again', async () => {
  const { phone, tablet, sectionId, contactId, add, attach, contactOn, contentOn, namesOn } = await household(
    server.url
  )
  await attach(phone, photo())
  const mistakeId = await add(phone, 'A mistake')
  await syncFully(phone, tablet)
  await phone.vault.save(sectionId, [{ op: 'delete', item: contactOn(phone, mistakeId) }])
  await syncFully(phone)

  const emptied = await startServer()
  onTestFinished(emptied.stop)
  phone.network.url = tablet.network.url = emptied.url
  const newPhone = await openConnected(emptied.url, phone)
  await syncFully(tablet, phone, tablet, newPhone)

  for (const device of [phone, tablet, newPhone]) expect(namesOn(device)).toEqual(['Dr. Mehta'])
  const [attachment] = attachmentsOf(contentOn(newPhone), contactId)
  expect(await newPhone.vault.readFile(attachment!, 'file')).toEqual(photo().bytes)
})

test('a file’s progress is shown without copying the status of every other file', async () => {
  const h = await household(server.url)
  await h.attach(h.phone, { ...photo(), thumbnail: undefined })
  const [id] = Object.keys(h.phone.vault.store.getState().blobs)
  const [states, tables] = [new Set(), new Set()]
  h.phone.vault.store.subscribe((state) => {
    states.add(blobStatusOf(state, id!)?.state)
    tables.add(state.blobs)
  })
  await syncFully(h.phone)
  expect([[...states], tables.size]).toEqual([['waitingToUpload', 'uploading', 'stored'], 2])
})

test('a file that the server lost after listing it is not asked for at every sync', async () => {
  const own = await startServer()
  onTestFinished(own.stop)
  const { phone, tablet, attach } = await household(own.url)
  await attach(phone, photo())
  await syncFully(phone)
  tablet.network.fault = async (request) => {
    if (request.startsWith('GET /attachments')) await rm(own.blobDir, { recursive: true, force: true })
    return undefined
  }
  await syncFully(tablet, tablet)

  tablet.network.requests.length = 0
  await syncFully(tablet)
  expect(tablet.network.requests).toEqual(['GET /sections'])
})
