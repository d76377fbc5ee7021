import { fieldsOf, isKindItem, type Item, type KindItem } from '@tendfold/core/items'
import { t } from '../../i18n'
import { lineOf, wordDayAndTime, type ItemLine, type Surroundings } from './describe'

type Told = [label: string, value: string | undefined][]
type Visit = Pick<Item<'scheduleChange'>['data'], 'timing' | 'details'>

function tellVisit({ timing, details }: Visit): Told {
  return [
    [t('appointment.fields.title'), details?.title],
    [t('appointment.fields.when'), timing && wordDayAndTime(timing)],
    [t('appointment.fields.location'), details?.location],
    [t('appointment.fields.notes'), details?.notes],
  ]
}

/** The text of a record that is not one of the `KINDS`, such as an appointment or a question. */
function tellOther(item: Exclude<Item, KindItem>): Told {
  switch (item.type) {
    case 'appointment':
      return item.data.parts.flatMap(tellVisit)
    case 'scheduleChange':
      return tellVisit(item.data)
    case 'ride':
      return [[t('items.other.ride'), item.data.driver?.name]]
    case 'visitNotes':
    case 'question':
      return [[t(`items.other.${item.type}`), item.data.text]]
    case 'attachment':
      return [[t('items.other.attachment'), item.data.fileName]]
    case 'cover':
      return [
        [t('profile.name'), item.data.displayName],
        [t('profile.notes'), item.data.notes],
      ]
    case 'medicationDeleted':
      return [[t('kinds.medication.name'), t('items.deleted')]]
    case 'dismissed':
      return []
  }
}

/** Any record as labelled lines, one for each thing that is set. */
export function describeItem(item: Item, surroundings?: Surroundings): ItemLine[] {
  const lines = isKindItem(item)
    ? fieldsOf(item.type).map((field) => lineOf(item, field, surroundings))
    : tellOther(item).map(([label, value = '']) => ({ label, value, secret: false }))
  return lines.filter(({ value }) => value !== '')
}
