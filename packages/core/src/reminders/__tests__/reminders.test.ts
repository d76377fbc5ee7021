import { draftOf, moveStart, planRevision } from '@tendfold/core/calendar'
import { describe, expect, it } from 'vitest'
import { contentOf, firstOf, part, words } from '../../calendar/__tests__/content'
import { clockText, instant, openPhone, type Phone } from '../../watch/__tests__/phone'

const DAY_BEFORE = { reminderMinutes: [1440] }
const waiting = ({ notifier }: Phone) => notifier.waiting.map(({ at }) => clockText(at))
const daily = (count: number) => ({ rule: 'FREQ=DAILY', ending: { type: 'count', count } as const })

describe('what is set', () => {
  it('is each offset, under a title and id that tell nothing', async () => {
    const phone = await openPhone()
    const id = await phone.add(part('2027-03-09 10:00', { reminderMinutes: [0, 60, 10_080] }))
    expect(waiting(phone)).toEqual(['2027-03-02 10:00', '2027-03-09 09:00', '2027-03-09 10:00'])
    expect(phone.notifier.waiting[0]?.title).toBe('Upcoming appointment')
    expect(JSON.stringify(phone.notifier.waiting)).not.toMatch(new RegExp(`Ruth|Cardiology|2027-03-|${id}`))
  })

  it('counts from 9:00 for an all-day appointment', async () => {
    const phone = await openPhone()
    await phone.add(part('2027-03-14'))
    expect(waiting(phone)).toEqual(['2027-03-14 08:00'])
  })

  it("follows a person's own offsets, and their mute", async () => {
    const phone = await openPhone()
    const id = await phone.add(part('2027-03-02 10:00', { rule: 'FREQ=DAILY', reminderMinutes: [] }))
    expect(waiting(phone)).toEqual([])
    await phone.set({ ownReminders: { [id]: [15] } })
    expect(waiting(phone)[0]).toBe('2027-03-02 09:45')
    await phone.edit(id, part('2027-03-02 10:00', { rule: 'FREQ=DAILY' }))
    await phone.set({ ownReminders: { [id]: [] } })
    expect(waiting(phone)).toEqual([])
  })

  it.each(['skipped', 'cancelled'] as const)(
    'leaves out a %s occurrence, but not the next one, until that is undone',
    async (status) => {
      const phone = await openPhone()
      const id = await phone.add(part('2027-03-02 10:00', daily(2)))
      await phone.changeOne(id, '2027-03-02', { status })
      expect(waiting(phone)).toEqual(['2027-03-03 09:00'])
      await phone.changeOne(id, '2027-03-02', { status: 'scheduled' })
      expect(waiting(phone)).toEqual(['2027-03-02 09:00', '2027-03-03 09:00'])
    }
  )

  it('is the soonest 60 of 90 over two relatives, and the rest as those pass', async () => {
    const phone = await openPhone()
    await phone.add(part('2027-03-02 10:00', daily(45)))
    await phone.add(part('2027-03-02 15:00', daily(45)), 'Walter')
    expect(waiting(phone).slice(58)).toEqual(['2027-03-31 09:00', '2027-03-31 14:00', '2027-03-31 14:01'])
    expect(phone.notifier.waiting[60]?.title).toBe(words.openForMore)
    await phone.waitUntil('2027-03-31 20:00')
    expect(waiting(phone)).toHaveLength(30)
    await phone.waitUntil('2027-05-01 08:00')
    expect(phone.notifier.rung.filter(({ title }) => title === words.privateTitle)).toHaveLength(90)
  })

  it('goes by when a reminder rings, not by when its appointment starts', async () => {
    const phone = await openPhone()
    await phone.add(part('2027-03-02 10:00', daily(99)))
    await phone.add(part('2027-05-06 12:34', { reminderMinutes: [10_080] }))
    expect(waiting(phone)).toContain('2027-04-29 12:34')
  })

  it('reaches tomorrow in a daily series that began six years ago', async () => {
    const phone = await openPhone()
    await phone.add(part('2021-03-01 06:00', { rule: 'FREQ=DAILY' }))
    expect(waiting(phone)[0]).toBe('2027-03-02 05:00')
    expect(phone.notifier.rung).toEqual([])
  })
})

