import { heldCalendars, type CalendarWords } from '../calendar/held'
import { localMemory } from '../calendar/localMemory'
import { runEvery } from '../calendar/passes'
import type { Clock, Notifier } from '../device'
import { MINUTE_MS } from '../time'
import type { Vault } from '../vault/vault'
import { ledgerEntrySchema, spentEntries, type ReminderTarget } from './ledger'
import { planReminders, type PlannedReminder } from './plan'

/** `notAsked` and `denied` come only when there is something to ring. */
export type ReminderStatus = 'fine' | 'notAsked' | 'denied' | 'failed'

/** How long the system may sit on a reminder that is due before the app rings it. */
const PATIENCE_MS = MINUTE_MS

export interface ReminderServices {
  vault: Vault
  notifier: Notifier
  clock: Clock
  words: CalendarWords
}

export interface Reminders {
  /** Makes the phone's reminders match the plan. Calls must not overlap. */
  reconcile(): Promise<ReminderStatus>
  targetOf(reminderId: string): Promise<ReminderTarget | undefined>
}

export function createReminders({ vault, notifier, clock, words }: ReminderServices): Reminders {
  const memory = localMemory(vault, 'reminders', ledgerEntrySchema)

  async function reconcile(): Promise<ReminderStatus> {
    const [ledger, permission, waiting, delivered] = await Promise.all([
      memory.open(),
      notifier.permission(),
      notifier.scheduled(),
      notifier.delivered(),
    ])
    const now = clock.now()
    const state = vault.store.getState()
    const scheduled = new Map(waiting.map((reminder) => [reminder.id, reminder]))
    const facts = {
      now,
      calendars: heldCalendars(state),
      settings: state.settings,
      words,
      ledger,
      scheduled,
      delivered,
    }
    const { wanted, dismiss, postponed } = planReminders(facts)

    const isInPlace = ({ id, at, title }: PlannedReminder): boolean => {
      const held = scheduled.get(id)
      return held?.at === at && held.title === title && now - at < PATIENCE_MS
    }
    const toKeep = permission === 'granted' ? wanted : wanted.filter(isInPlace)
    const keptIds = new Set(toKeep.map(({ id }) => id))

    async function cancel(id: string): Promise<void> {
      await notifier.cancel(id)
      ledger.delete(id)
    }

    async function keep(reminder: PlannedReminder): Promise<void> {
      if (!isInPlace(reminder)) await notifier.schedule(reminder.id, reminder.at, reminder.title)
      if (reminder.entry) ledger.set(reminder.id, reminder.entry)
    }

    for (const [id, entry] of postponed) ledger.set(id, entry)
    for (const id of spentEntries(ledger, now, new Set([...scheduled.keys(), ...delivered]))) ledger.delete(id)
    await runEvery([
      ...dismiss.map((id) => () => notifier.dismiss(id)),
      // Cancelling comes first, to stay under the system's limit.
      ...waiting.filter(({ id }) => !keptIds.has(id)).map((reminder) => () => cancel(reminder.id)),
      ...toKeep.map((reminder) => () => keep(reminder)),
      memory.save,
    ])
    if (permission === 'granted' || wanted.length === 0) return 'fine'
    return permission === 'denied' ? 'denied' : 'notAsked'
  }

  return { reconcile, targetOf: async (reminderId) => (await memory.open()).get(reminderId) }
}
