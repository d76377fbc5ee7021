import { VaultError } from '@tendfold/core/vault'
import { Component, type ReactElement, type ReactNode } from 'react'
import { BareScreen } from '../../components/layout'
import { Blank, Button } from '../../components/ui'
import { t } from '../../i18n'
import { describeError } from '../../i18n/describeError'
import { closeSheets } from '../../stores/overlayStore'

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

/** Keeps a screen that fails to draw from closing the app. Trying again starts from the home screen. */
export class CrashGuard extends Component<{ children: ReactNode }, { crashed: boolean }> {
  override state = { crashed: false }

  static getDerivedStateFromError(): { crashed: boolean } {
    return { crashed: true }
  }

  override componentDidCatch(): void {
    closeSheets()
  }

  override render(): ReactNode {
    return this.state.crashed ? (
      <FailureScreen onRetry={() => this.setState({ crashed: false })} />
    ) : (
      this.props.children
    )
  }
}
