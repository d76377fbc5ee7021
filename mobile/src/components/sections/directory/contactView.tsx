import type { ReactElement } from 'react'
import { t } from '../../../i18n'
import { ItemRow, summaryOf } from '../../items'
import { callButtonFor, ReachButtons } from '../../items/Reach'
import { Badge } from '../../ui'
import type { ItemViewProps, KindView, ListedProps } from '../kindView'
import { ContactLinks } from './ContactLinks'
import { describeReferrers } from './describeReferrers'

function ContactRow(props: ListedProps<'contact'>): ReactElement {
  const { name, phone, emergencyContact } = props.item.data
  // Only an emergency contact's row shows its category. The others are already listed under theirs.
  const subtitle = summaryOf(props.item, emergencyContact ? undefined : ['relationship', 'organization'])
  return <ItemRow {...props} row={{ subtitle, after: callButtonFor(name, phone) }} />
}

function ContactHeader({ item }: ItemViewProps<'contact'>): ReactElement {
  const { name, phone, email, address, emergencyContact } = item.data
  return (
    <>
      {emergencyContact && (
        <Badge label={t('kinds.contact.fields.emergencyContact.label')} tone="danger" icon="alert-circle" />
      )}
      <ReachButtons name={name} call={phone} text={phone} mail={email} directions={address} />
    </>
  )
}

export const contactView: KindView<'contact'> = {
  Row: ContactRow,
  Header: ContactHeader,
  Related: ContactLinks,
  toldFields: ['emergencyContact'],
  deleteWarning: describeReferrers,
}
