import { useEffect, type ReactElement } from 'react'
import { Page, Screen } from '../../components/layout'
import { InvitationReview } from '../../components/sharing/InvitationReview'
import { PasteInvitation } from '../../components/sharing/PasteInvitation'
import { t } from '../../i18n'
import { dropInvitation, useInvitationStore } from '../../stores/invitationStore'

export function AcceptInvitationScreen(): ReactElement {
  const waiting = useInvitationStore((state) => state.waiting)
  useEffect(() => dropInvitation, [])
  return (
    <Screen title={t('invitation.title')} offlineWords={t('sharing.offline')}>
      <Page>{waiting ? <InvitationReview key={waiting.arrival} text={waiting.text} /> : <PasteInvitation />}</Page>
    </Screen>
  )
}
