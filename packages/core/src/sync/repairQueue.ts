import { MAX_BATCH_WRITES, SEALED_VERSION, type LiveRecord } from '@tendfold/api'
import { isPlaceholder, readUnsent, type CachedRecord } from '../cache'
import { sameValue, versionOf } from '../items'
import {
  alterHeld,
  decrypts,
  isHeld,
  openVersion,
  queueMerged,
  type Changeset,
  type LocalSection,
  type Replica,
} from '../replica'
import { Settlement } from './settling'

/** So that a queue which has to wait is not decrypted at every poll. */
function hasPassedBefore({ outbox }: LocalSection, record: LiveRecord): boolean {
  const passed = outbox.get(record.id)?.record
  return passed?.kind === record.kind && passed.keyId === record.keyId && sameValue(passed.sealed, record.sealed)
}

/**
 * A record that goes back to the server as it came may be under a key that this phone lacks, or be the conflict copy
 * of a version that it never could read. Neither is damage on this phone.
 */
function mustDecrypt({ access }: LocalSection, record: LiveRecord, { state }: CachedRecord): boolean {
  if (state === 'queued' || isPlaceholder(record)) return true
  return record.kind === 'item' && access.ring.some(({ id }) => id === record.keyId)
}

/** Has the section read again from its start. Its newest cursor still goes along, to notice a server's lost history. */
export function rewind(changes: Changeset, section: LocalSection): void {
  const { cursor, lastWriteCursor, complete } = section.position
  changes.moveTo(section, { cursor: null, lastWriteCursor: lastWriteCursor ?? cursor, complete })
}

async function settleDamaged(
  replica: Replica,
  changes: Changeset,
  section: LocalSection,
  damaged: CachedRecord
): Promise<void> {
  const settlement = new Settlement(replica, section, changes)
  const shown = section.entries.get(damaged.record.id)
  if (damaged.state === 'queued' && shown && shown.type !== 'unreadable' && !shown.isConflictCopy) {
    const merged = { version: versionOf(shown), lost: [] }
    await queueMerged(replica, changes, section, { ...shown, previous: damaged }, merged)
    return
  }

  rewind(changes, section)
  // It only leaves the queue: another phone may have a good copy to give back to the server.
  if (damaged.state !== 'queued') return settlement.accept(damaged.record)
  changes.notify(section, { type: 'damaged', before: await openVersion(replica, section, damaged.confirmed) })
  if (damaged.confirmed) return settlement.accept(damaged.confirmed)
  await settlement.discard(damaged)
  await settlement.dropOrphans()
}

/**
 * Puts the stored queue into the section's outbox, without its damaged records, which would replace a good copy or have
 * their whole batch refused. A damaged edit that is still in memory is stored again. Any other is given up, with a notice.
 */
export async function repairQueue(replica: Replica, section: LocalSection, hasUnsent: boolean): Promise<void> {
  async function check(changes: Changeset, cached: CachedRecord): Promise<void> {
    const { record } = cached
    if (record.kind !== 'deleted' && mustDecrypt(section, record, cached) && !hasPassedBefore(section, record)) {
      section.outbox.delete(record.id)
      const opens = await decrypts(replica, section, record)
      if (!opens && record.sealed.v === SEALED_VERSION) return settleDamaged(replica, changes, section, cached)
      if (opens && record.sealed.v !== SEALED_VERSION) {
        // It opens as today's format, so only its number is damaged. One that does not open is newer, and is left alone.
        const mended: LiveRecord = { ...record, sealed: { ...record.sealed, v: SEALED_VERSION } }
        return new Settlement(replica, section, changes).keep({ ...cached, record: mended })
      }
    }
    section.outbox.set(record.id, cached)
  }

  let afterId = hasUnsent ? '' : undefined
  while (afterId !== undefined && isHeld(replica, section)) {
    await alterHeld(replica, section, async (changes) => {
      const unsent = await readUnsent(replica.services.database, section.id, afterId ?? '', MAX_BATCH_WRITES)
      await Promise.all(unsent.map((cached) => check(changes, cached)))
      afterId = unsent[MAX_BATCH_WRITES - 1]?.record.id
    })
  }
}