describe('an appointment whose offsets have all passed', () => {
  it('rings at once, and not again after an edit, an undone cancellation or a relaunch', async () => {
    const phone = await openPhone()
    const id = await phone.add(part('2027-03-01 08:05'))
    await phone.waitUntil('2027-03-01 08:01')
    await phone.edit(id, part('2027-03-01 08:05', { title: 'Dentist' }))
    await phone.changeOne(id, '2027-03-01', { status: 'cancelled' })
    await phone.changeOne(id, '2027-03-01', { status: 'scheduled' })
    await phone.relaunch()
    expect(phone.notifier.rung).toMatchObject([{ title: 'Upcoming appointment', at: instant('2027-03-01 08:00') }])
  })

  it("rings once, at once, when Friday's visit with a one-day reminder is moved to this afternoon", async () => {
    const phone = await openPhone()
    const id = await phone.add(part('2027-03-05 10:00', DAY_BEFORE))
    await phone.changeOne(id, '2027-03-05', { timing: part('2027-03-01 15:00').timing })
    for (const time of ['2027-03-01 08:01', '2027-03-01 14:59', '2027-03-05 09:00']) await phone.waitUntil(time)
    expect(phone.notifier.rung).toMatchObject([{ at: instant('2027-03-01 08:00') }])
  })

  it('rings for each move to an earlier time, and not for one to a later time', async () => {
    const phone = await openPhone()
    const id = await phone.add(part('2027-03-05 10:00', DAY_BEFORE))
    const rings = []
    for (const start of ['03-01 15:00', '03-01 16:00', '03-01 14:00', '03-05 10:00', '03-01 14:00']) {
      const seen = phone.appointment(id)
      const [day, time] = `2027-${start}`.split(' ')
      const draft = moveStart(draftOf(firstOf(seen)), { day, time })
      await phone.save(
        seen.sectionId,
        planRevision(draft, firstOf(seen), 'all', contentOf(seen), phone.device.now).edits
      )
      await phone.watch.reconcile()
      rings.push(phone.notifier.rung.length)
    }
    expect(rings).toEqual([1, 1, 2, 2, 3])
    expect(waiting(phone)).toEqual([])
  })

  it('stays quiet if it rang on time, or has begun', async () => {
    const phone = await openPhone()
    await phone.add(part('2027-03-01 07:59'))
    await phone.add(part('2027-03-01 10:00'))
    await phone.waitUntil('2027-03-01 09:30')
    await phone.relaunch()
    expect(phone.notifier.rung.map(({ at }) => clockText(at))).toEqual(['2027-03-01 09:00'])
  })

  it('rings if new offsets would otherwise leave it with no reminder at all', async () => {
    const phone = await openPhone()
    await phone.edit(await phone.add(part('2027-03-01 15:00')), part('2027-03-01 15:00', DAY_BEFORE))
    expect(phone.notifier.rung).toHaveLength(1)
  })
})

describe('a reminder near its time', () => {
  it('is left for a slow system to fire, and rung by the app if it still has not', async () => {
    const phone = await openPhone()
    await phone.add(part('2027-03-01 10:00', { reminderMinutes: [0] }))
    phone.device.now = instant('2027-03-01 10:00') + 20_000
    await phone.watch.reconcile()
    expect(waiting(phone)).toEqual(['2027-03-01 10:00'])
    phone.device.now = instant('2027-03-01 10:05')
    await phone.relaunch()
    expect(phone.notifier.rung).toHaveLength(1)
    await phone.waitUntil('2027-03-01 10:10')
    expect(phone.notifier.rung).toHaveLength(1)
  })

  it('rings once when it is set seconds ahead', async () => {
    const phone = await openPhone({ now: instant('2027-03-01 09:00') - 3_000 })
    await phone.add(part('2027-03-01 10:00'))
    await phone.watch.reconcile()
    await phone.waitUntil('2027-03-01 09:01')
    expect(phone.notifier.rung).toHaveLength(1)
  })
})

describe('with one reminder delivered and one waiting', () => {
  async function openMidway(options = {}) {
    const phone = await openPhone(options)
    await phone.set({ namesInReminders: true })
    const id = await phone.add(part('2027-03-01 10:00', daily(2)))
    await phone.waitUntil('2027-03-01 09:00')
    const titles = () => [phone.notifier.showing, phone.notifier.waiting].map((list) => list.map(({ title }) => title))
    expect(titles()).toEqual([['Cardiology – Ruth'], ['Cardiology – Ruth']])
    return { phone, id, titles }
  }

  it('switching names off leaves no name', async () => {
    const { phone, titles } = await openMidway()
    await phone.set({ namesInReminders: false })
    expect(titles()).toEqual([[], ['Upcoming appointment']])
  })

  it('deleting the appointment leaves none', async () => {
    const { phone, id, titles } = await openMidway()
    await phone.remove(id)
    expect(titles()).toEqual([[], []])
  })

  it('deleting the profile leaves none, scheduled or delivered', async () => {
    const { phone, titles } = await openMidway()
    await phone.device.vault.deleteProfile(phone.relative().id)
    await phone.watch.stop()
    expect(titles()).toEqual([[], []])
  })

  it('a tap finds its occurrence, days later and from a cold start', async () => {
    const { phone, id } = await openMidway()
    phone.device.now = instant('2027-03-09 09:00')
    phone.notifier.fireDue()
    const tapped = phone.notifier.showing[1]!.id
    phone.notifier.tap(tapped)
    await phone.relaunch()
    expect(await phone.watch.targetOf(tapped)).toMatchObject({
      profileId: phone.relative().id,
      appointmentId: id,
      originalDate: '2027-03-02',
    })
    expect(await phone.watch.targetOf('unknown')).toBeUndefined()
  })
})
