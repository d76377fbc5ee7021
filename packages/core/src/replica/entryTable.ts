import { shelfOf, type Entry, type SectionContent, type Shelves } from '../items'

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

/**
 * A section's entries, by id and by shelf. Each change shows a snapshot, which copies one array where a `Map` would hash
 * every id again. A shelf that has not changed keeps its array, so recording a dose does not make the screens sort years
 * of notes again.
 */
export class EntryTable extends EntryView {
  private readonly byShelf = new Map<string, Map<string, Entry>>()
  /** As the last snapshot had them. */
  private shownShelves: Shelves = new Map()
  private readonly changedShelves = new Set<string>()

  private openShelf(entry: Entry): Map<string, Entry> {
    const name = shelfOf(entry)
    let shelf = this.byShelf.get(name)
    if (!shelf) this.byShelf.set(name, (shelf = new Map<string, Entry>()))
    this.changedShelves.add(name)
    return shelf
  }

  put(entry: Entry): void {
    const index = this.indexById.get(entry.id) ?? this.rows.length
    if (index === this.rows.length) this.indexById.set(entry.id, index)
    const previous = this.rows[index]
    if (!previous) this.size++
    else if (shelfOf(previous) !== shelfOf(entry)) this.openShelf(previous).delete(entry.id)
    this.openShelf(entry).set(entry.id, entry)
    this.rows[index] = entry
  }

  delete(id: string): void {
    const index = this.indexById.get(id)
    const entry = this.get(id)
    if (index === undefined || !entry) return
    this.openShelf(entry).delete(id)
    this.rows[index] = undefined
    this.size--
  }

  clear(): void {
    this.indexById = new Map()
    this.rows = []
    this.size = 0
    this.byShelf.clear()
    this.shownShelves = new Map()
  }

  snapshot(): SectionContent['entries'] {
    const shelves = new Map(this.shownShelves)
    for (const name of this.changedShelves) shelves.set(name, [...(this.byShelf.get(name)?.values() ?? [])])
    this.changedShelves.clear()
    this.shownShelves = shelves
    return Object.assign(new EntryView(this.indexById, this.rows.slice(), this.size), { shelves })
  }
}
