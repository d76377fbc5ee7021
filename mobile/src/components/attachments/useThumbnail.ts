import type { Item } from '@tendfold/core/items'
import { useCallback } from 'react'
import { useVault, useVaultState } from '../../hooks/useVault'
import { isOnPhone } from './fileStatus'
import { readThumbnailUri, thumbnailsOf } from './pictureUris'
import { useResult } from './useResult'

/** The address of an attachment's small picture, now or as soon as it reaches this phone. */
export function useThumbnail(attachment: Item<'attachment'>): string | undefined {
  const vault = useVault()
  const blobId = attachment.data.thumbnail?.id ?? ''
  const here = useVaultState((state) => isOnPhone(state.blobs[blobId]))
  const read = useCallback(() => readThumbnailUri(vault, attachment), [vault, attachment])
  return useResult(here ? read : undefined).value ?? thumbnailsOf(vault).peek(blobId)
}
