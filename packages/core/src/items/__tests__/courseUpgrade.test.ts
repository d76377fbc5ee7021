import { expect, it } from 'vitest'
import { changedGroups, dataSchemas, enteredBy, itemSchema, resumeCourse, rivalDosesOf, takenOn, upgraded } from '..'
import { feb, historyOf, jan, newPill, saved, shownOn } from './pills'
import { added } from './versions'

const former = (more: object) => ({ name: 'Warfarin', dose: '5 mg', ...more })
const read = (more: object) => dataSchemas.medication.parse(upgraded('medication', former(more)))

it.each([
  [{}, 'taken', ['5 mg ..']],
  [{ startDate: feb(1) }, 'later', ['5 mg 02-01..']],
  [{ stopDate: jan(20) }, 'taken', ['5 mg ..01-20', 'break 01-21..']],
  [{ stopDate: jan(19) }, 'stopped', ['5 mg ..01-19', 'break 01-20..']],
  [{ active: false }, 'stopped', ['5 mg ..', 'break ..']],
  [{ active: false, stopDate: feb(9) }, 'stopped', ['5 mg ..02-09', 'break 02-09..']],
  [{ earlierDoses: [{ dose: '7 mg', until: jan(20) }] }, 'taken', ['7 mg ..01-20', '5 mg 01-20..']],
  [{ startDate: jan(9), earlierDoses: [{ dose: '7 mg', from: jan(1) }] }, 'taken', ['7 mg 01-01..', '5 mg 01-09..']],
  [
    { startDate: jan(9), earlierDoses: [{ dose: '7 mg', from: jan(1), until: jan(5) }] },
    'taken',
    ['7 mg 01-01..01-05', 'break 01-05..01-09', '5 mg 01-09..'],
  ],
  [
    { earlierDoses: [{ dose: '7 mg', from: jan(15), until: jan(10) }] },
    'taken',
    ['(7 mg) 01-10..01-10', '5 mg 01-10..'],
  ],
])('a medication of 0.1.0 with %j is %s on January 20', (stored, state, history) => {
  expect(shownOn(read(stored), jan(20))).toBe(`${state} 5 mg`)
  expect(historyOf(read(stored))).toEqual(history)
  expect(rivalDosesOf(read(stored), jan(20))).toBeUndefined()
})

it('keeps the break when one that 0.1.0 stopped is resumed', () => {
  const pill = read({ startDate: jan(1), stopDate: jan(15), active: false })
  const again = saved(pill, resumeCourse(pill, { from: jan(25) }, { dose: '2.5 mg' }))
  expect(historyOf(again)).toEqual(['5 mg 01-01..01-15', 'break 01-15..01-25', '2.5 mg 01-25..'])
})

it('keeps unknown fields, credits nobody, and stores nothing that 0.1.0 could take for the dose', () => {
  const pill = read({ colour: 'pink', doseEnteredOn: jan(1) })
  expect(Object.keys(pill).sort()).toEqual(['colour', 'name', 'periods'])
  expect(Object.keys(newPill({ dose: '5 mg', schedule: 'Daily' })).sort()).toEqual(['name', 'periods'])
  expect(upgraded('medication', pill)).toEqual(pill)
  expect(enteredBy(added(pill), 'periods', takenOn(pill, jan(1)).period.id)).toBeUndefined()
})

it('reads a change of dose that 0.1.0 had queued as one new period', () => {
  const before = read({ dose: '7 mg', startDate: jan(1) })
  const after = read({ startDate: jan(1), earlierDoses: [{ dose: '7 mg', from: jan(1), until: jan(9) }] })
  expect(changedGroups({ data: before }, { type: 'medication', data: after })).toEqual([
    `periods/${takenOn(after, jan(9)).period.id}`,
  ])
})

it('upgrades the item in a stored notice', () => {
  const ids = { id: 'a', sectionId: 's', parentId: null, writeId: 'w', pending: false, isConflictCopy: false }
  expect(itemSchema.parse({ ...ids, type: 'medication', ...added(former({})) }).data).toEqual(read({}))
})
