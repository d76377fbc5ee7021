import { conflictCopiesOf, itemsOfType, recentNames, type Item, type SectionContent } from '../items'
import { findOccurrence, isGoingAhead } from './agenda'
import type { Occurrence } from './occurrence'

export function earlierDrivers(content: SectionContent): string[] {
  return recentNames(itemsOfType(content, 'ride'), ({ data }) => data.driver?.name)
}

/** Coming visits for which this account and another saved different drivers, each with the conflict copy that lost. */
export function contestedRides(
  content: SectionContent,
  accountId: string,
  now: number
): { occurrence: Occurrence; copy: Item<'ride'> }[] {
  return itemsOfType(content, 'ride').flatMap((ride) =>
    conflictCopiesOf<'ride'>(content, ride).flatMap((copy) => {
      const isInvolved = [ride, copy].some(({ editedBy }) => editedBy.accountId === accountId)
      if (!isInvolved) return []
      const occurrence = findOccurrence(content, ride.parentId ?? '', ride.data.originalDate)
      return occurrence && isGoingAhead(occurrence) && occurrence.endAt > now ? { occurrence, copy } : []
    })
  )
}
