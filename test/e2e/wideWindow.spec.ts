import type { Locator } from '@playwright/test'
import { expect, test } from './support'
import { button, field, heading, shown, startInSection } from './support/screen'
import { bookTherapy, openNextVisit } from './support/visits'

const NARROW = { width: 390, height: 844 }
const WIDE = { width: 1024, height: 768 }
const leftOf = async (locator: Locator) => (await locator.boundingBox())!.x

test('the layout follows a resized window, and keeps what was typed', async ({ phone }) => {
  const { page } = phone
  await bookTherapy(phone)
  await openNextVisit(page)
  const question = field(page, 'Add a question')
  await question.fill('Half a quest')
  await page.setViewportSize(WIDE)
  await expect.poll(() => leftOf(question)).toBeGreaterThan(WIDE.width / 2)
  await expect(question).toHaveValue('Half a quest')
  await expect(question).toBeFocused()
  await question.clear()

  await button(page, 'Edit').click()
  await field(page, 'Notes').fill('Half a note')
  await page.setViewportSize(NARROW)
  await expect.poll(() => leftOf(field(page, 'Notes'))).toBeLessThan(20)
  await button(page, 'Save').click()
  await button(page, /^All of them/).click()
  await expect(shown(page, 'Half a note')).toBeVisible()

  await button(page, 'Back').click()
  await button(page, 'Search appointments').click()
  await page.getByRole('searchbox').fill('thera')
  await page.setViewportSize(WIDE)
  await expect(page.getByRole('tab', { name: 'Document Vault' })).toBeVisible()
  await expect(page.getByRole('searchbox')).toHaveValue('thera')
  await button(page, 'Back').click()
  await expect(heading(page, 'Ruth')).toBeVisible()
})

test('a phone on its side keeps every control clear of the notch', async ({ openPhone }) => {
  const { page } = await openPhone('main', { viewport: { width: 844, height: 390 } })
  const devTools = await page.context().newCDPSession(page)
  await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets: { left: 47, right: 47, bottom: 21 } })
  const underNotch = () =>
    page
      .getByRole('button')
      .or(page.getByRole('tab'))
      .evaluateAll(
        (controls) =>
          controls
            .map((control) => control.getBoundingClientRect())
            .filter(({ left, right }) => left < 47 || right > 797).length
      )
  await expect.poll(underNotch).toBe(0)
  await startInSection(page, 'Calendar')
  await expect(button(page, 'Add an appointment')).toBeVisible()
  await expect.poll(underNotch).toBe(0)
})

test('a sheet takes the keyboard, shows its focus, and closes on Escape', async ({ phone: { page } }) => {
  await button(page, 'Settings').click()
  await button(page, /^Default reminder/).press('Enter')
  await page.keyboard.press('Tab')
  await expect(button(page, 'Close')).toBeFocused()
  await expect(button(page, 'Close')).toHaveCSS('outline-style', 'auto')
  await page.keyboard.press('Escape')
  await expect(page.getByRole('dialog')).toBeHidden()

  await button(page, /^Your name/).click()
  await expect(field(page, 'Your name')).toBeFocused()
  await page.keyboard.press('Escape')
  await expect(page.getByRole('dialog')).toBeHidden()
})
