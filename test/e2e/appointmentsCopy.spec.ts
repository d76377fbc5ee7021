import { expect, test } from './support'
import { COPY_SWITCH, addAppointment, copiesOn, newYork, saveAppointment } from './support/appointments'
import { button, goBack, mentioning, startInSection } from './support/screen'

const CARDIOLOGY = { Title: 'Cardiology', Date: '2027-01-12', Starts: '10:00', Ends: '10:45', Place: 'Harbor Heart' }
const NOTICE = 'Not copied to your phone’s calendar'

test.beforeEach(({ phone }) => startInSection(phone.page, 'Calendar'))

test('acceptance 12: with calendar permission denied, an appointment saves and shows the notice', async ({ phone }) => {
  const { page } = phone
  await phone.setPermission('calendar', 'denyOnAsk')
  await button(page, 'Add an appointment').click()
  await page.getByRole('switch', { name: COPY_SWITCH }).click()
  await button(page, 'Only this appointment').click()
  await expect(page.getByRole('switch', { name: COPY_SWITCH })).toBeChecked()
  await saveAppointment(page, CARDIOLOGY)

  await expect(mentioning(page, 'does not have permission')).toBeInViewport()
  await button(page, 'Open Settings').click()
  await expect.poll(phone.opened).toMatchObject([{ kind: 'settings' }])
  await goBack(page)
  await expect(button(page, /Cardiology/)).toBeVisible()
  await expect(mentioning(page, NOTICE)).toBeVisible()
  expect(await copiesOn(phone)).toEqual([])

  await phone.setPermission('calendar', 'granted')
  await button(page, 'Choose a calendar').click()
  await page.getByRole('radio', { name: 'Personal' }).click()
  await expect.poll(() => copiesOn(phone)).toMatchObject([{ title: 'Cardiology', calendarId: 'personal' }])
  await expect(mentioning(page, NOTICE)).toBeHidden()
})

test('an appointment rings, is copied, follows an edit and a deletion, and survives a reload', async ({ phone }) => {
  const { page } = phone
  const ownEvents = await phone.calendarEvents()
  await addAppointment(page, { ...CARDIOLOGY, Notes: 'Bring the pill list' })
  await expect.poll(phone.scheduledReminders).toMatchObject([{ at: newYork('2027-01-12T09:00') }])
  expect(await phone.permission('calendar')).toBe('undetermined')

  await page.getByRole('switch', { name: COPY_SWITCH }).click()
  await expect(page.getByRole('dialog')).toContainText('outside Tendfold’s encryption')
  await button(page, /All of Ruth’s appointments/).click()
  await page.getByRole('radio', { name: 'Family' }).click()
  await expect(mentioning(page, 'Copied to “Family”')).toBeVisible()
  const span = {
    startAt: newYork('2027-01-12T10:00'),
    endAt: newYork('2027-01-12T10:45'),
    timeZone: 'America/New_York',
  }
  await expect.poll(() => copiesOn(phone)).toMatchObject([{ title: 'Cardiology', location: 'Harbor Heart', span }])
  expect(JSON.stringify(await copiesOn(phone))).not.toMatch(/Ruth|pill/)

  await button(page, 'Edit').click()
  await saveAppointment(page, { Date: '2027-01-13', Starts: '14:00' })
  const moved = { startAt: newYork('2027-01-13T14:00'), endAt: newYork('2027-01-13T14:45') }
  await expect.poll(() => copiesOn(phone)).toMatchObject([{ span: moved }])
  await expect.poll(phone.scheduledReminders).toMatchObject([{ at: newYork('2027-01-13T13:00') }])

  await phone.reload()
  await phone.setClock(newYork('2027-01-13T13:00'))
  await phone.reminderBanner.click()
  await expect(mentioning(page, 'Today · Wednesday, January 13')).toBeVisible()
  await expect(mentioning(page, 'Bring the pill list')).toBeVisible()
  expect(await copiesOn(phone)).toHaveLength(1)

  await button(page, 'Delete appointment').click()
  await page.getByRole('dialog').getByRole('button', { name: 'Delete' }).click()
  await expect.poll(phone.calendarEvents).toEqual(ownEvents)
  await expect.poll(phone.deliveredReminders).toEqual([])
  expect(await phone.scheduledReminders()).toEqual([])
})

test('Settings copy a relative, recover from a calendar that is gone, and take the copies back', async ({ phone }) => {
  const { page } = phone
  const ruth = page.getByRole('switch', { name: 'Copy Ruth’s appointments' })
  await addAppointment(page, CARDIOLOGY)
  await goBack(page, 3)
  await button(page, 'Settings').click()
  await ruth.click()
  await expect(page.getByRole('dialog')).toContainText('outside Tendfold’s encryption')
  await button(page, 'Copy appointments').click()
  await page.getByRole('radio', { name: 'Work' }).click()
  await expect.poll(() => copiesOn(phone)).toMatchObject([{ calendarId: 'work' }])

  await phone.sendToBackground()
  await phone.removeCalendar('work')
  await phone.bringToForeground()
  await expect(mentioning(page, NOTICE)).toBeVisible()
  await button(page, 'Choose a calendar').click()
  await page.getByRole('radio', { name: 'Family' }).click()
  await expect.poll(() => copiesOn(phone)).toMatchObject([{ calendarId: 'family' }])

  await ruth.click()
  await expect.poll(() => copiesOn(phone)).toEqual([])
})

test('a form that is discarded turns no copying on', async ({ phone }) => {
  const { page } = phone
  await addAppointment(page, CARDIOLOGY)
  await button(page, 'Edit').click()
  await page.getByRole('switch', { name: COPY_SWITCH }).click()
  await button(page, /All of Ruth’s appointments/).click()
  await page.getByRole('radio', { name: 'Family' }).click()
  await expect(mentioning(page, 'Goes to “Family” when you save')).toBeVisible()
  await button(page, 'Cancel').click()
  await button(page, 'Discard changes').click()
  await expect(page.getByRole('switch', { name: COPY_SWITCH })).not.toBeChecked()
  expect(await copiesOn(phone)).toEqual([])
})

test('a follow-up to a visit that is kept out stays out, and copies out of reach are said to remain', async ({
  phone,
}) => {
  const { page } = phone
  const copySwitch = page.getByRole('switch', { name: COPY_SWITCH })
  await addAppointment(page, { Title: 'Eye exam', Date: '2027-01-11' })
  await copySwitch.click()
  await button(page, /All of Ruth’s appointments/).click()
  await page.getByRole('radio', { name: 'Family' }).click()
  await goBack(page)
  await addAppointment(page, CARDIOLOGY)
  await copySwitch.click()
  await expect(copySwitch).not.toBeChecked()
  await button(page, /Book a follow-up/).click()
  await saveAppointment(page, { Date: '2027-02-12' })
  await expect.poll(phone.scheduledReminders).toHaveLength(3)
  await expect(copySwitch).not.toBeChecked()
  expect(await copiesOn(phone)).toMatchObject([{ title: 'Eye exam' }])

  await phone.sendToBackground()
  await phone.setPermission('calendar', 'denied')
  await phone.bringToForeground()
  await expect(mentioning(page, 'Old copies remain in your phone’s calendar until')).toBeVisible()
  await button(page, 'Delete appointment').click()
  await expect(page.getByRole('dialog')).toContainText('Old copies remain')
})
