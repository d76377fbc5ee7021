import { z } from 'zod'
import { heldCalendars, type CalendarWords } from '../calendar/heldCalendars'
import { localMemory, type Vault } from '../vault'
import type { Clock, DeviceCalendar, EventDetails } from '../device'
import { inSlices, runAllDespiteErrors } from '../pacing'
import { DAY_MS } from '../time'
import { makerOf, tagOf } from './marker'
import { planCopies, type CopyPlan } from './plan'
import { removeCopies } from './removing'
import { boundsOf, isAnythingCopied, wantedCopies, type CopyFacts } from './wanted'

/**
 * `denied` and `calendarMissing` (none chosen, or the chosen one is gone) come only while some copying is on.
 * `stranded` means that permission was withdrawn after copies were made, so they can be neither changed nor removed.
 */
export type CopyStatus = 'fine' | 'denied' | 'stranded' | 'calendarMissing' | 'failed'

export interface CopyServices {
  vault: Vault
  deviceCalendar: DeviceCalendar
  clock: Clock
  words: CalendarWords
}

/** The stretch of a calendar in which copies may lie, and the tag that this device puts on them. */
const reachSchema = z.object({ from: z.number(), to: z.number(), device: z.string() })
type Reach = z.infer<typeof reachSchema>

/** A reach grows in steps of this size, so that it is seldom stored again, and has a step to spare at each end. */
const REACH_STEP_MS = 90 * DAY_MS

async function widen(
  known: Reach | undefined,
  { now, device }: CopyFacts,
  copies: Iterable<EventDetails>
): Promise<Reach> {
  let [first, last] = [now, now]
  await inSlices(copies, ({ span }) => {
    const { from, to } = boundsOf(span)
    first = Math.min(first, from)
    last = Math.max(last, to)
  })
  return {
    from: Math.min(known?.from ?? Infinity, (Math.floor(first / REACH_STEP_MS) - 1) * REACH_STEP_MS),
    to: Math.max(known?.to ?? -Infinity, (Math.ceil(last / REACH_STEP_MS) + 1) * REACH_STEP_MS),
    device,
  }
}

/** Gives the pass that makes the phone's calendars match the plan. Calls to it must not overlap. */
export function createDeviceCopy({ vault, deviceCalendar, clock, words }: CopyServices): () => Promise<CopyStatus> {
  const memory = localMemory(vault, 'deviceCopy', reachSchema)
  const maker = makerOf(vault.accountId)
  // Read now, because if the first sync finds the account erased the cache is cleared, and nothing else says where the
  // copies are.
  memory.open().catch(() => undefined)

  function factsNow(device: string, hasJustSynced: boolean): CopyFacts {
    const state = vault.store.getState()
    const { settings } = state
    return { now: clock.now(), maker, device, hasJustSynced, calendars: heldCalendars(state), settings, words }
  }

  function carryOut(calendarId: string, plan: CopyPlan): Promise<void> {
    return runAllDespiteErrors([
      ...plan.remove.map((id) => () => deviceCalendar.remove(id)),
      ...plan.update.map((event) => () => deviceCalendar.update(event.id, event)),
      ...plan.create.map((details) => () => deviceCalendar.create(calendarId, details)),
    ])
  }

  async function fill(calendarId: string, hasJustSynced = false): Promise<void> {
    const reaches = await memory.open()
    const known = reaches.get(calendarId)
    const facts = factsNow(known?.device ?? tagOf(vault.newId()), hasJustSynced)
    const wanted = await wantedCopies(facts)
    const reach = await widen(known, facts, wanted.values())
    // Stored first, so that no copy is ever made where the app would not look for it again.
    reaches.set(calendarId, reach)
    await memory.save()
    const plan = await planCopies(facts, wanted, await deviceCalendar.events(calendarId, reach.from, reach.to))
    await carryOut(calendarId, plan)
    if (!plan.needsSync) return
    await vault.sync()
    if (vault.store.getState().syncProblem === null) await fill(calendarId, true)
  }

  async function leave([calendarId, reach]: [string, Reach]): Promise<void> {
    await removeCopies(deviceCalendar, maker, calendarId, reach)
    const reaches = await memory.open()
    reaches.delete(calendarId)
    await memory.save()
  }

  return async () => {
    const reaches = await memory.open()
    const state = vault.store.getState()
    const isOn = isAnythingCopied(heldCalendars(state), state.settings)
    if (!isOn && reaches.size === 0) return 'fine'
    if ((await deviceCalendar.permission()) !== 'granted') return reaches.size > 0 ? 'stranded' : 'denied'

    const writable = (await deviceCalendar.calendars()).map(({ id }) => id)
    const chosen = writable.filter((id) => isOn && id === state.settings.calendarId)
    // A calendar that is missing stays remembered: it may come back with its account, copies and all.
    const former = [...reaches].filter(([id]) => writable.includes(id) && !chosen.includes(id))
    await runAllDespiteErrors([...former.map((entry) => () => leave(entry)), ...chosen.map((id) => () => fill(id))])
    return isOn && chosen.length === 0 ? 'calendarMissing' : 'fine'
  }
}
