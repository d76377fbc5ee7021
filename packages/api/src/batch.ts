import { requireAccessMark, requireWritable } from './access'
import { conflictCopyOf, resolveWrite } from './conflict'
import { ApiError } from './errors'
import { deriveId } from './ids'
import { MAX_ANSWER_CHARS } from './limits'
import type { Batch, Tombstone, WireRecord, WriteResult } from './schemas/records'
import type { Role } from './schemas/shares'

export type RecordLink = Pick<WireRecord, 'id' | 'parentId' | 'writeId'>

/** The stored state that `decideBatch` needs for one batch. Including more records or write ids does no harm. */
export interface SectionSnapshot {
  id: string
  role: Role
  keyId: string | null
  accessMark: string
  cursor: string | null
  /** Whether the section's history holds `batch.witness`, the newest cursor that the sender was given. */
  hasSendersCursor: boolean
  /** The records that the batch writes, their parents, and any that has one of the decision's `conflictCopyIds`. */
  records: Iterable<WireRecord>
  /** Every live record below one that the batch deletes. */
  descendants: Iterable<RecordLink>
  /** Those of the batch's write ids and bases that the section has seen. */
  knownWriteIds: Iterable<string>
}

export interface BatchDecision {
  results: WriteResult[]
  /** The last version of each record that changed, in the order in which readers get them. */
  changed: WireRecord[]
  /** The write ids to remember, so that a write which is sent again changes nothing. */
  learnedWriteIds: string[]
  /**
   * The ids of the conflict copies that the decision looked for. If one is stored but was not in the snapshot, the
   * decision is wrong: load it and decide again.
   */
  conflictCopyIds: string[]
  contiguous: boolean
  previousCursor?: string | null
}

export function unknownCursor(): ApiError {
  return new ApiError('unknown_cursor', "The cursor is not in this section's history")
}

export function ciphertextChars(record: WireRecord): number {
  return record.kind === 'deleted' ? 0 : record.sealed.ct.length
}

function answerChars(result: WriteResult): number {
  const copyChars = result.outcome === 'superseded' && result.copy ? ciphertextChars(result.copy) : 0
  return 'current' in result ? ciphertextChars(result.current) + copyChars : 0
}

/** Decides what a whole batch does to a section, or throws its refusal. Changes neither argument. */
export function decideBatch(section: SectionSnapshot, batch: Batch, now: number): BatchDecision {
  const workingCopy = new WorkingCopy(section, batch, now)
  const results = batch.writes.map((write) => workingCopy.apply(write))
  if (batch.witness !== null && !section.hasSendersCursor) throw unknownCursor()
  if (batch.keyId !== section.keyId) throw new ApiError('stale_key', 'The section has a newer key')
  if (batch.accessMark !== undefined) requireAccessMark(section, batch.accessMark)
  if (results.reduce((sum, result) => sum + answerChars(result), 0) > MAX_ANSWER_CHARS) {
    throw new ApiError('too_large', `An answer can hold at most ${MAX_ANSWER_CHARS / 1024 ** 2} MB: send fewer writes`)
  }
  const changed = [...workingCopy.changed.values()]
  // A cursor is built from a write id. If two changes had the same one, a reader could get the same page forever.
  if (new Set(changed.map(({ writeId }) => writeId)).size < changed.length) {
    throw new ApiError('bad_request', 'Two records have the same write id')
  }
  return {
    results,
    changed,
    learnedWriteIds: workingCopy.learnedWriteIds,
    conflictCopyIds: workingCopy.conflictCopyIds,
    contiguous: batch.witness === section.cursor && !workingCopy.changedOtherRecords,
    previousCursor: workingCopy.changedOtherRecords ? undefined : section.cursor,
  }
}

/** A copy of the section in memory, to which a batch's writes are applied one by one. */
class WorkingCopy {
  readonly changed = new Map<string, WireRecord>()
  readonly learnedWriteIds: string[] = []
  readonly conflictCopyIds: string[] = []
  /** A conflict or a deletion changed records that the sender did not write. */
  changedOtherRecords = false

