import {
  endSeriesBefore,
  moveStart,
  rideEdit,
  scheduleEdit,
  planRevision,
  visitNotesEdit,
} from '@tendfold/core/calendar'
import { merge } from '@tendfold/core/items'
import { describe, expect, it } from 'vitest'
import { part, type PartFields } from './content'
import { diaryOf } from './diary'

const tuesdays = (count: number, fields: PartFields = {}) =>
  diaryOf(part('2027-03-02 09:00', { rule: 'FREQ=WEEKLY', ending: { type: 'count', count }, ...fields }))

describe('this and following', () => {
  it.each([
    { type: 'count', count: 10 },
    { type: 'until', day: '2027-05-04' },
  ] as const)('from the fourth of ten makes three and seven, with %j', (ending) => {
    const diary = tuesdays(10, { ending })
    diary.edit('03-23', 'following', { time: '14:00' })
    expect(diary.all().map(({ timing }) => timing.time)).toEqual([...Array(3).fill('09:00'), ...Array(7).fill('14:00')])
    expect(diary.lines().pop()).toBe('05-04 14:00')
  })

  it('counts from the visit that is opened, through every later part', () => {
    const diary = tuesdays(4)
    diary.edit('03-16', 'following', { time: '14:00' })
    expect(['03-02', '03-23'].map((day) => diary.draft(day, {}).count)).toEqual(['4', '1'])
    diary.edit('03-02', 'all', { count: '5' })
    expect(diary.lines().slice(1)).toEqual(['03-09 09:00', '03-16 14:00', '03-23 14:00', '03-30 14:00'])
    expect(diary.edit('03-23', 'all', { count: '1' }).originalDate).toBe('2027-03-23')
    expect(diary.days()).toBe('03-02 03-09 03-16 03-23')
  })

  it.each([{ day: '03-10' }, { rule: 'FREQ=WEEKLY;BYDAY=WE' }])('takes each week to Wednesday, by %j', (fields) => {
    const diary = tuesdays(6)
    diary.edit('04-06', 'following', { time: '16:00' })
    diary.edit('03-23', 'one', { day: '03-26' })
    diary.apply(scheduleEdit(diary.on('03-16'), { status: 'skipped' }), rideEdit(diary.on('03-09'), { name: 'Dan' }))
    expect(diary.edit('03-09', 'following', fields)).toMatchObject({
      originalDate: '2027-03-10',
      ride: { state: 'taken' },
    })
    expect(diary.lines()).toEqual([
      '03-02 09:00',
      '03-10 09:00',
      '03-17 skipped',
      '03-26 09:00',
      '03-31 09:00',
      '04-07 16:00',
    ])
    diary.edit('03-10', 'following', { day: '03-09' })
    expect(diary.lines()).toEqual([
      '03-02 09:00',
      '03-09 09:00',
      '03-16 skipped',
      '03-26 09:00',
      '03-30 09:00',
      '04-06 16:00',
    ])
  })

  it('never passes the skip of a dropped weekday to one that stays', () => {
    const diary = diaryOf(part('2027-03-01 09:00', { rule: 'FREQ=WEEKLY;BYDAY=MO,WE,FR' }))
    diary.apply(scheduleEdit(diary.on('03-03'), { status: 'skipped' }))
    diary.edit('03-03', 'following', { rule: 'FREQ=WEEKLY;BYDAY=MO,FR' })
    expect(diary.lines().slice(0, 3)).toEqual(['03-01 09:00', '03-05 09:00', '03-08 09:00'])
  })

  it('keeps every other week in step', () => {
    const diary = tuesdays(6, { rule: 'FREQ=WEEKLY;INTERVAL=2;BYDAY=TU,SU;WKST=SU' })
    const days = diary.days()
    diary.edit('03-14', 'following', { title: 'Later' })
    expect(diary.days()).toBe(days)
  })
})

describe('all', () => {
  it('gives every part the title, and leaves times, skips and moves alone', () => {
    const diary = tuesdays(4)
    diary.edit('03-23', 'following', { time: '14:00', location: 'Annex' })
    diary.apply(scheduleEdit(diary.on('03-09'), { status: 'skipped' }))
    diary.edit('03-16', 'one', { day: '03-18', time: '11:00', title: 'Its own' })
    diary.edit('03-16', 'all', { title: 'Therapy' })
    expect(diary.lines()).toEqual(['03-02 09:00', '03-09 skipped', '03-18 11:00', '03-23 14:00'])
    expect(diary.all().map(({ details }) => details.title + details.location)).toEqual([
      'Therapy',
      'Therapy',
      'Therapy',
      'TherapyAnnex',
    ])
  })

  it('gives each part a new length from its own start', () => {
    const diary = tuesdays(2, { endTime: '10:00' })
    diary.edit('03-09', 'following', { time: '14:00' })
    diary.edit('03-02', 'all', { endTime: '09:30' })
    expect(diary.all().map(({ timing }) => timing.endTime)).toEqual(['09:30', '14:30'])
  })

  it.each(['all', 'following'] as const)('keeps an imported rule word for word, as does %s', (scope) => {
    const rule = 'FREQ=MONTHLY;BYDAY=1TU,3TU'
    const diary = tuesdays(4, { rule })
    expect(diary.edit('03-16', scope, { time: '10:00' }).part.repeat?.rule).toBe(rule)
    expect(diary.days()).toBe('03-02 03-16 04-06 04-20')
  })

  it('keeps the 31st when opened on February 28', () => {
    const diary = diaryOf(part('2027-01-31 09:00', { rule: 'FREQ=MONTHLY;BYMONTHDAY=-1' }))
    diary.edit('02-28', 'all', { ends: 'count', count: '3' })
    expect(diary.days()).toBe('01-31 02-28 03-31 04-30')
  })
})

