import { MAX_SHARES } from '@tendfold/api'
import { expect, it } from 'vitest'
import { box, family, item, newId, newShare, person, refusalOf, share, unregistered, type Person } from './family'
import { describeBoth } from './targets'

const claim = ({ api }: Person, { claimToken }: { claimToken: string }, memberBox = box()) =>
  refusalOf(api.claimInvitation({ claimToken, memberBox }))

describeBoth((connect, setClock) => {
  it('gives an invitation to one of 20 simultaneous claims, and only that one can repeat it', async () => {
    const f = await family(connect)
    const invitation = await f.invite()
    const people = await Promise.all(Array.from({ length: 20 }, () => person(connect)))
    await Promise.all(people.map(({ api }) => api.lookUpInvitation(invitation.claimToken)))
    const claimAll = () => Promise.all(people.map((someone) => claim(someone, invitation)))
    const outcomes = await claimAll()
    expect([...outcomes].sort()).toEqual(['accepted', ...Array(19).fill('invitation_used')])

    const claimed = await f.listed()
    const memberId = people[outcomes.indexOf('accepted')]!.id
    expect(claimed.shares).toMatchObject([{ status: 'accepted', memberId, inviteBox: null }])
    expect(await claimAll()).toEqual(outcomes)
    expect(await f.listed()).toEqual(claimed)
  })

  it('does not reopen an invitation when the request that made it is repeated', async () => {
    const f = await family(connect)
    const invitation = await f.invite()
    await claim(await person(connect), invitation)
    const repeated = await f.owner.api.createShare(f.sectionId, invitation.sent)
    expect(repeated).toMatchObject({ status: 'accepted', inviteBox: null })
  })

  it('keeps an invitation open for seven days to the millisecond, whatever the owner replays', async () => {
    const f = await family(connect)
    const start = Date.now()
    const week = 7 * 24 * 60 * 60_000
    await setClock(start)
    const [early, late] = [await f.invite(), await f.invite()]
    await f.setAccess([{ ...late.share, expiresAt: start + 2 * week }])
    const [punctual, tardy] = [await person(connect), await person(connect)]
    await setClock(start + week - 1)
    expect(await claim(punctual, early)).toBe('accepted')
    await setClock(start + week)
    expect(await claim(tardy, late)).toBe('invitation_expired')
    expect(await claim(punctual, early)).toBe('accepted')
  })

  it('takes no write between a removal and the new key', async () => {
    const f = await family(connect)
    const [going, staying] = [await f.join('viewer'), await f.join('editor')]
    const remove = () => f.owner.api.endShare({ sectionId: f.sectionId, shareId: going.share.id })
    await remove()
    expect(await refusalOf(f.read(null, going))).toBe('not_found')
    expect(await refusalOf(f.write([item()], staying))).toBe('stale_key')
    expect(await refusalOf(f.invite())).toBe('stale_key')
    const keyId = newId()
    await f.setAccess([], keyId)
    await remove()
    expect(await f.listed()).toMatchObject({ keyId })
  })

  it('ends every share of someone who leaves, and lets the others go on writing', async () => {
    const f = await family(connect)
    const member = await f.join('viewer')
    await f.setAccess([share({ memberId: member.id })])
    await member.api.endShare({ sectionId: f.sectionId, shareId: member.share.id })
    expect(await member.api.listSections()).toMatchObject({
      sections: [],
      ended: [{ reason: 'left' }, { reason: 'left' }],
    })
    expect(await refusalOf(f.write([item()]))).toBe('accepted')
  })

  it('refuses an invitation past the limit', async () => {
    const f = await family(connect)
    await f.setAccess(Array.from({ length: MAX_SHARES - 1 }, () => share({ status: 'removed' })))
    await f.invite()
    expect(await refusalOf(f.owner.api.createShare(f.sectionId, newShare(f.keyId)))).toBe('too_many_shares')
  })

  it('erases an account with its sections, invitations and memberships, for good', async () => {
    const [f, other] = [await family(connect), await family(connect)]
    const [member, invitation] = [await f.join('editor'), await f.invite()]
    await other.setAccess([share({ role: 'editor', memberId: f.owner.id })])
    await other.write([item()], f.owner)
    await f.owner.api.eraseAccount()
    await f.owner.api.eraseAccount()

    expect(await refusalOf(f.owner.api.listSections())).toBe('account_erased')
    expect(await refusalOf(f.owner.api.register())).toBe('account_erased')
    expect(await member.api.listSections()).toMatchObject({ sections: [], ended: [{ reason: 'deleted' }] })
    expect(await claim(other.owner, invitation)).toBe('invitation_withdrawn')
    expect((await other.listed()).shares).toMatchObject([{ status: 'removed', ringBox: null, memberBox: null }])
    expect((await other.read()).records).toHaveLength(1)
  })

  it('keeps a tombstone for an account that it had never heard of', async () => {
    const { api } = unregistered(connect)
    await api.eraseAccount()
    expect(await refusalOf(api.register())).toBe('account_erased')
  })
})
