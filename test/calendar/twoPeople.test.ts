import {
  draftOf,
  endSeriesBefore,
  findOccurrenceOrDropped,
  moveStart,
  needsRideEdit,
  nextOccurrences,
  planRevision,
  questionEdit,
  questionsOf,
  rideEdit,
  scheduleEdit,
  visitNotesEdit,
} from '@tendfold/core/calendar'
import { change, conflictCopiesOf, putBack } from '@tendfold/core/items'
import { addDays } from '@tendfold/core/time'
import { describe, expect, test } from 'vitest'
import { part } from '../../packages/core/src/calendar/__tests__/content'
import { clockText, instant, openPhone } from '../../packages/core/src/watch/__tests__/phone'
import { createFakeRoutes } from '../fakes/routes'

const ONE_OFF = part('2027-03-09 09:00', { reminderMinutes: [0] })
const TUESDAYS = part('2027-03-02 09:00', {
  rule: 'FREQ=WEEKLY',
  ending: { type: 'count', count: 4 },
  reminderMinutes: [0],
})

/** One phone's view of the appointment. Days are "MM-DD" in 2027. */
function calendarOn(phone, id: string) {
  const { sectionId } = phone.appointment(id)
  const content = () => phone.device.vault.store.getState().contents[sectionId]
  const on = (date = '03-09') => findOccurrenceOrDropped(content(), id, `2027-${date}`)!
  const save = (...edits) => phone.device.vault.save(sectionId, edits)
  return {
    content,
    on,
    save,
    edit(seen, scope, { day, ...fields }) {
      const draft = { ...moveStart(draftOf(seen), { day: day && `2027-${day}` }), ...fields }
      return save(...planRevision(draft, seen, scope, content(), phone.device.now).edits)
    },
    rings: () => phone.notifier.waiting.map(({ at }) => clockText(at).slice(5)),
    each: (name: string) => nextOccurrences(content(), phone.device.now, 9).map(({ details }) => details[name]),
    copies: () => [on().appointment, ...on().records].flatMap((item) => conflictCopiesOf(content(), item)),
  }
}

/** Neither phone syncs until `meet`. */
async function twoPhones(first) {
  let now = instant('2027-03-01 08:00')
  const connect = createFakeRoutes(() => now)
  const hers = await openPhone({ connect })
  const id = await hers.add(first)
  const his = await openPhone({ connect, sameAccountAs: hers.device })
  async function meet() {
    for (const phone of [hers, his, hers]) await phone.sync()
  }
  const later = () => (hers.device.now = his.device.now = now += 2000)
  await meet()
  later()
  return { ann: calendarOn(hers, id), ben: calendarOn(his, id), meet, later }
}

describe.each(['offline', 'in a form that is open when her change arrives'])('Ben adds a note %s', (how) => {
  async function noteAfter(first, scope, act) {
    const { ann, ben, meet, later } = await twoPhones(first)
    const seen = ben.on()
    await act(ann)
    if (how !== 'offline') await meet()
    later()
    await ben.edit(seen, scope, { notes: 'Bring the scan' })
    await meet()
    return [ann, ben]
  }
  const move = (ann) => ann.edit(ann.on(), 'one', { day: '03-11', time: '14:30' })
  const cancel = (ann) => ann.save(scheduleEdit(ann.on(), { status: 'cancelled' }))
  const split = (ann) => ann.edit(ann.on('03-16'), 'following', { day: '03-17', time: '14:00' })
  const stop = (ann) => ann.save(...endSeriesBefore(ann.on('03-16'), ann.content()))

  test.each([
    ['moves a one-off', ONE_OFF, move, ['03-11 14:30']],
    ['moves one visit of a series', TUESDAYS, move, ['03-02 09:00', '03-11 14:30', '03-16 09:00', '03-23 09:00']],
    ['cancels one visit of a series', TUESDAYS, cancel, ['03-02 09:00', '03-16 09:00', '03-23 09:00']],
  ])('after Ann %s: both changes stand, and so do her reminders', async (_, first, act, rings) => {
    for (const calendar of await noteAfter(first, 'one', act)) {
      expect(calendar.rings()).toEqual(rings)
      expect(calendar.on().details.notes).toBe('Bring the scan')
      expect(calendar.copies()).toEqual([])
    }
  })

  test.each([
    ['splits', split, ['03-02 09:00', '03-09 09:00', '03-17 14:00', '03-24 14:00']],
    ['stops', stop, ['03-02 09:00', '03-09 09:00']],
  ])('to a whole series that Ann %s: it reaches every visit', async (_, act, rings) => {
    for (const calendar of await noteAfter(TUESDAYS, 'all', act)) {
      expect(calendar.rings()).toEqual(rings)
      expect(calendar.each('notes')).toEqual(rings.map(() => 'Bring the scan'))
      expect(calendar.copies()).toEqual([])
    }
  })
})

