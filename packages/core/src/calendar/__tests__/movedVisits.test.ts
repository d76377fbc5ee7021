import {
  draftOf,
  endSeriesBefore,
  findOccurrence,
  moveStart,
  nextOccurrences,
  scopesFor,
  planRevision,
  type AppointmentDraft,
  type EditScope,
} from '@tendfold/core/calendar'
import { describe, expect, it } from 'vitest'
import { createFakeRoutes } from '../../../../../test/fakes/routes'
import { NEW_YORK, part, type PartFields } from './content'
import { clockText, instant, openPhone, type Phone } from '../../watch/__tests__/phone'

/** One series on a real vault, edited as the screens edit it. Days are "MM-DD" in 2027. */
function seriesOn(phone: Phone, id: string) {
  const { sectionId } = phone.appointment(id)
  const content = () => phone.device.vault.store.getState().contents[sectionId]!
  const on = (date: string) => findOccurrence(content(), id, `2027-${date}`)!
  const draft = (date: string, { day, ...fields }: Partial<AppointmentDraft>) => ({
    ...moveStart(draftOf(on(date)), { day: day && `2027-${day}` }),
    ...fields,
  })
  return {
    phone,
    id,
    on,
    scopes: (date: string, fields: Partial<AppointmentDraft>) => scopesFor(draft(date, fields), on(date), content()),
    edit: (date: string, scope: EditScope, fields: Partial<AppointmentDraft>) =>
      phone.save(sectionId, planRevision(draft(date, fields), on(date), scope, content(), phone.device.now).edits),
    stop: (date: string) => phone.save(sectionId, endSeriesBefore(on(date), content())),
    rings: () => phone.notifier.waiting.map(({ at }) => clockText(at).slice(5)),
    listed: () =>
      nextOccurrences(content(), phone.device.now, 9).map(({ timing, status }) => `${timing.day.slice(5)} ${status}`),
  }
}

/** March 2, 9, 16 and 23, each with a reminder at its start. */
async function fourTuesdays(fields: PartFields = {}, options: Parameters<typeof openPhone>[0] = {}) {
  const phone = await openPhone(options)
  const repeat = { rule: 'FREQ=WEEKLY', ending: { type: 'count', count: 4 } } as const
  return seriesOn(phone, await phone.add(part('2027-03-02 09:00', { ...repeat, reminderMinutes: [0], ...fields })))
}

describe('stopping a series goes by when visits take place', () => {
  it.each([
    ['03-09', '03-30', '03-09', '03-02 03-16 03-23'],
    ['03-02', '03-30', '03-02', '03-09 03-16 03-23'],
    ['03-09', '03-30', '03-23', '03-02 03-16'],
    ['03-23', '03-05', '03-16', '03-02 03-05 03-09'],
    ['03-23', '03-05', '03-23', '03-02'],
    ['03-23', '03-01', '03-02', '03-01'],
    ['03-23', '03-01', '03-23', ''],
    ['03-09', '03-11', '03-09', '03-02'],
  ])('with %s moved to %s, a stop from the visit of %s leaves "%s"', async (date, day, stopped, left) => {
    const series = await fourTuesdays()
    await series.edit(date, 'one', { day })
    await series.stop(stopped)
    expect(series.rings().join(' ').replaceAll(' 09:00', '')).toBe(left)
  })

  it('keeps the morning visit when stopped from one that was moved to that afternoon', async () => {
    const series = await fourTuesdays()
    await series.edit('03-09', 'one', { day: '03-16', time: '15:00' })
    await series.stop('03-09')
    expect(series.rings()).toEqual(['03-02 09:00', '03-16 09:00'])
  })
})

it.each([
  ['03-09', '03-11', 'one following all'],
  ['03-09', '03-18', 'one all'],
  ['03-16', '03-05', 'one all'],
])('the visit of %s, moved to %s, offers a new time for: %s', async (date, day, scopes) => {
  const series = await fourTuesdays()
  await series.edit(date, 'one', { day })
  expect(series.scopes(date, { time: '14:00' }).join(' ')).toBe(scopes)
})

describe('putting a series off by a week', () => {
  it('keeps what was typed for the visit that it lands on', async () => {
    const series = await fourTuesdays()
    await series.edit('03-09', 'one', { notes: 'Fast' })
    await series.edit('03-16', 'one', { notes: 'Bring the scan', location: 'Annex' })
    await series.edit('03-09', 'following', { day: '03-16' })
    expect(series.on('03-16').details).toMatchObject({ notes: 'Bring the scan\n\nFast', location: 'Annex' })
  })

  it('is not offered where it would undo the move of that visit', async () => {
    const series = await fourTuesdays()
    await series.edit('03-16', 'one', { day: '03-19' })
    expect(series.scopes('03-09', { day: '03-16' })).toEqual(['one'])
  })
})

