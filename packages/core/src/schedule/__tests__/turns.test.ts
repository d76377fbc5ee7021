import { conflictCopiesOf, restoredIdOf, turnIdOf, turnsOf } from '@tendfold/core/items'
import { describe, expect, test } from 'vitest'
import { createFakeRoutes } from '../../../../../test/fakes/routes'
import { NEW_YORK } from '../../calendar/__tests__/content'
import { instant, openPhone } from '../../watch/__tests__/phone'
import { dueDraft, itemOn } from './household'

/** Ann's and Ben's phones hold the item on Monday 2027-03-01 at 8:00. */
async function shared(kind: 'task' | 'bill', start: string, rule?: string, fields = {}) {
  let now = instant('2027-03-01 08:00')
  const connect = createFakeRoutes(() => now)
  const first = await openPhone({ connect })
  const second = await openPhone({ connect, sameAccountAs: first.device })
  await first.device.vault.createProfile({ displayName: 'Ruth', timeZone: NEW_YORK })
  const id = first.device.vault.newId()
  const [ann, ben] = [itemOn(first, kind, id), itemOn(second, kind, id, 'Ruth', 'Ben')]
  await ann.saveForm({ title: 'Pills', payee: 'Power', dueAt: dueDraft(start, rule), ...fields })
  async function sync() {
    for (const phone of [first, second, first]) await phone.sync()
  }
  await sync()
  const waitUntil = (text: string) => (first.device.now = second.device.now = now = instant(text))
  return { ann, ben, sync, waitUntil, first }
}

const monthly = (date: number) => `FREQ=MONTHLY;BYMONTHDAY=${date}`

describe('a chore', () => {
  test('that was missed for three days needs one tick, which Undo takes back whole', async () => {
    const { ann } = await shared('task', '2027-02-26', 'FREQ=DAILY')
    expect(ann.next(2)).toEqual(['03-01 overdue', '03-02 open'])
    const { undo } = await ann.mark('done')
    expect([ann.next(1), ann.history(), ann.entry('2027-02-27').state]).toEqual([
      ['03-02 open'],
      ['03-01 done'],
      'missed',
    ])
    await ann.save(...undo)
    expect([ann.entry().missedSince, ann.history()]).toEqual(['2027-02-26', []])
  })

  test('that is caught up in the morning is still due that evening', async () => {
    const { ann } = await shared('task', '2027-02-26 18:00', 'FREQ=DAILY')
    await ann.mark('done')
    expect([ann.history(), ann.next(1)]).toEqual([['02-28 done'], ['03-01 open']])
  })

  test('that two people tick offline is ticked once, with nothing to settle', async () => {
    const { ann, ben, sync } = await shared('task', '2027-03-01', 'FREQ=WEEKLY;BYDAY=MO')
    await ann.mark('done')
    await ben.mark('done')
    await sync()
    for (const side of [ann, ben]) {
      expect([side.history(), side.next(1)]).toEqual([['03-01 done'], ['03-08 open']])
      expect(conflictCopiesOf(side.held().content, side.entry('2027-03-01').turn!)).toEqual([])
    }
  })

  test('keeps both a tick and who took that date, and the next date goes back to the usual person', async () => {
    const { ann, ben, sync, waitUntil } = await shared('task', '2027-03-01', 'FREQ=WEEKLY;BYDAY=MO', {
      assigneeName: 'Sam',
    })
    await ann.mark('done')
    waitUntil('2027-03-01 08:01')
    await ben.take('2027-03-01', 'Ben')
    await sync()
    expect(ann.entry('2027-03-01')).toMatchObject({
      state: 'done',
      doneBy: { name: 'Ann' },
      responsible: { name: 'Ben' },
    })
    expect(ann.entry().responsible?.name).toBe('Sam')
  })

  test('stays overdue when a later date is skipped', async () => {
    const { ann } = await shared('task', '2027-02-25', 'FREQ=WEEKLY;BYDAY=TH')
    await ann.mark('skipped', '2027-03-11')
    expect(ann.next(3)).toEqual(['02-25 overdue', '03-04 open', '03-18 open'])
  })

  test('is not silenced by a tick that was made with the clock a year ahead', async () => {
    const { ann, waitUntil } = await shared('task', '2027-03-01', 'FREQ=DAILY')
    waitUntil('2028-03-01 08:00')
    await ann.mark('done')
    waitUntil('2027-03-01 08:00')
    expect(ann.next(1)).toEqual(['03-01 open'])
  })

  test('that two phones make of one task offline gets one salt, without which no id can be guessed', async () => {
    const { ann, ben, sync } = await shared('task', '2027-03-01')
    for (const side of [ann, ben]) {
      await side.saveForm({ dueAt: dueDraft('2027-03-01', 'FREQ=DAILY') })
      await side.mark('done')
    }
    await sync()
    const { id } = ann.item()
    const turns = turnsOf(ann.held().content, id)
    expect(turns).toHaveLength(1)
    expect(turns[0]!.id).not.toBe(turnIdOf({ id, data: {} }, '2027-03-01'))
  })
})

