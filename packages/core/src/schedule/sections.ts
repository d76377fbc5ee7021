import { holdsDates, isReady, SECTION_KINDS, UNLOADED_CONTENT, type SectionContent } from '../items'
import type { Relative, Section, VaultState } from '../state'
import type { Day } from '../time'

/** A section that this phone holds. Until its content `isReady`, nothing about it may be concluded. */
export interface DatedSection {
  relative: Relative
  section: Section
  content: SectionContent
}

export type Holdings = Pick<VaultState, 'relatives' | 'contents'>

export const DATED_SECTION_KINDS = SECTION_KINDS.filter(holdsDates)

export function datedSections({ relatives, contents }: Holdings): DatedSection[] {
  return relatives.flatMap((relative) =>
    DATED_SECTION_KINDS.flatMap((kind) => {
      const section = relative.sections[kind]
      return section ? { relative, section, content: contents[section.id] ?? UNLOADED_CONTENT } : []
    })
  )
}

/** The sections that are decrypted far enough to tell of the present, or of the time from `day` on. */
export const readySections = (holdings: Holdings, day?: Day): DatedSection[] =>
  datedSections(holdings).filter(({ content }) => isReady(content, day))

/** The part of the vault's contents that the schedule's lists read. */
export function datedContents(holdings: Holdings): VaultState['contents'] {
  return Object.fromEntries(readySections(holdings).map(({ section, content }) => [section.id, content]))
}
