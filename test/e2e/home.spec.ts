import type { Page } from '@playwright/test'
import { NEW_YORK, part } from '../../packages/core/src/calendar/__tests__/content'
import { expect, test } from './support'
import { newYork, openCalendar } from './support/appointments'
import { button, goBack, heading, mentioning } from './support/screen'
import { invite } from './support/sharing'

const box = (page: Page, title: string) => page.getByRole('checkbox', { name: `Done: ${title}` })
const choice = (page: Page, name: string | RegExp) => page.getByRole('radio', { name, exact: true })

test('all of today shows, with six visits and behind tasks that are a month overdue', async ({ phone }) => {
  const { page } = phone
  const parts = ['07', '10', '11', '13', '15', '17'].map((hour) =>
    part(`2027-01-08 ${hour}:00`, { title: `Visit ${hour}` })
  )
  const tasks = [
    ...[1, 2, 3, 4].map((date) => ({ title: `Old ${date}`, dueAt: { day: `2026-12-0${date}` } })),
    { title: 'Call the pharmacy', dueAt: { day: '2027-01-08', time: '10:00' } },
  ]
  await phone.withVault(
    async (vault, { parts, tasks, timeZone }) => {
      await vault.createProfile({ displayName: 'Ruth', timeZone })
      const { sections } = vault.store.getState().relatives[0]!
      const put = (type, data) => ({ op: 'put', id: vault.newId(), type, data })
      await vault.save(
        sections.calendar!.id,
        parts.map((first) => put('appointment', { salt: vault.newId(), parts: [first] }))
      )
      await vault.save(
        sections.tasks!.id,
        tasks.map((task) => put('task', { ...task, status: 'open' }))
      )
    },
    { parts, tasks, timeZone: NEW_YORK }
  )
  await expect(button(page, /^Visit/)).toHaveCount(6)
  await expect(button(page, /^Call the pharmacy Ruth · Due today 10:00\sAM/)).toBeVisible()
  await expect(button(page, /^Old/)).toHaveCount(3)
  await button(page, '1 more overdue').click()
  await expect(button(page, /^Old/)).toHaveCount(4)
})

test('a task that is ticked on Home keeps its place, and can be unticked', async ({ phone }) => {
  const { page } = phone
  await phone.loadSampleFamily()
  await expect(button(page, 'Fill the pill box Ruth · Anna · Every Friday')).toBeVisible()
  await expect(button(page, 'Electricity, $140 Ruth · Sam · Due today')).toBeVisible()
  await expect(button(page, 'Parking permit expires Ruth · February 2')).toBeVisible()
  for (const title of ['Fill the pill box', 'Refill lisinopril']) {
    await box(page, title).evaluate((control) => control.scrollIntoView({ block: 'center' }))
    const place = await box(page, title).boundingBox()
    await box(page, title).click()
    await expect(button(page, `${title} Ruth · Done by you`)).toBeVisible()
    expect(Math.abs((await box(page, title).boundingBox())!.y - place!.y)).toBeLessThan(place!.height / 2)
    await box(page, title).click()
    await expect(button(page, new RegExp(`^${title} Ruth · Anna`))).toBeVisible()
  }
})

test('the family calendar lists every relative’s dates, by day or by month, and finds mine', async ({ phone }) => {
  const { page } = phone
  await phone.loadSampleFamily()
  await phone.withVault((vault) => vault.updateSettings({ ownName: 'Sam' }))
  await button(page, 'See all').click()
  await expect(heading(page, 'Today · Friday, January 8')).toBeVisible()
  for (const name of [/^Refill lisinopril Ruth/, /^Electricity/, /^Home aide Walter/, /^Cardiac rehab Ruth/])
    await expect(button(page, name).first()).toBeVisible()

  await page.getByRole('checkbox', { name: 'Mine' }).click()
  await expect(button(page, /^Hearing aid fitting/)).toContainText('Sam is going')
  await expect(button(page, 'Electricity, $140 Ruth · You · Due today')).toBeVisible()
  await expect(button(page, /pill box|Home aide|Refill/)).toHaveCount(0)

  await choice(page, 'Month').click()
  await expect(choice(page, 'Today, Friday, January 8, no appointments, 1 due')).toBeChecked()
  await page.getByRole('checkbox', { name: 'Mine' }).click()
  await expect(choice(page, 'Today, Friday, January 8, 1 appointment, 1 routine, 2 due')).toBeChecked()
  await choice(page, /January 1,/).click()
  await expect(button(page, 'Fill the pill box Ruth · Done by Anna')).toBeVisible()
  await button(page, 'Next month').click()
  await choice(page, /February 2,/).click()
  await button(page, /^Parking permit expires/).click()
  await expect(heading(page, 'Parking permit')).toBeVisible()
})

test('a routine visit shows today, but is nobody’s Next and is quiet in Month', async ({ phone }) => {
  const { page } = phone
  await phone.loadSampleFamily()
  await expect(button(page, /^Home aide Walter/)).toHaveCount(1)
  await expect(button(page, /^Walter/)).toContainText('Next: Eye exam')
  await button(page, /^Walter/).click()
  await openCalendar(page)
  await choice(page, 'Month').click()
  await choice(page, 'Monday, January 11, no appointments, 1 routine').click()
  await expect(button(page, /Home aide/)).toBeVisible()
})

test('a viewer of Care Tasks gets no box and no other section, and hears of a tick', async ({ phone, openPhone }) => {
  await phone.withVault((vault) => vault.updateSettings({ ownName: 'Ann' }))
  await phone.loadSampleFamily()
  const ben = await openPhone('ben')
  const { link } = await invite(phone, 'tasks', 'viewer', 'Ben')
  await ben.withVault(
    (vault, link) => vault.updateSettings({ ownName: 'Ben' }).then(() => vault.sharing.accept(link)),
    link
  )
  await expect(button(ben.page, /^Fill the pill box/)).toBeVisible()
  await expect(ben.page.getByRole('checkbox')).toHaveCount(0)
  await button(ben.page, 'See all').click()
  await expect(button(ben.page, /^Refill/)).toBeVisible()
  await expect(mentioning(ben.page, /Electricity|Cardiac|Parking/)).toHaveCount(0)
  await goBack(ben.page)

  await box(phone.page, 'Fill the pill box').click()
  await expect(box(phone.page, 'Fill the pill box')).toBeChecked()
  await phone.sync()
  await ben.sync()
  await expect(button(ben.page, /^Fill the pill box/)).toContainText('Done by Ann')
  await button(ben.page, /^1 change/).click()
  await expect(button(ben.page, /^Fill the pill box: done/)).toContainText('For Friday, January 8')
})

test('search and the tiles tell of a missed bill and an expired paper', async ({ phone }) => {
  const { page } = phone
  await phone.loadSampleFamily()
  await phone.setClock(newYork('2027-02-03T09:00'))
  await expect(button(page, 'Parking permit Ruth · Expired yesterday')).toBeVisible()
  await button(page, /^Ruth/).click()
  await expect(button(page, /^Financial Vault,/)).toContainText('5 items · 1 overdue')
  await expect(button(page, /^Document Vault,/)).toContainText('4 items · 1 expired')
  await button(page, /^Search/).click()
  await page.getByRole('searchbox').fill('electric')
  await expect(button(page, /^Electric/)).toContainText(/Due January 8 · Every month.*Overdue/)
  await page.getByRole('searchbox').fill('supplement plan')
  await expect(button(page, /\$212/)).toContainText('Autopay on February 28')
  await page.getByRole('searchbox').fill('parking permit')
  await expect(button(page, /^Parking/)).toContainText('Expired')
})
