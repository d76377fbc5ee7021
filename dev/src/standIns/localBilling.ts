import { planStatus, type Billing, type PlanType, type Product, type StoreEntitlement } from '@tendfold/core/billing'
import type { Clock } from '@tendfold/core/device'
import { addWeeks, addYears } from 'date-fns'

const PRODUCTS: Record<PlanType, Product> = {
  annual: { id: 'sharing.annual', type: 'annual', price: '$19.99' },
  lifetime: { id: 'sharing.lifetime', type: 'lifetime', price: '$59.99' },
}

export interface StoreCustomer {
  held: StoreEntitlement | null
  /** The plan was bought on another phone, so this one learns of it only through Restore. */
  needsRestore: boolean
  trialUsed: boolean
  awaitingApproval: PlanType | null
  purchaseAnswer: 'bought' | 'cancelled' | 'declined' | 'pending'
}

export const NEW_STORE_CUSTOMER: StoreCustomer = {
  held: null,
  needsRestore: false,
  trialUsed: false,
  awaitingApproval: null,
  purchaseAnswer: 'bought',
}

export interface StoreLedger {
  /** Rejects when the store is out of reach. */
  read(): Promise<StoreCustomer>
  write(customer: StoreCustomer): Promise<void> | void
}

export function newEntitlement(type: PlanType, now: number, inTrial = false): StoreEntitlement {
  const renews = type === 'annual'
  const expiresAt = renews ? (inTrial ? addWeeks : addYears)(now, 1).getTime() : null
  return { productId: PRODUCTS[type].id, type, active: true, expiresAt, renews, inTrial, familyShared: false }
}

export function afterSale(
  customer: StoreCustomer,
  type: PlanType,
  now: number
): StoreCustomer & { held: StoreEntitlement } {
  const held = newEntitlement(type, now, type === 'annual' && !customer.trialUsed)
  return {
    ...customer,
    held,
    needsRestore: false,
    awaitingApproval: null,
    trialUsed: customer.trialUsed || held.inTrial,
  }
}

/** A store that takes no money. It never renews a plan, so moving the clock lets one lapse. */
export function createLocalBilling(ledger: StoreLedger, clock: Clock): Billing {
  async function getEntitlement(): Promise<StoreEntitlement | null> {
    const { held, needsRestore } = await ledger.read()
    return held && !needsRestore ? { ...held, active: planStatus(held, clock.now()) === 'active' } : null
  }

  return {
    getEntitlement,
    getProducts: () => ledger.read().then(() => Object.values(PRODUCTS)),
    isTrialEligible: async () => !(await ledger.read()).trialUsed,
    async buy(productId) {
      const customer = await ledger.read()
      const product = Object.values(PRODUCTS).find(({ id }) => id === productId)
      const status = customer.purchaseAnswer
      if (!product || status === 'declined') throw new Error('The store declined the purchase')
      if (status === 'pending') await ledger.write({ ...customer, awaitingApproval: product.type })
      if (status !== 'bought') return { status }
      const sold = afterSale(customer, product.type, clock.now())
      await ledger.write(sold)
      return { status, entitlement: sold.held }
    },
    async restore() {
      await ledger.write({ ...(await ledger.read()), needsRestore: false })
      return getEntitlement()
    },
  }
}
