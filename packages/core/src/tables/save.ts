import { revisedData, type Edit, type KindName, type Put, type Saved } from '../items'
import { inSlices } from '../pacing'
import type { Day } from '../time'
import type { Vault } from '../vault'
import type { TableRow } from './preview'

/** Adds all of the rows or none. The undo deletes them, which only the section's owner may do. */
export async function saveTable(
  vault: Vault,
  sectionId: string,
  { kind, rows, today }: { kind: KindName; rows: readonly TableRow[]; today: Day }
): Promise<Saved> {
  const puts: Put[] = []
  await inSlices(rows, ({ draft }) => {
    // Other phones tell the items that have `fromTable` as one line in What changed.
    const data = { ...revisedData(kind, undefined, draft, today), fromTable: true }
    puts.push({ op: 'put', id: vault.newId(), type: kind, data } as Put)
  })
  await vault.save(sectionId, puts)
  const entries = vault.store.getState().contents[sectionId]?.entries
  return { undo: puts.flatMap(({ id }) => entries?.get(id) ?? []).map((item): Edit => ({ op: 'delete', item })) }
}