  private readonly section: SectionSnapshot
  private readonly batch: Batch
  private readonly now: number
  private readonly known: Set<string>
  private readonly records = new Map<string, WireRecord>()
  private readonly liveChildren = new Map<string, Map<string, RecordLink>>()

  constructor(section: SectionSnapshot, batch: Batch, now: number) {
    this.section = section
    this.batch = batch
    this.now = now
    this.known = new Set(section.knownWriteIds)
    for (const record of section.records) this.records.set(record.id, record)
    for (const descendant of section.descendants) this.link(descendant)
  }

  apply(write: WireRecord): WriteResult {
    const current = this.records.get(write.id)
    // Check the parent that is stored, not the one that the write names. Otherwise an editor could change a child of
    // the cover record by claiming that it has another parent.
    const { parentId } = current ?? write
    requireWritable(this.section.role, this.section.id, { id: write.id, kind: write.kind, parentId })
    if (current && this.known.has(write.writeId)) return this.resultOf(write, current)
    if (write.kind !== 'deleted' && (this.isDeleted(write.id) || this.isDeleted(parentId))) return { outcome: 'gone' }
    if (current && this.batch.refuseStale && this.isStale(write, current)) return { outcome: 'stale', current }

    const { winner, conflictCopy } = resolveWrite(current, write, this.now)
    for (const writeId of [write.writeId, ...write.bases]) this.learn(writeId)
    if (conflictCopy && !this.findCopy(conflictCopy.id)) {
      // Store the losing version first. If a page ends between the two, the reader then never has the winner without
      // the copy of what it replaced.
      this.store(conflictCopy)
      this.changedOtherRecords = true
    }
    if (winner !== current) this.store(winner)
    if (winner.kind === 'deleted') this.deleteBelow(winner)
    return this.resultOf(write, winner)
  }

  private isStale(write: WireRecord, current: WireRecord): boolean {
    if (current.kind === 'deleted') return false
    // A deletion takes the record's children along, so its sender must have read those too.
    return write.kind === 'deleted'
      ? this.batch.witness !== this.section.cursor
      : !write.bases.includes(current.writeId)
  }

  private findCopy(id: string): WireRecord | undefined {
    this.conflictCopyIds.push(id)
    return this.records.get(id)
  }

  private resultOf(write: WireRecord, current: WireRecord): WriteResult {
    if (current.writeId === write.writeId) return { outcome: 'current' }
    const copy = write.kind !== 'deleted' && this.findCopy(conflictCopyOf(write).id)
    return { outcome: 'superseded', current, ...(copy && { copy }) }
  }

  private isDeleted(id: string | null): boolean {
    return id !== null && this.records.get(id)?.kind === 'deleted'
  }

  private learn(writeId: string): void {
    if (this.known.has(writeId)) return
    this.known.add(writeId)
    this.learnedWriteIds.push(writeId)
  }

  private link(child: RecordLink): void {
    if (child.parentId === null) return
    const siblings = this.liveChildren.get(child.parentId) ?? new Map<string, RecordLink>()
    this.liveChildren.set(child.parentId, siblings.set(child.id, child))
  }

  private store(record: WireRecord): void {
    this.records.set(record.id, record)
    this.changed.delete(record.id)
    this.changed.set(record.id, record)
    this.learn(record.writeId)
    if (record.kind !== 'deleted') this.link(record)
    else if (record.parentId !== null) this.liveChildren.get(record.parentId)?.delete(record.id)
  }

  private deleteBelow(root: Tombstone): void {
    const parents = [root.id]
    for (let parentId = parents.pop(); parentId; parentId = parents.pop()) {
      for (const { id, writeId: base } of [...(this.liveChildren.get(parentId)?.values() ?? [])]) {
        const writeId = deriveId('cascade', root.writeId, id)
        this.store({ kind: 'deleted', id, parentId, writeId, bases: [base], updatedAt: root.updatedAt })
        this.changedOtherRecords = true
        parents.push(id)
      }
    }
  }
}