it('keeps a date listed for the notes that its own form gave it', async () => {
  const series = await fourTuesdays()
  await series.edit('03-16', 'one', { notes: 'Bring the scan' })
  await series.edit('03-23', 'one', { location: 'Annex' })
  await series.stop('03-09')
  expect(series.listed()).toEqual(['03-02 scheduled', '03-16 dropped'])
  expect(series.on('03-16').details.notes).toBe('Bring the scan')
})

describe('a visit that is moved offline', () => {
  async function movedWhile(day: string, act: (series: ReturnType<typeof seriesOn>) => Promise<void>) {
    const connect = createFakeRoutes(() => instant('2027-03-01 08:00'))
    const here = await fourTuesdays({}, { connect })
    await here.phone.sync()
    const there = await openPhone({ connect, sameAccountAs: here.phone.device })
    await there.sync()
    await act(here)
    await seriesOn(there, here.id).edit('03-16', 'one', { day })
    for (const phone of [here.phone, there, here.phone]) await phone.sync()
    return [here, seriesOn(there, here.id)] as const
  }
  const toWednesdays = (series) => series.edit('03-09', 'following', { day: '03-10' })

  it.each([
    ['03-19', ['03-19', '03-24']],
    ['03-26', ['03-24', '03-26']],
  ])('to %s is that week’s one visit, and rings, though another phone gave its series new days', async (day, days) => {
    for (const series of await movedWhile(day, toWednesdays)) {
      expect(series.listed().slice(2)).toEqual(days.map((each) => `${each} scheduled`))
      expect(series.rings().slice(2)).toEqual(days.map((each) => `${each} 09:00`))
    }
  })

  it('stays booked, and can be moved again, if the new days leave its week out', async () => {
    const [series] = await movedWhile('03-19', (here) => here.edit('03-09', 'following', { every: '2' }))
    expect(series.scopes('03-16', { time: '14:00' })).toEqual(['one'])
    await series.edit('03-16', 'one', { time: '14:00' })
    expect(series.rings().slice(2)).toEqual(['03-19 14:00', '03-23 09:00', '04-06 09:00'])
  })

  it('can then be moved again, and stopped with its series', async () => {
    const [series] = await movedWhile('03-19', toWednesdays)
    expect(series.scopes('03-17', { time: '14:00' })).toEqual(['one', 'following', 'all'])
    await series.edit('03-17', 'one', { time: '14:00' })
    expect(series.rings().slice(2)).toEqual(['03-19 14:00', '03-24 09:00'])
    await series.stop('03-17')
    expect(series.rings()).toEqual(['03-02 09:00', '03-10 09:00'])
  })

  it.each([
    ['03-19', '03-02 03-09'],
    ['03-05', '03-02 03-05 03-09'],
  ])('to %s, while another phone stops the series from it, leaves %s ringing', async (day, left) => {
    const [series] = await movedWhile(day, (here) => here.stop('03-16'))
    expect(series.rings().join(' ').replaceAll(' 09:00', '')).toBe(left)
  })
})

describe("once the relative's time zone is put right", () => {
  it.each([
    ['all', '03-04 11:00'],
    ['following', '03-04 14:00'],
  ] as const)('a series that takes the new zone for %s takes its moved visits along', async (scope, first) => {
    const series = await fourTuesdays({ timeZone: 'America/Los_Angeles' })
    await series.edit('03-02', 'one', { day: '03-04', time: '11:00' })
    await series.edit('03-16', 'one', { day: '03-18', time: '11:00' })
    await series.edit('03-09', scope, { timeZone: NEW_YORK })
    expect(series.rings()).toEqual([first, '03-09 09:00', '03-18 11:00', '03-23 09:00'])
  })

  it('each stretch of a series keeps its own time', async () => {
    const series = await fourTuesdays({ timeZone: 'America/Los_Angeles' })
    await series.edit('03-16', 'following', { time: '14:00' })
    await series.edit('03-02', 'all', { timeZone: NEW_YORK })
    expect(series.rings()).toEqual(['03-02 09:00', '03-09 09:00', '03-16 14:00', '03-23 14:00'])
  })

  it('an all-day reminder counts from 9:00 on the new clock', async () => {
    const phone = await openPhone()
    await phone.add(part('2027-03-05', { reminderMinutes: [0] }))
    await phone.device.vault.updateProfile(phone.relative().id, {
      displayName: 'Ruth',
      timeZone: 'America/Los_Angeles',
    })
    await phone.watch.reconcile()
    expect(phone.notifier.waiting.map(({ at }) => clockText(at))).toEqual(['2027-03-05 12:00'])
  })
})
