import { expect, it } from 'vitest'
import { z } from 'zod'
import { checkItem, dueOf, itemDataOf, itemDraftOf, revisedData } from '..'
import { NO_REPEAT } from '../../repeats'
import { itemFrom } from './samples'

const FORTNIGHTLY = { ...NO_REPEAT, rule: 'FREQ=WEEKLY;BYDAY=TH', every: '2', ends: 'count' as const, count: '6' }
const dueAt = { day: '2027-01-14', time: '09:30', repeat: FORTNIGHTLY }

it('stores a repeating task so that 0.1.0 cannot read it, and any other so that it can', () => {
  const firstReleaseDue = z.looseObject({ day: z.iso.date(), time: z.iso.time({ precision: -1 }).optional() })
  const reads = (repeat: typeof NO_REPEAT) =>
    firstReleaseDue.safeParse(itemFrom('task', { title: 'Pills', dueAt: { ...dueAt, repeat } }).data.dueAt).success
  expect([reads(FORTNIGHTLY), reads(NO_REPEAT)]).toEqual([false, true])
})

it('keeps a repeat through a form, and leaves nothing of it once it is turned off', () => {
  const data = itemDataOf('bill', { payee: 'Lawn', dueAt })
  expect(dueOf(data.dueAt)).toMatchObject({ day: '2027-01-14', repeat: { ending: { type: 'count', count: 6 } } })
  const draft = itemDraftOf('bill', data)
  expect(itemDataOf('bill', draft)).toEqual(data)
  const once = itemDataOf('bill', { ...draft, dueAt: { ...(draft.dueAt as typeof dueAt), repeat: NO_REPEAT } })
  expect(once.dueAt).toEqual({ day: '2027-01-14', time: '09:30' })
})

it.each([
  [{ day: '' }, 'repeatWithoutDate'],
  [{ day: '0027-01-14' }, 'badDate'],
  [{ day: '2027-02-30' }, 'badDate'],
  [{ repeat: { ...FORTNIGHTLY, every: 'two' } }, 'badRepeat'],
  [{ repeat: { ...FORTNIGHTLY, ends: 'until' as const, until: '2027-01-01' } }, 'badRepeat'],
])('refuses %j', (wrong, problem) => {
  expect(checkItem('task', { title: 'Pills', dueAt: { ...dueAt, ...wrong } })).toEqual({ dueAt: problem })
})

it('reopens a finished task that is given a repeat', () => {
  const { data } = itemFrom('task', { title: 'Pills' }, { status: 'done', doneAt: 1 })
  const revised = revisedData('task', data, { ...itemDraftOf('task', data), dueAt }, '2027-01-08')
  expect(revised).toMatchObject({ status: 'open', doneAt: undefined })
})
