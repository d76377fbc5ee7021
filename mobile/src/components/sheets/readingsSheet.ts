import type { Sheet, SheetBlock } from '@tendfold/core/export'
import type { ReadingTable, SectionContent } from '@tendfold/core/items'
import { t } from '../../i18n'
import { joinParts } from '../../i18n/format'
import { summaryOf, wordDayAndTime } from '../items/describe'
import { disputeOf, gapsIn, medicalSheet, type SheetSource } from './parts'

/** A month of daily readings, which leaves room on the page for a few long remarks. */
export const READINGS_ON_A_PAGE = 31

/** The latest `most` readings of a table, newest first. */
export function readingsBlock(medical: SectionContent, { name, readings }: ReadingTable, most = Infinity): SheetBlock {
  const total = readings.length
  return {
    heading: joinParts(name, total > most && t('sheets.readings.someOf', { most, total })),
    columns: [
      { label: t('sheets.columns.when'), percent: 26 },
      { label: t('sheets.columns.reading'), percent: 26 },
      { label: t('sheets.columns.remark'), percent: 33 },
      { label: t('sheets.columns.enteredBy'), percent: 15 },
    ],
    rows: readings
      .slice(0, most)
      .map((item) => [
        { text: wordDayAndTime(item.data.at) },
        { text: summaryOf(item), warning: disputeOf(medical, item) },
        { text: item.data.notes ?? '' },
        { text: item.data.authorName ?? '' },
      ]),
  }
}

export function readingsSheet(source: SheetSource, table: ReadingTable, most: number): Sheet {
  const block = { ...readingsBlock(source.medical, table, most), gaps: gapsIn(source.medical) }
  return medicalSheet(source, { title: t('sheets.readings.title'), blocks: [block] })
}
