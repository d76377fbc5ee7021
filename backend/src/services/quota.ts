import { ApiError } from '@tendfold/api'
import type { Config } from '../config'
import { type Queryable, queryOne } from '../db'
import { prepared } from '../prepared'

/** Write ids and tombstones count against the limit only past this fraction of it, which a family never reaches. */
const FREE_HISTORY = 0.05

const USED = `
  SELECT coalesce(sum(stored_bytes), 0)::float8 AS stored, coalesce(sum(history_bytes), 0)::float8 AS history
  FROM sections WHERE owner_id = $1`

/** How many more bytes an owner may store. Negative once they are past the limit. */
export async function roomLeft(db: Queryable, config: Config, ownerId: string): Promise<number> {
  const { stored, history } = await queryOne<{ stored: number; history: number }>(db, prepared(USED), [ownerId])
  return config.MAX_BYTES_PER_OWNER - stored - Math.max(0, history - config.MAX_BYTES_PER_OWNER * FREE_HISTORY)
}

export function overQuota(config: Config): ApiError {
  return new ApiError('over_quota', `An owner can store at most ${config.MAX_BYTES_PER_OWNER} bytes on this server`)
}
