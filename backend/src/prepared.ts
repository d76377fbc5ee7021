import type { QueryConfig } from 'pg'

const names = new Map<string, string>()

/**
 * Has each connection plan a fixed statement once. Not for one that searches `records` or `writes`: a single upload
 * can outgrow a plan that was made while they were small.
 */
export function prepared(text: string): QueryConfig {
  if (!names.has(text)) names.set(text, `tendfold_${names.size}`)
  return { name: names.get(text), text }
}
