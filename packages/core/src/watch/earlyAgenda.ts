import { z } from 'zod'
import { createStore, type StoreApi } from 'zustand/vanilla'
import type { Clock } from '../device/index'
import { localMemory, type Vault } from '../vault'
import { nextOccurrences } from '../calendar/agenda'
import type { Occurrence } from '../calendar/occurrence'
import { heldCalendars } from '../calendar/heldCalendars'

/** A smaller Calendar is decrypted before anyone can tap their way to it. */
export const LONG_CALENDAR_RECORDS = 500
const OCCURRENCES_AHEAD = 30

/** The appointments that came next when the app last ran. They are known to be complete only up to `until`. */
const aheadSchema = z.object({ appointmentIds: z.array(z.string()), until: z.number() })

/** Lets a long Calendar show what is next while its history is still being decrypted. */
export interface EarlyAgenda {
  /** The next occurrences, by section id, of calendars that are not `loaded`. For showing only. */
  readonly store: StoreApi<Record<string, Occurrence[]>>
  /** Notes which appointments the next launch should read first. It never rejects. */
  remember(): Promise<void>
}

export function createEarlyAgenda(vault: Vault, clock: Clock): EarlyAgenda {
  const memory = localMemory(vault, 'headStart', aheadSchema)
  const store = createStore<Record<string, Occurrence[]>>(() => ({}))

  async function recall(): Promise<void> {
    for (const [sectionId, { appointmentIds, until }] of await memory.open()) {
      const next = nextOccurrences(await vault.peek(sectionId, appointmentIds), clock.now(), OCCURRENCES_AHEAD)
      store.setState({ [sectionId]: next.filter(({ startAt }) => startAt <= until) })
    }
  }

  async function remember(): Promise<void> {
    const notes = await memory.open()
    const calendars = new Map(heldCalendars(vault.store.getState()).map((held) => [held.sectionId, held.content]))
    const stillOpening = Object.entries(store.getState()).filter(([id]) => calendars.get(id)?.loaded === false)
    store.setState(Object.fromEntries(stillOpening), true)
    for (const id of notes.keys()) if (calendars.get(id)?.loaded !== false) notes.delete(id)
    for (const [id, content] of calendars) {
      if (!content.loaded || content.entries.size < LONG_CALENDAR_RECORDS) continue
      const next = nextOccurrences(content, clock.now(), OCCURRENCES_AHEAD)
      const appointmentIds = [...new Set(next.map(({ appointment }) => appointment.id))]
      notes.set(id, { appointmentIds, until: next.at(-1)?.startAt ?? 0 })
    }
    await memory.save()
  }

  // If either fails, the Calendar only takes longer to show.
  const recalled = recall().catch(() => undefined)
  return { store, remember: () => recalled.then(remember).catch(() => undefined) }
}
