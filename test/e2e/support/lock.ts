import { expect, type Locator } from '@playwright/test'
import type { Phone } from './phone'
import { button, heading } from './screen'

export const lockScreen = ({ page }: Phone) => heading(page, 'Tendfold is locked')
export const lockSwitch = ({ page }: Phone) => page.getByRole('switch', { name: 'App lock' })
export const checkPrompt = ({ page }: Phone) => page.getByTestId('device-check')

/** Turns the lock on. From here each device check waits for `answerCheck`. */
export async function setLock(phone: Phone, seconds: number) {
  await phone.setDeviceCheck('wait')
  await phone.withVault((vault, lockTimeoutSec) => vault.updateSettings({ lockEnabled: true, lockTimeoutSec }), seconds)
}

export async function answerCheck(phone: Phone, passed: boolean) {
  await expect(checkPrompt(phone)).toBeVisible()
  await phone.answerDeviceCheck(passed)
  await phone.page.waitForFunction(() => window.simulatedPhone.services.lifecycle.current() === 'active')
}

/** Turns the lock on, fails the check to show and to copy the password in `note`, and then passes it. */
export async function expectPasswordBehindCheck(phone: Phone, note: Locator, password: string) {
  await setLock(phone, 300)
  // A notice lists the refused password first, and then the one that still holds.
  for (const name of ['Show: Password', 'Copy: Password']) {
    await note.getByRole('button', { name }).first().click()
    await answerCheck(phone, false)
  }
  await expect(note).not.toContainText(password)
  expect(await phone.clipboard()).toBe('')
  await note.getByRole('button', { name: 'Show: Password' }).first().click()
  await answerCheck(phone, true)
  await expect(note).toContainText(password)
}

export async function stayAway(phone: Phone, milliseconds: number) {
  await phone.sendToBackground()
  await phone.advanceClock(milliseconds)
  await phone.bringToForeground()
}

export async function lockAndCancel(phone: Phone) {
  await stayAway(phone, 301_000)
  await answerCheck(phone, false)
}

/** On the lock screen. */
export async function unlock(phone: Phone) {
  await button(phone.page, 'Unlock').click()
  await answerCheck(phone, true)
}

/** On the lock screen. */
export async function removePasscode(phone: Phone) {
  await phone.setDeviceCheck('noPasscode')
  await button(phone.page, 'Unlock').click()
}

/** In Settings. */
export async function tryLockWithoutPasscode(phone: Phone) {
  await phone.setDeviceCheck('noPasscode')
  await lockSwitch(phone).click()
}

/** On the notice that the passcode is gone. The phone then has one again. */
export async function continueUnlocked(phone: Phone) {
  await button(phone.page, 'Continue').click()
  await expect(button(phone.page, 'Continue')).toBeHidden()
  await phone.setDeviceCheck('pass')
}
