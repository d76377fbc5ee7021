import { z } from 'zod'
import { occurrenceKey } from '../calendar/occurrence'
import type { EntrySort } from '../items'
import { daySchema } from '../time'

const lineSchema = z.object({
  profileId: z.string(),
  sectionId: z.string(),
  sort: z.custom<EntrySort>((sort) => typeof sort === 'string'),
  seriesId: z.string(),
  /** What a tap opens. */
  itemId: z.string(),
  originalDate: daySchema,
  /** When the user expects the entry: the start that it was set for, or a later one that it has moved to. */
  startAt: z.number(),
  at: z.number(),
  /** See `RingTime`. It is the same in whatever zone the phone is. */
  unadjustedAt: z.number().optional(),
  /** Its title names the item and the relative. */
  named: z.boolean(),
  /** `awaited` until a pass finds it gone from the system, and then `dropped` if the phone may have been off for it. */
  fate: z.enum(['awaited', 'dropped']).optional(),
  /** The system may not hold it, or may not be allowed to show it. So its time passing is no proof that it rang. */
  inDoubt: z.boolean().optional(),
})

export type LedgerLine = z.infer<typeof lineSchema>

/** Version 0.1.0 had reminders for appointments only. */
const appointmentLineSchema = lineSchema
  .omit({ sort: true, seriesId: true, itemId: true })
  .extend({ appointmentId: z.string() })
  .transform(({ appointmentId, ...line }): LedgerLine => ({
    ...line,
    sort: 'visit',
    seriesId: appointmentId,
    itemId: appointmentId,
  }))

export const ledgerLineSchema = z.union([lineSchema, appointmentLineSchema])

/** What each reminder that this phone set was for, by its id. The system knows only the id, time and title. */
export type Ledger = ReadonlyMap<string, LedgerLine>

/** The key of the entry that a reminder is for. */
export const keyOf = (line: LedgerLine): string => occurrenceKey(line.seriesId, line.originalDate)

/** Where a tap on a reminder leads. The appointment or item may have gone since. */
export type ReminderTarget = Pick<LedgerLine, 'profileId' | 'sectionId' | 'originalDate'> &
  ({ appointmentId: string } | { itemId: string } | { dosesAt: number })

export function targetOfLine({
  profileId,
  sectionId,
  originalDate,
  sort,
  itemId,
  startAt,
}: LedgerLine): ReminderTarget {
  if (sort === 'dose') return { profileId, sectionId, originalDate, dosesAt: startAt }
  return { profileId, sectionId, originalDate, ...(sort === 'visit' ? { appointmentId: itemId } : { itemId }) }
}

/**
 * Tapping a reminder removes it from the screen before the app has started. So the latest lines are kept after they
 * have rung, to tell where the tap leads.
 */
const SPENT_LINES_KEPT = 100

/** The Notifier rings what is a few seconds away at once, so a reminder this near may already have rung. */
const EARLY_RING_MS = 15_000

export function setDoubt(ledger: Map<string, LedgerLine>, id: string, inDoubt: boolean): void {
  const line = ledger.get(id)
  if (line) ledger.set(id, { ...line, inDoubt: inDoubt || undefined })
}

/** For a reminder that is on the screen or was tapped, which proves that it rang. */
export function markRung(ledger: Map<string, LedgerLine>, id: string): void {
  const line = ledger.get(id)
  if (line) ledger.set(id, { ...line, fate: undefined, inDoubt: undefined })
}

interface SystemState {
  now: number
  scheduled: Pick<ReadonlySet<string>, 'has'>
  delivered: string[]
  switchedOnAt?: number
}

/**
 * Brings the ledger up to date with the system. After it, a reminder that is not waiting, dropped or in doubt has rung.
 */
export function reviewLedger(ledger: Map<string, LedgerLine>, system: SystemState): void {
  const { now, scheduled, delivered, switchedOnAt = -Infinity } = system
  for (const id of delivered) markRung(ledger, id)
  const gone = [...ledger].filter(([id]) => !scheduled.has(id))
  for (const [id, line] of gone) {
    // A reminder that is gone before its time was lost by the system, or rang before the clock was set back.
    // Forgetting it lets it be set again.
    if (line.at > now + EARLY_RING_MS) ledger.delete(id)
    // One that rang just before the phone went off looks like one that was dropped. Ringing twice does less harm.
    else if (line.fate === 'awaited') ledger.set(id, { ...line, fate: line.at < switchedOnAt ? 'dropped' : undefined })
  }
  const spent = gone
    .filter(([id, { startAt }]) => startAt < now && !delivered.includes(id))
    .sort(([, first], [, second]) => second.at - first.at)
  for (const [id] of spent.slice(SPENT_LINES_KEPT)) ledger.delete(id)
}
