import type { Notifier, ScheduledReminder } from '@tendfold/core/device'
import { createStore } from 'zustand/vanilla'
import { clock } from './clock'
import { askPermission, currentPermission } from './permissions'
import { phoneState } from './phoneStorage'

/** iOS keeps only the 64 soonest notifications, and silently drops the rest. */
const MAX_PENDING = 64
const RINGS_AT_ONCE_MS = 5000

interface ReminderState {
  /** Soonest first. */
  pending: ScheduledReminder[]
  delivered: ScheduledReminder[]
  /** A tap that the app has not heard of yet, as when it starts the app. */
  unheardTap: string | null
}

export const reminderState = phoneState<ReminderState>('reminders', { pending: [], delivered: [], unheardTap: null })
export const bannerState = createStore<{ ringing: ScheduledReminder | null }>(() => ({ ringing: null }))

const openListeners = new Set<(id: string) => void>()

const without = (reminders: ScheduledReminder[], id: string): ScheduledReminder[] =>
  reminders.filter((reminder) => reminder.id !== id)

function cancel(id: string): void {
  reminderState.setState(({ pending }) => ({ pending: without(pending, id) }))
}

function dismiss(id: string): void {
  reminderState.setState(({ delivered }) => ({ delivered: without(delivered, id) }))
  if (bannerState.getState().ringing?.id === id) bannerState.setState({ ringing: null })
}

function ring(reminder: ScheduledReminder): void {
  cancel(reminder.id)
  if (currentPermission('notifications') !== 'granted') return
  reminderState.setState(({ delivered }) => ({ delivered: [...without(delivered, reminder.id), reminder] }))
  bannerState.setState({ ringing: reminder })
}

export function ringDueReminders(): void {
  const { pending } = reminderState.getState()
  pending.filter(({ at }) => at <= clock.now()).forEach(ring)
}

export function recordTap(id: string): void {
  if (!reminderState.getState().delivered.some((reminder) => reminder.id === id)) {
    throw new Error('Only a reminder that has rung can be tapped')
  }
  dismiss(id)
  reminderState.setState({ unheardTap: id })
}

export function reportTap(): void {
  const { unheardTap } = reminderState.getState()
  if (unheardTap === null || openListeners.size === 0) return
  reminderState.setState({ unheardTap: null })
  for (const listener of [...openListeners]) listener(unheardTap)
}

export const notifier: Notifier = {
  async schedule(id, at, title) {
    if (!Number.isFinite(at)) throw new RangeError('A reminder needs a valid time')
    const reminder = { id, at, title }
    if (at - clock.now() < RINGS_AT_ONCE_MS) return ring(reminder)
    reminderState.setState(({ pending }) => ({
      pending: [...without(pending, id), reminder].sort((a, b) => a.at - b.at).slice(0, MAX_PENDING),
    }))
  },
  cancel: async (id) => cancel(id),
  async scheduled() {
    // The browser's timer can be late, and the app would cancel a reminder that a phone had already rung.
    ringDueReminders()
    return structuredClone(reminderState.getState().pending)
  },
  delivered: async () => reminderState.getState().delivered.map(({ id }) => id),
  dismiss: async (id) => dismiss(id),
  permission: async () => currentPermission('notifications'),
  requestPermission: async () => askPermission('notifications'),
  onOpen(listener) {
    openListeners.add(listener)
    reportTap()
    return () => void openListeners.delete(listener)
  },
}
