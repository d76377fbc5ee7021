import { MAX_BASES, type WireRecord } from '@tendfold/api'
import type { CachedRecord } from '../cache'
import { randomId } from '../crypto'
import { serverNow, type Replica } from './replica'

/**
 * The versions that a new write builds on. The list is cut at `MAX_BASES`, but always keeps the server's version, so
 * that forty offline edits of one item do not look like a conflict.
 */
function basesAfter({ record, confirmed }: CachedRecord): string[] {
  const lineage = [record.writeId, ...record.bases]
  const bases = lineage.slice(0, MAX_BASES)
  if (confirmed && lineage.indexOf(confirmed.writeId) >= MAX_BASES) bases[MAX_BASES - 1] = confirmed.writeId
  return bases
}

export function nextVersion(
  replica: Replica,
  id: string,
  parentId: string | null,
  previous?: CachedRecord
): Omit<WireRecord, 'kind'> {
  return {
    id,
    parentId: previous ? previous.record.parentId : parentId,
    writeId: randomId(replica.services.cipher),
    bases: previous ? basesAfter(previous) : [],
    updatedAt: serverNow(replica),
  }
}

export function queued(record: WireRecord, previous?: CachedRecord): CachedRecord {
  const confirmed = previous?.state === 'synced' ? previous.record : (previous?.confirmed ?? null)
  return { record, state: 'queued', confirmed }
}
