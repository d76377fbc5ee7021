import { nextOccurrences, pastOccurrences } from '@tendfold/core/calendar'
import { isReady } from '@tendfold/core/items'
import { prepareCalendarSearch, searchCalendar } from '@tendfold/core/search'
import { useEffect, useMemo, useState } from 'react'
import type { OpenSection } from '../../../hooks/useVault'
import { t } from '../../../i18n'
import { useDirectory } from '../../items/useDirectory'
import type { ListGroup } from '../../layout'
import type { Viewpoint } from '../when'
import { dayGroups, type AgendaRow } from './dayGroups'

const PAGE_SIZE = 50

/** Occurrences by day. It holds one page at first, and grows as the list is scrolled. */
interface Agenda {
  groups: ListGroup<AgendaRow>[]
  onEndReached?: () => void
}

export function useAgenda({ content }: OpenSection, view: 'upcoming' | 'past', viewpoint: Viewpoint): Agenda {
  const [count, setCount] = useState(PAGE_SIZE)
  return useMemo(() => {
    const nearest = view === 'upcoming' ? nextOccurrences : pastOccurrences
    const isKnown = view === 'upcoming' ? isReady(content) : content.loaded
    const found = isKnown ? nearest(content, viewpoint.now, count) : []
    return { groups: dayGroups(found, viewpoint), onEndReached: () => found.length === count && setCount(count * 2) }
  }, [content, view, viewpoint, count])
}

/** A search's results: upcoming occurrences first, and then past ones. */
export function useMatches({ content, relative }: OpenSection, query: string, viewpoint: Viewpoint): Agenda {
  const directory = useDirectory(relative.id)
  const [count, setCount] = useState(PAGE_SIZE)
  useEffect(() => {
    if (content.loaded) void prepareCalendarSearch(content, directory)
  }, [content, directory])
  const { upcoming, past } = useMemo(
    () => searchCalendar(content, content.loaded ? query : '', viewpoint.now, directory, count),
    [content, query, viewpoint.now, directory, count]
  )
  return useMemo(() => {
    const ahead = upcoming.slice(0, count)
    const behind = dayGroups(past.slice(0, count - ahead.length), viewpoint).map(({ key, heading = '', rows }) => ({
      key: `past/${key}`,
      heading: t('agenda.foundInPast', { day: heading }),
      rows,
    }))
    return {
      groups: [...dayGroups(ahead, viewpoint), ...behind],
      onEndReached: () => upcoming.length + past.length >= count && setCount(count * 2),
    }
  }, [upcoming, past, viewpoint, count])
}
