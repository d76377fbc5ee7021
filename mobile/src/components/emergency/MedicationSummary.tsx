import type { MedicationLine } from '@tendfold/core/emergency'
import { takenOn } from '@tendfold/core/items'
import type { ReactElement } from 'react'
import { t } from '../../i18n'
import { formatDay, joinParts } from '../../i18n/format'
import { wordTitle } from '../items/describe'
import { wordDosing, wordRegimen, wordSpan } from '../items/doseWords'
import { StatusBadge } from '../items/StatusBadge'
import { useOpenItem } from '../items/useOpenItem'
import { DisputedBadge } from '../sections/medical/DisputedBadge'
import { Badge, Row } from '../ui'
import { ConflictFlag } from './ConflictFlag'

/** What is taken now, and then a line for each planned change. */
export function MedicationSummary({ item, state, day, isDisputed, hasConflictCopy }: MedicationLine): ReactElement {
  const { period, planned, startsOn, lastDay, stop } = takenOn(item.data, day)
  const until = lastDay && t('emergency.until', { day: formatDay(lastDay, 'medium') })
  // Today's earlier times still have the dose before this one.
  const since = state === 'taken' && period.from === day && period.fromTime && wordSpan(period, day)
  const changes = planned.map((next) => t('emergency.planned', { from: wordSpan(next, day), dose: wordDosing(next) }))
  return (
    <Row
      title={wordTitle(item, day)}
      subtitle={[joinParts(wordRegimen(period), item.data.purpose, until), since, ...changes]
        .filter(Boolean)
        .join('\n')}
      chevron={false}
      onPress={useOpenItem(item)}
    >
      {state === 'stopped' && <StatusBadge status="stopped" />}
      {startsOn !== undefined && (
        <Badge
          tone="attention"
          label={t(stop ? 'emergency.resumes' : 'emergency.starts', { day: formatDay(startsOn, 'medium') })}
        />
      )}
      {isDisputed && <DisputedBadge item={item} day={day} />}
      {hasConflictCopy && <ConflictFlag />}
    </Row>
  )
}
