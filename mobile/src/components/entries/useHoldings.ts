import { datedContents, datedSections, type Holdings } from '@tendfold/core/schedule'
import { useMemo } from 'react'
import { useShallow } from 'zustand/react/shallow'
import { useVaultState, useVaultStateInView } from '../../hooks/useVault'

export interface OpenHoldings extends Holdings {
  /** False while a section is still to be downloaded or decrypted, when an empty list would be a false comfort. */
  complete: boolean
}

/** The sections with dates that this person holds. It stays the same object until one of them changes. */
export function useHoldings(): OpenHoldings {
  const relatives = useVaultState((state) => state.relatives)
  const contents = useVaultStateInView(useShallow(datedContents))
  return useMemo(() => {
    const complete = datedSections({ relatives, contents }).every(({ content }) => content.loaded)
    return { relatives, contents, complete }
  }, [relatives, contents])
}
