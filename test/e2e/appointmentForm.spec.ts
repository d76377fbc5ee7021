import type { Page } from '@playwright/test'
import { expect, test } from './support'
import { addAppointment, saveAppointment } from './support/appointments'
import { button, field, fillFields, goBack, mentioning, startInSection } from './support/screen'

const pick = (page: Page, name: string | RegExp) => page.getByRole('radio', { name }).click()
const tick = (page: Page, name: string) => page.getByRole('checkbox', { name }).click()

test.beforeEach(({ phone }) => startInSection(phone.page, 'Calendar'))

test('a series starts on its first chosen weekday, and asks which to change', async ({ phone: { page } }) => {
  await addAppointment(page, { Title: 'Dentist', Date: '2027-01-21', Starts: '10:30' })
  await goBack(page)
  await button(page, 'Add an appointment').click()
  await fillFields(page, { Title: 'Therapy', Date: '2027-01-12', Starts: '10:00' })
  await button(page, /^Repeat:/).click()
  await pick(page, 'Weekly')
  await tick(page, 'Tuesday')
  await button(page, 'Save').click()
  await expect(mentioning(page, 'Choose at least one day')).toBeVisible()
  await tick(page, 'Thursday')
  await expect(mentioning(page, 'Overlaps with “Dentist”')).toBeVisible()
  await pick(page, 'After a number of times')
  await saveAppointment(page, { 'Number of times': '3' })
  await expect(mentioning(page, 'Thursday, January 14')).toBeVisible()

  await button(page, 'Edit').click()
  await fillFields(page, { Date: '2027-01-15' })
  await button(page, 'Save').click()
  await expect(page.getByRole('dialog').getByRole('button', { name: /one|following|All/ })).toHaveText([
    /Only this one/,
    /All of them/,
  ])
  await button(page, /All of them/).click()
  await expect(mentioning(page, 'Friday, January 15')).toBeVisible()
  await goBack(page)
  await expect(button(page, /Therapy/)).toHaveCount(3)
})

test('undoing a series’ new day shows the visit on its former day', async ({ phone: { page } }) => {
  await button(page, 'Add an appointment').click()
  await fillFields(page, { Title: 'Dialysis', Date: '2027-01-14', Starts: '08:00' })
  await button(page, /^Repeat:/).click()
  await pick(page, 'Weekly')
  await saveAppointment(page)
  await button(page, 'Edit').click()
  await fillFields(page, { Date: '2027-01-15' })
  await button(page, 'Save').click()
  await button(page, /All of them/).click()
  await expect(mentioning(page, 'Friday, January 15')).toBeVisible()
  await button(page, 'Undo').click()
  await expect(mentioning(page, 'Thursday, January 14')).toBeVisible()
  await expect(mentioning(page, 'No longer in the series')).toHaveCount(0)
})

test('a visit that was put off to the end leaves the repeat alone, and is stopped alone', async ({
  phone: { page },
}) => {
  await button(page, 'Add an appointment').click()
  await fillFields(page, { Title: 'Therapy', Date: '2027-01-12', Starts: '10:00' })
  await button(page, /^Repeat:/).click()
  await pick(page, 'Weekly')
  await pick(page, 'After a number of times')
  await saveAppointment(page, { 'Number of times': '3' })
  await button(page, /^Move/).click()
  await saveAppointment(page, { Date: '2027-02-02' })

  await button(page, 'Edit').click()
  await expect(mentioning(page, 'was moved past others in its series')).toBeVisible()
  await expect(button(page, /^Repeat:/)).toHaveCount(0)
  await button(page, 'Cancel').click()
  await button(page, /^Stop the series from here/).click()
  await button(page, 'Stop the series').click()
  await expect(mentioning(page, 'No longer in the series')).toBeVisible()
  await goBack(page)
  await expect(button(page, /Therapy/)).toHaveCount(2)
})

test('a contact added from the form fills in the place of a stay', async ({ phone: { page } }) => {
  await button(page, 'Add an appointment').click()
  await fillFields(page, { Title: 'Hip surgery', Date: '2027-01-12' })
  await tick(page, 'All day')
  await tick(page, 'Several days')
  await button(page, /^Contact:/).click()
  await button(page, /Add someone new/).click()
  await fillFields(page, { Name: 'Dana Okafor', Address: '12 Harbor Road\nSalem' })
  await button(page, 'Add to the Directory').click()
  await expect(button(page, 'Contact: Dana Okafor')).toBeVisible()
  await expect(field(page, 'Place')).toHaveValue('12 Harbor Road, Salem')
  await saveAppointment(page, { 'End date': '2027-01-15' })
  await expect(mentioning(page, /January 12 – .*January 15/)).toBeVisible()
})

test('a relative’s time zone is found by city, and the form says what changes', async ({ phone: { page } }) => {
  await addAppointment(page, { Title: 'Dentist', Date: '2027-01-21', Starts: '10:00' })
  await goBack(page, 2)
  await button(page, 'Edit profile').click()
  await button(page, /^Time zone: New York/).click()
  await page.getByRole('searchbox').fill('tucson')
  await pick(page, /Phoenix.*\d:\d\d.* now/)
  await expect(mentioning(page, 'stay at the same moment')).toBeVisible()
  await button(page, 'Save').click()
  await button(page, /^Calendar,/).click()
  await button(page, /Dentist/).click()
  await expect(mentioning(page, /8:00\sAM for Ruth/)).toBeVisible()
  await button(page, 'Edit').click()
  await button(page, 'Use Phoenix time').click()
  await saveAppointment(page)
  await expect(mentioning(page, /10:00\sAM for Ruth/)).toBeVisible()
})
