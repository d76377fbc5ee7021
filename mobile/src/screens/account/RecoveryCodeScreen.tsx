import { layOutSheet } from '@tendfold/core/export'
import { paperFor } from '@tendfold/core/pdf'
import { wallClockAt } from '@tendfold/core/time'
import { useState, type ReactElement } from 'react'
import { useSecret } from '../../components/items/useSecret'
import { Page, Screen } from '../../components/layout'
import { attempt, toast } from '../../components/overlays'
import { Button, Callout, Card, Text } from '../../components/ui'
import { useLock } from '../../hooks/useLock'
import { useServices } from '../../hooks/useServices'
import { useVault, useVaultState } from '../../hooks/useVault'
import { t } from '../../i18n'
import type { ScreenProps } from '../../navigation/routes'
import { CodeGroups } from './CodeGroups'
import { codeSheet } from './codeSheet'
import { useAffectedNames } from './useAffectedNames'
import { useSubmit } from './useSubmit'

function PrintButton({ code }: { code: string }): ReactElement {
  const services = useServices()
  const ownName = useVaultState((state) => state.settings.ownName)
  const relativeNames = useAffectedNames().owned
  const { submit, busy, error } = useSubmit(async () => {
    const today = wallClockAt(services.clock.now(), services.clock.timeZone()).day
    const sheet = codeSheet({ code, ownName, relativeNames, today })
    const { html, paper } = layOutSheet(sheet, paperFor(services.region().country))
    await services.outside.print(html, paper)
  })
  return (
    <>
      <Button label={t('account.sheet.print')} icon="printer" look="outlined" busy={busy} onPress={submit} />
      {!!error && <Callout tone="danger" message={error} />}
    </>
  )
}

export function RecoveryCodeScreen({ navigation }: ScreenProps<'RecoveryCode'>): ReactElement {
  const lock = useLock()
  const vault = useVault()
  const isSaved = useVaultState((state) => state.settings.recoveryCodeSaved)
  const [code, setCode] = useState('')
  const [checking, setChecking] = useState(false)
  const secret = useSecret(code, checkAndFetch)

  // The recovery code opens everything, so showing it needs the device check even when the app lock is off.
  async function checkAndFetch(): Promise<boolean> {
    if ((await lock.check(t('account.code.reason'))) === 'refused') return false
    setCode(await vault.account.recoveryCode())
    return true
  }

  async function show(): Promise<void> {
    setChecking(true)
    await attempt(secret.toggle())
    setChecking(false)
  }

  async function markSaved(): Promise<void> {
    if (!(await attempt(vault.updateSettings({ recoveryCodeSaved: true })))) return
    // A replacement waits for this before it erases the old account.
    void vault.sync()
    if (navigation.isFocused()) navigation.goBack()
    toast(t('account.code.confirmed'))
  }

  return (
    <Screen title={t('account.code.title')}>
      <Page>
        <Text>{t('account.code.worth')}</Text>
        {secret.revealed && (
          <Card>
            <CodeGroups code={code} />
            <Text variant="caption">{t('account.code.howToWrite')}</Text>
            <Button label={t('account.code.copy')} icon="copy" look="outlined" onPress={secret.copy} />
            <PrintButton code={code} />
          </Card>
        )}
        <Callout icon="shield" message={t('account.code.warning')} />
        {!secret.revealed && (
          <Button
            label={t('account.code.show')}
            icon="eye"
            look={code && !isSaved ? 'outlined' : 'filled'}
            busy={checking}
            onPress={show}
          />
        )}
        {code !== '' && !isSaved && <Button label={t('account.code.confirm')} icon="check" onPress={markSaved} />}
      </Page>
    </Screen>
  )
}
