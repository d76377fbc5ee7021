import type { Share } from '@tendfold/api'
import type { Queryable, Transaction } from '../db'

/** A row of `shares` as a `Share`. */
export const SHARE_JSON = `json_build_object(
  'id', id, 'role', role, 'status', status, 'revision', revision, 'keyId', key_id, 'claimId', claim_id,
  'expiresAt', expires_at, 'memberId', member_id, 'left', has_left, 'ownerBox', owner_box, 'ringBox', ring_box,
  'inviteBox', invite_box, 'memberBox', member_box
)`

const STORE = `
  WITH marked AS (UPDATE sections SET access_mark = gen_random_uuid() WHERE id = $1)
  INSERT INTO shares (
    section_id, id, role, status, revision, key_id, claim_id, expires_at, member_id, has_left,
    owner_box, ring_box, invite_box, member_box
  )
  SELECT $1, * FROM jsonb_to_recordset($2) AS given (
    id uuid, role text, status text, revision bigint, "keyId" uuid, "claimId" uuid, "expiresAt" bigint,
    "memberId" uuid, "left" boolean, "ownerBox" jsonb, "ringBox" jsonb, "inviteBox" jsonb, "memberBox" jsonb
  )
  ON CONFLICT (section_id, id) DO UPDATE SET
    role = excluded.role, status = excluded.status, revision = excluded.revision, key_id = excluded.key_id,
    claim_id = excluded.claim_id, expires_at = excluded.expires_at, member_id = excluded.member_id,
    has_left = excluded.has_left, owner_box = excluded.owner_box, ring_box = excluded.ring_box,
    invite_box = excluded.invite_box, member_box = excluded.member_box`

export async function withShares<Section extends { id: string }>(
  db: Queryable,
  section: Section
): Promise<Section & { shares: Share[] }> {
  const sql = `SELECT ${SHARE_JSON} AS share FROM shares WHERE section_id = $1`
  const { rows } = await db.query<{ share: Share }>(sql, [section.id])
  return { ...section, shares: rows.map(({ share }) => share) }
}

/** The caller must have locked the section. */
export async function storeShares(tx: Transaction, sectionId: string, shares: Share[]): Promise<void> {
  await tx.query(STORE, [sectionId, JSON.stringify(shares)])
}
