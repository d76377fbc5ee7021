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
