import { MAX_BATCH_WRITES, MAX_PAGE_RECORDS } from '@tendfold/api'
import { change } from '@tendfold/core/vault'
import { afterAll, expect, it } from 'vitest'
import { backupsOf } from '../support/backup'
import { runSql } from '../support/database'
import type { Fault, Network } from '../support/network'
import { startServer } from '../support/server'
import { household, syncFully } from './household'

const server = await startServer()
afterAll(server.stop)

/** Lets `fate` decide on each request for records, which it gets the number of. */
function interfere(network: Network, fate: (count: number) => Promise<Fault | undefined> | Fault | undefined) {
  let count = 0
  network.fault = (request) => (request.endsWith('/records') ? fate(++count) : undefined)
}

/** Three batches, unless a `count` is given. */
async function withLongQueue(count = 2 * MAX_BATCH_WRITES + 10) {
  const home = await household(server.url)
  const ids = Array.from({ length: count }, home.phone.vault.newId).sort()
  const edits = ids.map((id) => ({ op: 'put', id, type: 'contact', data: { name: id, category: 'doctor' } }) as const)
  await home.phone.vault.save(home.sectionId, edits)
  return { ...home, ids, waiting: () => ids.filter((id) => home.contactOn(home.phone, id)?.pending) }
}

it('keeps the batches and pages that went through before the line dropped, and goes on from there', async () => {
  const { phone, tablet, sectionId, ids, waiting, namesOn } = await withLongQueue(MAX_PAGE_RECORDS + 10)
  interfere(phone.network, (count) => (count > 1 ? 'replyLost' : undefined))
  await syncFully(phone)
  expect(waiting()).toEqual(ids.slice(MAX_BATCH_WRITES))
  await (await phone.relaunch()).load(sectionId)
  expect(waiting()).toEqual(ids.slice(MAX_BATCH_WRITES))

  interfere(phone.network, () => undefined)
  interfere(tablet.network, (count) => (count > 1 ? 'dropped' : undefined))
  await syncFully(phone, tablet)
  expect(waiting()).toEqual([])
  expect(namesOn(tablet)).toHaveLength(1 + MAX_PAGE_RECORDS)

  interfere(tablet.network, () => undefined)
  await syncFully(tablet)
  expect(namesOn(tablet)).toEqual(namesOn(phone))
})

it('sends an edit while another section is still waiting for its page', async () => {
  const { phone, tablet } = await household(server.url)
  const sectionIds = Object.keys(phone.vault.store.getState().sections).sort()
  const [slowId, editedId] = [sectionIds[0]!, sectionIds.at(-1)!]
  const task = (id: string) => ({ op: 'put', id, type: 'task', data: { title: 'Call', status: 'open' } }) as const
  await phone.vault.save(slowId, [task(phone.vault.newId())])
  await syncFully(phone)
  const id = tablet.vault.newId()
  await tablet.vault.save(editedId, [task(id)])

  let letThrough!: (fault: undefined) => void
  const held = new Promise<undefined>((resolve) => (letThrough = resolve))
  tablet.network.fault = (request) => (request.includes(slowId) ? held : undefined)
  const syncing = syncFully(tablet)
  const isPending = () => tablet.vault.store.getState().contents[editedId]!.entries.get(id)!.pending
  await expect.poll(isPending, { timeout: 20_000 }).toBe(false)
  letThrough(undefined)
  await syncing
})

it('loses no change to a record whose batch is answered, on its way or next', async () => {
  const { phone, tablet, sectionId, ids, waiting, namesOn, contactOn, contentOn } = await withLongQueue()
  const [edited, deleted] = [0, 1].map((place) => ids.filter((_, index) => index % MAX_BATCH_WRITES === place))
  interfere(phone.network, async (count) => {
    if (count !== 2) return
    await phone.vault.save(sectionId, [
      ...edited.map((id) => change(contactOn(phone, id), { name: 'Edited' })),
      ...deleted.map((id) => ({ op: 'delete', item: contactOn(phone, id) }) as const),
    ])
  })
  await syncFully(phone)
  expect(waiting()).toEqual(edited)

  await syncFully(phone, tablet)
  expect(edited.map((id) => contactOn(tablet, id).data.name)).toEqual(['Edited', 'Edited', 'Edited'])
  expect(namesOn(tablet)).toEqual(namesOn(phone))
  // With the cover and Dr. Mehta, and no conflict copy.
  expect(contentOn(tablet).entries.size).toBe(ids.length - deleted.length + 2)
})

