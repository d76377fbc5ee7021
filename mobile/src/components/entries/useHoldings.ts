import { isReady } from '@tendfold/core/items'
import { datedContents, datedSections, type Holdings } from '@tendfold/core/schedule'
import { useMemo } from 'react'
import { useShallow } from 'zustand/react/shallow'
import { useVaultState, useVaultStateInView } from '../../hooks/useVault'

export interface OpenHoldings extends Holdings {
  /** False while a section is still to be downloaded or decrypted, when an empty list would be a false comfort. */
  complete: boolean
  /** Whether old records, which are decrypted last, are all there too. */
  hasPast: boolean
}

/** The sections with dates that this person holds. It stays the same object until one of them changes. */
export function useHoldings(): OpenHoldings {
  const relatives = useVaultState((state) => state.relatives)
  const contents = useVaultStateInView(useShallow(datedContents))
  return useMemo(() => {
    const held = datedSections({ relatives, contents }).map(({ content }) => content)
    const complete = held.every((content) => isReady(content))
    return { relatives, contents, complete, hasPast: held.every(({ loaded }) => loaded) }
  }, [relatives, contents])
}
