import { CHANGE_ALERT_ID } from '@tendfold/core/alerts'
import { useEffect } from 'react'
import { useLock } from '../../hooks/useLock'
import { useServices } from '../../hooks/useServices'
import { useSession } from '../../hooks/useVault'
import { navigationRef } from '../../navigation/routes'
import { closeSheets } from '../../stores/overlayStore'
import { showAppointment } from '../calendar/detail/showAppointment'

function showWhatChanged(): void {
  if (!navigationRef.isReady()) return
  closeSheets()
  navigationRef.navigate('WhatChanged')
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
        const { sectionId, appointmentId, originalDate } = target
        closeSheets()
        showAppointment({ sectionId, appointmentId, originalDate })
      }),
    [notifier, vault, calendar, whenOpen]
  )
}
