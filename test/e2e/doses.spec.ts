import { expect, test, type Phone } from './support'
import { pick, saveDoseForm, tickBox } from './support/doses'
import { addItem, openNewItem, saveItem } from './support/items'
import { button, field, fillFields, goBack, heading, mentioning, row, shown, startInSection } from './support/screen'
import { share } from './support/sharing'

async function openSample(phone: Phone) {
  await phone.loadSampleFamily()
  await button(phone.page, /^Ruth/).click()
  await row(phone.page, 'Medical Log').click()
  await pick(phone.page, 'Medications')
  return phone.page
}

test('a change, a correction, a stop and a resume each keep what came before', async ({ phone }) => {
  const page = await openSample(phone)
  await row(page, 'Lisinopril').click()
  await button(page, 'Change dose').click()
  await expect(field(page, 'Morning amount')).toHaveValue('')
  await fillFields(page, { Dose: '200 mg', 'Morning amount': '1/' })
  await button(page, 'Save').click()
  await expect(mentioning(page, 'Choose when today this starts.')).toBeVisible()
  await expect(mentioning(page, 'Enter an amount such as')).toBeVisible()
  await pick(page, 'Morning')
  await fillFields(page, { 'Morning amount': '' })
  await button(page, 'Save').click()
  await button(page, 'Enter the amount').click()
  await saveItem(page, { 'Morning amount': '½ tablet' })

  await button(page, 'Correct a mistake').click()
  await row(page, '200 mg').click()
  await saveItem(page, { Dose: '20 mg' })
  await expect(shown(page, '20 mg · Morning: ½ tablet')).toBeVisible()
  await expect(shown(page, 'From today · Entered by you')).toBeVisible()
  await expect(shown(page, 'Changed')).toBeVisible()

  await saveDoseForm(page, 'Stop')
  await expect(shown(page, 'Stopped')).toBeVisible()
  await button(page, 'Undo').click()
  await expect(shown(page, 'Active')).toBeVisible()

  await phone.setClock('2027-01-20T09:00:00-05:00')
  await saveDoseForm(page, 'Stop', { 'Last day taken': '2027-01-12', Reason: 'Cough' }, 'On a date')
  await button(page, 'Resume').click()
  await fillFields(page, { From: '2027-01-10' })
  await button(page, 'Save').click()
  await expect(mentioning(page, 'It had not been stopped by that day')).toBeVisible()
  await saveItem(page, { From: '2027-01-18' })
  await expect(shown(page, /^(\d+ mg|Not taken) · /)).toHaveText([/^20 mg/, /Cough/, /^20 mg/, /^10 mg/, /^5 mg/])

  await button(page, 'Correct a mistake').click()
  await row(page, 'Cough').click()
  await button(page, 'Remove this stop').click()
  await expect(shown(page, /^(\d+ mg|Not taken) · /)).toHaveText([/^20 mg/, /^10 mg/, /^5 mg/])
})

test('a new medication has amounts by weekday, a doctor, and a dose planned for later', async ({ phone: { page } }) => {
  await startInSection(page, 'Medical Log')
  await openNewItem(page, 'Medication')
  await button(page, /^Prescribed by/).click()
  await button(page, /Add someone new/).click()
  await page.getByRole('dialog').getByLabel('Name').fill('Priya Raman, MD')
  await button(page, 'Add to the Directory').click()
  await tickBox(page, 'Evening')
  await fillFields(page, { Name: 'Warfarin', Dose: '2.5 mg', 'Evening amount': '1' })
  await tickBox(page, 'Evening: Differs by weekday')
  await tickBox(page, 'Evening: Sunday')
  await saveItem(page, { 'Evening amount on Tuesday': '½' })
  await expect(shown(page, 'Evening: 1 on Mon, Wed, Thu, Fri, Sat; ½ on Tue')).toBeVisible()
  await expect(row(page, 'Priya Raman, MD')).toContainText('Doctor')
  await goBack(page)

  await addItem(page, { Name: 'Prednisone', Dose: '40 mg', 'Start date': '2027-01-18' }, 'Medication')
  await expect(shown(page, 'Starts January 18')).toBeVisible()
  await saveDoseForm(page, 'Change dose', { From: '2027-01-28', Dose: '10 mg' })
  await button(page, 'Change dose').click()
  await fillFields(page, { From: '2027-01-23', Dose: '20 mg' })
  await button(page, 'Save').click()
  await button(page, 'Keep them').click()
  await expect(heading(page, 'Prednisone 40 mg')).toBeVisible()
  await expect(shown(page, '20 mg from January 23')).toBeVisible()
  await expect(shown(page, /^\d+ mg$/)).toHaveText(['10 mg', '20 mg', '40 mg'])
})

