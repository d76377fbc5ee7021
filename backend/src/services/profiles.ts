import { ApiError, type NewProfile, noSuchSection, sectionsOfNewProfile } from '@tendfold/api'
import { inTransaction, type Pool, type Transaction } from '../db'
import { lockAccount } from './accounts'

export async function putProfile(pool: Pool, ownerId: string, profileId: string, profile: NewProfile): Promise<void> {
  const sections = sectionsOfNewProfile(ownerId, profileId, profile)
  await inTransaction(pool, async (tx) => {
    await lockAccount(tx, ownerId)
    const { rows } = await tx.query<{ deleted: boolean; taken: boolean }>(
      'SELECT deleted_at IS NOT NULL AS deleted, profile_id <> id AS taken FROM sections WHERE id = $1',
      [profileId]
    )
    if (rows[0]?.taken) throw new ApiError('bad_request', 'This id is a section of another profile')
    if (rows[0]?.deleted) return
    await tx.query(
      `INSERT INTO sections (id, profile_id, owner_id, zone_name, key_id, ring_box)
       SELECT id, $1, $2, "zoneName", "keyId", "ringBox"
       FROM jsonb_to_recordset($3) AS given (id uuid, "zoneName" uuid, "keyId" uuid, "ringBox" jsonb)
       ON CONFLICT DO NOTHING`,
      [profileId, ownerId, JSON.stringify(sections)]
    )
  })
}

/** Harmless to repeat. */
export function deleteProfile(pool: Pool, ownerId: string, profileId: string): Promise<void> {
  return inTransaction(pool, async (tx) => {
    await lockAccount(tx, ownerId)
    const sql = 'SELECT id FROM sections WHERE owner_id = $1 AND profile_id = $2 ORDER BY id FOR NO KEY UPDATE'
    const ids = (await tx.query<{ id: string }>(sql, [ownerId, profileId])).rows.map(({ id }) => id)
    if (ids.length === 0) throw noSuchSection()
    await deleteSections(tx, ids)
  })
}

/**
 * Deletes all of the sections' ciphertext. Their rows and shares stay, so that members can be told of the deletion. The
 * caller must have locked the sections.
 */
export async function deleteSections(tx: Transaction, ids: string[]): Promise<void> {
  await tx.query(
    `WITH ended AS (
         UPDATE sections SET deleted_at = coalesce(deleted_at, now()), key_id = NULL, ring_box = NULL,
           stored_bytes = 0, history_bytes = 0
         WHERE id = ANY($1)
       ),
       no_records AS (DELETE FROM records WHERE section_id = ANY($1) AND seq > 0),
       no_writes AS (DELETE FROM writes WHERE section_id = ANY($1)),
       no_keys AS (
         UPDATE shares SET owner_box = NULL, ring_box = NULL, invite_box = NULL, member_box = NULL
         WHERE section_id = ANY($1)
       ),
       dropped AS (DELETE FROM blobs WHERE section_id = ANY($1) RETURNING file_id, section_id)
     INSERT INTO loose_files (file_id, section_id) SELECT * FROM dropped`,
    [ids]
  )
}
