import { MAX_BATCH_CHARS, MAX_PAGE_RECORDS, noSuchSection, type PageQuery, unknownCursor } from '@tendfold/api'
import type { Pool } from '../db'
import { openSection } from './access'
import { cursorOf, cursorParts } from './cursors'

interface PageRow {
  sinceKnown: boolean
  witnessKnown: boolean
  newestCursor: string | null
  bodies: string
  /** The page's last change, if later ones remain. */
  cut: { writeId: string; mark: string } | null
}

// One statement, so the records and the cursor come from one snapshot.
const PAGE = `
  WITH since AS (
    SELECT max(seq) AS seq FROM writes WHERE section_id = $1 AND id = $2 AND mark = $3
  ), upcoming AS (
    SELECT seq, size, body FROM records
    WHERE section_id = $1 AND seq > (SELECT coalesce(seq, 0) FROM since) ORDER BY seq LIMIT ${MAX_PAGE_RECORDS}
  ), page AS (
    SELECT string_agg(body, ',' ORDER BY seq) AS bodies, max(seq) AS seq
    FROM (SELECT seq, body, sum(size) OVER (ORDER BY seq ROWS UNBOUNDED PRECEDING) - size AS before FROM upcoming) sized
    WHERE before <= ${MAX_BATCH_CHARS}
  )
  SELECT since.seq IS NOT NULL AS "sinceKnown",
    EXISTS (SELECT FROM writes WHERE section_id = $1 AND id = $4 AND mark = $5) AS "witnessKnown",
    s.cursor AS "newestCursor", coalesce(page.bodies, '') AS bodies,
    (
      SELECT json_build_object('writeId', write_id, 'mark', mark) FROM records
      WHERE section_id = $1 AND seq = page.seq AND page.seq < s.seq
    ) AS cut
  FROM sections s, since, page WHERE s.id = $1 AND s.deleted_at IS NULL`

/** A `Page`, as JSON text. */
export async function readPageJson(
  pool: Pool,
  accountId: string,
  sectionId: string,
  query: PageQuery
): Promise<string> {
  await openSection(pool, accountId, sectionId, 'viewer')
  const { since, witness } = query
  const [page] = (await pool.query<PageRow>(PAGE, [sectionId, ...cursorParts(since), ...cursorParts(witness)])).rows
  if (!page) throw noSuchSection()
  if ((since && !page.sinceKnown) || (witness && !page.witnessKnown)) throw unknownCursor()
  const cursor = page.cut ? cursorOf(page.cut.writeId, page.cut.mark) : page.newestCursor
  return `{"records":[${page.bodies}],"cursor":${JSON.stringify(cursor)},"more":${page.cut !== null}}`
}
