import { expect, test } from './support'
import { pickContact } from './support/contacts'
import { openNewItem, saveItem } from './support/items'
import { button, field, fillFields, mentioning, row, startInSection } from './support/screen'

test('a contact comes from the phone with its numbers, and a call asks which', async ({ phone }) => {
  const { page } = phone
  await startInSection(page, 'Directory')
  await openNewItem(page)
  await fillFields(page, { Notes: 'Tuesdays' })
  await pickContact(page, 'Corner Pharmacy')
  await pickContact(page, 'Choose no one')
  await expect(field(page, 'Name')).toHaveValue('Corner Pharmacy')
  await pickContact(page, 'Dr. Priya Mehta')
  await expect(field(page, 'Address')).toHaveValue('')
  await expect(field(page, 'Notes')).toHaveValue('Tuesdays')
  await button(page, 'Remove number 2').click()
  await expect(field(page, 'Label for phone 2')).toHaveValue('Work fax')
  await button(page, 'Add another number').click()
  await field(page, 'Label for phone 3').pressSequentially('After hours')
  await button(page, 'Save').click()
  await expect(page.getByRole('alert')).toHaveText([/Enter a phone number/])
  await saveItem(page, { 'Phone 3': '555-010-0125' })

  await button(page, /^Call /)
    .first()
    .click()
  await page
    .getByRole('dialog')
    .getByRole('button', { name: /^Work: / })
    .click()
  await button(page, /^Text /).click()
  await expect.poll(phone.opened).toMatchObject([{ target: 'tel:5550100123,,3' }, { target: 'sms:5550100125' }])
})

test('with contacts denied the form still works, and goes on to the next', async ({ phone }) => {
  const { page } = phone
  await phone.setPermission('contacts', 'denyOnAsk')
  await startInSection(page, 'Directory')
  await openNewItem(page)
  await button(page, 'Choose from my contacts').click()
  await expect(button(page, 'Open Settings')).toBeVisible()
  await button(page, 'Save and add another').click()
  await expect(page.getByRole('alert')).toHaveText([/Enter the name/])
  await fillFields(page, { Name: 'Dana', Phone: '555-010-0100' })
  await button(page, 'Save and add another').evaluate((save: HTMLElement) => [save.click(), save.click()])
  await expect(field(page, 'Phone')).toHaveValue('')
  await fillFields(page, { Name: 'Omar' })
  await button(page, 'Save and add another').click()
  await expect(field(page, 'Name')).toHaveValue('')
  await button(page, 'Cancel').click()
  for (const name of ['Dana', 'Omar']) await expect(row(page, name)).toHaveCount(1)
})

test('an appointment takes its contact from the phone, and the next starts blank', async ({ phone: { page } }) => {
  await startInSection(page, 'Calendar')
  await button(page, /^Add an? /)
    .first()
    .click()
  await fillFields(page, { Title: 'Cardiology' })
  await button(page, /^Contact:/).click()
  await button(page, /^Add someone new/).click()
  await pickContact(page, 'Dr. Priya Mehta')
  await expect(field(page, 'Email')).toHaveValue('mehta@riverside.example')
  await button(page, 'Add to the Directory').click()
  await expect(button(page, /^Contact:/)).toContainText('Dr. Priya Mehta')
  await button(page, 'Save and add another').click()
  await expect(field(page, 'Title')).toHaveValue('')
  await button(page, 'Cancel').click()
  await expect(mentioning(page, 'Cardiology')).toHaveCount(1)
})
