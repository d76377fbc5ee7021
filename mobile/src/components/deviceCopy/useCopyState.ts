import type { WritableCalendar } from '@tendfold/core/device'
import { isCopied, type CopyStatus } from '@tendfold/core/deviceCopy'
import { useEffect, useState } from 'react'
import { useStore } from 'zustand'
import { useServices } from '../../hooks/useServices'
import { useSession, useVaultState } from '../../hooks/useVault'
import { t } from '../../i18n'

export function useCopyStatus(): CopyStatus {
  return useStore(useSession().calendar.status, (state) => state.copy)
}

/** A message which says that copies are removed, followed by a warning while they cannot be. */
export function useWithCopyWarning(message: string): string {
  return useCopyStatus() === 'stranded' ? `${message} ${t('deviceCopy.oldCopiesRemain')}` : message
}

export function useIsCopied(profileId: string, appointmentId: string): boolean {
  return useVaultState((state) => isCopied(state.settings, profileId, appointmentId))
}

/** The calendar that copies go to. Undefined if none is chosen, or the phone does not list it. */
export function useChosenCalendar(): WritableCalendar | undefined {
  const { deviceCalendar } = useServices()
  const calendarId = useVaultState((state) => state.settings.calendarId)
  const status = useCopyStatus()
  const [calendars, setCalendars] = useState<WritableCalendar[]>([])
  useEffect(() => {
    // Without permission the call rejects, and `CopyNotice` says so.
    if (calendarId !== null) deviceCalendar.calendars().then(setCalendars, () => setCalendars([]))
  }, [deviceCalendar, calendarId, status])
  return calendars.find(({ id }) => id === calendarId)
}
