import type { ReactElement } from 'react'
import { BareScreen } from '../../components/layout'
import { attempt, confirm } from '../../components/overlays'
import { Blank, Button } from '../../components/ui'
import { t } from '../../i18n'
import type { Recovery } from '../../stores/sessionStore'
import { CodeForm } from '../account/CodeForm'

export function RecoveryScreen({ recovery }: { recovery: Recovery }): ReactElement {
  async function startOver(): Promise<void> {
    const sure = await confirm({
      title: t('launch.startOverTitle'),
      message: t('launch.startOverMessage'),
      confirmLabel: t('launch.startOverConfirm'),
      destructive: true,
    })
    if (sure) await attempt(recovery.startOver())
  }

  return (
    <BareScreen>
      <Blank icon="key" title={t('launch.recoveryTitle')} message={t('launch.recoveryMessage')}>
        <CodeForm submitLabel={t('launch.recover')} onSubmit={recovery.recover} />
        <Button label={t('launch.startOver')} look="plain" onPress={startOver} />
      </Blank>
    </BareScreen>
  )
}
