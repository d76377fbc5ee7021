import { childrenOf, conflictCopiesOf, findLinked, followId, prescribedBy } from '@tendfold/core/items'
import { change } from '@tendfold/core/vault'
import { describe, expect, test } from 'vitest'
import { part } from '../../packages/core/src/calendar/__tests__/content'
import { dosed, family, FUROSEMIDE } from './family'

const DAY = '2027-03-04'
const VISIT = { salt: 'salt', parts: [part(`${DAY} 10:00`)] }
const QUESTION = { originalDate: DAY, text: 'Can she fly?', asked: false, addedAt: 1 }

async function familyWith(kind, type, data) {
  const f = await family(kind)
  const id = await f.known(type, data)
  const contentOn = ({ device }) => device.vault.store.getState().contents[f.sectionId]
  return {
    ...f,
    id,
    contentOn,
    itemOn: (person) => followId(contentOn(person), id),
    deleteAndUndo: async () => f.ann.save(...(await f.ann.save({ op: 'delete', item: f.ann.item(id) })).undo),
    async syncInTurn(...people) {
      for (const { phone } of [...people, ...people]) await phone.sync()
    },
  }
}

describe.each(['Ann', 'Maria'])('Maria’s edit meets Ann’s deletion and Undo, and %s syncs first', (first) => {
  const syncBoth = ({ ann, maria, syncInTurn }) => (first === 'Ann' ? syncInTurn(ann, maria) : syncInTurn(maria, ann))

  test('a dose is told as Maria’s, to Ann too', async () => {
    const f = await familyWith('medical', 'medication', FUROSEMIDE)
    await f.deleteAndUndo()
    await f.maria.save(change(f.maria.item(f.id), dosed('60 mg')))
    await syncBoth(f)
    expect(await f.sam.told()).toEqual(['Maria changed dose'])
    expect(await f.ann.told()).toEqual(['Maria changed dose'])
    expect(await f.maria.told()).toEqual([])
  })

  test('it does not replace a dose that Ann entered later', async () => {
    const f = await familyWith('medical', 'medication', FUROSEMIDE)
    await f.maria.save(change(f.maria.item(f.id), dosed('60 mg')))
    await f.deleteAndUndo()
    await f.ann.save(change(f.itemOn(f.ann), dosed('20 mg')))
    await syncBoth(f)
    for (const each of [f.ann, f.maria]) {
      expect(f.itemOn(each).data.periods.first.dose).toBe('20 mg')
      expect(conflictCopiesOf(f.contentOn(each), f.itemOn(each))).toMatchObject([
        { data: dosed('60 mg'), editedBy: { name: 'Maria' } },
      ])
    }
  })

  test('a new question stays Maria’s', async () => {
    const f = await familyWith('calendar', 'appointment', VISIT)
    await f.deleteAndUndo()
    await f.maria.save({ ...f.put('question', QUESTION), parentId: f.id })
    await syncBoth(f)
    expect(await f.sam.told()).toEqual(['Maria added question'])
    expect(await f.ann.told()).toEqual(['Maria added question'])
  })
})

describe('a question that Maria takes off', () => {
  async function takenOff() {
    const f = await familyWith('calendar', 'appointment', VISIT)
    const question = { ...f.put('question', QUESTION), parentId: f.id }
    await f.sam.send(question)
    for (const each of [f.ann, f.maria]) await each.look()
    const { undo } = await f.maria.save(change(f.maria.item(question.id), { removed: true }))
    await f.syncInTurn(f.maria, f.sam)
    return { ...f, undo, questionId: question.id }
  }

  test('is still told of once Ann’s phone has deleted it', async () => {
    const { ann, sam } = await takenOff()
    for (const each of [ann, sam]) expect(await each.told()).toEqual(['Maria changed removed'])
  })

  test('comes back by her Undo after that, which leaves nothing to tell', async () => {
    const f = await takenOff()
    await f.syncInTurn(f.ann, f.maria)
    await f.maria.send(...f.undo)
    for (const each of [f.ann, f.maria, f.sam]) {
      expect(await each.told()).toEqual([])
      expect(childrenOf(f.contentOn(each), f.id, 'question').map(({ data }) => data)).toEqual([
        { ...QUESTION, firstId: f.questionId },
      ])
    }
  })

  test.each(['Ann', 'Maria'])('is told as brought back by %s, who did it', async (who) => {
    const f = await takenOff()
    await f.sam.look()
    await f.syncInTurn(f.ann, f.maria)
    await (who === 'Ann' ? f.ann.send({ op: 'restore', id: f.questionId }) : f.maria.send(...f.undo))
    expect(await f.sam.told()).toEqual([`${who} changed removed`])
  })
})

test('an imported appointment that is restored is not told as an import', async () => {
  const f = await familyWith('calendar', 'appointment', { ...VISIT, imported: { title: 'Cardiology' } })
  await f.deleteAndUndo()
  await f.ann.phone.sync()
  expect(await f.sam.told()).toEqual([])

  const { undo } = await f.ann.save({ op: 'delete', item: f.itemOn(f.ann) })
  await f.ann.phone.sync()
  await f.sam.look()
  await f.ann.send(...undo)
  expect(await f.sam.told()).toEqual(['Ann added appointment'])
})

test('a medication finds its prescriber again, however often the contact is restored', async () => {
  const f = await familyWith('directory', 'contact', { name: 'Dr. Raman', category: 'doctor' })
  const { vault } = f.ann.device
  const medicalId = f.ann.phone.relative().sections.medical.id
  await vault.save(medicalId, [f.put('medication', { ...FUROSEMIDE, prescriberContactId: f.id })])
  const prescriber = () => findLinked(f.contentOn(f.ann), 'contact', f.id)
  for (let round = 0; round < 2; round++) {
    const { undo } = await f.ann.save({ op: 'delete', item: prescriber() })
    expect(prescriber()).toBeUndefined()
    await f.ann.send(...undo)
    expect(prescriber().data.name).toBe('Dr. Raman')
    expect(prescribedBy(vault.store.getState().contents[medicalId], prescriber())).toMatchObject([{ data: FUROSEMIDE }])
  }
})

test('a form that was open during a deletion and its Undo saves to the restored item', async () => {
  const f = await familyWith('medical', 'medication', FUROSEMIDE)
  const seen = f.maria.item(f.id)
  await f.deleteAndUndo()
  await f.syncInTurn(f.ann, f.maria)
  await f.maria.send(change(seen, dosed('60 mg')))
  expect(await f.ann.told()).toEqual(['Maria changed dose'])
})

test('a dose that lost to Ann’s unsent one while the item was deleted comes back as its conflict copy', async () => {
  const f = await familyWith('medical', 'medication', FUROSEMIDE)
  await f.maria.edit(f.id, dosed('60 mg'))
  await f.ann.save(change(f.ann.item(f.id), dosed('20 mg')))
  const { undo } = await f.ann.save({ op: 'delete', item: f.ann.item(f.id) })
  await f.ann.phone.sync()
  await f.ann.send(...undo)
  await f.maria.phone.sync()
  expect(f.itemOn(f.maria).data.periods.first.dose).toBe('20 mg')
  expect(conflictCopiesOf(f.contentOn(f.maria), f.itemOn(f.maria))).toMatchObject([{ data: dosed('60 mg') }])
})
