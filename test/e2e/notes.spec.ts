import type { Page } from '@playwright/test'
import { expect, test } from './support'
import { addItem, openNewItem, saveItem } from './support/items'
import { button, field, fillFields, goBack, heading, mentioning, row, shown, startInSection } from './support/screen'
import { share } from './support/sharing'

const chip = (page: Page, name: string) => page.getByRole('radio', { name, exact: true })

async function save(page: Page, values: Record<string, string>) {
  await fillFields(page, values)
  await button(page, 'Save').click()
}

test('readings are read as typed, keep their unit, and make a table', async ({ phone }) => {
  const { page } = phone
  await startInSection(page, 'Medical Log')
  await chip(page, 'Notes').click()
  await button(page, 'Record a reading').click()
  await save(page, { Reading: '120', Pulse: '72' })
  await expect(mentioning(page, 'Enter both numbers with a slash')).toBeVisible()
  await save(page, { Reading: '120 / 80' })
  await expect(row(page, '120/80 mmHg · Pulse 72')).toContainText('You · ')

  await openNewItem(page, 'Record a reading')
  await field(page, 'Pulse').fill('fast')
  for (const name of ['Weight', 'kg']) await chip(page, name).click()
  await save(page, { Reading: '64,5', Date: '2027-01-09' })
  await expect(mentioning(page, 'That day has not come yet')).toBeVisible()
  await save(page, { Date: '2026-12-30' })

  await button(page, 'Weight over time').click()
  await button(page, 'Record a reading').click()
  await save(page, { Reading: '63½' })
  // The list reuses its rows, so only their places on screen tell their order.
  const topOf = async (text: string) => (await shown(page, text).boundingBox())!.y
  await expect(async () => expect(await topOf('63.5 kg')).toBeLessThan(await topOf('64.5 kg'))).toPass()
  await button(page, 'Undo').click()
  await expect(shown(page, /kg$/)).toHaveText(['64.5 kg'])
})

test('Save and add another starts a blank reading of the same measure and day', async ({ phone }) => {
  const { page } = phone
  await startInSection(page, 'Medical Log')
  await chip(page, 'Notes').click()
  await button(page, 'Record a reading').click()
  for (const name of ['Weight', 'kg']) await chip(page, name).click()
  await fillFields(page, { Reading: '64', Remark: 'At the clinic', Date: '2027-01-05' })
  await button(page, 'Save and add another').click()
  await expect(field(page, 'Reading')).toHaveValue('')
  await expect(field(page, 'Remark')).toHaveValue('')
  await expect(field(page, 'Date')).toHaveValue('2027-01-05')
  await save(page, { Reading: '65', Date: '2027-01-06' })

  await button(page, 'Weight over time').click()
  await expect(row(page, '64 kg')).toContainText('January 5')
  await expect(row(page, '65 kg')).toContainText('January 6')
})

test('a note keeps its author when both people correct it, and an editor can take it back', async ({
  phone,
  openPhone,
}) => {
  const { page } = phone
  await startInSection(page, 'Medical Log')
  const aide = await openPhone('aide')
  await share(phone, aide, 'medical', 'editor')
  const syncBoth = async () => {
    for (const each of [aide, phone, aide]) await each.sync()
  }
  for (const name of [/^Ruth/, /^Medical Log/]) await button(aide.page, name).click()
  await chip(aide.page, 'Notes').click()
  await button(aide.page, 'Write a note').click()
  await save(aide.page, { Note: 'Unsteady after her bath.' })
  await row(aide.page, 'Unsteady').click()
  await syncBoth()

  await goBack(page, 2)
  await button(page, /^\d+ changes?/).click()
  await expect(row(page, 'New note')).toContainText('Unsteady after her bath.')
  await row(page, 'New note').click()
  for (const each of [page, aide.page]) await button(each, 'Edit').click()
  await save(page, { Note: 'Unsteady after her shower.' })
  await expect(button(page, 'Edit')).toBeVisible()
  await syncBoth()
  await save(aide.page, { Time: '07:15' })
  await expect(button(aide.page, 'Edit')).toBeVisible()
  await syncBoth()
  for (const text of ['Unsteady after her shower.', 'Jan 8, 2027 at 7:15 AM', 'Sam'])
    await expect(shown(aide.page, text)).toBeVisible()
  await expect(mentioning(aide.page, 'Conflict copy')).toHaveCount(0)

  await button(aide.page, 'Remove note').click()
  await goBack(aide.page)
  await expect(heading(aide.page, 'No notes or readings yet')).toBeVisible()
  await button(aide.page, 'Show 1 removed').click()
  await expect(row(aide.page, 'Unsteady')).toContainText('Removed')
  await syncBoth()
  await button(page, 'Put it back').click()
  await expect(button(page, 'Put it back')).toBeHidden()
  await syncBoth()
  await expect(row(aide.page, 'Unsteady')).not.toContainText('Removed')
})

test('offline after a restart, the Medical Log opens on the allergy and the medications', async ({ phone }) => {
  const { page } = phone
  await phone.loadSampleFamily()
  await phone.setOffline(true)
  await phone.reload()
  for (const name of [/^Ruth/, /^Medical Log/]) await button(page, name).click()
  await expect(row(page, 'Allergy: Penicillin')).toContainText('and 2 more emergency facts')
  await expect(shown(page, 'Apixaban 2.5 mg')).toBeInViewport()
  await row(page, 'Allergy: Penicillin').click()
  await expect(shown(page, 'O positive')).toBeVisible()
  await expect(row(page, 'Furosemide 40 mg')).toContainText('From tomorrow: 60 mg')
  await expect(row(page, 'Evergreen Senior Plan')).toContainText('Member EV 4471 0928')
  await expect(row(page, 'Front of the card')).toContainText('Tap to read')
})

test('the address and insurance say who will see them, and there is one address', async ({ phone, openPhone }) => {
  const { page } = phone
  await startInSection(page, 'Emergency summary')
  await button(page, 'Add the legal name and address').click()
  await expect(mentioning(page, 'Only you can see this for now')).toBeVisible()
  await saveItem(page, { 'Legal name': 'Ruth M. Weiss', 'Home address': '48 Linden Street' })
  await goBack(page)
  await expect(row(page, 'Ruth M. Weiss')).toContainText('48 Linden Street')

  await share(phone, await openPhone('viewer'), 'medical')
  await button(page, 'Add health insurance').click()
  await expect(mentioning(page, 'will see this: Sam.')).toBeVisible()
  await saveItem(page, { Plan: 'Evergreen', Phone: '555 010 0190' })
  await goBack(page)
  await expect(button(page, 'Call Evergreen')).toBeVisible()

  await goBack(page)
  await row(page, 'Medical Log').click()
  await openNewItem(page, 'Legal name and address')
  await expect(field(page, 'Home address')).toHaveValue('48 Linden Street')
})

test('the Document Vault and the summary agree that a living will is the directive', async ({ phone: { page } }) => {
  await startInSection(page, 'Document Vault')
  await addItem(page, { Title: 'Living will' })
  await goBack(page)
  await expect(button(page, 'Add: Power of attorney')).toBeVisible()
  await expect(button(page, 'Add: Advance directive')).toBeHidden()
  await goBack(page)
  await row(page, 'Emergency summary').click()
  await expect(shown(page, 'No power of attorney recorded')).toBeVisible()
  await expect(shown(page, 'No medical directive recorded')).toBeHidden()
})
