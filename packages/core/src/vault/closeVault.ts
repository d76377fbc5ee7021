import type { Replica } from '../replica'

/**
 * Closes the vault after one last change to its storage. A second call does nothing, because by then the storage
 * belongs to another account.
 */
export function closeVault(replica: Replica, lastChange: () => Promise<void>): Promise<void> {
  return replica.exclusive(async () => {
    if (replica.store.getState().closed) return
    await lastChange()
    replica.sections.clear()
    replica.blobs.clear()
    replica.store.setState({ closed: true, relatives: [], sections: {}, contents: {}, blobs: {}, notices: [] })
  })
}
