import { memoize, type Item } from '@tendfold/core/items'
import type { Vault } from '@tendfold/core/vault'
import { fromUint8Array as toBase64 } from 'js-base64'
import QuickLRU from 'quick-lru'

/** The cache may hold twice this many, at about 40 KB each. */
const THUMBNAILS_KEPT = 60

/** A `data:` URI, which lets a picture be shown without writing an unencrypted file to the phone. */
export const jpegUri = memoize((bytes: Uint8Array): string => `data:image/jpeg;base64,${toBase64(bytes)}`)

/** A vault's cache of thumbnail URIs, by blob id. It is emptied whenever a section is removed from the phone. */
export const thumbnailsOf = memoize((vault: Vault): QuickLRU<string, string> => {
  const thumbnails = new QuickLRU<string, string>({ maxSize: THUMBNAILS_KEPT })
  vault.store.subscribe(({ sections }, before) => {
    if (sections !== before.sections && Object.keys(before.sections).some((id) => !sections[id])) thumbnails.clear()
  })
  return thumbnails
})

export async function readThumbnailUri(vault: Vault, attachment: Item<'attachment'>): Promise<string> {
  const blobId = attachment.data.thumbnail?.id ?? ''
  const thumbnails = thumbnailsOf(vault)
  const uri = thumbnails.get(blobId) ?? jpegUri(await vault.readFile(attachment, 'thumbnail'))
  thumbnails.set(blobId, uri)
  return uri
}
