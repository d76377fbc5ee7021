import {
  KINDS,
  KIND_NAMES,
  findKindItem,
  groupBy,
  itemsOfType,
  memoize,
  titleOf,
  type Dates,
  type FormerRepeat,
  type Item,
  type KindItem,
  type KindName,
  type Progress,
  type SectionContent,
} from '../items'
import { readPattern, type Rule } from '../repeats'
import { addDays, weekStart, type Day, type WallClock } from '../time'
import { dueDays } from './dueDays'
import type { EntryState } from './entry'

type Turn = Item<'turn'>

const NO_TURNS: readonly Turn[] = []
/** Before any day that can be typed. */
const DAWN = '0001-01-01'
/** How far after a change of days a turn is still looked at, to see whether it lost its date. */
const CARRIED_WITHIN_DAYS = 366

/** An item's dates together with their turns. It says what is due, and never walks through the settled past. */
export class ItemSeries {
  readonly days: Rule
  private readonly turnsByDate = new Map<Day, Turn>()
  private readonly former: readonly FormerRepeat[]
  private settledThrough: Day = DAWN
  /** The turn that was ticked or skipped most recently. */
  readonly lastSettled?: Turn

  constructor(
    readonly id: string,
    readonly title: string,
    readonly item: KindItem,
    readonly dates: Dates,
    readonly turns: readonly Turn[]
  ) {
    for (const turn of turns) {
      const { originalDate, status, settlesThrough = DAWN, doneAt = 0 } = turn.data
      // A date has two turns only if two phones gave its item different salts. Every phone must pick the same one.
      if (turn.id > (this.turnsByDate.get(originalDate)?.id ?? '')) this.turnsByDate.set(originalDate, turn)
      if (status === 'open') continue
      if (settlesThrough > this.settledThrough) this.settledThrough = settlesThrough
      if (doneAt >= (this.lastSettled?.data.doneAt ?? 0)) this.lastSettled = turn
    }
    // A repeat that was changed before anyone had used it was a mistake, and leaves nothing due.
    const wasUsed = ({ automatic, until }: FormerRepeat): boolean =>
      automatic || turns.some(({ data }) => data.status !== 'open' && data.originalDate <= until)
    const former = dates.progressOn ? [] : ((item.data.formerRepeats ?? []) as FormerRepeat[])
    this.former = former.filter(wasUsed)
    this.days = dueDays(dates.due, this.former)
    this.carryTurns(former.at(-1)?.until)
  }

  /** A date that was paid ahead, skipped or taken stays so when it moves within its week or month. */
  private carryTurns(changedAfter: Day | undefined): void {
    const { due } = this.dates
    const pattern = changedAfter && due?.repeat && readPattern(due.repeat.rule, due.day)
    if (!pattern || pattern.unit === 'day') return
    const periodOf = (day: Day): Day =>
      pattern.unit === 'week' ? weekStart(day, pattern.weekStart) : `${day.slice(0, 7)}-01`
    const horizon = addDays(changedAfter, CARRIED_WITHIN_DAYS)
    for (const date of this.datesWithTurns(changedAfter)) {
      const turn = this.turnsByDate.get(date)
      if (!turn || date > horizon || this.days.includes(date)) continue
      const day = this.days.walk(periodOf(date), 1).next().value
      if (!day || day <= changedAfter || periodOf(day) !== periodOf(date) || this.turnsByDate.has(day)) continue
      // A day that the former repeat had too is no new home: Monday's skip must not land on Thursday's chore.
      if (dueDays(this.formerDue(), []).includes(day)) continue
      this.turnsByDate.set(day, turn).delete(date)
    }
  }

  private formerDue(): Dates['due'] {
    const last = (this.item.data.formerRepeats as FormerRepeat[] | undefined)?.at(-1)
    return last && { day: last.from, repeat: last.repeat }
  }

  /** The dates after this day that have a turn, in order. The item may no longer be due on some of them. */
  datesWithTurns(after: Day = DAWN): Day[] {
    return [...this.turnsByDate.keys()].filter((day) => day > after).sort()
  }

  turnOn(day: Day): Turn | undefined {
    return this.turnsByDate.get(day)
  }

  progressOn(day: Day): Progress | undefined {
    return this.dates.progressOn && this.days.includes(day) ? this.dates.progressOn(day) : this.turnOn(day)?.data
  }

  private hasPassed(day: Day, now: WallClock): boolean {
    const time = this.dates.due?.time
    return day === now.day ? time !== undefined && time < now.time : day < now.day
  }

  private isAutomatic(day: Day): boolean {
    return this.dates.settles === 'automatically' || !!this.former.find(({ until }) => day <= until)?.automatic
  }

  /** The latest date whose day, and time if it has one, has come. */
  lastDue(now: WallClock): Day | undefined {
    const isEarly = (this.dates.due?.time ?? '') > now.time
    return this.days.walk(isEarly ? addDays(now.day, -1) : now.day, -1).next().value ?? undefined
  }

