import { hasUsualTime, isInSeries, occurrenceWith, scheduleEdit } from '@tendfold/core/calendar'
import type { ReactElement } from 'react'
import { t } from '../../../i18n'
import { formatDay } from '../../../i18n/format'
import { Badge, Button, Callout } from '../../ui'
import { useSaveEdits } from '../../../hooks/useSaveEdits'
import { whenOnOneLine } from '../when'
import type { Visit } from './visit'

/** Says that a visit was moved, skipped or cancelled, with a button to undo that. */
export function VisitState({ open, occurrence, viewpoint }: Visit): ReactElement | null {
  const save = useSaveEdits(open.section.id)
  const { status, moved, ride } = occurrence

  if (status === 'dropped') {
    return (
      <Callout tone="neutral" icon="archive" title={t('visit.status.dropped')} message={t('visit.state.dropped')} />
    )
  }

  if (status !== 'scheduled') {
    const sentences: string[] = [t(isInSeries(occurrence) ? 'visit.state.offInSeries' : 'visit.state.off')]
    if (ride.state === 'taken') sentences.push(t('visit.state.wasGoing', { name: ride.driver.name }))
    const restore = (): void =>
      void save([scheduleEdit(occurrence, { status: 'scheduled' })], t('visit.state.restored'))
    return (
      <Callout
        tone={status === 'cancelled' ? 'danger' : 'neutral'}
        icon={status === 'cancelled' ? 'x-circle' : 'skip-forward'}
        title={t(`visit.status.${status}`)}
        message={sentences.join(' ')}
      >
        {open.canEdit && <Button look="outlined" label={t('visit.state.restore')} savesAtOnce onPress={restore} />}
      </Callout>
    )
  }

  if (!moved && occurrence.timing.day !== occurrence.originalDate) {
    return (
      <Badge
        tone="neutral"
        icon="corner-up-right"
        label={t('visit.state.firstBooked', { day: formatDay(occurrence.originalDate) })}
      />
    )
  }

  const planned = moved && whenOnOneLine(occurrenceWith(occurrence, []), viewpoint)
  if (!planned || planned === whenOnOneLine(occurrence, viewpoint)) return null
  const moveBack = (): void => void save([scheduleEdit(occurrence, { timing: undefined })], t('visit.state.movedBack'))
  return (
    <Callout
      tone="neutral"
      icon="corner-up-right"
      title={t('visit.state.moved')}
      message={t('visit.state.movedFrom', { when: planned })}
    >
      {open.canEdit && hasUsualTime(occurrence) && (
        <Button look="outlined" label={t('visit.state.moveBack')} savesAtOnce onPress={moveBack} />
      )}
    </Callout>
  )
}
