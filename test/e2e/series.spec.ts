import { expect, test } from './support'
import { copiesOn, COPY_SWITCH, newYork, saveAppointment } from './support/appointments'
import { button, field, fillFields, goBack, mentioning, shown, startInSection } from './support/screen'
import { writeVisitNotes } from './support/visits'

const HOUR_MS = 3_600_000

test('reminders and the device calendar follow a thrice-weekly series through every step', async ({ phone }) => {
  const { page } = phone

  /** Each start is a day of January and a time in New York. */
  async function expectVisits(...starts: string[]) {
    const instants = starts.map((start) => newYork(`2027-01-${start}`))
    const ringing = async () => (await phone.scheduledReminders()).map(({ at }) => at + HOUR_MS).sort()
    const copied = async () => (await copiesOn(phone)).map(({ span }) => !span.allDay && span.startAt).sort()
    await expect.poll(ringing).toEqual(instants)
    await expect.poll(copied).toEqual(instants)
  }

  async function openVisitOn(day: number) {
    await goBack(page)
    await page.getByRole('radio', { name: 'Month' }).click()
    await page
      .getByLabel(new RegExp(`January ${day}\\b`))
      .filter({ visible: true })
      .click()
    await button(page, /Dialysis/).click()
  }

  await startInSection(page, 'Calendar')
  await button(page, 'Add an appointment').click()
  await fillFields(page, { Title: 'Dialysis', Date: '2027-01-11', Starts: '07:00' })
  await button(page, /^Repeat:/).click()
  await page.getByRole('radio', { name: 'Weekly' }).click()
  for (const name of ['Wednesday', 'Friday']) await page.getByRole('checkbox', { name }).click()
  await page.getByRole('radio', { name: 'After a number of times' }).click()
  await saveAppointment(page, { 'Number of times': '6' })
  await expect(mentioning(page, /Every Monday, Wednesday and Friday/)).toBeVisible()
  await page.getByRole('switch', { name: COPY_SWITCH }).click()
  await button(page, /All of Ruth’s appointments/).click()
  await page.getByRole('radio', { name: 'Family' }).click()
  await expectVisits('11T07:00', '13T07:00', '15T07:00', '18T07:00', '20T07:00', '22T07:00')

  await openVisitOn(13)
  await button(page, /Move to another time/).click()
  await saveAppointment(page, { Date: '2027-01-14', Starts: '13:30' })
  await expectVisits('11T07:00', '14T13:30', '15T07:00', '18T07:00', '20T07:00', '22T07:00')

  await openVisitOn(18)
  await button(page, /Skip this visit/).click()
  const remaining = ['11T07:00', '14T13:30', '15T07:00', '20T07:00', '22T07:00']
  await expectVisits(...remaining)
  const copies = await copiesOn(phone)

  await openVisitOn(15)
  await button(page, 'Who is going?').click()
  await button(page, 'Needs a ride').click()
  await button(page, 'I’ll take Ruth').click()
  await field(page, 'Your name').fill('Anna')
  await button(page, 'Save').click()
  await expect(shown(page, 'You are going')).toBeVisible()
  await phone.sync()
  await expectVisits(...remaining)

  await writeVisitNotes(page, 'Blood pressure dipped in the last hour.')
  await phone.reload()
  await phone.sync()
  await expectVisits(...remaining)
  expect(await copiesOn(phone)).toEqual(copies)
})
