import type { Relative } from '@tendfold/core/vault'
import type { ReactElement } from 'react'
import { useVault } from '../../hooks/useVault'
import { t } from '../../i18n'
import { useAppNavigation } from '../../navigation/routes'
import { choose } from '../overlays'
import { Button } from '../ui'
import { useStandingOf } from './standing'
import { useSharingChange } from './useSharingChange'
import { sectionChoices, sectionTitle } from './words'

function ShareButton({ relative }: { relative: Relative }): ReactElement {
  const navigation = useAppNavigation()
  const share = (): void => navigation.navigate('ProfileShare', { profileId: relative.id })
  return <Button look="outlined" icon="share-2" label={t('sharing.title')} onPress={share} />
}

function LeaveButton({ relative }: { relative: Relative }): ReactElement {
  const vault = useVault()
  const standingOf = useStandingOf()
  const { busy, end } = useSharingChange()
  async function leave(): Promise<void> {
    const section = await choose(t('sharing.leave.choose'), sectionChoices(relative, standingOf))
    if (section)
      await end('leave', sectionTitle(relative.displayName, section.kind), () => vault.sharing.leave(section.id))
  }
  return <Button look="outlined" icon="log-out" label={t('sharing.leave.open')} busy={busy} onPress={leave} />
}

/** The owner shares a section, and anyone else can leave one. */
export function HubSharingButton({ relative }: { relative: Relative }): ReactElement {
  return relative.owned ? <ShareButton relative={relative} /> : <LeaveButton relative={relative} />
}
