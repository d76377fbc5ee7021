import type { Billing, Product } from '@tendfold/core/billing'
import { useEffect, useState } from 'react'

export interface PriceList {
  products: [Product, ...Product[]]
  trialEligible: boolean
}

type PriceListState = PriceList | 'loading' | 'failed'

async function askForPriceList(billing: Billing): Promise<PriceListState> {
  try {
    const [[first, ...others], trialEligible] = await Promise.all([billing.getProducts(), billing.isTrialEligible()])
    return first ? { products: [first, ...others], trialEligible } : 'failed'
  } catch {
    return 'failed'
  }
}

/** What the store sells to this user, and how to ask it again. */
export function usePriceList(billing: Billing): [priceList: PriceListState, retry: () => void] {
  const [priceList, setPriceList] = useState<PriceListState>('loading')
  useEffect(() => {
    if (priceList === 'loading') void askForPriceList(billing).then(setPriceList)
  }, [billing, priceList])
  return [priceList, () => setPriceList('loading')]
}
