import { expect, test } from './support'
import { addAppointment, newYork, openCalendar, saveAppointment } from './support/appointments'
import { button, goBack, mentioning, startInSection } from './support/screen'

const THERAPY = { Title: 'Physical therapy', Date: '2027-01-12', Starts: '10:00' }

test.beforeEach(({ phone }) => startInSection(phone.page, 'Calendar'))

test('acceptance 8: an appointment 5 minutes away rings as "Upcoming appointment", with no name', async ({ phone }) => {
  await phone.setClock(newYork('2027-01-08T09:00'))
  expect(await phone.permission('notifications')).toBe('undetermined')
  await addAppointment(phone.page, { Title: 'Cardiology', Date: '2027-01-08', Starts: '09:05' })

  await expect(phone.reminderBanner).toContainText('Upcoming appointment')
  const rung = await phone.deliveredReminders()
  expect(rung).toMatchObject([{ title: 'Upcoming appointment' }])
  expect(JSON.stringify(rung)).not.toMatch(/Ruth|Cardiology/)
})

test('an appointment takes up to three reminders, from presets or typed in', async ({ phone }) => {
  const { page } = phone
  await button(page, 'Add an appointment').click()
  await button(page, 'Add a reminder').click()
  await button(page, '1 day before').click()
  await button(page, 'Add a reminder').click()
  await button(page, 'Another time…').click()
  await page.getByLabel('How long before').fill('8')
  await page.getByRole('radio', { name: 'Days' }).click()
  await button(page, 'Done').click()
  await expect(page.getByRole('alert')).toContainText('up to 7 days before')
  await page.getByRole('radio', { name: 'Minutes' }).click()
  await button(page, 'Done').click()
  await expect(mentioning(page, 'Three reminders is the most')).toBeVisible()
  await expect(button(page, 'Add a reminder')).toBeHidden()
  await saveAppointment(page, THERAPY)

  await expect(mentioning(page, '1 day before, 1 hour before and 8 minutes before')).toBeVisible()
  await expect
    .poll(async () => (await phone.scheduledReminders()).map(({ at }) => at))
    .toEqual(['2027-01-11T10:00', '2027-01-12T09:00', '2027-01-12T09:52'].map(newYork))
})

test('the Calendar says when reminders cannot ring, until that is put right', async ({ phone }) => {
  const { page } = phone
  await phone.setPermission('notifications', 'denyOnAsk')
  await addAppointment(page, THERAPY)
  await goBack(page)
  await expect(mentioning(page, 'Reminders cannot ring')).toBeVisible()
  await button(page, 'Open Settings').click()
  await expect.poll(phone.opened).toMatchObject([{ kind: 'settings' }])

  await phone.setPermission('notifications', 'allowOnAsk')
  await button(page, 'Allow reminders').click()
  await expect(mentioning(page, 'Reminders cannot ring')).toBeHidden()
  expect(await phone.scheduledReminders()).toHaveLength(1)
})

test('a reminder tapped while the app is closed opens its appointment', async ({ phone }) => {
  await addAppointment(phone.page, { Title: 'Cardiology', Date: '2027-01-08', Starts: '09:45' })
  await expect.poll(phone.deliveredReminders).toHaveLength(1)
  await goBack(phone.page, 3)
  await phone.launchFromReminder((await phone.deliveredReminders())[0]!.id)
  await expect(phone.page.getByRole('heading', { name: 'Cardiology' })).toBeVisible()
})

test('Settings name the reminders already set, and give new appointments their reminder', async ({ phone }) => {
  const { page } = phone
  await addAppointment(page, THERAPY)
  await goBack(page, 3)
  await button(page, 'Settings').click()
  await page.getByRole('switch', { name: 'Show names in reminders' }).click()
  await expect.poll(phone.scheduledReminders).toMatchObject([{ title: 'Physical therapy – Ruth' }])

  await button(page, /Default reminder/).click()
  await page.getByRole('radio', { name: '2 hours before' }).click()
  await expect(button(page, /Default reminder/)).toContainText('2 hours before')
  await goBack(page)
  await button(page, /^Ruth/).click()
  await openCalendar(page)
  await addAppointment(page, { Title: 'Eye exam', Date: '2027-01-14' })
  await expect(mentioning(page, '2 hours before')).toBeVisible()
})

test('the form says that own reminders replace the family’s, and can go back to those', async ({ phone }) => {
  const { page } = phone
  await addAppointment(page, THERAPY)
  await button(page, /Reminders on this phone/).click()
  await button(page, 'Mute on this phone').click()
  await button(page, 'Done').click()
  await button(page, 'Edit').click()
  await button(page, 'Add a reminder').click()
  await button(page, '1 day before').click()
  await expect(mentioning(page, 'These do not ring for you')).toBeVisible()
  await button(page, 'Use the family’s reminders').click()
  await expect(mentioning(page, 'These do not ring for you')).toBeHidden()
  await saveAppointment(page)
  await expect
    .poll(async () => (await phone.scheduledReminders()).map(({ at }) => at))
    .toEqual(['2027-01-11T10:00', '2027-01-12T09:00'].map(newYork))
})
