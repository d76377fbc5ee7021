import type { ReactElement } from 'react'
import { AttachmentStrip } from './AttachmentStrip'

interface AttachmentsFieldProps {
  name: string
  sectionId: string
  parentId: string
}

export function AttachmentsField({ sectionId, parentId }: AttachmentsFieldProps): ReactElement {
  return <AttachmentStrip sectionId={sectionId} parentId={parentId} />
}
