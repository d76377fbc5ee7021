import { byStart } from '../calendar'
import { buildOccurrence, type Occurrence } from '../calendar/occurrence'
import { firstDates } from '../items/series'
import { itemsOfType, type Item, type Part, type SectionContent } from '../items'
import { seriesOf } from '../calendar/series'

/** An appointment as an export describes it: once, however often it repeats. */
export interface AppointmentOutline {
  first: Occurrence
  /** The first visit of each part, as it was planned. */
  plans: Occurrence[]
  /** One-offs, and each visit with a change, a ride, notes or files of its own. */
  visits: Occurrence[]
}

function outlineOf(content: SectionContent, appointment: Item<'appointment'>): AppointmentOutline {
  const series = seriesOf(content, appointment)
  const { parts } = appointment.data
  const planOn = (part: Part, originalDate: string): Occurrence =>
    buildOccurrence({ appointment, originalDate, part, records: [] }, series.relativeZone)
  const plans = parts.flatMap((part) => firstDates([part], 1).map((date) => planOn(part, date))).sort(byStart)
  const visits = series.singles.flatMap(({ originalDate }) => series.occurrenceOn(originalDate) ?? []).sort(byStart)
  return { first: plans[0] ?? planOn(parts[0], parts[0].timing.day), plans, visits }
}

export function outlineAppointments(content: SectionContent): AppointmentOutline[] {
  return itemsOfType(content, 'appointment')
    .map((appointment) => outlineOf(content, appointment))
    .sort((one, other) => byStart(one.first, other.first))
}
