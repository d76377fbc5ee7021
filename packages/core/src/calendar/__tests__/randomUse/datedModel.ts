// Tasks, bills and papers, worked out from the full list of their dates. It imports nothing from the app.
import { clockAt } from './clocks'

/** The dates that an item had until someone changed them. The last era has no `until`. */
export interface Era {
  days: string[]
  autopay: boolean
  until?: string
}

export interface Mark {
  status: 'open' | 'done' | 'skipped'
  /** The index of the era in which someone first touched the date. */
  era: number
  /** For a chore, the dates that were already due when it was ticked. */
  covers: string[]
  taker?: string
}

export interface DatedItem {
  kind: 'task' | 'bill' | 'document'
  relative: string
  zone: string
  title: string
  time: string | null
  repeats: boolean
  eras: Era[]
  marks: Record<string, Mark>
  /** Grows with each edit, and is Infinity once it is deleted. */
  version: number
}

const isSettled = (mark?: Mark) => !!mark && mark.status !== 'open'

/** Each date that the item has, with whether autopay saw to it. */
function datesOf({ eras, marks, repeats }: DatedItem) {
  const present = eras.at(-1)!
  const wasUsed = (index: number) => Object.values(marks).some((mark) => isSettled(mark) && mark.era <= index)
  const counting = eras.filter((era, index) => era === present || era.autopay || (repeats && wasUsed(index)))
  const eraOn = (day: string) => counting.find(({ until }) => !until || day <= until)!
  const days = repeats ? counting.flatMap((era) => era.days.filter((day) => eraOn(day) === era)) : present.days
  return days.map((day) => ({ day, isAutomatic: present.autopay || eraOn(day).autopay }))
}

export function statesOf(item: DatedItem, now: number) {
  const { kind, zone, time, marks, repeats } = item
  const clock = clockAt(now, zone)
  const today = clock.slice(0, 10)
  const dates = datesOf(item).map((date) => ({ ...date, hasCome: `${date.day} ${time ?? '00:00'}` <= clock }))
  const ticks = Object.values(marks).filter((mark) => isSettled(mark) && mark.covers.every((day) => day <= today))
  const isCovered = (day: string) => ticks.some(({ covers }) => covers.some((other) => other >= day))
  const undone = dates.filter(({ day, hasCome }) => hasCome && !isSettled(marks[day]) && !isCovered(day))

  function stateOf(date: (typeof dates)[number]) {
    if (isSettled(marks[date.day])) return marks[date.day]!.status
    if (kind === 'task' && repeats && date.hasCome) {
      if (date !== undone.at(-1)) return 'missed'
      if (undone.length > 1) return 'overdue'
    }
    if (`${date.day} ${time ?? '24:00'}` >= clock) return 'open'
    return date.isAutomatic ? 'done' : 'overdue'
  }
  return dates.map((date) => ({ ...date, state: stateOf(date), taker: marks[date.day]?.taker }))
}

export const isLeft = ({ state }: { state: string }) => state === 'open' || state === 'overdue'

export function usualOffsets({ kind, eras }: DatedItem) {
  return { task: [0], bill: eras.at(-1)!.autopay ? [] : [3 * 1440], document: [30 * 1440, 7 * 1440] }[kind]
}

export function markOn(item: DatedItem, day: string) {
  return (item.marks[day] ??= { status: 'open', era: item.eras.length - 1, covers: [] })
}

export function settle(item: DatedItem, day: string, status: Mark['status'], now: number) {
  const due = statesOf(item, now).flatMap((date) => (date.hasCome && date.day <= day ? date.day : []))
  const skipsAhead = status === 'skipped' && day > clockAt(now, item.zone).slice(0, 10)
  Object.assign(markOn(item, day), { status, covers: skipsAhead ? [] : due })
}
