import type { ReactElement } from 'react'
import { useWithCopyWarning } from '../../components/deviceCopy/useCopyState'
import { Group, Row } from '../../components/ui'
import { t } from '../../i18n'
import { useAffectedNames } from './useAffectedNames'

const ICONS = { owned: 'trash-2', people: 'users', shared: 'log-out' } as const

/** Lists what erasing the account deletes, and who else loses access to it. */
export function WhatGoes(): ReactElement {
  const names = useAffectedNames()
  const losses = (['owned', 'people', 'shared'] as const).filter((loss) => names[loss] !== '')
  const devicesDetail = useWithCopyWarning(t('account.erase.devicesDetail'))
  return (
    <Group heading={t('account.erase.whatGoes')} footnote={t('account.erase.plan')}>
      {losses.map((loss) => (
        <Row
          key={loss}
          icon={ICONS[loss]}
          tone="neutral"
          title={t(`account.erase.${loss}`, { names: names[loss] })}
          subtitle={t(`account.erase.${loss}Detail`)}
        />
      ))}
      <Row icon="smartphone" tone="neutral" title={t('account.erase.devices')} subtitle={devicesDetail} />
    </Group>
  )
}
