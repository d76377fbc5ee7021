import { SECTION_KINDS } from '@tendfold/core/items'
import { useMemo, type ReactElement } from 'react'
import { DeletedRow } from '../../components/deleted/DeletedRow'
import { useRecentlyDeleted } from '../../components/deleted/useRecentlyDeleted'
import { CardList, Screen } from '../../components/layout'
import { Blank, Button, Loading, Text } from '../../components/ui'
import { useRelative } from '../../hooks/useVault'
import { t } from '../../i18n'
import type { ScreenProps } from '../../navigation/routes'

export function RecentlyDeletedScreen({ route }: ScreenProps<'RecentlyDeleted'>): ReactElement {
  const { profileId, section: onlyKind } = route.params
  const relative = useRelative(profileId)
  const sections = useMemo(
    () => (onlyKind ? [onlyKind] : SECTION_KINDS).flatMap((kind) => relative?.sections[kind] ?? []),
    [relative, onlyKind]
  )
  const { lists, failure, refresh } = useRecentlyDeleted(sections)
  const groups = (lists ?? []).map(({ section, items }) => ({
    key: section.id,
    heading: t(`sections.${section.kind}.name`),
    rows: items.map((deleted) => ({ deleted, section })),
  }))

  const nothingListed = failure ? (
    <Blank icon="alert-triangle" tone="attention" title={t('recentlyDeleted.failed')} message={failure}>
      <Button label={t('common.tryAgain')} onPress={refresh} />
    </Blank>
  ) : (
    <Blank icon="trash-2" title={t('recentlyDeleted.emptyTitle')} message={t('recentlyDeleted.emptyMessage')} />
  )

  return (
    <Screen title={t('recentlyDeleted.title')}>
      <CardList
        groups={groups}
        keyOf={({ deleted }) => deleted.item.id}
        renderRow={(row) => <DeletedRow {...row} onForgotten={refresh} />}
        header={
          groups.some(({ rows }) => rows.length > 0) && <Text ink="muted">{t('recentlyDeleted.explanation')}</Text>
        }
        empty={lists || failure ? nothingListed : <Loading />}
      />
    </Screen>
  )
}
