import { subMonths } from 'date-fns'
import { storeCustomer, storeLinkState, type StoreLink } from '../standIns/billing'
import { clock } from '../standIns/clock'
import { afterSale, newEntitlement, type StoreCustomer } from '../standIns/localBilling'
import { whileAway } from './app'

const PLANS = {
  none: () => ({ held: null }),
  annual: (now) => ({ held: newEntitlement('annual', now), trialUsed: true }),
  ending: (now) => ({ held: { ...newEntitlement('annual', now), renews: false }, trialUsed: true }),
  lapsed: (now) => ({ held: newEntitlement('annual', subMonths(now, 13).getTime()), trialUsed: true }),
  lifetime: (now) => ({ held: newEntitlement('lifetime', now) }),
  family: (now) => ({ held: { ...newEntitlement('annual', now), familyShared: true } }),
  elsewhere: (now) => ({ held: newEntitlement('lifetime', now), needsRestore: true }),
} satisfies Record<string, (now: number) => Partial<StoreCustomer>>

export type GivenPlan = keyof typeof PLANS

export const planControls = {
  /** Sets what the store account holds. The app hears of it at once, unless the store is out of reach. */
  givePlan(plan: GivenPlan = 'annual'): void {
    whileAway(() => storeCustomer.setState({ needsRestore: false, ...PLANS[plan](clock.now()) }))
  },
  approvePurchase(): void {
    const customer = storeCustomer.getState()
    const type = customer.awaitingApproval
    if (type) whileAway(() => storeCustomer.setState(afterSale(customer, type, clock.now())))
  },
  setPurchaseAnswer: (purchaseAnswer: StoreCustomer['purchaseAnswer']): void =>
    storeCustomer.setState({ purchaseAnswer }),
  setTrialUsed: (trialUsed: boolean): void => storeCustomer.setState({ trialUsed }),
  setStoreLink: (link: StoreLink): void => storeLinkState.setState({ link }),
}
