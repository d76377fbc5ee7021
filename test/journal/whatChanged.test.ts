import { occurrenceBefore } from '@tendfold/core/alerts'
import { rideEdit, scheduleEdit } from '@tendfold/core/calendar'
import { putBack, restoredIdOf } from '@tendfold/core/items'
import { change } from '@tendfold/core/vault'
import { expect, test } from 'vitest'
import { part } from '../../packages/core/src/calendar/__tests__/content'
import { shareSection } from '../sharing/share'
import { photo, syncFully } from '../sync/household'
import { brief, dosed, family, FUROSEMIDE } from './family'

const doses = (before: string, after: string) => ({
  before: { data: dosed(before) },
  after: { data: dosed(after) },
})

test('several changes of one field are one line, for everyone but their author, until it is seen', async () => {
  const { ann, maria, known } = await family('medical')
  const id = await known('medication', FUROSEMIDE)
  for (const dose of ['50 mg', '60 mg']) await maria.edit(id, dosed(dose)).then(ann.unseen)
  await ann.phone.relaunch()
  const unseen = await ann.unseen()
  expect(unseen).toMatchObject([{ by: { name: 'Maria' }, item: { id }, ...doses('40 mg', '60 mg') }])
  expect(await maria.told()).toEqual([])

  await maria.edit(id, dosed('80 mg')).then(ann.unseen)
  await ann.device.vault.history.markSeen(unseen)
  expect(await ann.unseen()).toMatchObject([doses('60 mg', '80 mg')])
  await ann.look()
  const { news } = await ann.device.vault.history.seenBefore()
  expect(news.slice(0, 2)).toMatchObject([doses('60 mg', '80 mg'), doses('40 mg', '60 mg')])
})

test('a change that was taken back, and an item that came and went, are no news', async () => {
  const { ann, maria, sam, known, put } = await family('medical')
  const id = await known('medication', FUROSEMIDE)
  for (const notes of ['With food', undefined]) await maria.edit(id, { notes }).then(sam.unseen)
  const mistake = put('medication', FUROSEMIDE)
  await ann.send(mistake).then(sam.unseen)
  await ann.send({ op: 'delete', item: ann.item(mistake.id) })
  expect(await sam.told()).toEqual([])
})

test('after a merge, each field is credited to whoever changed it', async () => {
  const { ann, maria, sam, known } = await family('medical')
  const id = await known('medication', FUROSEMIDE)
  await maria.edit(id, dosed('60 mg'))
  await sam.send(change(sam.item(id), { notes: 'With food' }))
  expect(await ann.told()).toEqual(['Sam changed notes', 'Maria changed dose'])
  expect(await sam.told()).toEqual(['Maria changed dose'])
  expect(await maria.told()).toEqual(['Sam changed notes'])
})

test('both authors, and nobody else, are told of a dispute until it is settled', async () => {
  const { ann, maria, sam, known } = await family('medical')
  const id = await known('medication', FUROSEMIDE)
  await maria.edit(id, dosed('60 mg'))
  await sam.send(change(sam.item(id), dosed('20 mg')))
  expect(await sam.told()).toEqual(['Maria dispute dose'])
  expect((await maria.told()).sort()).toEqual(['Sam changed dose', 'Sam dispute dose'])
  expect(await ann.told()).toEqual(['Sam changed dose'])

  const { copy } = (await maria.unseen()).find((line) => line.type === 'dispute')!
  await maria.send({ op: 'dismiss', conflictCopy: copy })
  expect(await sam.told()).toEqual([])
})

test('a file is told under its item, and not at all if it came with a new one', async () => {
  const { ann, maria, sam, known, put } = await family('medical')
  const id = await known('medication', FUROSEMIDE)
  const added = put('medication', { name: 'Warfarin', dose: '5 mg' })
  await maria.send(added, { op: 'attach', parentId: added.id, file: photo() })
  await sam.edit(added.id, { notes: 'At night' })
  await sam.send({ op: 'attach', parentId: id, file: photo() })
  expect(await ann.told()).toEqual(['Sam added attachment', 'Maria added medication'])
  expect(await ann.unseen()).toMatchObject([{ item: { id } }, { item: { id: added.id }, alsoBy: [{ name: 'Sam' }] }])
})

test('a deletion is one line that names the owner and the item', async () => {
  const { ann, maria, sam, known } = await family('medical')
  const id = await known('medication', FUROSEMIDE)
  await maria.edit(id, dosed('60 mg')).then(sam.unseen).then(ann.unseen)
  await ann.send({ op: 'delete', item: ann.item(id) })
  await ann.device.vault.filesSettled().then(ann.phone.sync)
  expect(await sam.unseen()).toMatchObject([{ type: 'deleted', by: { name: 'Ann' }, item: { data: FUROSEMIDE } }])
  expect(await ann.told()).toEqual([])
})

