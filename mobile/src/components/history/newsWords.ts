import type { News, RecordNews } from '@tendfold/core/history'
import { doseDayOf, isKindItem, titleParts, type Item } from '@tendfold/core/items'
import { wallClockAt } from '@tendfold/core/time'
import { t } from '../../i18n'
import { listWords } from '../../i18n/listWords'
import type { Reader } from '../calendar/detail/differences'
import { summaryOf, wordTitle, type Surroundings } from '../items/describe'
import { nameGiving } from '../items/givingWords'
import { labelled, quote } from './compare'
import { describeClockNews, describeGivingNews } from './givingNews'
import { describeItemChange } from './itemNews'
import { describeTurnNews, wordIfTicked } from './turnNews'
import { describeVisitNews } from './visitNews'

export interface NewsWords {
  title: string
  /** Short lines under the title. */
  details: string[]
}

/** Who did it, for the start of a line. A new item is also the work of those who have changed it since. */
export function whoDid(line: News): string {
  const people = 'by' in line ? [line.by, ...(line.type === 'added' ? line.alsoBy : [])] : [line]
  return listWords(people.map(({ name }) => name || t('news.someone')))
}

/** What happened to the line's item. Whatever happens to one of its children is a change to it. */
function deedOf({ type, item, before, after }: RecordNews): RecordNews['type'] | 'restored' {
  if ((after ?? before).id !== item.id || item.type === 'doseClock') return 'changed'
  return type === 'added' && item.data.firstId !== undefined ? 'restored' : type
}

/** What an item is called, without its dose or the like. */
export function shortNameOf(item: Item): string {
  if (isKindItem(item)) return titleParts(item)[0] ?? t(`kinds.${item.type}.name`)
  if (item.type === 'giving') return nameGiving(item.data)
  if (item.type === 'doseClock') return t('pillBox.clock.inSentence')
  if (item.type === 'cover') return t('news.profile', { name: item.data.displayName })
  return item.type === 'appointment' ? (item.data.parts.at(-1)?.details.title ?? '') : ''
}

function describeRecordNews(line: RecordNews, reader: Reader & Surroundings): NewsWords {
  const { item } = line
  const record = line.after ?? line.before
  const name = shortNameOf(item)
  if (record.type === 'attachment') {
    const isRenamed = line.before && !line.before.data.removed && line.before.data.fileName !== record.data.fileName
    const ifKept = isRenamed ? 'renamed' : 'added'
    const event = line.after && !record.data.removed ? ifKept : 'removed'
    return { title: labelled(name, t(`news.file.${event}`)), details: [quote(record.data.fileName)] }
  }
  if (record.type === 'giving') return describeGivingNews(record, line.before)
  if (record.type === 'doseClock') return describeClockNews(line, record)
  if (record.type === 'turn' && isKindItem(item)) return describeTurnNews(line, item, record)
  if (isKindItem(record)) {
    const today = doseDayOf(wallClockAt(reader.viewpoint.now, reader.viewpoint.relativeZone))
    if (deedOf(line) === 'added')
      return {
        title: t('news.item.added', { name: wordTitle(record, today), context: record.type }),
        details: [quote(summaryOf(record, undefined, today))],
      }
    if (line.type !== 'changed')
      return {
        title: t(`news.item.${deedOf(line)}`, { name: wordTitle(record, today) }),
        details: [quote(summaryOf(record, undefined, today))],
      }
    if (isKindItem(line.before)) return describeItemChange(line.before, record, line.groups, reader, today)
  }
  const ofVisit = item.type === 'appointment' ? describeVisitNews(line, item, reader) : undefined
  return { title: t(`news.item.${deedOf(line)}`, { name }), details: [], ...ofVisit }
}

/** One line of What changed, in plain words. It never holds a secret's value. */
export function describeNews(line: News, reader: Reader & Surroundings, sectionNames: string): NewsWords {
  switch (line.type) {
    case 'joined':
    case 'left':
      return { title: t(`news.member.${line.type}`, { name: whoDid(line) }), details: [sectionNames] }
    case 'import':
      return { title: t('news.imported', { count: line.itemIds.length }), details: [sectionNames] }
    case 'dispute':
      return {
        title: t('news.item.dispute', { name: shortNameOf(line.item) }),
        details: [t('news.item.disputeHint', { who: whoDid(line) })],
      }
    default:
      return describeRecordNews(line, reader)
  }
}

/** "Maria changed Furosemide", for the row on the home screen. */
export function summarizeNews(line: News): string {
  const who = whoDid(line)
  if (!('by' in line)) return t(`news.member.${line.type}`, { name: who })
  if (line.type === 'import') return t('news.did.import', { who })
  if (line.item.type === 'giving') return t('pillBox.news.summary', { who })
  const deed = line.type === 'dispute' ? line.type : deedOf(line)
  const words = { who, name: shortNameOf(line.item) }
  const done = line.type !== 'dispute' && wordIfTicked(line)
  if (done) return t('news.did.ticked', { ...words, done })
  if (deed === 'added' || deed === 'changed') return t(`news.did.${deed}`, { ...words, context: line.item.type })
  return t(`news.did.${deed}`, words)
}
