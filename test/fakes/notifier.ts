import type { Clock, Notifier, ScheduledReminder } from '@tendfold/core/device'
import { FakePermission } from './permission'

const IOS_LIMIT = 64
const AT_ONCE_MS = 5_000

/** Keeps reminders in memory, within a phone's limits. Time alone rings nothing: `fireDue` plays the system. */
export class FakeNotifier extends FakePermission implements Notifier {
  /** Soonest first. */
  waiting: ScheduledReminder[] = []
  /** What has rung and is still on the screen. */
  showing: ScheduledReminder[] = []
  /** Every ring so far, in order. */
  readonly rung: ScheduledReminder[] = []
  /** How many calls asked for a change. */
  writes = 0
  /** Set it to play an Android phone. */
  switchedOnAt?: () => number
  private readonly listeners = new Set<(id: string) => void>()
  private launchingTap: string | undefined

  constructor(private readonly clock: Pick<Clock, 'now'>) {
    super()
  }

  async schedule(id: string, at: number, title: string) {
    await this.cancel(id)
    if (at < this.clock.now() + AT_ONCE_MS) return this.ring({ id, at, title })
    this.waiting = [...this.waiting, { id, at, title }]
      .sort((first, second) => first.at - second.at)
      .slice(0, IOS_LIMIT)
  }

  async cancel(id: string) {
    this.writes++
    this.waiting = this.waiting.filter((reminder) => reminder.id !== id)
  }

  async scheduled() {
    return structuredClone(this.waiting)
  }

  async delivered() {
    return this.showing.map(({ id }) => id)
  }

  async dismiss(id: string) {
    this.writes++
    this.hide(id)
  }

  onOpen(listener: (id: string) => void) {
    this.listeners.add(listener)
    if (this.launchingTap) listener(this.launchingTap)
    this.launchingTap = undefined
    return () => void this.listeners.delete(listener)
  }

  fireDue() {
    const due = this.waiting.filter(({ at }) => at <= this.clock.now())
    this.waiting = this.waiting.slice(due.length)
    for (const reminder of due) this.ring(reminder)
  }

  tap(id: string) {
    this.hide(id)
    if (this.listeners.size === 0) this.launchingTap = id
    for (const listener of this.listeners) listener(id)
  }

  private hide(id: string) {
    this.showing = this.showing.filter((reminder) => reminder.id !== id)
  }

  private ring(reminder: ScheduledReminder) {
    if (this.access !== 'granted') return
    this.hide(reminder.id)
    this.showing.push(reminder)
    this.rung.push(reminder)
  }
}
