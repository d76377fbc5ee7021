import type { WireRecord } from '@tendfold/api'
import { z } from 'zod'
import { indexBoxOf, readDescendants, readRecords, readUnindexedIds } from '../cache'
import { addDays, daySchema, fromWallMs, type Day } from '../time'
import { openBox } from './boxes'
import { decryptInto } from './payload'
import type { LocalSection, OpeningPart, Replica } from './replica'

/** A week on the relative's clocks, in any zone. */
const DAYS_BACK = 8

/** Raise it when the first part must hold more than before, so that indexes made by older rules are passed over. */
export const INDEX_RULES = 1

const indexSchema = z.object({
  rules: z.literal(INDEX_RULES),
  from: daySchema,
  ids: z.array(z.string()),
  anchors: z.array(z.object({ id: z.string(), writeId: z.string() })),
})

export type StoredIndex = z.infer<typeof indexSchema>

/** The earliest day that an index made now has to cover. */
export const firstDayNeeded = ({ services }: Replica): Day => addDays(fromWallMs(services.clock.now()).day, -DAYS_BACK)

/** Null if the section has no index that can be trusted. It is then decrypted whole, which only takes longer. */
export async function openIndex(replica: Replica, section: LocalSection): Promise<OpeningPart | null> {
  const index = indexSchema.safeParse(await openBox(replica, indexBoxOf(section.id))).data
  // One that was made while the clock ran ahead has left out what is now the present.
  if (!index || index.from > firstDayNeeded(replica)) return null
  const unread = new Set([...index.ids, ...(await readUnindexedIds(replica.services.database, section.id))])
  return { from: index.from, anchors: index.anchors, unread: [...unread], included: new Set(index.ids) }
}

/**
 * Adds to the first part the items that these records belong to, with their other children. A change can bring an old
 * item back into the present, as when last month's visit is moved to tomorrow.
 */
export async function includeFamilies(replica: Replica, section: LocalSection, records: WireRecord[]): Promise<void> {
  const { database } = replica.services
  const included = section.firstPart?.included
  if (!included) return
  const rootOf = ({ id, parentId }: WireRecord): string => (parentId && parentId !== section.id ? parentId : id)
  const ids = [...new Set(records.map(rootOf))].filter((id) => !included.has(id))
  if (ids.length === 0) return
  const roots = await readRecords(database, section.id, ids)
  const rows = [...roots.values(), ...(await readDescendants(database, section.id, ids))]
  await Promise.all(rows.map((row) => decryptInto(replica, section, row)))
  for (const id of ids) included.add(id)
}
