import type { Occurrence } from '@tendfold/core/calendar'
import { isRepeatedImport } from '@tendfold/core/ics'
import { conflictCopiesOf, type Item, type ItemType, type SectionContent } from '@tendfold/core/items'

/** An appointment's conflict copies that hold someone's work. */
export function unsettledCopiesOf(content: SectionContent, appointment: Item<'appointment'>): Item<'appointment'>[] {
  return conflictCopiesOf<'appointment'>(content, appointment).filter((copy) => !isRepeatedImport(copy, appointment))
}

export function hasUnsettledCopy(content: SectionContent, { appointment, records }: Occurrence): boolean {
  return (
    unsettledCopiesOf(content, appointment).length > 0 ||
    records.some((item) => conflictCopiesOf<ItemType>(content, item).length > 0)
  )
}
