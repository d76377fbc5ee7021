import { countItems, isReady, type ItemFilter, type SectionKind } from '@tendfold/core/items'
import type { ReactElement } from 'react'
import { Blank, Button, Loading } from '../../components/ui'
import { SECTION_ICONS } from '../../constants/sections'
import type { OpenSection } from '../../hooks/useVault'
import { t } from '../../i18n'
import { useAppNavigation } from '../../navigation/routes'

/** The Calendar has screens of its own. */
export type ListedSection = Exclude<SectionKind, 'calendar'>

interface NothingListedProps {
  open: OpenSection
  section: ListedSection
  searching: boolean
  filter: ItemFilter | undefined
  /** How many items the search finds under each filter. */
  matches: { filter: ItemFilter; count: number }[]
  onFilter(filter: ItemFilter): void
  onAdd(): void
}

/** Says why a list has no rows, and what to do next. */
export function NothingListed(props: NothingListedProps): ReactElement {
  const { open, section, searching, filter, matches, onFilter, onAdd } = props
  const navigation = useAppNavigation()
  const importTable = (): void => navigation.navigate('TableImport', { sectionId: open.section.id })
  const look = { icon: SECTION_ICONS[section], tone: section }
  if (!isReady(open.content)) return <Loading />
  if (countItems(open.content) === 0) {
    const message = t(`itemLists.${section}.emptyMessage`, { name: open.relative.displayName })
    return (
      <Blank
        {...look}
        title={t(`itemLists.${section}.emptyTitle`)}
        message={open.canEdit ? message : t('itemLists.emptyForViewer')}
      >
        {open.canEdit && <Button icon="plus" label={t(`itemLists.${section}.addFirst`)} onPress={onAdd} />}
        {open.canEdit && <Button look="plain" label={t('tableImport.open')} onPress={importTable} />}
      </Blank>
    )
  }
  if (filter && !searching) {
    const words = `itemLists.noneUnder.${filter}` as const
    return <Blank {...look} title={t(`${words}.title`)} message={t(`${words}.message`)} />
  }
  return (
    <Blank
      icon="search"
      tone="neutral"
      title={t(`itemLists.${section}.noMatch`)}
      message={t('itemLists.noMatchMessage')}
    >
      {matches
        .filter(({ count }) => count > 0)
        .map(({ filter: other, count }) => (
          <Button
            key={other}
            look="outlined"
            label={t('itemLists.foundElsewhere', { count, filter: t(`itemLists.filters.${other}`) })}
            onPress={() => onFilter(other)}
          />
        ))}
    </Blank>
  )
}
