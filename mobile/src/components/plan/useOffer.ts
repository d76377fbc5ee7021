import type { Billing, Product } from '@tendfold/core/billing'
import { useEffect, useState } from 'react'

export interface Offer {
  products: [Product, ...Product[]]
  trialEligible: boolean
}

type OfferState = Offer | 'loading' | 'failed'

async function askForOffer(billing: Billing): Promise<OfferState> {
  try {
    const [[first, ...others], trialEligible] = await Promise.all([billing.getProducts(), billing.isTrialEligible()])
    return first ? { products: [first, ...others], trialEligible } : 'failed'
  } catch {
    return 'failed'
  }
}

/** What the store sells to this user, and how to ask it again. */
export function useOffer(billing: Billing): [offer: OfferState, retry: () => void] {
  const [offer, setOffer] = useState<OfferState>('loading')
  useEffect(() => {
    if (offer === 'loading') void askForOffer(billing).then(setOffer)
  }, [billing, offer])
  return [offer, () => setOffer('loading')]
}
