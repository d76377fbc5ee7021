import type { UnreadableItem } from '@tendfold/core/items'
import type { ReactElement } from 'react'
import { t } from '../../i18n'
import { IconButton, Row } from '../ui'
import { useDeleteItem } from './useDeleteItem'

export function UnreadableRow({ item, canDelete }: { item: UnreadableItem; canDelete: boolean }): ReactElement {
  const deleteItem = useDeleteItem(item.sectionId)
  return (
    <Row
      icon="alert-triangle"
      tone="attention"
      title={t('items.unreadable.title')}
      subtitle={t(item.awaitsRepair ? 'items.unreadable.awaitsRepair' : 'items.unreadable.subtitle')}
      after={
        canDelete &&
        !item.awaitsRepair && (
          <IconButton icon="trash-2" label={t('items.unreadable.delete')} onPress={() => deleteItem(item)} />
        )
      }
    />
  )
}
