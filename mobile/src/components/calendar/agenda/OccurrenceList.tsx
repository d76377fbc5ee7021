import { hasUnsettledCopy } from '@tendfold/core/calendar'
import { unreadableItems } from '@tendfold/core/items'
import { useCallback, type ReactElement, type ReactNode } from 'react'
import type { OpenSection } from '../../../hooks/useVault'
import { UnreadableRow } from '../../items'
import { CardList, type ListGroup } from '../../layout'
import { Group, Loading, Text } from '../../ui'
import type { Viewpoint } from '../when'
import type { AgendaRow } from './dayGroups'
import { OccurrenceRow } from './OccurrenceRow'

/** What each of the Calendar's views is given. */
export interface CalendarViewProps {
  open: OpenSection
  viewpoint: Viewpoint
  header: ReactNode
}

interface OccurrenceListProps extends CalendarViewProps {
  groups: ListGroup<AgendaRow>[]
  empty: ReactElement
  footnote?: string | false
  onEndReached?: () => void
}

export function OccurrenceList({ open, viewpoint, empty, footnote, ...list }: OccurrenceListProps): ReactElement {
  const { content, isOwner } = open
  const renderRow = useCallback(
    (row: AgendaRow) => (
      <OccurrenceRow {...row} hasConflict={hasUnsettledCopy(content, row.occurrence)} viewpoint={viewpoint} />
    ),
    [content, viewpoint]
  )
  return (
    <CardList
      {...list}
      keyOf={({ occurrence }) => occurrence.key}
      renderRow={renderRow}
      footer={
        <>
          {!!footnote && (
            <Text variant="caption" center>
              {footnote}
            </Text>
          )}
          <Group>
            {unreadableItems(content).map((item) => (
              <UnreadableRow key={item.id} item={item} canDelete={isOwner} />
            ))}
          </Group>
        </>
      }
      empty={content.loaded ? empty : <Loading />}
    />
  )
}
