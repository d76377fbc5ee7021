import type { EntryFilter } from '@tendfold/core/schedule'
import type { ReactElement, ReactNode } from 'react'
import type { Viewpoint } from '../calendar/when'
import { EntryRow } from '../entries/EntryRow'
import type { EntryRowProps } from '../entries/rows'
import type { OpenHoldings } from '../entries/useHoldings'
import { CardList, type ListGroup } from '../layout'
import { Loading } from '../ui'

/** What each of the family calendar's views is given. */
export interface FamilyViewProps {
  holdings: OpenHoldings
  /** Present while the user has chosen Mine. */
  onlyMine?: EntryFilter
  /** For the headings of days, which are shared by relatives in any zone and so follow the phone. */
  viewpoint: Viewpoint
  header: ReactNode
}

interface EntryListProps {
  groups: ListGroup<EntryRowProps>[]
  complete: boolean
  header: ReactNode
  empty: ReactElement
  onEndReached?: () => void
}

const renderRow = (row: EntryRowProps): ReactElement => <EntryRow {...row} />

export function EntryList({ complete, empty, ...list }: EntryListProps): ReactElement {
  return (
    <CardList
      {...list}
      keyOf={({ entry }) => entry.key}
      renderRow={renderRow}
      empty={complete ? empty : undefined}
      footer={!complete && <Loading />}
    />
  )
}
