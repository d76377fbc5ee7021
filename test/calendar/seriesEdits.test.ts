import {
  moveStart,
  planRevision,
  previewSeries,
  removedVisits,
  scheduleEdit,
  visitsLeftAtFormerTime,
  visitsStoppedFrom,
} from '@tendfold/core/calendar'
import { addDays } from '@tendfold/core/time'
import fc from 'fast-check'
import { describe, expect, test } from 'vitest'
import { part } from '../../packages/core/src/calendar/__tests__/content'
import { diaryOf } from '../../packages/core/src/calendar/__tests__/diary'

const THRICE_WEEKLY = 'FREQ=WEEKLY;BYDAY=MO,WE,FR'
const PAST = '01-11 01-13 01-15 01-18 01-20 01-22 01-25 01-27 01-29 02-01 02-03 02-05 02-08 02-10'
const TWENTY = { type: 'count', count: 20 } as const

/** It has run since January 11, and today is Thursday, February 11. */
function oldSeries(fields = {}) {
  const diary = diaryOf(part('2027-01-11 10:00', { rule: THRICE_WEEKLY, ...fields }))
  diary.now = Date.parse('2027-02-11T17:00Z')
  return diary
}

function removedBy(diary, date, scope, fields) {
  const { dates } = planRevision(diary.draft(date, fields), diary.on(date), scope, diary.content, diary.now)
  const removed = dates && removedVisits(dates, diary.now)
  return removed && `${removed.count} ${removed.reach} ${removed.firstDay.slice(5)}`
}

test.each([undefined, { type: 'count', count: 40 }])('"6 times" counts from the edited visit, after %j', (ending) => {
  const diary = oldSeries({ ending })
  const fields = { ends: 'count', count: '6' } as const
  const preview = previewSeries(diary.draft('02-12', fields), diary.on('02-12'), diary.content, diary.now)
  expect(preview).toEqual({ firstDay: '2027-02-12', lastDay: '2027-02-24', keepsPast: false })
  diary.edit('02-12', diary.scopes('02-12', fields)[0]!, fields)
  expect(diary.days()).toBe(`${PAST} 02-12 02-15 02-17 02-19 02-22 02-24`)
})

describe('past visits stay', () => {
  test.each([
    ['01-11', { rule: '' }, ''],
    ['01-11', { count: '2' }, ''],
    ['01-18', { ends: 'until', until: '2027-01-20' }, ''],
    ['02-15', { rule: '' }, ' 02-15'],
    ['01-11', { rule: 'FREQ=WEEKLY;BYDAY=TU', ends: 'until', until: '2027-02-28' }, ' 02-16 02-23'],
  ])('when the visit of %s is given %j', (date, fields, coming) => {
    const diary = oldSeries({ ending: TWENTY })
    expect(diary.edit(date, 'all', { ...fields, title: 'Dialysis' }).originalDate).toBe(`2027-${date}`)
    expect(diary.days()).toBe(PAST + coming)
    expect(new Set(diary.all().map(({ details, status }) => `${details.title} ${status}`))).toEqual(
      new Set(['Dialysis scheduled'])
    )
  })

  test('through any edits of the repeat, and the preview ends where the saved series does', () => {
    const edits = fc.record({
      at: fc.nat(30),
      scopeAt: fc.nat(2),
      fields: fc.record(
        {
          rule: fc.constantFrom('', 'FREQ=DAILY', 'FREQ=WEEKLY;BYDAY=TU', THRICE_WEEKLY),
          count: fc.constantFrom('1', '6', '25'),
          ends: fc.constant('count'),
          title: fc.constant('Dialysis'),
        },
        { requiredKeys: [] }
      ),
    })
    const property = fc.property(
      fc.nat(19),
      fc.integer({ min: -9, max: 9 }),
      fc.array(edits, { maxLength: 3 }),
      (movedAt, days, script) => {
        const diary = oldSeries({ ending: TWENTY })
        const { originalDate } = diary.all()[movedAt]!
        diary.edit(originalDate.slice(5), 'one', { day: addDays(originalDate, days).slice(5) })
        const booked = () => diary.all().filter(({ status }) => status === 'scheduled')
        const past = () => booked().flatMap(({ startAt, endAt }) => (endAt <= diary.now ? startAt : []))
        for (const { at, scopeAt, fields } of script) {
          const [before, plain] = [past(), booked().filter(({ moved }) => !moved)]
          const visit = plain[at % plain.length]!
          const date = visit.originalDate.slice(5)
          const [draft, scopes] = [diary.draft(date, fields), diary.scopes(date, fields)]
          const lastDay = draft.rule && previewSeries(draft, visit, diary.content, diary.now)?.lastDay
          diary.edit(date, scopes[scopeAt % scopes.length]!, fields)
          expect(past()).toEqual(expect.arrayContaining(before))
          if (lastDay)
            expect(
              booked().filter((each) => each.originalDate === lastDay || (!each.moved && each.originalDate > lastDay))
            ).toHaveLength(1)
        }
      }
    )
    fc.assert(property, { seed: Number(process.env.SEED ?? 1), numRuns: Number(process.env.RUNS ?? 60) })
  })
})

