import type { Occurrence } from '@tendfold/core/calendar'
import { useState, type ReactElement } from 'react'
import { useShallow } from 'zustand/react/shallow'
import { Group } from '../ui'
import { NewsRow } from './NewsRow'
import { linesAbout, useSeenOnClosing, useUnseen } from './useUnseen'

/** On an item's page: what the mark on its row stood for. */
export function UnseenChanges({ itemId, visit }: { itemId: string; visit?: Occurrence }): ReactElement {
  const unseen = useUnseen(useShallow((all) => linesAbout(all, itemId, visit)))
  // The card never appears on a page that is already open, where it would move the buttons under the user's thumb.
  const [isShown] = useState(unseen.length > 0)
  const lines = isShown ? unseen : []
  useSeenOnClosing(lines)
  return (
    <Group>
      {/* A dispute is on the page already, as its conflict copy. */}
      {lines.map((line) => line.type !== 'dispute' && <NewsRow key={line.key} line={line} place="item" />)}
    </Group>
  )
}