  /** The dates after the settled past that nobody has ticked or skipped, in order. It may never end. */
  private *unsettled(from: Day = DAWN): Generator<Day, void> {
    const start = from > this.settledThrough || !this.dates.due?.repeat ? from : addDays(this.settledThrough, 1)
    for (const day of this.days.walk(start, 1)) if (this.isOpen(day)) yield day
  }

  private isOpen(day: Day): boolean {
    return (this.progressOn(day)?.status ?? 'open') === 'open'
  }

  /** Of a chore's dates that are due and not done, the latest. It stands for them all. */
  private standIn(now: WallClock): Day | undefined {
    for (const day of this.days.walk(this.lastDue(now) ?? DAWN, -1)) {
      if (day <= this.settledThrough) break
      if (this.isOpen(day)) return day
    }
    return undefined
  }

  private get isChore(): boolean {
    return this.dates.settles === 'together' && !this.dates.progressOn
  }

  stateOn(day: Day, now: WallClock): EntryState {
    const status = this.progressOn(day)?.status
    if (status && status !== 'open') return status
    if (day > now.day) return 'open'
    if (this.isChore) {
      if (day > (this.lastDue(now) ?? DAWN)) return 'open'
      if (day !== this.standIn(now)) return 'missed'
      if (this.missedSince(day, now)) return 'overdue'
    }
    if (!this.hasPassed(day, now)) return 'open'
    if (this.isAutomatic(day)) return 'done'
    return status || day > this.settledThrough || !this.dates.due?.repeat ? 'overdue' : 'missed'
  }

  /** For a chore's date that is today or past, the first earlier one that is still not settled. */
  missedSince(day: Day, now: WallClock): Day | undefined {
    const first = this.isChore && day <= now.day ? this.unsettled().next().value : undefined
    return first && first < day ? first : undefined
  }

  private reopenedDates?: Day[]

  /** Dates in the settled past whose own turn is open, because a payment was taken back or the date only taken. */
  private reopened(): Day[] {
    if (!this.dates.due?.repeat) return []
    return (this.reopenedDates ??= this.turns
      .filter(({ data }) => data.status === 'open')
      .map(({ data }) => data.originalDate)
      .filter((day) => day <= this.settledThrough && this.isOpen(day) && this.days.includes(day))
      .sort())
  }

  /** The dates that are overdue or still to come, in order. It may never end. */
  *outstanding(now: WallClock): Generator<Day, void> {
    if (this.isChore) return yield* this.unsettled(this.standIn(now) ?? now.day)
    const walks =
      this.dates.settles === 'automatically' ? [this.unsettled(now.day)] : [this.reopened(), this.unsettled()]
    for (const walk of walks) for (const day of walk) if (this.stateOn(day, now) !== 'done') yield day
  }

  /** What a turn that ticks or skips this date at `now` should hold as its `settlesThrough`. */
  reachOf(date: Day, status: Progress['status'], now: WallClock): Day | undefined {
    if (status === 'open' || !this.dates.due?.repeat) return undefined
    if (this.isChore) {
      const lastDue = this.lastDue(now)
      if (lastDue && date <= lastDue) return date
      // Skipping next week says nothing about what is overdue now.
      return status === 'done' || date === now.day ? lastDue : undefined
    }
    // It stops short of today, since a change of days can still put new dates from today on.
    const last = date < now.day ? date : addDays(now.day, -1)
    for (const day of this.unsettled()) {
      if (day > last) break
      if (day !== date && !this.turnOn(day) && !this.isAutomatic(day)) return addDays(day, -1)
    }
    return last
  }
}

const turnsByItem = memoize((content: SectionContent) => groupBy(itemsOfType(content, 'turn'), (turn) => turn.parentId))

const latestSeries = new WeakMap<KindItem, ItemSeries>()

/** Gives the same series until the item or one of its turns changes. Undefined for a kind that has no dates. */
export function seriesOfItem(content: SectionContent, item: KindItem): ItemSeries | undefined {
  const turns = turnsByItem(content).get(item.id) ?? NO_TURNS
  const known = latestSeries.get(item)
  if (known?.turns.length === turns.length && known.turns.every((turn, index) => turn === turns[index])) return known
  const dates = KINDS[item.type].dates?.(item.data)
  if (!dates) return undefined
  const series = new ItemSeries(item.id, titleOf(item), item, dates, turns)
  latestSeries.set(item, series)
  return series
}

/** Every series in a section but its appointments, by id. */
export const seriesIn = memoize((content: SectionContent): ReadonlyMap<string, ItemSeries> => {
  const all = KIND_NAMES.flatMap((kind) => {
    const { dates, jointDates } = KINDS[kind]
    const own = dates ? itemsOfType<KindName>(content, kind).flatMap((item) => seriesOfItem(content, item) ?? []) : []
    const joint = (jointDates?.(content) ?? []).flatMap((each) => {
      const item = findKindItem(content, each.itemId)
      return item ? new ItemSeries(`${item.sectionId}:${each.name}`, each.name, item, each, NO_TURNS) : []
    })
    return [...own, ...joint]
  })
  return new Map(all.map((series) => [series.id, series]))
})
