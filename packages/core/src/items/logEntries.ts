import { itemsOfType, type SectionContent } from './content'
import { groupBy } from './groupBy'
import type { Item } from './item'
import { MEASURES, measureOf, type Measure } from './kinds/reading'
import { foldText } from './matching'
import { memoize } from './memoize'

export { MEASURE_UNITS, MEASURES, measureOf, type Measure } from './kinds/reading'

export type LogEntry = Item<'note' | 'reading'>

function newestFirst(first: LogEntry, second: LogEntry): number {
  if (first.data.at.day !== second.data.at.day) return first.data.at.day < second.data.at.day ? 1 : -1
  if (first.data.at.time !== second.data.at.time) return first.data.at.time < second.data.at.time ? 1 : -1
  return (second.data.writtenAt ?? 0) - (first.data.writtenAt ?? 0) || (first.id < second.id ? -1 : 1)
}

/** Those that nobody has removed, newest first. */
export function keptLogEntries<Entry extends LogEntry>(all: readonly Entry[]): Entry[] {
  return all.filter(({ data }) => !data.removed).sort(newestFirst)
}

const inOrder = memoize((notes: readonly LogEntry[]) =>
  memoize((readings: readonly LogEntry[]) => [...notes, ...readings].sort(newestFirst))
)

/** Notes and readings, newest first. The removed ones are among them. */
export function logEntriesOf(medical: SectionContent): readonly LogEntry[] {
  return inOrder(itemsOfType(medical, 'note'))(itemsOfType(medical, 'reading'))
}

/** All the readings of one thing, such as weight. Each keeps the unit that it was entered in. */
export interface ReadingTable {
  key: string
  measure: Measure
  name: string
  /** The unit of the latest reading. */
  unit?: string
  /** Newest first. */
  readings: readonly Item<'reading'>[]
}

/** The family's own measures go by name, so "Peak flow" and "peak flow" share a table. */
export function tableKeyOf({ data }: Item<'reading'>): string {
  const measure = measureOf(data)
  return measure === 'other' ? `other/${foldText(data.name)}` : measure
}

const tablesOf = memoize((all: readonly Item<'reading'>[]): readonly ReadingTable[] => {
  return Array.from(groupBy(keptLogEntries(all), tableKeyOf))
    .flatMap(([key, readings]) => {
      const latest = readings[0]?.data
      return latest ? { key, measure: measureOf(latest), name: latest.name, unit: latest.unit, readings } : []
    })
    .sort(
      (first, second) =>
        MEASURES.indexOf(first.measure) - MEASURES.indexOf(second.measure) || (first.key < second.key ? -1 : 1)
    )
})

export function readingTables(medical: SectionContent): readonly ReadingTable[] {
  return tablesOf(itemsOfType(medical, 'reading'))
}
