import { expect, samplePdf, test, type Phone } from './support'
import { addAppointment, saveAppointment } from './support/appointments'
import { button, fillFields, goBack, mentioning, startInSection } from './support/screen'

test.beforeEach(({ phone }) => startInSection(phone.page, 'Calendar'))

test('the form says what is wrong, keeps what was typed, and saves once', async ({ phone: { page } }) => {
  await button(page, 'Add an appointment').click()
  await fillFields(page, { Date: '2027-01-12', Starts: '21:00', Ends: '06:00', Place: 'Sleep center' })
  await button(page, 'Save').click()
  await expect(page.getByRole('alert')).toHaveText([/Say what the appointment is for/, /cannot end before it starts/])

  await fillFields(page, { Title: 'Sleep study', 'End date': '2027-01-13' })
  await button(page, 'Save').evaluate((save: HTMLElement) => [save.click(), save.click()])
  await expect(mentioning(page, /9:00\sPM – Wednesday 6:00\sAM/)).toBeVisible()
  await goBack(page)
  await expect(button(page, /Sleep study.*Sleep center/)).toHaveCount(1)
})

test('an appointment saved offline waits to sync', async ({ phone }) => {
  await phone.setOffline(true)
  await addAppointment(phone.page, { Title: 'Eye exam', Date: '2027-01-14' })
  await goBack(phone.page)
  await expect(button(phone.page, /Eye exam/)).toContainText('Waiting to sync')
  await phone.setOffline(false)
  await phone.sendToBackground()
  await phone.bringToForeground()
  await expect(button(phone.page, /Eye exam/)).not.toContainText('Waiting to sync')
})

/** Leaves a half-filled form behind the same appointment, opened from its reminder. */
async function interruptAnEdit(phone: Phone) {
  await addAppointment(phone.page, { Title: 'Cardiology', Date: '2027-01-08', Starts: '09:45' })
  await expect.poll(phone.deliveredReminders).toHaveLength(1)
  await button(phone.page, 'Edit').click()
  await fillFields(phone.page, { Place: 'Harbor Heart' })
  await phone.tapReminder((await phone.deliveredReminders())[0]!.id)
}

test('a change made while the form was open stays, or becomes a conflict copy', async ({ phone }) => {
  const { page } = phone
  await interruptAnEdit(phone)
  await button(page, 'Edit').click()
  await saveAppointment(page, { Date: '2027-01-12', Place: 'Annex' })
  await goBack(page)
  await saveAppointment(page)
  await expect(mentioning(page, 'Tuesday, January 12')).toBeVisible()

  const note = page.getByRole('group', { name: 'Conflict copy' })
  await expect(mentioning(page, 'Harbor Heart')).toBeVisible()
  await expect(note).toContainText(/Place.*Annex/)
  await button(page, 'Use this version').click()
  await expect(note).toBeHidden()
  await expect(mentioning(page, 'Annex')).toBeVisible()
})

test('a form whose appointment was deleted meanwhile saves it as new', async ({ phone }) => {
  const { page } = phone
  await interruptAnEdit(phone)
  await button(page, 'Delete appointment').click()
  await button(page, 'Delete').click()
  await expect(mentioning(page, 'This was deleted')).toBeVisible()
  await saveAppointment(page)
  await goBack(page)
  await expect(button(page, /Cardiology/)).toHaveText([/Harbor Heart/])
})

test('an appointment keeps its contact and its attachment', async ({ phone }) => {
  const { page } = phone
  await page.getByRole('tab', { name: /People|Directory/ }).click()
  await button(page, 'Add a contact').click()
  await page.getByRole('textbox', { name: 'Name', exact: true }).fill('Dana Okafor')
  await button(page, 'Save').click()
  await goBack(page)
  await page.getByRole('tab', { name: 'Calendar' }).click()

  await button(page, 'Add an appointment').click()
  await button(page, /^Contact:/).click()
  await page.getByRole('radio', { name: 'Dana Okafor' }).click()
  await button(page, 'Attach').click()
  await phone.answerPicker(await samplePdf({ name: 'Referral.pdf' }), () => button(page, /PDF/).last().click())
  await expect(mentioning(page, /Referral/)).toBeVisible()
  await saveAppointment(page, { Title: 'Physical therapy' })
  await expect(button(page, /Dana Okafor/).first()).toBeVisible()
  await expect(mentioning(page, /Referral/)).toBeVisible()
})
