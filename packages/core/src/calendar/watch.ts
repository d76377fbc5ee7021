import { createStore, type StoreApi } from 'zustand/vanilla'
import { shallow } from 'zustand/vanilla/shallow'
import { createDeviceCopy, type CopyServices, type CopyStatus } from '../deviceCopy'
import { createReminders, type ReminderServices, type ReminderStatus, type ReminderTarget } from '../reminders'
import { serially } from '../sync/serially'
import type { VaultState } from '../vault/state'
import { heldCalendars } from './held'

/** Long enough for the screen to draw a save before a pass takes the thread. */
const PASS_DELAY_MS = 50

export interface CalendarStatus {
  reminders: ReminderStatus
  copy: CopyStatus
}

export interface CalendarWatch {
  readonly status: Pick<StoreApi<CalendarStatus>, 'getState' | 'getInitialState' | 'subscribe'>
  /**
   * Resolves once the device matches, and never rejects: see `status`. Call it for what the vault does not see: a
   * return to the foreground, a background task, an answer to a permission prompt.
   */
  reconcile(): Promise<void>
  /** Where a tapped reminder leads. Undefined when it only opens the app. It never rejects. */
  targetOf(reminderId: string): Promise<ReminderTarget | undefined>
  /** Resolves once the device has caught up with the last change, such as an erased account. */
  stop(): Promise<void>
}

function inputsOf(state: VaultState): unknown[] {
  return [state.settings, ...heldCalendars(state).flatMap((calendar) => Object.values(calendar))]
}

/** Keeps the phone's reminders and device calendar true to the vault, from now on. It never asks for a permission. */
export function watchCalendar(services: ReminderServices & CopyServices): CalendarWatch {
  const { vault } = services
  const status = createStore<CalendarStatus>(() => ({ reminders: 'fine', copy: 'fine' }))
  const reminders = createReminders(services)

  function reporting<Name extends keyof CalendarStatus>(
    name: Name,
    pass: () => Promise<CalendarStatus[Name]>
  ): () => Promise<void> {
    return serially(async () => {
      const unloaded = heldCalendars(vault.store.getState()).filter(({ content }) => !content.loaded)
      const loads = await Promise.allSettled(unloaded.map(({ sectionId }) => vault.load(sectionId)))
      const outcome = await pass().catch(() => 'failed')
      const result = loads.some((load) => load.status === 'rejected') ? 'failed' : outcome
      if (status.getState()[name] !== result) status.setState({ [name]: result })
    }).run
  }

  // Queued apart, so that copying hundreds of events never holds up a reminder.
  const passes = [reporting('reminders', reminders.reconcile), reporting('copy', createDeviceCopy(services))]
  let reconciled: unknown[] = []
  let latest: Promise<unknown> = Promise.resolve()
  let timer: ReturnType<typeof setTimeout> | undefined
  let isStopped = false

  const isBehind = (): boolean => !shallow(reconciled, inputsOf(vault.store.getState()))

  async function reconcile(): Promise<void> {
    clearTimeout(timer)
    timer = undefined
    reconciled = inputsOf(vault.store.getState())
    if (!isStopped) latest = Promise.all(passes.map((pass) => pass()))
    await latest
  }

  function reconcileSoon(): void {
    if (timer === undefined && isBehind()) timer = setTimeout(reconcile, PASS_DELAY_MS)
  }

  const unsubscribe = vault.store.subscribe(reconcileSoon)
  reconcileSoon()

  return {
    status,
    reconcile,
    targetOf: (reminderId) => reminders.targetOf(reminderId).catch(() => undefined),
    async stop() {
      unsubscribe()
      const last = isBehind() ? reconcile() : latest
      isStopped = true
      await last
    },
  }
}
