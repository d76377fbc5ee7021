import { nextOccurrences, rideEdit, scheduleEdit } from '@tendfold/core/calendar'
import { changeDose, itemsOfType } from '@tendfold/core/items'
import { expect, test } from './support'
import { shareWithMaria } from './support/family'
import { addItem, editItem } from './support/items'
import { expectPasswordBehindCheck } from './support/lock'
import { button, goBack, heading, mentioning, row, shown, startInSection } from './support/screen'
import { share } from './support/sharing'

const DOT = { name: 'Changed since you last looked' }

test('what an aide changed is on Home, in the list, on tiles and on rows, until it is seen', async ({
  phone,
  server,
}) => {
  const { page } = phone
  const maria = await shareWithMaria(phone, server.url, ['medical', 'calendar', 'financial', 'tasks'])
  await row(page, 'Maria joined').click()
  await expect(heading(page, 'What changed')).toBeVisible()
  await goBack(page)
  await expect(row(page, 'Maria joined')).toBeHidden()

  const next = async (title: string) =>
    nextOccurrences(maria.content('calendar'), await phone.now(), 1, ({ details }) => details.title === title)[0]!
  const cardiology = await next('Cardiology follow-up')
  await maria.save('calendar', scheduleEdit(cardiology, { timing: { ...cardiology.timing, time: '10:30' } }))
  await maria.save('calendar', rideEdit(await next('Physical therapy'), { name: 'Sam' }))
  await maria.edit('financial', 'account', 'Harbor Savings', { password: 'new-Secret-7' })
  await maria.edit('tasks', 'task', 'Refill', { status: 'done' })
  const apixaban = itemsOfType(maria.content('medical'), 'medication').find(({ data }) => data.name === 'Apixaban')!
  await maria.edit('medical', 'medication', 'Apixaban', changeDose(apixaban.data, { dose: '5 mg', from: '2027-01-08' }))
  await maria.send()

  await expect(shown(page, /^Moved from 2:30\sPM$/)).toBeVisible()
  await button(page, /^Ruth/).first().click()
  await expect(button(page, /^Calendar,/)).toContainText('2 changes')
  await button(page, /^Medical Log,.* 1 change/).click()
  await expect(row(page, 'Apixaban').getByRole('img', DOT)).toBeVisible()
  await expect(page.getByRole('img', DOT)).toHaveCount(1)
  await row(page, 'Apixaban').click()
  await expect(shown(page, 'Apixaban: 2.5 mg → 5 mg')).toBeVisible()
  await goBack(page)
  await expect(page.getByRole('img', DOT)).toHaveCount(0)

  await phone.reload()
  await button(page, /^4 changes/).click()
  await expect(row(page, 'Cardiology follow-up was moved')).toContainText(/Tomorrow 2:30\sPM → 10:30\sAM\sMaria · Ruth/)
  for (const title of [
    'Harbor Savings Bank: new password',
    'Refill lisinopril: done',
    'Physical therapy: Sam is going',
  ])
    await expect(row(page, title).getByRole('img', DOT)).toBeVisible()
  await expect(row(page, 'Apixaban')).toBeVisible()
  await expect(page.getByRole('img', DOT)).toHaveCount(4)
  expect(await page.content()).not.toMatch(/new-Secret|lilac-Teapot/)
  await row(page, 'was moved').click()
  await expect(heading(page, 'Cardiology follow-up')).toBeVisible()
  await goBack(page, 2)
  await expect(mentioning(page, /Moved from|\d changes?/)).toHaveCount(0)
  await button(page, 'What changed').click()
  await expect(row(page, 'Refill lisinopril: done')).toBeVisible()
})

test('a blanked password is masked in Earlier versions, and can be put back', async ({ phone, server }) => {
  const { page } = phone
  const maria = await shareWithMaria(phone, server.url, ['financial'])
  await maria.edit('financial', 'account', 'Harbor Savings', { password: undefined })
  await maria.send()
  await button(page, /^2 changes/).click()
  await row(page, 'Harbor Savings Bank: password removed').click()
  await button(page, 'Earlier versions').click()
  await expect(page.getByRole('group')).toContainText('Saved by you')
  await expectPasswordBehindCheck(phone, page.getByRole('group'), 'lilac-Teapot-61')

  await phone.setDeviceCheck('pass')
  await button(page, /^Put this back/).click()
  await expect(button(page, 'Edit')).toBeVisible()
  await button(page, 'Show: Password').click()
  await expect(shown(page, 'lilac-Teapot-61')).toBeVisible()
  await button(page, 'Undo').click()
  await expect(button(page, 'Hide: Password')).toBeHidden()
})

test('alone there is no news, and a viewer reads only versions since joining', async ({ phone, openPhone }) => {
  await startInSection(phone.page, 'Directory')
  await addItem(phone.page, { Name: 'Dana', Phone: '555 010 0100' })
  await expect(button(phone.page, 'Earlier versions')).toBeHidden()
  await editItem(phone.page, { Phone: '555 010 0101' })
  await goBack(phone.page, 3)
  await expect(mentioning(phone.page, /What changed|\d changes?/)).toHaveCount(0)

  const sam = await openPhone('sam')
  await share(phone, sam, 'directory')
  await expect(button(sam.page, 'What changed')).toBeVisible()
  for (const name of [/^Ruth/, /^Directory/, /^Dana/]) await button(phone.page, name).click()
  await editItem(phone.page, { Phone: '555 010 0102' })
  await phone.sync()
  await sam.sync()
  await row(sam.page, 'Anna changed Dana').click()
  await row(sam.page, 'Phone: 555 010 0101 → 555 010 0102').click()
  await button(sam.page, 'Earlier versions').click()
  await expect(sam.page.getByRole('group')).toHaveText([/555 010 0101/])
  await expect(button(sam.page, /^Put this back/)).toHaveCount(0)
})

test('an appointment that was moved as a whole says so, and its earlier time can be put back', async ({
  phone,
  server,
}) => {
  const { page } = phone
  const maria = await shareWithMaria(phone, server.url, ['calendar'])
  const [part] = maria.find('calendar', 'appointment', 'Cardiology follow-up').data.parts
  const parts = [{ ...part, timing: { ...part.timing, time: '11:00' } }]
  await maria.edit('calendar', 'appointment', 'Cardiology follow-up', { parts })
  await maria.send()
  await row(page, 'Moved from 2:30').click()
  await expect(shown(page, 'Cardiology follow-up was moved')).toBeVisible()
  await button(page, 'Earlier versions').click()
  await expect(page.getByRole('group')).toContainText(/2:30\sPM – 3:15\sPM/)
  await button(page, /^Put this back/).click()
  await expect(shown(page, /^2:30\sPM – 3:15\sPM$/)).toBeVisible()
  await expect(shown(page, 'Cardiology follow-up was moved')).toBeHidden()
})
