import type { Page } from '@playwright/test'
import { expect, test, type Phone } from './support'
import { openNewItem, saveItem } from './support/items'
import { button, field, goBack, heading, mentioning, row } from './support/screen'
import { share } from './support/sharing'

async function openSample(phone: Phone, section: string) {
  await phone.loadSampleFamily()
  await button(phone.page, /^Ruth/).click()
  await row(phone.page, section).click()
  return phone.page
}

const opened = async (phone: Phone) => (await phone.opened()).map(({ target }) => target)
const show = (page: Page, name: string) => page.getByRole('radio', { name }).click()

test('Directory: reach someone in one tap, and see what refers to them', async ({ phone }) => {
  const page = await openSample(phone, 'Directory')
  await expect(heading(page, 'Emergency contacts')).toBeVisible()
  await button(page, 'Call Dr. Luis Álvarez').click()
  await row(page, 'Anna Weiss').click()
  await button(page, 'Text Anna Weiss').click()
  await button(page, 'Email Anna Weiss').click()
  await goBack(page)
  await row(page, 'Dr. Priya Mehta').click()
  await button(page, /^Directions/).click()
  expect(await opened(phone)).toEqual([
    'tel:5550100123,3',
    'sms:5550100142',
    'mailto:anna@weiss.example',
    '200 Harbor Avenue, Suite 4',
  ])

  await row(page, 'Cardiology follow-up').click()
  await expect(heading(page, 'Cardiology follow-up')).toBeVisible()
  await expect(mentioning(page, 'Last changed by you on Jan 8, 2027')).toBeVisible()
  await goBack(page)
  await expect(row(page, ' mg')).toHaveText([/Apixaban/, /Warfarin.*Stopped/])
  await button(page, 'Delete contact').click()
  await expect(mentioning(page, /Apixaban 2.5 mg, Warfarin 2 mg.*Cardiology follow-up/s)).toBeVisible()
})

test('Medical Log: a usual emergency fact takes one tap', async ({ phone }) => {
  const page = await openSample(phone, 'Medical Log')
  await openNewItem(page, 'Emergency fact')
  await button(page, 'Implant or device').click()
  await expect(field(page, 'Label')).toHaveValue('Implant or device')
})

test('Financial Vault: tell accounts apart, and call or visit the bank', async ({ phone }) => {
  const page = await openSample(phone, 'Financial Vault')
  await expect(row(page, 'Harbor Savings')).toContainText('Checking · Ends in 3058')
  await page.getByRole('searchbox').fill('3058')
  await expect(heading(page, 'No accounts or bills match')).toBeVisible()
  await button(page, 'Clear the search').click()
  await button(page, 'Call Harbor Savings Bank').click()
  await row(page, 'Harbor Savings').click()
  await button(page, /^Open site/).click()
  expect(await opened(phone)).toEqual(['tel:5550100100', 'https://harborsavings.example'])
})

test('Care Tasks: tick in place, undo, take a task and find mine', async ({ phone }) => {
  const page = await openSample(phone, 'Care Tasks')
  const tick = page.getByRole('checkbox', { name: 'Done: Refill lisinopril' })
  await tick.click()
  await expect(row(page, 'Refill')).toContainText('Done by you · Jan 8, 2027')
  await button(page, 'Undo').click()
  await expect(tick).not.toBeChecked()

  await button(page, /^I’ll do it: Fit a grab bar/).click()
  await field(page, 'Your name').fill('Anna Weiss')
  await button(page, 'Save').click()
  await show(page, 'Mine')
  await expect(row(page, 'grab bar')).toContainText('Anna Weiss')
  await tick.click()
  await expect(tick).toBeChecked()

  await row(page, 'grab bar').click()
  await button(page, 'Edit').click()
  await button(page, 'Sam').click()
  await saveItem(page, {})
  await goBack(page)
  await expect(row(page, 'property tax')).toBeVisible()
  await expect(row(page, 'grab bar')).toBeHidden()
  await expect(tick).toBeHidden()
})

test('Document Vault: see where originals are, and add a missing paper', async ({ phone }) => {
  const page = await openSample(phone, 'Document Vault')
  await expect(row(page, 'Advance directive')).toContainText('Original: Red folder on the fridge')
  await button(page, /^Add: /).click()
  await expect(field(page, 'Title')).toHaveValue('Will')
  await saveItem(page, {})
  await goBack(page)
  await expect(heading(page, 'Wills')).toBeVisible()
  await expect(button(page, /^Add: /)).toBeHidden()
})

test('a viewer sees no control that changes anything', async ({ phone, openPhone }) => {
  await phone.loadSampleFamily()
  const sam = await openPhone('sam')
  const { page } = sam
  for (const kind of ['medical', 'tasks', 'documents'] as const) await share(phone, sam, kind)
  await button(page, /^Ruth/).click()
  await row(page, 'Medical Log').click()
  const controls = button(
    page,
    /^(Add|Edit|Delete|Remove|Mark as|I’ll do it|Resume|Change|Stop|Correct|Refilled|Set the times)\b/
  ).or(page.getByRole('checkbox'))
  for (const [name, title] of Object.entries({
    Medical: 'Lisinopril',
    Tasks: 'grab bar',
    Papers: 'Advance directive',
  })) {
    await page.getByRole('tab', { name }).click()
    await expect(row(page, title)).toBeVisible()
    await expect(controls).toHaveCount(0)
    await row(page, title).click()
    await expect(mentioning(page, 'Last changed by')).toBeVisible()
    await expect(controls).toHaveCount(0)
    await goBack(page)
  }
})

test('a double tap stops a medication, and does not resume it', async ({ phone }) => {
  const page = await openSample(phone, 'Medical Log')
  await row(page, 'Lisinopril').click()
  await button(page, 'Stop').click()
  await button(page, 'Save').evaluate((target: HTMLElement) => {
    target.click()
    target.click()
  })
  await expect(button(page, 'Resume')).toBeEnabled()
  await phone.sync()
  await expect(button(page, 'Resume')).toBeVisible()
})
