import type { Entry } from '../items'

/** Entries by id. `indexById` only grows and is shared between versions, each of which has its own `rows`. */
class EntryView implements ReadonlyMap<string, Entry> {
  constructor(
    protected indexById = new Map<string, number>(),
    protected rows: (Entry | undefined)[] = [],
    public size = 0
  ) {}

  get(id: string): Entry | undefined {
    const index = this.indexById.get(id)
    return index === undefined ? undefined : this.rows[index]
  }

  has(id: string): boolean {
    return this.get(id) !== undefined
  }

  values(): MapIterator<Entry> {
    return this.list().values()
  }

  keys(): MapIterator<string> {
    return Array.from(this.list(), ({ id }) => id).values()
  }

  entries(): MapIterator<[string, Entry]> {
    return Array.from(this.list(), (entry): [string, Entry] => [entry.id, entry]).values()
  }

  [Symbol.iterator](): MapIterator<[string, Entry]> {
    return this.entries()
  }

  forEach(visit: (entry: Entry, id: string, map: this) => void): void {
    for (const entry of this.list()) visit(entry, entry.id, this)
  }

  private list(): Entry[] {
    return this.size === this.rows.length ? (this.rows as Entry[]) : this.rows.filter((row) => row !== undefined)
  }
}

/** A section's entries. Each change shows a snapshot, which copies one array where a `Map` would hash every id again. */
export class EntryTable extends EntryView {
  put(entry: Entry): void {
    const index = this.indexById.get(entry.id) ?? this.rows.length
    if (index === this.rows.length) this.indexById.set(entry.id, index)
    if (!this.rows[index]) this.size++
    this.rows[index] = entry
  }

  delete(id: string): void {
    const index = this.indexById.get(id)
    if (index === undefined || !this.rows[index]) return
    this.rows[index] = undefined
    this.size--
  }

  clear(): void {
    this.indexById = new Map()
    this.rows = []
    this.size = 0
  }

  snapshot(): ReadonlyMap<string, Entry> {
    return new EntryView(this.indexById, this.rows.slice(), this.size)
  }
}
