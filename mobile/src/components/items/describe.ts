import {
  dueOf,
  fieldsOf,
  findLinked,
  KINDS,
  titleParts,
  valuesOn,
  type Course,
  type CoursePart,
  type DoseTimes,
  type Due,
  type KindItem,
  type NamedField,
  type SectionContent,
  type StoredDue,
} from '@tendfold/core/items'
import { wallClockAt, type Day } from '@tendfold/core/time'
import { t } from '../../i18n'
import { isolate } from '../../i18n/direction'
import { formatDay, formatTime, joinParts } from '../../i18n/format'
import { describeRule } from '../repeats/ruleWords'
import { wordAccount } from './accountWords'
import { wordCoursePart, wordTimes } from './doseWords'
import { briefWords, choiceWords, fieldWords } from './fieldWords'

export interface ItemLine {
  label: string
  value: string
  secret: boolean
}

export interface Surroundings {
  /** The zone in which to show an instant, such as when a task was done. Without it, instants are left out. */
  timeZone?: string
  /** Without it, a linked contact goes unnamed. */
  directory?: SectionContent
  /** The item's own section. Without it, a linked account goes unnamed. */
  content?: SectionContent
  /** Without it, what depends on the day, such as the present dose, is left out. */
  day?: Day
}

export function wordDayAndTime({ day, time }: Pick<Due, 'day' | 'time'>): string {
  const date = formatDay(day, 'medium')
  return time ? t('items.dayAndTime', { day: date, time: formatTime(time) }) : date
}

/** "Jan 12, 2027", or "Every Thursday, from Jan 14, 2027 at 9:00 AM". */
function wordDueAt(due: Due): string {
  const day = wordDayAndTime(due)
  return due.repeat ? t('items.repeatFrom', { repeat: describeRule(due.repeat, due.day, 'full'), day }) : day
}

export function wordInstant(instant: number, timeZone: string): string {
  return wordDayAndTime(wallClockAt(instant, timeZone))
}

function withUnit(value: string, unit: unknown): string {
  if (typeof unit !== 'string') return value
  return unit === '%' ? `${value}%` : `${value} ${isolate(unit)}`
}

/** A field's value in the user's words, or '' when it is not set. A secret comes as it is: mask it. */
function wordValue(
  item: KindItem,
  field: NamedField,
  { timeZone, directory, content, day }: Surroundings = {}
): string {
  const value = valuesOn(item, day)[field.name]
  if (value === undefined || value === '') return ''
  switch (field.type) {
    case 'choice':
      return choiceWords(field, String(value))
    case 'flag':
      return t(value ? 'items.yes' : 'items.no')
    case 'day':
      return formatDay(String(value), 'medium')
    case 'due':
      return wordDueAt(dueOf(value as StoredDue) as Due)
    case 'account':
      return wordAccount(String(value), content)
    case 'instant':
      return timeZone ? wordInstant(Number(value), timeZone) : ''
    case 'doses':
      return wordCoursePart(item.data as Course, field.name as CoursePart)
    case 'times':
      return wordTimes(value as DoseTimes)
    case 'internal':
      return ''
    case 'contact':
      if (!directory?.loaded) return t('items.link.unnamed')
      return findLinked(directory, 'contact', String(value))?.data.name ?? t('items.link.deleted')
    default:
      return withUnit(String(value), field.unitField && item.data[field.unitField])
  }
}

export function lineOf(item: KindItem, field: NamedField, surroundings?: Surroundings): ItemLine {
  return {
    label: fieldWords(field, 'label'),
    value: wordValue(item, field, surroundings),
    secret: field.type === 'secret',
  }
}

/**
 * An item's title. Its parts are isolated, or an Arabic name would turn the dose "1-2 tablets" after it into "tablets
 * 2-1".
 */
export function wordTitle(item: KindItem, day?: Day): string {
  const parts = titleParts(item, day)
  const title = (parts.length > 1 ? parts.map(isolate) : parts).join(' ') || t(`kinds.${item.type}.name`)
  const field = fieldsOf(item.type).find(({ followsTitle }) => followsTitle)
  const detail = field && wordValue(item, field)
  return detail ? t('items.titleAndDetail', { title, detail }) : title
}

/** The fields of an item's summary. A contact's relationship ("Cardiologist") replaces its category ("Doctor"). */
function summaryFields({ type, data }: KindItem): readonly string[] {
  return KINDS[type].summary.filter((name) => name !== 'category' || !data.relationship)
}

/** An item in one line. "Other" says nothing, so it is left out. */
export function summaryOf(item: KindItem, names = summaryFields(item), day?: Day): string {
  const parts = names.map((name) => {
    const field = fieldsOf(item.type).find((each) => each.name === name)
    if (!field || (field.type === 'choice' && item.data[name] === 'other')) return ''
    const value = wordValue(item, field, { day })
    // A repeat explains itself, and would not read after "Due".
    const repeats = field.type === 'due' && (item.data[name] as StoredDue | undefined)?.repeat
    return value && !repeats ? briefWords(field, value) : value
  })
  return joinParts(...parts)
}
