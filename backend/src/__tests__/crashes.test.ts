import { randomBytes } from 'node:crypto'
import type { WireRecord } from '@tendfold/api'
import { createPool } from '@tendfold/backend/db'
import { expect, it, onTestFinished } from 'vitest'
import { item, newId, refusalOf, tombstone } from '../../../test/contract/family'
import { PATIENTLY, setUpBuilt } from './harness'

type Scene = Awaited<ReturnType<typeof setUpBuilt>>

const OTHERS = 'FROM pg_stat_activity WHERE datname = current_database() AND pid <> pg_backend_pid()'
const HELD = `${OTHERS} AND wait_event = 'advisory'`

/** Holds each change to a section after its rows are written and before they are committed. */
async function holdCommits(t: Scene) {
  const pool = createPool(t.server.databaseUrl)
  const holder = await pool.connect()
  onTestFinished(() => holder.release(true))
  await holder.query(`
    SELECT pg_advisory_lock(1);
    CREATE FUNCTION hold() RETURNS trigger LANGUAGE plpgsql AS 'BEGIN PERFORM pg_advisory_xact_lock(1); RETURN NULL; END';
    CREATE TRIGGER hold AFTER UPDATE ON sections FOR EACH ROW EXECUTE FUNCTION hold()`)
  return {
    reached: () => expect.poll(() => t.sql(`SELECT ${HELD}`), PATIENTLY).toHaveLength(1),
    release: () => holder.query('SELECT pg_advisory_unlock(1)'),
  }
}

async function download(t: Scene, id: string) {
  await t.owner.files.remove(id)
  await t.owner.api.downloadBlob({ id, sectionId: t.sectionId, recordId: t.record.id }, () => {})
  return Buffer.from(await t.owner.files.read(id))
}

it('keeps every acknowledged batch and blob, and no part of another, when killed under load', async () => {
  const t = await setUpBuilt()
  const batches: WireRecord[][] = []
  const blobs = new Map<string, Buffer>()
  const acknowledged = new Set<unknown>()

  async function sendBatch() {
    const batch = Array.from({ length: 50 }, () => item())
    batches.push(batch)
    return t.write(batch).then(() => batch)
  }
  async function sendBlob() {
    const [id, bytes] = [newId(), randomBytes(500_000)]
    blobs.set(id, bytes)
    return t.attach(t.record.id, bytes, t.owner, id).then(() => id)
  }

  for (const fatal of [sendBatch, sendBlob, sendBatch, sendBlob]) {
    let killed: Promise<unknown> | undefined
    const senders = [sendBatch, sendBatch, sendBatch, sendBlob, sendBlob].map(async (send) => {
      for (let count = 1; !killed; count++) {
        acknowledged.add(await send())
        if (send === fatal && count === 3) killed ??= t.server.signal('SIGKILL')
      }
    })
    await Promise.allSettled(senders)
    expect(await killed).toEqual([null])
    await t.server.launch()
  }

  const stored = new Map<string, WireRecord>()
  for (let page = { cursor: null as string | null, more: true, records: [] as WireRecord[] }; page.more;) {
    page = await t.read(page.cursor)
    for (const record of page.records) stored.set(record.id, record)
  }
  for (const batch of batches) {
    const found = batch.flatMap(({ id }) => stored.get(id) ?? [])
    if (found.length > 0 || acknowledged.has(batch)) expect(found).toEqual(batch)
  }
  const listed = await t.owner.api.listBlobs(t.sectionId)
  for (const [id, bytes] of blobs) {
    if (listed.includes(id) || acknowledged.has(id)) expect(bytes.equals(await download(t, id))).toBe(true)
  }
  expect(acknowledged.size).toBeLessThan(batches.length + blobs.size)
})

it('leaves no trace of a batch that it was killed in, and takes it again', async () => {
  const t = await setUpBuilt()
  const blob = await t.attach(t.record.id, Buffer.from('whole'))
  const before = await t.read()
  const hold = await holdCommits(t)
  const batch = [item(), tombstone(t.record), item()]
  const outcome = refusalOf(t.write(batch))
  await hold.reached()
  await t.server.signal('SIGKILL')
  expect(await outcome).toBe('unreachable')
  await hold.release()

  await t.server.launch()
  expect(await t.read()).toEqual(before)
  expect(String(await download(t, blob.id))).toBe('whole')
  await t.write(batch)
  expect((await t.read(before.cursor)).records).toEqual(batch)
})

it('offers neither a half-sent nor an unrecorded upload after a kill, and sweeps their files', async () => {
  const t = await setUpBuilt()
  const ids = [newId(), newId()]
  const hold = await holdCommits(t)
  const uploads = ids.map((id) => t.beginUpload({ 'content-length': 8 }, id))
  uploads[0]!.body.write('half')
  uploads[1]!.body.end('complete')
  await hold.reached()
  await expect.poll(t.filesOnDisk, PATIENTLY).toHaveLength(2)
  await t.server.signal('SIGKILL')
  for (const { answer } of uploads) expect(await answer).toBe('dropped')
  await hold.release()

  await t.server.launch()
  expect(await t.owner.api.listBlobs(t.sectionId)).toEqual([])
  for (const id of ids) await t.attach(t.record.id, Buffer.from('again'), t.owner, id)
  expect(await t.filesOnDisk()).toHaveLength(4)

  await t.server.signal('SIGKILL')
  await t.sql(`UPDATE loose_files SET remove_at = remove_at - interval '1 day'`)
  await t.server.launch()
  await expect.poll(t.filesOnDisk, PATIENTLY).toHaveLength(2)
  for (const id of ids) expect(String(await download(t, id))).toBe('again')
})

it('outlives the loss of its database connections, in a transaction and idle', async () => {
  const t = await setUpBuilt()
  const hold = await holdCommits(t)
  const writes = [item(), item()]
  const answer = t.send('POST', `/sections/${t.sectionId}/records`, { keyId: t.keyId, witness: null, writes })
  await hold.reached()
  await t.sql(`SELECT pg_terminate_backend(pid) ${HELD}`)
  expect(await answer).toMatchObject({ status: 500, code: 'server_error' })
  expect((await t.read()).records).toEqual([t.record])
  await expect.poll(t.server.log, PATIENTLY).toContain('57P01')

  await t.sql(`SELECT pg_terminate_backend(pid) ${OTHERS}`)
  await expect.poll(() => t.sql(`SELECT ${OTHERS}`), PATIENTLY).toEqual([])
  await t.write(writes)
  expect((await t.read()).records).toEqual([t.record, ...writes])
  expect(await t.server.signal('SIGTERM')).toEqual([0])
})
