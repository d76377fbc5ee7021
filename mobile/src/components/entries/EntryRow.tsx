import type { ReactElement } from 'react'
import { ItemEntryRow } from './ItemEntryRow'
import { VisitEntryRow } from './VisitEntryRow'
import type { EntryRowProps } from './rows'

/** One date of anything on the schedule, with whose it is and who is responsible. */
export function EntryRow({ entry, under }: EntryRowProps): ReactElement {
  return entry.sort === 'visit' ? (
    <VisitEntryRow entry={entry} under={under} />
  ) : (
    <ItemEntryRow entry={entry} under={under} />
  )
}
