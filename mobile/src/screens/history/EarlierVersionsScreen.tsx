import { findOccurrenceOrDropped } from '@tendfold/core/calendar'
import { findKindItem, isKindItem, putBack, type Item } from '@tendfold/core/items'
import type { Day } from '@tendfold/core/time'
import { editProfile, type ProfileFields } from '@tendfold/core/vault'
import { useState, type ReactElement } from 'react'
import { useViewpoint } from '../../components/calendar/useViewpoint'
import { shortNameOf } from '../../components/history/newsWords'
import { useEarlierVersions, type EarlierVersion } from '../../components/history/useEarlierVersions'
import { VersionCard } from '../../components/history/VersionCard'
import { versionLines } from '../../components/history/versionLines'
import { useDirectory } from '../../components/items/useDirectory'
import { Page, Screen } from '../../components/layout'
import { attempt } from '../../components/overlays'
import { differingProfileLines } from '../../components/profile/profileLines'
import { useOwnProfile } from '../../components/profile/useOwnProfile'
import { viewOf } from '../../components/sections'
import { Blank, Button, Loading, Text } from '../../components/ui'
import { showOutcome, useSaveEdits } from '../../hooks/useSaveEdits'
import { useRelative, useSection, useVault, type OpenSection } from '../../hooks/useVault'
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

interface VersionListProps {
  name: string
  records: Item[]
  renderCard(version: EarlierVersion): ReactElement
}

function VersionList({ name, records, renderCard }: VersionListProps): ReactElement {
  const versions = useEarlierVersions(records)
  const [count, setCount] = useState(SHOWN_AT_ONCE)
  if (!versions) return <Loading />
  if (versions.length === 0)
    return <Blank icon="clock" tone="neutral" title={t('versions.emptyTitle')} message={t('versions.emptyMessage')} />
  return (
    <>
      <Text role="heading" variant="heading">
        {name}
      </Text>
      <Text variant="caption">{t('versions.intro')}</Text>
      {versions.slice(0, count).map(renderCard)}
      {versions.length > count && (
        <Button look="plain" label={t('versions.showOlder')} onPress={() => setCount(count + SHOWN_AT_ONCE)} />
      )}
    </>
  )
}

function VersionsPage(props: VersionListProps): ReactElement {
  return (
    <Screen title={t('versions.title')}>
      <Page>
        <VersionList {...props} />
      </Page>
    </Screen>
  )
}

function ItemVersions({
  open,
  itemId,
  originalDate,
}: {
  open: OpenSection
  itemId: string
  originalDate?: Day
}): ReactElement {
  const { section, relative, content, canEdit } = open
  const reader = { viewpoint: useViewpoint(relative), directory: useDirectory(relative.id), content }
  const save = useSaveEdits(section.id)
  const visit = originalDate ? findOccurrenceOrDropped(content, itemId, originalDate) : undefined
  const item = visit?.appointment ?? findKindItem(content, itemId)
  if (!item) return <MissingItemScreen content={content} itemId={itemId} />

  const renderCard = (version: EarlierVersion): ReactElement => {
    const { earlier, present, remark } = asOffered(version)
    return (
      <VersionCard
        key={earlier.writeId}
        earlier={earlier}
        remark={remark}
        lines={versionLines({ earlier, present }, visit, reader)}
        onPutBack={canEdit ? () => save([putBack(present, earlier)], t('versions.wasPutBack')) : undefined}
      />
    )
  }
  return (
    <VersionsPage
      name={visit?.details.title ?? shortNameOf(item)}
      records={[item, ...(visit?.records ?? [])]}
      renderCard={renderCard}
    />
  )
}

/** Every section's cover repeats a part of the profile, so a version is put back as an edit of the whole profile. */
function ProfileVersions({ profileId }: { profileId: string }): ReactElement | null {
  const vault = useVault()
  const profile = useOwnProfile(useRelative(profileId))
  if (!profile) return null

  const restore = async (fields: ProfileFields): Promise<void> =>
    showOutcome(t('versions.wasPutBack'), await editProfile(vault, profileId, profile.data, fields))
  const renderCard = (version: EarlierVersion): ReactElement => {
    const earlier = version.earlier as Item<'cover'>
    return (
      <VersionCard
        key={earlier.writeId}
        earlier={earlier}
        lines={differingProfileLines(earlier.data, profile.data)}
        onPutBack={() => attempt(restore(earlier.data))}
      />
    )
  }
  return <VersionsPage name={shortNameOf(profile)} records={[profile]} renderCard={renderCard} />
}

export function EarlierVersionsScreen({ route: { params } }: ScreenProps<'EarlierVersions'>): ReactElement | undefined {
  const open = useSection('sectionId' in params ? params.sectionId : '')
  if ('profileId' in params) return <ProfileVersions profileId={params.profileId} />
  return open && <ItemVersions open={open} itemId={params.itemId} originalDate={params.originalDate} />
}
