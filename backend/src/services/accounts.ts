import { createHash } from 'node:crypto'
import { accountIdOf, ApiError } from '@tendfold/api'
import type { Pool, Transaction } from '../db'
import { prepared } from '../prepared'

/** A login token is 256 random bits, so a fast hash is enough. */
function hashOf(loginToken: string): Buffer {
  return createHash('sha256').update(loginToken).digest()
}

function accountErased(): ApiError {
  return new ApiError('account_erased', 'This account was erased')
}

/**
 * Makes changes to an account's profiles and claims wait for one another, so that nothing is added to a profile or
 * account while it is being deleted.
 */
export async function lockAccount(tx: Transaction, accountId: string): Promise<void> {
  const sql = 'SELECT FROM accounts WHERE id = $1 AND erased_at IS NULL FOR NO KEY UPDATE'
  if ((await tx.query(sql, [accountId])).rowCount === 0) throw accountErased()
}

/** Refuses an account that was erased. */
export async function accountExists(pool: Pool, accountId: string, tokenHash?: Buffer): Promise<boolean> {
  const sql =
    'SELECT erased_at IS NOT NULL AS erased FROM accounts WHERE id = $1 AND token_hash = coalesce($2, token_hash)'
  const { rows } = await pool.query<{ erased: boolean }>(prepared(sql), [accountId, tokenHash])
  if (rows[0]?.erased) throw accountErased()
  return rows.length > 0
}

export function isRegistered(pool: Pool, loginToken: string): Promise<boolean> {
  return accountExists(pool, accountIdOf(loginToken), hashOf(loginToken))
}

export async function createAccount(pool: Pool, loginToken: string): Promise<void> {
  const values = [accountIdOf(loginToken), hashOf(loginToken)]
  await pool.query('INSERT INTO accounts (id, token_hash) VALUES ($1, $2) ON CONFLICT DO NOTHING', values)
}
