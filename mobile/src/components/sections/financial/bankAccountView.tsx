import type { ReactElement } from 'react'
import { ItemRow } from '../../items'
import { describeAccount } from '../../items/accountWords'
import { callButtonFor, ReachButtons } from '../../items/Reach'
import type { ItemViewProps, KindView, ListedProps } from '../kindView'

function BankAccountRow(props: ListedProps<'account'>): ReactElement {
  const { institution, contactPhone } = props.item.data
  const subtitle = describeAccount(props.item)
  return <ItemRow {...props} row={{ subtitle, after: callButtonFor(institution, contactPhone) }} />
}

function BankAccountHeader({ item: { data } }: ItemViewProps<'account'>): ReactElement {
  return <ReachButtons name={data.institution} call={data.contactPhone} site={data.websiteUrl} />
}

export const bankAccountView: KindView<'account'> = {
  Row: BankAccountRow,
  Header: BankAccountHeader,
}
