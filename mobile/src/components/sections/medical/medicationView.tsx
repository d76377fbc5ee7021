import { doseDayOf, itemsOfType, keepingStops, recentChangeOf, takenOn, type Item } from '@tendfold/core/items'
import type { Day } from '@tendfold/core/time'
import type { ReactElement } from 'react'
import { StyleSheet } from 'react-native'
import { useRelative, useVaultState, type OpenSection } from '../../../hooks/useVault'
import { t } from '../../../i18n'
import { useAppNavigation } from '../../../navigation/routes'
import { ItemRow } from '../../items'
import { wordDoseDay, wordDoseStart } from '../../items/doseWords'
import { StatusBadge } from '../../items/StatusBadge'
import { Badge, Button, Wrap } from '../../ui'
import { ItemDates } from '../dates/ItemDates'
import type { ItemViewProps, KindView, ListedProps } from '../kindView'
import { DisputedBadge, useIsDisputed } from './DisputedBadge'
import { DisputeNotice } from './DisputeNotice'
import { DoseList } from './DoseList'
import { PharmacyChips, Refills } from './Refills'
import { useOpenDoseForm } from './useOpenDoseForm'

/** What has just happened to the dose, and what is about to. */
function useDoseBadges(item: Item<'medication'>, today: Day): ReactElement[] {
  const relative = useRelative(useVaultState(({ sections }) => sections[item.sectionId]?.profileId))
  const {
    state,
    period,
    planned: [next],
    lastDay,
    stop,
  } = takenOn(item.data, today)
  const recent = relative && recentChangeOf(item, today, relative.timeZone)
  const coming = [
    state === 'later' &&
      t(stop ? 'dosing.badges.resumes' : 'dosing.badges.starts', { day: wordDoseStart(period, today) }),
    next &&
      t(next.dose === period.dose ? 'dosing.badges.nextTimes' : 'dosing.badges.nextDose', {
        dose: next.dose,
        day: wordDoseStart(next, today),
      }),
    lastDay && t('dosing.lastDay', { day: wordDoseDay(lastDay, today) }),
  ].flatMap((label) => (label ? <Badge key={label} label={label} tone="attention" /> : []))
  return recent ? [<Badge key={recent} label={t(`dosing.badges.${recent}`)} />, ...coming] : coming
}

function MedicationRow(props: ListedProps<'medication'>): ReactElement {
  const { item, now, hasConflictCopy } = props
  const today = doseDayOf(now)
  const isDisputed = useIsDisputed(item, today)
  const dispute = isDisputed ? [<DisputedBadge key="disputed" item={item} day={today} />] : []
  const badges = [...dispute, ...useDoseBadges(item, today)]
  return <ItemRow {...props} hasConflictCopy={hasConflictCopy && !isDisputed} badge={badges.length > 0 && badges} />
}

function MedicationHeader({ item, open, now }: ItemViewProps<'medication'>): ReactElement {
  const today = doseDayOf(now)
  const openForm = useOpenDoseForm(item)
  const badges = useDoseBadges(item, today)
  const { state } = takenOn(item.data, today)
  const isStopped = state === 'stopped'
  const actions = isStopped ? (['resume'] as const) : (['change', 'stop'] as const)

  return (
    <>
      <Wrap>
        {state !== 'later' && <StatusBadge status={isStopped ? 'stopped' : 'active'} />}
        {badges}
      </Wrap>
      <DisputeNotice item={item} open={open} now={now} />
      {open.canEdit && (
        <Wrap>
          {actions.map((action) => (
            <Button
              key={action}
              look={action === 'change' ? 'filled' : 'outlined'}
              label={t(`dosing.${action}.title`)}
              onPress={() => openForm(action)}
              style={styles.action}
            />
          ))}
        </Wrap>
      )}
    </>
  )
}

function DosesAndRefills(props: ItemViewProps<'medication'>): ReactElement {
  return (
    <>
      <DoseList {...props} />
      <Refills {...props} />
    </>
  )
}

function SetTimesButton({ open: { content, section } }: { open: OpenSection }): ReactElement | null {
  const navigation = useAppNavigation()
  if (itemsOfType(content, 'medication').length === 0) return null
  return (
    <Button
      look="plain"
      icon="grid"
      label={t('dosing.grid.open')}
      onPress={() => navigation.navigate('DoseTimes', { sectionId: section.id })}
    />
  )
}

export const medicationView: KindView<'medication'> = {
  Row: MedicationRow,
  Suggestions: SetTimesButton,
  Header: MedicationHeader,
  Essentials: DosesAndRefills,
  Related: ItemDates,
  toldFields: ['periods', 'stops', 'resumes', 'pharmacy', 'prescriptionNumber', 'runsOutOn', 'refilledOn'],
  quickAnswers: { field: 'pharmacy', Chips: PharmacyChips },
  Caution: DisputedBadge,
  keptOnPutBack(earlier, present) {
    const fields = keepingStops(earlier.data, present.data)
    return fields && { fields, remark: t('dosing.stop.stays') }
  },
}

const styles = StyleSheet.create({ action: { flexGrow: 1, minWidth: '45%' } })
