import { describe, expect, test } from 'vitest'
import {
  changedGroups,
  itemDraftOf,
  merge,
  resumeCourse,
  revisedData,
  stampOf,
  stopCourse,
  type ItemType,
  type Version,
} from '..'
import { added, edited } from './versions'

const TODAY = '2027-01-08'

/** Merges in both orders, since the result must not depend on who syncs first. */
function merged(type: ItemType, base: Version | undefined, first: Version, second: Version) {
  const [one, other] = [merge(type, base, first, second), merge(type, base, second, first)]
  expect(other.version.data).toEqual(one.version.data)
  expect(other.lost).toEqual(one.lost)
  return one
}

describe('a medication', () => {
  const older = { dose: '7 mg', until: '2026-06-01' }
  const warfarin = {
    name: 'Warfarin',
    dose: '5 mg',
    schedule: 'Evenings',
    startDate: '2026-01-01',
    earlierDoses: [older],
  }
  const base = added(warfarin)
  const edit = (version, name, at, patch) => edited('medication', version, name, at, patch)
  const typed = (version, name, at, values) =>
    edit(
      version,
      name,
      at,
      revisedData('medication', version.data, { ...itemDraftOf('medication', version.data), ...values }, TODAY)
    )

  test('keeps a dose and a later note, each in its author’s name', () => {
    const { version, lost } = merged(
      'medication',
      base,
      typed(base, 'Ann', 10, { dose: '2.5 mg' }),
      typed(base, 'Ben', 20, { notes: 'With food' })
    )
    expect(version.data).toMatchObject({ dose: '2.5 mg', notes: 'With food' })
    expect(lost).toEqual([])
    expect(changedGroups(base, { type: 'medication', ...version }).sort()).toEqual(['dose', 'notes'])
    expect(['dose', 'notes', 'name'].map((key) => stampOf(version, key))).toMatchObject([
      { by: { name: 'Ann' }, at: 10 },
      { by: { name: 'Ben' }, at: 20 },
      { by: { name: 'Olga' }, at: 1 },
    ])
  })

  test('never gets one person’s dose with another’s schedule', () => {
    const { version, lost } = merged(
      'medication',
      base,
      typed(base, 'Ann', 10, { dose: '10 mg' }),
      typed(base, 'Ben', 20, { schedule: 'Twice a day' })
    )
    expect(version.data).toMatchObject({ dose: '5 mg', schedule: 'Twice a day' })
    expect(lost).toMatchObject([
      { disputed: ['dose'], editedBy: { name: 'Ann' }, data: { dose: '10 mg', schedule: 'Evenings' } },
    ])
  })

  test.each([{ dose: '2.5 mg' }, { notes: 'With food' }, { startDate: '2026-02-01' }])(
    'stays stopped after a later form saves %o',
    (values) => {
      const { version, lost } = merged(
        'medication',
        base,
        edit(base, 'Ann', 10, stopCourse(warfarin, TODAY)),
        typed(base, 'Ben', 20, values)
      )
      expect(version.data).toMatchObject({ ...values, active: false, stopDate: TODAY })
      expect(lost).toEqual([])
    }
  )

  test('keeps a new dose when someone later removes an earlier one', () => {
    const { version, lost } = merged(
      'medication',
      base,
      typed(base, 'Ann', 10, { dose: '2.5 mg' }),
      edit(base, 'Ben', 20, { earlierDoses: [] })
    )
    expect(version.data).toMatchObject({ dose: '2.5 mg', earlierDoses: [{ dose: '5 mg', until: TODAY }] })
    expect(stampOf(version, 'dose').by.name).toBe('Ann')
    expect(lost).toEqual([])
  })

  test('keeps a new dose when someone later resumes it after a break', () => {
    const paused = { ...warfarin, active: false, stopDate: '2026-12-01' }
    const stopped = added(paused)
    const { version, lost } = merged(
      'medication',
      stopped,
      typed(stopped, 'Ann', 10, { dose: '2.5 mg' }),
      edit(stopped, 'Ben', 20, resumeCourse(paused, TODAY))
    )
    expect(version.data).toMatchObject({
      dose: '2.5 mg',
      active: true,
      startDate: TODAY,
      earlierDoses: [older, { dose: '5 mg', until: '2026-12-01' }],
    })
    expect(lost).toEqual([])
  })

  test('lists the old dose once when two people enter the same new one on different days', () => {
    const halved = (name, at, until) =>
      edit(base, name, at, { dose: '2.5 mg', earlierDoses: [older, { dose: '5 mg', until }] })
    const { version, lost } = merged('medication', base, halved('Ann', 10, '2027-01-07'), halved('Ben', 20, TODAY))
    expect(version.data.earlierDoses).toEqual([older, { dose: '5 mg', until: TODAY }])
    expect(lost).toEqual([])
  })

  test('is kept whole if the merge would stop it before it starts', () => {
    const [ann, ben] = [
      edit(base, 'Ann', 10, { startDate: '2027-03-01' }),
      edit(base, 'Ben', 20, { stopDate: '2027-02-01' }),
    ]
    expect(merged('medication', base, ann, ben)).toEqual({ version: ben, lost: [ann] })
  })
})

