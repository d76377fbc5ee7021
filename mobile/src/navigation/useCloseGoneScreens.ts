import { getFocusedRouteNameFromRoute, StackActions, type NavigationState } from '@react-navigation/native'
import type { VaultState } from '@tendfold/core/vault'
import { useEffect } from 'react'
import { useVault } from '../hooks/useVault'
import { closeSheets } from '../stores/overlayStore'
import { leaveWithoutAsking } from '../components/form/leaving'
import { navigationRef } from './routes'

function isGone({ relatives, sections }: VaultState, route: NavigationState['routes'][number]): boolean {
  const { profileId, sectionId }: { profileId?: string; sectionId?: string } = route.params ?? {}
  if (sectionId && !sections[sectionId]) return true
  if (!profileId) return false
  const relative = relatives.find(({ id }) => id === profileId)
  const tab = getFocusedRouteNameFromRoute(route)
  return !relative || (tab !== undefined && !(tab in relative.sections))
}

/** Closes the screens and the tab of a profile or section that was deleted or is no longer shared, and all above them. */
export function useCloseGoneScreens(): void {
  const { store } = useVault()
  // Listens to the store, because by the next render the tabs would already have moved on to another section.
  useEffect(
    () =>
      store.subscribe((state, before) => {
        if (state.relatives === before.relatives && state.sections === before.sections) return
        const routes = (navigationRef.isReady() && navigationRef.getRootState()?.routes) || []
        const firstGone = routes.findIndex((route) => isGone(state, route))
        if (firstGone < 0) return
        closeSheets()
        leaveWithoutAsking(() => navigationRef.dispatch(StackActions.pop(routes.length - firstGone)))
      }),
    [store]
  )
}
