import { StackActions } from '@react-navigation/native'
import type { VaultState } from '@tendfold/core/vault'
import { useLayoutEffect } from 'react'
import { useVaultState } from '../hooks/useVault'
import { closeSheets } from '../stores/overlayStore'
import { leaveWithoutAsking } from './leaving'
import { navigationRef } from './routes'

type Held = Pick<VaultState, 'relatives' | 'sections'>

function isGone(
  { relatives, sections }: Held,
  { profileId, sectionId }: { profileId?: string; sectionId?: string } = {}
): boolean {
  return (!!profileId && !relatives.some(({ id }) => id === profileId)) || (!!sectionId && !sections[sectionId])
}

/** Closes the screens of a profile or section that was deleted or is no longer shared, and all above them. */
export function useCloseGoneScreens(): void {
  const relatives = useVaultState((state) => state.relatives)
  const sections = useVaultState((state) => state.sections)
  useLayoutEffect(() => {
    const routes = (navigationRef.isReady() && navigationRef.getRootState()?.routes) || []
    const firstGone = routes.findIndex(({ params }) => isGone({ relatives, sections }, params))
    if (firstGone < 0) return
    closeSheets()
    leaveWithoutAsking(() => navigationRef.dispatch(StackActions.pop(routes.length - firstGone)))
  }, [relatives, sections])
}
