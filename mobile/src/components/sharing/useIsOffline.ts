import { useVaultState } from '../../hooks/useVault'

export function useIsOffline(): boolean {
  return useVaultState((state) => state.syncProblem === 'unreachable')
}
