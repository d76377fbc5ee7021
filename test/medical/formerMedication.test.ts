import {
  change,
  changeDose,
  conflictCopiesOf,
  enteredBy,
  isDoseDisputed,
  putBack,
  stopCourse,
  takenOn,
} from '@tendfold/core/items'
import { expect, test } from 'vitest'
import { historyOf, shownOn } from '../../packages/core/src/items/__tests__/pills'
import { family } from '../journal/family'

const TODAY = '2027-03-01'
const AS_0_1_0_STORED = { name: 'Warfarin', dose: '5 mg', earlierDoses: [{ dose: '7 mg', until: '2027-02-01' }] }

test('two people edit a medication of 0.1.0 at once, and its upgrade is neither news nor a dispute', async () => {
  const { ann, maria, sam, known } = await family('medical')
  const id = await known('medication', AS_0_1_0_STORED)
  const { data } = ann.item(id)
  const { undo } = await maria.save(change(maria.item(id), stopCourse(data, 'hers', { day: TODAY, applies: 'atOnce' })))
  await sam.send(change(sam.item(id), changeDose(data, { from: TODAY, dose: '4 mg' })))
  await maria.phone.sync()
  expect((await ann.told()).sort()).toEqual(['Maria changed stops/hers', `Sam changed periods/${TODAY}.0`])
  expect(shownOn(ann.item(id).data, TODAY)).toBe('stopped 5 mg')

  await maria.send(...undo).then(ann.phone.sync)
  expect(historyOf(ann.item(id).data)).toEqual(['7 mg ..02-01', '5 mg 02-01..03-01', '4 mg 03-01..'])
  expect(enteredBy(ann.item(id), 'periods', takenOn(ann.item(id).data, TODAY).period.id)?.by.name).toBe('Sam')

  const oldest = (await ann.device.vault.history.earlierVersions(ann.item(id))).at(-1)
  await ann.save(putBack(ann.item(id), oldest))
  expect(ann.item(id).data).toEqual(data)
})

test('two different doses from one day are disputed on every phone, until someone settles it', async () => {
  const { ann, maria, sam, sectionId, known } = await family('medical')
  const id = await known('medication', AS_0_1_0_STORED)
  const contentOn = ({ device }) => device.vault.store.getState().contents[sectionId]
  const enter = ({ send, item }, dose) => send(change(item(id), changeDose(item(id).data, { from: TODAY, dose })))
  async function disputes() {
    for (const each of [ann, maria, sam]) await each.phone.sync()
    return [ann, maria, sam].map((each) => isDoseDisputed(contentOn(each), each.item(id), TODAY))
  }

  await enter(maria, '4 mg')
  await enter(sam, '6 mg')
  expect(await disputes()).toEqual([true, true, true])
  await ann.send({ op: 'dismiss', conflictCopy: conflictCopiesOf(contentOn(ann), ann.item(id))[0] })
  expect(await disputes()).toEqual([false, false, false])
})
