import { expect, test } from './support'
import { saveDoseForm } from './support/doses'
import { addItem, editItem } from './support/items'
import { button, goBack, mentioning, row, shown, startInSection } from './support/screen'
import { share } from './support/sharing'

test('a halved dose and a note added offline both stand, and Undo takes back only its own save', async ({
  phone: anna,
  openPhone,
}) => {
  const sam = await openPhone('sam')
  await startInSection(anna.page, 'Medical Log')
  await addItem(anna.page, { Name: 'Warfarin', Dose: '5 mg' }, 'Medication')
  await share(anna, sam, 'medical', 'editor')
  await button(sam.page, /^Ruth/).click()
  await row(sam.page, 'Medical Log').click()
  await row(sam.page, 'Warfarin').click()

  await sam.setOffline(true)
  await saveDoseForm(anna.page, 'Change dose', { Dose: '2.5 mg' })
  await anna.sync()
  await editItem(sam.page, { Notes: 'Take with food' })
  await sam.setOffline(false)
  for (const phone of [sam, anna]) {
    await phone.sync()
    await expect(phone.page.getByRole('heading', { name: /Warfarin.*2\.5 mg/ })).toBeVisible()
    await expect(shown(phone.page, 'Take with food')).toBeVisible()
    await expect(phone.page.getByRole('group', { name: 'Conflict copy' })).toBeHidden()
  }

  await editItem(sam.page, { Notes: 'Meant for another medicine' })
  await expect(shown(sam.page, 'Changes saved.')).toBeVisible()
  await button(sam.page, 'Undo').click()
  await expect(shown(sam.page, 'Take with food')).toBeVisible()

  await goBack(sam.page, 2)
  await row(sam.page, 'Emergency summary').click()
  await expect(mentioning(sam.page, '2.5 mg')).toBeVisible()
})
