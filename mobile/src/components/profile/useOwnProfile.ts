import { findItem, type Item } from '@tendfold/core/items'
import type { Relative } from '@tendfold/core/vault'
import { useContent } from '../../hooks/useVault'

/** The record that holds the whole profile, private notes included. Only its owner has it. */
export function useOwnProfile(relative: Relative | undefined): Item<'cover'> | undefined {
  const id = relative?.owned ? relative.id : undefined
  return findItem(useContent(id), 'cover', id ?? '')
}
