import { isInSeries } from '@tendfold/core/calendar'
import { attachmentsOf } from '@tendfold/core/items'
import type { ReactElement } from 'react'
import { t } from '../../../i18n'
import { AttachmentStrip } from '../../attachments'
import type { Visit } from './visit'

/** A single appointment has one set of files. A visit in a series shows two: its own, and those of the whole series. */
export function VisitFiles({ open: { content }, occurrence }: Visit): ReactElement {
  const { appointment, originalDate } = occurrence
  const owner = { sectionId: appointment.sectionId, parentId: appointment.id }
  const hasOwn = attachmentsOf(content, appointment.id, originalDate).length > 0
  if (!isInSeries(occurrence) && !hasOwn) return <AttachmentStrip {...owner} />
  return (
    <>
      <AttachmentStrip {...owner} occurrenceDate={originalDate} heading={t('visit.ownFiles')} />
      {attachmentsOf(content, appointment.id).length > 0 && (
        <AttachmentStrip {...owner} heading={t('visit.seriesFiles')} />
      )}
    </>
  )
}
