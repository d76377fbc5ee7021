import { RRuleTemporal } from 'rrule-temporal'
import { DAY_MS, LATEST_DAY, addDays, daysBetween, type Day } from '../time'
import type { Repeat } from './repeat'

/** 1 goes forward in time, and -1 back. */
export type Direction = 1 | -1

/** The days that a repeat picks. Times and zones play no part in it. */
export interface Rule {
  includes(day: Day): boolean
  /** Starts with `from` itself, if the rule picks it. */
  walk(from: Day, direction: Direction): Generator<Day, void>
}

interface Clause {
  text: string
  name: string
  /** Undefined if the clause has no `=`. */
  value: string | undefined
}

/** Splits an RRULE such as `FREQ=WEEKLY;BYDAY=MO` into its clauses, in order. It checks nothing. */
export function splitRule(rule: string): Clause[] {
  return rule.split(';').map((text) => {
    const [name = '', value] = text.split('=')
    return { text, name, value }
  })
}

const DAY_CLAUSE = /^(FREQ|INTERVAL|WKST|BY(DAY|MONTHDAY|YEARDAY|WEEKNO|MONTH|SETPOS))=[A-Z0-9,+-]+$/

/** How many days to ask the library for at a time. Nothing repeats more often than daily. */
const PAGE_DAYS: Record<string, number> = {
  DAILY: 32,
  WEEKLY: 64,
  MONTHLY: 366,
  YEARLY: 3660,
}

const compact = (day: Day): string => `${day.replaceAll('-', '')}T000000Z`

/** The library throws on a rule that it cannot read, and on one that it gives up searching. */
function orNull<Result>(ask: () => Result): Result | null {
  try {
    return ask()
  } catch {
    return null
  }
}

function pagedRule(source: RRuleTemporal, firstDay: Day, lastDay: Day, pageDays: number): Rule {
  const origin = Date.parse(firstDay)
  const pageMs = pageDays * DAY_MS
  const pages = new Map<number, Day[]>()
  const pageNumberOf = (day: Day): number => Math.floor(daysBetween(firstDay, day) / pageDays)

  function page(number: number): Day[] {
    let days = pages.get(number)
    if (!days) {
      const start = origin + number * pageMs
      const dates = orNull(() => source.between(new Date(start), new Date(start + pageMs - DAY_MS), true)) ?? []
      days = dates.map((date) => addDays(firstDay, (date.epochMilliseconds - origin) / DAY_MS))
      pages.set(number, days)
    }
    return days
  }

  /**
   * The next page to read, or null when no dates are left. After an empty page, it jumps to the next that has a date.
   */
  function pageBeyond(number: number, direction: Direction): number | null {
    if (page(number).length > 0) return number + direction
    const start = new Date(origin + number * pageMs)
    const date = orNull(() => (direction === 1 ? source.next(start) : source.previous(start)))
    const found = date && Math.floor((date.epochMilliseconds - origin) / pageMs)
    return found === number ? null : found
  }

  return {
    includes: (day) => day >= firstDay && day <= lastDay && page(pageNumberOf(day)).includes(day),
    *walk(from, direction) {
      const lastPage = pageNumberOf(lastDay)
      let number: number | null =
        direction === 1 ? Math.max(pageNumberOf(from), 0) : Math.min(pageNumberOf(from), lastPage)
      for (; number !== null && number >= 0 && number <= lastPage; number = pageBeyond(number, direction)) {
        if (direction === 1) yield* page(number).filter((day) => day >= from && day <= lastDay)
        else
          yield* page(number)
            .filter((day) => day <= from)
            .reverse()
      }
    },
  }
}

/** Null for a rule that cannot be read, or that picks no day from `firstDay` on. */
export function readRule(firstDay: Day, { rule, ending }: Repeat): Rule | null {
  const clauses = splitRule(rule)
  const frequencies = clauses.filter(({ name }) => name === 'FREQ').map(({ value }) => value)
  const pageDays = PAGE_DAYS[frequencies.join()]
  if (!pageDays || !clauses.every(({ text }) => DAY_CLAUSE.test(text))) return null
  const lastDay = ending?.type === 'until' ? ending.day : LATEST_DAY
  const end = ending?.type === 'count' ? `COUNT=${ending.count}` : `UNTIL=${compact(lastDay)}`
  return orNull(() => {
    const source = new RRuleTemporal({ rruleString: `DTSTART:${compact(firstDay)}\nRRULE:${rule};${end}` })
    // The library silently drops a clause such as `BYMONTH=13`, and would then pick the wrong days.
    const kept = source.toString()
    if (clauses.some(({ name }) => name.startsWith('BY') && !kept.includes(`${name}=`))) return null
    return source.next(new Date(firstDay), true) && pagedRule(source, firstDay, lastDay, pageDays)
  })
}
