import { MAX_RECORD_BYTES } from '@tendfold/api'
import { change, stopCourse, takenOn } from '@tendfold/core/items'
import { expect, test } from 'vitest'
import { family, FUROSEMIDE } from '../journal/family'

const MONDAY = '2027-03-01'

async function fill(person, id: string) {
  for (let more = 2 ** 15; more >= 1; more /= 2) {
    const notes = (person.item(id).data.notes ?? '') + 'n'.repeat(more)
    await person.save(change(person.item(id), { notes })).catch((error) => expect(error.code).toBe('recordTooLarge'))
  }
  expect(person.item(id).data.notes.length).toBeGreaterThan(60_000)
}

function stop({ item, save, device }, id: string) {
  const details = { day: MONDAY, applies: 'atOnce', reason: 'Caused a rash' } as const
  return save(change(item(id), stopCourse(item(id).data, device.vault.newId(), details)))
}

test('a medication that can take no more text can still be stopped', async () => {
  const { ann, known } = await family('medical')
  const id = await known('medication', FUROSEMIDE)
  await fill(ann, id)
  await stop(ann, id)
  expect(takenOn(ann.item(id).data, MONDAY).state).toBe('stopped')
})

test('filling a medication offline does not undo someone else’s stop', async () => {
  const { ann, maria, known } = await family('medical')
  const id = await known('medication', FUROSEMIDE)
  await stop(ann, id)
  await fill(maria, id)
  for (const { phone } of [ann, maria, ann]) await phone.sync()
  expect(takenOn(ann.item(id).data, MONDAY).state).toBe('stopped')
  expect(ann.item(id).data.notes.length).toBeGreaterThan(60_000)
})

test('a medication that a merge has filled to the last byte can be stopped once its text is shortened', async () => {
  const { ann, maria, known } = await family('medical')
  const id = await known('medication', FUROSEMIDE)
  await ann.send(change(ann.item(id), { notes: 'n'.repeat(40_000) }))
  const { type, data, editedBy, editedAt } = ann.item(id)
  const room = MAX_RECORD_BYTES - JSON.stringify({ type, data: { ...data, purpose: '' }, editedBy, editedAt }).length
  await maria.send(change(maria.item(id), { purpose: 'p'.repeat(room - 10) }))
  await expect(stop(maria, id)).rejects.toMatchObject({ code: 'recordTooLarge' })

  await maria.save(change(maria.item(id), { notes: 'n'.repeat(39_800) }))
  await stop(maria, id)
  expect(takenOn(maria.item(id).data, MONDAY).state).toBe('stopped')
})
