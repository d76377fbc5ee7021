import type { Occurrence } from '@tendfold/core/calendar'
import type { News } from '@tendfold/core/history'
import { groupBy, memoize, type Item } from '@tendfold/core/items'
import { useEffect, useEffectEvent } from 'react'
import { useStore } from 'zustand'
import { useVault } from '../../hooks/useVault'
import { useAppNavigation } from '../../navigation/routes'
import { visitDayOf } from '../items/describeItem'
import { attempt } from '../overlays'

type OneDate = Pick<Occurrence, 'originalDate'>
type Unseen = readonly News[]
export type NewsOfItem = Extract<News, { item: Item }>

const linesByItem = memoize((unseen: Unseen) =>
  groupBy(
    unseen.filter((line) => 'item' in line),
    (line) => line.item.id
  )
)

const importedIds = memoize(
  (unseen: Unseen) => new Set(unseen.flatMap((line) => (line.type === 'import' ? line.itemIds : [])))
)

/** The record that a line tells of: its item, or one of the item's children. */
export const recordOfLine = (line: NewsOfItem): Item =>
  line.type === 'dispute' ? line.record : (line.after ?? line.before)

/** The lines about an item. Given one date of a series, those about its other dates are left out. */
export function linesAbout(unseen: Unseen, itemId: string, date?: OneDate): NewsOfItem[] {
  return (linesByItem(unseen).get(itemId) ?? []).filter(
    (line) => !date || [undefined, date.originalDate].includes(visitDayOf(recordOfLine(line)))
  )
}

/** The selector must give the same value for the same lines. */
export function useUnseen<Part>(select: (unseen: Unseen) => Part): Part {
  return useStore(useVault().history.store, ({ unseen }) => select(unseen))
}

export function useHasUnseen(itemId: string, date?: OneDate): boolean {
  return useUnseen((unseen) => importedIds(unseen).has(itemId) || linesAbout(unseen, itemId, date).length > 0)
}

/** Lines count as seen once the user closes the screen that showed them, so they keep their marks while being read. */
export function useSeenOnClosing(lines: Unseen): void {
  const { history } = useVault()
  const navigation = useAppNavigation()
  const markSeen = useEffectEvent(() => void (lines.length > 0 && attempt(history.markSeen(lines))))
  useEffect(() => navigation.addListener('beforeRemove', () => markSeen()), [navigation])
}
