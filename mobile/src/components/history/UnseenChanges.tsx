import type { Occurrence } from '@tendfold/core/calendar'
import type { Item } from '@tendfold/core/items'
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react'
import { useShallow } from 'zustand/react/shallow'
import { useVault } from '../../hooks/useVault'
import { useAppNavigation } from '../../navigation/routes'
import { attempt } from '../overlays'
import { Group } from '../ui'
import { NewsRow } from './NewsRow'
import { linesAbout, useSeenOnClosing, useUnseen } from './useUnseen'

/** On an item's page: the changes by others that gave its row a dot. */
export function UnseenChanges({ item, visit }: { item: Item; visit?: Occurrence }): ReactElement {
  const { history } = useVault()
  const navigation = useAppNavigation()
  const unseen = useUnseen(useShallow((all) => linesAbout(all, item.id, visit)))
  const ownWrites = [item, ...(visit?.records ?? [])].flatMap(({ pending, writeId }) => (pending ? writeId : [])).join()
  const [atOpening] = useState({ hadLines: unseen.length > 0, ownWrites })
  // The card never appears on a page that is already open, where it would move the buttons under the user's thumb.
  const lines = atOpening.hadLines ? unseen : []
  useSeenOnClosing(lines)

  // It also goes when the user acts on the item, here or on another screen. Otherwise it would still say "stopped"
  // about a medication that they have just resumed.
  const markSeen = useEffectEvent(() => void (lines.length > 0 && attempt(history.markSeen(lines))))
  const hasSaved = ownWrites !== '' && ownWrites !== atOpening.ownWrites
  useEffect(() => navigation.addListener('blur', () => markSeen()), [navigation])
  useEffect(() => {
    if (hasSaved) markSeen()
  }, [hasSaved])

  return (
    <Group>
      {/* A dispute is on the page already, as its conflict copy. */}
      {lines.map((line) => line.type !== 'dispute' && <NewsRow key={line.key} line={line} place="item" />)}
    </Group>
  )
}
