import type { SectionKind } from '@tendfold/core/items'
import { useLock } from '../../hooks/useLock'
import { t } from '../../i18n'

/**
 * An invitation to the Financial Vault gives away every secret in it, so it needs the same device check as revealing a
 * secret.
 */
export function useMayInvite(): (kinds: SectionKind[]) => Promise<boolean> {
  const { admit } = useLock()
  return async (kinds) => !kinds.includes('financial') || admit(t('lock.reasons.invite'))
}
