import type { ReactElement } from 'react'
import { Page, Screen } from '../../components/layout'
import { Blank, Callout, Text } from '../../components/ui'
import { useVault, useVaultState } from '../../hooks/useVault'
import { t } from '../../i18n'
import { CodeForm } from './CodeForm'
import { useAffectedNames } from './useAffectedNames'

export function RestoreScreen(): ReactElement {
  const { account } = useVault()
  const isInUse = useVaultState((state) => state.relatives.some(({ owned }) => owned))
  const { shared } = useAffectedNames()
  return (
    <Screen title={t('account.restore.title')} offlineWords={t('account.restore.offline')}>
      <Page>
        {isInUse ? (
          <Blank icon="smartphone" title={t('account.restore.inUseTitle')} message={t('errors.phoneInUse')} />
        ) : (
          <>
            <Text>{t('account.restore.message')}</Text>
            {shared !== '' && (
              <Callout
                title={t('account.restore.givesUp', { names: shared })}
                message={t('account.restore.givesUpDetail')}
              />
            )}
            <CodeForm submitLabel={t('account.restore.confirm')} onSubmit={account.restore} />
            <Text variant="caption" center>
              {t('account.restore.where')}
            </Text>
          </>
        )}
      </Page>
    </Screen>
  )
}
