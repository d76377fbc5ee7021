import { noSuchSection, requireRole, type Role } from '@tendfold/api'
import type { Queryable, Transaction } from '../db'
import { prepared } from '../prepared'

export interface HeldSection {
  id: string
  profileId: string
  ownerId: string
  keyId: string | null
  accessMark: string
  seq: number
  cursor: string | null
  role: Role
}

const SECTION = `
  SELECT id, profile_id AS "profileId", owner_id AS "ownerId", key_id AS "keyId", access_mark AS "accessMark",
    seq, cursor
  FROM sections WHERE id = $1 AND deleted_at IS NULL`

/** Loads a section for reading. Refuses a caller who has no access to it, or a role below `needed`. */
export function openSection(db: Queryable, accountId: string, sectionId: string, needed: Role): Promise<HeldSection> {
  return admit(db, SECTION, accountId, sectionId, needed)
}

/** Loads and locks a section for writing, so that it and the caller's role cannot change until the transaction ends. */
export function lockSection(tx: Transaction, accountId: string, sectionId: string, needed: Role): Promise<HeldSection> {
  return admit(tx, `${SECTION} FOR NO KEY UPDATE`, accountId, sectionId, needed)
}

async function admit(db: Queryable, sql: string, accountId: string, id: string, needed: Role): Promise<HeldSection> {
  const [section] = (await db.query<Omit<HeldSection, 'role'>>(prepared(sql), [id])).rows
  if (!section) throw noSuchSection()
  if (section.ownerId === accountId) return { ...section, role: 'owner' }
  // Read the shares in a second statement. Joined to the first, they would be as they were before it waited for the
  // lock, and someone removed during that wait would still get in.
  const { rows } = await db.query<{ role: Role }>(
    `SELECT role FROM shares WHERE section_id = $1 AND member_id = $2 AND status = 'accepted'`,
    [id, accountId]
  )
  const held = rows.map(({ role }) => role)
  return { ...section, role: requireRole(held, needed) }
}
