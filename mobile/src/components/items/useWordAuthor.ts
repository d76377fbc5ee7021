import type { Author } from '@tendfold/core/items'
import { useVault, useVaultState } from '../../hooks/useVault'
import { t } from '../../i18n'

/** For the middle of a sentence: "you", "Anna" or "someone else". */
export type WordAuthor = (author: Partial<Author>) => string

/** What an owner saved before they gave a name is credited to the name on their invitation. */
export function useWordAuthor(): WordAuthor {
  const ownAccountId = useVault().accountId
  const inviterNames = useVaultState(({ settings }) => settings.inviterNames)
  return ({ accountId = '', name }) =>
    accountId === ownAccountId ? t('authors.you') : name || inviterNames?.[accountId] || t('authors.unnamed')
}
