import { expect, test } from './support'
import { saveDoseForm } from './support/doses'
import { addItem } from './support/items'
import { button, goBack, heading, mentioning, startInSection } from './support/screen'
import { share } from './support/sharing'

test('a dose changed while the app is away rings once, opens What changed, and can be turned off', async ({
  phone,
  openPhone,
}) => {
  await startInSection(phone.page, 'Medical Log')
  await addItem(phone.page, { Name: 'Furosemide', Dose: '40 mg' }, 'Medication')
  const sam = await openPhone('sam')
  await share(phone, sam, 'medical')
  await sam.setPermission('notifications', 'granted')

  async function changeWhileAway(Dose: string) {
    await sam.sendToBackground()
    await saveDoseForm(phone.page, 'Change dose', { Dose })
    await phone.sync()
    await sam.runBackgroundTask()
    return sam.deliveredReminders()
  }

  const rung = await changeWhileAway('60 mg')
  expect(rung).toMatchObject([{ title: 'Something important has changed' }])
  await sam.launchFromReminder(rung[0]!.id)
  await expect(heading(sam.page, 'What changed')).toBeVisible()
  await expect(mentioning(sam.page, '40 mg → 60 mg')).toBeVisible()

  await goBack(sam.page)
  await button(sam.page, 'Settings').click()
  await sam.page.getByRole('switch', { name: 'Notify me of important changes' }).click()
  expect(await changeWhileAway('80 mg')).toEqual([])
})
