import type { ReactElement } from 'react'
import { preview } from '../../components/attachments/handoff'
import { FileViewer } from '../../components/attachments/viewer/FileViewer'

/** The viewer, for a photo or scan that is not saved yet. */
export function PreviewScreen(): ReactElement {
  return <FileViewer file={preview.useRequest().input} />
}
