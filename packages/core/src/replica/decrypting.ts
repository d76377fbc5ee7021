import { readAfter, readDescendants, readRecords, type CachedRecord } from '../cache'
import type { SectionContent } from '../items'
import { serially } from '../pacing'
import { openEntry } from './payload'
import { isHeld, type Replica, type Zone } from './replica'
import { contentOf } from './views'

/** Few enough that a tap or a save never waits long behind one step. */
const RECORDS_PER_STEP = 50

export async function decryptInto(replica: Replica, zone: Zone | undefined, cached: CachedRecord): Promise<void> {
  const entry = zone && (await openEntry(replica, zone, cached))
  if (entry) zone.entries.put(entry)
}

/** Decrypts the next few records of a zone. */
export function decryptStep(replica: Replica, zone: Zone): Promise<void> {
  return replica.exclusive(async () => {
    if (!isHeld(replica, zone)) zone.decryptedTo = null
    if (zone.decryptedTo === null) return
    const rows = await readAfter(replica.services.database, zone.id, zone.decryptedTo, RECORDS_PER_STEP)
    await Promise.all(rows.map((row) => decryptInto(replica, zone, row)))
    zone.decryptedTo = rows[RECORDS_PER_STEP - 1]?.record.id ?? null

    // Showing a zone copies it, so show it only each time it has grown fourfold.
    const { contents } = replica.store.getState()
    if (zone.decryptedTo === null || zone.entries.size > 4 * (contents[zone.id]?.entries.size ?? 0)) {
      replica.store.setState({ contents: { ...contents, [zone.id]: contentOf(zone) } })
    }
  })
}

/** Decrypts some items, with their children and the cover, apart from the rest of their zone. */
export function decryptApart(replica: Replica, zone: Zone, ids: string[]): Promise<SectionContent> {
  const { database } = replica.services
  return replica.exclusive(async () => {
    const items = await readRecords(database, zone.id, [zone.id, ...ids])
    const rows = [...items.values(), ...(await readDescendants(database, zone.id, ids))]
    const entries = await Promise.all(rows.map((row) => openEntry(replica, zone, row)))
    return { loaded: false, entries: new Map(entries.flatMap((entry) => (entry ? [[entry.id, entry]] : []))) }
  })
}

interface Request {
  zone: Zone
  isWithdrawn?(): boolean
  resolve(): void
  reject(error: unknown): void
}

/** Decrypts one zone at a time, step by step, so that a zone that is needed at once can go ahead of the rest. */
export class DecryptQueue {
  private requests: Request[] = []
  private hurriedSinceStep = 0
  private readonly worker = serially(() => this.work())

  constructor(private readonly step: (zone: Zone) => Promise<void>) {}

  /** For the screen in view. Zones that are asked for together keep their order. */
  first(zone: Zone): Promise<void> {
    return zone.decryptedTo === null ? Promise.resolve() : this.insert(this.hurriedSinceStep++, zone)
  }

  /** For work behind the screens. It also resolves once it is withdrawn. */
  last(zone: Zone, isWithdrawn?: () => boolean): Promise<void> {
    return zone.decryptedTo === null ? Promise.resolve() : this.insert(this.requests.length, zone, isWithdrawn)
  }

  private insert(place: number, zone: Zone, isWithdrawn?: () => boolean): Promise<void> {
    return new Promise((resolve, reject) => {
      this.requests.splice(place, 0, { zone, isWithdrawn, resolve, reject })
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
      const current = this.requests[0].zone
      this.hurriedSinceStep = 0
      try {
        await this.step(current)
      } catch (error) {
        for (const { reject } of this.remove(({ zone }) => zone === current)) reject(error)
      }
      const finished = this.remove(({ zone, isWithdrawn }) => zone.decryptedTo === null || isWithdrawn?.())
      for (const { resolve } of finished) resolve()
    }
  }
}
