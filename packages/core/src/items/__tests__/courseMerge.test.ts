import { describe, expect, test } from 'vitest'
import {
  changedGroups,
  changeDose,
  confirmDoses,
  conflictCopiesOf,
  correctPeriod,
  enteredBy,
  isDoseDisputed,
  keepingStops,
  patchFromCopy,
  recentChangeOf,
  removePeriod,
  resumeCourse,
  rivalDosesOf,
  setTimes,
  stampOf,
  stopCourse,
  takenOn,
} from '..'
import { historyOf, jan, newPill, saved, shownOn, typedInto, type Pill } from './pills'
import { contentOf } from './samples'
import { added, edited, merged } from './versions'

const TODAY = jan(20)
const first = newPill({ dose: '7 mg', startDate: jan(1) })
const present = { from: jan(5), dose: '5 mg', schedule: 'Evenings', times: { at: { evening: {} } } }
const warfarin = saved(first, changeDose(first, present))
const presentId = takenOn(warfarin, TODAY).period.id
const dose = (text: string, from = TODAY, more = {}) => changeDose(warfarin, { ...present, from, dose: text, ...more })
const stop = (id: string, day = TODAY) => stopCourse(warfarin, id, { day, applies: 'atOnce' })

/** Ann saves, and then Ben, who has not seen that. */
function both(hers: object, his: object, pill = warfarin) {
  const base = added(pill)
  const { version, lost } = merged(
    'medication',
    base,
    edited('medication', base, 'Ann', 10, hers),
    edited('medication', base, 'Ben', 20, his)
  )
  const item = { ...version, data: version.data as Pill, type: 'medication', id: 'pill', parentId: null }
  const copies = lost.map((copy, index) => ({
    ...copy,
    type: 'medication',
    id: `copy-${index}`,
    parentId: 'pill',
    isConflictCopy: true,
  }))
  const content = contentOf([item, ...copies])
  return { item, data: item.data, lost, content, isDisputed: isDoseDisputed(content, item, TODAY) }
}

describe('both changes stand', () => {
  test('for a dose and a later note, each in its author’s name', () => {
    const { item, data, lost } = both(dose('2.5 mg'), typedInto(warfarin, { notes: 'With food' }))
    const { id } = takenOn(data, TODAY).period
    expect([shownOn(data, TODAY), data.notes, lost]).toEqual(['taken 2.5 mg', 'With food', []])
    expect(changedGroups({ data: warfarin }, item).sort()).toEqual(['follows', 'notes', `periods/${id}`])
    expect([enteredBy(item, 'periods', id), stampOf(item, 'notes'), enteredBy(item, 'periods', 'first')]).toMatchObject(
      [
        { by: { name: 'Ann' }, at: 10 },
        { by: { name: 'Ben' }, at: 20 },
        { by: { name: 'Olga' }, at: 1 },
      ]
    )
  })

  test('for a new dose and the removal of an earlier one', () => {
    const { data, lost, isDisputed } = both(dose('2.5 mg'), removePeriod(warfarin, 'first'))
    expect([historyOf(data), lost, isDisputed]).toEqual([['5 mg 01-05..01-20', '2.5 mg 01-20..'], [], false])
  })

  test('for a new dose and a resume', () => {
    const paused = saved(warfarin, stop('stop', jan(10)))
    const { data, lost } = both(dose('2.5 mg'), resumeCourse(paused, { from: TODAY }), paused)
    expect([historyOf(data).slice(1), lost]).toEqual([
      ['5 mg 01-05..01-10', 'break 01-10..01-20', '2.5 mg 01-20..'],
      [],
    ])
  })

  test.each([TODAY, jan(19)])('for the same new dose, hers from %s', (from) => {
    const { data, lost, isDisputed } = both(dose('2.5 mg', from), dose('2.5 mg'))
    expect([shownOn(data, TODAY), lost, isDisputed]).toEqual(['taken 2.5 mg', [], false])
    expect(historyOf(data).filter((line) => line.startsWith('5 mg'))).toHaveLength(1)
  })
})

test.each([
  ['a new dose', dose('2.5 mg', jan(22))],
  ['a form', typedInto(warfarin, { notes: 'With food' })],
  ['a correction', correctPeriod(warfarin, presentId, { ...present, from: jan(22) })],
  ['a stop and resume of his own', { ...stop('his'), ...resumeCourse(saved(warfarin, stop('his')), { from: TODAY }) }],
])('it stays stopped after someone offline saves %s', (_what, his) => {
  const { data, lost } = both(stop('hers'), his)
  expect(data).toMatchObject(saved({}, his))
  expect([takenOn(data, TODAY).state, takenOn(data, jan(23)).state, lost]).toEqual(['stopped', 'stopped', []])
})

describe('a dose is disputed', () => {
  test('if two start together, and never gets the other’s schedule', () => {
    const { item, data, lost, content, isDisputed } = both(
      dose('10 mg'),
      dose('5 mg', TODAY, { schedule: 'Twice a day' })
    )
    expect(takenOn(data, TODAY).period).toMatchObject({ dose: '5 mg', schedule: 'Twice a day' })
    expect([lost, isDisputed]).toMatchObject([[{ editedBy: { name: 'Ann' } }], true])
    const hers = saved(data, patchFromCopy(item, conflictCopiesOf(content, item)[0]))
    expect(takenOn(hers, TODAY).period).toMatchObject({ dose: '10 mg', schedule: 'Evenings' })
  })

  test.each([
    ['changed', dose('2.5 mg', jan(19))],
    ['corrected', correctPeriod(warfarin, presentId, { ...present, dose: '2.5 mg' })],
  ])('if new times bring back a dose that someone else has %s, until that is confirmed', (_how, hers) => {
    const { data, isDisputed } = both(hers, setTimes(warfarin, { at: { bedtime: {} } }, { from: TODAY }))
    expect([isDisputed, rivalDosesOf(data, TODAY)]).toMatchObject([true, [{ dose: '2.5 mg' }, { dose: '5 mg' }]])
    expect(rivalDosesOf(saved(data, confirmDoses(data)), TODAY)).toBeUndefined()
  })

  test('if each removes the one that the other kept', () => {
    const { data, isDisputed } = both(removePeriod(warfarin, 'first'), removePeriod(warfarin, presentId))
    expect([historyOf(data), isDisputed]).toEqual([historyOf(warfarin), true])
  })

  test('but not by a dispute about the notes', () => {
    const { lost, isDisputed } = both({ notes: 'Hers' }, { notes: 'His' })
    expect([lost.length, isDisputed]).toEqual([1, false])
  })
})

test('a medication is marked as new, and then as changed, for a week', () => {
  const item = added(saved(first, changeDose(first, { from: jan(10), dose: '5 mg' })))
  expect([1, 7, 8, 10, 16, 17].map((day) => recentChangeOf(item, jan(day), 'UTC'))).toEqual([
    'new',
    'new',
    undefined,
    'changed',
    'changed',
    undefined,
  ])
})

test('an earlier version that is put back keeps a stop that stands, and no stop that was resumed', () => {
  const stopped = saved(warfarin, stop('bleeding'))
  const resumed = saved(stopped, resumeCourse(stopped, { from: jan(25) }))
  expect(shownOn(saved(first, keepingStops(first, stopped)!), jan(26))).toBe('stopped 7 mg')
  expect(shownOn(saved(resumed, keepingStops(resumed, stopped)!), jan(26))).toBe('stopped 5 mg')
  expect([keepingStops(first, resumed), keepingStops(stopped, stopped)]).toEqual([undefined, undefined])
})
