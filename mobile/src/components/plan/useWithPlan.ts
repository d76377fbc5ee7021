import { CommonActions } from '@react-navigation/native'
import { useAppNavigation, type PaidRoute } from '../../navigation/routes'
import { usePlan } from './PlanProvider'

/** Opens a screen that needs the plan, by way of the Paywall if the cached plan is not active. */
export function useWithPlan(): (route: PaidRoute) => void {
  const plan = usePlan()
  const navigation = useAppNavigation()
  return async (route) => {
    const { next, ...params } = route
    if (await plan.isActive()) navigation.dispatch(CommonActions.navigate(next, params))
    else navigation.navigate('Paywall', route)
  }
}
