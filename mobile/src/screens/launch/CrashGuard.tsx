import { Component, type ReactNode } from 'react'
import { closeSheets } from '../../stores/overlayStore'
import { FailureScreen } from './FailureScreen'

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
