import { expect, it } from 'vitest'
import { item } from '../../../test/contract/family'
import { PATIENTLY, setUp } from './harness'

const LISTENERS = `FROM pg_stat_activity WHERE datname = current_database() AND query LIKE 'LISTEN%'`

/** Twice as many requests as the pool has connections. The refusal of one more shows that they all wait. */
async function withFullWaitingRoom() {
  const t = await setUp()
  const { mark } = await t.owner.api.waitForChanges(null)
  const requests = Array.from({ length: 21 }, () => t.send('POST', '/changes', { mark }))
  const refusal = await Promise.race(requests)
  expect(refusal).toMatchObject({ code: 'rate_limited', message: expect.stringContaining('at most 20') })
  return { ...t, mark, answers: async () => (await Promise.all(requests)).filter((answer) => answer !== refusal) }
}

it('holds requests without their own connections, and answers them after losing its listener', async () => {
  const t = await withFullWaitingRoom()
  expect(await t.sql(`SELECT pg_terminate_backend(pid) ${LISTENERS}`)).toHaveLength(1)
  await t.write([item()])
  const answers = await t.answers()
  const { mark } = await t.owner.api.waitForChanges(null)
  expect(mark).not.toBe(t.mark)
  expect(answers).toMatchObject(Array(20).fill({ status: 200, mark }))
  await expect.poll(() => t.sql(`SELECT ${LISTENERS}`), PATIENTLY).toHaveLength(1)
})

it('answers the waiting requests when it stops', async () => {
  const t = await withFullWaitingRoom()
  await t.server.stop()
  expect(await t.answers()).toMatchObject(Array(20).fill({ status: 200, mark: t.mark }))
})
