import { UNLOADED_CONTENT, type SectionContent } from '../items'
import type { VaultState } from '../state'

/** A Calendar section that this phone holds. While its content is not `loaded`, nothing about it may be concluded. */
export interface HeldCalendar {
  profileId: string
  sectionId: string
  relativeName: string
  content: SectionContent
}

/** The texts that leave the app for the lock screen and the device calendar. */
export interface CalendarWords {
  /** Names nobody: "Upcoming appointment". */
  privateTitle: string
  /** Used only when names are allowed: "<title> – <relative>". */
  namedTitle(title: string, relativeName: string): string
  /** Follows the last reminder that fits, and asks the user to open the app so that more can be set. */
  openForMore: string
}

export function heldCalendars({ relatives, contents, closed }: VaultState): HeldCalendar[] {
  return (closed ? [] : relatives).flatMap(({ id, displayName, sections: { calendar } }) => {
    if (!calendar) return []
    const content = contents[calendar.id] ?? UNLOADED_CONTENT
    return { profileId: id, sectionId: calendar.id, relativeName: displayName, content }
  })
}
