import type { Occurrence } from '@tendfold/core/calendar'
import type { OpenSection } from '../../../hooks/useVault'
import type { Viewpoint } from '../when'

/** What each part of the appointment screen is drawn from. */
export interface Visit {
  open: OpenSection
  occurrence: Occurrence
  viewpoint: Viewpoint
  isOver: boolean
  /** Neither over nor called off. */
  isAhead: boolean
}
