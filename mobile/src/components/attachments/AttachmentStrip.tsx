import { attachmentsOf, change, MAX_ATTACHMENTS, type Item } from '@tendfold/core/items'
import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { space } from '../../constants/theme'
import { useSaveEdits } from '../../hooks/useSaveEdits'
import { useSection, useVault } from '../../hooks/useVault'
import { t } from '../../i18n'
import { GroupHeading } from '../ui'
import { askFileName } from './askFileName'
import { AttachButton } from './AttachButton'
import { AttachmentTile } from './AttachmentTile'
import { FileTiles } from './FileTile'

interface AttachmentStripProps {
  sectionId: string
  parentId: string
  /** For the files of one occurrence of an appointment. */
  occurrenceDate?: string
  heading?: string
}

/** An item's attachments on its detail screen. What is attached or removed here is saved at once. */
export function AttachmentStrip({
  sectionId,
  parentId,
  occurrenceDate,
  heading,
}: AttachmentStripProps): ReactElement | null {
  const vault = useVault()
  const save = useSaveEdits(sectionId)
  const open = useSection(sectionId)
  const attachments = open ? attachmentsOf(open.content, parentId, occurrenceDate) : []
  if (!open || (!open.canEdit && attachments.length === 0)) return null

  async function rename(attachment: Item<'attachment'>): Promise<void> {
    const fileName = await askFileName(attachment.data.fileName)
    if (fileName) await save([change(attachment, { fileName })], t('attachments.renamed'))
  }

  const attachButton = open.canEdit && (
    <AttachButton
      room={MAX_ATTACHMENTS - attachments.length}
      add={async (file) => {
        await vault.save(sectionId, [{ op: 'attach', parentId, occurrenceDate, file }])
      }}
    />
  )
  return (
    <View style={styles.strip}>
      <GroupHeading>{heading ?? t('attachments.heading')}</GroupHeading>
      <FileTiles footer={attachButton}>
        {attachments.map((attachment) => {
          const removal = {
            warning: t('attachments.removeNow'),
            remove: () =>
              save([{ op: 'detach', attachment }], t('attachments.removed', { name: attachment.data.fileName })),
          }
          return (
            <AttachmentTile
              key={attachment.id}
              attachment={attachment}
              removal={open.canEdit ? removal : undefined}
              onRename={open.canEdit ? () => rename(attachment) : undefined}
            />
          )
        })}
      </FileTiles>
    </View>
  )
}

const styles = StyleSheet.create({ strip: { gap: space.sm } })
