import { z } from 'zod'
import { heldCalendars, type CalendarWords } from '../calendar/held'
import { localMemory } from '../calendar/localMemory'
import { runEvery } from '../calendar/passes'
import type { Clock, DeviceCalendar, EventDetails } from '../device'
import { DAY_MS } from '../time'
import type { Vault } from '../vault/vault'
import { makerOf, readMarker } from './marker'
import { planCopies } from './plan'
import { boundsOf, isAnythingCopied, wantedCopies, type CopyFacts } from './wanted'

/** `denied` and `calendarMissing` (none chosen, or the chosen one is gone) come only while some copying is on. */
export type CopyStatus = 'fine' | 'denied' | 'calendarMissing' | 'failed'

export interface CopyServices {
  vault: Vault
  deviceCalendar: DeviceCalendar
  clock: Clock
  words: CalendarWords
}

/** The stretch of a calendar in which copies may lie. */
const reachSchema = z.object({ from: z.number(), to: z.number() })
type Reach = z.infer<typeof reachSchema>

/** A reach grows in steps of this size, so that it is seldom stored again, and has a step to spare at each end. */
const REACH_STEP_MS = 90 * DAY_MS

function widen(known: Reach | undefined, now: number, copies: Iterable<EventDetails>): Reach {
  let [first, last] = [now, now]
  for (const { span } of copies) {
    const { from, to } = boundsOf(span)
    first = Math.min(first, from)
    last = Math.max(last, to)
  }
  return {
    from: Math.min(known?.from ?? Infinity, (Math.floor(first / REACH_STEP_MS) - 1) * REACH_STEP_MS),
    to: Math.max(known?.to ?? -Infinity, (Math.ceil(last / REACH_STEP_MS) + 1) * REACH_STEP_MS),
  }
}

/** Gives the pass that makes the phone's calendars match the plan. Calls to it must not overlap. */
export function createDeviceCopy({ vault, deviceCalendar, clock, words }: CopyServices): () => Promise<CopyStatus> {
  const memory = localMemory(vault, 'deviceCopy', reachSchema)
  const maker = makerOf(vault.accountId)

  async function fill(calendarId: string, facts: CopyFacts): Promise<void> {
    const reaches = await memory.open()
    const wanted = wantedCopies(facts)
    const reach = widen(reaches.get(calendarId), facts.now, wanted.values())
    // Stored first, so that no copy is ever made where the app would not look for it again.
    reaches.set(calendarId, reach)
    await memory.save()
    const plan = planCopies(facts, wanted, await deviceCalendar.events(calendarId, reach.from, reach.to))
    await runEvery([
      ...plan.remove.map((id) => () => deviceCalendar.remove(id)),
      ...plan.update.map((event) => () => deviceCalendar.update(event.id, event)),
      ...plan.create.map((details) => () => deviceCalendar.create(calendarId, details)),
    ])
  }

  async function leave([calendarId, { from, to }]: [string, Reach]): Promise<void> {
    const events = await deviceCalendar.events(calendarId, from, to)
    const own = events.filter(({ notes }) => readMarker(notes)?.maker === maker)
    await runEvery(own.map((event) => () => deviceCalendar.remove(event.id)))
    const reaches = await memory.open()
    reaches.delete(calendarId)
    await memory.save()
  }

  return async () => {
    const reaches = await memory.open()
    const state = vault.store.getState()
    const facts = { now: clock.now(), maker, calendars: heldCalendars(state), settings: state.settings, words }
    const isOn = isAnythingCopied(facts)
    if (!isOn && reaches.size === 0) return 'fine'
    if ((await deviceCalendar.permission()) !== 'granted') return isOn ? 'denied' : 'fine'

    const writable = (await deviceCalendar.calendars()).map(({ id }) => id)
    const chosen = writable.filter((id) => isOn && id === state.settings.calendarId)
    // A calendar that is missing stays remembered: it may come back with its account, copies and all.
    const former = [...reaches].filter(([id]) => writable.includes(id) && !chosen.includes(id))
    await runEvery([...former.map((entry) => () => leave(entry)), ...chosen.map((id) => () => fill(id, facts))])
    return isOn && chosen.length === 0 ? 'calendarMissing' : 'fine'
  }
}
