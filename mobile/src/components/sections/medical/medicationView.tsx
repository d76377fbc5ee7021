import { doseDayOf, resumeCourse, stopCourse, takenOn } from '@tendfold/core/items'
import type { Day } from '@tendfold/core/time'
import { change } from '@tendfold/core/vault'
import type { ReactElement } from 'react'
import { useSaveEdits } from '../../../hooks/useSaveEdits'
import { useVault } from '../../../hooks/useVault'
import { t } from '../../../i18n'
import { formatDay } from '../../../i18n/format'
import { ItemRow } from '../../items'
import { StatusBadge } from '../../items/StatusBadge'
import { Badge, Button, Wrap } from '../../ui'
import type { ItemViewProps, KindView, ListedProps } from '../kindView'

function dayBadge(what: 'starts' | 'lastDay' | 'since', day: Day | undefined): ReactElement | undefined {
  if (!day) return undefined
  const label = t(`medications.${what}`, { day: formatDay(day, 'medium') })
  return <Badge label={label} tone={what === 'starts' ? 'attention' : 'neutral'} />
}

function MedicationRow(props: ListedProps<'medication'>): ReactElement {
  const { startsOn, lastDay } = takenOn(props.item.data, doseDayOf(props.now))
  return <ItemRow {...props} badge={dayBadge('starts', startsOn) ?? dayBadge('lastDay', lastDay)} />
}

function MedicationHeader({ item, open, now }: ItemViewProps<'medication'>): ReactElement {
  const { data } = item
  const save = useSaveEdits(item.sectionId)
  const vault = useVault()
  const day = doseDayOf(now)
  const { state: stage, startsOn, period } = takenOn(data, day)
  const stop = (): Promise<boolean> =>
    save([change(item, stopCourse(data, vault.newId(), { day, applies: 'atOnce' }))], t('medications.stopped'))
  const resume = (): Promise<boolean> =>
    save([change(item, resumeCourse(data, { from: day }))], t('medications.resumed'))
  return (
    <>
      <Wrap>
        {stage === 'later' ? (
          dayBadge('starts', startsOn)
        ) : (
          <StatusBadge status={stage === 'taken' ? 'active' : stage} />
        )}
        {stage === 'taken' && dayBadge('since', period.from)}
      </Wrap>
      {open.canEdit &&
        (stage === 'stopped' ? (
          <Button look="outlined" icon="play" label={t('medications.resume')} savesAtOnce onPress={resume} />
        ) : (
          <Button look="outlined" icon="pause" label={t('medications.stop')} savesAtOnce onPress={stop} />
        ))}
    </>
  )
}

export const medicationView: KindView<'medication'> = {
  Row: MedicationRow,
  Header: MedicationHeader,
  subtitleFields: ['schedule'],
}
