import { subMonths } from 'date-fns'
import { storeAccount, storeLinkState, type StoreLink } from '../standIns/billing'
import { clock } from '../standIns/clock'
import { afterSale, newEntitlement, type StoreAccount } from '../standIns/localBilling'
import { whileAway } from './app'

const PLANS = {
  none: () => ({ held: null }),
  annual: (now) => ({ held: newEntitlement('annual', now), trialUsed: true }),
  ending: (now) => ({ held: { ...newEntitlement('annual', now), renews: false }, trialUsed: true }),
  lapsed: (now) => ({ held: newEntitlement('annual', subMonths(now, 13).getTime()), trialUsed: true }),
  lifetime: (now) => ({ held: newEntitlement('lifetime', now) }),
  family: (now) => ({ held: { ...newEntitlement('annual', now), familyShared: true } }),
  elsewhere: (now) => ({ held: newEntitlement('lifetime', now), needsRestore: true }),
} satisfies Record<string, (now: number) => Partial<StoreAccount>>

export type GivenPlan = keyof typeof PLANS

export const planControls = {
  /** Sets what the store account holds. The app hears of it at once, unless the store is out of reach. */
  givePlan(plan: GivenPlan = 'annual'): void {
    whileAway(() => storeAccount.setState({ needsRestore: false, ...PLANS[plan](clock.now()) }))
  },
  approvePurchase(): void {
    const account = storeAccount.getState()
    const type = account.awaitingApproval
    if (type) whileAway(() => storeAccount.setState(afterSale(account, type, clock.now())))
  },
  setPurchaseAnswer: (purchaseAnswer: StoreAccount['purchaseAnswer']): void =>
    storeAccount.setState({ purchaseAnswer }),
  setTrialUsed: (trialUsed: boolean): void => storeAccount.setState({ trialUsed }),
  setStoreLink: (link: StoreLink): void => storeLinkState.setState({ link }),
}
