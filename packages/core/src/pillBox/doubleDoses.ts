import { doseDayOf, isReady } from '../items'
import type { Relative, Section, VaultState } from '../state'
import { wallClockAt } from '../time'
import { untoldDoubles, type Compartment, type Giving } from './records'

export interface DoubleDose {
  relative: Relative
  section: Section
  compartment: Compartment
  /** This person's records of it. */
  own: Giving[]
}

/** The doses that this person recorded and that have a second record, until their app has told them on screen. */
export function doubleDosesIn({ relatives, contents }: VaultState, accountId: string, now: number): DoubleDose[] {
  return relatives.flatMap((relative) => {
    const section = relative.sections.medical
    const content = section && contents[section.id]
    if (!section || !content || !isReady(content)) return []
    const today = doseDayOf(wallClockAt(now, relative.timeZone))
    return untoldDoubles(content, accountId, today).map((double) => ({ relative, section, ...double }))
  })
}
