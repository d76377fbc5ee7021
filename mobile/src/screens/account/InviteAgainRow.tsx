import type { FormerRecipient } from '@tendfold/core/vault'
import { useState, type ReactElement } from 'react'
import { ActivityIndicator } from 'react-native'
import { attempt } from '../../components/overlays'
import { usePlan } from '../../components/plan'
import { sendInvitation } from '../../components/sharing/sending'
import { useMayInvite } from '../../components/sharing/useMayInvite'
import { sectionTitle } from '../../components/sharing/words'
import { Avatar, Row } from '../../components/ui'
import { useColors } from '../../constants/theme'
import { useOwnName } from '../../hooks/useOwnName'
import { useServices } from '../../hooks/useServices'
import { useVault } from '../../hooks/useVault'
import { t } from '../../i18n'
import { joinParts } from '../../i18n/format'
import { useAppNavigation } from '../../navigation/routes'

interface InviteAgainRowProps {
  person: FormerRecipient
  relativeName: string
}

/** One tap makes a new invitation to the sections and roles that this person had, and opens the share sheet. */
export function InviteAgainRow({ person, relativeName }: InviteAgainRowProps): ReactElement {
  const { name, offers } = person
  const vault = useVault()
  const plan = usePlan()
  const navigation = useAppNavigation()
  const { outside } = useServices()
  const { primary } = useColors()
  const ownName = useOwnName()
  const mayInvite = useMayInvite()
  const [busy, setBusy] = useState(false)

  async function invite(): Promise<void> {
    const kinds = offers.map(({ kind }) => kind)
    if (!(await plan.isActive())) return navigation.navigate('Paywall')
    if (!(await ownName()) || !(await mayInvite(kinds))) return
    const made = await vault.sharing.invite(name, offers)
    await attempt(vault.codeReplacement.markInvited(person))
    await sendInvitation(vault, outside, { ...made, name, sections: sectionTitle(relativeName, ...kinds) })
  }

  async function press(): Promise<void> {
    setBusy(true)
    await attempt(invite())
    setBusy(false)
  }

  return (
    <Row
      leading={<Avatar name={name} />}
      title={t('account.replace.inviteAgain', { name })}
      subtitle={offers
        .map(({ kind, role }) => joinParts(sectionTitle(relativeName, kind), t(`roles.${role}`)))
        .join('\n')}
      after={busy && <ActivityIndicator aria-hidden color={primary} />}
      onPress={busy ? undefined : press}
    />
  )
}
