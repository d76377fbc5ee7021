import type { Page } from '@playwright/test'
import { expect, test, type Phone } from './support'
import { addItem, chooseRepeat, editItem, openNewItem, saveItem } from './support/items'
import { button, field, fillFields, goBack, heading, mentioning, row, shown, startInSection } from './support/screen'
import { share } from './support/sharing'

const openTab = (page: Page, name: string) => page.getByRole('tab', { name }).click()
const show = (page: Page, name: string) => page.getByRole('radio', { name, exact: true }).click()

/** From a list, and ends on the new item's page. */
async function addRepeating(page: Page, values: Record<string, string>, unit: string, kind?: string) {
  await openNewItem(page, kind)
  await fillFields(page, values)
  await chooseRepeat(page, unit)
  await saveItem(page, {})
}

async function meet(first: Phone, second: Phone) {
  for (const phone of [first, second, first]) await phone.sync()
}

const ELECTRICITY = { Payee: 'Electricity', Amount: '$140', 'Due date': '2027-01-14', 'Who pays': 'Sam' }

test('a weekly chore and a monthly bill go through two months on two phones', async ({ phone: anna, openPhone }) => {
  test.slow()
  const sam = await openPhone('sam')
  await sam.setPermission('notifications', 'granted')
  const goTo = (day: string) => Promise.all([anna, sam].map((phone) => phone.setClock(`2027-${day}T10:00:00-05:00`)))
  const tick = ({ page }: Phone) => page.getByRole('checkbox', { name: 'Done: Fill the pill box' })
  const chore = ({ page }: Phone) => row(page, 'Fill the pill box')
  const bill = ({ page }: Phone) => row(page, 'Electricity, $140')
  const pay = ({ page }: Phone) => button(page, 'Mark paid: Electricity')

  await startInSection(anna.page, 'Financial Vault')
  await addRepeating(anna.page, ELECTRICITY, 'Monthly', 'Bill')
  await goBack(anna.page)
  await openTab(anna.page, 'Tasks')
  await addRepeating(
    anna.page,
    { Title: 'Fill the pill box', 'Assigned to': 'Anna', 'Due date': '2027-01-14' },
    'Weekly'
  )
  await goBack(anna.page)
  for (const kind of ['tasks', 'financial'] as const) await share(anna, sam, kind, 'editor')
  await button(sam.page, /^Ruth/).click()
  await row(sam.page, 'Care Tasks').click()

  await test.step('both tick the first Thursday with no signal, and the second is still to do', async () => {
    await goTo('01-14')
    for (const phone of [anna, sam]) await phone.setOffline(true)
    for (const phone of [anna, sam]) {
      await expect(chore(phone)).toContainText('Due today')
      await tick(phone).click()
      await expect(tick(phone)).toBeChecked()
    }
    for (const phone of [anna, sam]) await phone.setOffline(false)
    await meet(anna, sam)
    for (const phone of [anna, sam]) await expect(chore(phone)).toContainText('Next: January 21')
  })

  await test.step('Sam takes one date and skips another', async () => {
    await chore(sam).click()
    await expect(heading(sam.page, 'Next dates')).toBeVisible()
    await expect(mentioning(sam.page, 'Conflict copy')).toBeHidden()
    await button(sam.page, 'I’ll do it this time').click()
    await row(sam.page, 'Thursday, January 28').click()
    await sam.page.getByRole('dialog').getByRole('button', { name: 'Skip this date' }).click()
    await expect(row(sam.page, 'Thursday, January 28')).toContainText('Skipped by you')
    await goBack(sam.page)
    await show(sam.page, 'Mine')
    await goTo('01-21')
    await meet(sam, anna)
    await expect(chore(anna)).toContainText(/Sam · Every Thursday.*Due today/)
    await tick(sam).click()
    await expect(tick(sam)).toBeChecked()
    await meet(sam, anna)
    await expect(chore(anna)).toContainText(/Anna · Due February 4.*Done today by Sam/)
  })

  await test.step('one tick settles three missed weeks', async () => {
    await goTo('02-19')
    await expect(chore(anna)).toContainText('Overdue since February 4')
    await tick(anna).click()
    await expect(chore(anna)).toContainText('Done by you · Next: February 25')
    await chore(anna).click()
    await expect(row(anna.page, ' by ')).toHaveText([
      /February 18Done by you/,
      /January 28Skipped by Sam/,
      /January 21Done by Sam · Jan\s21,\s2027/,
      /January 14Done by/,
    ])
    await goBack(anna.page)
  })

  await test.step('each missed month of the bill is paid on its own', async () => {
    for (const phone of [anna, sam]) await openTab(phone.page, 'Financ')
    await expect(bill(sam)).toContainText(/Due January 14 · Every month · Sam.*Overdue/)
    await pay(sam).click()
    await expect(bill(sam)).toContainText(/Due February 14.*Overdue/)
    await meet(sam, anna)
    await expect(bill(anna)).toContainText('Paid today by Sam, for January 14')
    await pay(anna).click()
    await expect(bill(anna)).toContainText('Due March 14')
    await expect(pay(anna)).toBeHidden()
    await button(anna.page, 'Undo').click()
    await expect(bill(anna)).toContainText('Due February 14')
    await pay(anna).click()
    await expect(bill(anna)).toContainText('Due March 14')

    await goTo('03-14')
    await meet(anna, sam)
    await expect(bill(sam)).toContainText('Due today')
    await bill(sam).click()
    await expect(row(sam.page, 'Paid by')).toHaveText([/February 14Paid by Anna/, /January 14Paid by you/])
  })
})

