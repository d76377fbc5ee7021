import type { Section } from '@tendfold/core/vault'
import { useAppNavigation } from '../../navigation/routes'
import { useWithPlan } from '../plan'
import { useIsOffline } from './useIsOffline'

/**
 * Opens the Share screen, through the Paywall if the user has no plan. The Paywall is skipped when the section is
 * already shared, since removing someone is free, and offline, when nobody could be invited anyway.
 */
export function useOpenShare(): (section: Section) => void {
  const navigation = useAppNavigation()
  const withPlan = useWithPlan()
  const isOffline = useIsOffline()
  return ({ id: sectionId, participants, removing }) => {
    if (participants.length > 0 || removing || isOffline) navigation.navigate('Share', { sectionId })
    else withPlan({ next: 'Share', sectionId })
  }
}
