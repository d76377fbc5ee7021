import { zipSync } from 'fflate'
import { bytesOf, calendar, event, largeCalendar, local } from '../../packages/core/src/ics/__tests__/files'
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

async function openFile(phone: Phone, given: string | ReturnType<typeof textFile>) {
  const file = typeof given === 'string' ? textFile('visits.ics', given) : given
  await button(phone.page, 'More').click()
  await button(phone.page, 'Import a calendar file').click()
  await phone.answerPicker(file, () => button(phone.page, 'Choose a file').click())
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
  await expect(shown(page, 'Imported 1,000 appointments.')).toBeVisible()
})

test('a .zip is previewed, an ambiguous time is left unticked, and a video link reaches the visit', async ({
  phone,
}) => {
  const { page } = phone
  const video = event(
    local('DTSTART', '20270112T1000'),
    'SUMMARY;ENCODING=QUOTED-PRINTABLE:Dr. M=C3=BCller',
    'DESCRIPTION:<p>Call if pulse <50.</p><ul><li>Card</li><li>List of medicines</li></ul>',
    'X-GOOGLE-CONFERENCE:https://call.example/abc'
  )
  const unclear = event('UID:feet', 'SUMMARY:Foot care', `${local('DTSTART', '20270113T0900')}Z`)
  const zip = zipSync({ 'Ruth.ics': bytesOf(calendar(video)), 'Family.ics': bytesOf(calendar(unclear)) })
  await openFile(phone, { name: 'export.zip', mimeType: 'application/zip', buffer: Buffer.from(zip) })
  await expect(tick(phone, 'Foot care')).toContainText('Its time is ambiguous')
  await expect(tick(phone, 'Foot care')).not.toBeChecked()

  await button(page, 'Import 1 appointment').click()
  await row(page, 'Dr. Müller').click()
  await expect(mentioning(page, 'Call if pulse <50.')).toContainText('• Card')
  await expect(page.getByRole('link', { name: 'https://call.example/abc' })).toBeVisible()
})
