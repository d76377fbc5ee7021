import { LOCK_TIMEOUTS_SEC } from '@tendfold/core/lock'
import type { ReactElement } from 'react'
import { attempt, choose, showSheet } from '../../components/overlays'
import { Button, Group, Row, SwitchRow, Text } from '../../components/ui'
import { useLock } from '../../hooks/useLock'
import { useVault, useVaultState } from '../../hooks/useVault'
import { t } from '../../i18n'

function describeTimeout(seconds: number): string {
  return seconds === 0 ? t('lock.settings.immediately') : t('lock.settings.after', { count: seconds / 60 })
}

function explainPasscode(): Promise<unknown> {
  return showSheet(t('lock.noPasscode.title'), (close) => (
    <>
      <Text>{t('lock.noPasscode.message')}</Text>
      <Button label={t('common.done')} onPress={close} />
    </>
  ))
}

export function LockSettings(): ReactElement {
  const vault = useVault()
  const lock = useLock()
  const { lockEnabled, lockTimeoutSec } = useVaultState((state) => state.settings)

  // Turning the lock on needs the device check too, so that nobody sets a lock that they cannot open.
  async function turn(on: boolean): Promise<void> {
    const outcome = await lock.check(t(on ? 'lock.reasons.turnOn' : 'lock.reasons.turnOff'))
    if (outcome === 'passed') await vault.updateSettings({ lockEnabled: on })
    else if (outcome === 'unavailable' && on) await explainPasscode()
  }

  async function changeTimeout(): Promise<void> {
    const seconds = await choose<number>(
      t('lock.settings.timeout'),
      LOCK_TIMEOUTS_SEC.map((value) => ({ value, title: describeTimeout(value), selected: value === lockTimeoutSec }))
    )
    if (seconds === undefined) return
    if (seconds > lockTimeoutSec && !(await lock.admit(t('lock.reasons.loosen')))) return
    await vault.updateSettings({ lockTimeoutSec: seconds })
  }

  return (
    <Group heading={t('lock.settings.heading')} footnote={t('lock.settings.footnote')}>
      <SwitchRow
        icon={lockEnabled ? 'lock' : 'unlock'}
        title={t('lock.settings.enabled')}
        subtitle={t('lock.settings.how')}
        value={lockEnabled}
        onChange={(on) => attempt(turn(on))}
      />
      {lockEnabled && (
        <Row
          icon="clock"
          title={t('lock.settings.timeout')}
          subtitle={describeTimeout(lockTimeoutSec)}
          onPress={() => attempt(changeTimeout())}
        />
      )}
    </Group>
  )
}
