import { createHash } from 'node:crypto'
import { base32crockford } from '@scure/base'
import { formatRecoveryCode } from '@tendfold/core/crypto'
import { attachmentsOf } from '@tendfold/core/items'
import { expect, test } from 'vitest'
import { serverForFile, stateOf } from '../sharing/circle'
import { runSql } from '../support/database'
import { household, openConnected, photo, syncFully } from './household'

const server = serverForFile()
const NEWER = { code: 'newerFormat' }

test('a newer record stops the sync, and nothing is skipped or lost', async () => {
  const { phone, tablet, contactId, edit, add, namesOn } = await household(server.url)
  const setVersion = (version) =>
    runSql(server.databaseUrl, `UPDATE records SET body = jsonb_set(body::jsonb, '{sealed,v}', $2) WHERE id = $1`, [
      contactId,
      version,
    ])
  await edit(phone, { name: 'Dr. Later' })
  await syncFully(phone)
  await setVersion(2)
  await add(tablet, 'Dr. Queued')
  await syncFully(tablet)
  expect([stateOf(tablet).syncProblem, namesOn(tablet)]).toEqual(['newer_format', ['Dr. Mehta', 'Dr. Queued']])

  await setVersion(1)
  await syncFully(tablet, phone)
  for (const device of [phone, tablet]) expect(namesOn(device)).toEqual(['Dr. Later', 'Dr. Queued'])
})

test('newer keys purge nothing, and stop a restore before it starts', async () => {
  const { phone, sectionId, namesOn } = await household(server.url)
  await runSql(server.databaseUrl, `UPDATE sections SET ring_box = ring_box || '{"v":2}' WHERE id = $1`, [sectionId])
  await syncFully(phone)
  expect([stateOf(phone).syncProblem, namesOn(phone)]).toEqual(['newer_format', ['Dr. Mehta']])

  const { vault } = await openConnected(server.url)
  await expect(vault.account.restore(await phone.vault.account.recoveryCode())).rejects.toMatchObject(NEWER)
  expect(vault.store.getState().closed).toBe(false)
})

test('a newer file is kept', async () => {
  const { phone, attach, contentOn, contactId } = await household(server.url)
  await attach(phone, photo())
  await syncFully(phone)
  const [attachment] = attachmentsOf(contentOn(phone), contactId)
  const { id } = attachment.data.file
  const newer = (await phone.services.files.read(id)).fill(2, 0, 20)
  await phone.services.files.write(id, newer)

  await expect(phone.vault.readFile(attachment, 'file')).rejects.toMatchObject(NEWER)
  await syncFully(phone)
  expect(await phone.services.files.read(id)).toEqual(newer)
})

test('a newer recovery code is not called mistyped', async () => {
  const { vault } = await openConnected(server.url)
  const code = formatRecoveryCode(new Uint8Array(35).fill(7))
  await expect(vault.account.restore(code)).rejects.toMatchObject(NEWER)
  await expect(vault.account.restore(`Z${code.slice(1)}`)).rejects.toMatchObject({ code: 'mistypedCode' })
})

test('a newer invitation is not claimed', async () => {
  const { vault, network } = await openConnected(server.url)
  const body = Buffer.concat([Buffer.of(3, 4), Buffer.from('host'), Buffer.alloc(20, 7)])
  const code = base32crockford.encode(Buffer.concat([body, createHash('sha256').update(body).digest()], 30))
  await expect(vault.sharing.accept(`tendfold://invite#${code}`)).rejects.toMatchObject(NEWER)
  expect(network.requests.filter((request) => request.includes('invitations'))).toEqual([])
})
