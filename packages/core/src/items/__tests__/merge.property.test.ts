import fc from 'fast-check'
import { expect, test } from 'vitest'
import { merge, stampOf, type Version } from '..'
import { added, edited } from './versions'

/** A task's groups, each as the patch that gives it a value which tells one edit from every other. */
const GROUPS = {
  title: (mark) => ({ title: `title ${mark}` }),
  notes: (mark) => ({ notes: mark === 0 ? undefined : `notes ${mark}` }),
  assigneeName: (mark) => ({ assigneeName: `name ${mark}`, assigneeId: mark % 2 ? `id ${mark}` : undefined }),
  status: (mark) => ({ status: 'done', doneAt: mark, doneByName: mark % 2 ? `name ${mark}` : undefined }),
  fromNewerVersion: (mark) => ({ fromNewerVersion: { list: [mark] } }),
}
const KEYS = Object.keys(GROUPS)
const groupIn = ({ data }: Version, key: string) =>
  JSON.stringify(Object.keys(GROUPS[key](1)).map((name) => data[name]))
const first = added(Object.assign({}, ...KEYS.map((key) => GROUPS[key](1))))

test('each group comes whole from the side that changed it last, and only a disputed one is lost', () => {
  const edits = fc.array(fc.record({ key: fc.constantFrom(...KEYS), mark: fc.nat(3), at: fc.nat(1000) }), {
    maxLength: 6,
  })
  const after = (name, list) =>
    list.reduce((version, { key, mark, at }) => edited('task', version, name, at, GROUPS[key](mark)), first)
  const property = fc.property(edits, edits, (anns, bens) => {
    const sides = [after('Ann', anns), after('Ben', bens)]
    const { version, lost } = merge('task', first, sides[0], sides[1])
    for (const key of KEYS) {
      const [winner = first, loser] = sides
        .filter((side) => groupIn(side, key) !== groupIn(first, key))
        .sort((one, other) => stampOf(other, key).at - stampOf(one, key).at)
      expect(groupIn(version, key)).toBe(groupIn(winner, key))
      if (winner !== first) expect(stampOf(version, key).by).toEqual(winner.editedBy)
      const copies = lost.filter(({ disputed }) => disputed!.includes(key)).map((copy) => groupIn(copy, key))
      expect(copies).toEqual(loser && groupIn(loser, key) !== groupIn(winner, key) ? [groupIn(loser, key)] : [])
      for (const side of sides) expect(stampOf(version, key).at).toBeGreaterThanOrEqual(stampOf(side, key).at)
    }
  })
  fc.assert(property, { seed: 11, numRuns: 300 })
})

test('with no bases and any clocks, three phones agree, and an edit that nobody wrote over is current or a copy', () => {
  const step = fc.record({ phone: fc.nat(2), key: fc.option(fc.constantFrom(...KEYS), { freq: 3 }), at: fc.nat(1000) })
  const property = fc.property(fc.array(step, { minLength: 6, maxLength: 16 }), (steps) => {
    const phones = [first, first, first]
    let server = first
    const [standing, overwritten, copies] = [new Set<string>(), new Set<string>(), new Set<string>()]
    function sync(phone: number) {
      const { version, lost } = merge('task', undefined, phones[phone]!, server)
      for (const copy of lost) copies.add(groupIn(copy, copy.disputed![0]!))
      server = phones[phone] = version
    }
    for (const [index, { phone, key, at }] of steps.entries()) {
      if (key === null) {
        sync(phone)
        continue
      }
      overwritten.add(groupIn(phones[phone]!, key))
      phones[phone] = edited('task', phones[phone]!, `Phone ${phone}`, at, GROUPS[key](index + 2))
      standing.add(groupIn(phones[phone], key))
    }
    for (const phone of [0, 1, 2, 0, 1, 2]) sync(phone)

    for (const { data } of phones) expect(data).toEqual(server.data)
    const current = KEYS.map((key) => groupIn(server, key))
    expect([...current, ...copies]).toEqual(
      expect.arrayContaining([...standing].filter((each) => !overwritten.has(each)))
    )
    expect(current.filter((each) => overwritten.has(each))).toEqual([])
  })
  fc.assert(property, { seed: 12, numRuns: 300 })
})
