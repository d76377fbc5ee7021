import { memoize, UNLOADED_CONTENT, type SectionContent, type SectionKind } from '@tendfold/core/items'
import { indexCalendar, indexItems, type SectionIndex } from '@tendfold/core/search'
import type { Day } from '@tendfold/core/time'
import type { Relative, Section } from '@tendfold/core/vault'
import { useEffect, useMemo, useState } from 'react'
import { useContent } from '../../hooks/useVault'
import { choiceWords } from '../items/fieldWords'
import { useDoseDay } from '../items/useDoseDay'
import { attempt } from '../overlays'

export interface IndexedSection {
  kind: SectionKind
  content: SectionContent
  index?: SectionIndex
  /** False while some of the section is still to be downloaded, decrypted or prepared. */
  complete: boolean
}

const itemIndexesOf = memoize((_content: SectionContent) =>
  memoize((_directory: SectionContent) => new Map<Day, Promise<SectionIndex>>())
)

/** There is one for each day, since a medication is found by that day's dose and times. */
function itemIndexOf(content: SectionContent, day: Day, directory: SectionContent): Promise<SectionIndex> {
  const byDay = itemIndexesOf(content)(directory)
  const index = byDay.get(day) ?? indexItems(content, choiceWords, day, directory)
  byDay.set(day, index)
  return index
}

const calendarIndexOf = memoize((content: SectionContent) =>
  memoize((directory: SectionContent) => indexCalendar(content, directory))
)

/** After a change, the earlier index answers until the new one is ready. */
function useIndexed(section: Section | undefined, day: Day, directory = UNLOADED_CONTENT): IndexedSection | undefined {
  const kind = section?.kind
  const content = useContent(section?.id)
  const [ready, setReady] = useState<Pick<IndexedSection, 'index' | 'complete'>>({ complete: false })
  useEffect(() => {
    if (!kind) return undefined
    let wanted = true
    const indexing = kind === 'calendar' ? calendarIndexOf(content)(directory) : itemIndexOf(content, day, directory)
    void attempt(indexing.then((index) => wanted && setReady({ index, complete: content.loaded })))
    return () => {
      wanted = false
    }
  }, [kind, content, day, directory])
  return useMemo(() => kind && { kind, content, ...ready }, [kind, content, ready])
}

/** The sections of a relative that this user holds, in the hub's order. */
export function useProfileIndex({ sections, timeZone }: Relative): IndexedSection[] {
  const day = useDoseDay(timeZone)
  const directory = useIndexed(sections.directory, day)
  const medical = useIndexed(sections.medical, day, directory?.content)
  const financial = useIndexed(sections.financial, day, directory?.content)
  const calendar = useIndexed(sections.calendar, day, directory?.content)
  const tasks = useIndexed(sections.tasks, day, directory?.content)
  const documents = useIndexed(sections.documents, day, directory?.content)
  return useMemo(
    () => [directory, medical, financial, calendar, tasks, documents].flatMap((section) => section ?? []),
    [directory, medical, financial, calendar, tasks, documents]
  )
}
