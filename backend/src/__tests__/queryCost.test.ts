import { MAX_PAGE_RECORDS } from '@tendfold/api'
import { createPool, inTransaction, type Transaction } from '@tendfold/backend/db'
import { lockSection } from '@tendfold/backend/services/access'
import { readPageJson } from '@tendfold/backend/services/pages'
import { loadSnapshot } from '@tendfold/backend/services/snapshots'
import { expect, it } from 'vitest'
import { item, newId, tombstone } from '../../../test/contract/family'
import { setUp } from './harness'

it.each(['no', 'outdated'])(
  'reads only the rows that it needs from a large section, with %s statistics',
  async (statistics) => {
    const t = await setUp()
    const many = () => Array.from({ length: 500 }, () => item({ parentId: newId() }))
    await t.owner.api.writeRecords(t.profileId, { keyId: t.keyId, witness: null, writes: many() })
    await t.sql('DELETE FROM records WHERE section_id = $1', [t.sectionId])
    if (statistics === 'outdated') await t.sql('ANALYZE')
    const batches = Array.from({ length: 8 }, many)
    for (const writes of batches) await t.write(writes)

    function rowsReadBy(work: (tx: Transaction) => Promise<unknown>) {
      const pool = createPool(t.server.databaseUrl)
      return inTransaction(pool, async (tx) => {
        await work(tx)
        const { rows } = await tx.query(
          `SELECT seq_tup_read + idx_tup_fetch AS count FROM pg_stat_xact_user_tables WHERE relname = 'records'`
        )
        return Number(rows[0].count)
      }).finally(() => pool.end())
    }

    const batch = { keyId: t.keyId, witness: null, writes: batches[7]!.map(tombstone) }
    const forBatch = await rowsReadBy(async (tx) =>
      loadSnapshot(tx, await lockSection(tx, t.owner.id, t.sectionId, 'owner'), batch)
    )
    expect(forBatch).toBe(batch.writes.length)
    expect(await rowsReadBy((tx) => readPageJson(tx, t.owner.id, t.sectionId, {}))).toBeLessThan(MAX_PAGE_RECORDS * 1.1)
  }
)
