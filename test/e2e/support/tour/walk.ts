import { expect, type Page } from '@playwright/test'
import type { Phone } from '../phone'
import { button } from '../screen'

/** A button's name, or any other way to get there. */
export type Way = string | RegExp | ((phone: Phone) => Promise<unknown>)

/** A screen or sheet, the way to it from the stop that holds it, and the stops reached from it. */
export type Stop = [name: string, way: Way, ...onward: Stop[]]

/** Waits until nothing is loading, and lists have stopped measuring their rows. */
export async function settle(page: Page) {
  await expect(page.getByText('Opening…').filter({ visible: true })).toHaveCount(0)
  await page.evaluate(async () => {
    for (let before = ''; before !== document.body.innerHTML;) {
      before = document.body.innerHTML
      for (let frame = 0; frame < 5; frame++) await new Promise(requestAnimationFrame)
    }
  })
}

async function depthOf(phone: Phone) {
  return (await phone.routes()).open.length + (await phone.page.locator('[role=dialog]').count())
}

/** A name with right-to-left text in it starts with unseen direction marks, which `^` has to let pass. */
export function pastDirectionMarks(name: string | RegExp) {
  return typeof name === 'string' ? name : new RegExp(name.source.replace(/^\^/, '^[\u200e\u2068]*'), name.flags)
}

/**
 * Shows `visit` each stop in turn, and backs out of whatever was opened on the way to it. A stop that cannot be reached
 * fails the test, but the tour goes on, so that one run lists them all.
 */
export async function walk(phone: Phone, stops: Stop[], visit: (name: string) => Promise<unknown>) {
  for (const [name, way, ...onward] of stops) {
    const depth = await depthOf(phone)
    const going = typeof way === 'function' ? way(phone) : button(phone.page, pastDirectionMarks(way)).first().click()
    const failure = await going.then(() => undefined, String)
    expect.soft(failure, `the way to "${name}"`).toBeUndefined()
    if (!failure) {
      await settle(phone.page)
      await visit(name)
      await walk(phone, onward, visit)
    }
    while ((await depthOf(phone)) > depth) {
      const discard = button(phone.page, /^Discard/)
      await ((await discard.isVisible()) ? discard : button(phone.page, /^(Close|Back|Cancel)$/).first()).click()
    }
  }
}
