import fc from 'fast-check'
import { expect, it, vi } from 'vitest'
import { keptOrder } from '../keptOrder'

let made = 0
const ranked = (rank: number) => ({ rank, id: made++ })
type Ranked = ReturnType<typeof ranked>
const byRank = (first: Ranked, second: Ranked) => first.rank - second.rank || first.id - second.id

it('agrees with a full sort after any run of changes', () => {
  const splice = fc.tuple(fc.nat(20), fc.nat(2), fc.array(fc.nat(9), { maxLength: 4 }))
  const property = fc.property(fc.array(fc.array(splice, { maxLength: 3 }), { minLength: 15 }), (saves) => {
    const sort = keptOrder(byRank)
    const values: Ranked[] = []
    for (const save of saves) {
      for (const [at, count, ranks] of save) values.splice(at, count, ...ranks.map(ranked))
      expect(sort([...values])).toEqual([...values].sort(byRank))
    }
  })
  fc.assert(property, { seed: 4 })
})

it('places one changed value among 10,000 in at most 14 comparisons', () => {
  const compare = vi.fn(byRank)
  const sort = keptOrder(compare)
  const values = Array.from({ length: 10_000 }, (_, index) => ranked(index))
  sort(values)
  compare.mockClear()
  expect(sort(values.map((value, index) => (index === 5000 ? ranked(-1) : value)))[0]?.rank).toBe(-1)
  expect(compare.mock.calls.length).toBeLessThanOrEqual(14)
})
