import { indexBoxOf, markIndexed } from '../cache'
import { firstPartOf } from '../items'
import { alterHeld } from './changeset'
import { firstDayNeeded, INDEX_RULES, type StoredIndex } from './firstPart'
import { heldSections, type LocalSection, type Replica } from './replica'

/** A shorter section is decrypted whole in about the time that reading an index takes. */
const LONG_SECTION_RECORDS = 100

function writeIndex(replica: Replica, section: LocalSection): Promise<void> {
  return alterHeld(replica, section, async (changes) => {
    if (section.decryptedTo !== null || !section.position.complete) return
    const from = firstDayNeeded(replica)
    const { needed, anchors } = firstPartOf([...section.entries.values()], from)
    const index: StoredIndex = {
      rules: INDEX_RULES,
      from,
      ids: needed.map(({ id }) => id),
      anchors: anchors.map(({ id, writeId }) => ({ id, writeId })),
    }
    await changes.putBox(indexBoxOf(section.id), index)
    changes.run(markIndexed(section.id))
  })
}

/** Notes what the next launch should decrypt first. It never rejects: an older index stays right, and is only slower. */
export async function writeIndexes(replica: Replica): Promise<void> {
  for (const section of heldSections(replica)) {
    if (section.entries.size >= LONG_SECTION_RECORDS) await writeIndex(replica, section).catch(() => undefined)
  }
}
