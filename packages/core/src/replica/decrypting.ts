import { readAfter, readDescendants, readRecords, type CachedRecord } from '../cache'
import type { SectionContent } from '../items'
import { serially } from '../pacing'
import { openEntry } from './payload'
import { isHeld, type Replica, type LocalSection } from './replica'
import { contentOf } from './views'

/** Few enough that a tap or a save never waits long behind one step. */
const RECORDS_PER_STEP = 50

export async function decryptInto(
  replica: Replica,
  section: LocalSection | undefined,
  cached: CachedRecord
): Promise<void> {
  const entry = section && (await openEntry(replica, section, cached))
  if (entry) section.entries.put(entry)
}

/** Decrypts the next few records of a section. */
export function decryptStep(replica: Replica, section: LocalSection): Promise<void> {
  return replica.exclusive(async () => {
    if (!isHeld(replica, section)) section.decryptedTo = null
    if (section.decryptedTo === null) return
    const rows = await readAfter(replica.services.database, section.id, section.decryptedTo, RECORDS_PER_STEP)
    await Promise.all(rows.map((row) => decryptInto(replica, section, row)))
    section.decryptedTo = rows[RECORDS_PER_STEP - 1]?.record.id ?? null

    // Publishing a section to the store copies all of its entries, so a long one is published only each time it has
    // grown fourfold.
    const { contents } = replica.store.getState()
    if (section.decryptedTo === null || section.entries.size > 4 * (contents[section.id]?.entries.size ?? 0)) {
      replica.store.setState({ contents: { ...contents, [section.id]: contentOf(section) } })
    }
  })
}

/** Decrypts some items, with their children and the cover, apart from the rest of their section. */
export function decryptApart(replica: Replica, section: LocalSection, ids: string[]): Promise<SectionContent> {
  const { database } = replica.services
  return replica.exclusive(async () => {
    const items = await readRecords(database, section.id, [section.id, ...ids])
    const rows = [...items.values(), ...(await readDescendants(database, section.id, ids))]
    const entries = await Promise.all(rows.map((row) => openEntry(replica, section, row)))
    return { loaded: false, entries: new Map(entries.flatMap((entry) => (entry ? [[entry.id, entry]] : []))) }
  })
}

interface Request {
  section: LocalSection
  isWithdrawn?(): boolean
  resolve(): void
  reject(error: unknown): void
}

/** Decrypts one section at a time, step by step, so that a section that is needed at once can go ahead of the rest. */
export class DecryptQueue {
  private requests: Request[] = []
  private hurriedSinceStep = 0
  private readonly worker = serially(() => this.work())

  constructor(private readonly step: (section: LocalSection) => Promise<void>) {}

  /** For the screen in view. Sections that are asked for together keep their order. */
  first(section: LocalSection): Promise<void> {
    return section.decryptedTo === null ? Promise.resolve() : this.insert(this.hurriedSinceStep++, section)
  }

  /** For background work. It resolves early if `isWithdrawn` says that the caller no longer needs the section. */
  last(section: LocalSection, isWithdrawn?: () => boolean): Promise<void> {
    return section.decryptedTo === null ? Promise.resolve() : this.insert(this.requests.length, section, isWithdrawn)
  }

  private insert(index: number, section: LocalSection, isWithdrawn?: () => boolean): Promise<void> {
    return new Promise((resolve, reject) => {
      this.requests.splice(index, 0, { section, isWithdrawn, resolve, reject })
      void this.worker.run()
    })
  }

  private remove(matches: (request: Request) => boolean | undefined): Request[] {
    const removed = this.requests.filter(matches)
    this.requests = this.requests.filter((request) => !removed.includes(request))
    return removed
  }

  private async work(): Promise<void> {
    while (this.requests[0]) {
      const current = this.requests[0].section
      this.hurriedSinceStep = 0
      try {
        await this.step(current)
      } catch (error) {
        for (const { reject } of this.remove(({ section }) => section === current)) reject(error)
      }
      const finished = this.remove(({ section, isWithdrawn }) => section.decryptedTo === null || isWithdrawn?.())
      for (const { resolve } of finished) resolve()
    }
  }
}
