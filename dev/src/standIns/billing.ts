import type { Billing } from '@tendfold/core/billing'
import { clock } from './clock'
import { createLocalBilling, NEW_STORE_CUSTOMER, type StoreCustomer } from './localBilling'
import { networkState } from './network'
import { phoneState } from './phoneStorage'

/**
 * How the app store responds. `stalled` delays every answer until another value is set. `absent` means no store at all,
 * as in a release build, and takes effect at the next launch.
 */
export type StoreLink = 'working' | 'stalled' | 'down' | 'absent'

export const storeCustomer = phoneState('storeAccount', NEW_STORE_CUSTOMER)
export const storeLinkState = phoneState<{ link: StoreLink }>('storeLink', { link: 'working' })

const link = (): StoreLink => storeLinkState.getState().link

async function read(): Promise<StoreCustomer> {
  while (link() === 'stalled') await new Promise((resolve) => setTimeout(resolve, 100))
  if (link() === 'down' || networkState.getState().offline) throw new Error('The store cannot be reached')
  return storeCustomer.getState()
}

export function createBrowserBilling(): Billing | undefined {
  return link() === 'absent'
    ? undefined
    : createLocalBilling({ read, write: (customer) => void storeCustomer.setState(customer) }, clock)
}
