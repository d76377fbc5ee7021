import type { RecordNews } from '@tendfold/core/history'
import { TIMES_OF_DAY, type Item } from '@tendfold/core/items'
import { timesOn, type Giving } from '@tendfold/core/pillBox'
import { t } from '../../i18n'
import { formatDay, formatTime } from '../../i18n/format'
import { wordTimeChoice } from '../items/doseWords'
import { listNotTaken, nameGiving } from '../items/givingWords'
import { labelled } from './compare'
import type { NewsWords } from './newsWords'

/** "Evening medications: recorded twice", over "For Friday, January 8". */
export function describeGivingNews({ data }: Giving, before: Item | null): NewsWords {
  const names = data.undone ? '' : listNotTaken(data)
  const standing = data.recordedTwice && !before?.data.recordedTwice ? 'twice' : names ? 'notTaken' : 'given'
  return {
    title: labelled(nameGiving(data), t(`pillBox.news.${data.undone ? 'undone' : standing}`)),
    details: [
      ...(names ? [t('pillBox.notTakenList', { names })] : []),
      t('news.turn.day', { day: formatDay(data.day, 'weekdayMonthDay') }),
    ],
  }
}

/** "Clock times", over "Morning: 8:00 AM → 7:30 AM". */
export function describeClockNews(line: RecordNews, record: Item<'doseClock'>): NewsWords {
  const from = timesOn(line.before?.type === 'doseClock' ? line.before : undefined)
  const to = timesOn(record)
  const details = TIMES_OF_DAY.filter((name) => from[name] !== to[name])
    .filter((name) => line.type !== 'changed' || line.groups.includes(name))
    .map((name) =>
      labelled(wordTimeChoice(name), t('news.fromTo', { from: formatTime(from[name]), to: formatTime(to[name]) }))
    )
  return { title: t('pillBox.clock.changed'), details }
}
