import { createHash } from 'node:crypto'
import { accountIdOf, ApiError } from '@tendfold/api'
import type { Pool } from '../db'

/** A login token is 256 random bits, so a fast hash is enough. */
function hashOf(loginToken: string): Buffer {
  return createHash('sha256').update(loginToken).digest()
}

/** Refuses an account that was erased. */
export async function accountExists(pool: Pool, accountId: string, tokenHash?: Buffer): Promise<boolean> {
  const { rows } = await pool.query<{ erased: boolean }>(
    'SELECT erased_at IS NOT NULL AS erased FROM accounts WHERE id = $1 AND token_hash = coalesce($2, token_hash)',
    [accountId, tokenHash]
  )
  if (rows[0]?.erased) throw new ApiError('account_erased', 'This account was erased')
  return rows.length > 0
}

export function isRegistered(pool: Pool, loginToken: string): Promise<boolean> {
  return accountExists(pool, accountIdOf(loginToken), hashOf(loginToken))
}

export async function createAccount(pool: Pool, loginToken: string): Promise<void> {
  const values = [accountIdOf(loginToken), hashOf(loginToken)]
  await pool.query('INSERT INTO accounts (id, token_hash) VALUES ($1, $2) ON CONFLICT DO NOTHING', values)
}
