import { hasUnsettledCopy } from '@tendfold/core/calendar'
import { isRoutine, type VisitEntry } from '@tendfold/core/schedule'
import type { ReactElement } from 'react'
import { useVaultStateInView } from '../../hooks/useVault'
import { t } from '../../i18n'
import { capitalize, joinParts } from '../../i18n/format'
import { describeRow } from '../calendar/agenda/rowWords'
import { useOpenOccurrence } from '../calendar/occurrenceRoute'
import { useViewpoint } from '../calendar/useViewpoint'
import { describeBriefly } from '../calendar/when'
import { useMovedFrom } from '../history/useMovedFrom'
import { useHasUnseen } from '../history/useUnseen'
import { Badge, ConflictBadge, Row } from '../ui'
import type { EntryRowProps } from './rows'

export function VisitEntryRow({ entry, under }: EntryRowProps<VisitEntry>): ReactElement {
  const { relative, section, occurrence } = entry
  const { status } = occurrence
  const viewpoint = useViewpoint(relative)
  const { start, yours, until, driver, needsRide } = describeRow(occurrence, under ?? entry.day, viewpoint)
  const when = under ? start : capitalize(describeBriefly(entry, viewpoint))
  const movedFrom = useMovedFrom(occurrence, viewpoint)
  const hasConflict = useVaultStateInView(({ contents }) => {
    const content = contents[section.id]
    return !!content && hasUnsettledCopy(content, occurrence)
  })
  return (
    <Row
      icon={isRoutine(entry) ? 'repeat' : 'calendar'}
      tone={isRoutine(entry) ? 'neutral' : 'calendar'}
      title={entry.title}
      titleInk={status === 'scheduled' && entry.endAt > viewpoint.now ? 'title' : 'muted'}
      subtitle={[joinParts(relative.displayName, when, yours, until), driver]
        .filter(Boolean)
        .join(under ? ' · ' : '\n')}
      unseen={useHasUnseen(entry.item.id, occurrence)}
      onPress={useOpenOccurrence(occurrence)}
    >
      {status !== 'scheduled' && <Badge label={t(`visit.status.${status}`)} tone="neutral" />}
      {movedFrom !== undefined && <Badge label={movedFrom} tone="attention" />}
      {needsRide && <Badge label={t('ride.needed')} tone="attention" />}
      {hasConflict && <ConflictBadge />}
    </Row>
  )
}
