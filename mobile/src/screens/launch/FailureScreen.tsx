import { VaultError } from '@tendfold/core/vault'
import type { ReactElement } from 'react'
import { BareScreen } from '../../components/layout'
import { Blank, Button } from '../../components/ui'
import { t } from '../../i18n'
import { describeError } from '../../i18n/describeError'

export function FailureScreen({ error, onRetry }: { error?: unknown; onRetry(): void }): ReactElement {
  const message = error instanceof VaultError ? describeError(error) : t('launch.failedMessage')
  return (
    <BareScreen>
      <Blank icon="alert-triangle" tone="attention" title={t('launch.failedTitle')} message={message}>
        <Button label={t('common.tryAgain')} onPress={onRetry} />
      </Blank>
    </BareScreen>
  )
}
