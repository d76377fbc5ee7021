import { useState, type ReactElement } from 'react'
import { useLagging } from '../../../hooks/useLagging'
import { t } from '../../../i18n'
import { Blank, SearchBox } from '../../ui'
import { OccurrenceList, type CalendarViewProps } from './OccurrenceList'
import { useMatches } from './useAgenda'

export function SearchView({ open, viewpoint }: Omit<CalendarViewProps, 'header'>): ReactElement {
  const [typed, setTyped] = useState('')
  const query = useLagging(typed.trim())
  const matches = useMatches(open, query, viewpoint)
  const hasSeries = matches.groups.some(({ rows }) => rows.some(({ occurrence }) => occurrence.part.repeat))
  const why = query
    ? { title: t('agenda.noMatch'), message: t('agenda.noMatchMessage') }
    : { title: t('agenda.searchTitle'), message: t('agenda.searchMessage') }
  return (
    <OccurrenceList
      {...matches}
      open={open}
      viewpoint={viewpoint}
      header={<SearchBox autoFocus label={t('agenda.search')} value={typed} onChange={setTyped} />}
      footnote={hasSeries && t('agenda.nearestOnly')}
      empty={<Blank icon="search" tone="neutral" {...why} />}
    />
  )
}
