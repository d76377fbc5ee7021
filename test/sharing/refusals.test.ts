import { findOccurrence, scheduleEdit, visitNotesEdit } from '@tendfold/core/calendar'
import { findItem, itemsOfType, ownWordsIn } from '@tendfold/core/items'
import { change, saveAgain, refusalTargetOf } from '@tendfold/core/vault'
import { expect, test } from 'vitest'
import { describeRefusal } from '../../mobile/src/components/sync/describeRefusal'
import { item, part } from '../../packages/core/src/calendar/__tests__/content'
import { dosed } from '../journal/family'
import type { Device } from '../support/device'
import { openConnected, photo, syncFully } from '../sync/household'
import { circle, serverForFile, stateOf } from './circle'
import { shareSection } from './share'

const server = serverForFile()

/** Ben can edit a section with this one item. */
async function sharedItem(kind: 'medical' | 'calendar', type: string, data: object) {
  const { ann, sections } = await circle(server)
  const ben = await openConnected(server.url)
  const [sectionId, id] = [sections[kind]!.id, ann.vault.newId()]
  await ann.vault.save(sectionId, [{ op: 'put', id, type, data }])
  const { shareId } = await shareSection(ann, ben, sectionId, 'editor')
  await syncFully(ben)
  async function makeBen(role: 'viewer' | 'editor') {
    await ann.vault.sharing.setRole(sectionId, shareId, role)
    await syncFully(ann, ben)
  }
  return { ann, ben, sectionId, id, makeBen, contentOn: (device: Device) => stateOf(device).contents[sectionId]! }
}

test('a dose that was refused applies to the existing medication once Ben can edit again', async () => {
  const { ann, ben, sectionId, id, makeBen, contentOn } = await sharedItem('medical', 'medication', {
    name: 'Warfarin',
    ...dosed('5 mg'),
  })
  await ben.vault.save(sectionId, [change(findItem(contentOn(ben), 'medication', id)!, dosed('2.5 mg'))])
  await makeBen('viewer')
  await ann.vault.save(sectionId, [change(findItem(contentOn(ann), 'medication', id)!, { notes: 'With food' })])
  await makeBen('editor')
  await saveAgain(await ben.relaunch(), stateOf(ben).notices[0]!.id)
  await syncFully(ben, ann)
  expect(itemsOfType(contentOn(ann), 'medication')).toMatchObject([
    { id, data: { ...dosed('2.5 mg'), notes: 'With food' } },
  ])
  expect(stateOf(ben).notices).toEqual([])
})

test('a refused cancellation, visit note and file name the visit and what holds, and can be saved again', async () => {
  const data = { salt: 'salt', parts: [part('2027-03-01 10:00')] }
  const { ann, ben, sectionId, id, makeBen, contentOn } = await sharedItem('calendar', 'appointment', data)
  const visit = findOccurrence(contentOn(ben), id)!
  await ben.vault.save(sectionId, [
    scheduleEdit(visit, { status: 'cancelled' }),
    visitNotesEdit(visit, 'The office called'),
    { op: 'attach', parentId: id, occurrenceDate: visit.originalDate, file: photo() },
  ])
  await makeBen('viewer')
  expect(stateOf(ben).notices).toMatchObject(
    Array(3).fill({ parent: { id, data: { parts: [{ details: { title: 'Cardiology' } }] } } })
  )
  for (const notice of stateOf(ben).notices) {
    const target = refusalTargetOf(stateOf(ben).sections[sectionId], contentOn(ben), notice.item)
    const { subject, entered, holding } = describeRefusal(notice, target, contentOn(ben))
    expect(subject).toMatch(/^Cardiology · Mar\s1,\s2027 at 10:00/)
    expect([...entered, ...holding].map(({ value }) => value)).toEqual(
      {
        scheduleChange: ['Cancelled', 'Going ahead'],
        visitNotes: ['The office called', 'None'],
        attachment: ['label.jpg', 'None'],
      }[notice.item.type]
    )
  }
  await makeBen('editor')
  for (const notice of stateOf(ben).notices) await saveAgain(ben.vault, notice.id)
  await syncFully(ben, ann)
  expect(findOccurrence(contentOn(ann), id)).toMatchObject({ status: 'cancelled', records: { length: 3 } })
})

test('a file that never left Ben’s phone comes back to him when its item is deleted', async () => {
  const c = await circle(server)
  const ben = await c.join('editor')
  ben.network.fault = (request) => (request.startsWith('PUT /attachments') ? 'dropped' : undefined)
  await c.attach(ben)
  await c.ann.vault.save(c.sectionId, [{ op: 'delete', item: c.accountOn(c.ann) }])
  await syncFully(ben, c.ann, ben)
  expect(await ben.vault.readFile(stateOf(ben).notices[0]!.item, 'file')).toEqual(photo().bytes)
})

test('someone removed with five unsent edits keeps what he entered, and no secret or other field', async () => {
  const c = await circle(server)
  const ben = await c.join('editor')
  await ben.vault.save(c.sectionId, [
    change(c.accountOn(ben), { notes: 'Card expires in May', password: 'new-password' }),
    ...['A', 'B', 'C'].map((institution) => ({
      op: 'put',
      id: ben.vault.newId(),
      type: 'account',
      data: { institution, accountNumber: '5550 0001' },
    })),
  ])
  await c.attach(ben)
  await c.remove(ben)
  await syncFully(ben)
  await ben.relaunch()

  const { unsent, unsentChanges } = stateOf(ben).notices[0]!
  const kept = unsent.map(({ data }) => data)
  expect([unsentChanges, kept.length]).toEqual([5, 5])
  expect(kept).toEqual(
    expect.arrayContaining([
      { notes: 'Card expires in May' },
      { institution: 'B' },
      expect.objectContaining({ fileName: 'label.jpg' }),
    ])
  )
  expect(JSON.stringify(kept)).not.toMatch(/password|Harbor|4417 1234|5550 0001|"key"/)
})

test('splitting a series does not make its other details his own', () => {
  const first = part('2027-03-01 10:00')
  const second = { ...part('2027-04-05 10:00'), details: { ...first.details, location: 'Annex' } }
  const [before, after] = [[first], [first, second]].map((parts) => item('appointment', { salt: 'salt', parts }))
  expect(JSON.parse(JSON.stringify(ownWordsIn(after!, before)))).toEqual({
    parts: [{ details: {} }, { timing: second.timing, details: { location: 'Annex' } }],
  })
})