test('the grid sets times, search finds today’s, and a refill moves its date', async ({ phone }) => {
  const page = await openSample(phone)
  await button(page, 'Set the times of all medications').click()
  for (const cell of ['Vitamin D3: Morning', 'Lisinopril: Morning', 'Lisinopril: Bedtime']) await tickBox(page, cell)
  await expect(mentioning(page, 'These times start tomorrow')).toHaveCount(1)
  await button(page, 'Save').click()
  await page.getByRole('searchbox').fill('morning')
  await expect(row(page, 'Morning')).toHaveText([/Apixaban/, /Furosemide/, /Lisinopril/, /Vitamin D3/])
  await phone.setClock('2027-01-09T09:00:00-05:00')
  await expect(row(page, 'Lisinopril')).toBeHidden()

  await row(page, 'Furosemide 60 mg').click()
  await expect(button(page, 'Call Corner Drug')).toBeVisible()
  await saveDoseForm(page, 'Refilled', { 'Runs out on': '2027-02-09' })
  await expect(shown(page, 'Runs out February 9')).toBeVisible()
  await expect(shown(page, 'Rx 0061234 · Refilled today')).toBeVisible()
})

test('two people’s different doses are marked as disputed until one is chosen', async ({ phone: anna, openPhone }) => {
  const sam = await openPhone('sam')
  await startInSection(anna.page, 'Medical Log')
  await addItem(anna.page, { Name: 'Warfarin', Dose: '5 mg' }, 'Medication')
  await share(anna, sam, 'medical', 'editor')
  await button(sam.page, /^Ruth/).click()
  await row(sam.page, 'Medical Log').click()
  await row(sam.page, 'Warfarin').click()

  await sam.setOffline(true)
  await saveDoseForm(anna.page, 'Change dose', { Dose: '2.5 mg' })
  await anna.sync()
  for (const phone of [anna, sam]) await phone.setClock('2027-01-08T10:00:00-05:00')
  await saveDoseForm(sam.page, 'Change dose', { Dose: '4 mg' })
  await sam.setOffline(false)
  for (const phone of [sam, anna]) {
    await phone.sync()
    await expect(shown(phone.page, 'Dose disputed')).toBeVisible()
  }
  await button(anna.page, 'Use this version').click()
  for (const phone of [anna, sam]) {
    await phone.sync()
    await expect(heading(phone.page, 'Warfarin 2.5 mg')).toBeVisible()
    await expect(shown(phone.page, 'Dose disputed')).toBeHidden()
  }

  // Changes from different days merge with no conflict copy, and the later one would bring back the old dose.
  await sam.setOffline(true)
  await saveDoseForm(anna.page, 'Change dose', { From: '2027-01-11', Dose: '1 mg' })
  await anna.sync()
  await saveDoseForm(sam.page, 'Change dose', { From: '2027-01-12', Schedule: 'With food' })
  await sam.setOffline(false)
  await sam.sync()
  await expect(mentioning(sam.page, /1 mg · From January 11\s2\.5 mg · With food · From January 12/)).toBeVisible()
  await expect(mentioning(sam.page, 'Today to January 10')).toBeVisible()
  await button(sam.page, 'This is right').click()
  await expect(shown(sam.page, 'Dose disputed')).toBeHidden()
})