test.each([
  ['a one-off', ONE_OFF],
  ['one visit of a series', TUESDAYS],
])('both move %s: the newer time holds whole, and using the other changes nothing else', async (_, first) => {
  const { ann, ben, meet, later } = await twoPhones(first)
  await ann.edit(ann.on(), 'one', { day: '03-11', location: 'Annex' })
  later()
  await ben.edit(ben.on(), 'one', { time: '14:00' })
  await meet()
  expect(ann.on()).toMatchObject({ timing: { day: '2027-03-09', time: '14:00' }, details: { location: 'Annex' } })
  expect(ann.copies().map(({ disputed }) => disputed)).toEqual([['timing']])

  await ann.edit(ann.on(), 'one', { title: 'Echo' })
  const [copy] = ann.copies()
  await ann.save(putBack(ann.content().entries.get(copy!.parentId), copy!), { op: 'dismiss', conflictCopy: copy })
  expect(ann.on()).toMatchObject({
    timing: { day: '2027-03-11', time: '09:00' },
    details: { title: 'Echo', location: 'Annex' },
  })
})

test('a moved one-off never lends its time to the series that someone else made of it', async () => {
  const { ann, ben, meet, later } = await twoPhones(ONE_OFF)
  await ben.edit(ben.on(), 'all', { rule: 'FREQ=WEEKLY;BYDAY=TU', ends: 'count', count: '2' })
  later()
  await ann.edit(ann.on(), 'one', { day: '03-11', time: '14:30' })
  await meet()
  expect(ben.rings()).toEqual(['03-11 14:30'])
  await ben.save(putBack(ben.on().appointment, ben.copies()[0]!))
  await meet()
  expect(ann.rings()).toEqual(['03-09 09:00', '03-16 09:00'])
})

test('a question is reworded and ticked, and a ride is asked for and taken, on two phones at once', async () => {
  const { ann, ben, meet, later } = await twoPhones(ONE_OFF)
  await ann.save(questionEdit(ann.on(), { id: crypto.randomUUID(), text: 'Salt?', now: 0 }))
  await meet()
  await ann.save(change(questionsOf(ann.on())[0]!, { asked: true }), rideEdit(ann.on(), { name: 'Ann' }))
  later()
  await ben.save(change(questionsOf(ben.on())[0]!, { text: 'Less salt?' }), needsRideEdit(ben.on(), true))
  await meet()
  expect(questionsOf(ann.on())[0]!.data).toMatchObject({ text: 'Less salt?', asked: true })
  expect(ann.on()).toMatchObject({ ride: { driver: { name: 'Ann' } }, details: { needsRide: true } })
  expect(ann.copies()).toEqual([])
})

test('Undo gives a series its days back, with its skip and driver, and keeps a title typed meanwhile', async () => {
  const { ann, ben, meet } = await twoPhones(TUESDAYS)
  await ann.save(scheduleEdit(ann.on('03-16'), { status: 'skipped' }), rideEdit(ann.on(), { name: 'Dan' }))
  const { undo } = await ann.edit(ann.on(), 'following', { day: '03-10' })
  await meet()
  await ben.edit(ben.on('03-02'), 'all', { title: 'Therapy' })
  await meet()
  await ann.save(...undo)
  await meet()
  expect(ben.rings()).toEqual(['03-02 09:00', '03-09 09:00', '03-23 09:00'])
  expect(ben.each('title')).toEqual(Array(4).fill('Therapy'))
  expect([ben.on().ride.state, ben.copies()]).toEqual(['taken', []])
})

test('Undo brings back visit notes that were typed over', async () => {
  const { ann } = await twoPhones(ONE_OFF)
  await ann.save(visitNotesEdit(ann.on(), 'Ice daily'))
  await ann.save(...(await ann.save(visitNotesEdit(ann.on(), ''))).undo)
  expect(ann.on().records).toMatchObject([{ data: { text: 'Ice daily' } }])
})

