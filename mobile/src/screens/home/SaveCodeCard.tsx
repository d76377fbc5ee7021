import type { ReactElement } from 'react'
import { Card, Row } from '../../components/ui'
import { useVaultState } from '../../hooks/useVault'
import { t } from '../../i18n'
import { useAppNavigation } from '../../navigation/routes'

export function SaveCodeCard(): ReactElement | null {
  const navigation = useAppNavigation()
  const isSaved = useVaultState((state) => state.settings.recoveryCodeSaved)
  if (isSaved) return null
  return (
    <Card flush>
      <Row
        icon="key"
        tone="attention"
        title={t('account.code.cardTitle')}
        subtitle={t('account.code.cardMessage')}
        onPress={() => navigation.navigate('RecoveryCode')}
      />
    </Card>
  )
}
