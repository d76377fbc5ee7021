import { itemsOfType, memoize, UNLOADED_CONTENT, type SectionContent } from '../items'
import { serially, type SerialTask } from '../pacing'
import { alter, heldSections, type Replica, type LocalSection } from '../replica'

/** A total of no sections means that the server has not listed them yet. */
export interface RestoreProgress {
  step: 'sections' | 'files'
  done: number
  total: number
}

const fileIdsIn = memoize((content: SectionContent): string[] =>
  itemsOfType(content, 'attachment').flatMap(({ data }) => (data.removed ? [] : data.file.id))
)

function fileIdsOf({ store }: Replica, section: LocalSection): string[] {
  return fileIdsIn(store.getState().contents[section.id] ?? UNLOADED_CONTENT)
}

export function restoreProgress(replica: Replica): RestoreProgress {
  const sections = heldSections(replica).filter(({ id, access }) => id !== access.profileId)
  const done = sections.filter(({ position }) => position.complete).length
  const files: RestoreProgress = { step: 'files', done: 0, total: 0 }
  for (const section of done < sections.length ? [] : sections) {
    const ids = fileIdsOf(replica, section)
    files.total += ids.length
    files.done += ids.filter((id) => replica.blobs.has(id)).length
  }
  return files.total > 0 ? files : { step: 'sections', done, total: sections.length }
}

/** A file that the lost phone never sent will not come, so it is not waited for. */
async function hasFilesToFetch(replica: Replica): Promise<boolean> {
  for (const section of heldSections(replica)) {
    const missing = new Set(fileIdsOf(replica, section).filter((id) => !replica.blobs.has(id)))
    if (missing.size > 0 && (await replica.api.listBlobs(section.id)).some((id) => missing.has(id))) return true
  }
  return false
}

/** Gives the task, to run after each sync, that turns `settings.restoring` off once everything has arrived. */
export function createRestoreCheck(replica: Replica, files: SerialTask): SerialTask {
  const { store } = replica
  async function check(): Promise<void> {
    if (!store.getState().settings.restoring || store.getState().syncProblem) return
    await files.settled()
    if (await hasFilesToFetch(replica)) return
    await alter(replica, (changes) => changes.putSettings({ ...store.getState().settings, restoring: false }))
  }
  // After a failure the restore stays open, and the next sync checks again.
  return serially(() => check().catch(() => undefined))
}
