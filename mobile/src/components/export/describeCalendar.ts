import { byStart, isInSeries, occurrenceWith, questionsOf, recordOf, type Occurrence } from '@tendfold/core/calendar'
import { outlineAppointments } from '@tendfold/core/export'
import type { AppointmentOutline, ReportEntry, ReportGroup, ReportLine } from '@tendfold/core/export'
import { attachmentsOf, type Item } from '@tendfold/core/items'
import { t } from '../../i18n'
import { describeRepeat } from '../calendar/repeatWords'
import { describeWhen } from '../calendar/when'
import { linkedContact } from '../items/linkedContact'
import { conflictLine, type Source } from './source'

/**
 * A PDF is read long after it is made. Wording its dates as if it were the year 3001 gives each one its year, and never
 * "Today".
 */
const LONG_AFTER = Date.UTC(3001, 6)

function whenOf(occurrence: Occurrence, { timeZone }: Source): string {
  const viewpoint = { now: LONG_AFTER, relativeName: '', relativeZone: timeZone, phoneZone: timeZone }
  const { day, time } = describeWhen(occurrence, viewpoint)
  return `${day}\n${time}`
}

const statusOf = ({ status }: Occurrence): string | undefined =>
  status === 'scheduled' ? undefined : t(`visit.status.${status}`)

function detailLines({ details, ride }: Occurrence, { directory }: Source): ReportLine[] {
  const contact = linkedContact(directory, details.contactId)
  const need = ride.state === 'needed' ? t('ride.needed') : ''
  return [
    { label: t('appointment.fields.location'), value: details.location },
    { label: t('appointment.fields.contactId'), value: contact?.data.name },
    { label: t('ride.label'), value: ride.state === 'taken' ? ride.driver.name : need },
    { label: t('appointment.fields.notes'), value: details.notes },
  ]
}

const titleLine = ({ details }: Occurrence): ReportLine => ({
  label: t('appointment.fields.title'),
  value: details.title,
})

const wordDetail = ({ label, value }: ReportLine): string =>
  t('report.calendar.detail', { label, value: value || t('items.notSet') })

function differences(occurrence: Occurrence, usual: Occurrence, source: Source): ReportLine[] {
  const linesOf = (each: Occurrence): ReportLine[] => [titleLine(each), ...detailLines(each, source)]
  const before = linesOf(usual)
  return linesOf(occurrence).filter(({ value }, index) => value !== before[index]?.value)
}

/** Each part of a series with its dates. A detail, such as the place, stands undated only if every part shares it. */
function planLines({ first, plans }: AppointmentOutline, source: Source): ReportLine[] {
  const changing = new Set(plans.flatMap((plan) => differences(plan, first, source)).map(({ label }) => label))
  const dated = plans.map((plan) => {
    const repeat = plan.part.repeat ? [describeRepeat(plan.part, 'full')] : []
    const own = [titleLine(plan), ...detailLines(plan, source)].filter(
      ({ label, value }) => value && changing.has(label)
    )
    return {
      label: t(`report.calendar.${!plan.part.repeat ? 'on' : plan === first ? 'from' : 'thenFrom'}`),
      value: [whenOf(plan, source), ...repeat, ...own.map(wordDetail)].join('\n'),
    }
  })
  return [...dated, ...detailLines(first, source).filter(({ label }) => !changing.has(label))]
}

function changeLines(visit: Occurrence, source: Source): ReportLine[] {
  const when = whenOf(visit, source)
  const status = statusOf(visit)
  if (status) return visit.status === 'dropped' ? [] : [{ label: status, value: when }]
  // Rides to past visits are left out, since years of them would fill pages.
  const pastRide = visit.endAt <= source.now && recordOf(visit, 'ride')
  const usual = occurrenceWith(visit, pastRide ? [pastRide] : [])
  const changes = differences(visit, usual, source).map(wordDetail)
  if (!visit.moved && changes.length === 0) return []
  const heading = visit.moved ? t('report.calendar.moved', { from: whenOf(usual, source), to: when }) : when
  const label = t(visit.moved ? 'visit.state.moved' : 'report.calendar.changed')
  return [{ label, value: [heading, ...changes].join('\n') }]
}

const scheduleChangesOf = (visits: Occurrence[]): Item[] =>
  visits.flatMap((visit) => recordOf(visit, 'scheduleChange') ?? [])

function seriesEntry(outline: AppointmentOutline, source: Source): ReportEntry {
  const { first, visits } = outline
  const lines = [
    ...planLines(outline, source),
    ...visits.flatMap((visit) => changeLines(visit, source)),
    conflictLine(source, [first.appointment, ...scheduleChangesOf(visits)]),
  ]
  return { title: first.details.title, lines, files: attachmentsOf(source.content, first.appointment.id) }
}

function visitEntry(visit: Occurrence, source: Source, lines: ReportLine[], files: ReportEntry['files']): ReportEntry {
  const when = { label: t('appointment.fields.when'), value: whenOf(visit, source) }
  return { title: visit.details.title, status: statusOf(visit), lines: [when, ...lines], files }
}

function oneOffEntry(visit: Occurrence, source: Source): ReportEntry {
  const lines = [
    ...detailLines(visit, source),
    conflictLine(source, [visit.appointment, ...scheduleChangesOf([visit])]),
  ]
  return visitEntry(visit, source, lines, attachmentsOf(source.content, visit.appointment.id))
}

function notesEntries(visit: Occurrence, source: Source): ReportEntry[] {
  const notes = recordOf(visit, 'visitNotes')
  const questions = questionsOf(visit)
  const lines = [
    { label: t('visitNotes.heading'), value: notes?.data.text },
    ...questions.map(({ data: { asked, text } }) => ({
      label: t(`questions.state.${asked ? 'asked' : 'open'}`),
      value: text,
    })),
    conflictLine(source, notes ? [notes, ...questions] : questions),
  ]
  const files = attachmentsOf(source.content, visit.appointment.id, visit.originalDate)
  return files.length > 0 || lines.some(({ value }) => value) ? [visitEntry(visit, source, lines, files)] : []
}

/** Each series once with its changes, then the one-offs, then what was written about any visit, latest first. */
export function describeCalendar(source: Source): ReportGroup[] {
  const outlines = outlineAppointments(source.content)
  const series = outlines.filter(({ first }) => isInSeries(first))
  const oneOffs = outlines
    .filter(({ first }) => !isInSeries(first))
    .flatMap(({ visits }) => visits.filter(({ status }) => status !== 'dropped'))
    .sort(byStart)
  const upcoming = oneOffs.filter(({ endAt }) => endAt > source.now)
  const past = oneOffs.filter(({ endAt }) => endAt <= source.now).reverse()
  const visits = outlines.flatMap((outline) => outline.visits).sort((one, other) => byStart(other, one))
  return [
    { heading: t('report.calendar.series'), entries: series.map((outline) => seriesEntry(outline, source)) },
    { heading: t('report.calendar.upcoming'), entries: upcoming.map((visit) => oneOffEntry(visit, source)) },
    { heading: t('report.calendar.past'), entries: past.map((visit) => oneOffEntry(visit, source)) },
    { heading: t('report.calendar.notes'), entries: visits.flatMap((visit) => notesEntries(visit, source)) },
  ]
}
