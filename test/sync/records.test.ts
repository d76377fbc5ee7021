import { change } from '@tendfold/core/vault'
import fc from 'fast-check'
import { afterAll, beforeAll, describe, expect, test } from 'vitest'
import { startServer, type TestServer } from '../support/server'
import { household, syncFully } from './household'

let server: TestServer
beforeAll(async () => void (server = await startServer()))
afterAll(() => server.stop())

const isWrite = (request: string) => /^POST .*records$/.test(request)

describe('the edit queue', () => {
  test('an offline edit shows at once, survives a restart, and syncs later', async () => {
    const { phone, tablet, sectionId, edit, contactOn } = await household(server.url)
    phone.network.fault = () => 'dropped'
    await edit(phone, { phone: '555 0100' })
    await phone.vault.sync()
    expect(phone.vault.store.getState().syncProblem).toBe('unreachable')

    await (await phone.relaunch()).load(sectionId)
    expect(contactOn(phone)).toMatchObject({ pending: true, data: { phone: '555 0100' } })

    phone.network.fault = () => undefined
    await syncFully(phone, tablet)
    expect(contactOn(phone).pending).toBe(false)
    expect(contactOn(tablet).data.phone).toBe('555 0100')
    expect(phone.vault.store.getState().syncProblem).toBeNull()
  })

  test('a sync with no news is one request', async () => {
    const { phone } = await household(server.url)
    phone.network.requests.length = 0
    await syncFully(phone)
    expect(phone.network.requests).toEqual(['GET /sections'])
  })

  test('a lost reply and another edit give one item with the last text, and no conflict copy', async () => {
    const { phone, tablet, edit, namesOn, copiesOn } = await household(server.url)
    phone.network.fault = (request) => (isWrite(request) ? 'replyLost' : undefined)
    await edit(phone, { name: 'First' })
    await phone.vault.sync()
    await edit(phone, { name: 'Last' })
    phone.network.fault = () => undefined
    await syncFully(phone, tablet)
    expect(namesOn(tablet)).toEqual(['Last'])
    expect(copiesOn(tablet)).toEqual([])
  })

  test('an edit made while the last is on its way stays queued, and then wins', async () => {
    const { phone, tablet, edit, contactOn, copiesOn } = await household(server.url)
    await edit(phone, { name: 'First' })
    phone.network.fault = async (request) => {
      if (!isWrite(request)) return undefined
      phone.network.fault = () => undefined
      await edit(phone, { name: 'Second' })
    }
    await phone.vault.sync()
    expect(contactOn(phone)).toMatchObject({ pending: true, data: { name: 'Second' } })
    await syncFully(phone, tablet)
    expect(contactOn(tablet).data.name).toBe('Second')
    expect(copiesOn(tablet)).toEqual([])
  })

  test('a hundred offline edits, under a clock that runs backwards, make no conflict', async () => {
    const { phone, tablet, edit, namesOn, copiesOn } = await household(server.url)
    for (let count = 1; count <= 100; count++) {
      phone.now -= 1000
      await edit(phone, { name: `Edit ${count}` })
    }
    await syncFully(phone, tablet)
    expect(namesOn(tablet)).toEqual(['Edit 100'])
    expect(copiesOn(tablet)).toEqual([])
  })

  test('more records than a batch or a page holds all arrive', async () => {
    const { phone, tablet, sectionId, namesOn } = await household(server.url)
    const puts = Array.from({ length: 1200 }, (_, index) => {
      return {
        op: 'put',
        id: phone.vault.newId(),
        type: 'contact',
        data: { name: `N${index}`, category: 'other' },
      } as const
    })
    await phone.vault.save(sectionId, puts)
    await syncFully(phone, tablet)
    await (await tablet.relaunch()).load(sectionId)
    expect(namesOn(tablet)).toHaveLength(1201)
  })

  test.each(['dropped', 'loginPage', 'serverError'] as const)('%s removes nothing', async (fault) => {
    const { phone, namesOn } = await household(server.url)
    phone.network.fault = () => fault
    await syncFully(phone)
    expect(phone.vault.store.getState().syncProblem).toBe('unreachable')
    expect(namesOn(phone)).toEqual(['Dr. Mehta'])
  })
})

