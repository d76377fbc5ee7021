import { isReplacing } from '@tendfold/core/vault'
import type { ReactElement } from 'react'
import { Page, Screen } from '../../components/layout'
import { Button, Callout, Group, Row, Text } from '../../components/ui'
import { useLock } from '../../hooks/useLock'
import { useVault, useVaultState } from '../../hooks/useVault'
import { t } from '../../i18n'
import { useAppNavigation } from '../../navigation/routes'
import { ReplacementStatus } from './ReplacementStatus'
import { useAffectedNames } from './useAffectedNames'
import { useSubmit } from './useSubmit'

const ICONS = { kept: 'check-circle', devices: 'smartphone', people: 'users', shared: 'log-out', code: 'key' } as const

function BeforeReplacing(): ReactElement {
  const vault = useVault()
  const lock = useLock()
  const navigation = useAppNavigation()
  const { invited, shared } = useAffectedNames()
  const { submit, busy, error } = useSubmit(async () => {
    // It shuts out every other device, so it needs the device check even when the app lock is off.
    if ((await lock.check(t('account.replace.reason'))) === 'refused') return
    await vault.codeReplacement.begin()
    void vault.sync()
    navigation.popToTop()
  })

  const outcome = (name: keyof typeof ICONS, names = ''): ReactElement => (
    <Row
      icon={ICONS[name]}
      tone="neutral"
      title={t(`account.replace.outcomes.${name}.title`, { names })}
      subtitle={t(`account.replace.outcomes.${name}.detail`)}
    />
  )

  return (
    <>
      <Text>{t('account.replace.why')}</Text>
      <Group heading={t('account.replace.whatHappens')} footnote={t('account.replace.alreadySeen')}>
        {outcome('kept')}
        {outcome('devices')}
        {invited !== '' && outcome('people', invited)}
        {shared !== '' && outcome('shared', shared)}
        {outcome('code')}
      </Group>
      {!!error && <Callout tone="danger" message={error} />}
      <Button label={t('account.replace.confirm')} busy={busy} onPress={submit} />
    </>
  )
}

export function ReplaceCodeScreen(): ReactElement {
  const isUnderWay = useVaultState((state) => isReplacing(state.settings.replacement))
  return (
    <Screen title={t('account.replace.title')} offlineWords={t('account.replace.offline')}>
      <Page>{isUnderWay ? <ReplacementStatus /> : <BeforeReplacing />}</Page>
    </Screen>
  )
}
