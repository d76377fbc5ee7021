import { SECTION_KINDS } from '@tendfold/core/items'
import type { Relative, Section } from '@tendfold/core/vault'
import type { ReactElement } from 'react'
import { SECTION_ICONS } from '../../constants/sections'
import { useVault } from '../../hooks/useVault'
import { t } from '../../i18n'
import { choose } from '../overlays'
import { Button } from '../ui'
import { useOpenShare } from './useOpenShare'
import { useSharingChange } from './useSharingChange'
import { describeSharing, sectionTitle } from './words'

function chooseSection({ sections }: Relative, title: string, message?: string): Promise<Section | undefined> {
  const choices = SECTION_KINDS.flatMap((kind) => sections[kind] ?? []).map((section) => ({
    value: section,
    title: t(`sections.${section.kind}.name`),
    subtitle: describeSharing(section),
    icon: SECTION_ICONS[section.kind],
    tone: section.kind,
  }))
  return choose(title, choices, message)
}

function ShareButton({ relative }: { relative: Relative }): ReactElement {
  const openShare = useOpenShare()
  async function share(): Promise<void> {
    const section = await chooseSection(relative, t('sharing.chooseTitle'), t('sharing.chooseMessage'))
    if (section) openShare(section)
  }
  return <Button look="outlined" icon="user-plus" label={t('sharing.title')} onPress={share} />
}

function LeaveButton({ relative }: { relative: Relative }): ReactElement {
  const vault = useVault()
  const { busy, end } = useSharingChange()
  async function leave(): Promise<void> {
    const section = await chooseSection(relative, t('sharing.leave.choose'))
    if (section)
      await end('leave', sectionTitle(relative.displayName, section.kind), () => vault.sharing.leave(section.id))
  }
  return <Button look="outlined" icon="log-out" label={t('sharing.leave.open')} busy={busy} onPress={leave} />
}

/** The owner shares a section, and anyone else can leave one. */
export function HubSharingButton({ relative }: { relative: Relative }): ReactElement {
  return relative.owned ? <ShareButton relative={relative} /> : <LeaveButton relative={relative} />
}
