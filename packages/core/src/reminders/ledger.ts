import { z } from 'zod'
import { daySchema } from '../time'

export const ledgerEntrySchema = z.object({
  profileId: z.string(),
  sectionId: z.string(),
  appointmentId: z.string(),
  originalDate: daySchema,
  /** When the user expects the appointment: the start that it was set for, or a later one that it has moved to. */
  startAt: z.number(),
  at: z.number(),
  /** Its title names the appointment and the relative. */
  named: z.boolean(),
})

export type LedgerEntry = z.infer<typeof ledgerEntrySchema>

/** What each reminder that this phone set was for, by its id. The system knows only the id, time and title. */
export type Ledger = ReadonlyMap<string, LedgerEntry>

/** Where a tap on a reminder leads. The appointment may have gone since: `findOccurrence` tells. */
export type ReminderTarget = Pick<LedgerEntry, 'profileId' | 'sectionId' | 'appointmentId' | 'originalDate'>

/** A tap takes a reminder off the screen before the app starts, so the latest spent entries are kept for it. */
const SPENT_ENTRIES_KEPT = 100

export function spentEntries(ledger: Ledger, now: number, onDevice: ReadonlySet<string>): string[] {
  return [...ledger]
    .filter(([id, { startAt }]) => startAt < now && !onDevice.has(id))
    .sort(([, first], [, second]) => second.at - first.at)
    .slice(SPENT_ENTRIES_KEPT)
    .map(([id]) => id)
}
