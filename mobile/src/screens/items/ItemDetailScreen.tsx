import { conflictCopiesOf, findKindItem, type KindName } from '@tendfold/core/items'
import type { ReactElement } from 'react'
import { AttachmentStrip } from '../../components/attachments'
import { ConflictNote } from '../../components/items/ConflictNote'
import { ItemDetails } from '../../components/items/ItemDetails'
import { ItemHeading } from '../../components/items/ItemHeading'
import { useDeleteItem } from '../../components/items/useDeleteItem'
import { Page, Screen } from '../../components/layout'
import { Button } from '../../components/ui'
import { useSection } from '../../hooks/useVault'
import { t } from '../../i18n'
import type { ScreenProps } from '../../navigation/routes'
import { MissingItemScreen } from './MissingItemScreen'

export function ItemDetailScreen({ route, navigation }: ScreenProps<'ItemDetail'>): ReactElement | null {
  const { sectionId, itemId } = route.params
  const open = useSection(sectionId)
  const deleteItem = useDeleteItem()
  if (!open) return null
  const item = findKindItem(open.content, itemId)
  if (!item) return <MissingItemScreen content={open.content} itemId={itemId} />

  const edit = (): void => navigation.navigate('ItemEdit', { sectionId, type: item.type, itemId })
  return (
    <Screen
      title={t(`kinds.${item.type}.name`)}
      right={open.canEdit && <Button look="plain" label={t('common.edit')} onPress={edit} />}
    >
      <Page key={itemId} pullToSync>
        <ItemHeading item={item} open={open} />
        {conflictCopiesOf<KindName>(open.content, item).map((copy) => (
          <ConflictNote key={copy.id} item={item} copy={copy} open={open} />
        ))}
        <ItemDetails item={item} relative={open.relative} />
        <AttachmentStrip sectionId={sectionId} parentId={itemId} />
        {open.isOwner && (
          <Button
            look="danger"
            icon="trash-2"
            label={t(`kinds.${item.type}.delete`)}
            onPress={() => deleteItem(item, navigation.goBack)}
          />
        )}
      </Page>
    </Screen>
  )
}
