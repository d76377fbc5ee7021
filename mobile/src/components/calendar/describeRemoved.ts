import type { RemovedVisits } from '@tendfold/core/calendar'
import { t } from '../../i18n'
import { formatDay } from '../../i18n/format'

/** How many coming visits an edit or a stop takes off the calendar, and what stays. */
export function describeRemoved(removed: RemovedVisits | undefined): string {
  const stays = t('visit.removed.stays')
  if (!removed) return stays
  const { reach, count, firstDay } = removed
  return `${t(`visit.removed.${reach}`, { count, day: formatDay(firstDay) })} ${stays}`
}
