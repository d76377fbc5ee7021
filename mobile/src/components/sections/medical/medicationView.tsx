import { doseSince, resumeCourse, stageOf, stopCourse } from '@tendfold/core/items'
import type { Day } from '@tendfold/core/time'
import { change } from '@tendfold/core/vault'
import type { ReactElement } from 'react'
import { useSaveEdits } from '../../../hooks/useSaveEdits'
import { t } from '../../../i18n'
import { formatDay } from '../../../i18n/format'
import { ItemRow } from '../../items'
import { StatusBadge } from '../../items/StatusBadge'
import { Badge, Button, Wrap } from '../../ui'
import type { ItemViewProps, KindView, ListedProps } from '../kindView'
import { EarlierDoses } from './EarlierDoses'

function dayBadge(what: 'starts' | 'lastDay' | 'since', day: Day | undefined): ReactElement | undefined {
  if (!day) return undefined
  const label = t(`medications.${what}`, { day: formatDay(day, 'medium') })
  return <Badge label={label} tone={what === 'starts' ? 'attention' : 'neutral'} />
}

function MedicationRow(props: ListedProps<'medication'>): ReactElement {
  const { data } = props.item
  const isLater = stageOf(data, props.now.day) === 'later'
  return (
    <ItemRow {...props} badge={isLater ? dayBadge('starts', data.startDate) : dayBadge('lastDay', data.stopDate)} />
  )
}

function MedicationHeader({ item, open, now: { day } }: ItemViewProps<'medication'>): ReactElement {
  const { data } = item
  const save = useSaveEdits(item.sectionId)
  const stage = stageOf(data, day)
  const stop = (): Promise<boolean> => save([change(item, stopCourse(data, day))], t('medications.stopped'))
  const resume = (): Promise<boolean> => save([change(item, resumeCourse(data, day))], t('medications.resumed'))
  return (
    <>
      <Wrap>
        {stage === 'later' ? (
          dayBadge('starts', data.startDate)
        ) : (
          <StatusBadge status={stage === 'taken' ? 'active' : stage} />
        )}
        {stage === 'taken' && !!data.earlierDoses?.length && dayBadge('since', doseSince(data))}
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
  Related: EarlierDoses,
  toldFields: ['earlierDoses'],
}
