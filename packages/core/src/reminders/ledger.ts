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
  /** The system may not hold it, or may not be allowed to show it. So its time passing is no proof that it rang. */
  inDoubt: z.boolean().optional(),
})

export type LedgerEntry = z.infer<typeof ledgerEntrySchema>

/** What each reminder that this phone set was for, by its id. The system knows only the id, time and title. */
export type Ledger = ReadonlyMap<string, LedgerEntry>

/** Where a tap on a reminder leads. The appointment may have gone since: `findOccurrence` tells. */
export type ReminderTarget = Pick<LedgerEntry, 'profileId' | 'sectionId' | 'appointmentId' | 'originalDate'>

/**
 * Tapping a reminder removes it from the screen before the app has started. So the latest entries are kept after they
 * have rung, to tell where the tap leads.
 */
const SPENT_ENTRIES_KEPT = 100

/** The Notifier rings what is a few seconds away at once, so a reminder this near may already have rung. */
const EARLY_RING_MS = 15_000

export function setDoubt(ledger: Map<string, LedgerEntry>, id: string, inDoubt: boolean): void {
  const entry = ledger.get(id)
  if (entry) ledger.set(id, { ...entry, inDoubt: inDoubt || undefined })
}

/** Brings the ledger up to date with the system. After it, an entry that is neither waiting nor in doubt has rung. */
export function reviewLedger(
  ledger: Map<string, LedgerEntry>,
  now: number,
  waiting: Pick<ReadonlySet<string>, 'has'>,
  delivered: string[]
): void {
  for (const id of delivered) setDoubt(ledger, id, false)
  const gone = [...ledger].filter(([id]) => !waiting.has(id))
  // A reminder that is gone before its time was lost by the system, or rang before the clock was set back. Forgetting
  // it lets it be set again.
  for (const [id, { at }] of gone) if (at > now + EARLY_RING_MS) ledger.delete(id)
  const spent = gone
    .filter(([id, { startAt }]) => startAt < now && !delivered.includes(id))
    .sort(([, first], [, second]) => second.at - first.at)
  for (const [id] of spent.slice(SPENT_ENTRIES_KEPT)) ledger.delete(id)
}
