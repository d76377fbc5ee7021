import { findOccurrenceOrDropped, type Occurrence } from '@tendfold/core/calendar'
import { findKindItem, isKindItem, type Item } from '@tendfold/core/items'
import { useState, type ReactElement } from 'react'
import { useViewpoint } from '../../components/calendar/useViewpoint'
import { shortNameOf } from '../../components/history/newsWords'
import { useEarlierVersions, type EarlierVersion } from '../../components/history/useEarlierVersions'
import { VersionCard } from '../../components/history/VersionCard'
import { versionLines } from '../../components/history/versionLines'
import { useDirectory } from '../../components/items/useDirectory'
import { Page, Screen } from '../../components/layout'
import { viewOf } from '../../components/sections'
import { Blank, Button, Loading, Text } from '../../components/ui'
import { useSection, type OpenSection } from '../../hooks/useVault'
import { t } from '../../i18n'
import type { ScreenProps } from '../../navigation/routes'
import { MissingItemScreen } from '../items/MissingItemScreen'

/** Limited, because a page draws all of its cards at once. */
const SHOWN_AT_ONCE = 20

/** The version as it would be if it were put back. */
function asOffered({ earlier, present }: EarlierVersion): EarlierVersion & { remark?: string } {
  const kept = isKindItem(earlier) && isKindItem(present) && viewOf(present.type).keptOnPutBack?.(earlier, present)
  if (!kept) return { earlier, present }
  return { earlier: { ...earlier, data: { ...earlier.data, ...kept.fields } } as Item, present, remark: kept.remark }
}

function Versions({ open, item, visit }: { open: OpenSection; item: Item; visit?: Occurrence }): ReactElement {
  const reader = {
    viewpoint: useViewpoint(open.relative),
    directory: useDirectory(open.relative.id),
    content: open.content,
  }
  const versions = useEarlierVersions([item, ...(visit?.records ?? [])])
  const [count, setCount] = useState(SHOWN_AT_ONCE)
  if (!versions) return <Loading />
  if (versions.length === 0)
    return <Blank icon="clock" tone="neutral" title={t('versions.emptyTitle')} message={t('versions.emptyMessage')} />
  return (
    <>
      <Text role="heading" variant="heading">
        {visit?.details.title ?? shortNameOf(item)}
      </Text>
      <Text variant="caption">{t('versions.intro')}</Text>
      {versions
        .slice(0, count)
        .map(asOffered)
        .map((version) => (
          <VersionCard
            key={version.earlier.writeId}
            {...version}
            lines={versionLines(version, visit, reader)}
            canEdit={open.canEdit}
          />
        ))}
      {versions.length > count && (
        <Button look="plain" label={t('versions.showOlder')} onPress={() => setCount(count + SHOWN_AT_ONCE)} />
      )}
    </>
  )
}

export function EarlierVersionsScreen({ route }: ScreenProps<'EarlierVersions'>): ReactElement | null {
  const { sectionId, itemId, originalDate } = route.params
  const open = useSection(sectionId)
  if (!open) return null
  const visit = originalDate ? findOccurrenceOrDropped(open.content, itemId, originalDate) : undefined
  const item = visit?.appointment ?? findKindItem(open.content, itemId)
  if (!item) return <MissingItemScreen content={open.content} itemId={itemId} />
  return (
    <Screen title={t('versions.title')}>
      <Page>
        <Versions open={open} item={item} visit={visit} />
      </Page>
    </Screen>
  )
}
