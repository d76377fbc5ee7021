import {
  type AccessUpdate,
  checkAccessUpdate,
  invitedShare,
  type NewShare,
  replayedShares,
  type RoleChange,
  type Share,
  type ShareAddress,
  sharesEndedBy,
  shareWithRole,
} from '@tendfold/api'
import { inTransaction, type Pool } from '../db'
import { lockSection } from './access'
import { storeShares, withShares } from './shareRows'

export function putAccess(pool: Pool, accountId: string, sectionId: string, update: AccessUpdate): Promise<void> {
  return inTransaction(pool, async (tx) => {
    const section = await withShares(tx, await lockSection(tx, accountId, sectionId, 'owner'))
    checkAccessUpdate(section, update)
    const { keyId, ringBox, shares } = update
    await storeShares(tx, sectionId, replayedShares(section, shares, Date.now()))
    await tx.query('UPDATE sections SET key_id = $2, ring_box = $3 WHERE id = $1', [sectionId, keyId, ringBox])
  })
}

export function createShare(pool: Pool, accountId: string, sectionId: string, given: NewShare): Promise<Share> {
  return inTransaction(pool, async (tx) => {
    const section = await withShares(tx, await lockSection(tx, accountId, sectionId, 'owner'))
    const share = invitedShare(section, given, Date.now())
    await storeShares(tx, sectionId, [share])
    return share
  })
}

export function setShareRole(pool: Pool, accountId: string, address: ShareAddress, change: RoleChange): Promise<Share> {
  return inTransaction(pool, async (tx) => {
    const section = await withShares(tx, await lockSection(tx, accountId, address.sectionId, 'owner'))
    const share = shareWithRole(section, address.shareId, change, Date.now())
    await storeShares(tx, section.id, [share])
    return share
  })
}

export function endShare(pool: Pool, accountId: string, { sectionId, shareId }: ShareAddress): Promise<void> {
  return inTransaction(pool, async (tx) => {
    const section = await withShares(tx, await lockSection(tx, accountId, sectionId, 'viewer'))
    const ended = sharesEndedBy(section, accountId, shareId)
    if (ended.length === 0) return
    await storeShares(tx, sectionId, ended)
    // When the owner removes someone, writes stop until the owner's phone sends a new key. When a member leaves they go
    // on, since the owner may be offline for days.
    if (section.role === 'owner') await tx.query('UPDATE sections SET key_id = NULL WHERE id = $1', [sectionId])
  })
}
