import { nextOccurrences, pastOccurrences, type Occurrence } from '@tendfold/core/calendar'
import type { SectionContent } from '@tendfold/core/items'
import { useMemo, useState } from 'react'
import type { ListGroup } from '../../layout'
import type { Viewpoint } from '../when'
import { dayGroups } from './dayGroups'
import { searchFilter } from './searchFilter'

export const AGENDA_VIEWS = ['upcoming', 'past'] as const
export type AgendaView = (typeof AGENDA_VIEWS)[number]

const PAGE_SIZE = 50

interface Agenda {
  groups: ListGroup<Occurrence>[]
  showMore(): void
}

/** The occurrences nearest to now, by day. It holds one page at first, and grows as the list is scrolled. */
export function useAgenda(content: SectionContent, view: AgendaView, query: string, viewpoint: Viewpoint): Agenda {
  const [grown, setGrown] = useState({ view, query, count: PAGE_SIZE })
  const count = grown.view === view && grown.query === query ? grown.count : PAGE_SIZE
  return useMemo(() => {
    const nearest = view === 'upcoming' ? nextOccurrences : pastOccurrences
    const found = content.loaded ? nearest(content, viewpoint.now, count, searchFilter(query)) : []
    return {
      groups: dayGroups(found, viewpoint),
      showMore() {
        if (found.length === count) setGrown({ view, query, count: count * 2 })
      },
    }
  }, [content, view, query, viewpoint, count])
}
