import type { Page } from '@playwright/test'
import { expect, test } from './support'
import { addAppointment, saveAppointment } from './support/appointments'
import { attach, textFile } from './support/attachments'
import { button, field, fillFields, goBack, mentioning, row, shown, startInSection } from './support/screen'

const pick = (page: Page, name: string | RegExp) => page.getByRole('radio', { name }).click()
const tick = (page: Page, name: string) => page.getByRole('checkbox', { name }).click()

async function startSeries(page: Page, day: string, unit = 'Weekly') {
  await button(page, 'Add an appointment').click()
  await fillFields(page, { Title: 'Therapy', Date: day, Starts: '10:00' })
  await button(page, /^Repeat:/).click()
  await pick(page, unit)
}

async function openVisit(page: Page, index: number) {
  await goBack(page)
  await button(page, /Therapy/)
    .nth(index)
    .click()
}

test.beforeEach(({ phone }) => startInSection(phone.page, 'Calendar'))

test('"Does not repeat" on an old series says what goes, keeps the past, and has Undo', async ({ phone: { page } }) => {
  await startSeries(page, '2026-12-14')
  await pick(page, 'After a number of times')
  await saveAppointment(page, { 'Number of times': '8' })
  await button(page, 'Who went?').click()
  await button(page, 'I went').click()
  await field(page, 'Your name').fill('Ben')
  await button(page, 'Save').click()
  await expect(shown(page, 'You went')).toBeVisible()

  await button(page, 'Edit').click()
  await button(page, /^Repeat:/).click()
  await button(page, /^Repeat:/).click()
  await pick(page, 'Does not repeat')
  await button(page, 'Save').click()
  await expect(mentioning(page, 'Remove 4 coming visits?')).toBeVisible()
  await button(page, 'Remove and save').click()
  await expect(mentioning(page, 'Every Monday, 4 times')).toBeVisible()
  await button(page, 'Undo').click()
  await expect(mentioning(page, 'Every Monday, 8 times')).toBeVisible()

  await openVisit(page, 0)
  await button(page, 'Edit').click()
  await button(page, /^Repeat:/).click()
  await field(page, 'Number of times').fill('6')
  await expect(mentioning(page, /Starting on Monday, January 11.*last is on Monday, February 15/)).toBeVisible()
  await saveAppointment(page)
  await expect(mentioning(page, 'Every Monday, 10 times')).toBeVisible()
})

test('a moved visit is asked about, and a file can be for one visit', async ({ phone }) => {
  const { page } = phone
  await startSeries(page, '2027-01-15')
  await saveAppointment(page)
  await openVisit(page, 1)
  await button(page, /^Move/).click()
  await saveAppointment(page, { Date: '2027-01-23' })
  await openVisit(page, 0)
  await button(page, 'Edit').click()
  await fillFields(page, { Starts: '07:30' })
  await button(page, 'Save').click()
  await button(page, /All of them/).click()
  await expect(page.getByRole('dialog')).toContainText(/Jan\w* 23.*10:00/)
  await button(page, 'Give it the new time').click()

  await button(page, 'Edit').click()
  await expect(mentioning(page, 'Copying is on or off for every visit')).toBeVisible()
  await attach(phone, 'PDF or file', textFile('referral.txt', 'Referral'))
  await expect(mentioning(page, 'referral.txt')).toBeVisible()
  await button(page, 'Save').click()
  await button(page, /Only this one/).click()
  await expect(page.getByRole('heading', { name: 'Appointment', exact: true })).toBeVisible()
  await expect(mentioning(page, 'referral.txt')).toBeVisible()
  await openVisit(page, 1)
  await expect(mentioning(page, 'Saturday, January 23')).toBeVisible()
  await expect(shown(page, /^7:30\sAM$/)).toBeVisible()
  await expect(mentioning(page, 'referral.txt')).toHaveCount(0)
})

test('ticked days stay when the date changes, weekly and monthly', async ({ phone: { page } }) => {
  await startSeries(page, '2027-01-12')
  for (const day of ['Thursday', 'Tuesday']) await tick(page, day)
  await saveAppointment(page, { Date: '2027-01-18' })
  await expect(mentioning(page, 'Thursday, January 21')).toBeVisible()
  await goBack(page)
  await startSeries(page, '2027-02-04', 'Monthly')
  await pick(page, 'the first Thursday')
  await tick(page, 'Third Thursday')
  await saveAppointment(page, { Date: '2027-02-08' })
  await expect(mentioning(page, 'Thursday, February 18')).toBeVisible()
  await expect(mentioning(page, 'Every month on the first and third Thursday')).toBeVisible()
})

test('an overlap with another relative’s visit is told, unless one of them is routine', async ({ phone: { page } }) => {
  await addAppointment(page, { Title: 'Dentist', Date: '2027-01-21', Starts: '10:30' })
  await goBack(page, 3)
  await button(page, /^Add a relative/).click()
  await field(page, 'Name').fill('Walter')
  await button(page, 'Save').click()
  await row(page, 'Calendar').click()
  await startSeries(page, '2027-01-14')
  await expect(mentioning(page, 'Overlaps with Ruth’s “Dentist”')).toBeVisible()
  await page.getByRole('switch', { name: /^Routine/ }).click()
  await expect(mentioning(page, 'Overlaps with')).toHaveCount(0)
  await saveAppointment(page)
  await expect(shown(page, 'Routine')).toBeVisible()
})

test('a double tap on “I’ll take Ruth” still asks for the name', async ({ phone: { page } }) => {
  await addAppointment(page, { Title: 'Dentist', Date: '2027-01-21', Starts: '10:30' })
  await button(page, 'Who is going?').click()
  await button(page, 'Needs a ride').click()
  await button(page, 'I’ll take Ruth').dblclick()
  await field(page, 'Your name').fill('Anna')
  await button(page, 'Save').click()
  await expect(shown(page, 'You are going')).toBeVisible()
  await expect(page.getByRole('dialog')).toHaveCount(0)
})
