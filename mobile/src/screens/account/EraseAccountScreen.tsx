import { useState, type ReactElement } from 'react'
import { Labelled } from '../../components/form'
import { Page, Screen } from '../../components/layout'
import { Button, Callout, Input } from '../../components/ui'
import { useLock } from '../../hooks/useLock'
import { useVault } from '../../hooks/useVault'
import { t } from '../../i18n'
import { ExplainedError } from '../../i18n/describeError'
import { useSubmit } from './useSubmit'
import { WhatGoes } from './WhatGoes'

export function EraseAccountScreen(): ReactElement {
  const { account } = useVault()
  const { admit } = useLock()
  const [typed, setTyped] = useState('')
  const { submit, busy, error } = useSubmit(async () => {
    if (typed.trim().toUpperCase() !== t('account.erase.word')) throw new ExplainedError(t('account.erase.mistyped'))
    if (await admit(t('lock.reasons.erase'))) await account.erase()
  })
  return (
    <Screen title={t('account.erase.title')} offlineWords={t('account.erase.offline')}>
      <Page>
        <Callout tone="danger" icon="alert-triangle" message={t('account.erase.warning')} />
        <WhatGoes />
        <Labelled label={t('account.erase.label')} error={error}>
          <Input
            aria-label={t('account.erase.label')}
            value={typed}
            onChangeText={setTyped}
            invalid={!!error}
            autoCapitalize="characters"
            autoCorrect={false}
          />
        </Labelled>
        <Button label={t('account.erase.confirm')} look="danger" busy={busy} onPress={submit} />
      </Page>
    </Screen>
  )
}
