import { useServices } from '../../hooks/useServices'
import { useSession } from '../../hooks/useVault'
import { attempt } from '../overlays'

/** Shows the system's prompt if it is still unanswered, and sets the reminders that then may ring. Nothing waits for it. */
export function useAllowReminders(): () => void {
  const { notifier } = useServices()
  const { calendar } = useSession()

  async function ask(): Promise<void> {
    if ((await notifier.permission()) !== 'undetermined') return
    await notifier.requestPermission()
    await calendar.reconcile()
  }

  return () => void attempt(ask())
}
