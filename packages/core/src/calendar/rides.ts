import { conflictCopiesOf, itemsOfType, type Item, type SectionContent } from '../items'
import { findOccurrence, isGoingAhead } from './agenda'
import type { Occurrence } from './occurrence'
import type { Driver } from './records'

/** Who has been named for a ride, most recent first. "Sam" and "sam" are one person. */
export function earlierDrivers(content: SectionContent): string[] {
  const names = new Map<string, string>()
  for (const { data } of [...itemsOfType(content, 'ride')].sort((first, second) => second.editedAt - first.editedAt)) {
    const name = data.driver?.name
    if (name && !names.has(name.toLowerCase())) names.set(name.toLowerCase(), name)
  }
  return [...names.values()]
}

export function isSameDriver(first: Driver | null, second: Driver | null): boolean {
  const areNamesakes = first?.accountId && second?.accountId && first.accountId !== second.accountId
  return !areNamesakes && first?.name.toLowerCase() === second?.name.toLowerCase()
}

/** Visits still ahead whose ride this person and another settled differently, each with the version that lost. */
export function contestedRides(
  content: SectionContent,
  accountId: string,
  now: number
): { occurrence: Occurrence; copy: Item<'ride'> }[] {
  return itemsOfType(content, 'ride').flatMap((ride) =>
    conflictCopiesOf<'ride'>(content, ride).flatMap((copy) => {
      const isInvolved = [ride, copy].some(({ editedBy }) => editedBy.accountId === accountId)
      if (!isInvolved || isSameDriver(ride.data.driver, copy.data.driver)) return []
      const occurrence = findOccurrence(content, ride.parentId ?? '', ride.data.originalDate)
      return occurrence && isGoingAhead(occurrence) && occurrence.endAt > now ? { occurrence, copy } : []
    })
  )
}
