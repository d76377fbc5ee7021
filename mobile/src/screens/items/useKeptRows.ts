import type { KindItem } from '@tendfold/core/items'
import { useCallback, useEffect, useState } from 'react'
import { useAppNavigation } from '../../navigation/routes'

const NONE: readonly KindItem[] = []

interface KeptRows {
  /** Items as they were before the user changed them in the list, which goes on placing them by these versions. */
  kept: readonly KindItem[]
  keep(item: KindItem): void
  release(): void
}

/** Rows go when the user comes back to the list. On a timer, they would shift under a thumb on its way to the next. */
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
