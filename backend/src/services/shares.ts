import { type AccessUpdate, checkAccessUpdate } from '@tendfold/api'
import { inTransaction, type Pool } from '../db'
import { lockSection } from './access'

const SET_ACCESS = `
  WITH ring AS (UPDATE sections SET key_id = $2, ring_box = $3, access_mark = gen_random_uuid() WHERE id = $1)
  INSERT INTO shares (
    section_id, id, role, status, revision, key_id, claim_id, expires_at, member_id,
    owner_box, ring_box, invite_box, member_box
  )
  SELECT $1, * FROM jsonb_to_recordset($4) AS given (
    id uuid, role text, status text, revision integer, "keyId" uuid, "claimId" uuid, "expiresAt" bigint,
    "memberId" uuid, "ownerBox" jsonb, "ringBox" jsonb, "inviteBox" jsonb, "memberBox" jsonb
  )
  ON CONFLICT (section_id, id) DO UPDATE SET
    role = excluded.role, status = excluded.status, revision = excluded.revision, key_id = excluded.key_id,
    claim_id = excluded.claim_id, expires_at = excluded.expires_at, member_id = excluded.member_id,
    owner_box = excluded.owner_box, ring_box = excluded.ring_box, invite_box = excluded.invite_box,
    member_box = excluded.member_box
  WHERE shares.status <> 'removed'`

export function putAccess(pool: Pool, accountId: string, sectionId: string, update: AccessUpdate): Promise<void> {
  return inTransaction(pool, async (tx) => {
    checkAccessUpdate(await lockSection(tx, accountId, sectionId, 'owner'), update)
    await tx.query(SET_ACCESS, [sectionId, update.keyId, update.ringBox, JSON.stringify(update.shares)])
  })
}
