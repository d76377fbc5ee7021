import type { Item } from '@tendfold/core/items'
import { useEffect, useEffectEvent, useState } from 'react'
import { useVault } from '../../hooks/useVault'

export interface EarlierVersion {
  earlier: Item
  present: Item
}

/** The earlier versions of some records, newest first. Undefined until they have been read. */
export function useEarlierVersions(records: readonly Item[]): EarlierVersion[] | undefined {
  const { history } = useVault()
  const [versions, setVersions] = useState<EarlierVersion[]>()
  const read = useEffectEvent(async (): Promise<EarlierVersion[]> => {
    // A file has no versions: one that was taken off is in Recently deleted.
    const lists = records
      .filter(({ type }) => type !== 'attachment')
      .map(async (present) => (await history.earlierVersions(present)).map((earlier) => ({ earlier, present })))
    return (await Promise.all(lists)).flat().sort((first, second) => second.earlier.editedAt - first.earlier.editedAt)
  })
  const writeIds = records.map(({ writeId }) => writeId).join()
  useEffect(() => {
    let isCurrent = true
    void read().then((found) => isCurrent && setVersions(found))
    return () => void (isCurrent = false)
  }, [writeIds])
  return versions
}
