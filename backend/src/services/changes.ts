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
    SELECT id, seq, cursor, deleted_at IS NULL AS held, ROW(id, access_mark, key_id, blob_mark, deleted_at IS NULL)::text AS access
    FROM sections WHERE owner_id = $1
    UNION ALL
    SELECT s.id, s.seq, s.cursor, held, ROW(
      s.id, m.id, m.status, m.has_left, CASE WHEN held THEN ROW(m.role, m.ring_box, m.member_box, s.key_id, s.blob_mark)::text END
    )::text
    FROM shares m JOIN sections s ON s.id = m.section_id,
      LATERAL (SELECT m.status = 'accepted' AND s.deleted_at IS NULL AS held) membership
    WHERE m.member_id = $1 AND s.owner_id <> $1
  )
  SELECT (SELECT encode(sha256(convert_to(string_agg(access, '' ORDER BY id, access), 'UTF8')), 'hex') FROM seen) AS access,
    to_json(ARRAY(SELECT p FROM (SELECT DISTINCT id, seq, cursor FROM seen WHERE held) p ORDER BY id)) AS positions`

async function readView(pool: Pool, accountId: string): Promise<View> {
  const view = await queryOne<Omit<View, 'mark'>>(pool, prepared(VIEW), [accountId])
  return { ...view, mark: createHash('sha256').update(JSON.stringify(view)).digest('base64url') }
}

/** Null unless a few records are all that changed. */
async function pagesBetween(pool: Pool, accountId: string, before: View, after: View): Promise<SectionPage[] | null> {
  if (before.access !== after.access) return null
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

/**
 * Resolves once the account's view differs from `mark`, or when `deadline` aborts or the feed closes. A notice only
 * prompts another look at the database, and so does the deadline, so a notice that is lost only delays the answer.
 */
export async function waitForChanges(
  pool: Pool,
  feed: ChangeFeed,
  accountId: string,
  mark: string | null,
  deadline: AbortSignal
): Promise<ServerChanges> {
  let wake = (): void => {}
  const unsubscribe = feed.subscribe(accountId, () => wake())
  deadline.addEventListener('abort', () => wake())
  try {
    let before: View | undefined
    while (!feed.isClosed) {
      // This is set up before looking, so that a change which commits during the look is not slept through.
      const woken = new Promise<void>((resolve) => (wake = resolve))
      await feed.listen()
      const view = await readView(pool, accountId)
      if (view.mark !== mark || deadline.aborted) {
        // Access may have ended during the wait. This refuses an erased account, and each page checks its own section.
        await accountExists(pool, accountId)
        return { mark: view.mark, pages: before ? await pagesBetween(pool, accountId, before, view) : null }
      }
      before = view
      await woken
    }
    return before ? { mark: before.mark, pages: [] } : { mark: (await readView(pool, accountId)).mark, pages: null }
  } finally {
    unsubscribe()
  }
}
