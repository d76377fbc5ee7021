import { ApiError } from '@tendfold/api'
import { findItem } from '@tendfold/core/items'
import { change } from '@tendfold/core/vault'
import { expect, test } from 'vitest'
import { createFakeRoutes } from '../fakes/routes'
import { accessOn, apiOf, readableWith, stateOf } from '../sharing/circle'
import { shareSection } from '../sharing/share'
import { openDevice, type Device } from '../support/device'
import { photo, syncFully } from './household'
import { bankIdOn, bankOn, carryOn, replacementOn, restoredFrom } from './replacement'

/** Ann has a bank account with a file. A thief has her other phone, and she has not yet read Ben's last edit. */
async function familyInMemory() {
  const connect = createFakeRoutes()
  const [ann, ben] = [await openDevice({ connect }), await openDevice({ connect })]
  const stolen = await openDevice({ connect, sameAccountAs: ann })
  await ann.vault.createProfile({ displayName: 'Ruth', timeZone: 'UTC', notes: 'Spare key' })
  const [sectionId, id] = [bankIdOn(ann), ann.vault.newId()]
  await ann.vault.save(sectionId, [
    { op: 'put', id, type: 'account', data: { institution: 'Harbor Bank', accountNumber: '4417 1234' } },
    { op: 'attach', parentId: id, file: photo() },
  ])
  await shareSection(ann, ben, sectionId, 'editor')
  await syncFully(ann, stolen)
  const account = findItem(stateOf(ben).contents[sectionId]!, 'account', id)!
  await ben.vault.save(sectionId, [change(account, { password: 'changed-by-ben' })])
  await syncFully(ben)
  return { ann, ben, stolen, sectionId }
}

/** Lets `count` lasting effects happen, on the phone or the server. From then on the app can do nothing, as if killed. */
async function killAfter(phone: Device, count: number) {
  const alive = phone.services
  let left = count
  function mortal<Service extends object>(service: Service, lasting: RegExp, death: Error): Service {
    const calls = Object.entries(service).map(([name, act]) => {
      const call = async (...given: unknown[]) => {
        if (left <= 0) throw death
        if (lasting.test(name)) left--
        return act(...given)
      }
      return [name, typeof act === 'function' ? call : act]
    })
    return Object.fromEntries(calls)
  }
  phone.services = {
    ...alive,
    database: mortal(alive.database, /transact/, new Error('Killed')),
    keyStore: mortal(alive.keyStore, /set|remove/, new Error('Killed')),
    files: mortal(alive.files, /write|remove/, new Error('Killed')),
    connect: (token) => mortal(alive.connect(token, alive.files), /^(?!list|read)/, new ApiError('unreachable')),
  }
  await phone.relaunch()
  return async function relaunch() {
    phone.services = alive
    await phone.relaunch()
    return { wasKilled: left <= 0 }
  }
}

test('killed after any step and resumed, she has everything and the thief has nothing new', async () => {
  const stepsKilledAt = new Set()
  for (let count = 1, wasKilled = true; wasKilled; count++) {
    const { ann, ben, stolen, sectionId } = await familyInMemory()
    const [thief, { ring }] = [apiOf(stolen), await accessOn(stolen, sectionId)]

    const relaunch = await killAfter(ann, count)
    await carryOn(ann).catch(() => undefined)
    wasKilled = (await relaunch()).wasKilled
    stepsKilledAt.add(replacementOn(ann)?.step)
    expect(await carryOn(ann), `killed after ${count}`).toBe('done')

    for (const device of [ann, await restoredFrom(ann)]) {
      const { account, files } = await bankOn(device)
      expect([account.data.password, files]).toEqual(['changed-by-ben', [photo().bytes]])
      expect(stateOf(device).relatives).toMatchObject([{ displayName: 'Ruth', notes: 'Spare key' }])
    }
    expect(replacementOn(ann)!.toInvite).toMatchObject([
      { name: 'Ben', offers: [{ sectionId: bankIdOn(ann), role: 'editor' }] },
    ])

    await ann.vault.save(bankIdOn(ann), [change((await bankOn(ann)).account, { password: 'written-later' })])
    await syncFully(ann)
    expect(await readableWith((await accessOn(ann, bankIdOn(ann))).ring, ann, bankIdOn(ann))).toContain('written-later')
    expect(await readableWith(ring, ann, bankIdOn(ann))).toBe('[]')
    await expect(thief.readRecords(bankIdOn(ann), {})).rejects.toMatchObject({ code: 'account_erased' })
    await syncFully(stolen, ben)
    expect([stateOf(stolen).closed, stateOf(ben).relatives]).toEqual([true, []])
  }
  expect([...stepsKilledAt]).toEqual(['reading', 'copying', 'sending', 'done'])
}, 600_000)
