import type { SheetBlock } from '@tendfold/core/export'
import { itemsOfType } from '@tendfold/core/items'
import { takenIn } from '@tendfold/core/pillBox'
import { addDays, type Day } from '@tendfold/core/time'
import { t } from '../../i18n'
import { joinParts, keepNumbersWhole } from '../../i18n/format'
import { wordInstant } from '../items/describe'
import { listNotTaken, wordMedicine } from '../items/givingWords'
import { disputeOf } from '../sheets/parts'
import type { Source } from './source'

/** Four records a day for years would run to hundreds of pages. */
const DAYS_TOLD = 30

/** The latest records of giving, newest first. */
export function givenDosesBlock({ content, timeZone }: Source, today: Day): SheetBlock {
  const before = addDays(today, -DAYS_TOLD)
  const records = itemsOfType(content, 'giving')
    .filter(({ data }) => !data.undone && data.day > before)
    .sort((first, second) => second.data.givenAt - first.data.givenAt)
  return {
    heading: t('report.medical.given', { days: DAYS_TOLD }),
    columns: [
      { label: t('sheets.columns.when'), percent: 26 },
      { label: t('pillBox.record.medicines'), percent: 59 },
      { label: t('pillBox.record.givenBy'), percent: 15 },
    ],
    rows: records.map((record) => {
      const medicines = listNotTaken(record.data)
      const taken = takenIn(record).map((each) => joinParts(wordMedicine(each), each.amount))
      const warning = joinParts(medicines && t('report.medical.notTaken', { medicines }), disputeOf(content, record))
      return [
        { text: wordInstant(record.data.givenAt, timeZone) },
        { text: keepNumbersWhole(taken.join('; ')), warning },
        { text: record.data.givenBy.name },
      ]
    }),
  }
}
