import { VaultError } from '../errors'
import type { Edit } from '../items'
import type { Vault } from '../vault'
import { editsFor } from './merge/edits'
import { findImported } from './merge/versions'
import { eachPaced, runStarts } from './pacing'
import type { Offer } from './preview'

const RUN_LENGTH = 100

/**
 * Saves all of the chosen appointments or none. It merges them again, since a sync may have changed the calendar while
 * the preview was open.
 */
export async function saveImport(vault: Vault, sectionId: string, offers: readonly Offer[]): Promise<void> {
  const content = vault.store.getState().contents[sectionId]
  if (!content) throw new VaultError('gone')
  const edits: Edit[] = []
  for (const start of runStarts(offers.length, RUN_LENGTH)) {
    const run = offers.slice(start, start + RUN_LENGTH)
    const ids = await vault.agreedIds(
      sectionId,
      run.map(({ key }) => key)
    )
    await eachPaced(run, ({ key, incoming }) => {
      const stored = findImported(content, incoming.group)
      const fresh = ids.get(key) ?? { id: vault.newId(), secret: vault.newId() }
      edits.push(...editsFor(incoming, { stored, content, fresh }).edits)
    })
  }
  if (edits.length > 0) await vault.save(sectionId, edits)
}
