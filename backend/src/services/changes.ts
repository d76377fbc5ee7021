import { createHash } from 'node:crypto'
import { isApiError, MAX_LIVE_RECORDS, type Page, type SectionPage, type ServerChanges } from '@tendfold/api'
import { type Pool, queryOne } from '../db'
import { prepared } from '../prepared'
import { accountExists } from './accounts'
import type { ChangeFeed } from './changeFeed'
import { readPageJson } from './pages'

/** What an account can see at one moment. */
interface View {
  mark: string
  /** A digest of everything but the records. */
  access: string | null
  positions: { id: string; seq: number; cursor: string | null }[]
}

// A member's view leaves out other people's shares, and a former member's leaves out the section, so that neither
// learns when those change.
const VIEW = `
  WITH seen AS (
    SELECT id, seq, cursor, deleted_at IS NULL AS held,
      ROW(id, access_mark, key_id, blob_mark, deleted_at IS NULL)::text AS access
    FROM sections WHERE owner_id = $1
    UNION ALL
    SELECT s.id, s.seq, s.cursor, held, ROW(
      s.id, m.id, m.status, m.has_left,
      CASE WHEN held THEN ROW(m.role, m.ring_box, m.member_box, s.key_id, s.blob_mark)::text END
    )::text
    FROM shares m JOIN sections s ON s.id = m.section_id,
      LATERAL (SELECT m.status = 'accepted' AND s.deleted_at IS NULL AS held) membership
    WHERE m.member_id = $1 AND s.owner_id <> $1
  )
  SELECT
    (SELECT encode(sha256(convert_to(string_agg(access, '' ORDER BY id, access), 'UTF8')), 'hex') FROM seen) AS access,
    to_json(ARRAY(SELECT p FROM (SELECT DISTINCT id, seq, cursor FROM seen WHERE held) p ORDER BY id)) AS positions`

async function readView(pool: Pool, accountId: string): Promise<View> {
  const view = await queryOne<Omit<View, 'mark'>>(pool, prepared(VIEW), [accountId])
  return { ...view, mark: createHash('sha256').update(JSON.stringify(view)).digest('base64url') }
}

/** Both views must have the same `access`. Null if too many records changed, or a section can no longer be read. */
async function pagesBetween(pool: Pool, accountId: string, before: View, after: View): Promise<SectionPage[] | null> {
  const moved = before.positions.flatMap(({ id, seq, cursor }, index) => {
    const now = after.positions[index]
    return now && now.cursor !== cursor ? { sectionId: id, since: cursor, count: Math.abs(now.seq - seq) } : []
  })
  if (moved.reduce((sum, { count }) => sum + count, 0) > MAX_LIVE_RECORDS) return null
  try {
    return await Promise.all(
      moved.map(async ({ sectionId, since }) => {
        const query = { since: since ?? undefined, limit: MAX_LIVE_RECORDS }
        return { sectionId, since, page: JSON.parse(await readPageJson(pool, accountId, sectionId, query)) as Page }
      })
    )
  } catch (error) {
    if (isApiError(error, 'not_found', 'unknown_cursor')) return null
    throw error
  }
}

async function changesBetween(
  pool: Pool,
  accountId: string,
  before: View | undefined,
  after: View
): Promise<ServerChanges> {
  const pages = before?.access === after.access ? await pagesBetween(pool, accountId, before, after) : null
  // This refuses an account that was erased during the wait. Erasing ends all its access, so it never has pages.
  if (!pages) await accountExists(pool, accountId)
  return { mark: after.mark, pages }
}

/**
 * Resolves once the account's view differs from `mark`, or with no news at the `deadline` or when the feed closes.
 * Every request starts by looking at the database, so a change whose notice was lost is found by the caller's next one.
 */
export async function waitForChanges(
  pool: Pool,
  feed: ChangeFeed,
  accountId: string,
  mark: string | null,
  deadline: Promise<'over'>
): Promise<ServerChanges> {
  let wake = (): void => {}
  const unsubscribe = feed.subscribe(accountId, () => wake())
  try {
    for (let before: View | undefined; ;) {
      // This is set up before looking, so that a change which commits during the look is not slept through.
      const woken = new Promise<void>((resolve) => (wake = resolve))
      await feed.listen()
      const view = await readView(pool, accountId)
      if (view.mark !== mark) return changesBetween(pool, accountId, before, view)
      before = view
      const isOver = feed.isClosed || (await Promise.race([woken, deadline])) === 'over'
      // This answer only repeats what the caller sent, so it needs no query, not even a check of access.
      if (isOver || feed.isClosed) return { mark, pages: [] }
    }
  } finally {
    unsubscribe()
  }
}
