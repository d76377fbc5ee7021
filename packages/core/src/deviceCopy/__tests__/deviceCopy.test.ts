import { draftOf, planRevision } from '@tendfold/core/calendar'
import { describe, expect, it, vi } from 'vitest'
import { createFakeRoutes } from '../../../../../test/fakes/routes'
import { NEW_YORK, contentOf, firstOf, part } from '../../calendar/__tests__/content'
import { clockText, instant, openPhone, type Phone } from '../../watch/__tests__/phone'

const FOUR_WEEKS = { rule: 'FREQ=WEEKLY', ending: { type: 'count', count: 4 } } as const
const starts = ({ calendar }: Phone, calendarId = 'home') =>
  calendar.eventsIn(calendarId).map(({ span }) => (span.allDay ? span.firstDay : clockText(span.startAt)).slice(5))

async function openCopying(first = part('2027-03-02 10:00'), options: Parameters<typeof openPhone>[0] = {}) {
  const phone = await openPhone(options)
  const id = await phone.add(first)
  await phone.set({ calendarId: 'home', copyRelatives: { [phone.relative().id]: true } })
  return { phone, id }
}

describe('a copy', () => {
  it("has the title, place and time, no notes, and the relative's name only while names are allowed", async () => {
    const { phone } = await openCopying(part('2027-03-02 10:00', { location: 'Ward 4', notes: 'Bring warfarin' }))
    const span = { startAt: instant('2027-03-02 10:00'), endAt: instant('2027-03-02 11:00'), timeZone: NEW_YORK }
    expect(phone.calendar.eventsIn('home')).toMatchObject([{ title: 'Cardiology', location: 'Ward 4', span }])
    expect(JSON.stringify(phone.calendar.eventsIn('home'))).not.toMatch(/warfarin|Ruth/)
    await phone.set({ namesInReminders: true })
    expect(phone.calendar.eventsIn('home')).toMatchObject([{ title: 'Cardiology – Ruth' }])
    await phone.waitUntil('2027-04-01 08:00')
    await phone.set({ namesInReminders: false })
    expect(phone.calendar.eventsIn('home')).toMatchObject([{ title: 'Cardiology' }])
  })

  it.each(['America/Los_Angeles', 'Pacific/Auckland'])(
    'of a one-day all-day appointment is still one day after it is opened and saved five times in %s',
    async (timeZone) => {
      const { phone, id } = await openCopying(part('2027-03-09', { timeZone }), { timeZone })
      for (let round = 1; round <= 5; round++) {
        const seen = phone.appointment(id)
        const draft = { ...draftOf(firstOf(seen)), title: `Scan ${round}` }
        await phone.save(
          seen.sectionId,
          planRevision(draft, firstOf(seen), 'all', contentOf(seen), phone.device.now).edits
        )
      }
      expect(draftOf(firstOf(phone.appointment(id)))).toMatchObject({ allDay: true, day: '2027-03-09', endDay: '' })
      expect(phone.calendar.eventsIn('home')).toMatchObject([
        { title: 'Scan 5', span: { firstDay: '2027-03-09', lastDay: '2027-03-09' } },
      ])
    }
  )

  it('is made for six months of a series, and for a one-off however far ahead', async () => {
    const { phone } = await openCopying(part('2020-01-15', { rule: 'FREQ=MONTHLY' }))
    const far = await phone.add(part('2037-12-25'))
    expect(starts(phone)).toEqual(['03-15', '04-15', '05-15', '06-15', '07-15', '08-15', '12-25'])
    await phone.relaunch()
    await phone.remove(far)
    await phone.waitUntil('2027-04-01 08:00')
    expect(starts(phone)).toEqual(['03-15', '04-15', '05-15', '06-15', '07-15', '08-15', '09-15'])
  })

  it('of the third occurrence goes when that is skipped, and no other is touched', async () => {
    const { phone, id } = await openCopying(part('2027-03-02 10:00', FOUR_WEEKS))
    const [first, second, , fourth] = phone.calendar.eventsIn('home')
    await phone.changeOne(id, '2027-03-16', { status: 'skipped' })
    expect(phone.calendar.eventsIn('home')).toEqual([first, second, fourth])
  })

  it('that the user edited is put right, and keeps the notes that they added', async () => {
    const { phone } = await openCopying()
    const [copy] = phone.calendar.eventsIn('home')
    const notes = `Park in lot B\n${copy.notes}`
    await phone.calendar.update(copy.id, {
      ...copy,
      title: 'Mum',
      notes,
      span: { ...copy.span, endAt: copy.span.startAt },
    })
    await phone.watch.reconcile()
    expect(phone.calendar.eventsIn('home')).toEqual([{ ...copy, notes }])
  })

  it('follows a skip and a move with one write each, and goes when the appointment is deleted here', async () => {
    const { phone, id } = await openCopying(part('2027-03-02 10:00', FOUR_WEEKS))
    await phone.changeOne(id, '2027-03-16', { status: 'skipped' })
    await phone.changeOne(id, '2027-03-09', { timing: part('2027-03-10 14:00').timing })
    expect(starts(phone)).toEqual(['03-02 10:00', '03-10 14:00', '03-23 10:00'])
    expect(phone.calendar.writes).toBe(6)
    await phone.remove(id)
    expect(starts(phone)).toEqual([])
  })

  it("is not doubled when the phone's calendar gives all events new ids, nor lost when the user deletes it", async () => {
    const { phone } = await openCopying(part('2027-03-02', FOUR_WEEKS))
    const [first, second] = phone.calendar.eventsIn('home')
    await phone.calendar.remove(first!.id)
    await phone.calendar.create('home', { ...second!, notes: `<p>${second!.notes}</p>\r\n` })
    phone.calendar.renumber()
    await phone.watch.reconcile()
    expect(starts(phone)).toEqual(['03-02', '03-09', '03-16', '03-23'])
  })

  it('stays for years once past, until copying is turned off', async () => {
    const { phone } = await openCopying(part('2027-03-02', FOUR_WEEKS))
    await phone.waitUntil('2033-01-01 08:00')
    await phone.relaunch()
    expect(starts(phone)).toEqual(['03-02', '03-09', '03-16', '03-23'])
    await phone.set({ copyRelatives: {} })
    expect(starts(phone)).toEqual([])
  })

  it('of a date that the series has lost goes, even if that date is past', async () => {
    const { phone, id } = await openCopying(part('2027-03-02', FOUR_WEEKS))
    await phone.waitUntil('2027-03-12 08:00')
    await phone.edit(id, part('2027-03-04', FOUR_WEEKS))
    expect(starts(phone)).toEqual(['03-18', '03-25'])
  })
})

