import { expect, samplePdf, test, type Phone } from './support'
import { newYork, saveAppointment } from './support/appointments'
import { button, field, goBack, heading, mentioning, row, shown } from './support/screen'
import { share } from './support/sharing'
import { addQuestions, bookTherapy, nameDriver, openNextVisit, writeVisitNotes } from './support/visits'

test.beforeEach(async ({ phone }) => {
  await bookTherapy(phone)
  await openNextVisit(phone.page)
})

/** Each time is a day of January and a time in New York, such as "12T09:00". */
const expectRinging = (phone: Phone, ...times: string[]) =>
  expect
    .poll(async () => (await phone.scheduledReminders()).map(({ at }) => at).sort())
    .toEqual(times.map((time) => newYork(`2027-01-${time}`)))

test('a ride is taken, handed over and given up, and the name is asked for once', async ({ phone: { page } }) => {
  await button(page, 'I’ll take Ruth').click()
  await button(page, 'Close').click()
  await button(page, 'I’ll take Ruth').click()
  await field(page, 'Your name').fill(' Anna ')
  await button(page, 'Save').click()
  await expect(shown(page, 'You are going')).toBeVisible()

  await button(page, 'Change who is going').click()
  await button(page, 'I can’t go after all').click()
  await button(page, 'I’ll take Ruth').click()
  await button(page, 'Change who is going').click()
  await nameDriver(page, 'Sam')
  await expect(shown(page, 'Sam is going')).toBeVisible()

  await goBack(page)
  await row(page, 'Physical therapy').last().click()
  await button(page, 'Ride not needed').click()
  await button(page, 'Who is going?').click()
  await button(page, 'Needs a ride').click()
  await button(page, 'Someone else').click()
  await button(page, 'Sam').click()
  await expect(shown(page, 'Sam is going')).toBeVisible()
})

test('an appointment says whose it is, which its reminder does not', async ({ phone: { page } }) => {
  await expect(shown(page, 'Ruth')).toBeVisible()
})

test('one tap calls the contact or opens the place', async ({ phone }) => {
  await button(phone.page, 'Call Dana Okafor').click()
  await row(phone.page, 'Open in maps').click()
  await expect.poll(phone.opened).toEqual([
    { kind: 'url', target: 'tel:5550100142,3' },
    { kind: 'maps', target: 'Lakeside Rehab, 41 Shore Road' },
  ])
})

test('questions are added in a run, ticked, corrected and removed, and none is lost unasked', async ({
  phone: { page },
}) => {
  const questions = page.getByRole('checkbox')
  await addQuestions(page, 'Walker hieght?', 'Stairs?', 'Ice or heat?')
  await expect(questions).toHaveText([/Walker/, /Stairs/, /Ice/])
  await questions.nth(1).click()
  await expect(shown(page, '1 of 3 asked')).toBeVisible()

  await button(page, /^Correct or remove: Walker/).click()
  await field(page, 'Question').fill('Walker height?')
  await button(page, 'Save').click()
  await button(page, /^Correct or remove: Stairs/).click()
  await button(page, 'Remove this question').click()
  await expect(questions).toHaveText([/Walker height/, /Ice/])
  await button(page, 'Undo').click()
  await expect(page.getByRole('checkbox', { name: 'Stairs?' })).toBeChecked()

  await field(page, 'Add a question').fill('Can she dri')
  await goBack(page)
  await button(page, 'Keep editing').click()
  await expect(field(page, 'Add a question')).toHaveValue('Can she dri')
})

test('moving, skipping and cancelling say so, change the reminders, and can be taken back', async ({ phone }) => {
  const { page } = phone
  await button(page, 'Allow reminders').click()
  await row(page, 'Skip this visit').click()
  await expect(shown(page, 'Skipped')).toBeInViewport()
  await expectRinging(phone, '19T09:00', '26T09:00')
  await button(page, 'Undo').click()

  await row(page, 'Move to another time').click()
  await saveAppointment(page, { Date: '2027-01-14' })
  await expect(mentioning(page, /From Tuesday, January 12/)).toBeInViewport()
  await expectRinging(phone, '14T09:00', '19T09:00', '26T09:00')

  await row(page, 'Cancel this visit').click()
  await expect(shown(page, 'Cancelled')).toBeInViewport()
  await expectRinging(phone, '19T09:00', '26T09:00')
  await button(page, 'Put it back').click()
  await button(page, 'Move it back').click()
  await expectRinging(phone, '12T09:00', '19T09:00', '26T09:00')
})

