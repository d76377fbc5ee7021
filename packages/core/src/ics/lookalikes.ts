import type { Occurrence } from '../calendar/occurrence'
import { findItem, foldText, groupBy, itemsOfType, memoize, type SectionContent, type Timing } from '../items'
import { givesDate } from '../items/series'
import { wallClockAt } from '../time'
import { instantAt } from './read/moments'

const startAndTitle = (timing: Timing, title = ''): string => `${instantAt(timing)} ${foldText(title)}`

const visitsIn = memoize((content: SectionContent) => {
  const parts = itemsOfType(content, 'appointment').flatMap(({ data }) => data.parts)
  const moved = itemsOfType(content, 'scheduleChange').flatMap(({ data: { timing, details }, parentId }) => {
    const series = findItem(content, 'appointment', parentId ?? '')?.data.parts[0]
    return timing ? startAndTitle(timing, details?.title ?? series?.details.title) : []
  })
  const single = parts.flatMap(({ repeat, timing, details }) => (repeat ? [] : startAndTitle(timing, details.title)))
  return {
    singles: new Set([...single, ...moved]),
    repeatingByTitle: groupBy(parts, ({ repeat, details }) => (repeat ? foldText(details.title) : null)),
  }
})

/**
 * Whether the calendar already has a visit with this title and start, by itself or as a date of a series. A date that
 * the family skipped counts too, so that a file does not bring it back unnoticed.
 */
export function hasLookalike(content: SectionContent, { details, timing, part }: Occurrence): boolean {
  const { singles, repeatingByTitle } = visitsIn(content)
  const repeating = repeatingByTitle.get(foldText(details.title)) ?? []
  const isInSeries = (start: Timing): boolean =>
    repeating.some((series) => {
      const { day } = wallClockAt(instantAt(start), series.timing.timeZone)
      return instantAt({ ...series.timing, day }) === instantAt(start) && givesDate(series, day)
    })
  const starts = part.repeat ? [timing, part.timing] : [timing]
  return starts.some((start) => singles.has(startAndTitle(start, details.title)) || isInSeries(start))
}
