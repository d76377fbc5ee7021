import type { Locator, Page } from '@playwright/test'
import type { Part } from '@tendfold/core/calendar'
import { NEW_YORK, part } from '../../packages/core/src/calendar/__tests__/content'
import { expect, test, type Phone } from './support'
import { addAppointment, newYork, openCalendar } from './support/appointments'
import { button, goBack, heading, mentioning } from './support/screen'

const choice = (page: Page, name: string | RegExp) => page.getByRole('radio', { name, exact: true })

/** The list recycles its rows, so their order in the document is not their order on the screen. */
const fromTheTop = (lines: Locator) => () =>
  lines.evaluateAll((all) =>
    all
      .sort((a, b) => a.getBoundingClientRect().y - b.getBoundingClientRect().y)
      .map((line) => line.textContent.replace(/\s/g, ' '))
  )
const days = (page: Page) => fromTheTop(page.getByRole('heading', { name: /day, / }))

async function openRuthsCalendar(page: Page) {
  await button(page, /^Ruth/).click()
  await openCalendar(page)
}

/** Ruth lives in New York, and has one appointment for each part. */
async function startWith(phone: Phone, ...parts: Part[]) {
  await phone.withVault(
    async (vault, { parts, timeZone }) => {
      await vault.createProfile({ displayName: 'Ruth', timeZone })
      await vault.save(
        vault.store.getState().relatives[0]!.sections.calendar!.id,
        parts.map((first) => ({
          op: 'put',
          id: vault.newId(),
          type: 'appointment',
          data: { salt: vault.newId(), parts: [first] },
        }))
      )
    },
    { parts, timeZone: NEW_YORK }
  )
  await openRuthsCalendar(phone.page)
}

test('Upcoming lists by day, keeps a stay under today, and hands what is over to Past', async ({ phone }) => {
  const { page } = phone
  await startWith(
    phone,
    part('2027-01-12 10:00', { title: 'Physical therapy' }),
    part('2027-01-08 14:30'),
    part('2027-01-06', { title: 'Hospital stay', extraDays: 5 }),
    part('2026-10-02 09:00', { title: 'Flu shot' })
  )
  await expect.poll(days(page)).toEqual(['Today · Friday, January 8', 'Tuesday, January 12'])
  await expect(button(page, 'Day 3 of 6 Hospital stay Until Monday')).toBeVisible()
  await choice(page, 'Past').click()
  await expect.poll(days(page)).toEqual(['Friday, October 2, 2026'])
  await phone.setClock(newYork('2027-01-08T16:00'))
  await expect(button(page, /Cardiology/)).toBeVisible()
})

test('an endless series scrolls on, and keeps its place behind an appointment', async ({ phone }) => {
  const { page } = phone
  await startWith(phone, part('2021-01-01 18:00', { title: 'Insulin', rule: 'FREQ=DAILY' }))
  await button(page, /Insulin/)
    .first()
    .hover()
  await expect(async () => {
    await page.mouse.wheel(0, 4000)
    expect((await days(page)()).join()).toMatch(/May|June|July|August/)
  }).toPass({ intervals: [200] })
  await button(page, /Insulin/)
    .first()
    .dispatchEvent('click')
  await expect(heading(page, 'Appointment')).toBeVisible()
  await goBack(page)
  await expect.poll(async () => (await days(page)())[0]).toMatch(/April|May|June|July|August/)
  expect(await button(page, /Insulin/).count()).toBeLessThan(40)
})

test('from Phoenix, 7:00 in New York is 5:00 and then 4:00', async ({ openPhone }) => {
  const phone = await openPhone('sibling', { timeZone: 'America/Phoenix', now: '2027-03-05T12:00:00-07:00' })
  await startWith(phone, part('2027-03-08 07:00', { rule: 'FREQ=WEEKLY', ending: { type: 'count', count: 2 } }))
  await expect
    .poll(fromTheTop(button(phone.page, /Cardiology/)))
    .toEqual([
      expect.stringMatching(/^7:00AM.*5:00\sAM your time · Every Monday/),
      expect.stringMatching(/^7:00AM.*4:00\sAM your time/),
    ])
})

