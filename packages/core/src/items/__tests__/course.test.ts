import { describe, expect, it } from 'vitest'
import {
  checkItem,
  doseSince,
  isStopped,
  itemDraftOf,
  resumeCourse,
  revisedData,
  stopCourse,
  type ItemData,
  type ItemDraft,
} from '..'

type Pill = ItemData<'medication'>
const jan = (day: number) => `2027-01-${String(day).padStart(2, '0')}`
const edit = (before: Pill | undefined, day: number, typed: ItemDraft) =>
  revisedData('medication', before, { ...itemDraftOf('medication', before), ...typed }, jan(day)) as Pill
const stop = (pill: Pill, day: number) => ({ ...pill, ...stopCourse(pill, jan(day)) })
const resume = (pill: Pill, day: number) => ({ ...pill, ...resumeCourse(pill, jan(day)) })
const pill = edit(undefined, 2, { name: 'Lisinopril', dose: '5 mg', startDate: jan(1) })

describe('a change of dose', () => {
  it.each<ItemDraft>([{}, { stopDate: '' }])('is kept when the same form ends a stop, with %j', (typed) => {
    expect(edit(stop(pill, 10), 10, { dose: '10 mg', active: true, ...typed }).earlierDoses).toEqual([
      { dose: '5 mg', from: jan(1), until: jan(10) },
    ])
  })

  it('keeps each earlier dose with its dates', () => {
    const raised = edit(edit(pill, 10, { dose: '10 mg' }), 20, { dose: '20 mg' })
    expect(raised.earlierDoses).toEqual([
      { dose: '5 mg', from: jan(1), until: jan(10) },
      { dose: '10 mg', from: jan(10), until: jan(20) },
    ])
    expect([raised.startDate, doseSince(raised)]).toEqual([jan(1), jan(20)])
  })

  it('is not a typo that is put right on the day it was entered', () => {
    expect(edit(pill, 2, { dose: '50 mg' }).earlierDoses).toBeUndefined()
    const mistyped = edit(pill, 10, { dose: '100 mg' })
    expect(edit(mistyped, 10, { dose: '10 mg' }).earlierDoses).toMatchObject([{ dose: '5 mg' }])
    const takenBack = edit(mistyped, 10, { dose: '5 mg' })
    expect(takenBack.earlierDoses).toEqual([])
    expect(edit(takenBack, 10, { dose: '10 mg' }).earlierDoses).toMatchObject([{ dose: '5 mg' }])
  })

  it('is not new spelling or a first schedule, but is a different schedule', () => {
    const daily = edit(pill, 10, { dose: '5MG', schedule: 'Daily' })
    expect(daily.earlierDoses).toBeUndefined()
    expect(edit(daily, 11, { schedule: 'Twice daily' }).earlierDoses).toMatchObject([{ schedule: 'Daily' }])
  })
})

describe('stop and resume', () => {
  it('keep the earlier period, by button, switch or typed dates', () => {
    const stopped = stop(pill, 10)
    expect([isStopped(stopped, jan(10)), stopped.stopDate]).toEqual([true, jan(10)])
    expect(edit(pill, 10, { active: false })).toEqual(stopped)
    const resumed = resume(stopped, 20)
    expect(resumed.earlierDoses).toEqual([{ dose: '5 mg', from: jan(1), until: jan(10) }])
    expect([isStopped(resumed, jan(20)), doseSince(resumed)]).toEqual([false, jan(20)])
    expect(edit(stopped, 20, { active: true })).toEqual(resumed)
    expect(edit(stopped, 20, { active: true, startDate: jan(20), stopDate: '' })).toEqual(resumed)
  })

  it('leave no trace within one day', () => expect(resume(stop(pill, 10), 10)).toEqual(pill))

  it('invent no history for a medication that never began', () => {
    const planned = edit(edit(undefined, 2, { name: 'A', dose: '1 mg', startDate: jan(15) }), 3, { dose: '2 mg' })
    const calledOff = stop(planned, 4)
    expect(checkItem('medication', itemDraftOf('medication', calledOff))).toEqual({})
    expect(resume(calledOff, 20).earlierDoses).toBeUndefined()
  })
})
