import { lastFourOf } from '@tendfold/core/items'
import type { ReactElement } from 'react'
import { t } from '../../../i18n'
import { joinParts } from '../../../i18n/format'
import { ItemRow, summaryOf } from '../../items'
import { callButtonFor, ReachButtons } from '../../items/Reach'
import type { ItemViewProps, KindView, ListedProps } from '../kindView'

function AccountRow(props: ListedProps<'account'>): ReactElement {
  const { institution, accountNumber, contactPhone } = props.item.data
  const digits = lastFourOf(accountNumber)
  const subtitle = joinParts(summaryOf(props.item), digits && t('accounts.endsIn', { digits }))
  return <ItemRow {...props} row={{ subtitle, after: callButtonFor(institution, contactPhone) }} />
}

function AccountHeader({ item: { data } }: ItemViewProps<'account'>): ReactElement {
  return <ReachButtons name={data.institution} call={data.contactPhone} site={data.websiteUrl} />
}

export const accountView: KindView<'account'> = {
  Row: AccountRow,
  group: (rows) => [{ key: 'accounts', rows }],
  Header: AccountHeader,
}
