import type { Occurrence } from '@tendfold/core/calendar'
import { offsetsFor } from '@tendfold/core/reminders'
import type { ReactElement } from 'react'
import { useVault, useVaultState } from '../../hooks/useVault'
import { t } from '../../i18n'
import { showSheet } from '../overlays'
import { Row } from '../ui'
import { describeOffsets } from './offsetWords'
import { OwnReminders } from './OwnReminders'
import { useAllowReminders } from './useAllowReminders'

/** When an occurrence rings on this phone. Anyone may change that for themselves, viewers too. */
export function RemindersRow({ occurrence }: { occurrence: Occurrence }): ReactElement {
  const vault = useVault()
  const allowReminders = useAllowReminders()
  const settings = useVaultState((state) => state.settings)
  const offsets = offsetsFor(occurrence, settings)
  const rings = offsets.length > 0
  const isOwn = occurrence.appointment.id in settings.ownReminders

  async function open(): Promise<void> {
    await showSheet(t('reminders.onThisPhone'), (close) => (
      <OwnReminders vault={vault} occurrence={occurrence} onDone={close} />
    ))
    if (offsetsFor(occurrence, vault.store.getState().settings).length > 0) allowReminders()
  }

  if (isOwn && !rings) {
    const family = t('reminders.own.othersRing', { offsets: describeOffsets(occurrence.details.reminderMinutes) })
    return <Row icon="bell-off" tone="neutral" title={t('reminders.own.muted')} subtitle={family} onPress={open} />
  }
  return (
    <Row
      icon={rings ? 'bell' : 'bell-off'}
      title={describeOffsets(offsets)}
      subtitle={rings && t(isOwn ? 'reminders.own.times' : 'reminders.onThisPhone')}
      onPress={open}
    />
  )
}
