import { queryWords, SECTION_KINDS, unreadableItems, type SectionKind } from '@tendfold/core/items'
import type { Found } from '@tendfold/core/search'
import type { Relative } from '@tendfold/core/vault'
import { useMemo, useState, type ReactElement } from 'react'
import { useViewpoint } from '../../components/calendar/useViewpoint'
import { CardList, Screen, type ListGroup } from '../../components/layout'
import { ItemResult, VisitResult } from '../../components/search/results'
import { useProfileIndex, type IndexedSection } from '../../components/search/useProfileIndex'
import { Blank, Loading, Row, SearchBox, Text } from '../../components/ui'
import { useRelative } from '../../hooks/useVault'
import { t } from '../../i18n'
import type { ScreenProps } from '../../navigation/routes'

/** Few, so that one section's matches do not bury the next section's. */
const SHOWN_AT_FIRST = 4
const GROWTH = 5

/** With nothing `found`, the row that shows more. */
type Listed = { section: IndexedSection; found?: Found }

function groupOf(section: IndexedSection, query: string, count: number, now: number): ListGroup<Listed> {
  const matches = section.index?.find(query, count + 1, now) ?? []
  const rows = matches.map((found, position) => (position < count ? { section, found } : { section }))
  return { key: section.kind, heading: t(`sections.${section.kind}.name`), rows }
}

/** What the search could not look at. */
function describeGaps(sections: IndexedSection[]): string {
  const partial = sections.filter(({ complete }) => !complete).map(({ kind }) => t(`sections.${kind}.name`))
  const count = sections.reduce((sum, { content }) => sum + unreadableItems(content).length, 0)
  const gaps = [
    partial.length > 0 && t('search.partial', { sections: partial.join(', ') }),
    count > 0 && t('search.unreadable', { count }),
    sections.length < SECTION_KINDS.length && t('search.notShared'),
  ]
  return gaps.filter(Boolean).join(' ')
}

function ProfileSearch({ relative }: { relative: Relative }): ReactElement {
  const sections = useProfileIndex(relative)
  const viewpoint = useViewpoint(relative)
  const [query, setQuery] = useState('')
  const [counts, setCounts] = useState<Partial<Record<SectionKind, number>>>({})
  const words = queryWords(query)
  const groups = useMemo(
    () => sections.map((section) => groupOf(section, query, counts[section.kind] ?? SHOWN_AT_FIRST, viewpoint.now)),
    [sections, query, counts, viewpoint.now]
  )
  const directory = sections.find(({ kind }) => kind === 'directory')?.content
  const gaps = words.length > 0 && describeGaps(sections)

  function search(typed: string): void {
    setQuery(typed)
    setCounts({})
  }

  function renderRow({ section: { kind, content }, found }: Listed): ReactElement {
    if (!found) {
      const showMore = (): void => setCounts({ ...counts, [kind]: (counts[kind] ?? SHOWN_AT_FIRST) * GROWTH })
      const title = t('search.more', { section: t(`sections.${kind}.name`) })
      return <Row title={title} titleInk="primary" chevron={false} onPress={showMore} />
    }
    if ('item' in found) return <ItemResult item={found.item} content={content} words={words} viewpoint={viewpoint} />
    return <VisitResult occurrence={found.occurrence} directory={directory} words={words} viewpoint={viewpoint} />
  }

  function sayWhyEmpty(): ReactElement {
    if (words.length > 0 && sections.some(({ complete }) => !complete)) return <Loading />
    const why = words.length > 0 ? 'noMatch' : 'prompt'
    const title = t(`search.${why}Title`, { name: relative.displayName })
    return <Blank icon="search" tone="neutral" title={title} message={t(`search.${why}Message`)} />
  }

  return (
    <Screen title={t('search.title')}>
      <CardList
        groups={groups}
        keyOf={({ section, found }) => `${section.kind}/${found?.key ?? 'more'}`}
        renderRow={renderRow}
        header={<SearchBox autoFocus label={t('search.box')} value={query} onChange={search} />}
        footer={
          !!gaps && (
            <Text variant="caption" center>
              {gaps}
            </Text>
          )
        }
        empty={sayWhyEmpty()}
      />
    </Screen>
  )
}

export function ProfileSearchScreen({ route }: ScreenProps<'ProfileSearch'>): ReactElement | null {
  const relative = useRelative(route.params.profileId)
  return relative ? <ProfileSearch relative={relative} /> : null
}
