import { useEffect } from 'react'
import { useLock } from '../../hooks/useLock'
import { useServices } from '../../hooks/useServices'
import { useSession } from '../../hooks/useVault'
import { navigationRef } from '../../navigation/routes'
import { closeSheets } from '../../stores/overlayStore'
import { showAppointment } from '../calendar/detail/showAppointment'

/** Once unlocked, opens a tapped reminder's appointment over whatever is showing, so a half-filled form is kept. */
export function useOpenTappedReminder(): void {
  const { notifier } = useServices()
  const { vault, calendar } = useSession()
  const { whenOpen } = useLock()
  useEffect(
    () =>
      notifier.onOpen(async (reminderId) => {
        await new Promise<void>(whenOpen)
        const target = await calendar.targetOf(reminderId)
        if (!target || !vault.store.getState().sections[target.sectionId] || !navigationRef.isReady()) return
        const { sectionId, appointmentId, originalDate } = target
        closeSheets()
        showAppointment({ sectionId, appointmentId, originalDate })
      }),
    [notifier, vault, calendar, whenOpen]
  )
}
