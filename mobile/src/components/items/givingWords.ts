import { TIMES_OF_DAY, type Item } from '@tendfold/core/items'
import { takenIn, type GivenMedicine, type Giving } from '@tendfold/core/pillBox'
import { wallClockAt } from '@tendfold/core/time'
import { t } from '../../i18n'
import { isolate } from '../../i18n/direction'
import { capitalize, formatDay, formatTime, joinParts } from '../../i18n/format'
import { listWords } from '../../i18n/listWords'
import { wordInstant } from './describe'
import { wordTimeChoice } from './doseWords'
import type { WordAuthor } from './useWordAuthor'

/** Partial, because the notice of a change that was never sent holds only the fields that the user entered. */
type GivingFields = Partial<Giving['data']>

export const wordMedicine = ({ name, dose }: GivenMedicine): string => [name, dose].map(isolate).join(' ')

/** "Morning medications", or the name of a medicine that is taken as needed. */
export function nameGiving({ time, medicines = [] }: GivingFields): string {
  if (time && (time !== 'asNeeded' || medicines.length === 0))
    return t('pillBox.record.name', { time: wordTimeChoice(time) })
  return listWords(medicines.map(wordMedicine))
}

export function listNotTaken({ medicines = [], notTaken = [] }: GivingFields): string {
  return listWords(medicines.filter(({ medicationId }) => notTaken.includes(medicationId)).map(wordMedicine))
}

/** "Given by Maria at 8:05 AM", on the relative's clock. */
export function wordGiven(record: Giving, wordAuthor: WordAuthor, timeZone: string): string {
  const { givenAt, givenBy } = record.data
  const words = { who: wordAuthor(givenBy), time: formatTime(wallClockAt(givenAt, timeZone).time) }
  return t(takenIn(record).length > 0 ? 'pillBox.givenBy' : 'pillBox.recordedBy', words)
}

export function tellGiving(data: GivingFields, timeZone?: string): [string, string | undefined][] {
  const { day, medicines, givenAt, givenBy, undone } = data
  return [
    [t('pillBox.record.what'), nameGiving(data)],
    [t('pillBox.record.day'), day && formatDay(day, 'medium')],
    [t('pillBox.record.medicines'), medicines?.map((each) => joinParts(wordMedicine(each), each.amount)).join('\n')],
    [t('pillBox.notTaken'), listNotTaken(data)],
    [t('pillBox.record.givenBy'), givenBy?.name],
    [t('pillBox.record.givenAt'), givenAt && timeZone ? wordInstant(givenAt, timeZone) : undefined],
    [t('pillBox.record.state'), undone ? capitalize(t('pillBox.news.undone')) : undefined],
  ]
}

export function tellDoseClock({ data }: Item<'doseClock'>): [string, string | undefined][] {
  return TIMES_OF_DAY.map((name) => [wordTimeChoice(name), data[name] && formatTime(data[name])])
}
