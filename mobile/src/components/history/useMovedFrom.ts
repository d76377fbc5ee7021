import { occurrenceBefore } from '@tendfold/core/alerts'
import { isGoingAhead, type Occurrence } from '@tendfold/core/calendar'
import { t } from '../../i18n'
import type { Viewpoint } from '../calendar/when'
import { useHasUnseen, useUnseen } from './useUnseen'
import { wordStart } from './visitNews'

/** "Moved from 10:30 AM", until the user has seen that someone else moved the visit. */
export function useMovedFrom(visit: Occurrence, viewpoint: Viewpoint): string | undefined {
  const hasUnseen = useHasUnseen(visit.appointment.id, visit)
  return useUnseen((unseen) => {
    const former = hasUnseen && isGoingAhead(visit) && occurrenceBefore(visit, unseen)
    if (!former || former.startAt === visit.startAt) return undefined
    return t('news.visit.movedFrom', { when: wordStart(former, viewpoint, visit) })
  })
}
