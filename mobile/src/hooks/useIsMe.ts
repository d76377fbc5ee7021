import { recognize, type PersonTest } from '@tendfold/core/items'
import { useMemo } from 'react'
import { useVault, useVaultState } from './useVault'

export function useIsMe(): PersonTest {
  const { accountId } = useVault()
  const name = useVaultState((state) => state.settings.ownName)
  return useMemo(() => recognize({ accountId, name }), [accountId, name])
}
