import type { ReactElement } from 'react'
import { useWithCopyWarning } from '../../components/deviceCopy/useCopyState'
import { Group, Row } from '../../components/ui'
import { useVaultState } from '../../hooks/useVault'
import { t } from '../../i18n'
import { isolate } from '../../i18n/direction'
import { listWords } from '../../i18n/listWords'

const ICONS = { owned: 'trash-2', people: 'users', shared: 'log-out' } as const

/** Lists what erasing the account deletes, and who else loses access to it. */
export function WhatGoes(): ReactElement {
  const relatives = useVaultState((state) => state.relatives)
  const participants = Object.values(useVaultState((state) => state.sections)).flatMap((each) => each.participants)
  const names = {
    owned: relatives.filter(({ owned }) => owned).map(({ displayName }) => displayName),
    people: [...new Set(participants.filter(({ status }) => status === 'accepted').map(({ name }) => name))],
    shared: relatives.filter(({ owned }) => !owned).map(({ displayName }) => displayName),
  }
  const losses = (['owned', 'people', 'shared'] as const).filter((loss) => names[loss].length > 0)
  const devicesDetail = useWithCopyWarning(t('account.erase.devicesDetail'))
  return (
    <Group heading={t('account.erase.whatGoes')} footnote={t('account.erase.plan')}>
      {losses.map((loss) => (
        <Row
          key={loss}
          icon={ICONS[loss]}
          tone="neutral"
          title={t(`account.erase.${loss}`, { names: listWords(names[loss].map(isolate)) })}
          subtitle={t(`account.erase.${loss}Detail`)}
        />
      ))}
      <Row
        icon="smartphone"
        tone="neutral"
        title={t('account.erase.devices')}
        subtitle={devicesDetail}
      />
    </Group>
  )
}