test('deleting a series offers to stop it, which keeps notes and files', async ({ phone }) => {
  const { page } = phone
  await writeVisitNotes(page, 'Ice twice a day.')
  await button(page, 'Attach').click()
  await phone.answerPicker(await samplePdf({ name: 'Exercises.pdf' }), () => button(page, /PDF/).last().click())
  await expect(mentioning(page, /Exercises/)).toBeVisible()
  await row(page, 'Stop the series from here').click()
  await button(page, 'Stop the series').click()
  await button(page, 'Undo').click()
  await expect(button(page, 'I’ll take Ruth')).toBeVisible()

  await button(page, 'Delete the whole series').click()
  await expect(page.getByRole('dialog')).toContainText('with all visit notes')
  await button(page, 'Stop the series instead').click()
  await goBack(page)
  await expect(row(page, 'Physical therapy')).toHaveCount(1)
  await row(page, 'Physical therapy').click()
  await expect(shown(page, 'No longer in the series')).toBeVisible()
  await expect(shown(page, 'Ice twice a day.')).toBeVisible()
  await expect(mentioning(page, /Exercises/)).toBeVisible()
})

test('two people who arrange the same ride and write notes offline both find out', async ({ phone, openPhone }) => {
  await phone.sync()
  const tablet = await openPhone('tablet', { sameAccountAs: phone, timeZone: 'America/Los_Angeles' })
  await tablet.sync()
  await openNextVisit(tablet.page)
  await expect(mentioning(tablet.page, /7:00.*your time/)).toBeVisible()
  for (const [device, name] of [
    [phone, 'Anna'],
    [tablet, 'Sam'],
  ] as const) {
    await device.setOffline(true)
    await nameDriver(device.page, name)
    await writeVisitNotes(device.page, `Notes by ${name}`)
  }
  await goBack(tablet.page)
  for (const device of [phone, tablet, phone]) {
    await device.setOffline(false)
    await device.sync()
  }

  await button(tablet.page, 'Open the appointment').click()
  for (const { page } of [phone, tablet]) {
    await expect(heading(page, 'Two answers to who is going')).toBeVisible()
    for (const words of ['Anna is going', 'Sam is going']) await expect(shown(page, words)).toBeVisible()
  }
  await button(phone.page, 'Keep both').click()
  await expect(mentioning(phone.page, /Notes by \w+\s+Notes by \w+/)).toBeVisible()
})

test('a viewer is led to allow reminders, sets their own, and can change nothing else', async ({
  phone: owner,
  openPhone,
}) => {
  await addQuestions(owner.page, 'Stairs?')
  await writeVisitNotes(owner.page, 'Ice twice a day.')
  const phone = await openPhone('sam')
  const { page } = phone
  await share(owner, phone, 'calendar')
  await page.getByRole('dialog').getByRole('button', { name: 'Allow reminders' }).click()
  await openNextVisit(page)
  await expectRinging(phone, '12T09:00', '19T09:00', '26T09:00')
  await expect(page.getByRole('button').filter({ hasText: /\w/ })).toHaveText([/Lakeside/, /1 hour before/])
  await expect(page.getByRole('checkbox').or(page.getByRole('textbox'))).toHaveCount(0)
  await expect(shown(page, 'Stairs?')).toBeVisible()

  await row(page, 'Reminders on this phone').click()
  await button(page, 'Mute on this phone').click()
  await expectRinging(phone)
  await button(page, 'Add a reminder').click()
  await button(page, '2 hours before').click()
  await expectRinging(phone, '12T08:00', '19T08:00', '26T08:00')
  await button(page, 'Done').click()
  await row(page, 'Your own, on this phone only').click()
  await row(page, 'Use the family’s reminders').click()
  await expectRinging(phone, '12T09:00', '19T09:00', '26T09:00')
})

test('a phone that needs leave to ring on time is led to that setting, once', async ({ phone }) => {
  const { page } = phone
  await phone.withServices(({ notifier, outside }) => void (notifier.openExactAlarmSettings = outside.openSettings))
  await button(page, 'Allow reminders').click()
  await expect(page.getByRole('dialog')).toContainText('Alarms & reminders')
  await button(page, 'Open Settings').click()
  await expect.poll(phone.opened).toMatchObject([{ kind: 'settings' }])
  await row(page, 'Reminders on this phone').click()
  await button(page, 'Done').click()
  await phone.sync()
  await expect(page.getByRole('dialog')).toBeHidden()
})

test('a follow-up keeps the place, and moving it can be undone', async ({ phone: { page } }) => {
  await row(page, 'Book a follow-up').click()
  await saveAppointment(page, { Date: '2027-02-09' })
  await expect(row(page, 'Lakeside Rehab')).toBeVisible()
  await expect(row(page, 'Skip this visit')).toBeHidden()
  await row(page, 'Move to another time').click()
  await saveAppointment(page, { Date: '2027-02-11' })
  await expect(mentioning(page, 'Moved from February 9')).toBeVisible()
  await button(page, 'Undo').click()
  await expect(shown(page, 'Tuesday, February 9')).toBeVisible()
})

test('a half-typed question is handed back when its appointment is deleted elsewhere', async ({ phone }) => {
  await field(phone.page, 'Add a question').fill('Can she drive')
  await phone.withVault((vault) => {
    const entries = Object.values(vault.store.getState().contents).flatMap((content) => [...content.entries.values()])
    const item = entries.find(({ type }) => type === 'appointment')!
    return vault.save(item.sectionId, [{ op: 'delete', item }])
  })
  await expect(phone.page.getByRole('dialog')).toContainText('Can she drive')
})
