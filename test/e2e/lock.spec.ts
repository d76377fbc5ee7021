import { expect, sampleJpeg, test, type Phone } from './support'
import { saveForm, startMedication, thumbnails } from './support/attachments'
import {
  answerCheck,
  checkPrompt,
  continueUnlocked,
  lockAndCancel,
  lockScreen,
  lockSwitch,
  removePasscode,
  setLock,
  stayAway,
  tryLockWithoutPasscode,
  unlock,
} from './support/lock'
import { button, field, heading, shown } from './support/screen'
import { invite } from './support/sharing'

async function expectOnlyTheLock(phone: Phone) {
  const { page } = phone
  await expect(page.getByRole('heading')).toHaveText(['Tendfold is locked'])
  await expect(page.getByRole('button')).toHaveText([/Unlock$/])
  for (const key of ['Tab', 'Tab', 'Shift+Tab', 'x', 'Escape']) {
    await page.keyboard.press(key)
    await expect(page.locator('[aria-hidden=true] :focus')).toHaveCount(0)
  }
}

test('acceptance 9: the app locks after the timeout, and cancelling keeps it locked', async ({ phone }) => {
  const { page } = phone
  await phone.setDeviceCheck('wait')
  await button(page, 'Settings').click()
  await lockSwitch(phone).click()
  await answerCheck(phone, true)
  await expect(shown(page, 'After 1 minute')).toBeVisible()

  await stayAway(phone, 10_000)
  await expect(heading(page, 'Settings')).toBeVisible()
  await stayAway(phone, 61_000)
  await answerCheck(phone, false)
  await expectOnlyTheLock(phone)
  await expect(checkPrompt(phone)).toBeHidden()
  await unlock(phone)
  await expect(heading(page, 'Settings')).toBeVisible()

  await phone.reload()
  await answerCheck(phone, false)
  await expectOnlyTheLock(phone)
})

test('the lock needs a passcode, and loosening it needs the check', async ({ phone }) => {
  const { page } = phone
  await button(page, 'Settings').click()
  await expect(shown(page, /^Tendfold version \d+\.\d+\.\d+$/)).toBeVisible()
  await tryLockWithoutPasscode(phone)
  await expect(heading(page, 'Set a passcode first')).toBeVisible()
  await button(page, 'Done').click()
  await expect(lockSwitch(phone)).not.toBeChecked()

  await setLock(phone, 0)
  for (const passed of [false, true]) {
    await button(page, /^Lock when I leave/).click()
    await page.getByRole('dialog').getByText('After 5 minutes').click()
    await answerCheck(phone, passed)
    await expect(button(page, /^Lock when I leave/)).toContainText(passed ? 'After 5 minutes' : 'Immediately')
    await lockSwitch(phone).click()
    await answerCheck(phone, passed)
    await expect(lockSwitch(phone)).toBeChecked({ checked: !passed })
    expect(await phone.isHiddenInSwitcher()).toBe(!passed)
  }
})

test('the switcher is covered, a clock set back locks, and a removed passcode shuts nobody out', async ({ phone }) => {
  const { page } = phone
  await button(page, 'Settings').click()
  await setLock(phone, 300)
  await phone.setActivity('inactive')
  await page.getByRole('img', { name: 'Tendfold' }).click({ trial: true })

  const leftAt = await phone.now()
  await phone.sendToBackground()
  await phone.advanceClock(3_600_000)
  await phone.setClock(leftAt + 30_000)
  await phone.bringToForeground()
  await answerCheck(phone, false)

  await removePasscode(phone)
  await expect(heading(page, 'The app lock is off')).toBeVisible()
  await continueUnlocked(phone)
  await expect(lockSwitch(phone)).not.toBeChecked()
})

test('a form keeps its text and a picked photo, and the lock covers a sheet and the viewer', async ({ phone }) => {
  const { page } = phone
  await startMedication(phone)
  await setLock(phone, 0)
  await button(page, 'Attach').click()
  const [picker] = await Promise.all([page.waitForEvent('filechooser'), button(page, /library/i).click()])
  await stayAway(phone, 30_000)
  await picker.setFiles(await sampleJpeg(page))
  await expect(thumbnails(phone)).toHaveCount(1)
  await expect(lockScreen(phone)).toBeHidden()

  await field(page, 'Dose').focus()
  await lockAndCancel(phone)
  await expectOnlyTheLock(phone)
  await unlock(phone)
  await expect(field(page, 'Dose')).toHaveValue('10 mg')
  await expect(thumbnails(phone)).toHaveCount(1)

  await button(page, 'Attach').click()
  await lockAndCancel(phone)
  await expectOnlyTheLock(phone)
  await unlock(phone)
  await page.getByRole('dialog').getByRole('button', { name: 'Close' }).click()

  await saveForm(phone)
  await button(page, /^Open .*jpg/).click()
  await lockAndCancel(phone)
  await expectOnlyTheLock(phone)
  await unlock(phone)
  await expect(button(page, 'Zoom in')).toBeVisible()
})

test('a tapped reminder and an invitation wait for the unlock', async ({ phone, openPhone }) => {
  await phone.setPermission('notifications', 'granted')
  await phone.loadSampleFamily()
  await phone.sync()
  const { link } = await invite(phone, 'calendar')
  const [next] = await phone.scheduledReminders()
  await phone.setClock(next!.at + 1000)
  const sam = await openPhone('sam')

  for (const [user, open, route] of [
    [phone, () => phone.launchFromReminder(next!.id), 'Appointment'],
    [sam, () => sam.launchFromLink(link), 'AcceptInvitation'],
  ] as const) {
    await setLock(user, 0)
    await open()
    await answerCheck(user, false)
    await expectOnlyTheLock(user)
    expect((await user.routes()).open).toEqual(['Profiles'])
    await unlock(user)
    await expect.poll(async () => (await user.routes()).open.at(-1)).toBe(route)
  }
})
