import type { Item } from '@tendfold/core/items'
import { useEffect, useState } from 'react'
import { useVault, useVaultState } from '../../hooks/useVault'
import { isOnPhone } from './fileStatus'
import { readPictureUri, thumbnailsOf, type PicturePart } from './pictureUris'

interface ShownPicture {
  uri: string | undefined
  /** It has not arrived, or could not be read. */
  missing: boolean
}

/** Decrypts one part of an attachment, now or as soon as it reaches this phone. */
export function usePicture(attachment: Item<'attachment'>, part: PicturePart): ShownPicture {
  const vault = useVault()
  const blobId = attachment.data[part]?.id ?? ''
  const here = useVaultState((state) => isOnPhone(state.blobs[blobId]))
  const [read, setRead] = useState<{ blobId: string; uri: string | undefined }>()

  useEffect(() => {
    if (!here) return
    let wanted = true
    void readPictureUri(vault, attachment, part)
      .catch(() => undefined)
      .then((uri) => wanted && setRead({ blobId, uri }))
    return () => {
      wanted = false
    }
  }, [vault, attachment, part, blobId, here])

  if (read?.blobId === blobId) return { uri: read.uri, missing: !read.uri }
  return { uri: thumbnailsOf(vault).peek(blobId), missing: !here }
}
