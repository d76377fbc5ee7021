import { randomUUID } from 'node:crypto'
import {
  type Batch,
  type BatchResult,
  charsAllowedFor,
  decideBatch,
  MAX_PAGE_RECORDS,
  type Page,
  type PageQuery,
  type SectionSnapshot,
  unknownCursor,
  type WireRecord,
} from '@tendfold/api'

/** One section's records and history, for the in-memory routes. */
export class RecordLog {
  cursor: string | null = null
  /** Oldest change first. */
  private readonly entries = new Map<string, { record: WireRecord; cursor: string; place: number }>()
  private readonly places = new Map<string, number>()
  private readonly knownWriteIds = new Set<string>()

  live(id: string) {
    const record = this.entries.get(id)?.record
    return record?.kind === 'deleted' ? undefined : record
  }

  write(
    section: Pick<SectionSnapshot, 'id' | 'role' | 'keyId' | 'accessMark'>,
    batch: Batch,
    now: number
  ): BatchResult {
    const records = [...this.entries.values()].map(({ record }) => record)
    const snapshot = {
      ...section,
      records,
      descendants: records.filter(({ kind }) => kind !== 'deleted'),
      cursor: this.cursor,
      hasSendersCursor: this.places.has(batch.witness ?? ''),
      knownWriteIds: this.knownWriteIds,
    }
    const { results, changed, learnedWriteIds, contiguous, previousCursor } = decideBatch(snapshot, batch, now)
    for (const writeId of learnedWriteIds) this.knownWriteIds.add(writeId)
    for (const record of changed) {
      const place = this.places.size + 1
      this.cursor = `${record.writeId}.${randomUUID()}`
      this.places.set(this.cursor, place)
      this.entries.delete(record.id)
      this.entries.set(record.id, { record, cursor: this.cursor, place })
    }
    return structuredClone({ results, cursor: this.cursor, contiguous, previousCursor })
  }

  read({ since, witness, limit = MAX_PAGE_RECORDS }: PageQuery): Page {
    const start = since ? this.places.get(since) : 0
    if (start === undefined || (witness && !this.places.has(witness))) throw unknownCursor()
    const page: Page = { records: [], cursor: this.cursor, more: false }
    let chars = 0
    for (const { record, cursor, place } of this.entries.values()) {
      if (place <= start) continue
      if (page.records.length === limit || chars > charsAllowedFor(limit)) return { ...page, more: true }
      page.records.push(structuredClone(record))
      page.cursor = cursor
      chars += record.kind === 'deleted' ? 0 : record.sealed.ct.length
    }
    return page
  }
}
