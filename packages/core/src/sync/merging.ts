import { MAX_BASES, resolveWrite, type LiveRecord, type WireRecord } from '@tendfold/api'
import type { CachedRecord } from '../cache'
import { merge, sameValue, type ItemType, type Merged } from '../items'
import { openVersion, serverNow, type LocalSection, type Replica } from '../replica'

export interface MergedRecord extends Merged {
  type: ItemType
  /** The server's version already holds everything that ours does. */
  addsNothing: boolean
}

/** Merges an unsent record with the server's version. Undefined unless both can be read, and are of one type. */
export async function mergeRecords(
  replica: Replica,
  section: LocalSection,
  { record, confirmed }: CachedRecord,
  current: LiveRecord
): Promise<MergedRecord | undefined> {
  // There is no base after a restore, or if the server's last version was stored without being merged.
  const madeFrom = confirmed && record.bases.includes(confirmed.writeId) ? confirmed : null
  const [base, ours, theirs] = await Promise.all(
    [madeFrom, record, current].map((each) => openVersion(replica, section, each))
  )
  if (!ours || ours.type !== theirs?.type) return undefined
  const { version, lost } = merge(ours.type, base, ours, theirs)
  // A value that was changed and changed back differs only in its stamp, which keeps the value between from returning.
  const hasSameStamps = !ours.stamps || sameValue(version.stamps, theirs.stamps)
  const addsNothing = lost.length === 0 && hasSameStamps && sameValue(version.data, theirs.data)
  return { type: ours.type, version, lost, addsNothing }
}

/** Our record as one that also builds on the server's version, and on as much of both histories as there is room for. */
export function rebased({ record, state }: CachedRecord, current: WireRecord): CachedRecord {
  const bases = new Set([current.writeId, ...record.bases.slice(0, MAX_BASES / 2), ...current.bases])
  return { record: { ...record, bases: [...bases].slice(0, MAX_BASES) }, state, confirmed: current }
}

/** For versions that cannot be merged: the newer one stays whole, and the other becomes its conflict copy. */
export function chooseWhole(
  replica: Replica,
  ours: CachedRecord,
  current: LiveRecord
): { kept: CachedRecord; copy?: CachedRecord } {
  const { winner, conflictCopy } = resolveWrite(current, ours.record, serverNow(replica))
  const oursLost = winner === current
  return {
    kept: oursLost ? { record: current, state: 'synced', confirmed: null } : rebased(ours, current),
    // The server's version may not decrypt. As `replay`, it is sent back as it is, and not encrypted again.
    copy: conflictCopy && { record: conflictCopy, state: oursLost ? ours.state : 'replay', confirmed: null },
  }
}
