import { memoize, UNLOADED_CONTENT, type SectionContent, type SectionKind } from '@tendfold/core/items'
import { indexCalendar, indexItems, type SectionIndex } from '@tendfold/core/search'
import type { Relative, Section } from '@tendfold/core/vault'
import { useEffect, useMemo, useState } from 'react'
import { useContent } from '../../hooks/useVault'
import { choiceWords } from '../items/fieldWords'
import { attempt } from '../overlays'

export interface IndexedSection {
  kind: SectionKind
  content: SectionContent
  index?: SectionIndex
  /** False while some of the section is still to be downloaded, decrypted or prepared. */
  complete: boolean
}

const itemIndexOf = memoize((content: SectionContent) => indexItems(content, choiceWords))
const calendarIndexOf = memoize((content: SectionContent) =>
  memoize((directory: SectionContent) => indexCalendar(content, directory))
)

/** After a change, the earlier index answers until the new one is ready. */
function useIndexed(section: Section | undefined, directory = UNLOADED_CONTENT): IndexedSection | undefined {
  const kind = section?.kind
  const content = useContent(section?.id)
  const [ready, setReady] = useState<Pick<IndexedSection, 'index' | 'complete'>>({ complete: false })
  useEffect(() => {
    if (!kind) return undefined
    let wanted = true
    const indexing = kind === 'calendar' ? calendarIndexOf(content)(directory) : itemIndexOf(content)
    void attempt(indexing.then((index) => wanted && setReady({ index, complete: content.loaded })))
    return () => {
      wanted = false
    }
  }, [kind, content, directory])
  return useMemo(() => kind && { kind, content, ...ready }, [kind, content, ready])
}

/** The sections of a relative that this user holds, in the hub's order. */
export function useProfileIndex({ sections }: Relative): IndexedSection[] {
  const directory = useIndexed(sections.directory)
  const medical = useIndexed(sections.medical)
  const financial = useIndexed(sections.financial)
  const calendar = useIndexed(sections.calendar, directory?.content)
  const tasks = useIndexed(sections.tasks)
  const documents = useIndexed(sections.documents)
  return useMemo(
    () => [directory, medical, financial, calendar, tasks, documents].flatMap((section) => section ?? []),
    [directory, medical, financial, calendar, tasks, documents]
  )
}
