import { fieldsOf, findLinked, KINDS, type FieldType, type KindItem, type NamedField } from '@tendfold/core/items'
import type { ReactElement } from 'react'
import { usePhoneZone } from '../../hooks/usePhoneSettings'
import type { OpenSection } from '../../hooks/useVault'
import { t } from '../../i18n'
import { Group, IconDisc, type IconName } from '../ui'
import { lineOf } from './describe'
import { lookOf } from './ItemIcon'
import { ItemLineRow } from './ItemLineRow'
import { LinkedContactRow } from './LinkedContactRow'
import { useDirectory } from './useDirectory'

const FIELD_ICONS: Record<FieldType, IconName> = {
  line: 'info',
  name: 'user',
  notes: 'align-left',
  address: 'map-pin',
  phone: 'phone',
  email: 'mail',
  website: 'globe',
  secret: 'lock',
  day: 'calendar',
  due: 'calendar',
  instant: 'clock',
  contact: 'user',
  account: 'credit-card',
  internal: 'info',
  doses: 'rotate-ccw',
  times: 'clock',
  choice: 'tag',
  flag: 'check-circle',
}

interface ItemDetailsProps {
  item: KindItem
  open: OpenSection
  /** The fields that are shown elsewhere on the page, and so get no row here. */
  told: readonly string[]
}

/** A row for each field that is set. */
export function ItemDetails({ item, open: { relative, content }, told }: ItemDetailsProps): ReactElement {
  const directory = useDirectory(relative.id)
  const timeZone = usePhoneZone()
  const { title, statusField } = KINDS[item.type]
  const inHeading = [...title, ...told, statusField]

  function rowOf(field: NamedField): ReactElement | null {
    const line = lineOf(item, field, { timeZone, directory, content })
    if (line.value === '' || inHeading.includes(field.name)) return null
    if (field.type === 'contact') {
      if (!directory?.loaded) return null
      const contact = findLinked(directory, 'contact', String(item.data[field.name]))
      if (contact) {
        return <LinkedContactRow key={field.name} contact={contact} label={line.label} />
      }
    }
    if (field.type === 'due' && !field.isDayOnly && timeZone !== relative.timeZone)
      line.value = t('when.forRelative', { time: line.value, name: relative.displayName })
    const icon = <IconDisc name={FIELD_ICONS[field.type]} tone={lookOf(item.type).tone} />
    return <ItemLineRow key={field.name} line={line} leading={icon} hasLinks={field.type === 'notes'} />
  }
  return <Group>{fieldsOf(item.type).map(rowOf)}</Group>
}