test('Month lists the chosen day, and a new appointment starts on it', async ({ phone }) => {
  const { page } = phone
  await startWith(phone, part('2027-01-30', { title: 'Hospital stay', extraDays: 3 }))
  await choice(page, 'Month').click()
  await expect(choice(page, 'Today, Friday, January 8, no appointments')).toBeChecked()
  await button(page, 'Next month').click()
  await choice(page, 'Tuesday, February 2, 1 appointment').click()
  await expect(button(page, /^Day 4 of 4 Hospital stay/)).toBeVisible()

  await choice(page, /February 17/).click()
  await expect(mentioning(page, 'No appointments on this day')).toBeVisible()
  await addAppointment(page, { Title: 'Dentist' })
  await goBack(page)
  await expect(choice(page, 'Wednesday, February 17, 1 appointment')).toBeChecked()
  await expect(button(page, /Dentist/)).toBeVisible()
  await button(page, 'Today').click()
  await button(page, 'Previous month').click()
  await expect(heading(page, 'December 2026')).toBeVisible()
})

test('on a small British phone, weeks begin on Monday and each day fits a thumb', async ({ openPhone }) => {
  const phone = await openPhone('small', { locale: 'en-GB', viewport: { width: 320, height: 640 } })
  await startWith(phone, part('2027-01-12 10:00'))
  await choice(phone.page, 'Month').click()
  const monday = (await choice(phone.page, /Monday,? 11 January/).boundingBox())!
  const sunday = (await choice(phone.page, /Sunday,? 17 January/).boundingBox())!
  expect(sunday.y).toBe(monday.y)
  expect(sunday.x + sunday.width).toBeLessThanOrEqual(320)
  expect(Math.min(monday.width, monday.height)).toBeGreaterThanOrEqual(44)
})

test('search covers past and future from any view, visit notes and questions too', async ({ phone }) => {
  const { page } = phone
  await phone.loadSampleFamily()
  await openRuthsCalendar(page)
  await choice(page, 'Month').click()
  await choice(page, 'Tuesday, January 26, no appointments, 1 called off').click()
  await expect(button(page, /Physical therapy.*Skipped/)).not.toContainText('Needs a ride')

  await button(page, 'Search appointments').click()
  await page.getByRole('searchbox').fill('WALKER')
  await expect.poll(days(page)).toEqual(['Tuesday, January 12', 'Past · Sunday, November 29, 2026'])
  await expect(button(page, /Physical therapy Every Tuesday.*Needs a ride/)).toBeVisible()
  await expect(button(page, /Hospital stay.*Visit notes/)).toBeVisible()
  await page.getByRole('searchbox').fill('walker zebra')
  await expect(heading(page, 'Nothing matches')).toBeVisible()
  await page.getByRole('searchbox').fill('walker okafor')
  await expect.poll(days(page)).toEqual(['Tuesday, January 12'])
  await button(page, 'Close the search').click()
  await expect(choice(page, /January 26/)).toBeChecked()
})

test('Home lists what is coming up for every relative, and follows what changed out of view', async ({ phone }) => {
  const { page } = phone
  await phone.loadSampleFamily()
  await expect(button(page, /^Ruth/)).toContainText(/Next: Cardiac rehab, today 12:30\sPM/)
  await expect(button(page, /Cardiac rehab Ruth/)).toHaveCount(1)
  await expect(button(page, /Cardiology follow-up Ruth/)).toContainText('Anna is going')
  await expect(button(page, /Physical therapy Ruth/)).toContainText('Needs a ride')
  await button(page, /Eye exam Walter/).click()
  await expect(mentioning(page, 'Clearview Eye Center')).toBeVisible()
  await goBack(page)
  await button(page, 'Refill lisinopril Ruth · Anna · Overdue since Wednesday').click()
  await expect(heading(page, 'Refill lisinopril')).toBeVisible()
  await goBack(page)

  await button(page, /^Ruth/).click()
  await expect(button(page, /^Calendar,/)).toContainText('6 items · 1 today')
  await expect(button(page, /^Care Tasks,/)).toContainText('5 items · 1 today · 1 overdue')
  await openCalendar(page)
  await addAppointment(page, { Title: 'Blood test', Date: '2027-01-08', Starts: '11:00' })
  await goBack(page, 2)
  await expect(button(page, /^Calendar,/)).toContainText('7 items · 2 today')
  await goBack(page)
  await expect(button(page, /^Ruth/)).toContainText('Next: Blood test')
  await phone.setClock(newYork('2027-01-08T12:45'))
  await expect(button(page, /^Ruth/)).toContainText('Now: Cardiac rehab')
})
