import { expect, test, type Phone } from './support'
import { button } from './support/screen'
import { axeFaults, EMPTY_TOUR, FAMILY_TOUR, layoutFaults, lengthenText, walk, type Stop } from './support/tour'

const PHONE = { viewport: { width: 390, height: 844 }, colorScheme: 'dark' } as const
const SMALL_PHONE = { viewport: { width: 320, height: 568 }, colorScheme: 'light' } as const
const TABLET = { viewport: { width: 1024, height: 768 }, colorScheme: 'light' } as const

/** Generous, so that a busy machine fails nothing. */
const MS_PER_STOP = 15_000

const countOf = (stops: Stop[]): number => stops.reduce((sum, [, , ...onward]) => sum + 1 + countOf(onward), 0)

async function inspect(phone: Phone, stops: Stop[]) {
  test.setTimeout(countOf(stops) * MS_PER_STOP)
  const faults: string[] = []
  const untoured = new Set((await phone.routes()).all)
  await walk(phone, stops, async (name) => {
    const found = [...(await axeFaults(phone.page)), ...(await layoutFaults(phone.page))]
    faults.push(...found.map((fault) => `${name}: ${fault}`))
    untoured.delete((await phone.routes()).open.at(-1)!)
  })
  return { faults, untoured: [...untoured] }
}

for (const [device, options] of Object.entries({ 'a dark phone': PHONE, 'a small phone': SMALL_PHONE })) {
  test(`the empty screens are accessible on ${device}`, async ({ openPhone }) => {
    expect((await inspect(await openPhone('main', options), EMPTY_TOUR)).faults).toEqual([])
  })
}

for (const [device, options] of Object.entries({ 'a dark phone': PHONE, 'a tablet': TABLET })) {
  test(`every route is toured, and accessible on ${device}`, async ({ openPhone }) => {
    const phone = await openPhone('main', options)
    await phone.loadSampleFamily()
    expect(await inspect(phone, FAMILY_TOUR)).toEqual({ faults: [], untoured: [] })
  })
}

test('a small phone holds long and non-Latin text, offline', async ({ openPhone }) => {
  const phone = await openPhone('main', SMALL_PHONE)
  await phone.setOffline(true)
  await phone.loadSampleFamily()
  await lengthenText(phone)
  await expect(button(phone.page, /^Ruth Featherstonehaugh/)).toBeVisible()
  expect((await inspect(phone, FAMILY_TOUR)).faults).toEqual([])
})

test('the checks notice a nameless, small button that sticks out', async ({ phone: { page } }) => {
  const bad = '<button role="button" style="position: absolute; right: -9px; width: 30px; height: 30px"></button>'
  await page.getByTestId('app').evaluate((app, html) => app.insertAdjacentHTML('beforeend', html), bad)
  expect(await layoutFaults(page)).toEqual(['small target: ', 'sticks out: '])
  expect(await axeFaults(page)).toEqual([expect.stringMatching(/^button-name/)])
})
