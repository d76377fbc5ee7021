import { z } from 'zod'
import type { StoreEntitlement } from './billing'

/** The store's last answer, and when it gave it. */
export interface Entitlement extends StoreEntitlement {
  checkedAt: number
}

export const entitlementSchema: z.ZodType<Entitlement> = z.object({
  productId: z.string(),
  type: z.enum(['annual', 'lifetime']),
  active: z.boolean(),
  expiresAt: z.number().nullable(),
  renews: z.boolean(),
  inTrial: z.boolean(),
  familyShared: z.boolean(),
  checkedAt: z.number(),
})

export type PlanStatus = 'none' | 'active' | 'lapsed'

export function planStatus(entitlement: StoreEntitlement | null, now: number): PlanStatus {
  if (!entitlement) return 'none'
  return entitlement.active && now < (entitlement.expiresAt ?? Infinity) ? 'active' : 'lapsed'
}
