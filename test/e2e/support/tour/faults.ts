import { AxeBuilder } from '@axe-core/playwright'
import type { Page } from '@playwright/test'

/** What axe finds serious or critical, with all of its default rules on. */
export async function axeFaults(page: Page) {
  // Legacy mode only spares a second page for each run, which is needed for frames. The app has none.
  const { violations } = await new AxeBuilder({ page })
    .options({ resultTypes: ['violations'] })
    .setLegacyMode()
    .analyze()
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`))
}

/** Targets under 44 points, and words or controls that stick out sideways from the window or any box that they are in. */
export function layoutFaults(page: Page) {
  return page.evaluate(() => {
    const roles = ['button', 'link', 'tab', 'radio', 'checkbox', 'switch'].map((role) => `[role=${role}]`)
    const controls = [...roles, 'input', 'textarea', 'select'].join()
    const inView = (selector: string) =>
      [...document.querySelectorAll(selector)].filter((it) => it.checkVisibility() && !it.closest('[aria-hidden=true]'))
    const nameOf = (element: Element) => (element.ariaLabel ?? element.textContent).slice(0, 50)

    function isSmall(element: Element) {
      // WCAG exempts a link inside a sentence, which is as tall as its line.
      if (element.role === 'link' && getComputedStyle(element).display === 'inline') return false
      const { width, height } = element.getBoundingClientRect()
      return Math.round(Math.min(width, height)) < 44
    }
    function sticksOut(element: Element) {
      const { left, right } = element.getBoundingClientRect()
      for (let box = element.parentElement; box; box = box.parentElement) {
        const { backgroundColor, overflowX } = getComputedStyle(box)
        const hasEdge = backgroundColor !== 'rgba(0, 0, 0, 0)' || overflowX !== 'visible'
        const edges = box.getBoundingClientRect()
        if (hasEdge && (left < edges.left - 1 || right > edges.right + 1)) return true
      }
      return false
    }
    return [
      ...inView(controls)
        .filter(isSmall)
        .map((element) => `small target: ${nameOf(element)}`),
      ...inView(`${controls}, [dir]`)
        .filter(sticksOut)
        .map((element) => `sticks out: ${nameOf(element)}`),
    ]
  })
}
