import { addDays, LATEST_DAY, type Day } from '../../time'
import type { ItemData } from '../item'
import type { Groups, Sides, Split } from '../merge/rules'
import { splitAppointment } from '../series/groups'
import { shareNotes } from '../series/sharedNotes'
import type { RulesByType } from '../typeRules'
import type { Part } from './appointment'
import { isRepeatedImport } from './importFingerprints'
import { isSamePerson } from './turn'

type ScheduleChange = ItemData<'scheduleChange'>

/** Each detail of a visit is a group of its own, beside its status and its timing. */
function splitScheduleChange({ base, ours, theirs }: Sides<ScheduleChange>): Split<ScheduleChange> {
  const groupsOf = ({ details, ...others }: ScheduleChange): Groups => ({ ...others, ...details })
  const allDetails = { ...base?.details, ...ours.details, ...theirs.details }

  function join(groups: Groups): ScheduleChange {
    const details = Object.entries(groups).filter(([name]) => name in allDetails)
    const others = Object.entries(groups).filter(([name]) => !(name in allDetails))
    if (details.length > 0) others.push(['details', Object.fromEntries(details)])
    return Object.fromEntries(others) as ScheduleChange
  }
  return { base: base && groupsOf(base), ours: groupsOf(ours), theirs: groupsOf(theirs), join }
}

/** A series that ends after a number of visits counts as endless, which saves running its rule. */
function lastDayOf({ timing, repeat }: Pick<Part, 'timing' | 'repeat'>): Day {
  if (!repeat) return addDays(timing.day, timing.extraDays)
  if (repeat.ending?.type !== 'until') return LATEST_DAY
  return addDays(repeat.ending.day > timing.day ? repeat.ending.day : timing.day, timing.extraDays)
}

/** How the Calendar's records merge, and how long they are needed. */
export const calendarRules: RulesByType = {
  appointment: {
    split: splitAppointment,
    bookkeeping: ['imported'],
    agrees: isRepeatedImport,
    neededUntil: ({ parts }) => parts.map(lastDayOf).reduce((last, day) => (day > last ? day : last)),
    compact: (data) => ({ ...data, parts: shareNotes(data.parts) }),
  },
  scheduleChange: {
    split: splitScheduleChange,
    neededUntil: ({ timing, originalDate }) => (timing ? lastDayOf({ timing }) : originalDate),
    bookkeeping: ['imported', 'timedFor'],
    blank: ({ originalDate }) => ({ originalDate, status: 'scheduled' }),
  },
  ride: {
    blank: ({ originalDate }) => ({ originalDate, driver: null }),
    agrees: (lost, kept) => isSamePerson(lost.driver, kept.driver),
  },
  visitNotes: { blank: ({ originalDate }) => ({ originalDate, text: '' }) },
}
