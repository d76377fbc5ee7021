import {
  MAX_BASES,
  MAX_BATCH_CHARS,
  MAX_BATCH_WRITES,
  MAX_BLOB_BYTES,
  MAX_RECORD_BYTES,
  TAG_BYTES,
} from '@tendfold/api'
import { MAX_JSON_BYTES } from '@tendfold/backend/app'
import { expect, it } from 'vitest'
import { box, item, newId, person, refusalOf, share } from '../../../test/contract/family'
import { setUpBuilt } from './harness'

const refusal = (code: string, reason: RegExp) => ({ code, message: expect.stringMatching(reason) })

it.each([
  ['too_large', {}, MAX_BLOB_BYTES + 1, /25 MB/],
  ['over_quota', { MAX_BYTES_PER_OWNER: '100000' }, 100_001, /100000 bytes/],
])('answers %s before a declared file, and during an undeclared one', async (code, env, size, reason) => {
  const t = await setUpBuilt(env)
  expect(await t.beginUpload({ 'content-length': size }).answer).toEqual(refusal(code, reason))
  const { body, answer } = t.beginUpload()
  body.write(Buffer.alloc(size))
  expect(await answer).toEqual(refusal(code, reason))
  expect(await t.filesOnDisk()).toEqual([])
  expect((await t.read()).records).toEqual([t.record])
})

it('refuses JSON past its limit unread, and takes the fullest batch that a phone sends', async () => {
  const t = await setUpBuilt()
  const begin = (headers = {}) =>
    t.beginRequest('POST', `/sections/${t.sectionId}/records`, { 'content-type': 'application/json', ...headers })
  const tooLarge = refusal('too_large', /at most 2097152 bytes/)
  expect(await begin({ 'content-length': 2 ** 32 }).answer).toEqual(tooLarge)
  const endless = begin()
  endless.body.write(' '.repeat(MAX_JSON_BYTES + 1))
  expect(await endless.answer).toEqual(tooLarge)

  const largest = MAX_RECORD_BYTES + TAG_BYTES
  await expect(t.write([item({ sealed: box(largest + 3) })])).rejects.toThrow('at most 64 KB')
  const even = Math.ceil((MAX_BATCH_CHARS * 0.75) / (MAX_BATCH_WRITES - 1))
  const fullest = [...Array(MAX_BATCH_WRITES - 1).fill(even), largest].map((bytes) =>
    item({
      sealed: box(bytes),
      parentId: newId(),
      updatedAt: Date.now(),
      bases: Array.from({ length: MAX_BASES }, newId),
    })
  )
  expect(await refusalOf(t.write(fullest))).toBe('accepted')
})

it('counts a list that is too long instead of reading it', async () => {
  const t = await setUpBuilt()
  const at = `/sections/${t.sectionId}`
  const batch = { keyId: t.keyId, witness: null }
  const list = `[${'{},'.repeat((MAX_JSON_BYTES - 1000) / 3)}{}]`
  const cases = [
    ['POST', `${at}/records`, { ...batch, writes: 'LIST' }, /at most 500 writes/],
    ['POST', `${at}/records`, { ...batch, writes: [{ ...item(), bases: 'LIST' }] }, /bases: .*32/],
    ['PUT', `${at}/access`, { ...(await t.listed()), shares: 'LIST' }, /shares: .*500/],
    ['PUT', `/profiles/${t.profileId}`, { zones: 'LIST' }, /zones: .*7/],
  ] as const
  for (const [method, path, body, reason] of cases) {
    const answer = await t.send(method, path, JSON.stringify(body).replace('"LIST"', list))
    expect(answer).toMatchObject(refusal('bad_request', reason))
  }
  expect((await t.read()).records).toEqual([t.record])
})

it("limits an owner's keys and shares, and still takes their records and removals", async () => {
  const t = await setUpBuilt()
  const bulky = () => share({ ringBox: box(60_000), memberBox: box(60_000) })
  const shares = Array.from({ length: 54 }, bulky)
  for (let at = 0; at < shares.length; at += 9) await t.setAccess(shares.slice(at, at + 9))
  for (const add of [() => t.setAccess([]), t.invite, () => t.owner.api.putProfile(t.profileId, { zones: t.zones })]) {
    await expect(add()).rejects.toMatchObject(refusal('over_quota', /at most 8 MB/))
  }
  await t.write([item()])
  for (const { id } of shares.slice(0, 3)) await t.owner.api.endShare({ sectionId: t.sectionId, shareId: id })
  expect(await refusalOf(t.setAccess([]))).toBe('accepted')
})

it('limits new accounts, but not an old one that registers again', async () => {
  const t = await setUpBuilt({ MAX_NEW_ACCOUNTS_PER_DAY: '2' })
  await t.owner.api.register()
  await person(t.server.connect)
  await expect(person(t.server.connect)).rejects.toThrow('at most 2 new accounts a day')
  await t.owner.api.register()
})

it.each([
  ['10.0.0.0/8', 429],
  ['', 200],
])('limits requests unread; with TRUST_PROXY=%j a forwarded address gets %i', async (TRUST_PROXY, status) => {
  const t = await setUpBuilt({ MAX_REQUESTS_PER_MINUTE: '10', TRUST_PROXY })
  const from = (addresses: string) => t.send('GET', '/health', undefined, { 'x-forwarded-for': addresses })
  for (let count = 0; count < 10; count++) await t.send('GET', '/sections', undefined, { authorization: '' })
  expect(await t.beginUpload({ 'content-length': 100 }).answer).toEqual(refusal('rate_limited', /10 requests/))
  expect(await from('192.0.2.1')).toMatchObject({ status })

  // Only the address that the proxy added counts, not those that its caller claimed.
  for (let count = 0; count < 9; count++) await from(`198.51.100.${count}, 192.0.2.1`)
  expect(await from('198.51.100.99, 192.0.2.1')).toMatchObject({ status: 429 })
  expect(t.server.log().includes('add that proxy to TRUST_PROXY')).toBe(status === 429)
})
