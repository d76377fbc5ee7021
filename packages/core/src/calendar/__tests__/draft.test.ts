import { randomUUID } from 'node:crypto'
import {
  draftEdits,
  draftOf,
  findOccurrence,
  moveStart,
  newDraft,
  planRevision,
  validateDraft,
  type AppointmentDraft,
} from '@tendfold/core/calendar'
import type { Item, ItemData } from '@tendfold/core/items'
import { describe, expect, it } from 'vitest'
import { NEW_YORK, appointment, contentOf, firstOf, item, part } from './content'

const defaults = { newId: randomUUID, now: Date.parse('2027-03-01T14:20Z'), timeZone: NEW_YORK, defaultReminderMin: 30 }
const draft = (fields: Partial<AppointmentDraft> = {}) => ({ ...newDraft(defaults), title: 'Cardiology', ...fields })
const opened = (seen: Item<'appointment'>) => draftOf(firstOf(seen))

function saved(values: AppointmentDraft, seen?: Item<'appointment'>) {
  const [edit] = seen
    ? planRevision(values, firstOf(seen), 'all', contentOf(seen), defaults.now).edits
    : draftEdits(values)
  const data = edit?.op === 'change' ? { ...seen?.data, ...edit.patch } : edit?.op === 'put' && edit.data
  return { ...item('appointment', data as ItemData<'appointment'>), id: values.id }
}

describe('a new draft', () => {
  it("starts at the relative's next full hour, or at 9:00 on a chosen day", () => {
    expect(newDraft(defaults)).toMatchObject({ day: '2027-03-01', time: '10:00', reminderMinutes: [30] })
    expect(newDraft({ ...defaults, timeZone: 'Asia/Tokyo' })).toMatchObject({ day: '2027-03-02', time: '00:00' })
    expect(newDraft({ ...defaults, day: '2027-04-06' })).toMatchObject({ day: '2027-04-06', time: '09:00' })
  })

  it('keeps its length when the start moves', () => {
    const late = moveStart(draft({ endTime: '11:30' }), { time: '23:00' })
    expect(late).toMatchObject({ endDay: '2027-03-02', endTime: '00:30' })
    expect(moveStart(late, { day: '2027-04-01', time: '08:00' })).toMatchObject({ endDay: '', endTime: '09:30' })
    expect(moveStart(draft({ allDay: true, endDay: '2027-03-03' }), { day: '2027-03-30' }).endDay).toBe('2027-04-01')
    expect(moveStart(late, { day: '' })).toEqual({ ...late, day: '' })
  })
})

describe('validation', () => {
  it.each<[Partial<AppointmentDraft>, object]>([
    [{ endTime: '10:00', reminderMinutes: [0, 10_080, 5, 5] }, {}],
    [{ allDay: true, time: '', endTime: '01:00', reminderMinutes: [] }, {}],
    [{ endDay: '2027-03-02', endTime: '01:00' }, {}],
    [
      { title: '  ', day: '', time: '' },
      { title: 'required', day: 'required', time: 'required' },
    ],
    [
      { day: '2027-02-30', time: '25:00' },
      { day: 'invalid', time: 'invalid' },
    ],
    [{ day: '0027-03-01' }, { day: 'invalid' }],
    [{ endTime: '09:59' }, { endTime: 'endBeforeStart' }],
    [{ endDay: '2027-02-28', allDay: true }, { endDay: 'endBeforeStart' }],
    [{ endDay: '2029-03-01', allDay: true }, { endDay: 'tooLong' }],
    [{ endDay: '2027-03-02' }, { endTime: 'required' }],
    [{ reminderMinutes: [1, 2, 3, 4] }, { reminderMinutes: 'tooManyReminders' }],
  ])('of %j gives %j', (fields, problems) => {
    expect(validateDraft(draft(fields))).toStrictEqual(problems)
  })

  it.each([-1, 10_081, 1.5, NaN])('refuses the offset %d', (minutes) => {
    expect(validateDraft(draft({ reminderMinutes: [minutes] }))).toEqual({ reminderMinutes: 'offsetOutOfRange' })
  })
})

describe('saving', () => {
  it('gives back what was entered', () => {
    const entered = draft({
      endDay: '2027-03-03',
      endTime: '08:00',
      location: 'Ward 4',
      contactId: 'dr',
      notes: 'Fast',
      needsRide: true,
    })
    expect(opened(saved({ ...entered, title: ' Cardiology\n' }))).toEqual(entered)
  })

  it('drops the times of one that becomes all-day', () => {
    const seen = saved(draft({ endTime: '11:00' }))
    const { timing } = saved({ ...opened(seen), allDay: true }, seen).data.parts[0]
    expect(timing).toStrictEqual({ day: '2027-03-01', extraDays: 0, timeZone: NEW_YORK })
  })

  it('keeps the driver of a one-off however often its day changes', () => {
    let seen = saved(draft())
    const ride = item('ride', { originalDate: '2027-03-01', driver: { name: 'Dan' } }, seen)
    for (const day of ['2027-03-09', '2027-02-02', '2027-03-01']) {
      seen = saved({ ...opened(seen), day }, seen)
      expect(findOccurrence(contentOf(seen, ride), seen.id, '2027-03-01')).toMatchObject({
        timing: { day },
        ride: { state: 'taken' },
      })
    }
  })

  it('keeps the repeat, and fields that this version does not know', () => {
    const base = part('2027-03-01 09:00', { rule: 'FREQ=DAILY', colour: 'red' })
    const seen = appointment({ ...base, room: 4, timing: { ...base.timing, travel: 20 } })
    expect(saved({ ...opened(seen), title: 'Dialysis' }, seen).data.parts).toMatchObject([
      {
        room: 4,
        repeat: { rule: 'FREQ=DAILY' },
        timing: { travel: 20 },
        details: { colour: 'red', title: 'Dialysis' },
      },
    ])
  })
})
