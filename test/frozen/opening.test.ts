import { cpSync, mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { change, conflictCopiesOf, patchFromCopy, spansOf, takenOn, upgraded } from '@tendfold/core/items'
import { describe, expect, it, onTestFinished, vi } from 'vitest'
import { createDatabase, runSql } from '../support/database'
import { openDevice } from '../support/device'
import { startServer } from '../support/server'
import { syncFully } from '../sync/household'
import { connectTo, FROZEN, pathsOf, phoneWithCache, readWhole } from './sample'

describe.each(readdirSync(FROZEN).filter((name) => /^\d/.test(name)))('what version %s stored', (release) => {
  const paths = pathsOf(release)
  const facts = JSON.parse(readFileSync(paths.facts, 'utf8'))
  const now = facts.frozenAt
  const upgrade = (_key, value) =>
    value?.sectionId && value.data ? { ...value, data: upgraded(value.type, value.data) } : value
  const { synced, queued } = JSON.parse(JSON.stringify(facts, upgrade))
  const records = (whole) => Object.fromEntries(Object.entries(whole).filter(([, { sectionId }]) => sectionId))
  const recordsIn = (id) => Object.fromEntries(Object.entries(synced).filter(([, { sectionId }]) => sectionId === id))

  async function thawPhone(connect?) {
    const phone = await phoneWithCache({ now, connect }, readFileSync(paths.cache))
    for (const [name, value] of Object.entries(facts.secureStore)) phone.secureStore.set(name, value)
    for (const id of readdirSync(paths.phoneBlobs)) {
      await phone.services.files.write(id, readFileSync(join(paths.phoneBlobs, id)))
    }
    await phone.relaunch()
    return phone
  }

  /** Today's server, which migrates the dump as it starts, on the day of the sample, when its invitation is open. */
  async function thawServer() {
    vi.setSystemTime(now)
    const database = await createDatabase()
    const blobs = mkdtempSync(join(tmpdir(), 'tendfold-frozen-'))
    onTestFinished(() => {
      vi.useRealTimers()
      rmSync(blobs, { recursive: true })
      return database.drop()
    })
    cpSync(paths.serverBlobs, blobs, { recursive: true })
    await runSql(database.url, readFileSync(paths.dump, 'utf8'))
    const server = await startServer({ DATABASE_URL: database.url, BLOB_DIR: blobs })
    onTestFinished(server.stop)
    return connectTo(server.url)
  }

  async function restored(connect, recoveryCode) {
    const phone = await openDevice({ now, connect })
    await phone.vault.account.restore(recoveryCode)
    await phone.relaunch()
    await syncFully(phone)
    return readWhole(phone)
  }

  it('has files, a conflict copy and queued edits, and nothing unreadable', () => {
    const entries = Object.values(records(synced))
    expect(entries.flatMap(({ hashes }) => hashes).length).toBeGreaterThan(4)
    expect(entries.filter(({ isConflictCopy }) => isConflictCopy)).toHaveLength(1)
    expect(entries.map(({ type }) => type)).not.toContain('unreadable')
    expect(Object.values(queued).map(({ pending }) => pending)).toEqual([true, true])
  })

  it('opens on the phone with no server', async () => {
    const phone = await thawPhone()
    expect(await readWhole(phone)).toEqual({ ...synced, ...queued })
    expect(phone.vault.store.getState().settings).toMatchObject(facts.settings)
  })

  it('shows each medication with the dose, state and earlier doses that it had', async () => {
    const whole = await readWhole(await thawPhone())
    const medications = Object.entries({ ...facts.synced, ...facts.queued }).filter(([, { data }]) => data?.dose)
    expect(medications).toHaveLength(5)
    for (const [id, { data }] of medications) {
      const { dose, schedule, active = true, startDate, stopDate, earlierDoses = [], ...others } = data
      const { state, period } = takenOn(whole[id].data, new Date(now).toISOString().slice(0, 10))
      expect([state, period.dose, period.schedule]).toEqual([active ? 'taken' : 'stopped', dose, schedule])
      const doses = spansOf(whole[id].data).filter((span) => span.type === 'dose')
      expect(
        doses.map(({ period, from, until }) => ({ dose: period.dose, schedule: period.schedule, from, until }))
      ).toEqual([...earlierDoses, { dose, schedule, from: earlierDoses.at(-1)?.until ?? startDate, until: stopDate }])
      expect(whole[id].data).toMatchObject(others)
    }
  })

  it('comes back from the server by the owner’s recovery code, and by a member’s', async () => {
    const connect = await thawServer()
    expect(await restored(connect, facts.recoveryCode)).toEqual(synced)
    expect(records(await restored(connect, facts.member.recoveryCode))).toEqual(recordsIn(facts.member.sectionId))
  })

  it('sends what the phone had queued', async () => {
    const connect = await thawServer()
    await syncFully(await thawPhone(connect))
    const sent = Object.entries(queued).map(([id, entry]) => [id, { ...entry, pending: false }])
    expect(await restored(connect, facts.recoveryCode)).toEqual({ ...synced, ...Object.fromEntries(sent) })
  })

  it('merges what the phone had queued with a change that was made since', async () => {
    const connect = await thawServer()
    const [id, { sectionId, data }] = Object.entries(queued).find(([, { type }]) => type === 'contact')
    const phone = await thawPhone(connect)
    const tablet = await openDevice({ now, connect, sameAccountAs: phone })
    const contact = () => tablet.vault.store.getState().contents[sectionId].entries.get(id)
    await syncFully(tablet)
    await tablet.vault.save(sectionId, [{ op: 'change', seen: contact(), patch: { phone: '555 0199' } }])
    await syncFully(tablet, phone, tablet)
    expect(contact().data).toEqual({ ...data, phone: '555 0199' })
  })

  it('lets its conflict copy be used, on every phone, and that be undone', async () => {
    const connect = await thawServer()
    const { sectionId, parentId, data } = Object.values(synced).find(({ isConflictCopy }) => isConflictCopy)
    const phone = await thawPhone(connect)
    const tablet = await openDevice({ now, connect, sameAccountAs: phone })
    async function onTablet() {
      await syncFully(phone, tablet)
      const content = tablet.vault.store.getState().contents[sectionId]
      const item = content.entries.get(parentId)
      return { item, copies: conflictCopiesOf(content, item) }
    }

    const { item, copies } = await onTablet()
    expect(item.data).not.toEqual(data)
    await phone.vault.load(sectionId)
    const { undo } = await phone.vault.save(sectionId, [
      change(item, patchFromCopy(item, copies[0])),
      { op: 'dismiss', conflictCopy: copies[0] },
    ])
    expect(await onTablet()).toMatchObject({ item: { data }, copies: [] })
    await phone.vault.save(sectionId, undo)
    expect(await onTablet()).toMatchObject({ item: { data: item.data }, copies: [{ data }] })
  })

  it('lets the open invitation be accepted', async () => {
    const guest = await openDevice({ now, connect: await thawServer() })
    await guest.vault.sharing.accept(facts.invitation.link)
    await syncFully(guest)
    expect(records(await readWhole(guest))).toEqual(recordsIn(facts.invitation.sectionId))
  })
})
