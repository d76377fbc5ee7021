import { expect, test } from './support'
import { button, goBack, heading, mentioning, row } from './support/screen'

test.beforeEach(async ({ phone }) => {
  await phone.loadSampleFamily()
  await phone.setOffline(true)
  await button(phone.page, /^Ruth/).click()
  await button(phone.page, 'Search').click()
})

test('finds across sections, says why, and opens what it found', async ({ phone: { page } }) => {
  const box = page.getByRole('searchbox')
  await expect(box).toBeFocused()
  await box.pressSequentially('HARBOR')
  for (const section of ['Directory', 'Financial Vault', 'Calendar']) await expect(heading(page, section)).toBeVisible()
  await row(page, 'Cardiology follow-up').click()
  await expect(heading(page, 'Cardiology follow-up')).toBeVisible()
  await goBack(page)
  await expect(box).toHaveValue('HARBOR')

  await box.fill('+1 555.010.0142')
  await expect(row(page, 'Anna Weiss')).toContainText('Phone: (555) 010-0142')
  await box.fill('label.jpg')
  await expect(row(page, 'Lisinopril')).toContainText('File: Label.jpg')
  await box.fill('warfarin')
  await expect(row(page, 'Warfarin')).toContainText('Stopped')
  await box.fill('key spare')
  await row(page, 'Notes: Has the spare key.').click()
  await expect(heading(page, 'Helen Brandt')).toBeVisible()

  await goBack(page, 2)
  await row(page, 'Medical Log').click()
  await box.fill('label.jpg')
  await expect(row(page, 'Apixaban')).toBeHidden()
  await expect(row(page, 'Lisinopril')).toBeVisible()
})

test('finds an emergency contact, and a medication by its prescriber', async ({ phone: { page } }) => {
  const box = page.getByRole('searchbox')
  await box.fill('emergency contacts')
  await expect(row(page, 'Anna Weiss')).toContainText('Emergency contact')
  await box.fill('10mg alvarez')
  await expect(row(page, 'Lisinopril')).toContainText('Dr. Luis Álvarez')

  await goBack(page)
  await row(page, 'Medical Log').click()
  await box.fill('10mg alvarez')
  await expect(row(page, 'Apixaban')).toBeHidden()
  await expect(row(page, 'Lisinopril')).toBeVisible()
})

test('neither matches nor shows a secret', async ({ phone: { page } }) => {
  const box = page.getByRole('searchbox')
  for (const secret of ['3058', '0042 7719 3058', 'rweiss38', 'teapot']) {
    await box.fill('harbor savings')
    await expect(row(page, 'Harbor Savings Bank')).toBeVisible()
    await expect(mentioning(page, secret)).toHaveCount(0)
    await box.fill(`harbor savings ${secret}`)
    await expect(heading(page, 'Nothing matches')).toBeVisible()
  }
})
