import type { Item } from '@tendfold/core/items'
import { useVault, useVaultState } from '../../hooks/useVault'
import { wordUnsent } from './fileStatus'

export function useUnsentWords(attachment: Item<'attachment'>, part: 'label' | 'message'): string | undefined {
  const { accountId } = useVault()
  return useVaultState((state) => wordUnsent(state, attachment, accountId, part))
}
