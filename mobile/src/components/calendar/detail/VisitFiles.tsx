import { isInSeries } from '@tendfold/core/calendar'
import { attachmentsOf } from '@tendfold/core/items'
import type { ReactElement } from 'react'
import { t } from '../../../i18n'
import { AttachmentStrip } from '../../attachments'
import type { Visit } from './visit'

/** A one-off has one set of files. A visit of a series has its own, and those that the series' form attached. */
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
