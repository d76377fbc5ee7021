import {
  findOccurrence,
  findOccurrenceOrDropped,
  isInSeries,
  nextOccurrences,
  occurrenceWith,
  type Occurrence,
} from '@tendfold/core/calendar'
import type { RecordNews } from '@tendfold/core/history'
import { sameValue, type Item, type SectionContent } from '@tendfold/core/items'
import { wallClockAt, type Day, type Time } from '@tendfold/core/time'
import { t } from '../../i18n'
import { capitalize, formatTime } from '../../i18n/format'
import { wordOccurrence, type Reader } from '../calendar/detail/differences'
import { describeBriefly, type Viewpoint } from '../calendar/when'
import type { Surroundings } from '../items/describe'
import { visitDayOf } from '../items/describeItem'
import { labelled, quote, wordChangedLine } from './compare'
import type { NewsWords } from './newsWords'

type Appointment = Item<'appointment'>

const alone = (item: Appointment): SectionContent => ({ loaded: true, entries: new Map([[item.id, item]]) })

/**
 * The visit that stands for a change to `record`. For a change to a whole series it is the first visit after `at` in
 * the last part that differs from `before`.
 */
export function visitOf(
  appointment: Appointment,
  record: Item,
  at: number,
  before?: Item | null
): Occurrence | undefined {
  const { id, data } = appointment
  const date = visitDayOf(record)
  if (date) return findOccurrenceOrDropped(alone(appointment), id, date)
  const formerParts = before?.type === 'appointment' ? before.data.parts : data.parts
  const changed = data.parts.filter((part) => !formerParts.some((former) => sameValue(former, part))).pop()
  const content = alone(changed ? { ...appointment, data: { ...data, parts: [changed] } } : appointment)
  const first = nextOccurrences(content, at, 1)[0] ?? findOccurrence(content, id)
  return findOccurrenceOrDropped(alone(appointment), id, first?.originalDate ?? data.parts[0].timing.day)
}

function startOf({ allDay, timing, startAt }: Occurrence, { relativeZone }: Viewpoint): { day: Day; time?: Time } {
  return allDay ? { day: timing.day } : wallClockAt(startAt, relativeZone)
}

/** When a visit starts. Its day is left out if that is also the day of `beside`. */
export function wordStart(visit: Occurrence, viewpoint: Viewpoint, beside?: Occurrence): string {
  const start = startOf(visit, viewpoint)
  const isSameDay = beside && startOf(beside, viewpoint).day === start.day
  return isSameDay && start.time ? formatTime(start.time) : describeBriefly(start, viewpoint)
}

function describePlanChange(
  former: Occurrence,
  visit: Occurrence,
  isTold: (key: string) => boolean,
  reader: Reader
): NewsWords {
  const { viewpoint } = reader
  const name = visit.details.title
  const isMoved = isTold('timing') && former.startAt !== visit.startAt
  const status = isTold('status') && former.status !== visit.status && visit.status !== 'dropped' && visit.status
  const formerLines = wordOccurrence(former, reader)
  const orEmpty = (words = ''): string => (words === t('items.notSet') ? '' : words)
  const others = wordOccurrence(visit, reader).flatMap(({ key, label, words }, index) => {
    const line = { label, value: orEmpty(words), former: orEmpty(formerLines[index]?.words), secret: false }
    const isInTitle = key === 'status' || (key === 'timing' && isMoved)
    return isTold(key) && !isInTitle && line.value !== line.former ? wordChangedLine(line) : []
  })
  const when = isMoved
    ? t('news.fromTo', { from: wordStart(former, viewpoint), to: wordStart(visit, viewpoint, former) })
    : wordStart(visit, viewpoint)
  const event = status || (isMoved && 'moved')
  return {
    title: t(event ? `news.visit.${event}` : 'news.item.changed', { name }),
    details: [capitalize(when), ...others],
  }
}

function wordRide({ driver, needed }: Item<'ride'>['data'], hadDriver: boolean): string {
  if (driver) return t('ride.going', { name: driver.name })
  if (hadDriver || needed === undefined) return t('ride.nobody')
  return t(needed ? 'ride.needed' : 'ride.notNeeded')
}

/** What one person did to an appointment, or to one of its visits. It gives no title where any item's would do. */
export function describeVisitNews(
  line: RecordNews,
  appointment: Appointment,
  reader: Reader & Surroundings
): Partial<NewsWords> {
  const { before } = line
  const record = line.after ?? line.before
  const isDeleted = line.type === 'deleted'
  const visit = visitOf(record.type === 'appointment' ? record : appointment, record, line.at, before)
  if (!visit) return {}
  const name = visit.details.title
  // This one visit may have been moved, and a line such as "Ben is going" must give the time at which it now starts.
  const present = reader.content && findOccurrenceOrDropped(reader.content, appointment.id, visit.originalDate)
  const when = capitalize(wordStart(present ?? visit, reader.viewpoint))
  const isTold = (key: string): boolean => line.type !== 'changed' || line.groups.includes(key)
  const tell = (event: string, ...more: string[]): NewsWords => ({
    title: labelled(name, event),
    details: [...more, when],
  })

  if (isDeleted && record.type !== 'question') return { details: [when] }
  switch (record.type) {
    case 'appointment': {
      const former =
        before?.type === 'appointment' && findOccurrenceOrDropped(alone(before), before.id, visit.originalDate)
      if (!former) return { details: [when] }
      // When a one-off becomes a series, or the other way round, the merge keeps the repeat in the group `timing`.
      const repeatKey = isInSeries(former) === isInSeries(visit) ? 'repeat' : 'timing'
      const isOfPlan = (key: string): boolean => key !== 'status' && isTold(key === 'repeat' ? repeatKey : key)
      const { title, details } = describePlanChange(former, visit, isOfPlan, reader)
      return { title, details: isInSeries(visit) ? [...details, t('news.visit.series')] : details }
    }
    case 'scheduleChange': {
      const former = occurrenceWith(visit, before?.type === 'scheduleChange' ? [before] : [])
      return describePlanChange(former, occurrenceWith(visit, [record]), isTold, reader)
    }
    case 'ride':
      return tell(wordRide(record.data, !!before?.data.driver))
    case 'visitNotes': {
      const former = before?.type === 'visitNotes' ? before.data.text : ''
      const event = record.data.text === '' ? 'removed' : former === '' ? 'added' : 'changed'
      return tell(t(`news.visitNotes.${event}`), quote(record.data.text, former))
    }
    case 'question': {
      const { text, asked, removed } = record.data
      const event =
        removed || isDeleted ? 'removed' : !before ? 'added' : asked && !before.data.asked ? 'asked' : 'changed'
      return tell(t(`news.question.${event}`), quote(text))
    }
    default:
      return {}
  }
}
