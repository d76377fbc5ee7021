import { afterAll, beforeAll, describe, expect, test, vi } from 'vitest'
import { openDevice, type Device } from '../support/device'
import { startServer, type TestServer } from '../support/server'
import { household, openConnected, photo, syncFully } from './household'

let server: TestServer
beforeAll(async () => void (server = await startServer()))
afterAll(() => server.stop())

const stateOf = (device: Device) => device.vault.store.getState()
const namesOn = (device: Device) => stateOf(device).relatives.map(({ displayName }) => displayName)
const addWalter = (device: Device) => device.vault.createProfile({ displayName: 'Walter', timeZone: 'UTC' })

async function lostPhone() {
  const home = await household(server.url)
  await home.attach(home.phone, photo())
  await syncFully(home.phone)
  return { ...home, code: await home.phone.vault.account.recoveryCode(), fresh: await openConnected(server.url) }
}

describe('restoring', () => {
  test('counts sections and then files, and keeps the settings of the phone', async () => {
    const { code, fresh } = await lostPhone()
    await fresh.vault.updateSettings({ ownName: 'Anna' })
    await fresh.vault.account.restore(code)
    const vault = await fresh.relaunch()
    const seen = new Set()
    vault.store.subscribe(() => seen.add(Object.values(vault.account.restoreProgress()).join(' ')))
    await syncFully(fresh)
    expect([...seen].slice(-4)).toEqual(['sections 4 6', 'sections 5 6', 'files 0 1', 'files 1 1'])
    expect(stateOf(fresh).settings).toMatchObject({ ownName: 'Anna', restoring: false, recoveryCodeSaved: true })
    expect([...fresh.secureStore.values()]).toEqual([code])
  })

  test('does not wait for a file that the lost phone never sent', async () => {
    const { code, fresh, phone, attach } = await lostPhone()
    phone.network.fault = (request) => (request.startsWith('PUT /attachments') ? 'dropped' : undefined)
    await attach(phone, photo())
    await syncFully(phone)
    await fresh.vault.account.restore(code)
    await fresh.relaunch()
    await syncFully(fresh)
    expect(fresh.vault.account.restoreProgress()).toEqual({ step: 'files', done: 1, total: 2 })
    expect(stateOf(fresh).settings.restoring).toBe(false)
  })

  test('names each refusal, and changes nothing', async () => {
    const { code, fresh, phone } = await lostPhone()
    const before = new Map(fresh.secureStore)
    const refusalOf = (typed: string) => fresh.vault.account.restore(typed).catch((error) => error.code)
    expect(await refusalOf((code[0] === 'A' ? 'B' : 'A') + code.slice(1))).toBe('mistypedCode')
    expect(fresh.network.requests).toEqual([])
    expect(await refusalOf(await (await openDevice()).vault.account.recoveryCode())).toBe('unknownCode')
    for (const fault of ['dropped', 'loginPage'] as const) {
      fresh.network.fault = () => fault
      expect(await refusalOf(code)).toBe('restoreOffline')
    }
    fresh.network.fault = () => undefined
    await phone.vault.account.erase()
    expect(await refusalOf(code)).toBe('erasedCode')
    expect(fresh.secureStore).toEqual(before)
    expect(stateOf(fresh).closed).toBe(false)
  })

  test.each(['on the phone', 'still on the server'])('is refused with a relative %s', async (where) => {
    const { code, fresh } = await lostPhone()
    const holder = where === 'on the phone' ? fresh : await openConnected(server.url, fresh)
    await addWalter(holder)
    await syncFully(holder)
    await expect(fresh.vault.account.restore(code)).rejects.toMatchObject({ code: 'phoneInUse' })
    await fresh.relaunch()
    expect(namesOn(fresh)).toEqual(['Walter'])
  })

  test('a crash before the cache changes hands leaves the first account', async () => {
    const { code, fresh } = await lostPhone()
    const [before, { accountId }] = [new Map(fresh.secureStore), fresh.vault]
    vi.spyOn(fresh.services.database, 'transact').mockRejectedValueOnce(new Error('The app was closed'))
    await expect(fresh.vault.account.restore(code)).rejects.toMatchObject({ code: 'storageFailed' })
    expect(fresh.secureStore.size).toBe(2)
    expect((await fresh.relaunch()).accountId).toBe(accountId)
    expect(fresh.secureStore).toEqual(before)
  })

  test.each(['set', 'remove'] as const)('a crash at the later key store %s leaves the restored one', async (call) => {
    const { code, fresh } = await lostPhone()
    await fresh.vault.account.restore(code)
    vi.spyOn(fresh.services.keyStore, call).mockRejectedValueOnce(new Error('The app was closed'))
    await expect(fresh.relaunch()).rejects.toThrow('closed')
    await fresh.relaunch()
    await syncFully(fresh)
    expect(namesOn(fresh)).toEqual(['Ruth'])
    expect([...fresh.secureStore.values()]).toEqual([code])
  })
})

describe('erasing', () => {
  test('another device clears itself, and uploads nothing', async () => {
    const { phone, tablet, add, code } = await lostPhone()
    await syncFully(tablet)
    await add(tablet, 'Unsent')
    await phone.vault.account.erase()
    tablet.network.requests.length = 0
    await syncFully(tablet)
    expect(tablet.network.requests).toEqual(['GET /sections'])
    for (const device of [phone, tablet]) {
      expect(await device.services.database.query('SELECT id FROM records')).toEqual([])
      expect(await device.services.files.list()).toEqual([])
      expect(await (await device.relaunch()).account.recoveryCode()).not.toBe(code)
    }
  })

  test('one lost reply makes no difference', async () => {
    const { phone } = await lostPhone()
    const faults = ['replyLost' as const]
    phone.network.fault = (request) => (request === 'DELETE /account' ? faults.pop() : undefined)
    await phone.vault.account.erase()
    expect(stateOf(phone).closed).toBe(true)
  })

  test.each([
    ['dropped', ['Ruth']],
    ['loginPage', ['Ruth']],
    ['replyLost', []],
  ] as const)('with every try %s, the next sync settles it', async (fault, left) => {
    const { phone } = await lostPhone()
    phone.network.fault = (request) => (request === 'DELETE /account' ? fault : undefined)
    await expect(phone.vault.account.erase()).rejects.toMatchObject({ code: 'eraseUnconfirmed' })
    expect(namesOn(phone)).toEqual(['Ruth'])
    phone.network.fault = () => undefined
    await syncFully(phone)
    expect(namesOn(phone)).toEqual(left)
  })

  test('an account that the server never heard of stays erased', async () => {
    const phone = await openConnected(server.url)
    const tablet = await openConnected(server.url, phone)
    await addWalter(tablet)
    await phone.vault.account.erase()
    await syncFully(tablet)
    expect(stateOf(tablet).closed).toBe(true)
  })
})
