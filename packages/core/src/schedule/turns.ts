import type { Dates, FormerRepeat, Item } from '../items'
import { readPattern, type Rule } from '../repeats'
import { weekStart, type Day } from '../time'
import { dueDays, ruleFrom } from './dueDays'

export type Turn = Item<'turn'>

/** Before any day that can be typed. */
export const DAWN = '0001-01-01'

/** An item's turns, laid over the days on which it is or was due. */
export class Turns {
  readonly days: Rule
  /** The former repeats that still count. One that was changed before anyone had used it was only a mistake. */
  readonly former: readonly FormerRepeat[]
  /** The date that was ticked or skipped most recently, and when that was. */
  readonly lastSettledDate?: Day
  readonly lastSettledAt: number = 0
  /** The dates whose turn is open, because they were only taken or a tick was taken back, in order. */
  readonly openDates: Day[]
  private index?: Map<Day, Turn>
  private readonly lastDate: Day = DAWN
  private readonly furthestReach: Day = DAWN

  constructor(
    readonly all: readonly Turn[],
    private readonly dates: Dates,
    private readonly formerRepeats: readonly FormerRepeat[]
  ) {
    const open = new Set<Day>()
    const outdated: Turn[] = []
    let firstUsedRepeat = Infinity
    for (const turn of all) {
      const { originalDate, status, doneAt = 0, repeatNumber = 0 } = turn.data
      if (originalDate > this.lastDate) this.lastDate = originalDate
      if (repeatNumber < formerRepeats.length) outdated.push(turn)
      if (status === 'open') {
        open.add(originalDate)
        continue
      }
      const reach = this.reachOf(turn)
      if (reach > this.furthestReach) this.furthestReach = reach
      if (repeatNumber < firstUsedRepeat) firstUsedRepeat = repeatNumber
      if (doneAt < this.lastSettledAt) continue
      this.lastSettledAt = doneAt
      this.lastSettledDate = originalDate
    }
    this.former = formerRepeats.filter(
      ({ automatic, repeat }, index) => automatic || (repeat && index >= firstUsedRepeat)
    )
    this.days = dueDays(dates.due, this.former)
    // Sorted, so that every phone carries the same turn when two have lost their date.
    outdated.sort((first, second) => (first.data.originalDate < second.data.originalDate ? -1 : 1))
    for (const turn of outdated) {
      const day = this.newDateOf(turn)
      if (!day) continue
      this.byDate.set(day, turn).delete(turn.data.originalDate)
      if (day > this.lastDate) this.lastDate = day
      if (this.lastSettledDate === turn.data.originalDate) this.lastSettledDate = day
      open.add(day)
    }
    this.openDates = [...open].filter((day) => this.on(day)?.data.status === 'open').sort()
  }

  /** Built when first needed, since most questions are about dates that come after the last turn. */
  private get byDate(): Map<Day, Turn> {
    if (this.index) return this.index
    this.index = new Map()
    for (const turn of this.all) {
      // A date has two turns only if two phones gave its item different salts. Every phone must pick the same one.
      const twin = this.index.get(turn.data.originalDate)
      if (!twin || turn.id > twin.id) this.index.set(turn.data.originalDate, turn)
    }
    return this.index
  }

  /** A date that was paid ahead, skipped or taken stays so when new days move it within its week or month. */
  private newDateOf({ data: { originalDate, repeatNumber = 0 } }: Turn): Day | undefined {
    const { due } = this.dates
    const left = this.formerRepeats[repeatNumber]
    if (!due?.repeat || !left || originalDate <= left.until || this.days.includes(originalDate)) return undefined
    const pattern = readPattern(due.repeat.rule, due.day)
    if (!pattern || pattern.unit === 'day') return undefined
    const periodOf = (day: Day): Day =>
      pattern.unit === 'week' ? weekStart(day, pattern.weekStart) : `${day.slice(0, 7)}-01`
    for (const day of this.days.walk(periodOf(originalDate), 1)) {
      if (periodOf(day) !== periodOf(originalDate)) break
      // Only a new day will do. If Mondays are dropped, a skipped Monday must not skip that week's Thursday.
      if (day > left.until && !this.byDate.has(day) && !ruleFrom(left.from, left.repeat).includes(day)) return day
    }
    return undefined
  }

  /** A bill's payment settles only dates of the repeat that its payer saw, and none of a repeat that was set later. */
  private reachOf({ data: { settlesThrough = DAWN, repeatNumber = 0 } }: Turn): Day {
    const until = this.dates.settles === 'together' ? undefined : this.formerRepeats[repeatNumber]?.until
    return until && until < settlesThrough ? until : settlesThrough
  }

  /** Where the settled past ends. A tick made while a clock was set ahead settles nothing before its time. */
  settledThrough(today: Day): Day {
    if (this.furthestReach <= today) return this.furthestReach
    const reaches = this.all.map((turn) => this.reachOf(turn))
    return reaches.reduce((furthest, reach) => (reach > furthest && reach <= today ? reach : furthest), DAWN)
  }

  on(day: Day): Turn | undefined {
    return day > this.lastDate ? undefined : this.byDate.get(day)
  }

  /** The dates after this day that have a turn, in order. The item may no longer be due on some of them. */
  datesAfter(day: Day = DAWN): Day[] {
    return day < this.lastDate ? [...this.byDate.keys()].filter((date) => date > day).sort() : []
  }
}
