import type { AppActivity } from '@tendfold/core/lock'
import { navigationRef } from '@tendfold/mobile/src/navigation/routes'
import { lifecycleState, runBackgroundTask } from '../standIns/lifecycle'
import { networkState } from '../standIns/network'
import { screenPrivacyState } from '../standIns/screenPrivacy'

function setActivity(chosen: AppActivity): void {
  lifecycleState.setState({ chosen })
}

/** A phone's clock and permissions change only while its user is away from the app, which then becomes active again. */
export function whileAway(change: () => void): void {
  const { chosen } = lifecycleState.getState()
  if (chosen === 'active') setActivity('inactive')
  change()
  setActivity(chosen)
}

export const appControls = {
  setOffline: (offline: boolean): void => networkState.setState({ offline }),
  setActivity,
  sendToBackground: (): void => setActivity('background'),
  bringToForeground: (): void => setActivity('active'),
  runBackgroundTask,
  /** Screen names: `open` is the current stack, bottom first, and `all` is every screen that the app has. */
  routes(): { open: string[]; all: string[] } {
    const state = navigationRef.isReady() ? navigationRef.getRootState() : undefined
    return { open: state?.routes.map(({ name }) => name) ?? [], all: state?.routeNames ?? [] }
  },
  isHiddenInSwitcher: (): boolean => screenPrivacyState.getState().hidden,
  isReady: (): boolean => lifecycleState.getState().splashGone,
}
