import fc from 'fast-check'
import { expect, it } from 'vitest'
import { itemsOfType, turnsOf, type Entry } from '../../items'
import { EntryTable } from '../entryTable'

const IDS = ['a', 'b', 'c', 'd']
const step = fc.tuple(fc.constantFrom('put', 'put', 'put', 'delete', 'delete', 'clear'), fc.constantFrom(...IDS))

it('gives snapshots that read like copies of a Map, whatever changes later', () => {
  const property = fc.property(fc.array(step, { maxLength: 40, size: 'max' }), (steps) => {
    const table = new EntryTable()
    const model = new Map<string, Entry>()
    const versions = steps.map(([action, id], index) => {
      const entry = { id, writeId: String(index), type: index % 3 ? 'turn' : 'task', parentId: IDS[index % 2] } as Entry
      if (action === 'put') {
        table.put(entry)
        model.set(id, entry)
      } else {
        for (const each of [table, model]) each[action](id)
      }
      return [table.snapshot(), new Map(model)] as const
    })

    for (const [snapshot, copy] of versions) {
      const shelved = (entries) =>
        [itemsOfType({ loaded: true, entries }, 'task'), turnsOf({ loaded: true, entries }, 'a')].map(
          (all) => new Set(all)
        )
      expect(shelved(snapshot)).toEqual(shelved(copy))
      const visited = new Map()
      snapshot.forEach((entry, id) => visited.set(id, entry))
      expect([new Map(snapshot), visited, snapshot.size]).toEqual([copy, copy, copy.size])
      expect([...snapshot.keys()].map((id) => copy.get(id))).toEqual([...snapshot.values()])
      for (const id of IDS) expect([snapshot.has(id), snapshot.get(id)]).toEqual([copy.has(id), copy.get(id)])
    }
  })
  fc.assert(property, { seed: 7 })
})
