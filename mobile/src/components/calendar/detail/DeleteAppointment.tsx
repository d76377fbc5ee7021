import { endSeriesBefore, isInSeries, nextVisitOf, type Occurrence } from '@tendfold/core/calendar'
import type { ReactElement } from 'react'
import { t } from '../../../i18n'
import { formatDay } from '../../../i18n/format'
import { useWithCopyWarning } from '../../deviceCopy/useCopyState'
import { leaveWithoutAsking } from '../../form/leaving'
import { useAppNavigation } from '../../../navigation/routes'
import { showSheet } from '../../overlays'
import { Button, Text } from '../../ui'
import { useSaveEdits } from '../../../hooks/useSaveEdits'
import type { Visit } from './visit'

/** Asks before deleting. Given `next`, the series' next visit, it also offers to stop the series from there on. */
function askHowToEnd(
  occurrence: Occurrence,
  message: string,
  next?: Occurrence
): Promise<'stop' | 'delete' | undefined> {
  return showSheet<'stop' | 'delete'>(t('appointment.deleteTitle', { title: occurrence.details.title }), (close) => (
    <>
      <Text>{message}</Text>
      {next && <Text>{t('visit.deletion.stopHint', { day: formatDay(next.timing.day) })}</Text>}
      {next && <Button label={t('visit.deletion.stopInstead')} onPress={() => close('stop')} />}
      <Button look="danger" label={t('common.delete')} onPress={() => close('delete')} />
      <Button look="outlined" label={t('common.cancel')} onPress={close} />
    </>
  ))
}

export function DeleteAppointment({ open, occurrence, viewpoint }: Visit): ReactElement {
  const navigation = useAppNavigation()
  const save = useSaveEdits(open.section.id)
  const { appointment, details } = occurrence
  const repeats = isInSeries(occurrence)
  const message = useWithCopyWarning(t(repeats ? 'visit.deletion.seriesMessage' : 'visit.deletion.message'))

  async function remove(): Promise<void> {
    const next = repeats ? nextVisitOf(appointment, open.content, viewpoint.now) : undefined
    const answer = await askHowToEnd(occurrence, message, next)
    if (answer === 'stop' && next) await save(endSeriesBefore(next, open.content), t('visit.plans.stopped'))
    if (answer !== 'delete') return
    leaveWithoutAsking(navigation.goBack)
    await save([{ op: 'delete', item: appointment }], t('appointment.deleted', { title: details.title }))
  }

  const label = t(repeats ? 'visit.deletion.series' : 'appointment.delete')
  return <Button look="danger" icon="trash-2" label={label} onPress={remove} />
}
