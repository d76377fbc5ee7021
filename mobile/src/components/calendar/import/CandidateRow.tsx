import type { Occurrence } from '@tendfold/core/calendar'
import type { ImportCandidate } from '@tendfold/core/ics'
import type { ReactElement } from 'react'
import { t } from '../../../i18n'
import { PreviewRow, type Tick } from '../../importing/PreviewRow'
import { Badge, Wrap } from '../../ui'
import { describeSeries } from '../repeatWords'
import { describeWhen, whenOnOneLine, type Viewpoint } from '../when'

interface CandidateRowProps {
  candidate: ImportCandidate
  viewpoint: Viewpoint
  tick: Tick
}

function whenLines({ occurrence, before, isOver }: ImportCandidate, viewpoint: Viewpoint): string[] {
  const inWords = (each: Occurrence): string => whenOnOneLine(each, viewpoint)
  const { part, appointment } = occurrence
  const { day, time } = describeWhen(occurrence, viewpoint)
  const severalDates = appointment.data.parts.length > 1 && t('calendarImport.severalDates')
  const repeat = part.repeat ? describeSeries(occurrence) : severalDates
  const was = before && inWords(before) !== inWords(occurrence) && t('calendarImport.was', { when: inWords(before) })
  const date = repeat && !isOver ? t('calendarImport.next', { when: day }) : day
  return [date, time, repeat, was, occurrence.details.location].flatMap((line) => line || [])
}

export function CandidateRow({ candidate, viewpoint, tick }: CandidateRowProps): ReactElement {
  const { occurrence, state, changes, caveats } = candidate
  return (
    <PreviewRow
      title={occurrence.details.title}
      lines={whenLines(candidate, viewpoint)}
      caveats={state === 'same' ? [] : caveats.map((caveat) => t(`calendarImport.caveats.${caveat}`))}
      tick={state === 'same' ? undefined : tick}
    >
      {changes.length > 0 && (
        <Wrap>
          {changes.map((name) => (
            <Badge
              key={name}
              label={t(`calendarImport.changes.${name}`)}
              tone={name === 'cancelled' ? 'danger' : 'primary'}
            />
          ))}
        </Wrap>
      )}
    </PreviewRow>
  )
}
