import { calendar, event, largeCalendar, local } from '../../packages/core/src/ics/__tests__/files'
import { expect, samplePdf, test, type Phone } from './support'
import { textFile } from './support/attachments'
import { button, heading, mentioning, row, shown, startInSection } from './support/screen'

const cardiology = (start: string) => event(local('DTSTART', start), 'DURATION:PT45M', 'LOCATION:Lakeside Clinic')
const others = [
  event('UID:dentist', 'SUMMARY:Dentist', local('DTSTART', '20270114T0900')),
  event('UID:flu', 'SUMMARY:Flu shot', local('DTSTART', '20261002T0900')),
  event('UID:drops', 'SUMMARY:Eye drops', local('DTSTART', '20270111T0800'), 'RRULE:FREQ=HOURLY;INTERVAL=4'),
]
const tick = ({ page }: Phone, title: string) => page.getByRole('checkbox').filter({ hasText: title })

async function openFile(phone: Phone, text: string) {
  await button(phone.page, 'More').click()
  await button(phone.page, 'Import a calendar file').click()
  await phone.answerPicker(textFile('visits.ics', text), () => button(phone.page, 'Choose a file').click())
}

test.beforeEach(({ phone }) => startInSection(phone.page, 'Calendar'))

test('a file is previewed, only what is chosen is saved, and a newer file updates it', async ({ phone }) => {
  const { page } = phone
  await openFile(phone, calendar(cardiology('20270112T1000'), ...others))
  await expect(tick(phone, 'Cardiology')).toContainText('Tuesday, January 12')
  await expect(tick(phone, 'Flu shot')).not.toBeChecked()
  await expect(mentioning(page, 'more than once a day')).toBeVisible()
  await expect(button(page, 'Import 2 appointments')).toBeVisible()
  expect(await phone.scheduledReminders()).toEqual([])

  await tick(phone, 'Dentist').click()
  await button(page, 'Import 1 appointment').click()
  await expect(row(page, 'Cardiology')).toContainText('10:00')
  await expect(row(page, 'Dentist')).toHaveCount(0)
  await expect.poll(() => phone.scheduledReminders()).toHaveLength(1)

  await openFile(phone, calendar(cardiology('20270113T1430')))
  await expect(heading(page, 'Changed (1)')).toBeVisible()
  await expect(tick(phone, 'Cardiology')).toContainText('Was Tuesday, January 12')
  await button(page, 'Import 1 appointment').click()
  await expect(row(page, 'Cardiology')).toContainText('2:30')

  await openFile(phone, calendar(cardiology('20270113T1430')))
  await expect(heading(page, 'Already here (1)')).toBeVisible()
  await button(page, 'Done').click()
  await expect(row(page, 'Cardiology')).toHaveCount(1)
})

test('a wrong file says why, and a long one draws only the rows in view', async ({ phone }) => {
  const { page } = phone
  const chooseAnother = () => button(page, 'Choose another file').click()
  await openFile(phone, calendar(...others).slice(0, -40))
  await expect(mentioning(page, 'It is cut off')).toBeVisible()
  await phone.answerPicker(await samplePdf(), chooseAnother)
  await expect(mentioning(page, 'It is not a calendar file')).toBeVisible()

  await phone.answerPicker(textFile('all.ics', largeCalendar(1000)), chooseAnother)
  await button(page, 'Select all').click()
  expect(await page.getByRole('checkbox').count()).toBeLessThan(50)
  await button(page, 'Import 1,000 appointments').click()
  await expect(shown(page, 'Imported 1,000 appointments')).toBeVisible()
})
