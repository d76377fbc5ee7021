import { conflictCopiesOf, putBack, type Item, type ItemType } from '@tendfold/core/items'
import type { ReactElement } from 'react'
import type { OpenSection } from '../../hooks/useVault'
import { describeItem } from '../items/describeItem'
import { ItemLineRow } from '../items/ItemLineRow'
import { ConflictFrame } from '../sync/ConflictFrame'

/** What lost when two people corrected the same time differently. */
export function RecordConflicts({ records, open }: { records: Item[]; open: OpenSection }): ReactElement[] {
  return records.flatMap((record) =>
    conflictCopiesOf<ItemType>(open.content, record).map((copy) => (
      <ConflictFrame key={copy.id} copy={copy} restore={putBack(record, copy)} canEdit={open.canEdit}>
        {describeItem(copy, open.relative).map((line) => (
          <ItemLineRow key={line.label} line={line} />
        ))}
      </ConflictFrame>
    ))
  )
}
