import { MAX_FILE_BYTES } from '@tendfold/api'
import { isNewerBlob, contexts, randomId, randomKey, Sealer } from '../crypto'
import type { Attach, Item, ItemData, NewFile } from '../items'
import { isPdf } from '../pdf'
import { alter, storing, type Changeset, type Replica, type LocalSection } from '../replica'
import type { Write } from './writes'
import { VaultError } from '../errors'

export function checkFile({ bytes, kind }: NewFile): void {
  if (bytes.length > MAX_FILE_BYTES) throw new VaultError('fileTooLarge')
  if ((kind === 'pdf' || kind === 'scan') && !isPdf(bytes)) throw new VaultError('notAPdf')
}

/** Encrypts a file onto the phone. If the save then fails, nothing refers to it and the sweep removes it. */
export async function storeAttachment(
  replica: Replica,
  changes: Changeset,
  section: LocalSection,
  edit: Attach
): Promise<Write> {
  const { cipher, files, clock } = replica.services
  const { kind, fileName, mimeType, bytes, thumbnail } = edit.file
  const recordId = randomId(cipher)
  const key = randomKey(cipher)
  const sealer = new Sealer(cipher, key)

  async function store(plain: Uint8Array): Promise<ItemData<'attachment'>['file']> {
    const id = randomId(cipher)
    await storing(files.write(id, await sealer.sealBlob(contexts.blob(id), plain)))
    changes.holdBlob({ id, sectionId: section.id, recordId, uploaded: false })
    return { id, sizeBytes: plain.length }
  }

  const fields: ItemData<'attachment'> = {
    kind,
    fileName,
    mimeType,
    key,
    file: await store(bytes),
    thumbnail: thumbnail && (await store(thumbnail)),
    addedAt: clock.now(),
    occurrenceDate: edit.occurrenceDate,
  }
  return { id: recordId, parentId: edit.parentId, type: 'attachment', fields, seen: null, original: edit.original }
}

export async function readFile(
  replica: Replica,
  { data }: Item<'attachment'>,
  part: 'file' | 'thumbnail'
): Promise<Uint8Array> {
  const held = replica.blobs.get(data[part]?.id ?? '')
  if (!held) throw new VaultError('fileNotHere')
  try {
    const blob = await replica.services.files.read(held.id)
    if (isNewerBlob(blob)) throw new VaultError('newerFormat')
    return await new Sealer(replica.services.cipher, data.key).openBlob(contexts.blob(held.id), blob)
  } catch (cause) {
    if (cause instanceof VaultError) throw cause
    // Forgetting a damaged copy makes the next sync fetch the server's.
    if (held.uploaded) await alter(replica, (changes) => changes.dropBlob(held.id))
    throw new VaultError('fileNotHere', { cause })
  }
}
