import { isRepeatedImport } from '@tendfold/core/ics'
import { conflictCopiesOf, type Item, type SectionContent } from '@tendfold/core/items'

/** An appointment's conflict copies that hold someone's work. */
export function unsettledCopiesOf(content: SectionContent, appointment: Item<'appointment'>): Item<'appointment'>[] {
  return conflictCopiesOf<'appointment'>(content, appointment).filter((copy) => !isRepeatedImport(copy, appointment))
}
