import type { Item } from '@tendfold/core/items'
import { useState, type ReactElement } from 'react'
import { useServices } from '../../hooks/useServices'
import { useVault, useVaultState } from '../../hooks/useVault'
import { t } from '../../i18n'
import { useAppNavigation } from '../../navigation/routes'
import { attempt, confirm, toast } from '../overlays'
import { describeStatus } from './fileStatus'
import { FileTile } from './FileTile'
import { usePicture } from './usePicture'

interface AttachmentTileProps {
  attachment: Item<'attachment'>
  /** `remove` runs once the user has read the warning and agreed. */
  removal?: { warning: string; remove(): void }
}

/** A saved attachment, which opens on a tap. */
export function AttachmentTile({ attachment, removal }: AttachmentTileProps): ReactElement {
  const { kind, fileName: name, mimeType, file } = attachment.data
  const vault = useVault()
  const { outside } = useServices()
  const navigation = useAppNavigation()
  const status = useVaultState((state) => state.blobs[file.id])
  const thumbnail = usePicture(attachment, 'thumbnail')
  const [opening, setOpening] = useState(false)

  async function viewOutside(): Promise<void> {
    const bytes = await vault.readFile(attachment, 'file')
    await outside.viewFile({ name, mimeType, bytes }).catch(() => toast(t('attachments.cannotOpen', { name })))
  }

  async function open(): Promise<void> {
    const { id: attachmentId, sectionId } = attachment
    if (kind === 'photo') return navigation.navigate('Photo', { sectionId, attachmentId })
    if (opening) return
    setOpening(true)
    await attempt(viewOutside())
    setOpening(false)
  }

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
      thumbnailUri={thumbnail.uri}
      status={describeStatus(status)}
      opening={opening}
      onOpen={open}
      onRemove={removal && askToRemove}
    />
  )
}
