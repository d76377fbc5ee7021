import type { Page } from '@playwright/test'
import { expect, test } from './support'
import { goBack, heading, row, startInSection } from './support/screen'

/** A row words its date whenever it is drawn. This counts how often one date is worded from now on. */
async function countWordings(page: Page, words: string) {
  const tally = await page.evaluateHandle((words) => {
    const tally = { count: 0 }
    const { get } = Object.getOwnPropertyDescriptor(Intl.DateTimeFormat.prototype, 'format')!
    Object.defineProperty(Intl.DateTimeFormat.prototype, 'format', {
      get() {
        return (date: Date) => {
          const worded = get!.call(this)(date)
          if (worded === words) tally.count++
          return worded
        }
      },
    })
    return tally
  }, words)
  return () => tally.evaluate(({ count }) => count)
}

test('a row is drawn again only for a change of its own', async ({ phone }) => {
  const { page } = phone
  // A new minute rightly draws every row.
  await page.clock.setFixedTime(Date.now())
  await startInSection(page, 'Care Tasks')
  await phone.withVault((vault) =>
    vault.save(vault.store.getState().relatives[0]!.sections.tasks!.id, [
      { op: 'put', id: vault.newId(), type: 'task', data: { title: 'Pay the gas bill', status: 'open' } },
      {
        op: 'put',
        id: vault.newId(),
        type: 'task',
        data: { title: 'Pay the rent', status: 'open', dueAt: { day: '2027-03-01' } },
      },
    ])
  )
  await phone.sync()
  await expect(row(page, 'Pay the rent')).toContainText('Mar 1, 2027')
  const drawings = await countWordings(page, 'Mar 1, 2027')

  await page.getByRole('searchbox').fill('pay')
  await page.getByRole('checkbox', { name: 'gas bill' }).click()
  await phone.sync()
  await row(page, 'gas bill').click()
  await expect(heading(page, 'Pay the gas bill')).toBeVisible()
  await goBack(page)
  await expect(row(page, 'Pay the')).toHaveText([/rent/])
  expect(await drawings()).toBe(0)

  await page.getByRole('searchbox').fill('gas')
  await page.getByRole('searchbox').fill('rent')
  await expect.poll(drawings).toBeGreaterThan(0)
})