describe('a bill', () => {
  test('has each missed date due until it is paid or skipped, in any order', async () => {
    const { ann } = await shared('bill', '2026-11-05', monthly(5))
    await ann.mark('done', '2027-01-05')
    expect(ann.next(4)).toEqual(['11-05 overdue', '12-05 overdue', '02-05 overdue', '03-05 open'])
    for (const status of ['done', 'skipped', 'done'] as const) await ann.mark(status)
    expect(ann.next(1)).toEqual(['03-05 open'])
    await ann.mark('open', '2026-11-05')
    expect(ann.next(2)).toEqual(['11-05 overdue', '03-05 open'])
  })

  test('on autopay is never overdue, not even once autopay is switched off', async () => {
    const { ann, waitUntil } = await shared('bill', '2026-11-05', monthly(5), { autopay: true })
    expect(ann.next(1)).toEqual(['03-05 open'])
    await ann.saveForm({ autopay: false })
    waitUntil('2027-03-06 08:00')
    expect(ann.next(2)).toEqual(['03-05 overdue', '04-05 open'])
  })

  test.each([
    ['other days from the old start', dueDraft('2026-12-09', monthly(9)), ['02-05 overdue', '03-09 open']],
    ['other days from a new start', dueDraft('2027-04-09', monthly(9)), ['02-05 overdue', '04-09 open']],
    ['no repeat', dueDraft('2026-12-05'), ['02-05 overdue']],
  ])('that is given %s keeps what was paid and what is owed', async (_name, dueAt, next) => {
    const { ann } = await shared('bill', '2026-12-05', monthly(5))
    await ann.mark('done')
    await ann.mark('done')
    await ann.saveForm({ dueAt })
    expect([ann.history(), ann.next(2)]).toEqual([['01-05 done', '12-05 done'], next])
  })

  test('whose year was mistyped owes nothing of that year once it is put right', async () => {
    const { ann } = await shared('bill', '2026-02-05', monthly(5))
    await ann.saveForm({ dueAt: dueDraft('2027-02-05', monthly(5)) })
    expect(ann.next(2)).toEqual(['02-05 overdue', '03-05 open'])
    await ann.mark('done')
    expect(ann.entry().day).toBe('2027-03-05')
  })

  test('that Ben pays ahead while Ann moves its day is not due twice that month', async () => {
    const { ann, ben, sync } = await shared('bill', '2027-03-05', monthly(5))
    await ben.mark('done')
    await ann.saveForm({ dueAt: dueDraft('2027-03-09', monthly(9)) })
    await sync()
    expect([ann.history(), ann.next(1)]).toEqual([['03-09 done'], ['04-09 open']])
  })

  test('comes back from Recently deleted with its payments', async () => {
    const { ann, first } = await shared('bill', '2027-02-05', monthly(5))
    await ann.mark('done')
    const item = ann.item()
    const { undo } = await ann.save({ op: 'delete', item })
    await ann.save(...undo)
    const restored = itemOn(first, 'bill', restoredIdOf(item.id))
    expect(restored.next(1)).toEqual(['03-05 open'])
    expect(restored.entry('2027-02-05').turn!.id).toBe(turnIdOf(restored.item(), '2027-02-05'))
  })
})
