import { ApiError, type NewProfile, noSuchSection, zonesOf } from '@tendfold/api'
import { inTransaction, type Pool, queryOne, type Transaction } from '../db'

/** An owner's profiles change one at a time, so that no zone is added to one that is being deleted. */
async function lockProfiles(tx: Transaction, ownerId: string): Promise<void> {
  await tx.query('SELECT FROM accounts WHERE id = $1 FOR NO KEY UPDATE', [ownerId])
}

export async function putProfile(pool: Pool, ownerId: string, profileId: string, profile: NewProfile): Promise<void> {
  const zones = zonesOf(ownerId, profileId, profile)
  await inTransaction(pool, async (tx) => {
    await lockProfiles(tx, ownerId)
    const { rows } = await tx.query<{ deleted: boolean; taken: boolean }>(
      'SELECT deleted_at IS NOT NULL AS deleted, profile_id <> id AS taken FROM sections WHERE id = $1',
      [profileId]
    )
    if (rows[0]?.taken) throw new ApiError('bad_request', 'This id is a section of another profile')
    if (rows[0]?.deleted) return
    await tx.query(
      `INSERT INTO sections (id, profile_id, owner_id, zone_name, key_id, ring_box)
       SELECT id, $1, $2, "zoneName", "keyId", "ringBox"
       FROM jsonb_to_recordset($3) AS zone (id uuid, "zoneName" uuid, "keyId" uuid, "ringBox" jsonb)
       ON CONFLICT DO NOTHING`,
      [profileId, ownerId, JSON.stringify(zones)]
    )
  })
}

/** Leaves tombstones of the sections and who held them, and no ciphertext. Harmless to repeat. */
export function deleteProfile(pool: Pool, ownerId: string, profileId: string): Promise<void> {
  return inTransaction(pool, async (tx) => {
    await lockProfiles(tx, ownerId)
    const { ids } = await queryOne<{ ids: string[] | null }>(
      tx,
      `WITH ended AS (
         UPDATE sections SET deleted_at = coalesce(deleted_at, now()), key_id = NULL, ring_box = NULL, stored_bytes = 0
         WHERE owner_id = $1 AND profile_id = $2 RETURNING id
       )
       SELECT array_agg(id) AS ids FROM ended`,
      [ownerId, profileId]
    )
    if (!ids) throw noSuchSection()
    await tx.query(
      `WITH no_records AS (DELETE FROM records WHERE section_id = ANY($1) AND seq > 0),
         no_writes AS (DELETE FROM writes WHERE section_id = ANY($1)),
         no_keys AS (
           UPDATE shares SET owner_box = NULL, ring_box = NULL, invite_box = NULL, member_box = NULL
           WHERE section_id = ANY($1)
         ),
         dropped AS (DELETE FROM blobs WHERE section_id = ANY($1) RETURNING file_id, section_id)
       INSERT INTO loose_files (file_id, section_id) SELECT * FROM dropped`,
      [ids]
    )
  })
}
