import { ApiError } from '@tendfold/api'
import type { Config } from '../config'
import { type Queryable, queryOne } from '../db'
import { prepared } from '../prepared'

/** How many more bytes an owner may store. Negative once they are past the limit. */
export async function roomLeft(db: Queryable, config: Config, ownerId: string): Promise<number> {
  const sql = 'SELECT coalesce(sum(stored_bytes), 0)::float8 AS used FROM sections WHERE owner_id = $1'
  const { used } = await queryOne<{ used: number }>(db, prepared(sql), [ownerId])
  return config.MAX_BYTES_PER_OWNER - used
}

export function overQuota(config: Config): ApiError {
  return new ApiError('over_quota', `An owner can store at most ${config.MAX_BYTES_PER_OWNER} bytes on this server`)
}
