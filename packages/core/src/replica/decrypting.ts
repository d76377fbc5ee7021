import { readAfter, readRecords } from '../cache'
import { serially } from '../pacing'
import { includeFamilies, openIndex } from './firstPart'
import { decryptInto } from './payload'
import { isHeld, readyFromOf, type Replica, type LocalSection } from './replica'
import { contentOf } from './views'

/** Few enough that a tap or a save never waits long behind one step. */
const RECORDS_PER_STEP = 50

async function decryptListed(replica: Replica, section: LocalSection, unread: string[]): Promise<void> {
  const ids = unread.slice(0, RECORDS_PER_STEP)
  const rows = [...(await readRecords(replica.services.database, section.id, ids)).values()]
  await Promise.all(rows.map((row) => decryptInto(replica, section, row)))
  const records = rows.map(({ record }) => record)
  await includeFamilies(replica, section, records)
  unread.splice(0, ids.length)
}

async function decryptAfter(replica: Replica, section: LocalSection, afterId: string): Promise<void> {
  const rows = await readAfter(replica.services.database, section.id, afterId, RECORDS_PER_STEP)
  await Promise.all(rows.map((row) => decryptInto(replica, section, row)))
  section.decryptedTo = rows[RECORDS_PER_STEP - 1]?.record.id ?? null
  if (section.decryptedTo === null) section.firstPart = null
}

/** Decrypts the next few records of a section: those that its index lists, and then all the others. */
export function decryptStep(replica: Replica, section: LocalSection): Promise<void> {
  return replica.exclusive(async () => {
    if (!isHeld(replica, section)) section.decryptedTo = null
    if (section.decryptedTo === null) return
    if (section.firstPart === undefined) section.firstPart = await openIndex(replica, section)
    if (section.firstPart?.unread.length) await decryptListed(replica, section, section.firstPart.unread)
    else await decryptAfter(replica, section, section.decryptedTo)

    // Publishing a section to the store copies all of its entries, so a long one is published only when its first part
    // is ready and each time it has grown fourfold.
    const { contents } = replica.store.getState()
    const shown = contents[section.id]
    const hasGrown = section.entries.size > 4 * (shown?.entries.size ?? 0)
    if (section.decryptedTo === null || hasGrown || readyFromOf(section) !== shown?.readyFrom) {
      replica.store.setState({ contents: { ...contents, [section.id]: contentOf(section) } })
    }
  })
}

const hasFirstPart = (section: LocalSection): boolean => section.decryptedTo === null || !!readyFromOf(section)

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

  /** Resolves once the present is decrypted, which for a section with no index means all of it. */
  firstPart(section: LocalSection): Promise<void> {
    return hasFirstPart(section) ? Promise.resolve() : this.last(section, () => hasFirstPart(section))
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
      // No section's history holds up another's present.
      const current = (this.requests.find(({ section }) => !hasFirstPart(section)) ?? this.requests[0]).section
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
