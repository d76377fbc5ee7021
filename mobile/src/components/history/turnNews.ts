import type { RecordNews } from '@tendfold/core/history'
import { KINDS, titleParts, type Item, type KindItem } from '@tendfold/core/items'
import { t } from '../../i18n'
import { formatDay } from '../../i18n/format'
import { labelled } from './compare'
import type { NewsWords } from './newsWords'

/** What one person did to one date of a task or a bill: "Electricity: paid", over "For Friday, January 8". */
export function describeTurnNews(line: RecordNews, item: KindItem, { data }: Item<'turn'>): NewsWords {
  const { status, takenBy, originalDate } = data
  const [name = ''] = titleParts(item)
  const sort = KINDS[item.type].dates?.(item.data)?.sort ?? 'task'
  const before = line.before?.type === 'turn' ? line.before.data : undefined
  const isTold = (group: string): boolean => line.type !== 'changed' || line.groups.includes(group)
  const progress = t(status === 'done' ? `entries.sorts.${sort}.done` : `news.turn.${status}`)
  const taker = takenBy ? t('news.turn.taken', { name: takenBy.name }) : t('news.turn.givenBack')
  const events = [
    isTold('status') && status !== (before?.status ?? 'open') && progress,
    isTold('takenBy') && takenBy?.name !== before?.takenBy?.name && taker,
  ].filter(Boolean)
  return {
    title: events.length > 0 ? labelled(name, events.join(', ')) : t('news.item.changed', { name }),
    details: [t('news.turn.day', { day: formatDay(originalDate, 'weekdayMonthDay') })],
  }
}