describe('while Ann turns Tuesdays into Wednesdays', () => {
  async function meanwhile(act) {
    const phones = await twoPhones(TUESDAYS)
    const { undo } = await phones.ann.edit(phones.ann.on(), 'following', { day: '03-10' })
    phones.later()
    await act(phones.ben, phones.ben.on('03-16'))
    await phones.meet()
    return { ...phones, undo }
  }
  const callOff = (status) => (ben, visit) => ben.save(scheduleEdit(visit, { status }))
  const delay = (ben, visit) => ben.edit(visit, 'one', { time: '14:00' })

  test.each([
    ['skips', callOff('skipped'), [], []],
    ['cancels', callOff('cancelled'), [], []],
    ['delays', delay, ['03-17 14:00'], ['03-16 14:00']],
    ['moves', (ben, visit) => ben.edit(visit, 'one', { day: '03-19' }), ['03-19 09:00'], ['03-19 09:00']],
  ])('Ben %s a Tuesday offline: its Wednesday follows, until she undoes her change', async (_, act, rings, undone) => {
    const { ann, ben, meet, undo } = await meanwhile(act)
    for (const each of [ann, ben]) expect(each.rings()).toEqual(['03-02 09:00', '03-10 09:00', ...rings, '03-24 09:00'])
    await ann.save(...undo)
    await meet()
    expect(ben.rings()).toEqual(['03-02 09:00', '03-09 09:00', ...undone, '03-23 09:00'])
  })

  test('Ben takes a ride, and then drives on the Wednesday, which his screen now shows', async () => {
    const { ann, ben } = await meanwhile((his, visit) => his.save(rideEdit(visit, { name: 'Ben' })))
    expect(ben.on('03-16')).toMatchObject({ originalDate: '2027-03-17', ride: { driver: { name: 'Ben' } } })
    await ann.save(rideEdit(ann.on('03-17'), null))
    expect(ann.on('03-17').ride.state).toBe('none')
  })

  test.each([
    ['03-09', ['03-09 09:00', '03-23 09:00']],
    ['03-11', ['03-11 09:00', '03-25 09:00']],
  ])('his skip goes along when she then moves the series to %s', async (day, rings) => {
    const { ann, ben, meet } = await meanwhile(callOff('skipped'))
    await ann.edit(ann.on('03-10'), 'following', { day })
    await meet()
    expect(ben.rings().slice(1)).toEqual(rings)
  })

  test.each([
    [['03-10', '03-11'], '03-18'],
    [['03-10', '03-11', '03-12'], '03-19'],
    [['03-10', '03-09'], '03-16'],
  ])('his skip and his ride follow, though she moved the series to each of %s before he synced', async (days, date) => {
    const { ann, ben, meet, later } = await twoPhones(TUESDAYS)
    await ben.save(scheduleEdit(ben.on('03-16'), { status: 'skipped' }), rideEdit(ben.on('03-16'), { name: 'Ben' }))
    for (const [index, day] of days.entries()) {
      later()
      await ann.edit(ann.on(days[index - 1]), 'following', { day })
    }
    await meet()
    for (const each of [ann, ben]) {
      expect(each.on(date)).toMatchObject({ status: 'skipped', ride: { driver: { name: 'Ben' } } })
      expect(each.rings()).toHaveLength(3)
    }
  })

  test('the visit that he delayed can be moved back to its Tuesday', async () => {
    const { ann, ben, meet } = await meanwhile(delay)
    await ben.edit(ben.on('03-17'), 'one', { day: '03-16' })
    await meet()
    expect(ann.rings()[2]).toBe('03-16 14:00')
  })
})

test('a series with 2,000 characters of notes is changed from 32 later dates, and still merges', async () => {
  const notes = 'Bring the scan, and fast. '.repeat(77).slice(0, 2000)
  const { ann, ben, meet, later } = await twoPhones(part('2027-03-02 09:00', { rule: 'FREQ=DAILY', notes }))
  for (let turn = 1; turn <= 32; turn++) {
    await ann.edit(ann.on(addDays('2027-03-02', turn).slice(5)), 'following', { location: `Room ${turn}` })
  }
  later()
  await ben.edit(ben.on(), 'all', { title: 'Dialysis' })
  await meet()
  for (const each of [ann, ben]) {
    expect(each.on('04-03').details).toMatchObject({ title: 'Dialysis', location: 'Room 32', notes })
    expect(each.copies()).toEqual([])
  }
})
