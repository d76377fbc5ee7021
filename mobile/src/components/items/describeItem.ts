import { fieldsOf, isKindItem, isTakenOff, type Item, type KindItem } from '@tendfold/core/items'
import type { UnsentChange } from '@tendfold/core/vault'
import { t } from '../../i18n'
import { formatDay } from '../../i18n/format'
import { lineOf, wordDayAndTime, wordTitle, type ItemLine, type Surroundings } from './describe'
import { tellDoseClock, tellGiving } from './givingWords'

type Told = [label: string, value: string | false | undefined][]
type Visit = Pick<Item<'scheduleChange'>['data'], 'timing' | 'details'>

function tellVisit({ timing, details }: Visit): Told {
  return [
    [t('appointment.fields.title'), details?.title],
    [t('appointment.fields.when'), timing && wordDayAndTime(timing)],
    [t('appointment.fields.location'), details?.location],
    [t('appointment.fields.notes'), details?.notes],
  ]
}

/**
 * The text of a record that is not one of the `KINDS`, such as an appointment or a question. Any field may be missing:
 * see `describeUnsent`.
 */
function tellOther(item: Exclude<Item, KindItem>, timeZone?: string): Told {
  const status = t('visit.conflict.status')
  const removal = isTakenOff(item) && t('questions.state.removed')
  switch (item.type) {
    case 'appointment':
      return item.data.parts.flatMap(tellVisit)
    case 'scheduleChange':
      return [[status, item.data.status && t(`visit.status.${item.data.status}`)], ...tellVisit(item.data)]
    case 'ride': {
      const { driver, needed } = item.data
      return [
        [t('items.other.ride'), driver === null ? t('ride.nobody') : driver?.name],
        [t('ride.label'), needed !== undefined && t(needed ? 'ride.needed' : 'ride.notNeeded')],
      ]
    }
    case 'visitNotes':
      return [[t('items.other.visitNotes'), item.data.text]]
    case 'turn':
      return [
        [
          status,
          item.data.status === 'skipped'
            ? t('visit.status.skipped')
            : item.data.status && t(`itemLists.filters.${item.data.status}`),
        ],
        [t('kinds.task.fields.assigneeName.label'), item.data.takenBy?.name],
      ]
    case 'giving':
      return tellGiving(item.data, timeZone)
    case 'doseClock':
      return tellDoseClock(item)
    case 'question':
      return [
        [t('items.other.question'), item.data.text],
        [status, removal || (item.data.asked && t('questions.state.asked'))],
      ]
    case 'attachment':
      return [
        [t('items.other.attachment'), item.data.fileName],
        [status, removal],
      ]
    case 'cover':
      return [
        [t('profile.name'), item.data.displayName],
        [t('profile.notes'), item.data.notes],
      ]
    case 'medicationDeleted':
      return [[t('kinds.medication.name'), t('items.deleted')]]
    case 'dismissed':
      return []
  }
}

/** Any record as labelled lines, one for each thing that is set. */
export function describeItem(item: Item, surroundings?: Surroundings): ItemLine[] {
  const lines = isKindItem(item)
    ? fieldsOf(item.type).map((field) => lineOf(item, field, surroundings))
    : tellOther(item, surroundings?.timeZone).map(([label, value]) => ({ label, value: value || '', secret: false }))
  return lines.filter(({ value }) => value !== '')
}

/** The lines of a change that holds only the fields that the user entered. */
export function describeUnsent(unsent: UnsentChange): ItemLine[] {
  return describeItem(unsent as Item)
}

/** What to call any record in a list or a sentence. */
export function nameOf(item: Item): string {
  return isKindItem(item) ? wordTitle(item) : (describeItem(item)[0]?.value ?? '')
}

/** The original date of the visit that a record belongs to, if it belongs to one. */
export function visitDayOf({ data }: Pick<Item, 'data'> | UnsentChange): string | undefined {
  const day = data.originalDate ?? data.occurrenceDate
  return typeof day === 'string' ? day : undefined
}

export function wordVisitDay(record: Pick<Item, 'data'> | UnsentChange): string | undefined {
  const day = visitDayOf(record)
  return day && formatDay(day, 'medium')
}
