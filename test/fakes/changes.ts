import { createHash } from 'node:crypto'
import { setTimeout } from 'node:timers/promises'
import { ApiError, MAX_HOLD_MS, MAX_LIVE_RECORDS, type ServerChanges } from '@tendfold/api'
import { listFor, type Section } from './sections'

const LOOK_EVERY_MS = 20

const digestOf = (value: unknown) => createHash('sha256').update(JSON.stringify(value)).digest('base64url')

/** The held request of the in-memory routes. It looks again and again, where the server is told by its database. */
export async function waitForChanges(
  accountId: string,
  sections: Map<string, Section>,
  mark: string | null,
  signal?: AbortSignal
): Promise<ServerChanges> {
  function look() {
    const list = listFor(accountId, [...sections.values()], 0)
    const access = digestOf([list.ended, list.sections.map((section) => ({ ...section, cursor: null }))])
    return { listed: list.sections, access, mark: digestOf(list) }
  }

  const before = look()
  if (before.mark !== mark) return { mark: before.mark, pages: null }
  let after = before
  for (let waited = 0; after.mark === mark && waited < MAX_HOLD_MS; waited += LOOK_EVERY_MS) {
    await setTimeout(LOOK_EVERY_MS)
    if (signal?.aborted) throw new ApiError('unreachable')
    after = look()
  }
  if (after.access !== before.access) return { mark: after.mark, pages: null }
  const pages = before.listed.flatMap(({ id, cursor }) => {
    const page = sections.get(id)!.records.read({ since: cursor ?? undefined, limit: MAX_LIVE_RECORDS })
    return page.records.length > 0 ? { sectionId: id, since: cursor, page } : []
  })
  return { mark: after.mark, pages: pages.some(({ page }) => page.more) ? null : pages }
}
