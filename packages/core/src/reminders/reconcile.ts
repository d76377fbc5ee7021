import { CHANGE_ALERT_ID } from '../alerts'
import { localMemory, type Vault } from '../vault'
import type { Clock, Notifier } from '../device'
import { runAllDespiteErrors } from '../pacing'
import { datedSections, type DatedSection } from '../schedule'
import type { VaultState } from '../state'
import { MINUTE_MS } from '../time'
import { ledgerLineSchema, markRung, reviewLedger, setDoubt, targetOfLine, type ReminderTarget } from './ledger'
import { planReminders, type PlannedReminder } from './plan'
import type { ReminderWords } from './titles'

/** `notAsked` and `denied` come only when there is something to ring. */
export type ReminderStatus = 'fine' | 'notAsked' | 'denied' | 'failed'

/** How long the system may sit on a reminder that is due before the app rings it. */
const PATIENCE_MS = MINUTE_MS

export interface ReminderServices {
  vault: Vault
  notifier: Notifier
  clock: Clock
  words: ReminderWords
}

export interface Reminders {
  /** Makes the phone's reminders match the plan. Calls must not overlap. */
  reconcile(): Promise<ReminderStatus>
  targetOf(reminderId: string): Promise<ReminderTarget | undefined>
}

/** The sections that can ring. A vault that has been closed has none, so its reminders go. */
export const ringingSections = (state: VaultState): DatedSection[] => (state.closed ? [] : datedSections(state))

export function createReminders({ vault, notifier, clock, words }: ReminderServices): Reminders {
  const memory = localMemory(vault, 'reminders', ledgerLineSchema)

  async function reconcile(): Promise<ReminderStatus> {
    const [ledger, permission, waiting, delivered] = await Promise.all([
      memory.open(),
      notifier.permission(),
      notifier.scheduled(),
      notifier.delivered().then((ids) => ids.filter((id) => id !== CHANGE_ALERT_ID)),
    ])
    const now = clock.now()
    const state = vault.store.getState()
    const scheduled = new Map(waiting.map((reminder) => [reminder.id, reminder]))
    reviewLedger(ledger, { now, scheduled, delivered, switchedOnAt: notifier.switchedOnAt?.() })
    const facts = {
      now,
      timeZone: clock.timeZone(),
      accountId: vault.accountId,
      idSalt: vault.idSalt,
      sections: ringingSections(state),
      settings: state.settings,
      words,
      ledger,
      scheduled,
      delivered,
    }
    const { wanted, dismiss, noted } = planReminders(facts)

    const isInPlace = ({ id, at, title }: PlannedReminder): boolean => {
      const held = scheduled.get(id)
      return held?.at === at && held.title === title && now - at < PATIENCE_MS
    }
    const mayRing = permission === 'granted'
    const toKeep = mayRing ? wanted : wanted.filter(isInPlace)
    const keptIds = new Set(toKeep.map(({ id }) => id))
    const toCancel = [...scheduled.keys()].filter((id) => !keptIds.has(id))

    async function cancel(id: string): Promise<void> {
      await notifier.cancel(id)
      ledger.delete(id)
    }

    async function keep(reminder: PlannedReminder): Promise<void> {
      if (!isInPlace(reminder)) await notifier.schedule(reminder.id, reminder.at, reminder.title)
      if (reminder.line && mayRing) ledger.set(reminder.id, reminder.line)
    }

    for (const [id, line] of noted) ledger.set(id, line)
    for (const id of toCancel) setDoubt(ledger, id, true)
    for (const reminder of toKeep) {
      // Until the system takes the new title, it holds the old one.
      const named = !isInPlace(reminder) && ledger.get(reminder.id)?.named
      if (reminder.line) ledger.set(reminder.id, named ? { ...reminder.line, named } : reminder.line)
      setDoubt(ledger, reminder.id, !mayRing || !isInPlace(reminder))
    }
    await runAllDespiteErrors([
      // Stored before and after, since the app can be stopped between any two of these steps.
      memory.save,
      ...dismiss.map((id) => () => notifier.dismiss(id)),
      // Cancelling comes first, to stay under the system's limit.
      ...toCancel.map((id) => () => cancel(id)),
      ...toKeep.map((reminder) => () => keep(reminder)),
      memory.save,
    ])
    if (mayRing || wanted.length === 0) return 'fine'
    return permission === 'denied' ? 'denied' : 'notAsked'
  }

  async function targetOf(reminderId: string): Promise<ReminderTarget | undefined> {
    const ledger = await memory.open()
    markRung(ledger, reminderId)
    const line = ledger.get(reminderId)
    return line && targetOfLine(line)
  }

  return { reconcile, targetOf }
}
