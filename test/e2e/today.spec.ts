import { firstCourse } from '@tendfold/core/items'
import { expect, test, type Phone } from './support'
import { newYork } from './support/appointments'
import { button, field, goBack, mentioning, row, shown, startInSection } from './support/screen'
import { share } from './support/sharing'

const MEDICATIONS = [
  ['Apixaban', '2.5 mg', { at: { morning: { amount: '1 tablet' }, evening: { amount: '1 tablet' } } }],
  ['Metformin', '500 mg', { at: { morning: { amount: '2 tablets' }, evening: { amount: '2 tablets' } } }],
  ['Melatonin', '3 mg', { at: { bedtime: {} } }],
  ['Acetaminophen', '500 mg', { asNeeded: {} }],
  ['Vitamin D3', '1,000 IU'],
].map(([name, dose, times]) => ({ name, ...firstCourse({ dose, times }) }))

const chip = ({ page }: Phone, name: string) => page.getByRole('radio', { name, exact: true })
const box = ({ page }: Phone, time: string) => page.getByRole('checkbox', { name: `Given: ${time}` })

async function startLog(phone: Phone) {
  await startInSection(phone.page, 'Medical Log')
  await phone.withVault((vault, all) => {
    const edits = all.map((data) => ({ op: 'put', id: vault.newId(), type: 'medication', data }))
    return vault.save(vault.store.getState().relatives[0]!.sections.medical!.id, edits)
  }, MEDICATIONS)
  await chip(phone, 'Today').click()
}

async function join(owner: Phone, aide: Phone, role: 'editor' | 'viewer') {
  await aide.withVault((vault) => vault.updateSettings({ ownName: 'Maria' }))
  await share(owner, aide, 'medical', role)
  await button(aide.page, /^Ruth/).click()
  await row(aide.page, 'Medical Log').click()
  await chip(aide, 'Today').click()
}

test('an aide gives the morning doses and writes a note, and the daughter sees both', async ({ phone, openPhone }) => {
  const aide = await openPhone('aide')
  await startLog(phone)
  await join(phone, aide, 'editor')

  await box(aide, 'Morning').click()
  await expect(mentioning(aide.page, /^Given by you at 9:0\d\sAM/)).toBeVisible()
  await chip(aide, 'Notes').click()
  await button(aide.page, 'Write a note').click()
  await field(aide.page, 'Note').fill('Unsteady after her bath. Ate well.')
  await button(aide.page, 'Save').click()
  await expect(shown(aide.page, 'Note saved.')).toBeVisible()
  await aide.sync()
  await phone.sync()

  await expect(box(phone, 'Morning')).toBeChecked()
  await expect(mentioning(phone.page, /^Given by Maria at 9:0\d\sAM/)).toBeVisible()
  await expect(box(phone, 'Evening')).not.toBeChecked()
  await chip(phone, 'Notes').click()
  await expect(row(phone.page, 'Unsteady after her bath. Ate well.')).toContainText('Maria')
})

test('a phone that is offline says so, and both are told of an evening recorded twice', async ({
  phone,
  openPhone,
}) => {
  const aide = await openPhone('aide')
  await startLog(phone)
  await join(phone, aide, 'editor')
  const warning = shown(aide.page, 'This phone has not synced lately')
  await expect(warning).toBeHidden()
  await aide.setOffline(true)
  for (const each of [phone, aide]) await box(each, 'Evening').click()
  await expect(warning).toBeVisible()

  await aide.setOffline(false)
  for (const each of [phone, aide, phone]) await each.sync()
  for (const { page } of [phone, aide]) {
    await expect(page.getByRole('dialog', { name: 'A dose was recorded twice' })).toContainText('Given by you')
    await button(page, 'See the records').click()
    await expect(row(page, 'Recorded twice')).toContainText(/Given by.*Given by/)
  }
  await expect(warning).toHaveCount(0)
})

test('a record can be corrected and undone, and the hours after midnight belong to the evening', async ({ phone }) => {
  const { page } = phone
  await startLog(phone)
  await box(phone, 'Morning').click()
  await row(page, 'Given by you').click()
  await page
    .getByRole('group', { name: 'Morning' })
    .getByRole('button', { name: /^Metformin/ })
    .click()
  await button(page, 'Mark as not taken').click()
  await expect(button(page, /^Metformin.*Not taken/)).toBeVisible()
  // Folded, the card still says so.
  await row(page, 'Given by you').click()
  await expect(shown(page, 'Not taken: Metformin 500 mg')).toBeVisible()
  await row(page, 'Given by you').click()

  await button(page, 'Correct the time').click()
  await field(page, 'Time').fill('20:05')
  await button(page, 'Save').click()
  await expect(shown(page, 'That time has not come yet.')).toBeVisible()
  await field(page, 'Time').fill('08:05')
  await button(page, 'Save').click()
  await expect(shown(page, /^Given by you at 8:05\sAM$/)).toBeVisible()
  await button(page, 'Undo this record').click()
  await expect(box(phone, 'Morning')).not.toBeChecked()

  await button(page, 'Gave one: Acetaminophen').click()
  await expect(mentioning(page, /Last given today 9:0\d/)).toBeVisible()

  await phone.setClock(newYork('2027-01-09T00:30'))
  await expect(mentioning(page, 'The hours after midnight')).toBeVisible()
  await expect(button(page, 'Gave one: Acetaminophen')).toBeEnabled()
  await box(phone, 'Bedtime').click()
  await expect(box(phone, 'Bedtime')).toBeChecked()
  await phone.setClock(newYork('2027-01-09T07:00'))
  await expect(box(phone, 'Bedtime')).not.toBeChecked()
  await button(page, 'Previous day').click()
  await expect(shown(page, /^Given by you at 12:30\sAM$/)).toBeVisible()
})

test('a viewer records nothing, and their dose reminder follows the clock times and opens Today', async ({
  phone,
  openPhone,
}) => {
  const viewer = await openPhone('viewer')
  const next = async () => (await viewer.scheduledReminders())[0]?.at
  await startLog(phone)
  await join(phone, viewer, 'viewer')
  await viewer.page.getByRole('switch', { name: 'Dose reminders' }).click()
  await expect(viewer.page.getByRole('checkbox')).toHaveCount(0)
  await expect.poll(next).toBe(newYork('2027-01-08T18:00'))

  await button(phone.page, /^Clock times/).click()
  await phone.page.getByRole('dialog').getByLabel('Evening').fill('17:30')
  await button(phone.page, 'Save').click()
  await expect(shown(phone.page, 'The clock times are saved.')).toBeVisible()
  for (const each of [phone, viewer]) await each.sync()
  await expect.poll(next).toBe(newYork('2027-01-08T17:30'))

  await goBack(viewer.page, 2)
  await viewer.setClock(newYork('2027-01-08T17:30'))
  await viewer.reminderBanner.click()
  await expect(chip(viewer, 'Today')).toBeChecked()
})
