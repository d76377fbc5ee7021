import {
  contestedRides,
  draftOf,
  earlierDrivers,
  endSeriesBefore,
  findOccurrence,
  findOccurrenceOrDropped,
  isGoingAhead,
  needsRideEdit,
  occurrencesIn,
  questionEdit,
  questionsOf,
  recordOf,
  rideEdit,
  scheduleEdit,
  planRevision,
  visitNotesEdit,
  type Occurrence,
} from '@tendfold/core/calendar'
import { conflictCopiesOf, type SectionContent } from '@tendfold/core/items'
import { change, type Edit } from '@tendfold/core/vault'
import { afterAll, beforeAll, describe, expect, test } from 'vitest'
import type { Device } from '../support/device'
import { startServer, type TestServer } from '../support/server'
import { household, photo, syncFully } from '../sync/household'
import { NEW_YORK, part } from '../../packages/core/src/calendar/__tests__/content'

let server: TestServer
beforeAll(async () => void (server = await startServer()))
afterAll(() => server.stop())

const VISIT = '2027-01-12'
const BEFORE = Date.parse('2027-01-08T12:00Z')
const TUESDAYS = part('2027-01-05 10:00', { rule: 'FREQ=WEEKLY;BYDAY=TU', needsRide: true })
const ONE_OFF = part(`${VISIT} 10:00`)

async function family(first = TUESDAYS) {
  const { phone, tablet } = await household(server.url)
  const sectionId = phone.vault.store.getState().relatives[0]!.sections.calendar!.id
  const id = phone.vault.newId()
  await phone.vault.save(sectionId, [{ op: 'put', id, type: 'appointment', data: { salt: 'salt', parts: [first] } }])
  await syncFully(phone, tablet)
  const contentOn = (device: Device) => device.vault.store.getState().contents[sectionId]!
  const visitOn = (device: Device, date = VISIT) => findOccurrenceOrDropped(contentOn(device), id, date)!
  const save = (device: Device, ...edits: Edit[]) => device.vault.save(sectionId, edits)
  const saveForm = (device: Device, typed: object, visit = visitOn(device)) =>
    save(device, ...planRevision({ ...draftOf(visit), ...typed }, visit, 'one', contentOn(device), device.now).edits)
  const ask = (device: Device, text: string, date?: string) =>
    save(device, questionEdit(visitOn(device, date), { id: device.vault.newId(), text, now: device.now }))

  async function whileOffline(work: () => Promise<unknown>) {
    phone.network.fault = tablet.network.fault = () => 'dropped'
    await work()
    await syncFully(phone, tablet)
    phone.network.fault = tablet.network.fault = () => undefined
    await syncFully(phone, tablet, phone)
  }
  return { phone, tablet, id, contentOn, visitOn, save, saveForm, ask, whileOffline }
}

describe('two devices offline', () => {
  test('both keep the questions that they added, in one order', async () => {
    const { phone, tablet, visitOn, ask, whileOffline } = await family()
    await whileOffline(async () => {
      await ask(phone, 'Walker height?')
      phone.now -= 60_000
      await ask(phone, 'Stairs?')
      await ask(tablet, 'Ice or heat?')
    })
    const [here, there] = [phone, tablet].map((device) => questionsOf(visitOn(device)).map(({ data }) => data.text))
    expect(here).toEqual(there)
    expect(here).toContain('Ice or heat?')
    expect(here!.filter((text) => text !== 'Ice or heat?')).toEqual(['Walker height?', 'Stairs?'])
    expect(questionsOf(visitOn(phone, '2027-01-19'))).toEqual([])
  })

  test('one moves a visit and the other later takes its ride: it is moved, and has its driver', async () => {
    const { phone, tablet, visitOn, contentOn, save, whileOffline } = await family()
    await whileOffline(async () => {
      await save(phone, scheduleEdit(visitOn(phone), { timing: { ...TUESDAYS.timing, day: '2027-01-14' } }))
      tablet.now += 60_000
      await save(tablet, rideEdit(visitOn(tablet), { name: 'Sam' }))
    })
    for (const device of [phone, tablet]) {
      expect(visitOn(device)).toMatchObject({
        moved: true,
        timing: { day: '2027-01-14' },
        ride: { driver: { name: 'Sam' } },
      })
      expect([...contentOn(device).entries.values()].filter((entry) => entry.isConflictCopy)).toEqual([])
    }
  })

  test.each([
    ['a visit of a series', TUESDAYS, false],
    ['a one-off', ONE_OFF, true],
  ])('one moves %s and the other later says whether it needs a ride: it stays moved', async (_, first, needed) => {
    const { phone, tablet, visitOn, saveForm, save, whileOffline } = await family(first)
    await whileOffline(async () => {
      await saveForm(phone, { time: '08:00' })
      tablet.now += 60_000
      await save(tablet, needsRideEdit(visitOn(tablet), needed))
    })
    for (const device of [phone, tablet]) {
      expect(visitOn(device)).toMatchObject({ timing: { time: '08:00' }, ride: { state: needed ? 'needed' : 'none' } })
    }
  })

  test('both find out that they took the same ride, until the visit is over', async () => {
    const { phone, tablet, visitOn, contentOn, save, whileOffline } = await family()
    await whileOffline(async () => {
      await save(
        phone,
        rideEdit(visitOn(phone), { name: 'Anna' }),
        rideEdit(visitOn(phone, '2027-01-19'), { name: 'Lee' })
      )
      await save(
        tablet,
        rideEdit(visitOn(tablet), { name: 'Sam' }),
        rideEdit(visitOn(tablet, '2027-01-19'), { name: 'lee' })
      )
    })
    const { accountId } = phone.vault
    for (const device of [phone, tablet]) {
      const drivers = contestedRides(contentOn(device), accountId, BEFORE).flatMap(({ occurrence, copy }) =>
        [recordOf(occurrence, 'ride')!, copy].map(({ data }) => data.driver?.name)
      )
      expect(drivers.sort()).toEqual(['Anna', 'Sam'])
    }
    expect(contestedRides(contentOn(phone), 'someone else', BEFORE)).toEqual([])
    expect(contestedRides(contentOn(phone), accountId, visitOn(phone).endAt)).toEqual([])
  })

  test('neither loses the notes that they wrote', async () => {
    const { phone, tablet, visitOn, contentOn, save, whileOffline } = await family()
    await whileOffline(async () => {
      await save(phone, visitNotesEdit(visitOn(phone), 'Ice daily'))
      await save(tablet, visitNotesEdit(visitOn(tablet), 'No stairs'))
    })
    const kept = recordOf(visitOn(phone), 'visitNotes')!
    const versions = [kept, ...conflictCopiesOf<'visitNotes'>(contentOn(phone), kept)]
    expect(versions.map(({ data }) => data.text).sort()).toEqual(['Ice daily', 'No stairs'])
  })
})