describe('an account', () => {
  const base = added({ institution: 'Harbor Bank', accountNumber: '4471', password: 'first' })
  const edit = (version, name, at, patch) => edited('account', version, name, at, patch)

  test('gets a conflict copy for each disputed field, with nothing else in it', () => {
    const { lost } = merged(
      'account',
      base,
      edit(base, 'Ann', 10, { notes: 'Ann’s', username: 'ann' }),
      edit(base, 'Ben', 20, { notes: 'Ben’s', username: 'ben' })
    )
    expect(lost.map(({ data }) => data)).toEqual([
      { institution: '', accountNumber: '', notes: 'Ann’s' },
      { institution: '', accountNumber: '', username: 'ann' },
    ])
  })

  test('is kept whole if the merge would be too large', () => {
    const long = 'é'.repeat(20_000)
    const [ann, ben] = [edit(base, 'Ann', 10, { notes: long }), edit(base, 'Ben', 20, { accountType: long })]
    expect(merged('account', base, ann, ben)).toEqual({ version: ben, lost: [ann] })
  })

  test('dates a change after the one that it replaces, whatever the clock says', () => {
    const version = edit(edit(base, 'Ann', 500, { password: 'second' }), 'Ben', 20, { password: 'third' })
    expect(stampOf(version, 'password').at).toBeGreaterThan(500)
  })

  test('keeps a change that was taken back after its reply was lost', () => {
    const sent = edit(base, 'Ann', 10, { password: 'typo' })
    const { version, lost } = merged(
      'account',
      base,
      edit(sent, 'Ann', 20, { password: 'first' }),
      edit(sent, 'Ben', 30, { notes: 'Joint' })
    )
    expect(version.data).toMatchObject({ password: 'first', notes: 'Joint' })
    expect(lost).toEqual([])
  })

  test.each([1, 16, 17, 40])('with no base, knows a version that is %i edits behind', (edits) => {
    const behind = edit(base, 'Ben', 9000, { password: 'old' })
    let latest = behind
    for (let count = 1; count <= edits; count++) latest = edit(latest, 'Ann', count, { password: `new ${count}` })
    expect(merged('account', undefined, behind, latest)).toMatchObject({ version: { data: latest.data }, lost: [] })
  })

  test('credits a version from 0.1.0, which has no stamps, only with what it changed', () => {
    const { version } = merge(
      'account',
      base,
      added({ ...base.data, notes: 'Joint' }, 'Ben', 30),
      edit(base, 'Ann', 10, { password: 'second' })
    )
    expect(['notes', 'password', 'institution'].map((key) => stampOf(version, key).by.name)).toEqual([
      'Ben',
      'Ann',
      'Olga',
    ])
  })
})
