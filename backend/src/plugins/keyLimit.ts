import { ApiError } from '@tendfold/api'
import { type Pool, queryOne } from '../db'

/**
 * Enough for hundreds of relatives. Every sync reads all of an owner's keys and shares, so they need a far lower limit
 * than records and files do.
 */
const MAX_KEY_MEGABYTES = 8

const KEY_BYTES = `
  SELECT coalesce(sum(
    octet_length(s::text) + (SELECT coalesce(sum(octet_length(m::text)), 0) FROM shares m WHERE m.section_id = s.id)
  ), 0)::float8 AS used
  FROM sections s WHERE s.owner_id = $1`

/** A hook for the routes by which an owner adds sections, keys or shares. */
export function limitKeys(pool: Pool): (request: { accountId: string }) => Promise<void> {
  return async ({ accountId }) => {
    const { used } = await queryOne<{ used: number }>(pool, KEY_BYTES, [accountId])
    if (used > MAX_KEY_MEGABYTES * 1024 ** 2) {
      throw new ApiError('over_quota', `An owner's sections and shares can take at most ${MAX_KEY_MEGABYTES} MB`)
    }
  }
}
