import type { SectionList } from '@tendfold/api'
import { type Pool, queryOne } from '../db'
import { prepared } from '../prepared'
import { SHARE_JSON } from './shareRows'

const SECTION_FIELDS = `s.id, s.profile_id AS "profileId", s.cursor, s.key_id AS "keyId", s.blob_mark AS "blobMark"`

const SECTION_LIST = `
  WITH owned AS (
    SELECT ${SECTION_FIELDS}, 'owner' AS role, s.ring_box AS "ringBox", s.zone_name AS "zoneName",
      s.access_mark AS "accessMark",
      ARRAY(SELECT ${SHARE_JSON} FROM shares WHERE section_id = s.id ORDER BY id) AS shares
    FROM sections s WHERE s.owner_id = $1 AND s.deleted_at IS NULL ORDER BY s.id
  ), joined AS (
    -- Someone who was invited twice holds the section once, as an editor if either share says so.
    SELECT DISTINCT ON (s.id) ${SECTION_FIELDS}, m.role, m.ring_box AS "ringBox", m.id AS "shareId",
      m.member_box AS "memberBox"
    FROM shares m JOIN sections s ON s.id = m.section_id
    WHERE m.member_id = $1 AND m.status = 'accepted' AND s.owner_id <> $1 AND s.deleted_at IS NULL
    ORDER BY s.id, m.role = 'editor' DESC, m.id
  ), ended AS (
    SELECT id AS "sectionId", NULL::uuid AS "shareId", 'deleted' AS reason
    FROM sections WHERE owner_id = $1 AND deleted_at IS NOT NULL
    UNION ALL
    SELECT s.id, m.id, CASE WHEN m.has_left THEN 'left' WHEN m.status = 'removed' THEN 'removed' ELSE 'deleted' END
    FROM shares m JOIN sections s ON s.id = m.section_id
    WHERE m.member_id = $1 AND s.owner_id <> $1 AND (m.status = 'removed' OR s.deleted_at IS NOT NULL)
  )
  SELECT to_json(ARRAY(SELECT to_json(owned) FROM owned UNION ALL SELECT to_json(joined) FROM joined)) AS sections,
    to_json(ARRAY(SELECT to_json(ended) FROM ended)) AS ended`

export async function listSections(pool: Pool, accountId: string): Promise<SectionList> {
  const list = await queryOne<Omit<SectionList, 'now'>>(pool, prepared(SECTION_LIST), [accountId])
  return { ...list, now: Date.now() }
}
