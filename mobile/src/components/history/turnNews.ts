import type { RecordNews } from '@tendfold/core/history'
import { isKindItem, KINDS, titleParts, type Item, type KindItem } from '@tendfold/core/items'
import { t } from '../../i18n'
import { formatDay } from '../../i18n/format'
import { labelled } from './compare'
import type { NewsWords } from './newsWords'

const wordDone = ({ type, data }: KindItem): string =>
  t(`entries.sorts.${KINDS[type].dates?.(data)?.sort ?? 'task'}.done`)

const isTold = (line: RecordNews, group: string): boolean => line.type !== 'changed' || line.groups.includes(group)

/** "done" or "paid", if the line's author ticked one date of a task or a bill. */
export function wordIfTicked(line: RecordNews): string | undefined {
  const { item, before, after } = line
  const isTicked = after?.type === 'turn' && after.data.status === 'done' && before?.data.status !== 'done'
  return isTicked && isTold(line, 'status') && isKindItem(item) ? wordDone(item) : undefined
}

/** What one person did to one date of a task or a bill: "Electricity: paid", over "For Friday, January 8". */
export function describeTurnNews(line: RecordNews, item: KindItem, { data }: Item<'turn'>): NewsWords {
  const { status, takenBy, originalDate } = data
  const [name = ''] = titleParts(item)
  const before = line.before?.type === 'turn' ? line.before.data : undefined
  const progress = status === 'done' ? wordDone(item) : t(`news.turn.${status}`)
  const taker = takenBy ? t('news.turn.taken', { name: takenBy.name }) : t('news.turn.givenBack')
  const events = [
    isTold(line, 'status') && status !== (before?.status ?? 'open') && progress,
    isTold(line, 'takenBy') && takenBy?.name !== before?.takenBy?.name && taker,
  ].filter(Boolean)
  return {
    title: events.length > 0 ? labelled(name, events.join(', ')) : t('news.item.changed', { name }),
    details: [t('news.turn.day', { day: formatDay(originalDate, 'weekdayMonthDay') })],
  }
}
