import type { Item } from '@tendfold/core/items'
import { blobStatusOf } from '@tendfold/core/vault'
import { useCallback, useState, type ReactElement } from 'react'
import { useVault, useVaultState } from '../../hooks/useVault'
import { t } from '../../i18n'
import { confirm } from '../overlays'
import { describeStatus, isOnPhone } from './fileStatus'
import { FileTile } from './FileTile'
import { readThumbnailUri, thumbnailsOf } from './pictureUris'
import { useOpenAttachment } from './useOpenAttachment'
import { useResult } from './useResult'
import { useUnsentWords } from './useUnsentWords'

/** The address of an attachment's small picture, now or as soon as it reaches this phone. */
function useThumbnail(attachment: Item<'attachment'>): string | undefined {
  const vault = useVault()
  const blobId = attachment.data.thumbnail?.id ?? ''
  const here = useVaultState((state) => isOnPhone(state.blobs[blobId]))
  const read = useCallback(() => readThumbnailUri(vault, attachment), [vault, attachment])
  return useResult(here ? read : undefined).value ?? thumbnailsOf(vault).peek(blobId)
}

interface AttachmentTileProps {
  attachment: Item<'attachment'>
  /** `remove` runs once the user has read the warning and agreed. */
  removal?: { warning: string; remove(): void }
  onRename?: () => void
}

/** A saved attachment, which opens on a tap. */
export function AttachmentTile({ attachment, removal, onRename }: AttachmentTileProps): ReactElement {
  const { kind, fileName: name, file } = attachment.data
  const status = useVaultState((state) => blobStatusOf(state, file.id))
  const unsent = useUnsentWords(attachment, 'label')
  const thumbnailUri = useThumbnail(attachment)
  const [opening, setOpening] = useState(false)
  const open = useOpenAttachment(setOpening)

  async function askToRemove(): Promise<void> {
    const agreed = await confirm({
      title: t('attachments.removeTitle', { name }),
      message: removal?.warning,
      confirmLabel: t('common.remove'),
      destructive: true,
    })
    if (agreed) removal?.remove()
  }

  return (
    <FileTile
      kind={kind}
      fileName={name}
      sizeBytes={file.sizeBytes}
      thumbnailUri={thumbnailUri}
      status={unsent ?? describeStatus(status)}
      opening={opening}
      onOpen={() => open(attachment)}
      onRename={onRename}
      onRemove={removal && askToRemove}
    />
  )
}
