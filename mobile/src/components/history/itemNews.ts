import { fieldsOf, KINDS, titleParts, type Course, type KindItem } from '@tendfold/core/items'
import type { Day } from '@tendfold/core/time'
import { t } from '../../i18n'
import type { Surroundings } from '../items/describe'
import { changedFields, labelled, wordChange, wordChangedLine, type ChangedField } from './compare'
import { describeDoseEvents } from './doseNews'
import type { NewsWords } from './newsWords'

/** The words for a change that is plain without its label, and so can follow the item's name: "done", "40 mg → 60 mg". */
function headlineOf(changed: ChangedField, { type, data }: KindItem): string {
  const { field, label, value, secret } = changed
  const { statusField, title } = KINDS[type]
  if (secret) return t(value === '' ? 'news.clearedSecret' : 'news.newSecret', { label: label.toLowerCase() })
  if (field.name === statusField)
    return t(`news.statuses.${type}.${String(field.toDraft(data[field.name]))}`, { defaultValue: '' })
  return title.indexOf(field.name) > 0 ? wordChange(changed) : ''
}

const hasDoses = (item: KindItem): item is KindItem & { data: Course } =>
  fieldsOf(item.type).some(({ type }) => type === 'doses')

/** What one person changed in an item of any kind. It reads only the kind's declaration and words. */
export function describeItemChange(
  before: KindItem,
  after: KindItem,
  groups: readonly string[],
  surroundings: Surroundings,
  today: Day
): NewsWords {
  const [name = t(`kinds.${after.type}.name`)] = titleParts(after)
  // What a button sets along with the status, such as who finished a task and when, is already in the byline.
  const changes = changedFields(before, after, surroundings, groups).filter(
    ({ field }) => !field.setByAction || field.name === KINDS[after.type].statusField
  )
  const headlines = changes.map((changed) => headlineOf(changed, after))
  const events = hasDoses(before) && hasDoses(after) ? describeDoseEvents(before.data, after.data, groups, today) : []
  const headline = [...events.map((event) => event.headline), ...headlines].filter(Boolean).join(', ')
  return {
    title: headline ? labelled(name, headline) : t('news.item.changed', { name }),
    details: [
      ...events.flatMap((event) => event.details),
      ...changes.filter((_, index) => !headlines[index]).map(wordChangedLine),
    ],
  }
}
