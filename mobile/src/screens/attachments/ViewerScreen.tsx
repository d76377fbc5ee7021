import { attachmentsOf, findItem, type Item } from '@tendfold/core/items'
import { blobStatusOf, VaultError } from '@tendfold/core/vault'
import { useCallback, useState, type ReactElement } from 'react'
import { describeStatus, isOnPhone } from '../../components/attachments/fileStatus'
import { stemOf } from '../../components/attachments/picking/fileTypes'
import { plainFile } from '../../components/attachments/useOpenAttachment'
import { FileViewer, Opening } from '../../components/attachments/viewer/FileViewer'
import { useResult } from '../../components/attachments/useResult'
import { useUnsentWords } from '../../components/attachments/useUnsentWords'
import { ViewerFrame, ViewerNotice, type Paging } from '../../components/attachments/viewer/ViewerFrame'
import { Blank, Loading } from '../../components/ui'
import { useContent, useVault, useVaultState } from '../../hooks/useVault'
import { t } from '../../i18n'
import type { ScreenProps } from '../../navigation/routes'

function SavedFile({ attachment, photos }: { attachment: Item<'attachment'>; photos?: Paging }): ReactElement {
  const vault = useVault()
  const status = useVaultState((state) => blobStatusOf(state, attachment.data.file.id))
  const unsentLabel = useUnsentWords(attachment, 'label')
  const unsentMessage = useUnsentWords(attachment, 'message')
  const here = isOnPhone(status)
  // Keeps the attachment as first opened. A sync replaces the object though never the file, and would reset the zoom.
  const [opened] = useState(attachment)
  const read = useCallback(async () => plainFile(opened, await vault.readFile(opened, 'file')), [vault, opened])
  const { value: file, failed, error } = useResult(here ? read : undefined)
  if (file) return <FileViewer file={file} photos={photos} />
  const isNewer = error instanceof VaultError && error.code === 'newerFormat'

  return (
    <ViewerFrame title={stemOf(attachment.data.fileName)} paging={photos}>
      {here && !failed ? (
        <Opening />
      ) : (
        <ViewerNotice>
          {status?.state === 'downloading' ? (
            <Loading label={describeStatus(status)} />
          ) : (
            <Blank
              icon="download-cloud"
              title={unsentLabel ?? t(isNewer ? 'attachments.viewer.newerTitle' : 'attachments.viewer.missingTitle')}
              message={unsentMessage ?? t(isNewer ? 'errors.newerFormat' : 'errors.fileNotHere')}
            />
          )}
        </ViewerNotice>
      )}
    </ViewerFrame>
  )
}

/** A route and not a system modal, so that the lock screen hides the picture too. */
export function ViewerScreen({ route, navigation }: ScreenProps<'Viewer'>): ReactElement {
  const content = useContent(route.params.sectionId)
  const attachment = findItem(content, 'attachment', route.params.attachmentId)
  if (!attachment || attachment.data.removed) {
    return (
      <ViewerFrame title={t('attachments.heading')}>
        {content.loaded ? (
          <ViewerNotice>
            <Blank
              icon="image"
              title={t('attachments.viewer.removedTitle')}
              message={t('attachments.viewer.removed')}
            />
          </ViewerNotice>
        ) : (
          <Opening />
        )}
      </ViewerFrame>
    )
  }

  const siblings = attachmentsOf(content, attachment.parentId ?? '', attachment.data.occurrenceDate)
  const photoIds = siblings.filter(({ data }) => data.kind === 'photo').map(({ id }) => id)
  const photos: Paging = {
    unit: 'photo',
    index: photoIds.indexOf(attachment.id),
    total: photoIds.length,
    onChange: (index) => navigation.setParams({ attachmentId: photoIds[index] }),
  }
  return (
    <SavedFile key={attachment.data.file.id} attachment={attachment} photos={photos.index < 0 ? undefined : photos} />
  )
}
