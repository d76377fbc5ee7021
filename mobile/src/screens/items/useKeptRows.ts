import type { KindItem } from '@tendfold/core/items'
import { useCallback, useEffect, useState } from 'react'
import { useAppNavigation } from '../../navigation/routes'

const NONE: readonly KindItem[] = []

interface KeptRows {
  /**
   * Items as they were before the user changed them in the list. The list sorts and filters by these versions, so a
   * ticked task stays where it was.
   */
  kept: readonly KindItem[]
  keep(item: KindItem): void
  release(): void
}

/**
 * Keeps changed rows where they are until the user leaves the list and comes back. If they moved on a timer, they would
 * shift just as the user reaches for the next one.
 */
export function useKeptRows(): KeptRows {
  const navigation = useAppNavigation()
  const [kept, setKept] = useState(NONE)
  useEffect(() => navigation.addListener('focus', () => setKept(NONE)), [navigation])
  const keep = useCallback(
    (item: KindItem) => setKept((others) => (others.some(({ id }) => id === item.id) ? others : [...others, item])),
    []
  )
  return { kept, keep, release: () => setKept(NONE) }
}
