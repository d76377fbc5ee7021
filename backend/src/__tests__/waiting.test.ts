import { MAX_HOLD_MS } from '@tendfold/api'
import pg from 'pg'
import { expect, it, onTestFinished, vi } from 'vitest'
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

/** Holds a request of the owner's, which no notice will reach. `runOut` ends its time, and gives its answer. */
async function withOneWaiting() {
  const t = await setUp()
  await t.sql('ALTER TABLE sections DISABLE TRIGGER notify_holders')
  const { mark } = await t.owner.api.waitForChanges(null)
  const [timers, queries] = [vi.spyOn(globalThis, 'setTimeout'), vi.spyOn(pg.Pool.prototype, 'query')]
  onTestFinished(() => void vi.restoreAllMocks())
  const isOwners = (_: unknown, index: number) => JSON.stringify(queries.mock.calls[index]).includes(t.owner.id)
  const ownersQueries = () => queries.mock.results.filter(isOwners).map(({ value }) => value)

  const answer = t.owner.api.waitForChanges(mark)
  await expect.poll(ownersQueries, PATIENTLY).toHaveLength(2)
  await Promise.all(ownersQueries())
  function runOut() {
    const [endHold] = timers.mock.calls.find(([, delay]) => delay === MAX_HOLD_MS)!
    endHold()
    return answer
  }
  return { ...t, mark, ownersQueries, runOut }
}

it('spends two queries on a request that ends with no news', async () => {
  const t = await withOneWaiting()
  expect(await t.runOut()).toEqual({ mark: t.mark, pages: [] })
  expect(t.ownersQueries()).toHaveLength(2)
})

it('tells the next request of a change whose notice was lost', async () => {
  const t = await withOneWaiting()
  await t.write([item()])
  const { mark } = await t.runOut()
  expect(await t.owner.api.waitForChanges(mark)).toEqual({ mark: expect.not.stringContaining(t.mark), pages: null })
})
