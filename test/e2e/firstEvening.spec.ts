import type { Page } from '@playwright/test'
import { expect, test } from './support'
import { textFile } from './support/attachments'
import { pickContact } from './support/contacts'
import { openNewItem } from './support/items'
import { button, field, goBack, row } from './support/screen'

const MOST_TAPS = 80

const CONTACTS = ['Ben', 'Corner Pharmacy', 'Weiss', 'Mehta', 'Grace', 'Helen', 'Luis', 'Marcus', 'Sam']
const MEDICATIONS = `Medication,Dose,How often
Lisinopril,10 mg,Every morning
Metformin,500 mg,Twice a day
Atorvastatin,20 mg,At bedtime
Levothyroxine,50 mcg,Before breakfast
Amlodipine,5 mg,Every morning
Apixaban,2.5 mg,Twice a day
Furosemide,20 mg,Every morning
Omeprazole,20 mg,Before breakfast
Sertraline,25 mg,Every morning
Donepezil,5 mg,At bedtime
Vitamin D,1000 IU,With lunch`
const HELPERS = {
  Sam: ['Directory', 'Medical Log', 'Calendar'],
  Ben: ['Financial Vault', 'Care Tasks', 'Document Vault'],
  Grace: ['Medical Log', 'Calendar', 'Care Tasks'],
}

/** Counts every press that reaches the page, those in the simulated contact picker included. */
async function countTaps(page: Page) {
  const counter = await page.evaluateHandle(() => {
    const counter = { taps: 0 }
    addEventListener('pointerdown', () => counter.taps++, true)
    return counter
  })
  return () => counter.evaluate(({ taps }) => taps)
}

/** A field that does not have the focus costs a tap. */
async function type(page: Page, label: string, text: string) {
  const input = field(page, label)
  if (await input.evaluate((element) => element !== document.activeElement)) await input.click()
  await page.keyboard.insertText(text)
}

test(`9 contacts, 11 medications and 3 people take at most ${MOST_TAPS} taps`, async ({ phone }) => {
  test.slow()
  const { page } = phone
  // The server dates an invitation by the real clock.
  await phone.setClock(Date.now())
  await phone.givePlan()
  await button(page, 'Add the first relative').click()
  await type(page, 'Name', 'Ruth')
  await button(page, 'Save').click()
  const tapsSoFar = await countTaps(page)

  await row(page, 'Directory').click()
  await openNewItem(page)
  for (const name of CONTACTS) {
    await pickContact(page, name)
    await expect(field(page, 'Name')).toHaveValue(new RegExp(name))
    await button(page, 'Save and add another').click()
    await expect(field(page, 'Name')).toHaveValue('')
  }
  await button(page, 'Cancel').click()

  await page.getByRole('tab', { name: 'Medical' }).click()
  await button(page, 'More').click()
  await page.getByRole('dialog').getByRole('button', { name: 'Import a table' }).click()
  await phone.answerPicker(textFile('medications.csv', MEDICATIONS), () => button(page, 'Choose a file').click())
  await button(page, /^Import 11 /).click()
  await expect(page.getByRole('tab', { name: 'Medical' })).toBeVisible()
  await goBack(page)
  await expect(row(page, 'Directory')).toContainText('9 items')
  await expect(row(page, 'Medical Log')).toContainText('11 items')

  await button(page, 'Share').click()
  for (const [name, sections] of Object.entries(HELPERS)) {
    await button(page, 'Invite someone').click()
    await type(page, 'Who is it for?', name)
    for (const section of sections) await page.getByRole('checkbox', { name: section }).click()
    await button(page, 'Send').click()
    if (name === 'Sam') {
      await type(page, 'Your name', 'Anna')
      await button(page, 'Save').click()
    }
    await expect(row(page, name).first()).toBeVisible()
  }
  await expect.poll(() => phone.sentMessages()).toHaveLength(3)

  // The browser shows none of these: allowing contacts, choosing the file, and an app, a person and Send for each message.
  const inSystemScreens = 1 + 1 + 3 * 3
  const taps = (await tapsSoFar()) + inSystemScreens
  test.info().annotations.push({ type: 'taps', description: String(taps) })
  expect(taps).toBeGreaterThan(3 * CONTACTS.length + inSystemScreens)
  expect(taps).toBeLessThanOrEqual(MOST_TAPS)
})