describe('the coming visits that go are counted', () => {
  test.each([
    [{ ending: TWENTY }, '01-11', { rule: '' }, '6 all 02-12'],
    [{ ending: TWENTY }, '02-12', { count: '4' }, '2 all 02-22'],
    [{ ending: TWENTY }, '02-12', { count: '9' }, undefined],
    [{ ending: TWENTY }, '02-12', { day: '03-12' }, undefined],
    [{ rule: 'FREQ=WEEKLY' }, '01-11', { rule: '' }, '53 onward 02-15'],
    [{ rule: 'FREQ=WEEKLY' }, '02-15', { day: '02-16' }, undefined],
    [{ rule: 'FREQ=MONTHLY' }, '03-11', { rule: 'FREQ=MONTHLY;BYDAY=3TH' }, undefined],
    [{ rule: 'FREQ=MONTHLY' }, '03-11', { rule: 'FREQ=MONTHLY;BYDAY=1TH' }, '1 year 03-11'],
    [{}, '02-15', { rule: 'FREQ=WEEKLY;BYDAY=TU,TH,SA' }, undefined],
    [{}, '02-15', { rule: 'FREQ=WEEKLY;BYDAY=MO,FR' }, '53 year 02-17'],
  ])('of %j, on %s, given %j', (series, date, fields, removed) => {
    expect(removedBy(oldSeries(series), date, 'all', fields)).toBe(removed)
  })

  test('for a stop, leaving out one that is skipped anyway', () => {
    const diary = oldSeries({ ending: TWENTY })
    diary.apply(scheduleEdit(diary.on('02-19'), { status: 'skipped' }))
    expect(visitsStoppedFrom(diary.on('02-17'), diary.content, diary.now)?.count).toBe(3)
  })
})

describe('a visit that was moved from Friday to Saturday', () => {
  function lastLines(fields, follows: boolean) {
    const diary = oldSeries({ ending: TWENTY })
    diary.edit('02-05', 'one', { day: '02-06' })
    diary.edit('02-19', 'one', { day: '02-20' })
    diary.edit('02-22', 'one', { time: '15:00' })
    const request = {
      draft: diary.draft('02-15', fields),
      seen: diary.on('02-15'),
      scope: 'all',
      content: diary.content,
    } as const
    const left = visitsLeftAtFormerTime(request, diary.now)
    expect(left.map(({ timing }) => timing.day)).toEqual(['2027-02-20'])
    diary.apply(
      ...planRevision(request.draft, request.seen, 'all', diary.content, diary.now, follows ? left : []).edits
    )
    return diary.lines().slice(-3)
  }

  test.each([
    [true, '07:30'],
    [false, '10:00'],
  ])('takes the series’ new time if the answer is yes: %s', (follows, time) => {
    expect(lastLines({ time: '07:30' }, follows)).toEqual([`02-20 ${time}`, '02-22 15:00', '02-24 07:30'])
  })

  test('follows too when the series takes new days at once', () => {
    const fields = { time: '07:30', rule: 'FREQ=WEEKLY;BYDAY=MO,WE,TH' }
    expect(lastLines(fields, true)).toEqual(['02-20 07:30', '02-22 15:00', '02-24 07:30'])
  })
})

test('Thursday stays ticked when the date is then set to a Monday', () => {
  const diary = diaryOf(part('2027-03-02 09:00'))
  const ticked = diary.draft('03-02', { rule: 'FREQ=WEEKLY;BYDAY=TH', hasTickedDays: true, ends: 'count', count: '2' })
  const draft = moveStart(moveStart(ticked, { day: '2027-03-04' }), { day: '2027-03-08' })
  diary.apply(...planRevision(draft, diary.on('03-02'), 'all', diary.content, diary.now).edits)
  expect(diary.days()).toBe('03-11 03-18')
})

test.each([
  ['1TH,3TH', '03-04 03-18 04-01 04-15'],
  ['4TH,-1TH', '03-25 04-22 04-29 05-27'],
])('a series repeats on %s of each month', (weeks, days) => {
  const diary = diaryOf(part('2027-03-04 09:00'))
  diary.edit('03-04', 'all', { rule: `FREQ=MONTHLY;BYDAY=${weeks}`, ends: 'count', count: '4' })
  expect(diary.days()).toBe(days)
})

test.each([
  [{}, 'all', { day: '03-04' }, '03-04 09:00'],
  [{}, 'all', { notes: 'They will call' }, '03-02 cancelled'],
  [{ rule: 'FREQ=WEEKLY' }, 'one', { day: '03-04' }, '03-04 09:00'],
  [{ rule: 'FREQ=WEEKLY' }, 'all', { day: '03-04' }, '03-04 cancelled'],
] as const)('a cancelled visit of %j, saved for %s with %j, reads "%s"', (series, scope, fields, line) => {
  const diary = diaryOf(part('2027-03-02 09:00', series))
  diary.apply(scheduleEdit(diary.on('03-02'), { status: 'cancelled' }))
  diary.edit('03-02', scope, fields)
  expect(diary.lines()[0]).toBe(line)
})
