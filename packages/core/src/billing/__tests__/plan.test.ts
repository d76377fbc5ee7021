import { openPlan, type Billing } from '@tendfold/core/billing'
import { DAY_MS } from '@tendfold/core/time'
import { expect, test } from 'vitest'
import {
  createLocalBilling,
  NEW_STORE_CUSTOMER,
  newEntitlement,
  type StoreCustomer,
} from '../../../../../dev/src/standIns/localBilling'
import { openDevice } from '../../../../../test/support/device'

const ANNUAL = 'sharing.annual'
const LIFETIME = 'sharing.lifetime'

async function setUp(start: Partial<StoreCustomer> = {}) {
  const device = await openDevice()
  const { clock } = device.services
  const shop = { account: { ...NEW_STORE_CUSTOMER, ...start }, down: false }
  const billing = createLocalBilling(
    {
      read: async () => (shop.down ? Promise.reject(new Error('down')) : shop.account),
      write: (account) => void (shop.account = account),
    },
    clock
  )
  const launch = async (changes: Partial<Billing> = {}) =>
    openPlan({ vault: await device.relaunch(), clock, billing: { ...billing, ...changes } })
  return { device, shop, billing, launch, plan: await launch() }
}

test('a purchase is cached, and outlives a relaunch with the store out of reach', async () => {
  const { device, shop, plan, launch } = await setUp()
  expect(await plan.isActive()).toBe(false)
  expect(await plan.buy(LIFETIME)).toBe('bought')
  const checkedAt = device.now

  shop.down = true
  device.now += 4000 * DAY_MS
  const later = await launch()
  await later.refresh()
  expect(await later.restore()).toBe('restoreFailed')
  expect(await later.isActive()).toBe(true)
  expect(later.store.getState().entitlement).toMatchObject({ productId: LIFETIME, expiresAt: null, checkedAt })
})

test('the cache answers while the store is silent', async () => {
  const { plan, launch } = await setUp()
  await plan.buy(ANNUAL)
  const later = await launch({ getEntitlement: () => new Promise(() => {}) })
  void later.refresh()
  expect(await later.isActive()).toBe(true)
})

test('an annual plan lapses at its expiry with no word from the store, and a renewal brings it back', async () => {
  const { device, shop, plan } = await setUp({ trialUsed: true })
  await plan.buy(ANNUAL)
  device.now = plan.store.getState().entitlement!.expiresAt! - 1
  expect(await plan.isActive()).toBe(true)
  device.now++
  expect(await plan.isActive()).toBe(false)

  shop.account.held = newEntitlement('annual', device.now)
  await plan.refresh()
  expect(await plan.isActive()).toBe(true)
})

test.each([
  ['cancelled', 'cancelled'],
  ['declined', 'buyFailed'],
  ['pending', 'pending'],
] as const)('a %s purchase changes nothing', async (answer, outcome) => {
  const { shop, plan } = await setUp()
  await plan.buy(ANNUAL)
  const before = plan.store.getState()
  shop.account.purchaseAnswer = answer
  expect(await plan.buy(LIFETIME)).toBe(outcome)
  expect(plan.store.getState()).toBe(before)
})

test.each([
  ['refunded', { ...newEntitlement('lifetime', 0), active: false }],
  ['no longer listed', null],
])('a plan that the store says is %s stays ended after a relaunch', async (_, held) => {
  const { shop, plan, launch } = await setUp()
  await plan.buy(LIFETIME)
  shop.account.held = held
  await plan.refresh()
  expect(await (await launch()).isActive()).toBe(false)
})

test('a slow answer from before a purchase does not undo it', async () => {
  const { launch } = await setUp()
  let answer!: (nothing: null) => void
  const plan = await launch({ getEntitlement: () => new Promise((resolve) => (answer = resolve)) })
  const refreshing = plan.refresh()
  await plan.buy(ANNUAL)
  answer(null)
  await refreshing
  expect(await plan.isActive()).toBe(true)
})

test('restoring an expired plan is not a success', async () => {
  const { plan } = await setUp({ held: newEntitlement('annual', 0), needsRestore: true })
  expect(await plan.restore()).toBe('nothingToRestore')
})

test('a purchase counts on a phone whose cache is damaged and whose storage is full', async () => {
  const { device, launch } = await setUp()
  await device.vault.writeLocal('entitlement', { active: true })
  const plan = await launch()
  expect(await plan.isActive()).toBe(false)
  device.services.database.transact = () => Promise.reject(new Error('full'))
  expect(await plan.buy(ANNUAL)).toBe('bought')
  expect(await plan.isActive()).toBe(true)
})
