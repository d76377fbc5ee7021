import { MAX_RECORD_BYTES, sectionIdOf } from '@tendfold/api'
import { expect, it } from 'vitest'
import { box, item, newId, refusalOf, tombstone } from '../../../test/contract/family'
import { setUp } from './harness'

it('counts deletions of records that never existed against the limit, and still takes real ones', async () => {
  const t = await setUp({ MAX_BYTES_PER_OWNER: '100000' })
  const outcomes = []
  for (let batch = 0; batch < 4; batch++) {
    outcomes.push(await refusalOf(t.write(Array.from({ length: 100 }, () => tombstone(item())))))
  }
  expect(outcomes).toEqual(['accepted', 'over_quota', 'over_quota', 'over_quota'])
  expect(await refusalOf(t.write([tombstone(t.record)]))).toBe('accepted')
})

it('gives back the room that a deleted profile’s write ids took', async () => {
  const t = await setUp({ MAX_BYTES_PER_OWNER: '100000' })
  const hundred = () => Array.from({ length: 100 }, () => tombstone(item()))
  await t.write(hundred())
  await t.owner.api.deleteProfile(t.profileId)
  const zone = { zoneName: newId(), keyId: t.keyId, ringBox: box() }
  const profileId = sectionIdOf(t.owner.id, zone.zoneName)
  await t.owner.api.putProfile(profileId, { zones: [zone] })
  const batch = { keyId: t.keyId, witness: null, writes: hundred() }
  expect(await refusalOf(t.owner.api.writeRecords(profileId, batch))).toBe('accepted')
})

it('refuses a batch whose answer would repeat a large record 500 times, and answers a smaller one', async () => {
  const t = await setUp()
  const large = item({ sealed: box(MAX_RECORD_BYTES) })
  await t.write([large])
  const sendStale = (length: number) =>
    t.owner.api.writeRecords(t.sectionId, {
      keyId: t.keyId,
      witness: null,
      refuseStale: true,
      writes: Array.from({ length }, () => item({ id: large.id })),
    })
  await expect(sendStale(500)).rejects.toMatchObject({ code: 'too_large', message: expect.stringMatching(/3 MB/) })
  expect((await sendStale(2)).results).toEqual(Array(2).fill({ outcome: 'stale', current: large }))
})

it('cuts a page down to its limit, in records and in size, but never to nothing', async () => {
  const t = await setUp()
  await t.write([item(), item({ sealed: box(20_000) }), item()])
  const first = await t.owner.api.readRecords(t.sectionId, { limit: 2 })
  const second = await t.owner.api.readRecords(t.sectionId, { limit: 2, since: first.cursor! })
  expect([first.records.length, second.records.length, second.more]).toEqual([2, 1, true])
})