test('dates that a new rule lacks stay listed for their notes, questions or files, and for nothing else', async () => {
  const { phone, id, visitOn, contentOn, save, ask } = await family()
  await save(phone, visitNotesEdit(visitOn(phone, '2027-01-05'), 'Went well'))
  await ask(phone, 'Stairs?')
  await save(phone, { op: 'attach', parentId: id, occurrenceDate: '2027-01-19', file: photo() })
  await save(phone, rideEdit(visitOn(phone, '2027-01-26'), { name: 'Sam' }))
  await save(phone, change(visitOn(phone).appointment, { parts: [part('2027-01-28 10:00')] }))

  const january = { firstDay: '2027-01-01', lastDay: '2027-01-31', timeZone: NEW_YORK }
  expect(occurrencesIn(contentOn(phone), january).map(({ timing, status }) => `${timing.day} ${status}`)).toEqual([
    '2027-01-05 dropped',
    '2027-01-12 dropped',
    '2027-01-19 dropped',
    '2027-01-28 scheduled',
  ])
  expect(occurrencesIn(contentOn(phone), january, isGoingAhead)).toHaveLength(1)
  expect(findOccurrence(contentOn(phone), id, VISIT)?.status).toBe('dropped')
  await save(phone, change(questionsOf(visitOn(phone))[0]!, { removed: true }))
  expect(findOccurrence(contentOn(phone), id, VISIT)).toBeUndefined()
})

test.each<[string, (visit: Occurrence, content: SectionContent) => Edit[]]>([
  ['a skip', (visit) => [scheduleEdit(visit, { status: 'skipped' })]],
  ['a move', (visit) => [scheduleEdit(visit, { timing: { ...visit.timing, time: '15:00' } })]],
  ['a ride', (visit) => [rideEdit(visit, { name: 'Sam' })]],
  ['needing no ride', (visit) => [needsRideEdit(visit, false)]],
  ['stopping the series', endSeriesBefore],
])('undo takes back %s', async (_, editsFor) => {
  const { phone, visitOn, contentOn, save } = await family()
  const state = ({ status, startAt, moved, ride } = visitOn(phone)) => ({ status, startAt, moved, ride })
  const before = state()
  const edits = editsFor(visitOn(phone), contentOn(phone))
  const { undo } = await save(phone, ...edits)
  expect(state()).not.toEqual(before)
  await save(phone, ...undo)
  expect(state()).toEqual(before)
})

test('needing no ride is said for one visit of a series, and takes its driver off', async () => {
  const { phone, visitOn, save } = await family()
  await save(phone, rideEdit(visitOn(phone), { name: 'Sam' }))
  await save(phone, needsRideEdit(visitOn(phone), false))
  expect([VISIT, '2027-01-19'].map((date) => visitOn(phone, date).ride.state)).toEqual(['none', 'needed'])
})

test.each([TUESDAYS, ONE_OFF])(
  'a tap or the form says whether a ride is needed, whichever came last',
  async (first) => {
    const { phone, visitOn, save, saveForm } = await family(first)
    const usual = first.details.needsRide
    for (let round = 0; round < 2; round++) {
      await save(phone, needsRideEdit(visitOn(phone), !usual))
      await saveForm(phone, { title: `Physio ${round}` })
      expect(draftOf(visitOn(phone)).needsRide).toBe(!usual)
      await saveForm(phone, { needsRide: usual })
      expect(visitOn(phone).ride.state).toBe(usual ? 'needed' : 'none')
    }
  }
)

test('a week that needs no ride still needs none when the series changes its day', async () => {
  const { phone, visitOn, contentOn, save } = await family()
  await save(phone, needsRideEdit(visitOn(phone), false))
  const first = visitOn(phone, '2027-01-05')
  const draft = { ...draftOf(first), rule: 'FREQ=WEEKLY;BYDAY=WE' }
  await save(phone, ...planRevision(draft, first, 'all', contentOn(phone), phone.now).edits)
  expect(['2027-01-13', '2027-01-20'].map((date) => visitOn(phone, date))).toMatchObject([
    { status: 'scheduled', ride: { state: 'none' } },
    { status: 'scheduled', ride: { state: 'needed' } },
  ])
})

test('earlier drivers are offered once each, latest first', async () => {
  const { phone, visitOn, contentOn, save } = await family()
  for (const [date, name] of Object.entries({ '2027-01-05': 'sam', '2027-01-12': 'Anna', '2027-01-19': 'Sam' })) {
    phone.now += 1000
    await save(phone, rideEdit(visitOn(phone, date), { name }))
  }
  expect(earlierDrivers(contentOn(phone))).toEqual(['Sam', 'Anna'])
})
