import { describe, expect, it } from 'vitest'
import {
  changeDose,
  checkItem,
  correctPeriod,
  correctResume,
  correctStop,
  doseDayOf,
  formFieldsOf,
  itemDraftOf,
  KINDS,
  ownWordsIn,
  refill,
  removePeriod,
  removeStop,
  resumeCourse,
  setTimes,
  statusOf,
  stopCourse,
  takenOn,
  valuesOn,
} from '..'
import { feb, historyOf, jan, newPill, saved, shownOn, typedInto, type Pill } from './pills'

const changed = (pill: Pill, from: string, dose: string, more = {}, keepsLater = true) =>
  saved(pill, changeDose(pill, { from, dose, ...more }, { keepsLater }))
const stopped = (pill: Pill, day: string) => saved(pill, stopCourse(pill, day, { day, applies: 'atOnce' }))
const resumed = (pill: Pill, from: string, dose?: string) =>
  saved(pill, resumeCourse(pill, { from }, dose ? { dose } : undefined))
const timed = (pill: Pill, times: object, from = jan(1)) => saved(pill, setTimes(pill, times, { from }))
const dueOn = (pill: Pill, day: string) =>
  takenOn(pill, day).doses.map(({ time, dose, amount = '-' }) => `${time} ${dose} ${amount}`)

const pill = newPill({ dose: '5 mg', startDate: jan(1) })

describe('a change of dose', () => {
  it('that is planned leaves the present dose in force until its day', () => {
    const planned = changed(newPill({ dose: '2.5 mg' }), feb(8), '4 mg')
    expect([1, 7, 8].map((day) => shownOn(planned, feb(day)))).toEqual(['taken 2.5 mg', 'taken 2.5 mg', 'taken 4 mg'])
    expect(takenOn(planned, feb(1)).planned).toMatchObject([{ dose: '4 mg', from: feb(8) }])
  })

  it('that is recorded late is dated when it began', () => {
    const late = changed(changed(pill, jan(30), '7 mg'), jan(28), '6 mg')
    expect(historyOf(late)).toEqual(['5 mg 01-01..01-28', '6 mg 01-28..01-30', '7 mg 01-30..'])
  })

  it('from this evening leaves the morning alone, and carries no amount over', () => {
    const twice = timed(pill, { at: { morning: { amount: '2 tablets' }, evening: { amount: '2 tablets' } } })
    const raised = changed(twice, jan(9), '10 mg', { fromTime: 'evening', times: { at: { morning: {}, evening: {} } } })
    expect(dueOn(raised, jan(9))).toEqual(['morning 5 mg 2 tablets', 'evening 10 mg -'])
    expect(takenOn(changed(twice, jan(1), '10 mg'), jan(9)).timing).toBe('unset')
  })

  it('keeps or drops the rest of a taper, as the user says', () => {
    const taper = changed(changed(pill, jan(10), '4 mg'), jan(20), '3 mg')
    expect(shownOn(changed(taper, jan(5), '6 mg'), jan(20))).toBe('taken 3 mg')
    expect(historyOf(changed(taper, jan(5), '6 mg', {}, false))).toEqual(['5 mg 01-01..01-05', '6 mg 01-05..'])
  })

  it('is all that someone keeps who may no longer see the medication', () => {
    const before = { type: 'medication', data: pill }
    expect(ownWordsIn({ ...before, data: changed(pill, jan(9), '4 mg') }, before)).toStrictEqual({
      dose: '4 mg',
      startDate: jan(9),
    })
  })
})

describe('a stop', () => {
  const paused = stopped(pill, jan(15))

  it('stays as a break when the medication resumes with another dose', () => {
    const history = ['5 mg 01-01..01-15', 'break 01-15..01-25', '2.5 mg 01-25..']
    expect(historyOf(resumed(paused, jan(25), '2.5 mg'))).toEqual(history)
    expect(historyOf(resumed(changed(paused, jan(25), '2.5 mg'), jan(25)))).toEqual(history)
  })

  it.each(['', feb(20)])('is not erased by a form whose stop date is %j', (stopDate) => {
    const again = resumed(paused, jan(25))
    for (const each of [paused, again]) expect(saved(each, typedInto(each, { stopDate, active: true }))).toEqual(each)
    expect(historyOf(again)).toEqual(['5 mg 01-01..01-15', 'break 01-15..01-25', '5 mg 01-25..'])
  })

  it('by mistake leaves the planned dates as they were', () => {
    const again = (startDate: string) =>
      resumed(stopped(newPill({ dose: '5 mg', startDate, stopDate: jan(30) }), jan(25)), jan(25))
    expect(historyOf(again(jan(20)))).toEqual(['5 mg 01-20..01-30', 'break 01-31..'])
    expect([25, 30, 31].map((day) => takenOn(again(jan(20)), jan(day)).state)).toEqual(['taken', 'taken', 'stopped'])
    expect(takenOn(again(jan(28)), jan(25))).toMatchObject({ state: 'later', startsOn: jan(28), lastDay: jan(30) })
  })

  it('whose date has passed shows in the list, and the form has no switch to say otherwise', () => {
    const item = { type: 'medication', data: newPill({ dose: '5 mg', stopDate: jan(30) }) }
    expect(statusOf(item, { day: jan(31), time: '09:00' })).toBe('stopped')
    expect(valuesOn(item, jan(31))).toMatchObject({ active: false, stopDate: jan(30) })
    expect(formFieldsOf('medication', false).map(({ name }) => name)).not.toContain('active')
    expect(checkItem('medication', itemDraftOf('medication', item.data), false)).toEqual({})
  })

  it('overrides a planned change', () => {
    const ended = stopped(changed(pill, jan(20), '10 mg'), jan(15))
    expect(takenOn(ended, jan(15))).toMatchObject({ state: 'stopped', planned: [] })
    expect(shownOn(ended, jan(21))).toBe('stopped 5 mg')
    expect(historyOf(ended)).toEqual(['5 mg 01-01..01-15', 'break 01-15..', '(10 mg) 01-20..'])
  })

  it('overrides a planned resume', () => {
    const held = resumed(paused, jan(25))
    expect(takenOn(held, jan(20))).toMatchObject({ state: 'later', startsOn: jan(25) })
    expect(shownOn(stopped(held, jan(20)), jan(26))).toBe('stopped 5 mg')
  })
})

