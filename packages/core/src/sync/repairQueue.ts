import { MAX_BATCH_WRITES, SEALED_VERSION, type LiveRecord } from '@tendfold/api'
import { isPlaceholder, readUnsent, type CachedRecord } from '../cache'
import { versionOf } from '../items'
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

/** The ciphertexts that the last check passed, so that a queue which has to wait is not decrypted at every poll. */
const passedLastTime = new WeakMap<LocalSection, Set<string>>()

const ciphertextOf = ({ keyId, sealed }: LiveRecord): string => [keyId, sealed.v, sealed.nonce, sealed.ct].join()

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
 * Keeps damaged records from being sent, where they would replace a good copy or have their whole batch refused. An
 * edit that is still in memory is stored again. Any other is given up, with a notice.
 */
export async function repairQueue(replica: Replica, section: LocalSection, hasUnsent: boolean): Promise<void> {
  const passed = new Set<string>()

  async function check(changes: Changeset, cached: CachedRecord): Promise<void> {
    const { record } = cached
    if (record.kind === 'deleted' || !mustDecrypt(section, record, cached)) return
    const ciphertext = ciphertextOf(record)
    const isSound = passedLastTime.get(section)?.has(ciphertext) || (await decrypts(replica, section, record))
    if (record.sealed.v === SEALED_VERSION) {
      if (isSound) passed.add(ciphertext)
      else await settleDamaged(replica, changes, section, cached)
    } else if (isSound) {
      // It opens as today's format, so only its number is damaged. One that does not open is newer, and is left alone.
      const mended: LiveRecord = { ...record, sealed: { ...record.sealed, v: SEALED_VERSION } }
      await new Settlement(replica, section, changes).keep({ ...cached, record: mended })
    }
  }

  let afterId = hasUnsent ? '' : undefined
  while (afterId !== undefined && isHeld(replica, section)) {
    await alterHeld(replica, section, async (changes) => {
      const unsent = await readUnsent(replica.services.database, section.id, afterId ?? '', MAX_BATCH_WRITES)
      await Promise.all(unsent.map((cached) => check(changes, cached)))
      afterId = unsent[MAX_BATCH_WRITES - 1]?.record.id
    })
  }
  passedLastTime.set(section, passed)
}
