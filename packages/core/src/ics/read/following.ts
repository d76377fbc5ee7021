import { splitAt } from '../../items/series'
import { WEEKDAYS } from '../../repeats'
import type { Part } from '../../items'
import { addDays, daysBetween, type Day } from '../../time'
import { partGiving } from '../parts'
import { Refusal } from '../problems'
import { checkDay } from './moments'
import { dayRule, parseClauses } from './values'

/**
 * Shifts every date of a rule by the days between `from` and `to`: `BYDAY=TU,TH` one day later is `BYDAY=WE,FR`. Most
 * monthly and yearly rules are refused, since months differ in length and no rule gives the shifted dates.
 */
function shiftRule(rule: string, from: Day, to: Day): string {
  const clauses = parseClauses(rule)
  const filters = [...clauses.keys()].filter((name) => name.startsWith('BY')).join()
  const isByWeek = /DAILY|WEEKLY/.test(rule)
  const staysInEveryMonth = from.slice(0, 7) === to.slice(0, 7) && [from, to].every((day) => day.slice(8) <= '28')
  if (!filters && (isByWeek || staysInEveryMonth)) return rule
  if (!isByWeek || filters !== 'BYDAY') throw new Refusal('unusualRepeat')
  const steps = (daysBetween(from, to) % 7) + 7
  const shift = (weekdays = 'MO'): string =>
    weekdays.replace(/[A-Z]{2}/g, (weekday) => WEEKDAYS[(WEEKDAYS.indexOf(weekday) + steps) % 7] ?? weekday)
  clauses.set('BYDAY', shift(clauses.get('BYDAY')))
  if (clauses.has('INTERVAL')) clauses.set('WKST', shift(clauses.get('WKST')))
  return dayRule(clauses)
}

/**
 * Applies a RANGE=THISANDFUTURE change. From `date` on, every visit takes the time and details of `changed`, and moves
 * by as many days. Without `changed`, those visits are removed.
 */
export function changeFollowing(parts: Part[], date: Day, changed?: Part): Part[] {
  const { before: earlier, after: following } = splitAt(parts, date)
  if (!changed) return earlier
  if (partGiving(earlier, changed.timing.day)) throw new Refusal('tooOften')
  const shift = daysBetween(date, changed.timing.day)
  const later = following.map((after): Part => {
    const day = checkDay(addDays(after.timing.day, shift))
    const moved = { ...changed, timing: { ...changed.timing, day } }
    if (!after.repeat) return moved
    const rule = shift === 0 ? after.repeat.rule : shiftRule(after.repeat.rule, after.timing.day, day)
    const { ending } = after.repeat
    const lastDay = ending?.type === 'until' && { ...ending, day: checkDay(addDays(ending.day, shift)) }
    return { ...moved, repeat: { rule, ending: lastDay || ending } }
  })
  return [...earlier, ...later]
}
