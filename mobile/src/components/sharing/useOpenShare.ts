import type { Section } from '@tendfold/core/vault'
import { useAppNavigation } from '../../navigation/routes'
import { useWithPlan } from '../plan'
import { useIsOffline } from './useIsOffline'

/** Opens the Share sheet. Removing someone never needs a plan, and none is sold while sharing could not follow. */
export function useOpenShare(): (section: Section) => void {
  const navigation = useAppNavigation()
  const withPlan = useWithPlan()
  const isOffline = useIsOffline()
  return ({ id: sectionId, participants }) => {
    if (participants.length > 0 || isOffline) navigation.navigate('Share', { sectionId })
    else withPlan({ name: 'Share', params: { sectionId } })
  }
}
