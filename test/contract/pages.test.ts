import { MAX_BATCH_CHARS, MAX_BATCH_WRITES, MAX_PAGE_RECORDS } from '@tendfold/api'
import { expect, it } from 'vitest'
import { box, edit, family, item, newId, refusalOf } from './family'
import { describeBoth } from './targets'

describeBoth((connect) => {
  it('reads what changed after a cursor, even one whose record has changed since', async () => {
    const f = await family(connect)
    expect(await f.read()).toEqual({ records: [], cursor: null, more: false })
    const record = item()
    const earlier = await f.write([item(), record])
    const changes = [item(), edit(record)]
    const { cursor } = await f.write(changes)
    expect(await f.read(earlier.cursor)).toEqual({ records: changes, cursor, more: false })
    expect(await f.read(cursor)).toEqual({ records: [], cursor, more: false })
    expect((await f.listed()).cursor).toBe(cursor)
  })

  it.each([
    ['count', MAX_PAGE_RECORDS, 48],
    ['size', 17, (MAX_BATCH_CHARS / 16 / 4) * 3],
  ])('closes a page by %s', async (_limit, fits, bytes) => {
    const f = await family(connect)
    const records = Array.from({ length: fits + 1 }, () => item({ sealed: box(bytes) }))
    for (let at = 0; at < records.length; at += MAX_BATCH_WRITES)
      await f.write(records.slice(at, at + MAX_BATCH_WRITES))
    const first = await f.read()
    expect(first).toEqual({ records: records.slice(0, fits), cursor: expect.any(String), more: true })
    expect(await f.read(first.cursor)).toEqual({
      records: records.slice(fits),
      cursor: (await f.listed()).cursor,
      more: false,
    })
  })

  it('refuses a cursor from another history, though the same write is in this one', async () => {
    const [f, other] = [await family(connect), await family(connect)]
    const record = item()
    await f.write([record])
    for (const cursor of [(await other.write([record])).cursor!, 'nonsense', newId(), `${record.writeId}.x`]) {
      expect(await refusalOf(f.read(cursor))).toBe('unknown_cursor')
      expect(await refusalOf(f.owner.api.readRecords(f.sectionId, { witness: cursor }))).toBe('unknown_cursor')
      expect(await refusalOf(f.write([item()], f.owner, cursor))).toBe('unknown_cursor')
    }
  })

  it('lets a reader miss nothing while many write at once', async () => {
    const f = await family(connect)
    const records = Array.from({ length: 40 }, () => item())
    let writing = true
    const writers = Promise.all(records.map((record) => f.write([record]))).finally(() => (writing = false))
    const seen = []
    for (let cursor = null, last = false; !last;) {
      last = !writing
      const page = await f.read(cursor)
      seen.push(...page.records.map(({ id }) => id))
      cursor = page.cursor
    }
    expect(seen.sort()).toEqual(records.map(({ id }) => id).sort())
    expect((await writers).filter(({ contiguous }) => contiguous)).toHaveLength(1)
  })
})