describe('the choice', () => {
  it('is by relative, with an override either way for an appointment', async () => {
    const { phone, id } = await openCopying()
    const walters = await phone.add(part('2027-03-05'), 'Walter')
    expect(starts(phone)).toEqual(['03-02 10:00'])
    await phone.set({ copyAppointments: { [id]: false, [walters]: true } })
    expect(starts(phone)).toEqual(['03-05'])
  })

  it("of another calendar moves our copies, and not the user's own events", async () => {
    const { phone } = await openCopying()
    await phone.calendar.create('home', { ...phone.calendar.eventsIn('home')[0]!, notes: 'Mine' })
    await phone.set({ calendarId: 'family' })
    expect(phone.calendar.eventsIn('home')).toMatchObject([{ notes: 'Mine' }])
    expect(starts(phone, 'family')).toEqual(['03-02 10:00'])
  })

  it('gives a notice, and still saves, while permission or the calendar is gone', async () => {
    const { phone } = await openCopying()
    phone.calendar.access = 'denied'
    await phone.add(part('2027-03-05'))
    expect(phone.status()).toEqual({ reminders: 'fine', copy: 'stranded' })
    phone.calendar.access = 'granted'
    const removed = phone.calendar.writable.splice(0)
    await phone.watch.reconcile()
    expect(phone.status().copy).toBe('calendarMissing')
    phone.calendar.writable = removed
    await phone.watch.reconcile()
    expect([phone.status().copy, ...starts(phone)]).toEqual(['fine', '03-02 10:00', '03-05'])
  })
})

describe('once permission is withdrawn', () => {
  it.each([
    ['a move', (phone, id) => phone.edit(id, part('2027-03-04 15:00')), ['03-04 15:00']],
    ['a deletion', (phone, id) => phone.remove(id), []],
    ['switching off', (phone) => phone.set({ copyRelatives: {} }), []],
    ['losing the section', (phone) => phone.device.vault.deleteProfile(phone.relative().id), []],
  ])('old copies are said to remain after %s, until access is allowed', async (_, act, expected) => {
    const { phone, id } = await openCopying()
    phone.calendar.access = 'denied'
    await act(phone, id)
    await phone.relaunch()
    expect([phone.status().copy, starts(phone)]).toEqual(['stranded', ['03-02 10:00']])
    phone.calendar.access = 'granted'
    await phone.watch.reconcile()
    expect([phone.status().copy, starts(phone)]).toEqual(['fine', expected])
  })
})

