import { useAppNavigation } from '../../navigation/routes'
import { usePlan } from './PlanProvider'

interface PaidRoute {
  name: 'Share' | 'Invite'
  params: { sectionId: string }
}

/** Opens a screen that needs the plan, by way of the Paywall if the cached plan is not active. */
export function useWithPlan(): (next: PaidRoute) => void {
  const plan = usePlan()
  const navigation = useAppNavigation()
  return async ({ name, params }) => {
    if (await plan.isActive()) navigation.navigate(name, params)
    else navigation.navigate('Paywall', { next: name, ...params })
  }
}
