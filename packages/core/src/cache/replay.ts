import type { Statement } from '../device'

/** What the server was known to have no longer counts once it has lost history. */
export function forgetConfirmed(zoneId: string): Statement {
  return { sql: 'UPDATE records SET confirmed = NULL WHERE zone_id = ? AND confirmed IS NOT NULL', rows: [[zoneId]] }
}
