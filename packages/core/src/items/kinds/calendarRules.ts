import type { RulesByType } from '../typeRules'
import { isSameDriver } from './appointment'
import { isRepeatedImport } from './importFingerprints'

/** How the Calendar's records merge. */
export const calendarRules: RulesByType = {
  appointment: { agrees: isRepeatedImport },
  scheduleChange: { blank: ({ originalDate }) => ({ originalDate, status: 'scheduled' }) },
  ride: {
    blank: ({ originalDate }) => ({ originalDate, driver: null }),
    agrees: (lost, kept) => isSameDriver(lost.driver, kept.driver),
  },
  visitNotes: { blank: ({ originalDate }) => ({ originalDate, text: '' }) },
}
