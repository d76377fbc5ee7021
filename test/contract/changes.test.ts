import { setTimeout } from 'node:timers/promises'
import { MAX_LIVE_RECORDS } from '@tendfold/api'
import { expect, it, vi } from 'vitest'
import { family, item, type Person, refusalOf } from './family'
import { describeBoth } from './targets'

/** Gives the request a moment to arrive. One that is late is answered with no pages, which is right too. */
async function hold({ api }: Person) {
  const { mark } = await api.waitForChanges(null)
  const answer = api.waitForChanges(mark)
  answer.catch(() => {})
  await setTimeout(100)
  return { mark, answer }
}

describeBoth((connect) => {
  it('answers a waiting member with the records that changed', async () => {
    const f = await family(connect)
    const viewer = await f.join('viewer')
    await vi.waitFor(async () => {
      const [{ cursor: since }, record] = [await f.write([item()]), item()]
      const { answer } = await hold(viewer)
      const { cursor } = await f.write([record])
      const page = { records: [record], cursor, more: false }
      expect((await answer).pages).toEqual([{ sectionId: f.sectionId, since, page }])
    }, 20_000)
  })

  it('answers at once for a change that came between two requests', async () => {
    const f = await family(connect)
    const { mark } = await f.owner.api.waitForChanges(null)
    await f.write([item()])
    expect(await f.owner.api.waitForChanges(mark)).toEqual({ mark: expect.not.stringContaining(mark), pages: null })
  })

  it('asks for a sync after a change of shares or files, many records, or a deletion', async () => {
    const [f, record] = [await family(connect), item()]
    await f.write([record])
    for (const act of [
      () => f.invite(),
      () => f.attach(record.id),
      () => f.write(Array.from({ length: MAX_LIVE_RECORDS + 1 }, () => item())),
      () => f.owner.api.deleteProfile(f.profileId),
    ]) {
      const { mark, answer } = await hold(f.owner)
      await act()
      expect(await answer).toEqual({ mark: expect.not.stringContaining(mark), pages: null })
    }
  })

  it('tells someone who is removed while waiting, and then gives no sign of later writes', async () => {
    const f = await family(connect)
    const viewer = await f.join('viewer')
    const { answer } = await hold(viewer)
    await f.setAccess([{ ...viewer.share, status: 'removed' }])
    await f.write([item()])
    expect((await answer).pages).toBeNull()
    await f.write([item()])
    expect(await viewer.api.waitForChanges(null)).toEqual(await answer)
  })

  it('gives a member no sign of other sections or other people’s shares', async () => {
    const f = await family(connect)
    const viewer = await f.join('viewer')
    const before = await viewer.api.waitForChanges(null)
    await f.invite()
    await f.owner.api.writeRecords(f.profileId, { keyId: f.keyId, witness: null, writes: [item()] })
    expect(await viewer.api.waitForChanges(null)).toEqual(before)
  })

  it('refuses an account that is erased while it waits', async () => {
    const f = await family(connect)
    const { answer } = await hold(f.owner)
    await f.owner.api.eraseAccount()
    expect(await refusalOf(answer)).toBe('account_erased')
  })
})
