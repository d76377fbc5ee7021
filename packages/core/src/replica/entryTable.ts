import type { Entry } from '../items'

/** Entries by id. `places` only grows and is shared between versions, each of which has its own `rows`. */
class EntryView implements ReadonlyMap<string, Entry> {
  constructor(
    protected places = new Map<string, number>(),
    protected rows: (Entry | undefined)[] = [],
    public size = 0
  ) {}

  get(id: string): Entry | undefined {
    const place = this.places.get(id)
    return place === undefined ? undefined : this.rows[place]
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

/** A zone's entries. Each change shows a snapshot, which copies one array where a `Map` would hash every id again. */
export class EntryTable extends EntryView {
  put(entry: Entry): void {
    const place = this.places.get(entry.id) ?? this.rows.length
    if (place === this.rows.length) this.places.set(entry.id, place)
    if (!this.rows[place]) this.size++
    this.rows[place] = entry
  }

  delete(id: string): void {
    const place = this.places.get(id)
    if (place === undefined || !this.rows[place]) return
    this.rows[place] = undefined
    this.size--
  }

  clear(): void {
    this.places = new Map()
    this.rows = []
    this.size = 0
  }

  snapshot(): ReadonlyMap<string, Entry> {
    return new EntryView(this.places, this.rows.slice(), this.size)
  }
}
