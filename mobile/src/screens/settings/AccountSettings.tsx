import type { ReactElement } from 'react'
import { Group, Row } from '../../components/ui'
import { useVaultState } from '../../hooks/useVault'
import { t } from '../../i18n'
import { useAppNavigation } from '../../navigation/routes'

export function AccountSettings(): ReactElement {
  const navigation = useAppNavigation()
  const isSaved = useVaultState((state) => state.settings.recoveryCodeSaved)
  return (
    <Group heading={t('account.heading')}>
      <Row
        icon="key"
        tone={isSaved ? 'primary' : 'attention'}
        title={t('account.code.title')}
        subtitle={t(isSaved ? 'account.code.saved' : 'account.code.unsaved')}
        onPress={() => navigation.navigate('RecoveryCode')}
      />
      <Row
        icon="refresh-cw"
        title={t('account.replace.open')}
        subtitle={t('account.replace.when')}
        onPress={() => navigation.navigate('ReplaceCode')}
      />
      <Row icon="download-cloud" title={t('account.restore.open')} onPress={() => navigation.navigate('Restore')} />
      <Row
        icon="trash-2"
        tone="danger"
        title={t('account.erase.title')}
        titleInk="danger"
        onPress={() => navigation.navigate('EraseAccount')}
      />
    </Group>
  )
}
