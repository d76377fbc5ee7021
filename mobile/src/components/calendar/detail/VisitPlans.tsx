import {
  endSeriesBefore,
  isGoingAhead,
  isInSeries,
  nextVisitOf,
  scheduleEdit,
  visitsStoppedFrom,
  type Occurrence,
} from '@tendfold/core/calendar'
import type { ReactElement } from 'react'
import { t } from '../../../i18n'
import { useAppNavigation } from '../../../navigation/routes'
import { confirm } from '../../overlays'
import { Group, Row } from '../../ui'
import { useSaveEdits } from '../../../hooks/useSaveEdits'
import { describeRemoved } from '../describeRemoved'
import { routeTo } from '../occurrenceRoute'
import type { Visit } from './visit'

export function VisitPlans({ open, occurrence, viewpoint: { now }, isOver }: Visit): ReactElement {
  const navigation = useAppNavigation()
  const save = useSaveEdits(open.section.id)
  const isOn = isGoingAhead(occurrence)
  const repeats = isInSeries(occurrence) && occurrence.status !== 'dropped'
  // Visits that have taken place stay, so from a past one the series stops at its next.
  const firstToStop = repeats && (isOver ? nextVisitOf(occurrence.appointment, open.content, now) : occurrence)

  const openForm = (mode: 'move' | 'followUp'): void =>
    navigation.navigate('AppointmentEdit', { ...routeTo(occurrence), mode })
  const callOff = (status: 'skipped' | 'cancelled'): Promise<boolean> =>
    save([scheduleEdit(occurrence, { status })], t(`visit.plans.${status}`))

  async function stop(from: Occurrence): Promise<void> {
    const isSure = await confirm({
      title: t('visit.plans.stopTitle', { title: occurrence.details.title }),
      message: describeRemoved(visitsStoppedFrom(from, open.content, now)),
      confirmLabel: t('visit.plans.stopConfirm'),
      destructive: true,
    })
    if (isSure) await save(endSeriesBefore(from, open.content), t('visit.plans.stopped'))
  }

  return (
    <Group heading={t('visit.plans.heading')}>
      <Row icon="plus-circle" title={t('visit.plans.followUp')} onPress={() => openForm('followUp')} />
      {isOn && <Row icon="corner-up-right" title={t('visit.plans.move')} onPress={() => openForm('move')} />}
      {isOn && repeats && (
        <Row
          icon="skip-forward"
          tone="neutral"
          title={t('visit.plans.skip')}
          subtitle={t('visit.plans.skipHint')}
          chevron={false}
          onPress={() => callOff('skipped')}
        />
      )}
      {isOn && (
        <Row
          icon="x-circle"
          tone="danger"
          title={t('visit.plans.cancel')}
          subtitle={t('visit.plans.cancelHint')}
          chevron={false}
          onPress={() => callOff('cancelled')}
        />
      )}
      {firstToStop && (
        <Row
          icon="stop-circle"
          tone="danger"
          title={t(isOver ? 'visit.plans.stopComing' : 'visit.plans.stop')}
          subtitle={t(isOver ? 'visit.plans.stopComingHint' : 'visit.plans.stopHint')}
          chevron={false}
          onPress={() => stop(firstToStop)}
        />
      )}
    </Group>
  )
}
