import {
  childrenOf,
  conflictCopiesOf,
  doseDayOf,
  findKindItem,
  followId,
  KINDS,
  type KindName,
} from '@tendfold/core/items'
import { wallClockAt } from '@tendfold/core/time'
import type { ReactElement } from 'react'
import { AttachmentStrip } from '../../components/attachments'
import { EarlierVersionsButton } from '../../components/history/EarlierVersionsButton'
import { UnseenChanges } from '../../components/history/UnseenChanges'
import { ConflictNote } from '../../components/items/ConflictNote'
import { CopyToButton } from '../../components/items/CopyToButton'
import { ItemDetails } from '../../components/items/ItemDetails'
import { ItemHeading } from '../../components/items/ItemHeading'
import { LastChanged } from '../../components/items/LastChanged'
import { useDeleteItem } from '../../components/items/useDeleteItem'
import { Columns, Page, Screen } from '../../components/layout'
import { attempt } from '../../components/overlays'
import { viewOf } from '../../components/sections'
import { Button } from '../../components/ui'
import { useNow } from '../../hooks/useNow'
import { useSection, useVault } from '../../hooks/useVault'
import { useIsWide } from '../../hooks/useWidth'
import { t } from '../../i18n'
import { useAppNavigation, type ScreenProps } from '../../navigation/routes'
import { MissingItemScreen } from './MissingItemScreen'

export function ItemDetailScreen({ route }: ScreenProps<'ItemDetail'>): ReactElement | null {
  const { sectionId, itemId: openedId } = route.params
  const navigation = useAppNavigation()
  const open = useSection(sectionId)
  const deleteItem = useDeleteItem(sectionId)
  const vault = useVault()
  const minute = useNow()
  const wide = useIsWide()
  if (!open) return null
  const itemId = followId(open.content, openedId)?.id ?? openedId
  const item = findKindItem(open.content, itemId)
  if (!item) return <MissingItemScreen content={open.content} itemId={itemId} />

  const {
    Header,
    Essentials,
    Related,
    subtitleFields = KINDS[item.type].summary,
    toldFields = [],
    deleteWarning,
    Footer,
    openForm,
    isSingle,
  } = viewOf(item.type)
  const shown = { item, open, now: wallClockAt(minute, open.relative.timeZone) }
  const remove = async (): Promise<void> =>
    deleteItem(item, navigation.goBack, await deleteWarning?.(item, open.relative, vault, shown.now))
  const edit = (): void =>
    openForm ? openForm(navigation, item) : navigation.navigate('ItemEdit', { sectionId, type: item.type, itemId })
  // Beside the item where there is room, so that the versions can be compared.
  const conflicts = conflictCopiesOf<KindName>(open.content, item).map((copy) => (
    <ConflictNote key={copy.id} item={item} copy={copy} open={open} />
  ))
  return (
    <Screen
      title={t(`kinds.${item.type}.name`)}
      right={open.canEdit && <Button look="plain" label={t('common.edit')} onPress={edit} />}
    >
      <Page key={itemId} wide pullToSync>
        <Columns>
          <>
            <ItemHeading item={item} subtitleFields={subtitleFields} day={doseDayOf(shown.now)}>
              {Header && <Header {...shown} />}
            </ItemHeading>
            {!wide && conflicts}
            <UnseenChanges item={item} />
            {Essentials && <Essentials {...shown} />}
            <ItemDetails item={item} open={open} told={[...subtitleFields, ...toldFields]} />
          </>
          <>
            {wide && conflicts}
            {Related && <Related {...shown} />}
            <AttachmentStrip sectionId={sectionId} parentId={itemId} />
            <LastChanged item={item} parts={childrenOf(open.content, itemId, 'attachment')} />
            <EarlierVersionsButton item={item} />
            {open.canEdit && !item.data.removed && !isSingle && <CopyToButton item={item} open={open} />}
            {Footer && <Footer {...shown} />}
            {open.isOwner && (
              <Button
                look="danger"
                icon="trash-2"
                label={t(`kinds.${item.type}.delete`)}
                onPress={() => attempt(remove())}
              />
            )}
          </>
        </Columns>
      </Page>
    </Screen>
  )
}
