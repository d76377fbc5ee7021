import { kindsIn, sortedItems } from '@tendfold/core/items'
import type { Found } from '@tendfold/core/search'
import type { Relative } from '@tendfold/core/vault'
import { useMemo } from 'react'
import type { ListGroup } from '../../components/layout'
import { editableSection } from '../../components/profile/destinations'
import { useProfileIndex, type IndexedSection } from '../../components/search/useProfileIndex'
import { viewOf } from '../../components/sections'
import { t } from '../../i18n'

const MOST_MATCHES = 50
/** Where a paper most often belongs comes first. */
const SECTION_ORDER = ['documents', 'medical', 'calendar', 'financial', 'tasks', 'directory'] as const

/** Visits, and the notes and readings that have a form of their own, pile up for years. Only a search lists them. */
function standingItems({ kind, content }: IndexedSection): Found[] {
  const kinds = kindsIn(kind).filter((name) => !viewOf(name).openForm)
  return kinds.flatMap((name) => sortedItems(content, name).map((item) => ({ key: item.id, item })))
}

/** What the user could attach a file to, by section. */
export function useAttachTargets(relative: Relative, query: string, now: number): ListGroup<Found>[] {
  const sections = useProfileIndex(relative)
  return useMemo(
    () =>
      SECTION_ORDER.flatMap((kind) => {
        const section = sections.find((each) => each.kind === kind)
        if (!section || !editableSection(relative, kind)) return []
        const rows =
          query.trim() === '' ? standingItems(section) : (section.index?.find(query, MOST_MATCHES, now) ?? [])
        return { key: kind, heading: t('incoming.attachIn', { section: t(`sections.${kind}.name`) }), rows }
      }),
    [sections, relative, query, now]
  )
}
