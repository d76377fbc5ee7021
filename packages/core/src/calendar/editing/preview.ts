import type { SectionContent } from '../../items'
import { firstDates } from '../../items/series'
import { MAX_REPEAT_NUMBER } from '../../repeats'
import type { Day } from '../../time'
import type { Occurrence } from '../occurrence'
import { partOf, type AppointmentDraft } from './draft'
import { isEndless } from './removedVisits'
import { planRevision } from './revision'

export interface SeriesPreview {
  firstDay: Day
  /** Absent if it never ends, or has more visits than the form can count. */
  lastDay?: Day
  keepsPast: boolean
}

/** The dates that saving a valid draft would give, from its own visit on. They are read from what would be saved. */
export function previewSeries(
  draft: AppointmentDraft,
  edited: Occurrence | undefined,
  content: SectionContent,
  now: number
): SeriesPreview | undefined {
  // From the edited visit on, "All of them" gives the same dates as "This and following".
  const revision = edited && planRevision(draft, edited, 'following', content, now)
  const parts = revision?.dates?.parts ?? edited?.appointment.data.parts ?? [partOf(draft)]
  const most = isEndless(parts) ? 1 : MAX_REPEAT_NUMBER + 1
  const dates = firstDates(parts, most, revision?.originalDate)
  const [firstDay] = dates
  if (!firstDay) return undefined
  return { firstDay, lastDay: dates.length < most ? dates.at(-1) : undefined, keepsPast: !!revision?.keepsPast }
}
