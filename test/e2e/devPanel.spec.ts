import { expect, START, test, type Phone } from './support'

const HOUR = 3_600_000
const DESKTOP = { panel: true, viewport: { width: 1280, height: 900 } }

const panelOf = ({ page }: Phone) => page.getByRole('complementary', { name: 'Dev panel' })

test('offline, the clock and permissions are set in the panel and survive a reload', async ({ openPhone }) => {
  const phone = await openPhone('anna', DESKTOP)
  const panel = panelOf(phone)
  await expect(panel.getByRole('region', { name: 'Clock' })).toContainText(/Fri, Jan 8, 9:0\d.AM · America\/New_York/)

  await panel.getByLabel('Offline').check()
  await panel.getByLabel('New time').fill('2027-03-01T14:30')
  await panel.getByRole('button', { name: 'Set clock' }).click()
  await panel.getByRole('button', { name: '+1 day' }).click()
  await panel.getByLabel('Camera').selectOption('Denied')
  await phone.reload()

  await expect(panel.getByLabel('Offline')).toBeChecked()
  await expect(panel.getByRole('region', { name: 'Clock' })).toContainText(/Tue, Mar 2, 2:3\d.PM/)
  expect(await phone.permission('camera')).toBe('denied')
  expect(await phone.permission('photos')).toBe('undetermined')
})

test('at phone width the panel folds away, and its handle lies clear of the app', async ({ openPhone, phone }) => {
  const framed = await openPhone('anna', { panel: true })
  const handle = framed.page.getByRole('button', { name: 'Dev panel' })
  const handleBox = (await handle.boundingBox())!
  const top = handleBox.y + handleBox.height
  expect(await framed.page.getByTestId('app').boundingBox()).toEqual({ x: 0, y: top, width: 390, height: 844 - top })
  await expect(panelOf(framed)).toBeHidden()
  await handle.click()
  await expect(panelOf(framed)).toBeVisible()

  expect(await phone.page.getByTestId('app').boundingBox()).toEqual({ x: 0, y: 0, width: 390, height: 844 })
})

test('another phone in the same browser has its own state, which a reset leaves alone', async ({ openPhone }) => {
  const phone = await openPhone('main', DESKTOP)
  await phone.advanceClock(48 * HOUR)
  const [sibling] = await Promise.all([
    phone.page.context().waitForEvent('page'),
    panelOf(phone).getByRole('button', { name: 'Open another phone' }).click(),
  ])
  await expect(sibling.getByRole('region', { name: 'Clock' })).toContainText('Fri, Jan 8')
  await sibling.getByRole('checkbox', { name: 'Offline' }).check()

  await phone.reset()
  await sibling.reload()
  expect(await phone.now()).toBeLessThan(Date.parse(START) + HOUR)
  await expect(sibling.getByRole('checkbox', { name: 'Offline' })).toBeChecked()
})

test('a second tab of one phone waits until the first is closed', async ({ phone }) => {
  const second = await phone.page.context().newPage()
  await second.goto(phone.page.url())
  await expect(second.getByText('is open in another tab')).toBeVisible()
  await expect(second.getByTestId('app')).toBeHidden()
  await phone.page.close()
  await expect(second.getByTestId('app')).toBeVisible()
})

test('the app hears when it is sent to the background and back', async ({ openPhone }) => {
  const phone = await openPhone('anna', DESKTOP)
  const heard = await phone.page.evaluateHandle(() => {
    const activities: string[] = []
    window.simulatedPhone.services.lifecycle.onChange((activity) => activities.push(activity))
    return activities
  })
  await panelOf(phone).getByRole('button', { name: 'Send to background' }).click()
  await phone.runBackgroundTask()
  await phone.page.getByRole('button', { name: 'Return to Tendfold' }).click()
  expect(await heard.jsonValue()).toEqual(['background', 'active'])
})

test('the panel shows the device calendar, the clipboard and what was opened', async ({ openPhone }) => {
  const phone = await openPhone('anna', DESKTOP)
  const panel = panelOf(phone)
  await phone.withServices(async ({ clipboard, outside }) => {
    await clipboard.copySecret('4417 1234', 600_000)
    await outside.openUrl('tel:5550100142')
  })
  await expect(panel.getByRole('region', { name: 'Outside the app' })).toContainText(/4417 1234.*tel:5550100142/)

  const [before] = await phone.calendarEvents()
  await phone.renewEventIds()
  await phone.reload()
  expect(await phone.calendarEvents()).toEqual([{ ...before, id: expect.not.stringContaining(before!.id) }])
  await expect(panel.getByRole('list', { name: 'Events' })).toContainText(/Book club.*Mon, Jan 11, 7:00.PM/)

  await panel.getByRole('button', { name: 'Remove Family' }).click()
  await expect(panel.getByText('Events: none')).toBeVisible()
  expect((await phone.calendars()).map(({ title }) => title)).toEqual(['Personal', 'Work'])
})
