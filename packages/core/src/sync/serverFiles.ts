import type { ListedSection } from '@tendfold/api'
import type { Replica } from '../replica'

/** Tells the screens which of a section's blobs the server has or, with no `ids`, that this is no longer known. */
export function noteServerFiles({ store }: Replica, { id, blobMark }: ListedSection, ids?: ReadonlySet<string>): void {
  const { serverFiles } = store.getState()
  const known = serverFiles?.[id]
  if (known?.mark === blobMark && (blobMark === null || known.ids === ids)) return
  store.setState({ serverFiles: { ...serverFiles, [id]: ids && { mark: blobMark, ids } } })
}

/** A section with no `blobMark` has no blobs, and one with a new mark has some that were not listed yet. */
export function noteFileMarks(replica: Replica, sections: ListedSection[]): void {
  for (const listed of sections) {
    const known = replica.store.getState().serverFiles?.[listed.id]
    if (listed.blobMark === null) noteServerFiles(replica, listed, new Set())
    else if (known && known.mark !== listed.blobMark) noteServerFiles(replica, listed)
  }
}
