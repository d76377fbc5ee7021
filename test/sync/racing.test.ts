import { stampOf } from '@tendfold/core/items'
import { describe, expect, test } from 'vitest'
import { withServerClock } from '../../dev/src/standIns/serverClock'
import { circle, serverForFile, stateOf } from '../sharing/circle'
import { backupsOf } from '../support/backup'
import { runSql } from '../support/database'
import { household, openConnected, syncFully } from './household'

const server = serverForFile()
const [MINUTE, HOUR] = [60_000, 60 * 60_000]
const isWrite = (request: string) => /^POST .*records$/.test(request)

/** A household whose server keeps its own time. `wait` moves every clock on. */
async function timedHousehold() {
  const home = await household(server.url)
  const truth = { now: home.phone.now }
  for (const device of [home.phone, home.tablet]) {
    device.services.connect = withServerClock(device.network.connect, () => truth.now)
    await (await device.relaunch()).load(home.sectionId)
  }
  const wait = (duration: number) => [truth, home.phone, home.tablet].forEach((clock) => (clock.now += duration))
  return { ...home, truth, wait }
}

describe('a write that crosses another', () => {
  test('is refused, merged and sent again in the same sync, and is never current unmerged', async () => {
    const { phone, tablet, edit, contactOn, copiesOn } = await household(server.url)
    await edit(phone, { notes: 'Mornings' })
    await edit(tablet, { phone: '555 0111' })
    const seenBetween: unknown[] = []
    phone.network.fault = async (request) => {
      if (!isWrite(request)) return undefined
      await tablet.vault.sync()
      seenBetween.push([contactOn(tablet).data.phone, contactOn(tablet).data.notes])
    }
    await syncFully(phone, tablet)
    expect(seenBetween).toEqual(Array(2).fill(['555 0111', undefined]))
    for (const device of [phone, tablet]) {
      expect(contactOn(device)).toMatchObject({ pending: false, data: { phone: '555 0111', notes: 'Mornings' } })
      expect(copiesOn(device)).toEqual([])
    }
  })

  test('keeps a change that was taken back after its reply was lost', async () => {
    const { phone, tablet, edit, contactOn, copiesOn } = await household(server.url)
    phone.network.fault = (request) => (isWrite(request) ? 'replyLost' : undefined)
    await edit(phone, { name: 'Mistyped' })
    await syncFully(phone, tablet)
    await edit(phone, { name: 'Dr. Mehta' })
    await edit(tablet, { notes: 'Mornings' })
    phone.network.fault = () => undefined
    await syncFully(tablet, phone, tablet)
    expect([contactOn(tablet).data, copiesOn(tablet)]).toMatchObject([{ name: 'Dr. Mehta', notes: 'Mornings' }, []])
  })

  test('is kept whole, beside a copy of a version that cannot be read', async () => {
    const { phone, tablet, contactId, edit, contactOn, contentOn } = await household(server.url)
    await edit(tablet, { notes: 'Damaged' })
    await tablet.vault.sync()
    const damage = `UPDATE records SET body = jsonb_set(body::jsonb, '{sealed,nonce}', $2) WHERE id = $1`
    await runSql(server.databaseUrl, damage, [contactId, JSON.stringify('A'.repeat(16))])
    phone.now += MINUTE
    await edit(phone, { phone: '555 0111' })
    await syncFully(phone, tablet)
    expect(contactOn(tablet).data.phone).toBe('555 0111')
    const copies = [...contentOn(tablet).entries.values()].filter(({ isConflictCopy }) => isConflictCopy)
    expect(copies).toMatchObject([{ type: 'unreadable', parentId: contactId }])
  })

  test('comes back in a notice if it lost, and its author becomes a viewer before the copy is sent', async () => {
    const c = await circle(server)
    const ben = await c.join('editor')
    await c.setPassword(ben, 'from Ben')
    c.ann.now += MINUTE
    await c.setPassword(c.ann, 'from Ann')
    ben.network.fault = (request) => (isWrite(request) ? 'loginPage' : undefined)
    await syncFully(c.ann, ben)
    await c.ann.vault.sharing.setRole(c.sectionId, ben.shareId, 'viewer')
    await ben.vault.sync()
    expect(c.accountOn(ben).data.password).toBe('from Ann')
    expect(stateOf(ben).notices).toMatchObject([{ reason: 'viewOnly', item: { data: { password: 'from Ben' } } }])
  })
})

