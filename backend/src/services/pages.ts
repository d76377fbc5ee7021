import { charsAllowedFor, MAX_PAGE_RECORDS, noSuchSection, type PageQuery, unknownCursor } from '@tendfold/api'
import type { Queryable } from '../db'
import { openSection } from './access'
import { cursorOf, cursorParts } from './cursors'

interface PageRow {
  hasSinceCursor: boolean
  hasSendersCursor: boolean
  newestCursor: string | null
  bodies: string
  /** The page's last change, if later ones remain. */
  lastChange: { writeId: string; batchId: string } | null
}

// This is one statement so that the records and the cursor are read at the same moment. It is recursive so that it
// follows the index one record at a time until the page is full. With a plain LIMIT, PostgreSQL sorts the rest of the
// section for every page.
const PAGE = `
  WITH RECURSIVE since AS (
    SELECT max(seq) AS seq FROM writes WHERE section_id = $1 AND id = $2 AND mark = $3
  ), taken (seq, body, count, chars) AS (
    SELECT coalesce(seq, 0), NULL::text, 0, 0 FROM since
    UNION ALL
    SELECT next.seq, next.body, count + 1, chars + next.size FROM taken, LATERAL (
      SELECT seq, size, body FROM records WHERE section_id = $1 AND seq > 0 AND seq > taken.seq ORDER BY seq LIMIT 1
    ) next
    WHERE count < $6 AND chars <= $7
  ), page AS (
    SELECT string_agg(body, ',' ORDER BY seq) AS bodies, max(seq) AS seq FROM taken
  )
  SELECT since.seq IS NOT NULL AS "hasSinceCursor",
    EXISTS (SELECT FROM writes WHERE section_id = $1 AND id = $4 AND mark = $5) AS "hasSendersCursor",
    s.cursor AS "newestCursor", coalesce(page.bodies, '') AS bodies,
    (
      SELECT json_build_object('writeId', write_id, 'batchId', mark) FROM records
      WHERE section_id = $1 AND seq > 0 AND seq = page.seq AND page.seq < s.seq
    ) AS "lastChange"
  FROM sections s, since, page WHERE s.id = $1 AND s.deleted_at IS NULL`

/** A `Page`, as JSON text. */
export async function readPageJson(
  db: Queryable,
  accountId: string,
  sectionId: string,
  query: PageQuery
): Promise<string> {
  await openSection(db, accountId, sectionId, 'viewer')
  const { since, witness: newestKnownCursor, limit = MAX_PAGE_RECORDS } = query
  const values = [sectionId, ...cursorParts(since), ...cursorParts(newestKnownCursor), limit, charsAllowedFor(limit)]
  const [page] = (await db.query<PageRow>(PAGE, values)).rows
  if (!page) throw noSuchSection()
  if ((since && !page.hasSinceCursor) || (newestKnownCursor && !page.hasSendersCursor)) throw unknownCursor()
  const cursor = page.lastChange ? cursorOf(page.lastChange.writeId, page.lastChange.batchId) : page.newestCursor
  return `{"records":[${page.bodies}],"cursor":${JSON.stringify(cursor)},"more":${page.lastChange !== null}}`
}
