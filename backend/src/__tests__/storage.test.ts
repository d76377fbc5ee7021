import { mkdir, rm, writeFile } from 'node:fs/promises'
import { join } from 'node:path'
import { DONE } from '@tendfold/api'
import { createPool } from '@tendfold/backend/db'
import { sweep } from '@tendfold/backend/jobs/sweep'
import { openFolderStore } from '@tendfold/backend/services/storage/folder'
import { expect, it, onTestFinished } from 'vitest'
import { box, item, newId, refusalOf, tombstone } from '../../../test/contract/family'
import type { TestServer } from '../../../test/support/server'
import { PATIENTLY, setUp } from './harness'

async function depsOf(server: TestServer) {
  const pool = createPool(server.databaseUrl)
  onTestFinished(() => pool.end())
  return { pool, store: await openFolderStore(server.blobDir) }
}

it('still takes small edits when files fill the limit, and frees room on deletion', async () => {
  const t = await setUp({ MAX_BYTES_PER_OWNER: '100000' })
  const editor = await t.join('editor')
  const note = item()
  await t.attach(t.record.id, Buffer.alloc(99_900))
  await t.write([note], editor)
  expect(await refusalOf(t.attach(note.id, undefined, editor))).toBe('over_quota')
  expect(await refusalOf(t.write([item({ sealed: box(20_000) })]))).toBe('over_quota')
  await t.write([tombstone(t.record)])
  await t.attach(note.id, Buffer.alloc(99_900), editor)
  await t.write([tombstone(note)])
  expect(await t.sql('SELECT sum(stored_bytes)::integer FROM sections')).toEqual([{ sum: 0 }])
})

it('holds no connection or lock while uploads stream, and checks their record again at the end', async () => {
  const t = await setUp()
  const uploads = Array.from({ length: 15 }, () => t.beginUpload())
  for (const { body } of uploads) body.write('half')
  await expect.poll(t.filesOnDisk, PATIENTLY).toHaveLength(15)
  expect(await t.owner.api.listBlobs(t.sectionId)).toEqual([])
  await t.write([tombstone(t.record)])
  for (const { body } of uploads) body.end()
  for (const { answer } of uploads) expect(await answer).toMatchObject({ code: 'not_found' })
  await sweep(await depsOf(t.server))
  expect(await t.filesOnDisk()).toEqual([])
})

it('keeps the first of two uploads of one blob, and sends it with its length', async () => {
  const t = await setUp()
  const id = newId()
  const slow = t.beginUpload({}, id)
  slow.body.write('second')
  await expect.poll(t.filesOnDisk, PATIENTLY).toHaveLength(1)
  await t.attach(t.record.id, Buffer.from('first'), t.owner, id)
  slow.body.end()
  expect(await slow.answer).toEqual(DONE)
  await sweep(await depsOf(t.server))
  const response = await fetch(t.server.url + t.blobPath(id), { headers: { authorization: `Bearer ${t.token}` } })
  expect([response.headers.get('content-length'), await response.text()]).toEqual(['5', 'first'])
  expect(await t.filesOnDisk()).toHaveLength(1)
})

it('keeps nothing of an upload that was cut off', async () => {
  const t = await setUp()
  const { body } = t.beginUpload({ 'content-length': 1000 })
  body.write('half')
  await expect.poll(t.filesOnDisk, PATIENTLY).toHaveLength(1)
  body.destroy()
  await expect.poll(t.filesOnDisk, PATIENTLY).toEqual([])
  expect(await t.sql('SELECT FROM blobs')).toEqual([])
  expect(t.server.log()).not.toContain('request failed')
})

it('asks again for a blob whose file was lost', async () => {
  const t = await setUp()
  const { id } = await t.attach(t.record.id)
  await rm(join(t.server.blobDir, t.sectionId), { recursive: true })
  expect(await t.owner.api.listBlobs(t.sectionId)).toEqual([])
  await t.attach(t.record.id, undefined, t.owner, id)
  expect(await t.owner.api.listBlobs(t.sectionId)).toEqual([id])
})

it('sweeps the files of deleted records, deleted profiles and dead uploads, and no others', async () => {
  const t = await setUp()
  const deps = await depsOf(t.server)
  await t.attach(t.record.id)
  const underWay = t.beginUpload()
  underWay.body.write('half')
  await expect.poll(t.filesOnDisk, PATIENTLY).toHaveLength(2)
  const wanted = await t.filesOnDisk()

  const doomed = item()
  await t.write([doomed])
  await t.attach(doomed.id)
  await t.write([tombstone(doomed)])
  const deadUpload = newId()
  await writeFile(join(t.server.blobDir, t.sectionId, `${deadUpload}.part`), 'half')
  await t.sql('INSERT INTO loose_files (file_id, section_id) VALUES ($1, $2)', [deadUpload, t.sectionId])
  await Promise.all([sweep(deps), sweep(deps)])
  expect(new Set(await t.filesOnDisk())).toEqual(new Set(wanted))

  underWay.body.end()
  expect(await underWay.answer).toEqual(DONE)
  await t.owner.api.deleteProfile(t.profileId)
  await sweep(deps)
  expect(await t.filesOnDisk()).toEqual([])
  for (const table of ['records', 'writes', 'blobs', 'loose_files'])
    expect(await t.sql(`SELECT FROM ${table}`)).toEqual([])
})

it('sweeps on past a file that it cannot remove, and tries that one again later', async () => {
  const t = await setUp()
  const stuck = newId()
  await mkdir(join(t.server.blobDir, t.sectionId, stuck), { recursive: true })
  await t.sql('INSERT INTO loose_files (file_id, section_id) VALUES ($1, $2)', [stuck, t.sectionId])
  await t.attach(t.record.id)
  await t.write([tombstone(t.record)])
  await expect(sweep(await depsOf(t.server))).rejects.toThrow(stuck)
  expect(await t.filesOnDisk()).toEqual([])
  expect(await t.sql('SELECT file_id FROM loose_files')).toEqual([{ file_id: stuck }])
})
