import { useEffect } from 'react'
import { useServices } from '../../hooks/useServices'
import { useSession } from '../../hooks/useVault'
import { navigationRef } from '../../navigation/routes'
import { closeSheets } from '../../stores/overlayStore'
import { showAppointment } from '../calendar/detail/showAppointment'

/** Opens a tapped reminder's appointment over whatever is showing, so that a half-filled form is still there after. */
export function useOpenTappedReminder(): void {
  const { notifier } = useServices()
  const { vault, calendar } = useSession()
  useEffect(
    () =>
      notifier.onOpen(async (reminderId) => {
        const target = await calendar.targetOf(reminderId)
        if (!target || !vault.store.getState().sections[target.sectionId] || !navigationRef.isReady()) return
        const { sectionId, appointmentId, originalDate } = target
        closeSheets()
        showAppointment({ sectionId, appointmentId, originalDate })
      }),
    [notifier, vault, calendar]
  )
}
