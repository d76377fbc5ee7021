import { findLinked, lastFourOf, type Item, type SectionContent } from '@tendfold/core/items'
import { t } from '../../i18n'
import { joinParts } from '../../i18n/format'

/** What tells two accounts at one bank apart: "Checking · Ends in 3058". */
export function describeAccount({ data }: Item<'account'>): string {
  const digits = lastFourOf(data.accountNumber)
  return joinParts(data.accountType, digits && t('bankAccounts.endsIn', { digits }))
}

/** Names a linked account. It gives none of the number's digits, since these words also go into exports. */
export function wordAccount(id: string, content: SectionContent | undefined): string {
  const account = content && findLinked(content, 'account', id)
  if (account) return joinParts(account.data.institution, account.data.accountType)
  return t(content?.loaded ? 'items.accountLink.deleted' : 'items.accountLink.unnamed')
}