describe('correcting a mistake', () => {
  it('edits or removes a period, but never the only one', () => {
    const wrong = changed(pill, jan(10), '100 mg')
    const { id } = takenOn(wrong, jan(10)).period
    expect(historyOf(saved(wrong, correctPeriod(wrong, id, { from: jan(9), dose: '10 mg' })))).toEqual([
      '5 mg 01-01..01-09',
      '10 mg 01-09..',
    ])
    expect(historyOf(saved(wrong, removePeriod(wrong, id)))).toEqual(['5 mg 01-01..'])
    expect(saved(pill, removePeriod(pill, 'first'))).toEqual(pill)
  })

  it('moves or removes a stop and its resume', () => {
    const again = resumed(stopped(pill, jan(15)), jan(25))
    const breakAfter = (patch: object) => historyOf(saved(again, patch))[1]
    expect(breakAfter(correctStop(again, jan(15), { day: jan(12) }))).toBe('break 01-12..01-25')
    expect(breakAfter(correctResume(again, jan(15), { from: jan(20) }))).toBe('break 01-15..01-20')
    expect(breakAfter(correctResume(again, jan(15), undefined))).toBe('break 01-15..')
    expect(breakAfter(removeStop(again, jan(15)))).toBeUndefined()
  })
})

describe('times', () => {
  it('are never guessed from the schedule', () => {
    expect(takenOn(newPill({ dose: '5 mg', schedule: 'Every morning' }), jan(9))).toMatchObject({
      timing: 'unset',
      doses: [],
    })
  })

  it('add no period when first set, and later hold only from their day', () => {
    const morning = timed(pill, { at: { morning: {} } }, jan(9))
    expect(historyOf(morning)).toEqual(['5 mg 01-01..'])
    const moved = timed(morning, { at: { bedtime: {} } }, jan(12))
    expect([dueOn(moved, jan(11)), dueOn(moved, jan(12))]).toEqual([['morning 5 mg -'], ['bedtime 5 mg -']])
  })

  it('can have an amount for each weekday', () => {
    const byWeekday = timed(pill, { at: { evening: { byWeekday: ['1', '½', null, '', '1', '1', '1'] } } })
    expect([3, 4, 5, 6].map((day) => dueOn(byWeekday, jan(day)).join())).toEqual([
      'evening 5 mg 1',
      'evening 5 mg ½',
      '',
      'evening 5 mg -',
    ])
  })

  it('follow a repeat, and count as unset if it cannot be read', () => {
    const repeating = (rule: string) => timed(pill, { at: { noon: {} }, repeat: { from: jan(2), rule } })
    expect([2, 3, 4].map((day) => dueOn(repeating('FREQ=DAILY;INTERVAL=2'), jan(day)).length)).toEqual([1, 0, 1])
    expect(takenOn(repeating('FREQ=HOURLY'), jan(2)).timing).toBe('unset')
  })

  it('belong to a day that turns at 4:00', () => {
    expect(['00:30', '03:59', '04:00'].map((time) => doseDayOf({ day: feb(1), time }))).toEqual([
      jan(31),
      jan(31),
      feb(1),
    ])
  })
})

it('a refill is on the schedule only while more will be needed', () => {
  const dueDay = (data: Pill) => KINDS.medication.dates?.(data)?.due?.day
  const low = saved(pill, { runsOutOn: jan(20) })
  expect(KINDS.medication.dates?.(low)).toMatchObject({
    sort: 'refill',
    reminderMinutes: [10_080],
    ringsFor: 'editors',
  })
  expect([low, resumed(stopped(low, jan(5)), jan(9)), saved(low, refill(jan(18), feb(19)))].map(dueDay)).toEqual([
    jan(20),
    jan(20),
    feb(19),
  ])
  const endsFirst = newPill({ dose: '5 mg', stopDate: jan(19), runsOutOn: jan(20) })
  expect([pill, stopped(low, jan(22)), endsFirst, saved(low, refill(jan(18)))].filter(dueDay)).toEqual([])
})
