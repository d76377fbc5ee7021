import '@tendfold/mobile/src/device/polyfills'
import type { KeyStore } from '@tendfold/core/device'
import { createApp } from '@tendfold/mobile/src/createApp'
import { createDeviceServices } from '@tendfold/mobile/src/device'
import { registerRootComponent } from 'expo'
import { createLocalBilling, NEW_STORE_CUSTOMER, type StoreLedger } from './standIns/localBilling'

const LEDGER_NAME = 'dev.storeAccount'

/** Keeps test purchases outside the vault, so that they survive erasing the account, as real purchases do. */
function ledgerIn(keyStore: KeyStore): StoreLedger {
  return {
    read: async () => ({ ...NEW_STORE_CUSTOMER, ...JSON.parse((await keyStore.get(LEDGER_NAME)) ?? '{}') }),
    write: (customer) => keyStore.set(LEDGER_NAME, JSON.stringify(customer)),
  }
}

export function start(serverUrl: string): void {
  const services = createDeviceServices(serverUrl)
  const billing = createLocalBilling(ledgerIn(services.keyStore), services.clock)
  registerRootComponent(createApp({ ...services, billing }))
}
