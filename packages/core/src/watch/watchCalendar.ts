import { createStore, type StoreApi } from 'zustand/vanilla'
import { shallow } from 'zustand/vanilla/shallow'
import { withdrawChangeAlert } from '../alerts'
import { createDeviceCopy, type CopyServices, type CopyStatus } from '../deviceCopy'
import { serially, type SerialTask } from '../pacing'
import {
  createReminders,
  ringingSections,
  type ReminderServices,
  type ReminderStatus,
  type ReminderTarget,
} from '../reminders'
import { MINUTE_MS } from '../time'
import type { VaultState } from '../state'
import { heldCalendars } from '../calendar/heldCalendars'
import { dropStaleChoices } from './staleChoices'

/** Long enough for the screen to draw a save before a pass takes the thread. */
const PASS_DELAY_MS = 50
/**
 * The passes repeat even when nothing changes: reminders that have rung make room for later ones, and a pass that
 * failed needs another try.
 */
const REMINDER_REPEAT_MS = MINUTE_MS
const COPY_REPEAT_MS = 15 * MINUTE_MS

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

function copyInputsOf(state: VaultState): unknown[] {
  return [state.settings, ...heldCalendars(state).flatMap((calendar) => Object.values(calendar))]
}

function inputsOf(state: VaultState): unknown[] {
  return [state.settings, ...ringingSections(state).flatMap((held) => Object.values(held))]
}

/** Keeps the phone's reminders and device calendar true to the vault, from now on. It never asks for a permission. */
export function watchCalendar(services: ReminderServices & CopyServices): CalendarWatch {
  const { vault } = services
  const status = createStore<CalendarStatus>(() => ({ reminders: 'fine', copy: 'fine' }))
  const reminders = createReminders(services)

  function reporting<Name extends keyof CalendarStatus>(
    name: Name,
    pass: () => Promise<CalendarStatus[Name]>
  ): SerialTask {
    return serially(async () => {
      const unloaded = ringingSections(vault.store.getState()).filter(
        ({ section, content }) => !content.loaded && (name === 'reminders' || section.kind === 'calendar')
      )
      const turn = name === 'reminders' ? 'firstPart' : 'last'
      const loads = await Promise.allSettled(unloaded.map(({ section }) => vault.load(section.id, turn)))
      const outcome = await pass().catch(() => 'failed')
      const result = name === 'reminders' && loads.some((load) => load.status === 'rejected') ? 'failed' : outcome
      if (status.getState()[name] !== result) status.setState({ [name]: result })
    })
  }

  // Queued apart, so that copying hundreds of events never holds up a reminder.
  const remind = reporting('reminders', reminders.reconcile)
  const copy = reporting('copy', createDeviceCopy(services))
  // If it fails, the next pass tries again.
  const tidyAlert = serially(() => withdrawChangeAlert(services).catch(() => undefined))
  const passes = [remind, copy, tidyAlert]
  const repeats = [setInterval(remind.run, REMINDER_REPEAT_MS), setInterval(copy.run, COPY_REPEAT_MS)]
  const settingsAtLaunch = vault.store.getState().settings
  let tidied: Promise<void> | undefined
  let reconciled: unknown[] = []
  let copied: unknown[] = []
  let timer: ReturnType<typeof setTimeout> | undefined
  let isStopped = false

  const isBehind = (): boolean => !shallow(reconciled, inputsOf(vault.store.getState()))

  async function run(chosen: SerialTask[]): Promise<void> {
    clearTimeout(timer)
    timer = undefined
    reconciled = inputsOf(vault.store.getState())
    copied = copyInputsOf(vault.store.getState())
    if (isStopped) return
    await Promise.all(chosen.map((pass) => pass.run()))
    if (ringingSections(vault.store.getState()).some(({ content }) => !content.loaded)) return
    await (tidied ??= dropStaleChoices(vault, settingsAtLaunch).catch(() => undefined))
  }

  const reconcile = (): Promise<void> => run(passes)
  // Ticking a chore is no reason to read the phone's whole calendar again.
  const catchUp = (): Promise<void> =>
    run(shallow(copied, copyInputsOf(vault.store.getState())) ? [remind, tidyAlert] : passes)

  function reconcileSoon(): void {
    if (timer === undefined && isBehind()) timer = setTimeout(catchUp, PASS_DELAY_MS)
  }

  const unsubscribe = vault.store.subscribe(reconcileSoon)
  const stopFollowingNews = vault.history.store.subscribe(() => void tidyAlert.run())
  reconcileSoon()

  return {
    status,
    reconcile,
    targetOf: (reminderId) => reminders.targetOf(reminderId).catch(() => undefined),
    async stop() {
      unsubscribe()
      stopFollowingNews()
      for (const repeat of repeats) clearInterval(repeat)
      const last = isBehind() ? reconcile() : Promise.all(passes.map((pass) => pass.settled()))
      isStopped = true
      await last
    },
  }
}