describe('two devices of one account that copy into one calendar', () => {
  async function openPair() {
    const connect = createFakeRoutes(() => instant('2027-03-01 08:00'))
    const { phone, id } = await openCopying(undefined, { connect })
    await phone.sync()
    const tablet = await openPhone({ connect, sameAccountAs: phone.device, calendar: phone.calendar })
    await tablet.sync()
    const startTablet = () => tablet.set({ calendarId: 'home', copyRelatives: { [phone.relative().id]: true } })
    return { phone, tablet, id, startTablet }
  }

  it("do not undo each other's choices of names and relatives", async () => {
    const { phone, tablet, startTablet } = await openPair()
    await startTablet()
    const walters = await phone.add(part('2027-03-05'), 'Walter')
    await phone.set({ namesInReminders: true, copyAppointments: { [walters]: true } })
    for (const device of [phone, tablet, phone, tablet]) await device.sync()
    expect(starts(phone)).toEqual(['03-02 10:00', '03-05'])
    expect(phone.calendar.writes).toBe(3)
  })

  it('move, and do not remove, a copy that only the other has chosen', async () => {
    const { phone, tablet, startTablet } = await openPair()
    await startTablet()
    const walters = await phone.add(part('2027-03-05'), 'Walter')
    await phone.set({ copyAppointments: { [walters]: true } })
    for (const device of [phone, tablet]) await device.sync()
    await tablet.changeOne(walters, '2027-03-05', { timing: part('2027-03-08').timing })
    await tablet.sync()
    expect(starts(tablet)).toEqual(['03-02 10:00', '03-08'])
    await phone.sync()
    expect(phone.calendar.writes).toBe(3)
  })

  it('do not put back an old time from the one that has not synced', async () => {
    const { phone, tablet, id, startTablet } = await openPair()
    await startTablet()
    await phone.changeOne(id, '2027-03-02', { timing: part('2027-03-04 15:00').timing })
    await phone.sync()
    await tablet.watch.reconcile()
    expect(starts(phone)).toEqual(['03-04 15:00'])
    expect(phone.calendar.writes).toBe(2)
  })

  it('keep the copies of a device that is no longer used true', async () => {
    const { phone, tablet, id, startTablet } = await openPair()
    await phone.watch.stop()
    await startTablet()
    await tablet.changeOne(id, '2027-03-02', { timing: part('2027-03-04 15:00').timing })
    expect(starts(tablet)).toEqual(['03-04 15:00'])
    await tablet.remove(id)
    expect(starts(tablet)).toEqual([])
  })

  it('settle on one event when both made it before their calendars synced', async () => {
    const { phone, tablet, startTablet } = await openPair()
    vi.spyOn(phone.calendar, 'events').mockResolvedValueOnce([])
    await startTablet()
    await Promise.all([phone.watch.reconcile(), tablet.watch.reconcile()])
    expect(starts(phone)).toEqual(['03-02 10:00'])
  })
})

describe('siblings who copy into one calendar', () => {
  async function openSiblings() {
    const { phone: ann, id } = await openCopying()
    const ben = await openPhone({ calendar: ann.calendar })
    const profileId = await ben.device.vault.createProfile({ displayName: 'Ruth', timeZone: NEW_YORK })
    await ben.save(ben.relative().sections.calendar!.id, [
      { op: 'put', id, type: 'appointment', data: ann.appointment(id).data },
    ])
    return { ann, ben, startBen: () => ben.set({ calendarId: 'home', copyRelatives: { [profileId]: true } }) }
  }

  it("share one event, and never remove each other's", async () => {
    const { ann, ben, startBen } = await openSiblings()
    await startBen()
    await ben.set({ copyRelatives: {} })
    expect(ann.calendar.writes).toBe(1)
    await ann.set({ copyRelatives: {} })
    await startBen()
    expect(starts(ann)).toEqual(['03-02 10:00'])
  })

  it('settle on one event when both made it before their calendars synced', async () => {
    const { ann, ben, startBen } = await openSiblings()
    vi.spyOn(ann.calendar, 'events').mockResolvedValueOnce([])
    await startBen()
    for (const phone of [ann, ben, ann, ben]) await phone.watch.reconcile()
    expect(starts(ann)).toEqual(['03-02 10:00'])
    expect(ann.calendar.writes).toBe(3)
  })
})