describe('conflicts', () => {
  test.each(['newer', 'older'])(
    'the newest edit wins and the other is kept, when the %s syncs first',
    async (first) => {
      const { phone, tablet, sectionId, edit, namesOn, copiesOn } = await household(server.url)
      await edit(phone, { name: 'Older' })
      tablet.now += 5000
      await edit(tablet, { name: 'Newer' })
      await syncFully(...(first === 'newer' ? [tablet, phone, tablet] : [phone, tablet, phone]))
      for (const device of [phone, tablet]) {
        expect(namesOn(device)).toEqual(['Newer'])
        expect(copiesOn(device).map(({ data }) => data.name)).toEqual(['Older'])
      }
      await phone.vault.save(sectionId, [{ op: 'dismiss', conflictCopy: copiesOn(phone)[0]! }])
      await syncFully(phone, tablet)
      expect(copiesOn(tablet)).toEqual([])
    }
  )

  test('a form that was open during a sync keeps the other fields, and a copy of what it overwrites', async () => {
    const { phone, tablet, sectionId, edit, contactOn, copiesOn } = await household(server.url)
    const opened = contactOn(phone)
    await edit(tablet, { phone: '555 0111' })
    await syncFully(tablet, phone)

    await phone.vault.save(sectionId, [change(opened, { ...opened.data, phone: undefined, notes: 'Mornings' })])
    expect(contactOn(phone).data).toMatchObject({ phone: '555 0111', notes: 'Mornings' })
    expect(copiesOn(phone)).toEqual([])

    await phone.vault.save(sectionId, [change(opened, { phone: '555 0222' })])
    await syncFully(phone, tablet)
    expect(contactOn(tablet).data.phone).toBe('555 0222')
    expect(copiesOn(tablet).map(({ data }) => data.phone)).toEqual(['555 0111'])
  })

  test('the same edit on two devices is no conflict, and does not become one at the next edit', async () => {
    const { phone, tablet, edit, copiesOn } = await household(server.url)
    for (const device of [phone, tablet]) await edit(device, { phone: '555 0111' })
    await syncFully(phone, tablet, phone)
    expect(copiesOn(phone)).toEqual([])

    await edit(phone, { phone: '555 0222' })
    await syncFully(phone, tablet)
    expect([phone, tablet].flatMap(copiesOn)).toEqual([])
  })

  test('a version that loses while its form is open stays a conflict copy after the form is saved', async () => {
    const { phone, tablet, sectionId, edit, contactOn, copiesOn } = await household(server.url)
    await edit(phone, { notes: 'Mornings' })
    const opened = contactOn(phone)
    tablet.now += 60_000
    await edit(tablet, { notes: 'Afternoons' })
    await syncFully(tablet, phone)

    await phone.vault.save(sectionId, [change(opened, { email: 'desk@clinic.example' })])
    expect(copiesOn(phone).map(({ data }) => data.notes)).toEqual(['Mornings'])
  })

  test('an edit of an item deleted elsewhere comes back to its author as a notice', async () => {
    const { phone, tablet, edit, remove, namesOn } = await household(server.url)
    await edit(tablet, { notes: 'Moved to the third floor' })
    await remove(phone)
    await syncFully(phone, tablet)
    expect(namesOn(tablet)).toEqual([])
    expect((await tablet.relaunch()).store.getState().notices).toMatchObject([
      {
        type: 'refused',
        reason: 'deleted',
        relativeName: 'Ruth',
        item: { data: { notes: 'Moved to the third floor' } },
      },
    ])
  })

  test('whatever the order of edits, syncs, restarts and clocks, devices agree and no unseen edit is lost', async () => {
    const step = fc.record({
      onTablet: fc.boolean(),
      action: fc.constantFrom('edit', 'edit', 'sync', 'syncLosingReplies', 'restart'),
      clockShift: fc.integer({ min: -60_000, max: 60_000 }),
    })
    const property = fc.asyncProperty(fc.array(step, { minLength: 8, maxLength: 16 }), async (steps) => {
      const { phone, tablet, sectionId, edit, contactOn, copiesOn } = await household(server.url)
      const unsuperseded = new Set<string>()
      for (const [index, { onTablet, action, clockShift }] of steps.entries()) {
        const device = onTablet ? tablet : phone
        device.now += clockShift
        if (action === 'edit') {
          unsuperseded.delete(contactOn(device).data.name)
          unsuperseded.add(`Edit ${index}`)
          await edit(device, { name: `Edit ${index}` })
        } else if (action === 'restart') {
          await (await device.relaunch()).load(sectionId)
        } else {
          device.network.fault = (request) => (action !== 'sync' && isWrite(request) ? 'replyLost' : undefined)
          await device.vault.sync()
          device.network.fault = () => undefined
        }
      }
      await syncFully(phone, tablet, phone)
      const [onPhone, onTablet] = [phone, tablet].map((device) => [
        contactOn(device).data.name,
        ...copiesOn(device)
          .map(({ data }) => data.name)
          .sort(),
      ])
      expect(onPhone).toEqual(onTablet)
      expect(onPhone).toEqual(expect.arrayContaining([...unsuperseded]))
    })
    await fc.assert(property, { seed: 20, numRuns: 12 })
  })
})

describe('profiles', () => {
  test('a deleted profile leaves every device, and does not come back', async () => {
    const { phone, tablet, profileId } = await household(server.url)
    await phone.vault.deleteProfile(profileId)
    await phone.relaunch()
    await syncFully(phone, tablet, phone, tablet)
    for (const { vault } of [phone, tablet]) {
      const { relatives, contents, syncProblem } = vault.store.getState()
      expect({ relatives, contents, syncProblem }).toEqual({ relatives: [], contents: {}, syncProblem: null })
    }
  })

  test('a changed profile reaches the other device', async () => {
    const { phone, tablet, profileId } = await household(server.url)
    const profile = { displayName: 'Ruth W.', timeZone: 'Europe/London', birthDate: '1938-03-01', notes: 'Likes tea' }
    await tablet.vault.updateProfile(profileId, profile)
    await syncFully(tablet, phone)
    expect(phone.vault.store.getState().relatives).toMatchObject([profile])
  })
})
