import { findOccurrence, findOccurrenceOrDropped, occurrenceWith } from '@tendfold/core/calendar'
import type { Occurrence, Part } from '@tendfold/core/calendar'
import type { Item, SectionContent } from '@tendfold/core/items'
import { t } from '../../../i18n'
import { formatDay } from '../../../i18n/format'
import { linkedContact } from '../../items/linkedContact'
import { describeOffsets } from '../../reminders/offsetWords'
import { describeRepeat } from '../repeatWords'
import { whenOnOneLine, type Viewpoint } from '../when'

/** One thing that a conflict copy says differently from the version that was kept. */
export interface Difference {
  label: string
  words: string
  advice?: string
}

export interface Reader {
  viewpoint: Viewpoint
  /** The relative's Directory, for contact names. Undefined if it is not shared with this user. */
  directory: SectionContent | undefined
}

/** All that a visit says, each line with the key of the merge group that it comes from. */
export function wordOccurrence(
  occurrence: Occurrence,
  { viewpoint, directory }: Reader
): (Difference & { key: string })[] {
  const { details, part, status } = occurrence
  const contact = linkedContact(directory, details.contactId)
  return [
    { key: 'title', label: t('appointment.fields.title'), words: details.title },
    { key: 'status', label: t('visit.conflict.status'), words: t(`visit.status.${status}`) },
    { key: 'timing', label: t('appointment.fields.when'), words: whenOnOneLine(occurrence, viewpoint) },
    { key: 'repeat', label: t('visit.conflict.repeat'), words: part.repeat && describeRepeat(part, 'full') },
    { key: 'location', label: t('appointment.fields.location'), words: details.location },
    { key: 'contactId', label: t('appointment.fields.contactId'), words: contact?.data.name },
    { key: 'needsRide', label: t('ride.label'), words: t(details.needsRide ? 'ride.needed' : 'ride.notNeeded') },
    { key: 'routine', label: t('visit.routine.label'), words: t(`visit.routine.${details.routine ? 'on' : 'off'}`) },
    {
      key: 'reminderMinutes',
      label: t('appointment.fields.reminderMinutes'),
      words: describeOffsets(details.reminderMinutes),
    },
    { key: 'notes', label: t('appointment.fields.notes'), words: details.notes },
  ].map(({ words, ...line }) => ({ ...line, words: words || t('items.notSet') }))
}

const differing = (kept: Difference[], lost: Difference[]): Difference[] =>
  lost.filter(({ words }, index) => words !== kept[index]?.words)

function wordPart(appointment: Item<'appointment'>, part: Part, reader: Reader): Difference[] {
  const { id, data } = appointment
  const alone: Item<'appointment'> = { ...appointment, data: { ...data, parts: [part] } }
  const content = { loaded: true, entries: new Map([[id, alone]]) }
  const first = findOccurrence(content, id) ?? findOccurrenceOrDropped(content, id, part.timing.day)
  return first ? wordOccurrence(first, reader) : []
}

/**
 * Lists how the `lost` version of an appointment differs from the `kept` one. A series has a new part from each date on
 * which it was changed, so each lost part is compared with the kept part that applies on its first day.
 */
export function appointmentDifferences(
  kept: Item<'appointment'>,
  lost: Item<'appointment'>,
  reader: Reader
): Difference[] {
  const { parts } = kept.data
  return lost.data.parts.flatMap((part, index) => {
    const { day } = part.timing
    const counterpart = parts.filter(({ timing }) => timing.day <= day).pop() ?? parts[0]
    const found = differing(wordPart(kept, counterpart, reader), wordPart(kept, part, reader))
    if (index === 0) return found
    return found.map(({ label, words }) => ({
      label: t('visit.conflict.fromDay', { label, day: formatDay(day) }),
      words,
    }))
  })
}

export function scheduleDifferences(
  occurrence: Occurrence,
  lost: Item<'scheduleChange'>,
  reader: Reader
): Difference[] {
  return differing(wordOccurrence(occurrence, reader), wordOccurrence(occurrenceWith(occurrence, [lost]), reader))
}

export function rideDifferences({ data: { driver } }: Item<'ride'>): Difference[] {
  const words = driver ? t('ride.going', { name: driver.name }) : t('ride.nobody')
  return [{ label: t('ride.label'), words, advice: t('visit.conflict.agree') }]
}

export function notesDifferences(kept: Item<'visitNotes'>, { data: { text } }: Item<'visitNotes'>): Difference[] {
  return kept.data.text === text ? [] : [{ label: t('visitNotes.heading'), words: text || t('items.notSet') }]
}

function wordQuestion({ data: { text, asked, removed } }: Item<'question'>): Difference {
  return { label: t(`questions.state.${removed ? 'removed' : asked ? 'asked' : 'open'}`), words: text }
}

export function questionDifferences(kept: Item<'question'>, lost: Item<'question'>): Difference[] {
  const [ours, theirs] = [wordQuestion(kept), wordQuestion(lost)]
  return ours.label === theirs.label && ours.words === theirs.words ? [] : [theirs]
}
