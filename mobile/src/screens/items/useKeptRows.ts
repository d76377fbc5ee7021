import type { KindItem } from '@tendfold/core/items'
import type { Standing } from '@tendfold/core/schedule'
import { useCallback, useEffect, useState } from 'react'
import { useAppNavigation } from '../../navigation/routes'

/**
 * Rows as they were before the user changed them in the list, by id. The list sorts and filters by these versions, so a
 * ticked task stays where it was.
 */
export type Kept = ReadonlyMap<string, { item: KindItem; standing: Standing }>

const NONE: Kept = new Map()

interface KeptRows {
  kept: Kept
  keep(item: KindItem, standing: Standing): void
  release(): void
}

/**
 * Keeps changed rows where they are until the user leaves the list and comes back. If they moved on a timer, they would
 * shift just as the user reaches for the next one. Only a new day lets them go, or a daily chore would look done.
 */
export function useKeptRows(today: string): KeptRows {
  const navigation = useAppNavigation()
  const [kept, setKept] = useState(NONE)
  const [keptOn, setKeptOn] = useState(today)
  if (keptOn !== today) {
    setKeptOn(today)
    setKept(NONE)
  }
  useEffect(() => navigation.addListener('focus', () => setKept(NONE)), [navigation])
  const keep = useCallback(
    (item: KindItem, standing: Standing) =>
      setKept((others) => (others.has(item.id) ? others : new Map(others).set(item.id, { item, standing }))),
    []
  )
  return { kept, keep, release: () => setKept(NONE) }
}
