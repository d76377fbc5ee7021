import { useState, type ReactElement } from 'react'
import { Labelled } from '../../components/form'
import { BareScreen } from '../../components/layout'
import { attempt, confirm } from '../../components/overlays'
import { Blank, Button, Input } from '../../components/ui'
import { t } from '../../i18n'
import { describeError } from '../../i18n/describeError'
import type { Recovery } from '../../stores/sessionStore'

export function RecoveryScreen({ recovery }: { recovery: Recovery }): ReactElement {
  const [code, setCode] = useState('')
  const [error, setError] = useState<string>()
  const [busy, setBusy] = useState(false)

  async function recover(): Promise<void> {
    setBusy(true)
    await recovery.recover(code).catch((failure: unknown) => setError(describeError(failure)))
    setBusy(false)
  }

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
        <Labelled label={t('launch.code')} error={error}>
          <Input
            aria-label={t('launch.code')}
            value={code}
            onChangeText={setCode}
            invalid={!!error}
            multiline
            autoCapitalize="characters"
            autoCorrect={false}
            spellCheck={false}
          />
        </Labelled>
        <Button label={t('launch.recover')} busy={busy} onPress={recover} />
        <Button label={t('launch.startOver')} look="plain" onPress={startOver} />
      </Blank>
    </BareScreen>
  )
}
