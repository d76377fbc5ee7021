import { DAY_MS } from '@tendfold/core/time'
import { expect, test, type Phone } from './support'
import { button, heading, mentioning, shown } from './support/screen'

async function openManagePlan({ page }: Phone) {
  await button(page, 'Settings').click()
  await button(page, /^Manage plan/).click()
}

async function openPaywall(phone: Phone) {
  await openManagePlan(phone)
  await button(phone.page, 'See the plans').click()
}

test('the free week is offered once, and the plan lapses with the store out of reach', async ({ phone }) => {
  const { page } = phone
  await openPaywall(phone)
  await expect(mentioning(page, 'Free for one week, then $19.99 a year. It renews')).toBeVisible()
  await button(page, 'Buy with a free week').click()
  await expect(shown(page, 'The paid annual plan starts on January 15, 2027.')).toBeVisible()

  await phone.setStoreLink('down')
  await phone.reload()
  await openManagePlan(phone)
  await expect(shown(page, 'Free trial week')).toBeVisible()
  await phone.advanceClock(8 * DAY_MS)
  await expect(shown(page, 'Your plan has ended')).toBeVisible()

  await phone.setStoreLink('working')
  await button(page, 'See the plans').click()
  await expect(mentioning(page, '$19.99 now. It renews every year')).toBeVisible()
  await expect(mentioning(page, /week/)).toHaveCount(0)
  await button(page, 'Buy the annual plan').click()
  await expect(shown(page, 'Renews on January 16, 2028.')).toBeVisible()
  await expect(mentioning(page, 'To cancel, open Subscriptions')).toBeVisible()
})

test('a purchase that is cancelled, declined or waiting says so, and an approval starts the plan', async ({
  phone,
}) => {
  const { page } = phone
  await openPaywall(phone)
  await page.getByRole('radio', { name: '$59.99 once' }).click()
  for (const [answer, words] of [
    ['cancelled', 'The purchase was cancelled. Nothing has changed.'],
    ['declined', 'The purchase did not go through. Nothing has changed.'],
    ['pending', 'The purchase is waiting for approval.'],
  ] as const) {
    await phone.setPurchaseAnswer(answer)
    await button(page, 'Buy the lifetime plan').click()
    await expect(mentioning(page, words)).toBeInViewport()
  }
  await phone.approvePurchase()
  await expect(heading(page, 'Manage plan')).toBeVisible()
  await expect(shown(page, 'Lifetime plan')).toBeVisible()
})

test('a slow or unreachable store leaves a way on, and Restore gives each of its answers', async ({ phone }) => {
  const { page } = phone
  await phone.setStoreLink('stalled')
  await openPaywall(phone)
  await expect(shown(page, 'Asking the store for prices…')).toBeVisible()
  await phone.setStoreLink('down')
  await expect(mentioning(page, 'prices could not be loaded')).toBeVisible()
  await button(page, 'Restore purchases').click()
  await expect(mentioning(page, 'The store could not be reached. Nothing has changed.')).toBeVisible()

  await phone.setStoreLink('working')
  await button(page, 'Try again').click()
  await expect(shown(page, '$19.99 a year')).toBeVisible()
  await phone.setStoreLink('stalled')
  await button(page, 'Restore purchases').click()
  await expect(button(page, /^Buy/)).toBeDisabled()
  await phone.setStoreLink('working')
  await expect(mentioning(page, 'The store found no active plan.')).toBeVisible()

  await phone.givePlan('elsewhere')
  await button(page, 'Restore purchases').click()
  await expect(shown(page, 'Your plan was restored.')).toBeVisible()
  await expect(shown(page, 'There is nothing to renew.')).toBeVisible()
})

test('Manage plan words each plan that the panel gives', async ({ openPhone }) => {
  const phone = await openPhone('main', { panel: true, viewport: { width: 1280, height: 900 } })
  const { page } = phone
  await openManagePlan(phone)
  for (const [plan, words, forSale] of [
    ['family', 'Through Family Sharing', false],
    ['lapsed', 'What you already share stays shared.', true],
    ['ending', 'Ends on January 8, 2028, and will not renew.', false],
    ['none', 'Everything is free except inviting others.', true],
    ['lifetime', 'There is nothing to renew.', false],
    ['annual', 'Renews on January 8, 2028.', false],
  ] as const) {
    await page.getByLabel('Plan to give').selectOption(plan)
    await button(page, 'Give this plan').click()
    await expect(mentioning(page, words)).toBeVisible()
    await expect(button(page, 'See the plans')).toBeVisible({ visible: forSale })
    await expect(mentioning(page, 'To cancel')).toBeVisible({ visible: plan === 'annual' })
  }
})

test('a build with no store says that purchases are not available', async ({ phone }) => {
  await phone.setStoreLink('absent')
  await phone.reload()
  await openPaywall(phone)
  await expect(heading(phone.page, 'Share the care')).toBeVisible()
  await expect(mentioning(phone.page, 'Purchases are not available in this build.')).toBeVisible()
  await expect(button(phone.page, /^(Buy|Restore)/)).toHaveCount(0)
})
