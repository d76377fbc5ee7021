import { readdirSync, readFileSync } from 'node:fs'
import { join } from 'node:path'
import { change, conflictCopiesOf, patchFromCopy, spansOf, takenOn, upgraded } from '@tendfold/core/items'
import { describe, expect, it } from 'vitest'
import { openDevice } from '../support/device'
import { syncFully } from '../sync/household'
import { MIGRATIONS } from './dump'
import { FROZEN, readWhole } from './sample'
import { frozenSample } from './thaw'

describe.each(readdirSync(FROZEN).filter((name) => /^\d/.test(name)))('what version %s stored', (release) => {
  const { paths, facts, now, thawPhone, thawServer } = frozenSample(release)
  const upgrade = (_key, value) =>
    value?.sectionId && value.data ? { ...value, data: upgraded(value.type, value.data) } : value
  const { synced, queued, queuedDeletions = [] } = JSON.parse(JSON.stringify(facts, upgrade))
  const undeleted = Object.fromEntries(Object.entries(synced).filter(([id]) => !queuedDeletions.includes(id)))
  const records = (whole) => Object.fromEntries(Object.entries(whole).filter(([, { sectionId }]) => sectionId))
  const recordsIn = (id) => Object.fromEntries(Object.entries(synced).filter(([, { sectionId }]) => sectionId === id))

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
    expect(await readWhole(phone)).toEqual({ ...undeleted, ...queued })
    expect(phone.vault.store.getState().settings).toMatchObject(facts.settings)
  })

  it('was made by migrations that nobody has edited since', () => {
    const dump = readFileSync(paths.dump, 'utf8')
    const names = [...dump.matchAll(/^INSERT INTO migrations .* VALUES \('(\w+)'/gm)].map(([, name]) => name)
    expect(names).toContain('0001_initial')
    expect(names.filter((name) => !dump.includes(readFileSync(join(MIGRATIONS, `${name}.sql`), 'utf8')))).toEqual([])
  })

  it('comes back from the server by the owner’s recovery code, and by a member’s', async () => {
    const { connect } = await thawServer()
    expect(await restored(connect, facts.recoveryCode)).toEqual(synced)
    expect(records(await restored(connect, facts.member.recoveryCode))).toEqual(recordsIn(facts.member.sectionId))
  })

  it('sends what the phone had queued', async () => {
    const { connect } = await thawServer()
    await syncFully(await thawPhone(connect))
    const sent = Object.entries(queued).map(([id, entry]) => [id, { ...entry, pending: false }])
    expect(await restored(connect, facts.recoveryCode)).toEqual({ ...undeleted, ...Object.fromEntries(sent) })
  })

  it('merges what the phone had queued with a change that was made since', async () => {
    const { connect } = await thawServer()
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
    const { connect } = await thawServer()
    const { sectionId, parentId, data: stored } = Object.values(synced).find(({ isConflictCopy }) => isConflictCopy)
    // 0.1.0 kept the whole version that lost. Later ones keep only the field that was disputed.
    const data = release === '0.1.0' ? stored : { ...synced[parentId].data, notes: stored.notes }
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
    const { connect } = await thawServer()
    const guest = await openDevice({ now, connect })
    await guest.vault.sharing.accept(facts.invitation.link)
    await syncFully(guest)
    expect(records(await readWhole(guest))).toEqual(recordsIn(facts.invitation.sectionId))
  })
})

it('shows each medication of 0.1.0 with the dose, state and earlier doses that it had', async () => {
  const { facts, now, thawPhone } = frozenSample('0.1.0')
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
