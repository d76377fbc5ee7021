import { isReplacing } from '@tendfold/core/vault'
import type { ReactElement } from 'react'
import { Card, Row } from '../../components/ui'
import { useVaultState } from '../../hooks/useVault'
import { t } from '../../i18n'
import { useAppNavigation } from '../../navigation/routes'

export function SaveCodeCard(): ReactElement | null {
  const navigation = useAppNavigation()
  // A replacement has its own card, which asks for the new code to be saved.
  const isNeeded = useVaultState(({ settings }) => !settings.recoveryCodeSaved && !isReplacing(settings.replacement))
  if (!isNeeded) return null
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
