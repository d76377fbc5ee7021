import {
  fieldsOf,
  findItem,
  isKindItem,
  KINDS,
  type Due,
  type Item,
  type KindItem,
  type NamedField,
  type SectionContent,
} from '@tendfold/core/items'
import { wallClockAt } from '@tendfold/core/time'
import { t } from '../../i18n'
import { formatDay, formatTime, joinParts } from '../../i18n/format'
import { briefWords, choiceWords, fieldWords } from './fieldWords'

export interface ItemLine {
  label: string
  value: string
  secret: boolean
}

export interface Surroundings {
  /** The relative's. Without it, the phone's. */
  timeZone?: string
  /** Without it, a linked contact goes unnamed. */
  directory?: SectionContent
}

function wordDue({ day, time }: Pick<Due, 'day' | 'time'>): string {
  const date = formatDay(day, 'medium')
  return time ? t('items.dayAndTime', { day: date, time: formatTime(time) }) : date
}

export function wordInstant(instant: number, timeZone = Intl.DateTimeFormat().resolvedOptions().timeZone): string {
  return wordDue(wallClockAt(instant, timeZone))
}

/** A field's value in the user's words, or '' when it is not set. A secret comes as it is: mask it. */
export function wordValue(item: KindItem, field: NamedField, { timeZone, directory }: Surroundings = {}): string {
  const value = item.data[field.name]
  if (value === undefined || value === '') return ''
  switch (field.type) {
    case 'choice':
      return choiceWords(field, String(value))
    case 'flag':
      return t(value ? 'items.yes' : 'items.no')
    case 'day':
      return formatDay(String(value), 'medium')
    case 'due':
      return wordDue(value as Due)
    case 'instant':
      return wordInstant(Number(value), timeZone)
    case 'contact':
      if (!directory?.loaded) return t('items.link.unnamed')
      return findItem(directory, 'contact', String(value))?.data.name ?? t('items.link.deleted')
    default:
      return String(value)
  }
}

export function lineOf(item: KindItem, field: NamedField, surroundings?: Surroundings): ItemLine {
  return {
    label: fieldWords(field, 'label'),
    value: wordValue(item, field, surroundings),
    secret: field.type === 'secret',
  }
}

/** A line for each field that is set. Records that are no declared kind, such as the Calendar's, have none. */
export function describeItem(item: Item, surroundings?: Surroundings): ItemLine[] {
  if (!isKindItem(item)) return []
  return fieldsOf(item.type)
    .map((field) => lineOf(item, field, surroundings))
    .filter(({ value }) => value !== '')
}

export function summaryOf(item: KindItem): string {
  const parts = KINDS[item.type].summary.map((name) => {
    const field = fieldsOf(item.type).find((each) => each.name === name)
    const value = field && wordValue(item, field)
    return value && briefWords(field, value)
  })
  return joinParts(...parts)
}
