import { differingFields, patchFromCopy, type KindItem } from '@tendfold/core/items'
import { change } from '@tendfold/core/vault'
import type { ReactElement } from 'react'
import type { OpenSection } from '../../hooks/useVault'
import { ConflictFrame } from '../sync/ConflictFrame'
import { lineOf } from './describe'
import { ItemLineRow } from './ItemLineRow'
import { useDirectory } from './useDirectory'

interface ConflictNoteProps {
  item: KindItem
  copy: KindItem
  open: OpenSection
}

/** Shows where a conflict copy (what lost when two people changed the same field) differs from the item. */
export function ConflictNote({ item, copy, open: { relative, content, canEdit } }: ConflictNoteProps): ReactElement {
  const surroundings = { timeZone: relative.timeZone, directory: useDirectory(relative.id), content }
  return (
    <ConflictFrame copy={copy} restore={change(item, patchFromCopy(item, copy))} canEdit={canEdit}>
      {differingFields(item, copy).map((field) => (
        <ItemLineRow key={field.name} line={lineOf(copy, field, surroundings)} />
      ))}
    </ConflictFrame>
  )
}