it('sends the copy of a value before the edit that beat it, in case the line drops between their batches', async () => {
  const { phone, tablet, sectionId, contactOn, contentOn } = await withLongQueue()
  // The lowest id there is, so that the edit is in the first batch.
  const id = '00000000-0000-0000-0000-000000000000'
  const put = (name: string) => [{ op: 'put', id, type: 'contact', data: { name, category: 'doctor' } } as const]
  await tablet.vault.save(sectionId, put('Older'))
  phone.now += 1000
  await phone.vault.save(sectionId, put('Newer'))
  interfere(phone.network, (count) => (count > 2 ? 'loginPage' : undefined))
  await syncFully(tablet, phone, tablet)
  const copies = [...contentOn(tablet).entries.values()].filter(({ isConflictCopy }) => isConflictCopy)
  expect([contactOn(tablet, id), ...copies]).toMatchObject([{ data: { name: 'Older' } }, { data: { name: 'Older' } }])
})

/** Lets the device's next three batches reach the server one at a time, last first, with `between` after the first. */
function reverseBatches(network: Network, between: () => Promise<unknown> = async () => undefined) {
  const gates: ((fault: undefined) => void)[] = []
  interfere(network, (count) => (count < 3 ? new Promise((open) => gates.push(open)) : undefined))
  return async (storedCount: () => Promise<number>) => {
    for (const isFirst of [true, false]) {
      await expect.poll(storedCount, { timeout: 20_000 }).toBeGreaterThan(isFirst ? 10 : MAX_BATCH_WRITES)
      if (isFirst) await between()
      gates.pop()!(undefined)
    }
  }
}

const storedIn = (sectionId: string) => async () =>
  (await runSql(server.databaseUrl, `SELECT id FROM records WHERE section_id = '${sectionId}'`)).length

it('reads nothing back when batches that left together arrive in another order', async () => {
  const { phone, tablet, sectionId, waiting, namesOn } = await withLongQueue()
  const letThrough = reverseBatches(phone.network)
  phone.network.requests.length = 0
  await Promise.all([syncFully(phone, phone, tablet), letThrough(storedIn(sectionId))])
  expect(waiting()).toEqual([])
  expect(phone.network.requests.filter((request) => request.endsWith('/records'))).toEqual(
    Array(3).fill(`POST /sections/${sectionId}/records`)
  )
  expect(namesOn(tablet)).toEqual(namesOn(phone))
})

it('misses no edit that someone made between two batches that left together', async () => {
  const { phone, tablet, sectionId, waiting, namesOn, add } = await withLongQueue()
  const letThrough = reverseBatches(phone.network, () => add(tablet, 'Between').then(() => syncFully(tablet)))
  await Promise.all([syncFully(phone), letThrough(storedIn(sectionId))])
  expect(waiting()).toEqual([])
  expect(namesOn(phone)).toContain('Between')
  await syncFully(tablet)
  expect(namesOn(tablet)).toEqual(namesOn(phone))
})

it.each(['an edit', 'a restore'])('loses nothing of a queue of seven batches to %s part-way', async (event) => {
  const { phone, tablet, ids, waiting, namesOn, add } = await withLongQueue(6 * MAX_BATCH_WRITES + 10)
  const backups = backupsOf(server)
  const backup = await backups.take()
  let eventEnded: Promise<unknown> | undefined
  interfere(phone.network, async (count) => {
    if (count < 4) return
    eventEnded ??= expect
      .poll(() => waiting().length, { timeout: 60_000 })
      .toBe(3 * MAX_BATCH_WRITES + 10)
      .then(() =>
        event === 'an edit' ? add(tablet, 'Between').then(() => syncFully(tablet)) : backups.restore(backup)
      )
    await eventEnded
  })
  await syncFully(phone, tablet)
  expect(waiting()).toEqual([])
  expect(namesOn(tablet)).toEqual(namesOn(phone))
  expect(namesOn(tablet)).toHaveLength(ids.length + (event === 'an edit' ? 2 : 1))
})

it('loses no batch when the server is restored between two that left together', async () => {
  const { phone, tablet, sectionId, waiting, namesOn } = await withLongQueue()
  const backups = backupsOf(server)
  const backup = await backups.take()
  let letThrough!: (fault: undefined) => void
  const held = new Promise<undefined>((resolve) => (letThrough = resolve))
  interfere(phone.network, (count) => (count < 3 ? held : undefined))
  const syncing = syncFully(phone, phone, tablet)
  await expect.poll(storedIn(sectionId), { timeout: 20_000 }).toBeGreaterThan(10)
  await backups.restore(backup)
  letThrough(undefined)
  await syncing
  expect(waiting()).toEqual([])
  expect(namesOn(tablet)).toEqual(namesOn(phone))
})
