import { endedShare } from '@tendfold/api'
import { expect, it } from 'vitest'
import { box, edit, family, item, newId, person, refusalOf, share, tombstone, unregistered } from './family'
import { describeBoth } from './targets'

describeBoth((connect) => {
  it('knows an account only once it has registered, which is harmless to repeat', async () => {
    const { api } = unregistered(connect)
    expect(await refusalOf(api.listSections())).toBe('unknown_account')
    await Promise.all([api.register(), api.register()])
    expect(await api.listSections()).toEqual({ sections: [], ended: [], now: expect.any(Number) })
  })

  it('lists the zones of a new profile, and leaves them alone when it is sent again', async () => {
    const f = await family(connect)
    const before = await f.listed()
    expect(before).toEqual({
      ...f.zones[1],
      id: f.sectionId,
      profileId: f.profileId,
      role: 'owner',
      cursor: null,
      blobMark: null,
      accessMark: expect.any(String),
      shares: [],
    })
    await f.owner.api.putProfile(f.profileId, { zones: f.zones.map((zone) => ({ ...zone, ringBox: box() })) })
    expect(await f.listed()).toEqual(before)
    expect(await refusalOf(f.owner.api.putProfile(f.sectionId, { zones: f.zones }))).toBe('bad_request')
  })

  it('shows a member their section and their own boxes, and nothing else', async () => {
    const f = await family(connect)
    const {
      api,
      share: { id, ringBox, memberBox },
    } = await f.join('viewer')
    const { cursor } = await f.write([item()])
    const common = { id: f.sectionId, profileId: f.profileId, keyId: f.keyId, cursor, blobMark: null }
    expect(await api.listSections()).toEqual({
      now: expect.any(Number),
      sections: [{ ...common, role: 'viewer', shareId: id, ringBox, memberBox }],
      ended: [],
    })
    expect(await refusalOf(api.readRecords(f.profileId, {}))).toBe('not_found')
  })

  it('tells the owner and members of a deleted profile, which stays deleted', async () => {
    const f = await family(connect)
    const editor = await f.join('editor')
    await f.owner.api.deleteProfile(f.profileId)
    await f.owner.api.deleteProfile(f.profileId)
    await f.owner.api.putProfile(f.profileId, {
      zones: [...f.zones, { zoneName: newId(), keyId: newId(), ringBox: box() }],
    })
    const { sections, ended } = await f.owner.api.listSections()
    expect(sections).toEqual([])
    expect(new Set(ended)).toEqual(
      new Set([f.profileId, f.sectionId].map((sectionId) => ({ sectionId, shareId: null, reason: 'deleted' })))
    )
    expect(await editor.api.listSections()).toEqual({
      now: expect.any(Number),
      sections: [],
      ended: [{ sectionId: f.sectionId, shareId: editor.share.id, reason: 'deleted' }],
    })
    expect(await refusalOf(f.write([item()]))).toBe('not_found')
    expect(await refusalOf(f.read(null, editor))).toBe('not_found')
  })

  it.each([
    ['editor', 'accepted', 'accepted', 'forbidden'],
    ['viewer', 'accepted', 'forbidden', 'forbidden'],
    ['invited', 'not_found', 'not_found', 'not_found'],
    ['removed', 'not_found', 'not_found', 'not_found'],
    ['stranger', 'not_found', 'not_found', 'not_found'],
  ] as const)("%s: reading is %s, editing is %s, the owner's changes are %s", async (who, reads, edits, owns) => {
    const f = await family(connect)
    const by = who === 'editor' || who === 'viewer' ? await f.join(who) : await person(connect)
    if (who === 'invited' || who === 'removed')
      await f.setAccess([share({ role: 'editor', status: who, memberId: by.id })])
    const [record, cover, photo] = [item(), item({ id: f.sectionId }), item({ parentId: f.sectionId })]
    await f.write([record, cover, photo])
    const update = { ...(await f.listed()), keyId: newId() }

    expect(await refusalOf(f.read(null, by))).toBe(reads)
    expect(await refusalOf(by.api.listBlobs(f.sectionId))).toBe(reads)
    expect(await refusalOf(f.write([edit(record)], by))).toBe(edits)
    expect(await refusalOf(f.attach(record.id, undefined, by))).toBe(edits)

    const before = await f.listed()
    for (const write of [tombstone(record), edit(cover), edit(photo), edit(photo, { parentId: null })]) {
      expect(await refusalOf(f.write([item(), write], by))).toBe(owns)
    }
    expect(await refusalOf(f.attach(photo.id, undefined, by))).toBe(owns)
    expect(await refusalOf(by.api.putAccess(f.sectionId, update))).toBe(owns)
    expect(await refusalOf(by.api.deleteProfile(f.profileId))).toBe('not_found')
    expect(await refusalOf(by.api.putProfile(f.profileId, { zones: f.zones }))).toBe('bad_request')
    expect(await f.listed()).toEqual(before)
  })

  it('checks the role, then the witness, then the key', async () => {
    const f = await family(connect)
    const editor = await f.join('editor')
    await f.setAccess([], newId())
    expect(await refusalOf(f.write([tombstone(item())], editor, 'elsewhere'))).toBe('forbidden')
    expect(await refusalOf(f.write([item()], editor, 'elsewhere'))).toBe('unknown_cursor')
    expect(await refusalOf(f.write([item()], editor))).toBe('stale_key')
  })

  it('takes one of two access updates made from the same mark', async () => {
    const f = await family(connect)
    const { accessMark } = await f.listed()
    const updates = [0, 1].map(() => ({ accessMark, keyId: newId(), ringBox: box(), shares: [share()] }))
    const outcomes = await Promise.all(updates.map((update) => refusalOf(f.owner.api.putAccess(f.sectionId, update))))
    expect([...outcomes].sort()).toEqual(['accepted', 'stale_access'])
    expect(await f.listed()).toMatchObject({
      ...updates[outcomes.indexOf('accepted')],
      accessMark: expect.not.stringMatching(accessMark),
    })
  })

  it('keeps shares whole and in order, and a removal for good', async () => {
    const f = await family(connect)
    const member = await f.join('editor')
    const invited = share({ status: 'invited', inviteBox: box(), memberId: null, memberBox: null })
    const removed = endedShare(member.share)
    await f.setAccess([invited, removed])
    await f.setAccess([member.share])
    expect((await f.listed()).shares).toEqual([invited, removed].sort((a, b) => (a.id < b.id ? -1 : 1)))
    expect(await member.api.listSections()).toEqual({
      now: expect.any(Number),
      sections: [],
      ended: [{ sectionId: f.sectionId, shareId: removed.id, reason: 'removed' }],
    })
  })

  it('gives someone with two shares the stronger one', async () => {
    const f = await family(connect)
    const member = await f.join('viewer')
    await f.setAccess([share({ role: 'editor', memberId: member.id })])
    expect((await member.api.listSections()).sections).toMatchObject([{ role: 'editor' }])
    expect(await refusalOf(f.write([item()], member))).toBe('accepted')
  })

  it("never shares a profile's own zone", async () => {
    const f = await family(connect)
    const update = { ...(await f.listed(f.profileId)), keyId: f.keyId, shares: [share()] }
    expect(await refusalOf(f.owner.api.putAccess(f.profileId, update))).toBe('forbidden')
  })
})
