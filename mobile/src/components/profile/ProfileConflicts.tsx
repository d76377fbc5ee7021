import { conflictCopiesOf, findItem } from '@tendfold/core/items'
import { editProfile, type Relative } from '@tendfold/core/vault'
import type { ReactElement } from 'react'
import { useContent, useVault } from '../../hooks/useVault'
import { ItemLineRow } from '../items/ItemLineRow'
import { ConflictFrame } from '../sync/ConflictFrame'
import { differingProfileLines } from './profileLines'

/** The changes to a profile that lost to an edit on another of its owner's devices. */
export function ProfileConflicts({ relative: { id, owned } }: { relative: Relative }): ReactElement[] {
  const vault = useVault()
  const content = useContent(owned ? id : undefined)
  const cover = findItem(content, 'cover', id)
  if (!cover) return []
  return conflictCopiesOf<'cover'>(content, cover).map((copy) => (
    <ConflictFrame key={copy.id} copy={copy} restore={() => editProfile(vault, id, cover.data, copy.data)} canEdit>
      {differingProfileLines(copy.data, cover.data).map((line) => (
        <ItemLineRow key={line.label} line={line} />
      ))}
    </ConflictFrame>
  ))
}
