import type { DeletedItem, Section } from '@tendfold/core/vault'
import { useEffect, useReducer, useState } from 'react'
import { useVault, useVaultState } from '../../hooks/useVault'
import { describeError } from '../../i18n/describeError'

interface Reading {
  /** Undefined until the first reading ends. */
  lists?: { section: Section; items: DeletedItem[] }[]
  failure?: string
}

/** What was deleted from these sections. It is read again whenever any section changes, and on `refresh`. */
export function useRecentlyDeleted(sections: Section[]): Reading & { refresh(): void } {
  const { recentlyDeleted } = useVault()
  const contents = useVaultState((state) => state.contents)
  const [refreshes, refresh] = useReducer((count: number) => count + 1, 0)
  const [reading, setReading] = useState<Reading>({})

  useEffect(() => {
    let isLatest = true
    Promise.all(sections.map(async (section) => ({ section, items: await recentlyDeleted.list(section.id) }))).then(
      (lists) => isLatest && setReading({ lists }),
      (error: unknown) => isLatest && setReading({ failure: describeError(error) })
    )
    return () => void (isLatest = false)
  }, [recentlyDeleted, sections, contents, refreshes])

  return { ...reading, refresh }
}
