import type { Occurrence } from '@tendfold/core/calendar'
import type { OpenSection } from '../../../hooks/useVault'
import { joinParts } from '../../../i18n/format'
import type { Routes } from '../../../navigation/routes'
import { describeWhen, type Viewpoint } from '../when'

/** What each part of the appointment screen is drawn from. */
export interface Visit {
  open: OpenSection
  occurrence: Occurrence
  viewpoint: Viewpoint
  isOver: boolean
}

export function routeTo({ appointment, originalDate }: Occurrence): Routes['Appointment'] {
  return { sectionId: appointment.sectionId, appointmentId: appointment.id, originalDate }
}

export function whenOnOneLine(occurrence: Occurrence, viewpoint: Viewpoint): string {
  const { day, time } = describeWhen(occurrence, viewpoint)
  return joinParts(day, time)
}