it('turns a moved one-off into a series and back, with its ride, notes and questions', () => {
  const diary = diaryOf(part('2027-03-02 09:00'))
  const question = { originalDate: '2027-03-02', text: 'Salt?', asked: false, addedAt: 0 }
  diary.apply(rideEdit(diary.on('03-02'), { name: 'Dan' }), visitNotesEdit(diary.on('03-02'), 'Fine'), {
    op: 'put',
    id: 'question',
    type: 'question',
    data: question,
  })
  diary.edit('03-02', 'all', { day: '03-18' })
  diary.edit('03-02', 'all', { rule: 'FREQ=WEEKLY;BYDAY=TH', ends: 'count', count: '3' })
  expect(diary.days()).toBe('03-18 03-25 04-01')
  const { records } = diary.edit('03-18', 'all', { rule: '' })
  expect(diary.days()).toBe('03-18')
  expect(records.map(({ data }) => data)).toMatchObject([
    { driver: { name: 'Dan' } },
    { text: 'Fine' },
    { text: 'Salt?' },
  ])
})

it.each([
  ['03-16', { title: 'New' }, 'one following all'],
  ['03-02', { title: 'New' }, 'one all'],
  ['03-23', { title: 'New' }, 'one all'],
  ['03-16', { day: '03-17' }, 'one following'],
  ['03-16', { day: '03-08' }, 'one'],
  ['03-16', { day: '03-17', rule: 'FREQ=WEEKLY;BYDAY=TH' }, 'following'],
  ['03-16', { every: '2' }, 'following'],
  ['03-16', { count: '8' }, 'all'],
  ['03-16', { rule: '' }, 'following all'],
  ['03-16', {}, 'one'],
])('on %s, %j offers %s', (date, fields, scopes) => {
  expect(tuesdays(4).scopes(date, fields).join(' ')).toBe(scopes)
})

it('stops a series from an occurrence on, even its first', () => {
  const diary = tuesdays(5)
  diary.edit('03-23', 'following', { time: '14:00' })
  diary.apply(...endSeriesBefore(diary.on('03-16'), diary.content))
  expect(diary.days()).toBe('03-02 03-09')
  diary.apply(...endSeriesBefore(diary.on('03-02'), diary.content))
  expect(diary.lines()).toEqual(['03-02 cancelled'])
})

it('gives a series that was stopped by mistake its drivers back', () => {
  const diary = tuesdays(3)
  diary.apply(rideEdit(diary.on('03-16'), { name: 'Dan' }), ...endSeriesBefore(diary.on('03-09'), diary.content))
  diary.edit('03-02', 'all', { count: '3' })
  expect(diary.on('03-16').ride.state).toBe('taken')
})

it('leaves the repeat alone when a date is changed and put back', () => {
  const opened = diaryOf(part('2027-01-31 09:00', { rule: 'FREQ=MONTHLY;BYMONTHDAY=-1' })).draft('02-28', {})
  expect(moveStart(moveStart(opened, { day: '2027-03-01' }, opened), { day: '2027-02-28' }, opened)).toEqual(opened)
})

it('builds on the version that was seen, so that only a synced change which it replaces is lost', () => {
  const diary = tuesdays(3)
  const seen = diary.on('03-02')
  const drafts = [{ title: 'Mine' }, { notes: 'Mine' }].map((fields) => diary.draft('03-02', fields))
  const { appointment } = diary.edit('03-16', 'following', { title: 'Theirs' })
  const losses = drafts.map((draft) => {
    const [edit] = planRevision(draft, seen, 'all', diary.content, diary.now).edits
    const mine = { ...edit.seen, data: { ...edit.seen.data, ...edit.patch }, editedAt: 1 }
    return merge('appointment', edit.seen, mine, appointment).lost.flatMap(({ disputed }) => disputed)
  })
  expect(losses).toEqual([['title'], []])
})

describe.each(['one', 'following', 'all'] as const)('a sync while the form was open, saved for %s', (scope) => {
  it('keeps both changes', () => {
    const diary = tuesdays(3)
    const [seen, draft] = [diary.on('03-09'), diary.draft('03-09', { title: 'Mine' })]
    diary.edit('03-09', 'following', { time: '14:00' })
    diary.apply(scheduleEdit(diary.on('03-09'), { status: 'cancelled' }))
    diary.apply(...planRevision(draft, seen, scope, diary.content, diary.now).edits)
    expect(diary.lines()).toEqual(['03-02 09:00', '03-09 cancelled', '03-16 14:00'])
    expect(diary.on('03-09').details.title).toBe('Mine')
  })

  it('keeps what was typed for a date that has gone', () => {
    const diary = tuesdays(3)
    const [seen, draft] = [diary.on('03-09'), diary.draft('03-09', { notes: 'Fast' })]
    diary.apply(...endSeriesBefore(seen, diary.content))
    diary.apply(...planRevision(draft, seen, scope, diary.content, diary.now).edits)
    expect(diary.all().pop()?.details.notes).toBe('Fast')
  })
})
