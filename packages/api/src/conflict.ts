import { deriveId } from './ids'
import type { LiveRecord, WireRecord } from './schemas/records'

export interface Resolution {
  winner: WireRecord
  /** To be stored unless a record with its id exists. */
  conflictCopy?: LiveRecord
}

/**
 * The record that keeps a write which lost a conflict. Its ids are derived from that write, so every device and server
 * makes the same copy.
 */
export function conflictCopyOf(loser: LiveRecord): LiveRecord {
  const id = deriveId('conflict', loser.writeId)
  return { ...loser, kind: 'conflict', id, parentId: loser.id, writeId: id, bases: [] }
}

/** Decides what a new write does to a record's current version. */
export function resolveWrite(current: WireRecord | undefined, write: WireRecord, now: number): Resolution {
  const incoming = {
    ...write,
    parentId: current ? current.parentId : write.parentId,
    updatedAt: Math.min(write.updatedAt, now),
  }
  if (current?.kind === 'deleted') return { winner: current }
  if (!current || incoming.kind === 'deleted' || incoming.bases.includes(current.writeId)) return { winner: incoming }
  return incoming.updatedAt >= current.updatedAt
    ? { winner: incoming, conflictCopy: conflictCopyOf(current) }
    : { winner: current, conflictCopy: conflictCopyOf(incoming) }
}
