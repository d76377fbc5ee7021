import { sharesLeftBy } from '@tendfold/api'
import { inTransaction, type Pool } from '../db'
import { lockAccount } from './accounts'
import { deleteSections } from './profiles'
import { storeShares, withShares } from './shareRows'

// Locks in order of id, so that erasing two people who share with each other at the same moment cannot deadlock.
const LOCK_HELD_SECTIONS = `
  SELECT id, owner_id = $1 AS owned FROM sections
  WHERE deleted_at IS NULL AND id IN (
    SELECT id FROM sections WHERE owner_id = $1
    UNION SELECT section_id FROM shares WHERE member_id = $1 AND status <> 'removed'
  )
  ORDER BY id FOR NO KEY UPDATE`

/** The account stays as a tombstone, which tells its other devices to clear themselves. */
export function eraseAccount(pool: Pool, accountId: string): Promise<void> {
  return inTransaction(pool, async (tx) => {
    await lockAccount(tx, accountId)
    await tx.query('UPDATE accounts SET erased_at = now() WHERE id = $1', [accountId])
    const { rows } = await tx.query<{ id: string; owned: boolean }>(LOCK_HELD_SECTIONS, [accountId])
    const ownedIds = rows.filter(({ owned }) => owned).map(({ id }) => id)
    await deleteSections(tx, ownedIds)
    for (const joined of rows.filter(({ owned }) => !owned)) {
      await storeShares(tx, joined.id, sharesLeftBy(await withShares(tx, joined), accountId))
    }
  })
}