test('someone without the Financial Vault gets no trace of a bill that names them', async ({ phone, openPhone }) => {
  const sam = await openPhone('sam')
  await sam.setPermission('notifications', 'granted')
  await startInSection(phone.page, 'Financial Vault')
  await addRepeating(phone.page, ELECTRICITY, 'Monthly', 'Bill')
  await goBack(phone.page)
  await openTab(phone.page, 'Tasks')
  await addItem(phone.page, { Title: 'Buy stamps', 'Assigned to': 'Sam', 'Due date': '2027-01-09' })
  for (const kind of ['tasks', 'calendar'] as const) await share(phone, sam, kind, 'editor')

  await expect(row(sam.page, 'Buy stamps')).toBeVisible()
  await expect(mentioning(sam.page, /Electricity|\$140|bill/i)).toBeHidden()
  const types = await sam.withVault((vault) =>
    Object.values(vault.store.getState().contents).flatMap(({ entries }) =>
      [...entries.values()].map(({ type }) => type)
    )
  )
  expect(types.filter((type) => type !== 'cover')).toEqual(['task'])
  const ringsAt = async (who: Phone) => (await who.scheduledReminders()).map(({ at }) => at)
  await expect.poll(() => ringsAt(sam)).toEqual([Date.parse('2027-01-09T09:00:00-05:00')])

  expect(await ringsAt(phone)).toContain(Date.parse('2027-01-11T09:00:00-05:00'))
  expect(JSON.stringify(await phone.scheduledReminders())).not.toMatch(/Electricity|\$140|Ruth|stamps|2027-/)
})

test('a bill needs only a payee, and one on autopay is never overdue', async ({ phone }) => {
  const { page } = phone
  await startInSection(page, 'Financial Vault')
  await addItem(page, { Institution: 'Harbor Bank', 'Account type': 'Checking', 'Account number': '4471' }, 'Account')
  await goBack(page)
  await addItem(page, { Payee: 'Supplement plan' }, 'Bill')

  await button(page, 'Edit').click()
  await field(page, 'Due date').fill('2027-02-01')
  await chooseRepeat(page, 'Monthly')
  await page.getByRole('switch', { name: 'Autopay' }).click()
  await button(page, /^Paid from/).click()
  await page.getByRole('radio', { name: /^Harbor Bank/ }).click()
  await button(page, /^Clear.*Due date/).click()
  await button(page, 'Save').click()
  await expect(page.getByRole('alert')).toHaveText(/Choose the date that it starts on/)
  await field(page, 'Due date').fill('2027-02-01')
  const every = field(page, 'Repeat every')
  await every.fill('0')
  await expect(page.getByRole('alert')).toHaveText(/from 1 to 999/)
  await every.fill('1')
  await saveItem(page, {})
  await expect(shown(page, 'Harbor Bank · Checking')).toBeVisible()
  await expect(button(page, 'Mark paid')).toBeHidden()

  await goBack(page)
  await phone.setClock('2027-03-05T10:00:00-05:00')
  await expect(row(page, 'Supplement plan')).toContainText('Autopay on April 1 · Checking')
  await expect(shown(page, 'Overdue')).toBeHidden()
})

test('a paper is marked from the day after it expires, until it is renewed', async ({ phone }) => {
  const { page } = phone
  await startInSection(page, 'Document Vault')
  await openNewItem(page)
  await button(page, 'Add: Expiry date').click()
  await fillFields(page, {
    Title: 'Passport',
    Type: 'Identity paper',
    'Date issued': '2017-02-02',
    'Expiry date': '2017-02-01',
  })
  await button(page, 'Save').click()
  await expect(page.getByRole('alert')).toHaveText(/cannot be before the date issued/)
  await saveItem(page, { 'Expiry date': '2027-02-02' })
  await goBack(page)
  await expect(heading(page, 'Identity papers')).toBeVisible()

  await phone.setClock('2027-02-02T23:00:00-05:00')
  await expect(row(page, 'Passport')).toContainText('Expires Feb 2, 2027')
  await phone.setClock('2027-02-03T00:01:00-05:00')
  await expect(row(page, 'Passport')).toContainText('Expired Feb 2, 2027')
  await row(page, 'Passport').click()
  await editItem(page, { 'Expiry date': '2037-02-02' })
  await expect(shown(page, 'Expires Feb 2, 2037')).toBeVisible()
})
