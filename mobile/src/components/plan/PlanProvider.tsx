import { openPlan, planStatus, type Entitlement, type Plan, type PlanStatus } from '@tendfold/core/billing'
import { createContext, use, useEffect, useMemo, type ReactElement, type ReactNode } from 'react'
import { useStore } from 'zustand'
import { useFromClock } from '../../hooks/useNow'
import { useServices } from '../../hooks/useServices'
import { useVault } from '../../hooks/useVault'

const PlanContext = createContext<Plan | null>(null)

/** Opens the cached plan, and asks the store about it at launch and on each return to the foreground. */
export function PlanProvider({ children }: { children: ReactNode }): ReactElement {
  const vault = useVault()
  const { billing, clock, lifecycle } = useServices()
  const plan = useMemo(() => openPlan({ vault, clock, billing }), [vault, clock, billing])
  useEffect(() => {
    void plan.refresh()
    return lifecycle.onChange((activity) => {
      if (activity === 'active') void plan.refresh()
    })
  }, [plan, lifecycle])
  return <PlanContext value={plan}>{children}</PlanContext>
}

export function usePlan(): Plan {
  const plan = use(PlanContext)
  if (!plan) throw new Error('usePlan needs a PlanProvider around it')
  return plan
}

export function useEntitlement(): { entitlement: Entitlement | null; status: PlanStatus } {
  const { entitlement } = useStore(usePlan().store)
  return { entitlement, status: useFromClock((now) => planStatus(entitlement, now)) }
}
