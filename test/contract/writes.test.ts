import { conflictCopyOf, MAX_BATCH_WRITES, MAX_RECORD_BYTES, TAG_BYTES } from '@tendfold/api'
import { expect, it } from 'vitest'
import { box, edit, family, item, newId, refusalOf, tombstone } from './family'
import { describeBoth } from './targets'

const CURRENT = { outcome: 'current' }
const GONE = { outcome: 'gone' }
const supersededBy = (current: unknown) => ({ outcome: 'superseded', current })

describeBoth((connect) => {
  it('stores a write once, however often it is sent', async () => {
    const f = await family(connect)
    const record = item()
    const first = await f.write([record, record])
    expect(first).toEqual({
      results: [CURRENT, CURRENT],
      cursor: expect.any(String),
      contiguous: true,
      previousCursor: null,
    })
    expect(await f.write([record])).toEqual({
      results: [CURRENT],
      cursor: first.cursor,
      contiguous: false,
      previousCursor: first.cursor,
    })
    expect(await f.read()).toEqual({ records: [record], cursor: first.cursor, more: false })
  })

  it('applies an edit of the current version whatever its clock says, and keeps its parent', async () => {
    const f = await family(connect)
    const record = item({ parentId: newId() })
    const { cursor } = await f.write([record])
    const next = edit(record, { updatedAt: 1, parentId: null })
    expect(await f.write([next], f.owner, cursor)).toMatchObject({ results: [CURRENT], contiguous: true })
    expect((await f.read()).records).toEqual([{ ...next, parentId: record.parentId }])
  })

  it('counts a future time as now', async () => {
    const f = await family(connect)
    await f.write([item({ updatedAt: Number.MAX_SAFE_INTEGER })])
    expect((await f.read()).records[0]?.updatedAt).toBeLessThanOrEqual(Date.now())
  })

  it('ignores a delayed write that a later one was built on', async () => {
    const f = await family(connect)
    const delayed = item({ updatedAt: 5000 })
    const later = edit(delayed)
    await f.write([later])
    expect((await f.write([delayed])).results).toEqual([supersededBy(later)])
    expect((await f.read()).records).toEqual([later])
  })

  it.each(['first', 'last'])('keeps the older of two edits as one conflict copy when it arrives %s', async (order) => {
    const f = await family(connect)
    const record = item()
    const [older, newer] = [edit(record, { updatedAt: 2000 }), edit(record, { updatedAt: 3000 })]
    const { cursor } = await f.write([record, order === 'first' ? older : newer])
    expect(await f.write([order === 'first' ? newer : older], f.owner, cursor)).toMatchObject({
      results: [order === 'first' ? CURRENT : supersededBy(newer)],
      contiguous: false,
    })
    await f.write([older, newer, conflictCopyOf(older)])
    // A reader who holds the older one gets its copy before it is replaced.
    const copy = conflictCopyOf(older)
    expect((await f.read()).records).toEqual(order === 'first' ? [copy, newer] : [newer, copy])
  })

  it('refuses a write whose base has moved on, when asked to, and takes the merged one', async () => {
    const f = await family(connect)
    const [record, other] = [item(), item()]
    const [theirs, ours] = [edit(record), edit(record, { updatedAt: 9000 })]
    await f.write([record, theirs])
    const stale = { outcome: 'stale', current: theirs }
    expect((await f.writeUnlessStale([ours, other, ours])).results).toEqual([stale, CURRENT, stale])
    expect((await f.read()).records).toEqual([theirs, other])

    const merged = edit(theirs, { bases: [theirs.writeId, ours.writeId] })
    expect((await f.writeUnlessStale([merged, merged, ours])).results).toEqual([CURRENT, CURRENT, supersededBy(merged)])
    expect((await f.read()).records).toEqual([other, merged])
  })

  it('refuses a deletion, when asked to, until its sender has read everything', async () => {
    const f = await family(connect)
    const record = item()
    const [child, deletion] = [item({ parentId: record.id }), tombstone(record)]
    const [before, after] = [await f.write([record]), await f.write([child])]
    expect((await f.writeUnlessStale([deletion], before.cursor)).results).toMatchObject([{ outcome: 'stale' }])
    expect((await f.read()).records).toEqual([record, child])
    expect((await f.writeUnlessStale([deletion], after.cursor)).results).toEqual([CURRENT])
  })

  it('does not bring back a conflict copy that was deleted before its conflict is replayed', async () => {
    const f = await family(connect)
    const winner = item({ updatedAt: 3000 })
    const loser = item({ id: winner.id })
    const dismissed = tombstone(conflictCopyOf(loser))
    await f.write([winner, dismissed])
    await f.write([loser])
    expect((await f.read()).records).toEqual([winner, dismissed])
  })

  it('deletes every descendant, also through children written earlier in the batch', async () => {
    const f = await family(connect)
    const parent = item()
    const [child, lateChild] = [item({ parentId: parent.id }), item({ parentId: parent.id })]
    const grandchildren = [item({ parentId: child.id }), item({ parentId: lateChild.id })]
    const { cursor } = await f.write([parent, child, ...grandchildren, item()])
    expect((await f.write([lateChild, tombstone(parent)], f.owner, cursor)).contiguous).toBe(false)
    const { records } = await f.read(cursor)
    expect(records.map(({ id, kind }) => [id, kind]).sort()).toEqual(
      [parent, child, lateChild, ...grandchildren].map(({ id }) => [id, 'deleted']).sort()
    )
  })

  it('makes a deletion final', async () => {
    const f = await family(connect)
    const [record, neverSent] = [item(), item()]
    const deletions = [tombstone(record), tombstone(neverSent)]
    await f.write([record, ...deletions])
    const { results } = await f.write([
      edit(record),
      edit(neverSent),
      item({ parentId: record.id }),
      record,
      tombstone(record),
      ...deletions,
    ])
    expect(results).toEqual([
      GONE,
      GONE,
      GONE,
      supersededBy(deletions[0]),
      supersededBy(deletions[0]),
      CURRENT,
      CURRENT,
    ])
    expect((await f.read()).records).toEqual(deletions)
  })

  it("lets an id from someone else's section touch nothing there", async () => {
    const [mine, theirs] = [await family(connect), await family(connect)]
    const record = item()
    const child = item({ parentId: record.id })
    await mine.write([record, child])
    expect((await theirs.write([edit(record), tombstone(record)])).results).toEqual([CURRENT, CURRENT])
    expect((await theirs.read()).records).toHaveLength(1)
    expect((await mine.read()).records).toEqual([record, child])
  })

  it('refuses a record or a batch past its limit, and one write id for two records', async () => {
    const f = await family(connect)
    const writeId = newId()
    expect(await refusalOf(f.write([item({ sealed: box(MAX_RECORD_BYTES + TAG_BYTES) })]))).toBe('accepted')
    expect(await refusalOf(f.write([item({ sealed: box(MAX_RECORD_BYTES + TAG_BYTES + 3) })]))).toBe('bad_request')
    expect(await refusalOf(f.write(Array.from({ length: MAX_BATCH_WRITES + 1 }, () => item())))).toBe('bad_request')
    expect(await refusalOf(f.write([item({ writeId }), item({ writeId })]))).toBe('bad_request')
  })
})
