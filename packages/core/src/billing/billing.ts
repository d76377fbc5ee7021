export type PlanType = 'annual' | 'lifetime'

export interface Product {
  id: string
  type: PlanType
  /** As the store words it for this user, with the currency. The app shows it unchanged. */
  price: string
}

export interface StoreEntitlement {
  productId: string
  type: PlanType
  /** False once the plan has expired, was refunded, or is no longer shared by the family. */
  active: boolean
  /** Milliseconds since 1970, with any grace period that the store gives. Null for a lifetime plan. */
  expiresAt: number | null
  /** Whether the store will charge again at `expiresAt`. */
  renews: boolean
  inTrial: boolean
  /** Someone else in the user's Family Sharing group bought it. */
  familyShared: boolean
}

/** A purchase is `pending` while it waits for a family organizer or a bank to approve it. */
export type Purchase = { status: 'bought'; entitlement: StoreEntitlement } | { status: 'pending' | 'cancelled' }

/**
 * An app store, which an entry point hands in as `Services.billing`. Whoever writes one keeps to this:
 *
 * - A method that cannot get the store's answer rejects, in bounded time. Null means that the store says there is no
 *   plan, and it clears the cached one, so it must never stand for "offline" or "signed out".
 * - An entitlement is one whose receipt was verified. A plan through Family Sharing counts like the user's own.
 * - Of several plans, give an active one before an ended one, and lifetime before annual.
 * - Finish or acknowledge every transaction, also one that was approved while the app was closed.
 * - Only `buy` and `restore` may show anything or ask for a password.
 */
export interface Billing {
  /** The annual plan and the lifetime one, in the order to show them. */
  getProducts(): Promise<Product[]>
  /** Backing out of the store's sheet is `cancelled`. A declined payment rejects. */
  buy(productId: string): Promise<Purchase>
  /** Fetches the store account's purchases anew. Called only when the user asks. */
  restore(): Promise<StoreEntitlement | null>
  /** Called at launch, on each return to the foreground, and when a screen about the plan opens. */
  getEntitlement(): Promise<StoreEntitlement | null>
  /** Whether buying the annual plan would start with the one free week. */
  isTrialEligible(): Promise<boolean>
}
