import { createStore, type StoreApi } from 'zustand/vanilla'
import type { Clock } from '../device'
import type { Vault } from '../vault'
import type { Billing, Purchase, StoreEntitlement } from './billing'
import { entitlementSchema, planStatus, type Entitlement } from './entitlement'

export type BuyOutcome = Purchase['status'] | 'buyFailed'
export type RestoreOutcome = 'restored' | 'nothingToRestore' | 'restoreFailed'

/** The user's plan as this phone knows it. No method rejects, and a store that fails changes nothing. */
export interface Plan {
  store: StoreApi<{ entitlement: Entitlement | null }>
  /** From the cache alone. */
  isActive(): Promise<boolean>
  refresh(): Promise<void>
  buy(productId: string): Promise<BuyOutcome>
  restore(): Promise<RestoreOutcome>
}

const CACHE_NAME = 'entitlement'

export function openPlan({ vault, clock, billing }: { vault: Vault; clock: Clock; billing?: Billing }): Plan {
  const store: Plan['store'] = createStore(() => ({ entitlement: null as Entitlement | null }))
  // A cache that cannot be read or written costs only one more question to the store.
  const loaded = vault
    .readLocal(CACHE_NAME)
    .then((cached) => store.setState({ entitlement: entitlementSchema.safeParse(cached).data ?? null }))
    .catch(() => undefined)
  let latestQuestion = 0

  async function keep(answer: StoreEntitlement | null): Promise<void> {
    latestQuestion++
    await loaded
    const entitlement = answer && { ...answer, checkedAt: clock.now() }
    if (entitlement === store.getState().entitlement || vault.store.getState().closed) return
    store.setState({ entitlement })
    await vault.writeLocal(CACHE_NAME, entitlement).catch(() => undefined)
  }

  async function isActive(): Promise<boolean> {
    await loaded
    return planStatus(store.getState().entitlement, clock.now()) === 'active'
  }

  return {
    store,
    isActive,
    async refresh() {
      const question = ++latestQuestion
      const answer = await billing?.getEntitlement().catch(() => undefined)
      // A slow answer from before a purchase must not undo it.
      if (answer !== undefined && question === latestQuestion) await keep(answer)
    },
    async buy(productId) {
      const purchase = await billing?.buy(productId).catch(() => undefined)
      if (purchase?.status === 'bought') await keep(purchase.entitlement)
      return purchase?.status ?? 'buyFailed'
    },
    async restore() {
      const answer = await billing?.restore().catch(() => undefined)
      if (answer === undefined) return 'restoreFailed'
      await keep(answer)
      return (await isActive()) ? 'restored' : 'nothingToRestore'
    },
  }
}
