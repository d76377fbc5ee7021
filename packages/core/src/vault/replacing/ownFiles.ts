import { itemsOfType, type Item } from '../../items'
import { contentOf, coverOf, heldSections, type LocalSection, type Replica } from '../../replica'
import type { MissingFile } from '../../state'
import { blobsOf } from '../../sync'

export function ownSections(replica: Replica): LocalSection[] {
  return heldSections(replica).filter(({ access }) => access.role === 'owner')
}

/** The functions below see only what is decrypted, so call this first. */
export async function decryptOwnSections(replica: Replica): Promise<void> {
  await Promise.all(ownSections(replica).map((section) => replica.decrypting.last(section)))
}

export function attachmentsIn(section: LocalSection): Item<'attachment'>[] {
  return itemsOfType(contentOf(section), 'attachment').filter(({ data }) => !data.removed)
}

/** Whether any file of the user's relatives is in this one place, and not in the other. */
export async function isAnyFileOnlyOn(place: 'phone' | 'server', replica: Replica): Promise<boolean> {
  const listedIds = new Set((await replica.api.listSections()).sections.map(({ id }) => id))
  for (const section of ownSections(replica)) {
    const blobs = attachmentsIn(section).flatMap(blobsOf)
    const candidates = blobs.filter(({ id }) => replica.blobs.has(id) === (place === 'phone'))
    if (candidates.length === 0) continue
    const onServer = new Set(listedIds.has(section.id) ? await replica.api.listBlobs(section.id) : [])
    if (candidates.some(({ id }) => onServer.has(id) === (place === 'server'))) return true
  }
  return false
}

export function missingFilesOf(replica: Replica): MissingFile[] {
  return ownSections(replica).flatMap((section) => {
    const cover = coverOf(section)?.data
    if (!cover || cover.kind === 'profile') return []
    const place = { relativeName: cover.displayName, sectionKind: cover.kind }
    const missing = attachmentsIn(section).filter(({ data }) => !replica.blobs.has(data.file.id))
    return missing.map(({ data }) => ({ ...place, fileName: data.fileName }))
  })
}