test('a first download, the user’s other device and a refused edit bring no news', async () => {
  const { ann, maria, sam, samsShare, sectionId, known, person } = await family('medical')
  const id = await known('medication', FUROSEMIDE)
  await maria.edit(id, dosed('60 mg'))
  const tablet = await person('Ann', { sameAccountAs: ann.device })
  expect([await tablet.told(), await tablet.journal()]).toEqual([[], []])
  await ann.edit(id, { notes: 'With food' })
  expect(await tablet.told()).toEqual([])

  await sam.look()
  await ann.device.vault.sharing.setRole(sectionId, samsShare.shareId, 'viewer')
  await sam.send(change(sam.item(id), dosed('20 mg')))
  expect([await sam.told(), sam.item(id).data.periods.first.dose]).toEqual([[], '60 mg'])
})

test('an import is one line, and so is the next one', async () => {
  const { maria, sam, put } = await family('calendar')
  const events = Array.from({ length: 30 }, () =>
    put('appointment', { salt: 'salt', parts: [part('2027-04-01 10:00')], imported: { sequence: '0' } })
  )
  await maria.send(...events.slice(0, 10)).then(sam.unseen)
  await maria.send(...events.slice(10))
  expect(await sam.told()).toEqual(['Maria imported 30'])
  await sam.look()
  const again = { parts: [part('2027-04-02 10:00')], imported: { sequence: '1' } }
  await maria.send(...events.slice(0, 3).map(({ id }) => change(maria.item(id), again)))
  expect(await sam.told()).toEqual(['Maria imported 3'])
})

test('the owner is told who joined, left or erased their account, once for each relative', async () => {
  const { ann, maria, sam, sectionId } = await family('medical')
  await shareSection(ann.device, sam.device, ann.phone.relative().sections.tasks!.id, 'viewer', 'Sam')
  expect(await ann.told()).toEqual(['Sam joined', 'Maria joined'])
  await ann.look()
  await maria.device.vault.sharing.leave(sectionId).then(ann.unseen)
  await sam.device.vault.account.erase()
  expect(await ann.told()).toEqual(['Sam left', 'Maria left'])
})

test('the driver is told that a visit was moved, and from when', async () => {
  const { ann, sam, known } = await family('calendar')
  const id = await known('appointment', { salt: 'salt', parts: [part('2027-03-02 10:30', { rule: 'FREQ=WEEKLY' })] })
  await sam.editVisit(id, '2027-03-09', (visit) => rideEdit(visit, { name: 'Sam' }))
  await ann.editVisit(id, '2027-03-09', (visit) => scheduleEdit(visit, { timing: { ...visit.timing, time: '14:30' } }))
  const unseen = await sam.unseen()
  expect(unseen.map(brief)).toEqual(['Ann added scheduleChange'])
  expect(occurrenceBefore(sam.visit(id, '2027-03-09'), unseen)?.timing.time).toBe('10:30')
})

test('of a visit that one person moved and another cancelled, each is credited with their own part', async () => {
  const { ann, maria, sam, known } = await family('calendar')
  const id = await known('appointment', { salt: 'salt', parts: [part('2027-03-02 10:30', { rule: 'FREQ=WEEKLY' })] })
  await ann.editVisit(id, '2027-03-09', (visit) => scheduleEdit(visit, { timing: { ...visit.timing, time: '14:30' } }))
  await maria.editVisit(id, '2027-03-09', (visit) => scheduleEdit(visit, { status: 'cancelled' }))
  expect(await sam.told()).toEqual(['Maria changed status', 'Ann changed timing'])
})

test('a restored item is news only to someone who saw it go, and keeps its earlier versions', async () => {
  const { ann, maria, sam, known } = await family('medical')
  const id = await known('medication', FUROSEMIDE)
  await maria.send(change(maria.item(id), dosed('60 mg')), { op: 'attach', parentId: id, file: photo() })
  for (const { device, look } of [maria, ann, sam]) await syncFully(device).then(look)
  await ann.send({ op: 'delete', item: ann.item(id) })
  await syncFully(ann.device, ann.device)
  expect([await maria.told(), await sam.told()]).toEqual([['Ann deleted medication'], ['Ann deleted medication']])
  await maria.look()
  await ann.send({ op: 'restore', id })
  expect([await maria.told(), await sam.told()]).toEqual([['Ann added medication'], []])

  const restored = sam.item(restoredIdOf(id))
  const [earlier] = await sam.device.vault.history.earlierVersions(restored)
  await sam.save(putBack(restored, earlier!))
  expect(sam.item(restored.id).data).toMatchObject({ ...dosed('40 mg'), firstId: id })
})
