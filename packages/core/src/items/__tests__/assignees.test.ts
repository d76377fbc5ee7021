import { expect, it } from 'vitest'
import { differingFields, earlierAssignees, itemDraftOf, patchFromCopy, recognize, revisedData } from '..'
import { contentOf, itemFrom } from './samples'

const taskOf = (assigneeName: string, stored = {}) => itemFrom('task', { title: 'Call', assigneeName }, stored)

it.each([
  ['JOSE', undefined, true],
  ['José Weiss', undefined, true],
  ['Anna and José', undefined, true],
  ['Joe', 'mine', true],
  ['José Weiss', 'a namesake', false],
  ['José Cho', undefined, false],
  ['Josephine', undefined, false],
  [undefined, undefined, false],
])('a task for %j with the account %j is José Weiss’s: %s', (name, accountId, isMine) =>
  expect(recognize({ accountId: 'mine', name: 'José Weiss' })(name, accountId)).toBe(isMine)
)

it('a task for nobody is not the task of someone with no name', () =>
  expect(recognize({ accountId: 'mine', name: '' })(undefined)).toBe(false))

it('a task that is handed on is no longer the taker’s', () => {
  const { data } = taskOf('Sam', { assigneeId: 'sam' })
  const ownerAfter = (typed: object) =>
    revisedData('task', data, { ...itemDraftOf('task', data), ...typed }, '2027-01-08').assigneeId
  expect([ownerAfter({ notes: 'Soon' }), ownerAfter({ assigneeName: 'Anna' })]).toEqual(['sam', undefined])
})

it('a conflict copy shows the name, and brings the account along unseen', () => {
  const [item, copy] = [taskOf('Sam', { assigneeId: 'sam' }), taskOf('Anna', { assigneeId: 'anna' })]
  expect(differingFields(item, copy).map(({ name }) => name)).toEqual(['assigneeName'])
  expect(patchFromCopy(item, copy)).toEqual({ assigneeName: 'Anna', assigneeId: 'anna' })
})

it('offers each earlier name once, the latest first', () => {
  const tasks = ['sam', 'Anna', '', 'Sam'].map((name, editedAt) => ({ ...taskOf(name), editedAt }))
  expect(earlierAssignees(contentOf(tasks))).toEqual(['Sam', 'Anna'])
})
