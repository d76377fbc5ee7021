import { expect, test } from './support'
import { newYork } from './support/appointments'
import { openNewItem, saveItem } from './support/items'
import { button, goBack, heading, startInSection } from './support/screen'

test('a task rings on its day, takes own reminders, opens from a tap, and can be muted', async ({ phone }) => {
  const { page } = phone
  const times = async () => (await phone.scheduledReminders()).map(({ at }) => at)
  await startInSection(page, 'Care Tasks')
  await openNewItem(page)
  await saveItem(page, { Title: 'Fill the pill box', 'Due date': '2027-01-14' })
  await expect
    .poll(phone.scheduledReminders)
    .toMatchObject([{ at: newYork('2027-01-14T09:00'), title: 'Something is due' }])

  await button(page, /Reminders on this phone/).click()
  await button(page, 'Add a reminder').click()
  await button(page, '1 day before').click()
  await page.getByRole('dialog').getByRole('button', { name: 'Done' }).click()
  await expect.poll(times).toEqual(['2027-01-13T09:00', '2027-01-14T09:00'].map(newYork))

  await goBack(page, 3)
  await phone.setClock(newYork('2027-01-13T09:00'))
  await phone.reminderBanner.click()
  await expect(heading(page, 'Fill the pill box')).toBeVisible()

  await button(page, /Your own, on this phone only/).click()
  await button(page, 'Mute on this phone').click()
  await expect.poll(times).toEqual([])
})
