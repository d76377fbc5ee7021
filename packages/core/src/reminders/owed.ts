import { groupBy } from '../items'
import { keyOf, type Ledger, type LedgerLine } from './ledger'
import type { RingTime, RingTimes } from './times'

/** A reminder that this phone set before this pass. */
export type Earlier = LedgerLine & { hasRung: boolean; isWaiting: boolean }

export function earlierByEntry(ledger: Ledger, waiting: Pick<ReadonlySet<string>, 'has'>): Map<string, Earlier[]> {
  const earlier = [...ledger].map(([id, line]) => {
    const isWaiting = waiting.has(id)
    return { ...line, isWaiting, hasRung: !isWaiting && !line.inDoubt && line.fate !== 'dropped' }
  })
  return groupBy(earlier, keyOf)
}

function isSetFor(line: LedgerLine, { at, unadjustedAt }: RingTime): boolean {
  return line.at === at || (line.unadjustedAt ?? line.at) === unadjustedAt
}

/** When an entry has yet to ring, given what was set for it before. A time that is not after `now` means at once. */
export function timesOwed({ startAt, times }: RingTimes, earlier: Earlier[], now: number): number[] {
  const rung = earlier.filter((line) => line.hasRung)
  const waiting = earlier.filter((line) => line.isWaiting)

  // Adjusting the time of a reminder that was already set, as after a journey, must neither repeat it nor lose it.
  function stillAhead(time: RingTime): number[] {
    if (rung.some((line) => isSetFor(line, time))) return []
    if (time.at > now) return [time.at]
    return waiting.flatMap((line) => (line.at > now && isSetFor(line, time) ? line.at : []))
  }
  const ahead = [...new Set(times.flatMap(stillAhead))]

  // Android may fire late, and cancelling such a reminder would lose it.
  const late = waiting.filter((line) => line.at <= now && line.startAt === startAt)
  if (late.length > 0) return [...late.map((line) => line.at), ...ahead]

  // Of those that fell due while the phone was off, the last stands for them all.
  const dropped = earlier.filter(
    (line) =>
      line.fate === 'dropped' && times.some((time) => isSetFor(line, time)) && rung.every(({ at }) => at < line.at)
  )
  if (dropped.length > 0) return [Math.max(...dropped.map((line) => line.at)), ...ahead]
  if (ahead.length > 0) return ahead

  // Every offset has passed, so ring at once, unless an earlier reminder already told the user to expect it at this
  // time or sooner.
  const hasBeenTold = rung.some((line) => line.startAt > now && line.startAt <= startAt)
  return startAt > now && !hasBeenTold ? [now] : []
}
