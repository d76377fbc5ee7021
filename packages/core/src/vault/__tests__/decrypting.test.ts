import { countItems, type SectionKind } from '@tendfold/core/items'
import { expect, test, vi } from 'vitest'
import { openDevice } from '../../../../../test/support/device'

const FILLED = ['calendar', 'tasks', 'medical', 'directory'] as const
const RECORDS_EACH = 250

/** A phone just after launch, with several steps of decrypting ahead in each filled section. */
async function launched() {
  const phone = await openDevice()
  await phone.vault.createProfile({ displayName: 'Ruth', timeZone: 'America/New_York' })
  const { sections } = phone.vault.store.getState().relatives[0]!
  const idOf = (kind: SectionKind) => sections[kind]!.id
  const newFact = () =>
    ({ op: 'put', id: phone.vault.newId(), type: 'emergencyFact', data: { label: 'Allergy', value: 'Latex' } }) as const
  for (const kind of FILLED) await phone.vault.save(idOf(kind), Array.from({ length: RECORDS_EACH }, newFact))

  const vault = await phone.relaunch()
  const contentOf = (kind: SectionKind) => vault.store.getState().contents[idOf(kind)]!
  const finished = new Set<SectionKind>()
  vault.store.subscribe(() => FILLED.forEach((kind) => contentOf(kind)?.loaded && finished.add(kind)))
  return { phone, vault, idOf, newFact, contentOf, finished }
}

test('what the user opens goes ahead of the background and of reminders, in the order that a screen asks', async () => {
  const { vault, idOf, finished } = await launched()
  vault.resume()
  const forReminders = vault.load(idOf('calendar'), 'last')
  await Promise.all([vault.load(idOf('medical')), vault.load(idOf('directory')), forReminders])
  expect([...finished]).toEqual(['medical', 'directory', 'calendar'])
  await vault.pause()
})

test('a screen goes ahead of one that the user has left', async () => {
  const { vault, idOf, finished } = await launched()
  const left = vault.load(idOf('tasks'))
  await new Promise((resolve) => vault.store.subscribe(resolve))
  await Promise.all([vault.load(idOf('medical')), left])
  expect([...finished]).toEqual(['medical', 'tasks'])
})

test('a save does not wait for its section to be decrypted, and is there afterwards', async () => {
  const { vault, idOf, newFact, contentOf } = await launched()
  const loading = vault.load(idOf('medical'))
  await vault.save(idOf('medical'), [newFact()])
  expect(contentOf('medical').loaded).toBe(false)
  await loading
  expect(countItems(contentOf('medical'))).toBe(RECORDS_EACH + 1)
})

test('leaving the app stops the rest, but not what reminders wait for', async () => {
  const { vault, idOf, finished } = await launched()
  vault.resume()
  await Promise.all([vault.pause(), vault.load(idOf('calendar'), 'last')])
  expect([...finished]).toEqual(['calendar'])
  vault.resume()
  await vi.waitFor(() => expect(finished.size).toBe(FILLED.length), { timeout: 20_000 })
  await vault.pause()
})

test('a section that cannot be read holds up no other, and can be tried again', async () => {
  const { phone, vault, idOf, finished } = await launched()
  vi.spyOn(phone.services.database, 'query').mockRejectedValueOnce(new Error('disk I/O error'))
  const results = await Promise.allSettled([vault.load(idOf('medical')), vault.load(idOf('tasks'))])
  expect(results.map(({ status }) => status)).toEqual(['rejected', 'fulfilled'])
  await vault.load(idOf('medical'))
  expect([...finished]).toEqual(['tasks', 'medical'])
})

test('deleting a profile ends the wait for its sections', async () => {
  const { vault, idOf } = await launched()
  await Promise.all([vault.load(idOf('medical')), vault.deleteProfile(vault.store.getState().relatives[0]!.id)])
  expect(vault.store.getState().contents).toEqual({})
})
