import type { QueryConfig } from 'pg'

const names = new Map<string, string>()

/**
 * Names a statement, so that PostgreSQL plans it once for each connection. Do not use it for a statement that searches
 * `records` or `writes`: a plan made while those tables were small can be very slow after one large upload.
 */
export function prepared(text: string): QueryConfig {
  if (!names.has(text)) names.set(text, `tendfold_${names.size}`)
  return { name: names.get(text), text }
}
