import type { Dates, FormerRepeat, KindItem, Progress } from '../items'
import type { Rule } from '../repeats'
import { addDays, type Day, type WallClock } from '../time'
import type { EntryState } from './entry'
import { DAWN, Turns, type Turn } from './turns'

export const formerRepeatsOf = ({ data }: KindItem): FormerRepeat[] => (data.formerRepeats ?? []) as FormerRepeat[]

/** An item's dates together with their turns. It says what is due, and never walks through the settled past. */
export class ItemSeries {
  readonly turns: Turns
  readonly days: Rule
  private readonly isChore: boolean

  constructor(
    readonly id: string,
    readonly title: string,
    readonly item: KindItem,
    readonly dates: Dates,
    turns: readonly Turn[]
  ) {
    this.turns = new Turns(turns, dates, dates.progressOn ? [] : formerRepeatsOf(item))
    this.days = dates.days ?? this.turns.days
    this.isChore = dates.settles === 'together' && !dates.progressOn
  }

  progressOn(day: Day): Progress | undefined {
    return this.dates.progressOn && this.days.includes(day) ? this.dates.progressOn(day) : this.turns.on(day)?.data
  }

  stateOn(day: Day, now: WallClock): EntryState {
    const status = this.progressOn(day)?.status
    if (status && status !== 'open') return status
    if (!this.hasCome(day, now)) return 'open'
    if (this.isChore && day !== this.standIn(now)) return 'missed'
    if (this.missedSince(day, now)) return 'overdue'
    if (day === now.day && (this.dates.due?.time ?? now.time) === now.time) return 'open'
    return this.isAutomatic(day) ? 'done' : 'overdue'
  }

  /** For a chore's date that is today or past, the first earlier one that is still not settled. */
  missedSince(day: Day, now: WallClock): Day | undefined {
    const first = this.isChore && day <= now.day ? this.unsettled(now).next().value : undefined
    return first && first < day ? first : undefined
  }

  /** The dates that are overdue or still to come, in order. It may never end. */
  *outstanding(now: WallClock): Generator<Day, void> {
    if (this.isChore) return yield* this.unsettled(now, this.standIn(now) ?? now.day)
    if (this.dates.settles === 'automatically') return yield* this.unsettled(now, now.day)
    const settled = this.settledThrough(now)
    const reopened = this.turns.openDates.filter((day) => day <= settled && this.days.includes(day))
    for (const days of [reopened, this.unsettled(now)]) for (const day of days) if (!this.isAutomatic(day)) yield day
  }

  /** What a turn that ticks or skips this date at `now` should hold as its `settlesThrough`. */
  reachOf(date: Day, status: Progress['status'], now: WallClock): Day | undefined {
    if (status === 'open' || !this.dates.due?.repeat) return undefined
    if (this.isChore) {
      if (this.hasCome(date, now)) return date
      // Skipping next week says nothing about what is overdue now.
      return status === 'done' || date === now.day ? (this.dueBefore(now).next().value ?? undefined) : undefined
    }
    // It stops short of today, since a change of days can still put new dates from today on.
    const last = date < now.day ? date : addDays(now.day, -1)
    for (const day of this.unsettled(now)) {
      if (day > last) break
      if (day !== date && !this.turns.on(day) && !this.isAutomatic(day)) return addDays(day, -1)
    }
    return last
  }

  /** Whether its day, and its time if it has one, has come. */
  private hasCome(day: Day, now: WallClock): boolean {
    return day === now.day ? (this.dates.due?.time ?? now.time) <= now.time : day < now.day
  }

  private isOpen(day: Day): boolean {
    return (this.progressOn(day)?.status ?? 'open') === 'open'
  }

  private isAutomatic(day: Day): boolean {
    return this.dates.settles === 'automatically' || !!this.turns.former.find(({ until }) => day <= until)?.automatic
  }

  /** A single day stays due wherever it is put, even among dates that were settled while its item repeated. */
  private settledThrough(now: WallClock): Day {
    return this.dates.due?.repeat ? this.turns.settledThrough(now.day) : DAWN
  }

  /** The dates that have come, latest first. */
  private dueBefore(now: WallClock): Generator<Day, void> {
    return this.days.walk(this.hasCome(now.day, now) ? now.day : addDays(now.day, -1), -1)
  }

  /** The dates after the settled past that nobody has ticked or skipped, in order. It may never end. */
  private *unsettled(now: WallClock, from: Day = DAWN): Generator<Day, void> {
    const settled = this.settledThrough(now)
    for (const day of this.days.walk(from > settled ? from : settled, 1))
      if (day > settled && this.isOpen(day)) yield day
  }

  /** Of a chore's dates that are due and not done, the latest. It stands for them all. */
  private standIn(now: WallClock): Day | undefined {
    const settled = this.settledThrough(now)
    for (const day of this.dueBefore(now)) {
      if (day <= settled) break
      if (this.isOpen(day)) return day
    }
    return undefined
  }
}
