import { isRepeatedImport } from '../ics/merge/versions'
import { conflictCopiesOf, type Item, type ItemType, type SectionContent } from '../items'
import type { Occurrence } from './occurrence'
import { isSameDriver } from './rides'

/** Two versions can differ as stored and still agree: one file imported twice, or one driver named by two people. */
function agrees(copy: Item, kept: Item): boolean {
  if (copy.type === 'appointment' && kept.type === 'appointment') return isRepeatedImport(copy, kept)
  return copy.type === 'ride' && kept.type === 'ride' && isSameDriver(kept.data.driver, copy.data.driver)
}

/** The conflict copies that leave the family something to settle. */
export function unsettledCopiesOf<Type extends ItemType>(content: SectionContent, kept: Item<Type>): Item<Type>[] {
  return conflictCopiesOf<Type>(content, kept).filter((copy) => !agrees(copy as Item, kept as Item))
}

export function hasUnsettledCopy(content: SectionContent, { appointment, records }: Occurrence): boolean {
  return [appointment, ...records].some((item) => unsettledCopiesOf<ItemType>(content, item).length > 0)
}