describe('a wrong clock', () => {
  const orders = ['wrong', 'right'].flatMap((first) => [true, false].map((isKnown) => [first, isKnown] as const))

  test.each(orders)(
    'that is fast wins no dispute (the %s one syncs first, error known: %s)',
    async (first, isKnown) => {
      const { phone, tablet, truth, wait, edit, namesOn, copiesOn } = await timedHousehold()
      tablet.now += HOUR
      if (isKnown) await tablet.vault.sync()
      wait(MINUTE)
      const typedAt = truth.now
      await edit(tablet, { name: '50 mg' })
      wait(10 * MINUTE)
      await edit(phone, { name: '2.5 mg' })
      wait(10 * MINUTE)
      await syncFully(...(first === 'wrong' ? [tablet, phone, tablet] : [phone, tablet, phone]))
      for (const device of [phone, tablet]) {
        expect(namesOn(device)).toEqual(['2.5 mg'])
        expect(copiesOn(device)).toMatchObject([{ data: { name: '50 mg' }, editedAt: typedAt }])
      }
    }
  )

  test('that is slow loses no dispute', async () => {
    const { phone, tablet, wait, edit, namesOn } = await timedHousehold()
    tablet.now -= HOUR
    wait(MINUTE)
    await edit(phone, { name: 'Earlier' })
    wait(MINUTE)
    await edit(tablet, { name: 'Later' })
    await syncFully(phone, tablet, phone)
    expect(namesOn(phone)).toEqual(['Later'])
  })

  test('is remembered over a restart, and moves no edit when it is put right afterwards', async () => {
    const { phone, tablet, sectionId, truth, wait, edit, contactOn } = await timedHousehold()
    tablet.now += HOUR
    await tablet.vault.sync()
    await (await tablet.relaunch()).load(sectionId)
    wait(MINUTE)
    const typedAt = truth.now
    await edit(tablet, { notes: 'Mornings' })
    wait(MINUTE)
    tablet.now -= HOUR
    await syncFully(tablet, phone)
    expect(stampOf(contactOn(phone), 'notes').at).toBe(typedAt)
  })

  test('leaves no future time on an item that was added and changed offline', async () => {
    const { phone, tablet, sectionId, truth, wait, add, contactOn } = await timedHousehold()
    tablet.now += HOUR
    wait(MINUTE)
    const id = await add(tablet, 'Dr. Okafor')
    wait(MINUTE)
    await tablet.vault.save(sectionId, [{ op: 'change', seen: contactOn(tablet, id), patch: { notes: 'Mornings' } }])
    await syncFully(tablet, phone)
    const times = ['name', 'notes'].map((field) => stampOf(contactOn(phone, id), field).at)
    expect(times).toEqual([truth.now - MINUTE, truth.now])
  })
})

test.each(['behind', 'up to date'])(
  'after a restore, a phone that missed 40 edits brings nothing old back (first to sync: the one that is %s)',
  async (first) => {
    const backups = backupsOf(server)
    const { phone, tablet, wait, edit, contactOn, copiesOn } = await timedHousehold()
    const backup = await backups.take()
    tablet.now += HOUR
    await edit(tablet, { name: 'Old dose' })
    await syncFully(tablet, phone)
    for (let count = 1; count <= 40; count++) {
      wait(1000)
      await edit(phone, { name: `Dose ${count}` })
      if (count % 20 === 0) await phone.vault.sync()
    }
    await backups.restore(backup)
    const newcomer = await openConnected(server.url, phone)
    await syncFully(...(first === 'behind' ? [tablet, phone, tablet] : [phone, tablet, phone]), newcomer)
    for (const device of [phone, tablet, newcomer]) {
      expect([contactOn(device).data.name, copiesOn(device)]).toEqual(['Dose 40', []])
    }
  }
)
