import { lastFourOf } from '@tendfold/core/items'
import type { ReactElement } from 'react'
import { t } from '../../../i18n'
import { joinParts } from '../../../i18n/format'
import { ItemRow, summaryOf } from '../../items'
import { callButtonFor, ReachButtons } from '../../items/Reach'
import type { ItemViewProps, KindView, ListedProps } from '../kindView'

function BankAccountRow(props: ListedProps<'account'>): ReactElement {
  const { institution, accountNumber, contactPhone } = props.item.data
  const digits = lastFourOf(accountNumber)
  const subtitle = joinParts(summaryOf(props.item), digits && t('bankAccounts.endsIn', { digits }))
  return <ItemRow {...props} row={{ subtitle, after: callButtonFor(institution, contactPhone) }} />
}

function BankAccountHeader({ item: { data } }: ItemViewProps<'account'>): ReactElement {
  return <ReachButtons name={data.institution} call={data.contactPhone} site={data.websiteUrl} />
}

export const bankAccountView: KindView<'account'> = {
  Row: BankAccountRow,
  Header: BankAccountHeader,
}
