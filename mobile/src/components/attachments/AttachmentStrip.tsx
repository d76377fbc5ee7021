import { attachmentsOf } from '@tendfold/core/items'
import type { ReactElement } from 'react'
import { useContent } from '../../hooks/useVault'
import { t } from '../../i18n'
import { Group, Row } from '../ui'

interface AttachmentStripProps {
  sectionId: string
  parentId: string
  occurrenceDate?: string
}

export function AttachmentStrip({ sectionId, parentId, occurrenceDate }: AttachmentStripProps): ReactElement | null {
  return (
    <Group heading={t('attachments.heading')}>
      {attachmentsOf(useContent(sectionId), parentId, occurrenceDate).map(({ id, data }) => (
        <Row key={id} icon="paperclip" title={data.fileName} />
      ))}
    </Group>
  )
}
