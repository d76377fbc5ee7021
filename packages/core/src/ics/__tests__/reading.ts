import { byStart, isGoingAhead, occurrencesIn, type Occurrence } from '@tendfold/core/calendar'
import { previewImport } from '@tendfold/core/ics'
import type { SectionContent } from '@tendfold/core/items'
import { wallClockAt } from '@tendfold/core/time'
import { NEW_YORK, contentOf } from '../../calendar/__tests__/content'
import { bytesOf, calendar } from './files'

export const options = {
  timeZone: NEW_YORK,
  now: Date.parse('2027-02-01T12:00Z'),
  defaultReminderMin: 45,
  untitled: 'No title',
}

export const in2027 = (content: SectionContent) =>
  occurrencesIn(content, { firstDay: '2027-01-01', lastDay: '2027-12-31', timeZone: NEW_YORK })

/** "03-01 09:00" in New York, or "03-01" for an all-day one. */
export const startOf = ({ allDay, timing, startAt }: Occurrence) =>
  (allDay ? timing.day : Object.values(wallClockAt(startAt, NEW_YORK)).join(' ')).slice(5)

/** What a file would put on an empty calendar in 2027. */
export async function readBytes(bytes: Uint8Array) {
  const { candidates, refused } = await previewImport(bytes, contentOf(), options)
  const occurrences = candidates.flatMap(({ result }) => in2027(result)).sort(byStart)
  return {
    candidates,
    occurrences,
    first: occurrences[0]!,
    starts: occurrences.filter(isGoingAhead).map(startOf),
    caveats: candidates.flatMap(({ caveats }) => caveats),
    refused: refused.map(({ title, reason }) => `${title}: ${reason}`),
  }
}

export const read = (...lines: string[]) => readBytes(bytesOf(calendar(...lines)))
