import { KINDS, type KindItem, type KindName } from '@tendfold/core/items'
import type { ReactElement } from 'react'
import { SECTION_ICONS } from '../../constants/sections'
import type { ToneName } from '../../constants/theme'
import { Avatar, IconDisc, type IconName } from '../ui'

const OWN_ICONS: Partial<Record<KindName, IconName>> = {
  identity: 'home',
  insurance: 'shield',
  note: 'edit-3',
  reading: 'clipboard',
}

/** A kind has its section's color, except an emergency fact, which has to stand out. */
export function lookOf(kind: KindName): { icon: IconName; tone: ToneName } {
  const { section } = KINDS[kind]
  return kind === 'emergencyFact'
    ? { icon: 'alert-circle', tone: 'danger' }
    : { icon: OWN_ICONS[kind] ?? SECTION_ICONS[section], tone: section }
}

export function ItemIcon({ item, size }: { item: KindItem; size?: number }): ReactElement {
  if (item.type === 'contact') return <Avatar name={item.data.name} size={size} />
  const { icon, tone } = lookOf(item.type)
  // The Tasks icon is a tick, which would make an open task look done.
  const isOpenTask = item.type === 'task' && item.data.status !== 'done'
  return <IconDisc name={isOpenTask ? 'clipboard' : icon} tone={tone} size={size} />
}
