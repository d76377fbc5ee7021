import { DAY_MS } from '@tendfold/core/time'
import { expect, test } from 'vitest'
import { dosed, family, FUROSEMIDE } from './family'

type Person = Awaited<ReturnType<typeof family>>['ann']

const earlierDoses = async ({ device, item }: Person, id: string) =>
  (await device.vault.history.earlierVersions(item(id))).map(
    ({ data, editedBy }) => `${data.periods.first.dose} ${editedBy.name}`
  )

test('earlier versions are one’s own and others’, newest first, for a year', async () => {
  const { ann, maria, known, time } = await family('medical')
  const id = await known('medication', FUROSEMIDE)
  await maria.edit(id, dosed('60 mg')).then(ann.phone.sync)
  time.now += 360 * DAY_MS
  await ann.edit(id, dosed('80 mg'))
  expect(await earlierDoses(ann, id)).toEqual(['60 mg Maria', '40 mg Ann'])
  time.now += 10 * DAY_MS
  await ann.edit(id, dosed('20 mg'))
  expect(await earlierDoses(ann, id)).toEqual(['80 mg Ann', '60 mg Maria'])
})

test('the journal holds no typed text or kind in the clear', async () => {
  const { ann, maria, known } = await family('medical')
  const id = await known('medication', FUROSEMIDE)
  await maria.edit(id, dosed('60 mg'))
  await ann.edit(id, { notes: 'With food' })
  const rows = await ann.journal()
  expect(rows).toHaveLength(4)
  expect(JSON.stringify(rows)).not.toMatch(/Furosemide|\d0 mg|With food|Maria|medication|joined/)
})

test('a removed person’s journal goes with the section, and their removal is no news to the owner', async () => {
  const { ann, maria, sam, samsShare, sectionId, known } = await family('medical')
  await maria.edit(await known('medication', FUROSEMIDE), dosed('60 mg'))
  expect(await sam.told()).toEqual(['Maria changed dose'])
  await ann.device.vault.sharing.remove(sectionId, [samsShare.shareId])
  expect([await sam.told(), await sam.journal()]).toEqual([[], []])
  expect(await ann.told()).toEqual(['Maria changed dose'])
})

test.each([
  ['missing', 'DROP TABLE journal'],
  ['full', "CREATE TRIGGER no_room BEFORE INSERT ON journal BEGIN SELECT RAISE(ABORT, 'disk is full'); END"],
])('a journal that is %s stops no save, sync or removal', async (_state, sql) => {
  const { ann, sam, samsShare, sectionId, known } = await family('medical')
  const id = await known('medication', FUROSEMIDE)
  await sam.sql(sql)
  await ann.edit(id, dosed('60 mg'))
  await sam.edit(id, { notes: 'With food' }).then(ann.phone.sync)
  for (const { item } of [ann, sam]) expect(item(id).data).toMatchObject({ ...dosed('60 mg'), notes: 'With food' })
  expect([await sam.told(), await earlierDoses(sam, id)]).toEqual([[], []])
  await ann.device.vault.sharing.remove(sectionId, [samsShare.shareId]).then(sam.phone.sync)
  expect(sam.device.vault.store.getState()).toMatchObject({ relatives: [], syncProblem: null })
})

test('a damaged row costs only itself', async () => {
  const { ann, maria, known } = await family('medical')
  const id = await known('medication', FUROSEMIDE)
  await maria.edit(id, dosed('60 mg')).then(ann.phone.sync)
  await ann.sql('UPDATE journal SET body = substr(body, 9)')
  await maria.edit(id, { notes: 'With food' })
  expect([await ann.told(), await earlierDoses(ann, id)]).toEqual([['Maria changed notes'], ['60 mg Maria']])
})

test('what was seen before comes in pages, with nothing left out or told twice', async () => {
  const { maria, sam, put } = await family('tasks')
  const tasks = Array.from({ length: 120 }, () => put('task', { title: 'Groceries', status: 'open' }))
  await maria.send(...tasks).then(sam.look)
  const pages = [await sam.device.vault.history.seenBefore()]
  while (pages.at(-1)!.next) pages.push(await sam.device.vault.history.seenBefore(pages.at(-1)!.next))
  const ids = pages.flatMap(({ news }) => news.map((line) => 'item' in line && line.item.id))
  expect([pages.length, ids.sort()]).toEqual([3, tasks.map(({ id }) => id).sort()])
})
