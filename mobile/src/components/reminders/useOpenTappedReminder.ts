import { StackActions } from '@react-navigation/native'
import { CHANGE_ALERT_ID } from '@tendfold/core/alerts'
import { doseDayOf } from '@tendfold/core/items'
import { wallClockAt } from '@tendfold/core/time'
import type { Relative } from '@tendfold/core/vault'
import { useEffect } from 'react'
import { useLock } from '../../hooks/useLock'
import { useServices } from '../../hooks/useServices'
import { useSession } from '../../hooks/useVault'
import { navigationRef, type Routes } from '../../navigation/routes'
import { closeSheets } from '../../stores/overlayStore'
import { showAppointment } from '../calendar/detail/showAppointment'
import { showDoses } from '../today/showDoses'

function showDosesAt(instant: number, relative: Relative | undefined): void {
  if (relative) showDoses(relative.id, doseDayOf(wallClockAt(instant, relative.timeZone)))
}

function showWhatChanged(): void {
  if (!navigationRef.isReady()) return
  closeSheets({ keepsWarnings: true })
  navigationRef.navigate('WhatChanged')
}

function showItem(target: Routes['ItemDetail']): void {
  const route = navigationRef.getCurrentRoute()
  const shown = route?.name === 'ItemDetail' ? (route.params as Routes['ItemDetail']) : undefined
  if (shown?.itemId !== target.itemId) navigationRef.dispatch(StackActions.push('ItemDetail', target))
}

/** Once unlocked, opens what a tapped notification is about over whatever is showing, so a half-filled form is kept. */
export function useOpenTappedReminder(): void {
  const { notifier } = useServices()
  const { vault, calendar } = useSession()
  const { whenOpen } = useLock()
  useEffect(
    () =>
      notifier.onOpen(async (reminderId) => {
        await new Promise<void>(whenOpen)
        if (reminderId === CHANGE_ALERT_ID) return showWhatChanged()
        const target = await calendar.targetOf(reminderId)
        if (!target || !vault.store.getState().sections[target.sectionId] || !navigationRef.isReady()) return
        const { sectionId, originalDate } = target
        closeSheets({ keepsWarnings: true })
        if ('itemId' in target) showItem({ sectionId, itemId: target.itemId })
        else if ('dosesAt' in target)
          showDosesAt(
            target.dosesAt,
            vault.store.getState().relatives.find(({ id }) => id === target.profileId)
          )
        else showAppointment({ sectionId, appointmentId: target.appointmentId, originalDate })
      }),
    [notifier, vault, calendar, whenOpen]
  )
}
