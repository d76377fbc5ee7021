import {
  type Claim,
  claimIdOf,
  type Invitation,
  invitationFor,
  invitationWithdrawn,
  sectionDeleted,
  type SharedSection,
  sharesClaimedBy,
} from '@tendfold/api'
import { inTransaction, type Pool, type Queryable } from '../db'
import { lockAccount } from './accounts'
import { storeShares, withShares } from './shareRows'

const INVITING_SECTION = `
  SELECT id, profile_id AS "profileId", owner_id AS "ownerId", key_id AS "keyId" FROM sections
  WHERE id = (SELECT section_id FROM shares WHERE claim_id = $1 ORDER BY expires_at LIMIT 1) AND deleted_at IS NULL`

const DELETED_SECTION = 'SELECT FROM sections WHERE id = $1 AND deleted_at IS NOT NULL'

// A section that another transaction has locked is left for the next sweep.
const CLOSE_EXPIRED = `
  WITH due AS (
    SELECT id FROM sections WHERE id IN (SELECT section_id FROM shares WHERE invite_box IS NOT NULL AND expires_at <= $1)
    FOR NO KEY UPDATE SKIP LOCKED
  ), marked AS (
    UPDATE sections SET access_mark = gen_random_uuid() WHERE id IN (SELECT id FROM due)
  )
  UPDATE shares SET invite_box = NULL WHERE section_id IN (SELECT id FROM due) AND expires_at <= $1`

async function findSection(db: Queryable, sql: string, claimId: string): Promise<SharedSection> {
  const [section] = (await db.query<Omit<SharedSection, 'shares'>>(sql, [claimId])).rows
  if (!section) throw invitationWithdrawn()
  return withShares(db, section)
}

export async function lookUpInvitation(pool: Pool, accountId: string, claimToken: string): Promise<Invitation> {
  const claimId = claimIdOf(claimToken)
  return invitationFor(await findSection(pool, INVITING_SECTION, claimId), claimId, accountId, Date.now())
}

export function claimInvitation(pool: Pool, accountId: string, claim: Claim): Promise<void> {
  return inTransaction(pool, async (tx) => {
    await lockAccount(tx, accountId)
    if (claim.sectionId && (await tx.query(DELETED_SECTION, [claim.sectionId])).rowCount) throw sectionDeleted()
    const section = await findSection(tx, `${INVITING_SECTION} FOR NO KEY UPDATE`, claimIdOf(claim.claimToken))
    const claimed = sharesClaimedBy(section, accountId, claim, Date.now())
    if (claimed.length > 0) await storeShares(tx, section.id, claimed)
  })
}

/**
 * Deletes the encrypted keys of expired invitations, so that their links open nothing. Owners' phones drop their copies
 * at their next sync.
 */
export async function closeExpiredInvitations(pool: Pool): Promise<void> {
  await pool.query(CLOSE_EXPIRED, [Date.now()])
}
