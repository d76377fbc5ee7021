import { conflictCopyOf, type WireRecord } from '@tendfold/api'
import fc from 'fast-check'
import { expect, it, onTestFinished } from 'vitest'
import { createFakeRoutes } from '../fakes/routes'
import { startServer } from '../support/server'
import { connectTo, edit, family, item, newId, tombstone } from './family'

const slot = fc.nat(5)
const step = fc.record({
  action: fc.constantFrom('add', 'add', 'add', 'edit', 'edit', 'delete', 'resend', 'copy'),
  id: slot,
  parent: fc.option(slot),
  earlier: fc.nat(),
  updatedAt: fc.nat(3),
  delayed: fc.nat(5).map((roll) => roll === 0),
})
const histories = fc.array(fc.array(step, { minLength: 2, maxLength: 6 }), { minLength: 3, maxLength: 5 })

it('answers any history as the in-memory routes do, which see the whole section at once', async () => {
  const server = await startServer()
  onTestFinished(server.stop)
  const property = fc.asyncProperty(histories, async (history) => {
    const families = [await family(connectTo(server.url)), await family(createFakeRoutes())]
    const ids = Array.from({ length: 6 }, newId)
    const made: WireRecord[] = []
    for (const steps of history) {
      const writes: WireRecord[] = [item()]
      for (const { action, id, parent, earlier, updatedAt, delayed } of steps) {
        const base = made[earlier % made.length]
        let write: WireRecord = item({ id: ids[id], parentId: parent === null ? null : ids[parent], updatedAt })
        if (base && action === 'edit') write = edit(base, { updatedAt })
        if (base && action === 'delete') write = tombstone(base)
        if (base && action === 'resend') write = base
        if (base?.kind === 'item' && action === 'copy') write = conflictCopyOf(base)
        made.push(write)
        if (!delayed) writes.push(write)
      }
      const [real, fake] = await Promise.all(
        families.map(async (f) => {
          const { cursor } = await f.listed()
          const { results, contiguous } = await f.write(writes, f.owner, cursor)
          const news = Object.fromEntries((await f.read(cursor)).records.map((record) => [record.id, record]))
          return { results, contiguous, news }
        })
      )
      expect(real).toEqual(fake)
    }
  })
  await fc.assert(property, { seed: 2027, numRuns: 100 })
})
