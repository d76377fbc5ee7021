import type { ItemData } from '../item'
import type { Groups, Sides, Split } from '../merge/rules'
import { splitAppointment } from '../series/groups'
import { shareNotes } from '../series/sharedNotes'
import type { RulesByType } from '../typeRules'
import { isSameDriver } from './appointment'
import { isRepeatedImport } from './importFingerprints'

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

/** How the Calendar's records merge. */
export const calendarRules: RulesByType = {
  appointment: {
    split: splitAppointment,
    bookkeeping: ['imported'],
    agrees: isRepeatedImport,
    compact: (data) => ({ ...data, parts: shareNotes(data.parts) }),
  },
  scheduleChange: {
    split: splitScheduleChange,
    bookkeeping: ['imported', 'timedFor'],
    blank: ({ originalDate }) => ({ originalDate, status: 'scheduled' }),
  },
  ride: {
    blank: ({ originalDate }) => ({ originalDate, driver: null }),
    agrees: (lost, kept) => isSameDriver(lost.driver, kept.driver),
  },
  visitNotes: { blank: ({ originalDate }) => ({ originalDate, text: '' }) },
}
