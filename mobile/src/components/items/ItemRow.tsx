import { statusOf, titleOf, type KindItem, type UnreadableItem } from '@tendfold/core/items'
import type { WallClock } from '@tendfold/core/time'
import type { ReactElement } from 'react'
import { t } from '../../i18n'
import { useAppNavigation } from '../../navigation/routes'
import { Badge, IconButton, PendingBadge, Row } from '../ui'
import { summaryOf } from './describe'
import { ItemIcon } from './ItemIcon'
import { StatusBadge } from './StatusBadge'
import { useDeleteItem } from './useDeleteItem'

interface ItemRowProps {
  item: KindItem
  /** On the relative's clocks. */
  now: WallClock
  hasConflictCopy: boolean
}

export function ItemRow({ item, now, hasConflictCopy }: ItemRowProps): ReactElement {
  const navigation = useAppNavigation()
  const status = statusOf(item, now)
  // In an emergency it is "Penicillin" that must catch the eye, not "Allergy".
  const words =
    item.type === 'emergencyFact'
      ? { overline: titleOf(item), title: summaryOf(item) }
      : { title: titleOf(item), subtitle: summaryOf(item) }
  return (
    <Row
      {...words}
      leading={<ItemIcon item={item} />}
      onPress={() => navigation.navigate('ItemDetail', { sectionId: item.sectionId, itemId: item.id })}
    >
      {(status === 'overdue' || status === 'stopped') && <StatusBadge status={status} />}
      {hasConflictCopy && <Badge label={t('items.conflict.title')} tone="attention" icon="copy" />}
      {item.pending && <PendingBadge />}
    </Row>
  )
}

export function UnreadableRow({ item, canDelete }: { item: UnreadableItem; canDelete: boolean }): ReactElement {
  const deleteItem = useDeleteItem()
  return (
    <Row
      icon="alert-triangle"
      tone="attention"
      title={t('items.unreadable.title')}
      subtitle={t('items.unreadable.subtitle')}
      after={
        canDelete && <IconButton icon="trash-2" label={t('items.unreadable.delete')} onPress={() => deleteItem(item)} />
      }
    />
  )
}
