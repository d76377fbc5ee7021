import { shelfOf, type Entry, type SectionContent, type Shelves } from '../items'

/**
 * A section's entries, by id and by shelf. A shelf that has not changed keeps its array from one snapshot to the next.
 * So recording a dose does not make the screens sort or group years of notes again.
 */
export class EntryTable {
  private readonly byId = new Map<string, Entry>()
  private readonly byShelf = new Map<string, Map<string, Entry>>()
  private readonly changedShelves = new Set<string>()
  /** As the last snapshot had them. */
  private shownShelves: Shelves = new Map()

  get size(): number {
    return this.byId.size
  }

  get(id: string): Entry | undefined {
    return this.byId.get(id)
  }

  has(id: string): boolean {
    return this.byId.has(id)
  }

  values(): MapIterator<Entry> {
    return this.byId.values()
  }

  private openShelf(entry: Entry): Map<string, Entry> {
    const name = shelfOf(entry)
    let shelf = this.byShelf.get(name)
    if (!shelf) this.byShelf.set(name, (shelf = new Map<string, Entry>()))
    this.changedShelves.add(name)
    return shelf
  }

  put(entry: Entry): void {
    const previous = this.byId.get(entry.id)
    if (previous && shelfOf(previous) !== shelfOf(entry)) this.openShelf(previous).delete(entry.id)
    this.openShelf(entry).set(entry.id, entry)
    this.byId.set(entry.id, entry)
  }

  delete(id: string): void {
    const entry = this.byId.get(id)
    if (entry) this.openShelf(entry).delete(id)
    this.byId.delete(id)
  }

  clear(): void {
    this.byId.clear()
    this.byShelf.clear()
    this.shownShelves = new Map()
  }

  snapshot(): SectionContent['entries'] {
    const shelves = new Map(this.shownShelves)
    for (const name of this.changedShelves) shelves.set(name, [...(this.byShelf.get(name)?.values() ?? [])])
    this.changedShelves.clear()
    this.shownShelves = shelves
    return Object.assign(new Map(this.byId), { shelves })
  }
}
