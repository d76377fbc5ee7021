import { memoize, type Dates, type FormerRepeat } from '../items'
import { readRule, type Direction, type Repeat, type Rule } from '../repeats'
import { addDays, type Day } from '../time'

const onlyOn = (day: Day): Rule => ({
  includes: (other) => other === day,
  *walk(from, direction) {
    if (direction === 1 ? day >= from : day <= from) yield day
  },
})

/** A stored repeat always has the same start, so its rule is read once, however often its item is ticked. */
const readOnce = memoize((_repeat: Repeat): { rule?: Rule } => ({}))

/** A repeat that cannot be read leaves its first day, as an appointment's does. */
export function ruleFrom(day: Day, repeat: Repeat | undefined): Rule {
  return repeat ? (readOnce(repeat).rule ??= readRule(day, repeat) ?? onlyOn(day)) : onlyOn(day)
}

/** A rule that holds after the day `after`, up to and including `until`. */
interface Stretch {
  from: Day
  repeat?: Repeat
  after?: Day
  until?: Day
}

const holdsOn = ({ after, until }: Stretch, day: Day): boolean => day > (after ?? '') && (!until || day <= until)

function* walkStretch(stretch: Stretch, from: Day, direction: Direction): Generator<Day, void> {
  const { after, until } = stretch
  let start = from
  if (direction === 1 && after && from <= after) start = addDays(after, 1)
  if (direction === -1 && until && from > until) start = until
  if (!holdsOn(stretch, start)) return
  for (const day of ruleFrom(stretch.from, stretch.repeat).walk(start, direction)) {
    if (!holdsOn(stretch, day)) return
    yield day
  }
}

function inTurn(repeats: readonly Stretch[]): Rule {
  const stretches = repeats.map((each, index): Stretch => ({ ...each, after: repeats[index - 1]?.until }))
  return {
    includes: (day) => stretches.some((each) => holdsOn(each, day) && ruleFrom(each.from, each.repeat).includes(day)),
    *walk(from, direction) {
      for (const each of direction === 1 ? stretches : [...stretches].reverse())
        yield* walkStretch(each, from, direction)
    },
  }
}

function withDay(rule: Rule, extra: Day): Rule {
  if (rule.includes(extra)) return rule
  return {
    includes: (day) => day === extra || rule.includes(day),
    *walk(from, direction) {
      const waiting = onlyOn(extra).walk(from, direction)
      for (const day of rule.walk(from, direction)) {
        if (day > extra === (direction === 1)) yield* waiting
        yield day
      }
      yield* waiting
    },
  }
}

/**
 * Every day on which an item is or was due: by each former repeat while that held, and since then by `due`. A single
 * day is due even if it was set in the past.
 */
export function dueDays(due: Dates['due'], former: readonly FormerRepeat[]): Rule {
  if (!due) return inTurn(former)
  if (former.length === 0) return ruleFrom(due.day, due.repeat)
  return due.repeat ? inTurn([...former, { from: due.day, repeat: due.repeat }]) : withDay(inTurn(former), due.day)
}
