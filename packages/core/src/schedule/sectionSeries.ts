import {
  KINDS,
  KIND_NAMES,
  findKindItem,
  itemsOfType,
  jointSeriesId,
  memoize,
  titleOf,
  turnsOf,
  type KindItem,
  type KindName,
  type SectionContent,
} from '../items'
import { doseDates } from '../pillBox'
import { ItemSeries } from './itemSeries'

const latestSeries = new WeakMap<KindItem, ItemSeries>()

/** Gives the same series until the item or one of its turns changes. Undefined for an item that has no dates. */
export function seriesOfItem(content: SectionContent, item: KindItem): ItemSeries | undefined {
  const turns = turnsOf(content, item.id)
  const known = latestSeries.get(item)
  if (known?.turns.all === turns) return known
  const dates = KINDS[item.type].dates?.(item.data)
  if (!dates) return undefined
  const series = new ItemSeries(item.id, titleOf(item), item, dates, turns)
  latestSeries.set(item, series)
  return series
}

/** Every series in a section but its appointments, by id. */
export const seriesIn = memoize((content: SectionContent): ReadonlyMap<string, ItemSeries> => {
  const own = KIND_NAMES.filter((kind) => KINDS[kind].dates)
    .flatMap((kind) => itemsOfType<KindName>(content, kind))
    .flatMap((item) => seriesOfItem(content, item) ?? [])
  const joint = doseDates(content).flatMap((dates) => {
    const item = findKindItem(content, dates.itemId)
    return item ? new ItemSeries(jointSeriesId(item.sectionId, dates.name), dates.name, item, dates, []) : []
  })
  return new Map([...own, ...joint].map((series) => [series.id, series]))
})
