import type { Item, ItemData } from '@tendfold/core/items'
import { unsentFileOf } from '@tendfold/core/sharing'
import type { BlobStatus, VaultState } from '@tendfold/core/vault'
import { t } from '../../i18n'
import { joinParts } from '../../i18n/format'

const KILOBYTE = 1024

export function isOnPhone(status: BlobStatus | undefined): boolean {
  return status !== undefined && status.state !== 'downloading'
}

/** A file's upload or download state in words. Undefined once it is both on this phone and on the server. */
export function describeStatus(status: BlobStatus | undefined): string | undefined {
  if (!status) return t('attachments.state.missing')
  if ('progress' in status)
    return t(`attachments.state.${status.state}`, { percent: Math.floor(status.progress * 100) })
  return status.state === 'stored' ? undefined : t('attachments.state.waitingToUpload')
}

/** A label and a message for a file that someone else attached and has not sent. Undefined for any other. */
export function wordUnsent(
  state: VaultState,
  attachment: Item<'attachment'>,
  ownAccountId: string,
  part: 'label' | 'message'
): string | undefined {
  const unsent = unsentFileOf(state, attachment, ownAccountId)
  return unsent && t(`sharing.file.${unsent.fate}.${part}`, { name: unsent.addedBy || t('authors.unnamed') })
}

export function describeFile(kind: ItemData<'attachment'>['kind'], sizeBytes: number): string {
  const kilobytes = Math.ceil(sizeBytes / KILOBYTE)
  const size =
    kilobytes < 1000
      ? t('attachments.kilobytes', { size: kilobytes })
      : t('attachments.megabytes', { size: Math.round((kilobytes / KILOBYTE) * 10) / 10 })
  return joinParts(t(`attachments.kind.${kind}`), size)
}
