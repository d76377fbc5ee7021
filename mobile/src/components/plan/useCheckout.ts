import type { BuyOutcome, RestoreOutcome } from '@tendfold/core/billing'
import { useEffect, useState } from 'react'
import { t } from '../../i18n'
import { toast } from '../overlays'
import { usePlan } from './PlanProvider'

type Action = 'buy' | 'restore'
type Outcome = BuyOutcome | RestoreOutcome
export type Setback = Exclude<Outcome, 'bought' | 'restored'>

export interface Checkout {
  running?: Action
  /** Why the latest Buy or Restore gave no plan, keyed by which of the two it was. */
  setbacks: Partial<Record<Action, Setback>>
  buy(productId: string): void
  restore(): void
}

/** Buy and Restore for one screen. It asks the store as it opens, so that a plan just renewed is not sold again. */
export function useCheckout(): Checkout {
  const plan = usePlan()
  const [state, setState] = useState<Pick<Checkout, 'running' | 'setbacks'>>({ setbacks: {} })
  useEffect(() => void plan.refresh(), [plan])

  async function follow(action: Action, work: Promise<Outcome>): Promise<void> {
    setState({ running: action, setbacks: {} })
    const outcome = await work
    const succeeded = outcome === 'bought' || outcome === 'restored'
    setState({ setbacks: succeeded ? {} : { [action]: outcome } })
    if (succeeded) toast(t(`plan.outcome.${outcome}`))
  }

  return {
    ...state,
    buy: (productId) => follow('buy', plan.buy(productId)),
    restore: () => follow('restore', plan.restore()),
  }
}
