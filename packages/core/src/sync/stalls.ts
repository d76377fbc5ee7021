import type { ListedSection } from '@tendfold/api'
import { alter, alterHeld, heldSections, openBox, type Replica } from '../replica'
import { MINUTE_MS } from '../time'

const SYNCED_AT_BOX = 'syncedAt'
/** The stored time may lag this much, so that most polls write nothing. */
const STORE_EVERY_MS = 15 * MINUTE_MS

/** When records were last exchanged in full. It is stored, because the app may be closed when a section stops. */
async function keepSyncedAt(replica: Replica): Promise<number | undefined> {
  const box = await openBox(replica, SYNCED_AT_BOX, () => undefined)
  const stored = typeof box === 'number' ? box : undefined
  const { syncedAt } = replica.store.getState()
  if (syncedAt !== undefined && Math.abs(syncedAt - (stored ?? 0)) >= STORE_EVERY_MS) {
    // A phone with no storage left must still send its edits.
    await alter(replica, (changes) => changes.putBox(SYNCED_AT_BOX, syncedAt)).catch(() => undefined)
  }
  return syncedAt ?? stored
}

/**
 * Marks each section of someone else's that has stopped updating, and unmarks those that go on. A section stops when
 * the server has lost it, or lacks the key that follows a removal. Only its owner's phone can mend either.
 */
export async function noteStalls(replica: Replica, listed: ListedSection[]): Promise<void> {
  const joined = heldSections(replica).filter(({ access }) => access.role !== 'owner')
  if (joined.length === 0) return
  const syncedAt = (await keepSyncedAt(replica)) ?? replica.services.clock.now()
  const keyIds = new Map(listed.map(({ id, keyId }) => [id, keyId]))
  for (const section of joined) {
    const { access } = section
    const isStalled = keyIds.get(section.id) !== access.ring[0].id
    if (access.role === 'owner' || isStalled === (access.stalledSince !== undefined)) continue
    const stalledSince = isStalled ? syncedAt : undefined
    await alterHeld(replica, section, (changes) => changes.putAccess(section, { ...access, stalledSince }))
  }
}
